import fc from 'fast-check';

import {approver} from '../approver';
import {disruptions, pick, recover} from '../disruptions';
import {questioner} from '../questioner';
import {requester} from '../requester';
import {respondent} from '../respondent';
import {Run} from '../Run';
import {createWorld} from '../world';

const seed = Number(process.env.SOAK_SEED ?? 1);
const numRuns = Number(process.env.SOAK_RUNS ?? 20);
const from = Number(process.env.SOAK_FROM ?? 1);
const START = Date.parse('2027-03-01T09:00:00Z');
const TIME_PER_RUN_MS = 5000;

const story = fc.array(
  // `turns` is how far things get before the next step, so that a kill can land anywhere in a call.
  fc.record({
    step: fc.noBias(fc.nat(9999)),
    one: fc.nat(999),
    other: fc.nat(999),
    turns: fc.nat(8),
  }),
  {minLength: 1, maxLength: 90, size: 'max'},
);

// One page of Pending or two, from an ERP with the changes feed or one that offers nothing new.
const erp = fc.record({
  pending: fc.constantFrom(5, 5, 28),
  features: fc.constantFrom(undefined, null),
});

function reporter({failed, numRuns: run, errorInstance}) {
  if (failed) {
    throw new Error(
      `To see this again: --seed ${seed} --from ${from + run - 1} --runs 1. ${errorInstance.message}`,
    );
  }
}

let world;
beforeAll(async () => {
  world = await createWorld();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});
afterAll(() => {
  jest.useRealTimers();
  return world.close();
});

async function play(options, steps, tally) {
  jest.setSystemTime(START);
  // Backoff has jitter, which must be the same each time a story is told.
  let random = (seed % 2_147_483_646) + 1;
  Math.random = () =>
    (random = (random * 48_271) % 2_147_483_647) / 2_147_483_647;
  world.reset(options);
  const run = new Run(world);
  const people = [
    approver(run),
    questioner(run),
    requester(run),
    respondent(run),
  ];
  const choices = [disruptions, ...people.map(person => person.steps)]
    .flatMap(Object.entries)
    .flatMap(([name, [weight, act]]) => Array(weight).fill({name, act}));
  const told = [];

  try {
    await run.launch();
    await run.session.connect('DEMO');
    await run.finish(run.session.signIn());
    for (const {step, one, other, turns} of steps) {
      const {name, act} = pick(choices, step);
      told.push(`${name}(${one}, ${other})`);
      tally('kills', Number(name === 'kill'));
      await act(run, one, other);
      run.signInIfAsked();
      await run.turns(turns);
    }
    await recover(run);
    for (const {check} of people) {
      await run.finish(check(tally));
    }
  } catch (error) {
    throw new Error(
      `With ${JSON.stringify(options)}, after ${told.join(', ')}:\n${error.stack}`,
    );
  } finally {
    run.session.stop();
    await run.turns(4).catch(() => {});
    jest.clearAllTimers();
  }
}

test(
  `nothing is lost, repeated or brought back (seed ${seed}, ${numRuns} runs)`,
  async () => {
    const totals = {};
    const tally = (name, count) => (totals[name] = (totals[name] ?? 0) + count);
    await fc.assert(
      fc.asyncProperty(erp, story, (options, steps) =>
        play(options, steps, tally),
      ),
      {seed, numRuns, path: String(from - 1), endOnFailure: true, reporter},
    );
    // One story alone, as when a failure is replayed, may well have none.
    expect(totals['decisions applied']).toBeGreaterThanOrEqual(
      Math.min(1, numRuns - 1),
    );
    process.stdout.write(
      `Soak: ${Object.entries(totals)
        .map(([name, count]) => `${count} ${name}`)
        .join(', ')}.\n`,
    );
  },
  120_000 + numRuns * TIME_PER_RUN_MS,
);
