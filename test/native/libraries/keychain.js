const {attach, failure, state} = require('../state');

const {call} = attach();

function keychain() {
  if (state.keychainLocked) {
    throw failure(
      'E_AUTH_INTERACTION_NOT_ALLOWED',
      'User interaction is not allowed.',
    );
  }
  return state.storage.keychain;
}

const remove = call(({service}) => {
  keychain().delete(service);
  return true;
});

const insert = call((username, password, {service, accessible}) => {
  if (!username || !password) {
    throw failure('E_INVALID_PARAMETERS', 'you passed empty or null values');
  }
  keychain().set(service, {username, password, accessible});
  return {service};
});

module.exports = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: call(({service}) => keychain().get(service) ?? false),
  getAllGenericPasswordServices: call(() => [...keychain().keys()]),
  resetGenericPassword: remove,
  // Two steps, as on iOS.
  async setGenericPassword(username, password, options) {
    await remove(options);
    return insert(username, password, options);
  },
};
