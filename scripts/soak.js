const {spawnSync} = require('node:child_process');
const {InvalidArgumentError, program} = require('commander');

function wholeNumber(text) {
  if (!/^[1-9]\d{0,14}$/.test(text)) {
    throw new InvalidArgumentError(
      'Give a whole number from 1, of up to 15 digits.',
    );
  }
  return text;
}

const {seed, from, runs} = program
  .name('npm run soak --')
  .description(
    'Drives the app through random kills, lost replies and conflicts.',
  )
  .option(
    '--seed <N>',
    'the same seed tells the same stories',
    wholeNumber,
    '1',
  )
  .option('--runs <N>', 'how many stories', wholeNumber, '200')
  .option('--from <N>', 'the first story to tell', wholeNumber, '1')
  .parse()
  .opts();

const {status} = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), 'test/soak'],
  {
    stdio: 'inherit',
    env: {...process.env, SOAK_SEED: seed, SOAK_FROM: from, SOAK_RUNS: runs},
  },
);
process.exit(status ?? 1);
