const MODULES = ['account', 'approvals', 'requests', 'notifications'].map(
  name => `@companion/${name}`,
);

// Imports run one way: src → apps → core → ui and contract.
const ban = (message, ...group) => ({group, message});
const reachingIn = ban(
  'Import a package by its name alone.',
  '@companion/*/**',
  '**/packages/**',
  '../**/src/**',
  '../**/src',
  '**/__tests__/**',
);
const notForPhones = ban(
  'Demo and preview code stays out of the app.',
  '@companion/demo-erp',
  '@companion/erp-check',
  '**/preview/**',
  'node:*',
);
const nativeLibraries = ban(
  'Native libraries are used through packages/core/src/device.',
  '@bam.tech/*',
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-app-auth',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-share',
  'react-native-ssl-public-key-pinning',
);
const ONE_DOOR =
  'Only the pinned client in packages/core/src/network may reach the network.';
const network = ban(ONE_DOOR, 'axios', 'react-native-webview');
const fetchers = {
  ...ban(ONE_DOOR, 'react-native', 'react-native-svg', '@reduxjs/toolkit'),
  importNames: ['Networking', 'SvgUri', 'SvgFromUri', 'fetchBaseQuery'],
};
const touchables = {
  ...ban(
    'Use the kit’s Touchable, which ignores a stray second tap.',
    'react-native',
  ),
  importNames: [
    'Button',
    'Pressable',
    'Switch',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
};
const everywhere = [
  reachingIn,
  notForPhones,
  nativeLibraries,
  network,
  fetchers,
  touchables,
];

const layer = (files, patterns) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const noModules = ban(
  'Open a route or mark a topic stale instead of importing a module.',
  ...MODULES,
);
const inCoreExcept = allowed => [
  ...everywhere.filter(rule => rule !== allowed),
  noModules,
];

const NOT_IN_HERMES = 'Hermes does not have this.';
const PHONE_CODE = [
  './index.js',
  'src/**',
  'packages/{contract,ui,core}/src/**',
  'packages/apps/*/src/**',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'android/', 'ios/', 'test-results/', '!.*.js'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parser: '@typescript-eslint/parser',
    },
    layer(['src/**'], everywhere),
    layer(['packages/apps/*/src/**'], [...everywhere, noModules]),
    layer(['packages/core/src/**'], inCoreExcept()),
    layer(['packages/core/src/device/**'], inCoreExcept(nativeLibraries)),
    layer(['packages/core/src/network/**'], inCoreExcept(network)),
    layer(
      ['packages/ui/src/**'],
      [
        ...everywhere,
        ban('The kit knows nothing about the ERP.', '@companion/*'),
      ],
    ),
    layer(
      ['packages/contract/src/**'],
      [
        ...everywhere,
        ban('The contract has no React and no I/O.', '@companion/*', 'react*'),
      ],
    ),
    {
      files: PHONE_CODE,
      excludedFiles: ['**/__tests__/**', '*.web.*'],
      rules: {
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportExpression, CallExpression[callee.name="require"]',
            message: 'Use a plain import, which the other rules can check.',
          },
          {
            selector:
              'JSXOpeningElement[name.name=/Text$|View$|^(Row|Column)$/] > JSXAttribute[name.name=/^on(Press|LongPress|TouchEnd|ResponderRelease)$/]',
            message: touchables.message,
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
            name => ({name, message: ONE_DOOR}),
          ),
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message:
              'React Native’s misreads addresses. Import whatwg-url-minimum.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'formatToParts'].map(property => ({
            property,
            message: NOT_IN_HERMES,
          })),
          ...[
            ['Object', 'groupBy'],
            ['AbortSignal', 'timeout'],
            ['Intl', 'RelativeTimeFormat'],
            ['Intl', 'ListFormat'],
          ].map(([object, property]) => ({
            object,
            property,
            message: NOT_IN_HERMES,
          })),
          ...['global', 'globalThis', 'window', 'self'].flatMap(object =>
            ['fetch', 'XMLHttpRequest', 'WebSocket'].map(property => ({
              object,
              property,
              message: ONE_DOOR,
            })),
          ),
        ],
      },
    },
    {
      files: ['e2e/**', 'bench/**'],
      env: {browser: true, node: true},
      // Playwright's fixtures call a function named `use`.
      rules: {
        'react-hooks/rules-of-hooks': 'off',
        'jest/no-disabled-tests': 'off',
      },
    },
    {files: ['test/**', '**/__tests__/**'], env: {jest: true, node: true}},
  ],
};
