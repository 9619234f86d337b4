const {bytesFree, entrySize, makeFolders} = require('../disk');
const {DOCUMENTS, attach, state} = require('../state');

const {process} = attach();

exports.createMMKV = ({
  id,
  path = `${DOCUMENTS}/mmkv`,
  encryptionKey = '',
  encryptionType,
  recoveryStrategy,
}) => {
  const longest = encryptionType === 'AES-256' ? 32 : 16;
  if (Buffer.byteLength(encryptionKey) > longest) {
    throw new Error(`\`encryptionKey\` cannot be longer than ${longest} bytes`);
  }

  function open() {
    const location = `${path}/${id}`;
    const {stores} = state.storage;
    const file = stores.get(location);
    if (file?.encryptionKey !== encryptionKey) {
      makeFolders(path);
      stores.set(location, {id, encryptionKey, entries: new Map()});
    } else if (file.damagedFrom !== undefined) {
      const kept =
        recoveryStrategy === 'recover-on-error' ? file.damagedFrom : 0;
      file.entries = new Map([...file.entries].slice(0, kept));
      file.damagedFrom = undefined;
    }
    return stores.get(location).entries;
  }

  // What a killed app's timers still do goes nowhere.
  const afterDeath = new Map();
  const entries = () => (process.alive ? open() : afterDeath);
  entries();

  return {
    getString: key => entries().get(key),
    contains: key => entries().has(key),
    getAllKeys: () => [...entries().keys()],
    remove: key => entries().delete(key),
    clearAll: () => entries().clear(),
    set(key, value) {
      if (!key) {
        throw new Error('Cannot set a value for an empty key!');
      }
      const old = entries().get(key);
      const freed = old === undefined ? 0 : entrySize(key, old);
      if (process.alive && entrySize(key, value) - freed > bytesFree()) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      entries().set(key, value);
    },
  };
};
