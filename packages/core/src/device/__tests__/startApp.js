import {phone} from '../../../../../test/native/phone';

/** Kills the app, and loads the device files afresh. */
export function startApp(platform = 'ios') {
  phone.kill();
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  return {
    ...require('../authorize'),
    ...require('../backgroundTask'),
    ...require('../connectivity'),
    ...require('../files'),
    ...require('../keyPins'),
    ...require('../keyValue'),
    ...require('../notifier'),
    ...require('../pickers'),
    ...require('../secrets'),
    ...require('../shareFile'),
  };
}

export const bytesOf = text => new Blob([text]);

export const settle = () => new Promise(resolve => setTimeout(resolve));
