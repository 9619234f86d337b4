const {androidProblems} = require('../check-phone/android');
const {bundleProblems} = require('../check-phone/bundleContents');
const {iosProblems} = require('../check-phone/ios');
const {codegenProblems, linkingProblems} = require('../check-phone/linking');
const {readProjectFile} = require('../check-phone/project');
const complete = require('../check-phone/samples/complete.json');
const {resolveRequest, resolverProblems} = require('../resolverSettings');

const LIBRARIES = ['node_modules/react-native-blob-util'];

/** The project, with one change in each file whose path ends so. */
const changed = (ending, from, to) => path =>
  path.endsWith(ending)
    ? readProjectFile(path).replace(from, to)
    : readProjectFile(path);
const ALL = /.*/s;

test('the native projects pass', () => {
  expect(androidProblems(readProjectFile, LIBRARIES)).toEqual([]);
  expect(iosProblems(readProjectFile, LIBRARIES)).toEqual([]);
});

const MANIFEST = 'app/src/main/AndroidManifest.xml';
test.each([
  [
    'not need CAMERA',
    MANIFEST,
    '<application',
    '<uses-permission android:name="android.permission.CAMERA" /><application',
  ],
  ['not need READ_EXTERNAL_STORAGE', MANIFEST, /<.*READ_EXTERNAL.*/, ''],
  ['needs POST_NOTIFICATIONS', MANIFEST, /<.*POST_NOTIFICATIONS.*/, ''],
  ['Backups', MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
  ['transfers', 'data_extraction_rules.xml', /device-transfer/g, 'other'],
  ['release must refuse', MANIFEST, 'Traffic="false"', 'Traffic="true"'],
  [
    'loopback alone',
    'network_security_config.xml',
    '10.0.2.2<',
    'example.com<',
  ],
  ['redirect scheme', 'authorize.ts', 'approvals:/', 'other:/'],
  [
    'signed from outside',
    'app/build.gradle',
    '.findByName("release")',
    '.debug',
  ],
  [
    'signed from outside',
    'app/build.gradle',
    'COMPANION_KEY_PASSWORD',
    '"secret"',
  ],
  ['names', 'app.json', 'Companion', 'Other'],
  [
    'restore screens',
    'MainActivity.kt',
    'supportFragment',
    '// supportFragment',
  ],
  [
    'turn',
    MANIFEST,
    '<activity',
    '<activity android:screenOrientation="portrait"',
  ],
  ['mirrored', MANIFEST, 'supportsRtl="false"', 'supportsRtl="true"'],
  ['mirrored', MANIFEST, 'tools:replace="android:supportsRtl"', ''],
  [
    'Every address',
    MANIFEST,
    '</intent-filter>',
    '<data android:scheme="com.companion.approvals" android:host="oauth" />$&',
  ],
  [
    'Every address',
    MANIFEST,
    '</application>',
    '<activity android:name="net.openid.appauth.RedirectUriReceiverActivity" tools:node="replace" />$&',
  ],
  ['Back must', MANIFEST, 'Callback="false"', 'Callback="true"'],
  [
    'edge-to-edge',
    'gradle.properties',
    'EdgeEnabled=true',
    'EdgeEnabled=false',
  ],
  ['icons', 'notifier.ts', 'ic_notification', 'ic_other'],
  ['dark', 'values-night/colors.xml', ALL, ''],
])('the Android check notices: %s', (problem, ...change) => {
  expect(androidProblems(changed(...change), LIBRARIES)).toEqual([
    expect.stringContaining(problem),
  ]);
});

const added = entry => ['Info.plist', '<dict>', `<dict>${entry}`];
test.each([
  ['that exist', 'pbxproj', 'fileRef = 7617', 'fileRef = 0000'],
  [
    'that exist',
    'pbxproj',
    'path = Companion/AppDelegate',
    'path = Companion/Gone',
  ],
  ['names', 'app.json', 'Approvals', 'Other'],
  ['redirect scheme', 'authorize.ts', 'approvals:/', 'other:/'],
  [
    'login page',
    'AppDelegate.swift',
    ', RNAppAuthAuthorizationFlowManager',
    '',
  ],
  ['login page', 'AppDelegate.swift', 'var window', 'var other'],
  ['compiled', 'pbxproj', /.*SceneDelegate.swift in Sources \*\/,/, ''],
  ['scene manifest', 'Info.plist', 'UIApplicationSceneManifest', 'Other'],
  ['scene manifest', 'SceneDelegate.swift', 'class Scene', 'class Other'],
  ['one scene', 'Info.plist', /(MultipleScenes<.key>\s*)<false/, '$1<true'],
  ['background launch', 'AppDelegate.swift', '.startReactNative', '.other'],
  [
    'background launch',
    'SceneDelegate.swift',
    'window?.frame',
    'factory.startReactNative()\n$&',
  ],
  ['must show', 'SceneDelegate.swift', 'window?.windowScene', '// $&'],
  ['must show', 'SceneDelegate.swift', 'appDelegate?.window', 'UIWindow()'],
  ['every address', 'SceneDelegate.swift', '_ = appDelegate', '// $&'],
  [
    'every address',
    'SceneDelegate.swift',
    'in URLContexts',
    '$& where context.url.path == "/oauth"',
  ],
  ['bridging header', 'pbxproj', /SWIFT_OBJC_BRIDGING_HEADER.*/, ''],
  ['plain HTTP', ...added('<key>NSAppTransportSecurity</key><dict/>')],
  ['plain HTTP', 'pbxproj', '= Debug ]', '= Release ]'],
  ['Usage strings', 'Info.plist', 'NSCamera', 'NSMicrophone'],
  ['background mode', 'Info.plist', '>fetch<', '>audio<'],
  ['Files app', ...added('<key>UIFileSharingEnabled</key><true/>')],
  ['turn', 'Info.plist', /LandscapeLeft/g, 'Portrait'],
  ['privacy manifest', 'Companion/PrivacyInfo.xcprivacy', 'DiskSpace', 'Other'],
  ['without alpha', 'icon.png', /^(.{25})./s, '$1\x06'],
  ['dark', 'Page.colorset/Contents.json', ALL, ''],
  [
    'signing team',
    'pbxproj',
    'SWIFT_VERSION',
    'DEVELOPMENT_TEAM = ABC;\nSWIFT_VERSION',
  ],
  ['deployment target', 'Podfile', /settings.* = min_ios/, '# $&'],
  ['pin AppAuth', 'Podfile', "'AppAuth', '", '$&>= '],
  ['pin TrustKit', 'Podfile', "pod 'TrustKit'", '# $&'],
  ['20.2 or later', 'runOnSimulator.js', /DeviceHub/g, 'Simulator'],
  ['resizer must be patched', 'resizer.podspec', 'ImageIO', 'AssetsLibrary'],
  [
    'picker must be patched',
    'ImagePickerManager.mm',
    '[self checkPermission:',
    '[self other:',
  ],
])('the iOS check notices: %s', (problem, ...change) => {
  expect(iosProblems(changed(...change), LIBRARIES)).toEqual([
    expect.stringContaining(problem),
  ]);
});

describe('a bundle', () => {
  const clean = {
    'packages/ui/src/theme/icons.ts': 'export const icons = {bell, lock};',
    'src/App.tsx': `<Icon name="bell" />; const locked = 'lock';`,
    'node_modules/moment/moment.js': '',
  };
  const problemsWith = extra =>
    bundleProblems(new Map(Object.entries({...clean, ...extra})));

  test.each([
    'preview/main.tsx',
    'node_modules/pdfjs-dist/build/pdf.mjs',
    'packages/demo-erp/src/index.ts',
    'packages/gateway/src/keys.ts',
    'packages/server/src/alerts.ts',
    'packages/core/src/device/files.web.ts',
    'test/native/phone.js',
    'packages/core/src/__tests__/a.js',
    'node_modules/moment/locale/fr.js',
    'node_modules/moment/min/moment-with-locales.js',
    'node_modules/bootstrap-icons/font/bootstrap-icons.json',
  ])('may not hold %s', path => {
    expect(problemsWith({[path]: ''})).toEqual([expect.stringContaining(path)]);
  });

  test('may not hold an icon that nothing names', () => {
    expect(problemsWith({})).toEqual([]);
    expect(problemsWith({'src/App.tsx': `'bell'`})).toEqual([
      expect.stringContaining('"lock"'),
    ]);
  });
});

test('a library that is not linked or not generated is named', () => {
  const linked = {pdf: {platforms: {android: {}, ios: null}}};
  expect(linkingProblems(linked, ['pdf'])).toEqual([
    'pdf is not linked on ios',
  ]);
  expect(codegenProblems(['pdf', 'svg'], ['out/pdf.h'])).toEqual([
    'Codegen wrote nothing for svg',
  ]);
});

describe('resolver settings', () => {
  const [first, second] = complete.pins;

  test.each([
    ['url', undefined],
    ['url', 'resolver.example.com'],
    ['url', 'http://resolver.example.com'],
    ['url', 'https://localhost'],
    ['url', 'https://192.0.2.1'],
    ['url', 'https://user@resolver.example.com'],
    ['url', 'https://resolver.example.com?code='],
    ['pins', first],
    ['pins', [first]],
    ['pins', [first, first]],
    ['pins', [first, `sha256/${second}`]],
    ['pins', [first, 'A'.repeat(44)]],
  ])('need another %s than %j', (name, value) => {
    expect(resolverProblems({...complete, [name]: value})).toEqual([
      expect.stringContaining(`"${name}"`),
    ]);
  });

  test('stop a release bundle only', () => {
    const bundling = (dev, sample) => () => {
      const filePath = require.resolve(`../check-phone/samples/${sample}.json`);
      resolveRequest(
        {dev, resolveRequest: () => ({filePath})},
        './resolver.json',
      );
    };
    expect(bundling(false, 'unset')).toThrow(/set "url" .*, and "pins"/);
    expect(bundling(true, 'unset')).not.toThrow();
    expect(bundling(false, 'complete')).not.toThrow();
  });
});
