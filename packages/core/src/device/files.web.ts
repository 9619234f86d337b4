import {createStore, delMany, get, keys, set} from 'idb-keyval';
import {createSerialQueue} from './async';
import {segmentsOf} from './paths';
import type {Files} from './types';

const blobs = createStore('companion-files', 'files');
const enqueue = createSerialQueue();

const keyOf = (path: string) =>
  segmentsOf(path)
    .map(name => `/${name}`)
    .join('');

const put = (path: string, blob: Blob) => set(keyOf(path), blob, blobs);

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(keyOf(path), blobs);
  if (!blob) {
    throw new Error(`There is no file at "${path}".`);
  }
  return blob;
}

// Only the latest pick is held, as a phone clears its temporary files.
let latestPick: {uri: string; blob: Blob} | undefined;

export function holdPicked(blob: Blob): string {
  releasePicked();
  latestPick = {uri: URL.createObjectURL(blob), blob};
  return latestPick.uri;
}

function releasePicked() {
  URL.revokeObjectURL(latestPick?.uri ?? '');
  latestPick = undefined;
}

export const files: Files = {
  write: (path, content) => enqueue(() => put(path, content)),
  keep: ({uri, type}, path) =>
    enqueue(async () => {
      if (latestPick?.uri !== uri) {
        throw new Error('The picked file is gone.');
      }
      // A File only points at the original, which may change or go.
      await put(path, new Blob([await latestPick.blob.arrayBuffer()], {type}));
      releasePicked();
    }),
  size: async path => (await get<Blob>(keyOf(path), blobs))?.size,
  async list(folder) {
    const prefix = `${keyOf(folder)}/`;
    const names = (await keys<string>(blobs))
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length).replace(/\/.*/s, ''));
    return [...new Set(names)];
  },
  remove: path =>
    enqueue(async () => {
      const prefix = `${keyOf(path)}/`;
      const toRemove = (await keys<string>(blobs)).filter(key =>
        `${key}/`.startsWith(prefix),
      );
      await delMany(toRemove, blobs);
    }),
  async toForm(part, {path, name, type}) {
    const form = new FormData();
    // React Native percent-encodes the name, and servers decode it.
    const encoded = encodeURIComponent(name);
    form.append(part, new File([await readBlob(path)], encoded, {type}));
    return form;
  },
};
