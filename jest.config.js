const {availableParallelism} = require('node:os');

const NEEDS_BABEL = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@openspacelabs',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'uuid',
  '@iconify-icons',
];

const shared = {
  testMatch: ['**/__tests__/**/*.test.[jt]s?(x)'],
  transformIgnorePatterns: [`node_modules/(?!(${NEEDS_BABEL.join('|')})/)`],
  // Reading a global is slow in Jest's sandbox, so each module is handed the busiest ones.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Math',
    'Number',
    'Object',
    'String',
    'Symbol',
    'Map',
    'Set',
    'WeakMap',
  ],
};

module.exports = {
  globalSetup: '<rootDir>/test/globalSetup.js',
  testTimeout: 90_000,
  // The tests spend much of their time waiting for the demo ERP, so no core is held back.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...shared,
      displayName: 'node',
      roots: [
        'packages/contract',
        'packages/demo-erp',
        'packages/erp-check',
        'scripts',
      ],
    },
    {
      ...shared,
      // The app on its phone files, with each native library mocked at its own boundary.
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      roots: ['src', 'test', 'packages/ui', 'packages/core', 'packages/apps'],
      setupFiles: [
        '<rootDir>/test/lightenReact.js',
        '<rootDir>/test/native/install.js',
      ],
    },
  ],
};
