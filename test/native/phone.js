// What a test can do to the simulated phone, and see on it. Wrap what wakes the app in `act`.
const disk = require('./disk');
const {
  CACHE,
  TEMPORARY,
  emit,
  emptyStorage,
  failure,
  newPhone,
  newProcess,
  state,
} = require('./state');

const PRESS = 1;

function copyOf({files, folders, notBackedUp, stores, keychain}) {
  return {
    files: new Map(files),
    folders: new Set(folders),
    notBackedUp: new Set(notBackedUp),
    keychain: new Map(keychain),
    stores: new Map(
      [...stores].map(([location, file]) => [
        location,
        {...file, entries: new Map(file.entries)},
      ]),
    ),
  };
}

function takeNotification(id = [...state.notifications.keys()].at(-1)) {
  const notification = state.notifications.get(id);
  if (!notification) {
    throw new Error(`No notification "${id}" is showing.`);
  }
  state.notifications.delete(id);
  return notification;
}

const lifecycle = {
  /** A new phone. Modules that are already loaded keep working. */
  reset() {
    Object.assign(state, newPhone());
    state.process.pins = {};
    emit('connection');
  },
  /**
   * From now on the loaded app hears nothing and stores nothing. Start it again with
   * `jest.resetModules()` or `jest.isolateModules()`.
   */
  kill() {
    state.process.alive = false;
    state.process = newProcess();
  },
  /** As on iOS, the keychain stays. */
  uninstall() {
    lifecycle.kill();
    state.storage = {...emptyStorage(), keychain: state.storage.keychain};
  },
  /** 'active', 'inactive' or 'background'. */
  setAppState(appState) {
    state.appState = appState;
    emit('appState', appState);
  },
  /** As a visit to Settings: `{language, country, decimalSeparator, groupingSeparator, uses24HourClock}`. */
  setRegion(change) {
    state.region = {...state.region, ...change};
    emit('appState', state.appState);
  },
  /** Resolves when the app reports the run as finished. */
  runBackgroundTask: ({headless = false, timeout = false} = {}) =>
    new Promise((resolve, reject) => {
      state.process.onTaskFinished = resolve;
      const event = headless ? 'headlessFetch' : 'backgroundFetch';
      if (emit(event, {taskId: 'fetch', timeout}).length === 0) {
        reject(new Error('The app has scheduled no background task.'));
      }
    }),
};

const storage = {
  snapshot: () => copyOf(state.storage),
  restore(snapshot) {
    state.storage = copyOf(snapshot);
  },
  /** `{name: {key: value}}` */
  stores: () =>
    Object.fromEntries(
      [...state.storage.stores.values()].map(({id, entries}) => [
        id,
        Object.fromEntries(entries),
      ]),
    ),
  /** `{service: secret}` */
  keychain: () =>
    Object.fromEntries(
      [...state.storage.keychain].map(([name, {password}]) => [name, password]),
    ),
  /** `{location: Buffer}`, temporary files included. */
  files: () => Object.fromEntries(state.storage.files),
  readUri: disk.readUri,
  /** The files and stores that an iOS backup would hold. */
  backedUp() {
    const {files, stores, notBackedUp} = state.storage;
    const skipped = [CACHE, TEMPORARY, ...notBackedUp];
    return [...files.keys(), ...stores.keys()].filter(
      location => !skipped.some(folder => disk.isWithin(folder, location)),
    );
  },
  /** The name of the owner's store, such as the one that ends in `-unsent`. */
  storeEndingIn: ending =>
    [...state.storage.stores.values()].find(({id}) => id.endsWith(ending)).id,
  /** Writes behind the app's back, into a store that it has opened before. */
  writeStore(name, key, value) {
    storeNamed(name).entries.set(key, value);
  },
  /** Breaks a store's file after its first `wholeEntries` entries. */
  damageStore(name, wholeEntries = 0) {
    storeNamed(name).damagedFrom = wholeEntries;
  },
  /** Files and stores share it. `Infinity` lifts the limit. */
  setFreeSpace(bytes) {
    state.quota = disk.bytesUsed() + bytes;
  },
  purgeTemporaryFiles() {
    for (const folder of [CACHE, TEMPORARY]) {
      disk.removeTree(folder);
      disk.makeFolders(folder);
    }
  },
  /** As before the first unlock: every keychain call rejects. */
  lockKeychain(locked = true) {
    state.keychainLocked = locked;
  },
};

const storeNamed = name =>
  [...state.storage.stores.values()].find(({id}) => id === name);

const network = {
  /** `{online, metered}`. It changes what the phone reports, and cuts no connection. */
  setConnection(change) {
    state.connection = {...state.connection, ...change};
    emit('connection');
  },
  /** `{host: pins}` */
  pins: () => state.process.pins,
  reportPinMismatch(serverHostname) {
    emit('pinMismatch', {serverHostname});
  },
  /**
   * `handler(config, url)` plays the login page. It resolves to `{code}` for that URL's PKCE
   * challenge, or to `{code, codeVerifier}`, or throws one of `loginErrors`.
   */
  onLogin(handler) {
    state.login = handler;
  },
  logins: () => state.logins,
  loginErrors: {
    cancelledOnAndroid: failure('authentication_error', 'User cancelled flow'),
    cancelledOnIos: failure(
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ),
    deniedOnAndroid: failure('access_denied', 'access_denied'),
    deniedOnIos: failure('access_denied', 'The account is not active'),
  },
};

// With nothing set, the user cancels the picker.
const documents = {
  setNextDocument({name = 'note.pdf', type = 'application/pdf', bytes}) {
    state.nextDocument = {name, type, bytes: Buffer.from(bytes)};
  },
  /** Or `{errorCode: 'permission' | 'camera_unavailable' | 'others'}`. */
  setNextPhoto({name = 'IMG_0001.jpg', bytes = [], errorCode}) {
    state.nextPhoto = {name, bytes: Buffer.from(bytes), errorCode};
  },
  /** `[{name, type, bytes}]` */
  shared: () => state.shared,
};

const notifications = {
  /** 'granted' or 'denied': both the answer to the prompt, and a later change in Settings. */
  setNotificationPermission(permission) {
    state.answerToPrompt = permission;
    if (state.permission !== 'undecided') {
      state.permission = permission;
    }
  },
  /** 'undecided' until the app has asked. */
  notificationPermission: () => state.permission,
  blockChannel: id => state.blockedChannels.add(id),
  channels: () => [...state.channels.values()],
  notifications: () => [...state.notifications.values()],
  badge: () => state.badge,
  /** Android's page only. iOS goes through `Linking.openSettings`. */
  settingsOpened: () => state.settingsOpened,
  /** The latest one, unless an id is given. */
  async tapNotification(id) {
    const inFront = state.appState === 'active';
    const press = {type: PRESS, detail: {notification: takeNotification(id)}};
    await Promise.all(
      emit(inFront ? 'notification' : 'backgroundNotification', press),
    );
    if (!inFront) {
      lifecycle.setAppState('active');
    }
  },
  /** Call it before starting the app. Takes a showing notification's id, or `{id, data}`. */
  launchByNotification(which) {
    state.launchedBy =
      typeof which === 'object' ? which : takeNotification(which);
  },
};

exports.phone = {
  ...lifecycle,
  ...storage,
  ...network,
  ...documents,
  ...notifications,
};
