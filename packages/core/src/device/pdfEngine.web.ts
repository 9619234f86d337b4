import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {memoizeAsync} from './async';

const assetUrls = import.meta.glob<string>(
  '../../../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
  {query: '?url&no-inline', import: 'default', eager: true, exhaustive: true},
);

const assets = new Map(
  Object.entries(assetUrls).map(([path, url]) => [
    path.slice(path.lastIndexOf('/') + 1),
    memoizeAsync(async () => (await fetch(url)).arrayBuffer()),
  ]),
);

// Image decoders, and the two standard fonts that no system font replaces, must work offline.
for (const [name, load] of assets) {
  if (/\.wasm$|Symbol|Dingbats/.test(name)) {
    load().catch(() => {});
  }
}

class BundledAssets {
  async fetch({filename}: {filename: string}) {
    const load = assets.get(filename);
    if (!load) {
      throw new Error(`pdf.js asked for "${filename}", which is not bundled.`);
    }
    // A copy, since it is handed over to the worker.
    return new Uint8Array((await load()).slice(0));
  }
}

// One worker outlives every document, so opening one needs no network.
const worker = PDFWorker.create({
  port: new Worker(workerUrl, {type: 'module'}),
  verbosity: VerbosityLevel.ERRORS,
});

export const loadPdf = (data: ArrayBuffer, password?: string) =>
  getDocument({
    data,
    password,
    worker,
    BinaryDataFactory: BundledAssets,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
