import fc from 'fast-check';
import {MirroredStore} from '../MirroredStore';

/** Three files that remember each state they have been in, on a disk that can fill up or stop. */
function createDisk() {
  const disk = {writesUntilKill: Infinity, failingWrite: Infinity};
  const createFile = () => {
    const file = {entries: new Map(), history: [new Map()]};
    const change = edit => {
      if (disk.writesUntilKill-- > 0) {
        edit();
        file.history.push(new Map(file.entries));
      }
    };
    return Object.assign(file, {
      get: key => file.entries.get(key),
      keys: () => [...file.entries.keys()],
      set(key, value) {
        if (disk.failingWrite-- === 0) {
          throw new Error('No space left');
        }
        change(() => file.entries.set(key, value));
      },
      remove: key => change(() => file.entries.delete(key)),
      clear: () => change(() => file.entries.clear()),
      /** Damage leaves a file empty, or as it once was. */
      damage(point) {
        file.entries = new Map(file.history[point % file.history.length]);
      },
    });
  };
  disk.copies = [createFile(), createFile()];
  const notes = createFile();
  disk.open = () => {
    Object.assign(disk, {writesUntilKill: Infinity, failingWrite: Infinity});
    return new MirroredStore(disk.copies, notes);
  };
  return disk;
}

const contentsOf = store =>
  Object.fromEntries(store.keys().map(key => [key, store.get(key)]));
const withChanges = (contents, changes) =>
  JSON.parse(JSON.stringify({...contents, ...Object.fromEntries(changes)}));

const batch = fc.array(
  fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.option(fc.uuid(), {nil: undefined, freq: 3}),
  ),
  {maxLength: 3},
);
const batches = fc.array(batch, {maxLength: 6});
const check = (...args) =>
  fc.assert(fc.property(...args), {seed: 11, numRuns: 500});

function write(history) {
  const disk = createDisk();
  const store = disk.open();
  history.forEach(changes => store.write(changes));
  return {disk, store, expected: history.reduce(withChanges, {})};
}

test('damage to either copy costs nothing and brings nothing back, one after the other too', () =>
  check(batches, fc.nat(1), fc.nat(), fc.nat(), (history, first, ...points) => {
    const {disk, expected} = write(history);
    points.forEach((point, turn) => {
      disk.copies[(first + turn) % 2].damage(point);
      const store = disk.open();
      expect(contentsOf(store)).toEqual(expected);
      expect(store.hasLostRecords()).toBe(false);
    });
  }));

test('damage to both copies brings nothing back, and is reported if it cost a record', () =>
  check(batches, fc.nat(), fc.nat(), (history, ...points) => {
    const {disk, expected} = write(history);
    points.forEach((point, copy) => disk.copies[copy].damage(point));
    disk.open();
    const store = disk.open();
    expect(expected).toMatchObject(contentsOf(store));
    expect(store.hasLostRecords()).toBe(
      store.keys().length < Object.keys(expected).length,
    );
  }));

test('a write that is killed at any point is all there or not at all', () =>
  check(batches, batch, fc.nat(12), (history, changes, writes) => {
    const {disk, store, expected} = write(history);
    disk.writesUntilKill = writes;
    store.write(changes);
    const reopened = disk.open();
    expect([expected, withChanges(expected, changes)]).toContainEqual(
      contentsOf(reopened),
    );
    expect(reopened.hasLostRecords()).toBe(false);
  }));

test('on a full disk a write throws and changes nothing, or holds even if the first copy is then damaged', () =>
  check(batches, batch, fc.nat(10), fc.nat(), (history, changes, at, point) => {
    const {disk, store, expected} = write(history);
    disk.failingWrite = at;
    let after = expected;
    try {
      store.write(changes);
      after = withChanges(expected, changes);
    } catch {
      // Nothing may have changed.
    }
    expect(contentsOf(store)).toEqual(after);
    disk.open();
    disk.copies[0].damage(point);
    expect(contentsOf(disk.open())).toEqual(after);
  }));

test('records from before there was a second copy get one', () => {
  const disk = createDisk();
  disk.copies[0].set('draft/1', 'text');
  disk.open();
  disk.copies[0].damage(0);
  expect(contentsOf(disk.open())).toEqual({'draft/1': 'text'});
});
