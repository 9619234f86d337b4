import type {PDFDocumentLoadingTask, PDFPageProxy} from 'pdfjs-dist';
import {useEffect, useEffectEvent, useState} from 'react';
import {readBlob} from './files.web';
import {memoizeAsync} from './async';
import type {PdfViewProps} from './types';

const loadEngine = memoizeAsync(() => import('./pdfEngine.web'));

// A phone has its PDF engine built in. Fetch ours once the app is up, before it can go offline.
const WARM_UP_DELAY_MS = 300;
setTimeout(() => loadEngine().catch(() => {}), WARM_UP_DELAY_MS);

export function usePdfPages({path, password, ...props}: PdfViewProps) {
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const onLoad = useEffectEvent(props.onLoad);
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    let closed = false;
    let task: PDFDocumentLoadingTask | undefined;
    async function open() {
      const [{loadPdf}, bytes] = await Promise.all([
        loadEngine(),
        readBlob(path).then(blob => blob.arrayBuffer()),
      ]);
      if (closed) {
        return;
      }
      task = loadPdf(bytes, password);
      const pdf = await task.promise;
      const loaded = await Promise.all(
        Array.from({length: pdf.numPages}, (_, index) =>
          pdf.getPage(index + 1),
        ),
      );
      if (!closed) {
        setPages(loaded);
        onLoad(loaded.length);
      }
    }
    open().catch((error: Error) => {
      if (!closed) {
        onError(error.name === 'PasswordException' ? 'password' : 'damaged');
      }
    });
    return () => {
      closed = true;
      void task?.destroy();
    };
  }, [path, password]);

  return pages;
}
