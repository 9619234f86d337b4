const {appFacts, broken, elements, withoutComments} = require('./project');

const MAIN = 'android/app/src/main';
const NEEDED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];
const LOOPBACK = ['localhost', '127.0.0.1', '10.0.2.2'];

const permissionsIn = (manifest, removed) =>
  elements(manifest, 'uses-permission')
    .filter(entry => (entry['tools:node'] === 'remove') === removed)
    .map(entry => entry['android:name'].replace('android.permission.', ''));

/** `libraries` are the folders of the linked libraries, relative to the project. */
function androidProblems(read, libraries) {
  const app = appFacts(read);
  const manifest = read(`${MAIN}/AndroidManifest.xml`);
  const [application] = elements(manifest, 'application');
  const [activity] = elements(manifest, 'activity');
  const gradle = withoutComments(read('android/app/build.gradle'));
  const properties = withoutComments(read('android/gradle.properties'));
  const kotlin = withoutComments(
    read(`${MAIN}/java/com/companion/approvals/MainActivity.kt`),
  );
  const resource = (path, tag) =>
    elements(read(`${MAIN}/res/${path}.xml`), tag);
  const debugNetwork = read(
    'android/app/src/debug/res/xml/network_security_config.xml',
  );
  const debugHosts = elements(debugNetwork, 'domain').map(({text}) => text);

  const removed = permissionsIn(manifest, true);
  const fromLibraries = libraries.flatMap(folder =>
    ['AndroidManifest', 'AndroidManifestNew'].flatMap(name =>
      permissionsIn(read(`${folder}/android/src/main/${name}.xml`), false),
    ),
  );
  const granted = [...permissionsIn(manifest, false), ...fromLibraries].filter(
    name => !removed.includes(name),
  );
  const excludes = (parent, domain) =>
    resource('xml/data_extraction_rules', 'exclude').some(
      rule => rule.parent === parent && rule.domain === domain,
    );

  const [, demoPort] = read('src/app.config.ts').match(/localhost:(\d+)/);

  return broken({
    'The guide must forward the port that a debug build calls': read(
      'docs/building-for-phones.md',
    ).includes(`adb reverse tcp:${demoPort} tcp:${demoPort}`),
    ...Object.fromEntries([
      ...granted.map(name => [
        `The app does not need ${name}: remove it`,
        NEEDED_PERMISSIONS.includes(name),
      ]),
      ...NEEDED_PERMISSIONS.map(name => [
        `The app needs ${name}`,
        granted.includes(name),
      ]),
    ]),
    'Backups and transfers must be off':
      application['android:allowBackup'] === 'false' &&
      application['android:dataExtractionRules'] ===
        '@xml/data_extraction_rules' &&
      ['cloud-backup', 'device-transfer'].every(
        kind => excludes(kind, 'file') && excludes(kind, 'sharedpref'),
      ),
    'A release must refuse plain HTTP':
      application['android:usesCleartextTraffic'] === 'false' &&
      !application['android:networkSecurityConfig'],
    'A debug build must allow plain HTTP to loopback alone':
      debugHosts.includes('localhost') &&
      debugHosts.every(host => LOOPBACK.includes(host)) &&
      elements(debugNetwork, 'base-config')[0].cleartextTrafficPermitted ===
        'false',
    'The redirect scheme must match authorize.ts': gradle.includes(
      `["appAuthRedirectScheme"] = "${app.redirectScheme}"`,
    ),
    // AppAuth's own filter names the scheme alone. One of ours would narrow it or compete with it.
    'Every address in the scheme must reach sign-in':
      elements(manifest, 'data').every(
        data =>
          ![app.redirectScheme, '${appAuthRedirectScheme}'].includes(
            data['android:scheme'],
          ),
      ) && !manifest.includes('RedirectUriReceiverActivity'),
    'The layout must not be mirrored':
      application['android:supportsRtl'] === 'false' &&
      application['tools:replace']?.includes('android:supportsRtl'),
    'A release must be signed from outside the repository':
      !/signingConfigs\.debug|(storePassword|keyPassword|storeFile file\()\s*['"]/.test(
        gradle,
      ),
    'The names must match app.json':
      kotlin.includes(`"${app.name}"`) &&
      resource('values/strings', 'string').some(
        ({text}) => text === app.displayName,
      ),
    'MainActivity must not restore screens': kotlin.includes(
      '= RNScreensFragmentFactory()',
    ),
    'The app must turn, and make room for the keyboard':
      !activity['android:screenOrientation'] &&
      activity['android:configChanges'].includes('orientation') &&
      activity['android:windowSoftInputMode'] === 'adjustResize',
    'Back must reach the navigator':
      application['android:enableOnBackInvokedCallback'] === 'false',
    'Hermes, the new architecture and edge-to-edge must be on': [
      'hermes',
      'newArch',
      'edgeToEdge',
    ].every(name => properties.includes(`${name}Enabled=true`)),
    'The launcher and notification icons must exist':
      resource('mipmap-anydpi-v26/ic_launcher', 'foreground').length > 0 &&
      resource(`drawable/${app.notificationIcon}`, 'path').length > 0,
    'The launch screen needs a light and a dark colour': [
      'values',
      'values-night',
    ].every(folder =>
      resource(`${folder}/colors`, 'color').some(({name}) => name === 'page'),
    ),
  });
}

module.exports = {androidProblems};
