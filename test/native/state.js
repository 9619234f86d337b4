// The simulated phone. It hangs on the global object, so it outlives a reload of the app's modules.
const DOCUMENTS = '/phone/Documents';
const CACHE = '/phone/Caches';
const TEMPORARY = '/phone/tmp';

const emptyStorage = () => ({
  /** Location → Buffer. */
  files: new Map(),
  folders: new Set([DOCUMENTS, CACHE, TEMPORARY]),
  notBackedUp: new Set(),
  /** Location → {id, encryptionKey, entries, damagedFrom}. */
  stores: new Map(),
  /** Service → {username, password, accessible}. */
  keychain: new Map(),
});

const newPhone = () => ({
  storage: emptyStorage(),
  quota: Infinity,
  keychainLocked: false,
  appState: 'active',
  connection: {online: true, metered: false},
  region: {
    language: 'en',
    country: 'GB',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
  },
  login: undefined,
  logins: [],
  nextDocument: undefined,
  nextPhoto: undefined,
  shared: [],
  permission: 'undecided',
  answerToPrompt: 'granted',
  channels: new Map(),
  blockedChannels: new Set(),
  notifications: new Map(),
  launchedBy: undefined,
  badge: 0,
  settingsOpened: 0,
});

/** What dies with the app: its listeners, its pins and its open files. */
const newProcess = () => ({alive: true, listeners: {}, pins: {}});

const KEY = Symbol.for('companion.phone');
global[KEY] ??= {...newPhone(), process: newProcess()};
const state = global[KEY];

/** Ties a library, as it loads, to the running app. */
function attach() {
  const {process} = state;
  return {
    process,
    /** An asynchronous native call. One from a killed app does nothing and never answers. */
    call:
      work =>
      async (...args) => {
        await null;
        return process.alive ? work(...args) : new Promise(() => {});
      },
    /** Returns the function that adds a listener, which returns the one that removes it. */
    event(name) {
      const listeners = (process.listeners[name] = new Set());
      return listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      };
    },
  };
}

const emit = (name, payload) =>
  [...(state.process.listeners[name] ?? [])].map(listener => listener(payload));

const isAndroid = () => require('react-native').Platform.OS === 'android';

const failure = (code, message) => Object.assign(new Error(message), {code});

module.exports = {
  DOCUMENTS,
  CACHE,
  TEMPORARY,
  state,
  emptyStorage,
  newPhone,
  newProcess,
  attach,
  emit,
  isAndroid,
  failure,
};
