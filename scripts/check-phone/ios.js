const plist = require('plist');
const pbxproj = require('xcode/lib/parser/pbxproj');
const {iosLibraryRules} = require('./iosLibraries');
const {appFacts, broken, withoutComments} = require('./project');

const APP = 'ios/Companion';
const USAGE_STRINGS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PNG_COLOUR_TYPE_AT = 25;
const PNG_WITHOUT_ALPHA = 2;

const apiTypesIn = manifest =>
  manifest
    ? (plist.parse(manifest).NSPrivacyAccessedAPITypes ?? []).map(
        api => api.NSPrivacyAccessedAPIType,
      )
    : [];

function parseProject(text) {
  const {objects} = pbxproj.parse(text).project;
  const entries = Object.values(objects)
    .flatMap(Object.entries)
    .filter(([id]) => !id.endsWith('_comment'));
  const ids = new Set(entries.map(([id]) => id));
  return {
    all: isa =>
      entries.map(([, object]) => object).filter(object => object.isa === isa),
    isWhole: text.match(/\b[0-9A-F]{24}\b/g).every(id => ids.has(id)),
  };
}

/** An app built with Xcode 27 crashes at launch without the scene life cycle. */
function sceneRules(info, appDelegate, sceneDelegate) {
  const manifest = info.UIApplicationSceneManifest;
  const [configuration] =
    manifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
  const [, className] =
    sceneDelegate.match(/class (\w+):.*\bUIWindowSceneDelegate\b/) ?? [];

  return {
    'The scene manifest must name the scene delegate, for one scene':
      configuration?.UISceneDelegateClassName ===
        `$(PRODUCT_MODULE_NAME).${className}` &&
      manifest.UIApplicationSupportsMultipleScenes === false,
    'React Native must start without a scene, for a background launch':
      /didFinishLaunchingWithOptions.*startReactNative/s.test(appDelegate) &&
      !sceneDelegate.includes('startReactNative'),
    "The scene must show AppDelegate's window":
      /willConnectTo.*= appDelegate\?\.window.*\.windowScene = .*makeKeyAndVisible/s.test(
        sceneDelegate,
      ),
    'AppDelegate must present the login page':
      /class AppDelegate:.*RNAppAuthAuthorizationFlowManager\b/.test(
        appDelegate,
      ) && /var window\b/.test(appDelegate),
    'The scene must hand every address to sign-in':
      /openURLContexts.*\s+for context in URLContexts \{\s+_ = \S+\.resumeExternalUserAgentFlow\(with: context\.url\)/.test(
        sceneDelegate,
      ),
  };
}

/** `libraries` are the folders of the linked libraries, relative to the project. */
function iosProblems(read, libraries) {
  const app = appFacts(read);
  const info = plist.parse(read(`${APP}/Info.plist`));
  const privacy = read(`${APP}/PrivacyInfo.xcprivacy`);
  const delegate = withoutComments(read(`${APP}/AppDelegate.swift`));
  const scene = withoutComments(read(`${APP}/SceneDelegate.swift`));
  const project = parseProject(read(`${APP}.xcodeproj/project.pbxproj`));
  const unquoted = (value = '') => value.replace(/^"|"$/g, '');
  const targets = project
    .all('XCBuildConfiguration')
    .map(({buildSettings}) => buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  const httpScripts = project
    .all('PBXShellScriptBuildPhase')
    .filter(({shellScript}) => shellScript.includes('NSAppTransportSecurity'));
  const icon = read(`${APP}/Images.xcassets/AppIcon.appiconset/icon.png`);
  const launchColor = read(
    `${APP}/Images.xcassets/${info.UILaunchScreen?.UIColorName}.colorset/Contents.json`,
  );
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  return broken({
    'The Xcode project must refer only to objects and files that exist':
      project.isWhole &&
      project
        .all('PBXFileReference')
        .map(({path}) => unquoted(path))
        .filter(
          path => path.startsWith('Companion/') && !path.endsWith('.xcassets'),
        )
        .every(path => read(`ios/${path}`)),
    'The names must match app.json':
      info.CFBundleDisplayName === app.displayName &&
      delegate.includes(`withModuleName: "${app.name}"`),
    'The redirect scheme must match authorize.ts': info.CFBundleURLTypes?.some(
      type => type.CFBundleURLSchemes.includes(app.redirectScheme),
    ),
    'Both delegates must be compiled': ['App', 'Scene'].every(name =>
      project
        .all('PBXSourcesBuildPhase')[0]
        .files.some(({comment}) => comment.startsWith(`${name}Delegate.swift`)),
    ),
    'Each configuration needs the sign-in bridging header': targets.every(
      settings =>
        read(
          `ios/${unquoted(settings.SWIFT_OBJC_BRIDGING_HEADER) || 'none'}`,
        ).includes('RNAppAuthAuthorizationFlowManager.h'),
    ),
    'Only a debug build may allow plain HTTP':
      !info.NSAppTransportSecurity &&
      httpScripts.length === 1 &&
      httpScripts[0].shellScript.includes(
        'if [ \\"$CONFIGURATION\\" = Debug ]',
      ),
    'Usage strings must be given for the camera and photos, and nothing else':
      usageKeys.length === USAGE_STRINGS.length &&
      USAGE_STRINGS.every(key => info[key]),
    'Background fetch must be the one background mode':
      String(info.UIBackgroundModes) === 'fetch' &&
      String(info.BGTaskSchedulerPermittedIdentifiers) ===
        'com.transistorsoft.fetch',
    'Documents must stay out of the Files app':
      !info.UIFileSharingEnabled && !info.LSSupportsOpeningDocumentsInPlace,
    'The app must turn': ['Portrait', 'LandscapeLeft', 'LandscapeRight'].every(
      way =>
        info.UISupportedInterfaceOrientations.includes(
          `UIInterfaceOrientation${way}`,
        ),
    ),
    'The privacy manifest must ship, deny tracking, and cover the libraries':
      project
        .all('PBXResourcesBuildPhase')[0]
        .files.some(({comment}) => comment.startsWith('PrivacyInfo')) &&
      plist.parse(privacy).NSPrivacyTracking === false &&
      libraries
        .flatMap(folder =>
          apiTypesIn(read(`${folder}/ios/PrivacyInfo.xcprivacy`)),
        )
        .every(type => apiTypesIn(privacy).includes(type)),
    'The icon must be a PNG without alpha':
      icon.charCodeAt(PNG_COLOUR_TYPE_AT) === PNG_WITHOUT_ALPHA,
    'The launch screen needs a light and a dark colour':
      launchColor.includes('"dark"'),
    'The signing team must come from outside the repository': targets.every(
      settings => !settings.DEVELOPMENT_TEAM,
    ),
    ...sceneRules(info, delegate, scene),
    ...iosLibraryRules(read),
  });
}

module.exports = {iosProblems};
