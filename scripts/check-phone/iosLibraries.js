const {withoutComments} = require('./project');

const RESIZER = 'node_modules/@bam.tech/react-native-image-resizer';
const PICKER = 'node_modules/react-native-image-picker';
const SIMULATOR_LAUNCHER =
  'node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js';
const UNBOUNDED_PODS = ['AppAuth', 'TrustKit'];

/** What an iOS build needs of the pods, the patches and the CLI. */
function iosLibraryRules(read) {
  const podfile = withoutComments(read('ios/Podfile'));

  return {
    "The Podfile must raise every pod's deployment target":
      /post_install do.*pods_project\.targets.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s.test(
        podfile,
      ),
    ...Object.fromEntries(
      UNBOUNDED_PODS.map(pod => [
        `The Podfile must pin ${pod} to one version`,
        new RegExp(`pod '${pod}', '\\d+(\\.\\d+)+'`).test(podfile),
      ]),
    ),
    "The React Native CLI must know Xcode 27's Device Hub: use 20.2 or later":
      read(SIMULATOR_LAUNCHER).includes('DeviceHub'),
    'The image resizer must be patched: run npx patch-package':
      !/RCT-Folly|AssetsLibrary/.test(
        read(`${RESIZER}/react-native-image-resizer.podspec`) +
          read(`${RESIZER}/ios/ImageResizer.mm`),
      ),
    'The image picker must be patched: run npx patch-package': read(
      `${PICKER}/ios/ImagePickerManager.mm`,
    ).includes('[self checkPermission:'),
  };
}

module.exports = {iosLibraryRules};
