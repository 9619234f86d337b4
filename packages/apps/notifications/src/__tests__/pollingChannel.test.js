import {ErpError, pause} from '@companion/core';
import {phone} from '../../../../../test/native/phone';
import {pollingChannel} from '../api/pollingChannel';

const MINUTE = 60_000;
const alert = id => ({
  id,
  kind: 'approvalRouted',
  refId: id,
  title: '',
  body: '',
});
const failing = failure => () => Promise.reject(new ErpError(failure));

let lifetime;
beforeEach(() => {
  phone.reset();
  jest.useFakeTimers();
  lifetime = new AbortController();
});
afterEach(() => {
  lifetime.abort();
  jest.useRealTimers();
});

/** Minutes of polling take no time here, so `answer(query, signal)` plays the ERP. */
function listen(answer, cursor = 'known') {
  const notes = new Map([['alerts/cursor', JSON.stringify(cursor)]]);
  const run = {asked: [], heard: [], isBlocked: false};
  const call = async (_route, {query}, {signal}) => {
    run.asked.push(query);
    run.signal = signal;
    await null;
    return answer(query, signal);
  };
  run.channel = pollingChannel({
    client: {call},
    stores: {notes},
    employee: {},
    watch() {},
    lifetime: lifetime.signal,
    isBlocked: () => run.isBlocked,
    onWake: listener => (run.wake = listener),
  });
  run.channel.onMessage(async (...messages) => run.heard.push(...messages));
  return run;
}

async function waiting({wait}, signal) {
  await pause(wait * 1000, signal);
  return {items: [], cursor: 'known'};
}

test('a server that waits is asked again as soon as it answers', async () => {
  const {asked} = listen(waiting);
  await jest.advanceTimersByTimeAsync(101_000);
  expect(asked).toEqual(Array(5).fill({after: 'known', wait: 25}));
});

test.each([
  ['answers at once with nothing', () => ({items: [], cursor: 'known'})],
  [
    'answers at once with a new cursor',
    () => ({items: [], cursor: `${Date.now()}`}),
  ],
  ['ignores the cursor', () => ({items: [alert('1')], cursor: 'known'})],
  ['is in trouble', failing({kind: 'busy'})],
  ['has no such route', failing({kind: 'refused', status: 404})],
  ['cannot be reached', failing({kind: 'offline'})],
])('a server that %s is asked less and less often', async (_, answer) => {
  const {asked} = listen(answer);
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  const polls = asked.filter(({after}) => after);
  expect(polls.length).toBeGreaterThan(10);
  expect(polls.length).toBeLessThan(20);
});

test('Retry-After is honoured, also on waking and in the background task, but not when the user asks', async () => {
  const {asked, wake, channel} = listen(() =>
    failing({kind: 'busy', retryAt: Date.now() + 2 * MINUTE})(),
  );
  await jest.advanceTimersByTimeAsync(MINUTE);
  wake();
  await channel.catchUp();
  await jest.advanceTimersByTimeAsync(MINUTE - 1000);
  expect(asked).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(asked).toHaveLength(2);
  await expect(channel.catchUp({byUser: true})).rejects.toThrow('busy');
  expect(asked).toHaveLength(3);
});

test('a cursor that the ERP no longer knows is replaced, and what was missed is news', async () => {
  const {asked, heard} = listen((query, signal) => {
    if (query.after === 'lost') {
      return failing({kind: 'refused', status: 400})();
    }
    return query.after
      ? waiting(query, signal)
      : {items: [alert('1')], cursor: 'known'};
  }, 'lost');
  await jest.advanceTimersByTimeAsync(1000);
  expect(asked.map(({after}) => after)).toEqual(['lost', undefined, 'known']);
  expect(heard).toEqual([{...alert('1'), isHistory: false}]);
});

test('polling stops in the background, and resumes on waking', async () => {
  const run = listen(waiting);
  phone.setAppState('inactive');
  expect(run.signal.aborted).toBe(false);
  phone.setAppState('background');
  expect(run.signal.aborted).toBe(true);
  run.wake();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(run.asked).toHaveLength(1);

  phone.setAppState('active');
  run.wake();
  run.wake();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(run.asked).toHaveLength(4);
});

test('polling stops under a block, and for good when the session ends', async () => {
  const run = listen(waiting);
  run.isBlocked = true;
  await jest.advanceTimersByTimeAsync(MINUTE);
  await run.channel.catchUp();
  expect(run.asked).toHaveLength(1);

  run.isBlocked = false;
  run.wake();
  lifetime.abort();
  run.wake();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(run.asked).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('catching up reads every page, without waiting', async () => {
  phone.setAppState('background');
  const all = Array.from({length: 60}, (_, index) => alert(`${index}`));
  const {channel, asked, heard} = listen(({after}) => {
    const items = all.slice(Number(after), Number(after) + 25);
    return {items, cursor: `${Number(after) + items.length}`};
  }, '0');
  await channel.catchUp();
  expect(heard.map(({id}) => id)).toEqual(all.map(({id}) => id));
  expect(asked.map(({wait}) => wait)).toEqual([0, 0, 0]);
});
