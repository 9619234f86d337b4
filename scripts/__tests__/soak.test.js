const {spawnSync} = require('node:child_process');

// With --help, the options are read and no story is told.
const exitStatus = seed =>
  spawnSync(process.execPath, [
    require.resolve('../soak.js'),
    '--seed',
    seed,
    '--help',
  ]).status;

test('a seed may be as long as a Unix time, but must be a whole number', () => {
  expect(exitStatus('1799235776')).toBe(0);
  expect(exitStatus('1.5')).toBe(1);
});
