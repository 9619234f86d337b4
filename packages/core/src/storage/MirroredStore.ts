import * as z from 'zod';
import type {KeyValueStore} from '../device/types';
import {readStored, tryToStore} from './json';

const REVISION = 'revision';
const INDEX = 'unsent/index';
const HAS_LOST = 'unsent/lost';
// Always as long, so that a removal needs no new space.
const REVISION_WIDTH = 12;

/** An undefined value is a removal. */
type Change = [key: string, value: string | undefined];

const indexSchema = z.object({
  revision: z.number(),
  /** The revision that last wrote each key. */
  writtenAt: z.record(z.string(), z.number()),
});

const revisionOf = (copy: KeyValueStore) => Number(copy.get(REVISION)) || 0;
const setRevision = (copy: KeyValueStore, revision: number) =>
  copy.set(REVISION, String(revision).padStart(REVISION_WIDTH));
const keysOf = (copy: KeyValueStore) =>
  copy.keys().filter(key => key !== REVISION);

export const noteLostRecords = (notes: KeyValueStore) =>
  tryToStore(notes, HAS_LOST, true);

function apply(copy: KeyValueStore, changes: Change[]) {
  for (const [key, value] of changes) {
    if (value === undefined) {
      copy.remove(key);
    } else {
      copy.set(key, value);
    }
  }
}

function commit(copy: KeyValueStore, changes: Change[], revision: number) {
  const before = revisionOf(copy);
  const undo = changes.map(([key]): Change => [key, copy.get(key)]);
  // Half a step back, so that after a kill the other copy counts as the newer one.
  setRevision(copy, before - 0.5);
  try {
    apply(copy, changes);
    setRevision(copy, revision);
  } catch (error) {
    apply(copy, undo.reverse());
    setRevision(copy, before);
    throw error;
  }
}

/**
 * A store kept in two files. A damaged file opens empty or as it was some time ago, with no error,
 * so each has a revision and the newer one wins whole. An index in a third file shows when both
 * have fallen behind.
 */
export class MirroredStore {
  /** Keys that damage has brought back, or set back to an older value. The next write removes them. */
  private outdated: string[] = [];

  constructor(
    private readonly copies: [KeyValueStore, KeyValueStore],
    private readonly notes: KeyValueStore,
  ) {
    try {
      this.repair();
    } catch {
      // A full disk must not keep the app from starting. The next start tries again.
    }
  }

  get = (key: string) =>
    this.isOutdated(key) ? undefined : this.newestFirst()[0].get(key);

  keys = () =>
    keysOf(this.newestFirst()[0]).filter(key => !this.isOutdated(key));

  remove(key: string) {
    if (this.get(key) !== undefined) {
      this.write([[key, undefined]]);
    }
  }

  /** All or nothing. Throws if the disk is full. */
  write(wanted: Change[]) {
    const changes = [
      ...this.outdated.map((key): Change => [key, undefined]),
      ...wanted,
    ];
    const [newest, other] = this.newestFirst();
    const wasInStep =
      revisionOf(other) > 0 && revisionOf(other) === revisionOf(newest);
    const index = this.readIndex();
    const revision =
      Math.max(Math.ceil(revisionOf(newest)), index.revision) + 1;
    commit(newest, changes, revision);
    this.outdated = [];

    const changed = new Set(changes.map(([key]) => key));
    const writtenAt = keysOf(newest).map(key => [
      key,
      changed.has(key) ? revision : (index.writtenAt[key] ?? 0),
    ]);
    tryToStore(this.notes, INDEX, {
      revision,
      writtenAt: Object.fromEntries(writtenAt),
    });

    try {
      if (wasInStep) {
        commit(other, changes, revision);
      } else {
        other.clear();
        apply(
          other,
          keysOf(newest).map(key => [key, newest.get(key)]),
        );
        setRevision(other, revision);
      }
    } catch {
      // No second copy is better than one that could bring back a removed record.
      other.clear();
    }
  }

  /** Whether damage has cost a record, until the user has been told. */
  hasLostRecords = () => this.notes.get(HAS_LOST) !== undefined;

  acknowledgeLoss = () => tryToStore(this.notes, HAS_LOST, undefined);

  private repair() {
    const [newest, other] = this.newestFirst();
    const revision = Math.ceil(revisionOf(newest));
    const {revision: expected, writtenAt} = this.readIndex();
    const isBehind = revision < expected;
    if (isBehind) {
      const isCurrent = (key: string) =>
        newest.get(key) !== undefined &&
        (writtenAt[key] ?? Infinity) <= revision;
      this.outdated = keysOf(newest).filter(key => !isCurrent(key));
      if (!Object.keys(writtenAt).every(isCurrent)) {
        noteLostRecords(this.notes);
      }
    }
    const hasNoSecondCopy =
      revision === 0 ||
      revisionOf(other) !== revision ||
      keysOf(other).length !== keysOf(newest).length;
    if (hasNoSecondCopy) {
      other.clear();
    }
    if (isBehind || hasNoSecondCopy) {
      this.write([]);
    }
  }

  private isOutdated = (key: string) => this.outdated.includes(key);

  private newestFirst(): [KeyValueStore, KeyValueStore] {
    const [one, other] = this.copies;
    return revisionOf(other) > Math.max(revisionOf(one), 0)
      ? [other, one]
      : [one, other];
  }

  private readIndex = (): z.infer<typeof indexSchema> =>
    readStored(this.notes, INDEX, indexSchema) ?? {revision: 0, writtenAt: {}};
}
