import {execFileSync} from 'node:child_process';
import {buildSync} from 'esbuild';
import {countLeave, firstDayBack} from '../src';
import {LEAVE_EXAMPLES} from './leaveExamples';

// Jest's process.env is a copy, so a zone only takes effect in a process of its own.
const program = buildSync({
  bundle: true,
  write: false,
  platform: 'node',
  stdin: {
    resolveDir: __dirname,
    contents: `
      import {countLeave, firstDayBack} from '../src/rules/leaveCount';
      import {readDate} from '../src/rules/typedDate';
      import {LEAVE_EXAMPLES} from './leaveExamples';
      const leaves = LEAVE_EXAMPLES.map(example => example[2]);
      console.log(JSON.stringify({
        hoursFromUtc: 0 - new Date('2027-01-15T12:00Z').getTimezoneOffset() / 60,
        counts: leaves.map(countLeave),
        returns: leaves.map(firstDayBack),
        typed: readDate('30 Dec 2011').date,
      }));`,
  },
}).outputFiles[0].text;

test.each([
  ['Pacific/Pago_Pago', -11],
  ['America/Los_Angeles', -8],
  ['America/Santiago', -3],
  ['Europe/Paris', 1],
  ['Asia/Kathmandu', 5.75],
  ['Pacific/Apia', 13],
  ['Pacific/Kiritimati', 14],
])('leave counts the same in %s', (TZ, hoursFromUtc) => {
  const there = JSON.parse(
    execFileSync(process.execPath, {input: program, env: {TZ}}),
  );

  expect(there.hoursFromUtc).toBe(hoursFromUtc);
  expect(there.counts.map(({total}) => total)).toEqual(
    LEAVE_EXAMPLES.map(([, total]) => total),
  );
  const leaves = LEAVE_EXAMPLES.map(([, , leave]) => leave);
  expect(there.counts).toEqual(leaves.map(countLeave));
  expect(there.returns).toEqual(leaves.map(firstDayBack));
  expect(there.typed).toBe('2011-12-30');
});
