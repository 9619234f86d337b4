// Work that React does in development for its tools alone, and that no test reads.
const React = require('react');

// React captures a stack trace for each element until this count reaches its limit.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  {get: () => Infinity, set() {}},
);

// The preset's is a `jest.fn`, which keeps a record of each of the scheduler's calls.
performance.now = Date.now;
