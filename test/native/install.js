// Puts a stand-in at the boundary of each native library. Tests steer them through ./phone.
jest.mock('@bam.tech/react-native-image-resizer', () =>
  require('./libraries/imageResizer'),
);
jest.mock('@notifee/react-native', () => require('./libraries/notifee'));
jest.mock('@react-native-community/netinfo', () =>
  require('./libraries/netInfo'),
);
jest.mock('@react-native-documents/picker', () =>
  require('./libraries/documentPicker'),
);
jest.mock('react-native/Libraries/AppState/AppState', () =>
  require('./libraries/appState'),
);
jest.mock('react-native-app-auth', () => require('./libraries/appAuth'));
jest.mock('react-native-background-fetch', () =>
  require('./libraries/backgroundFetch'),
);
jest.mock('react-native-blob-util', () => require('./libraries/blobUtil'));
jest.mock('react-native-image-picker', () =>
  require('./libraries/imagePicker'),
);
jest.mock('react-native-keychain', () => require('./libraries/keychain'));
jest.mock('react-native-localize', () => require('./libraries/localize'));
jest.mock('react-native-mmkv', () => require('./libraries/mmkv'));
jest.mock('react-native-pdf', () => require('./libraries/pdf'));
jest.mock('react-native-share', () => require('./libraries/share'));
jest.mock('react-native-ssl-public-key-pinning', () =>
  require('./libraries/pinning'),
);
jest.mock('react-native-safe-area-context', () =>
  require('./libraries/safeArea'),
);
// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));

global.FileReader = require('./PhoneFileReader');
global.FormData = require('./PhoneFormData');

// Every call in flight listens to the session's one signal, which only Node warns about.
require('node:events').setMaxListeners(0);
