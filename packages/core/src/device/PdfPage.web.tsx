import type {PDFPageProxy} from 'pdfjs-dist';
import {memo, useEffect, useRef} from 'react';

const MAX_CANVAS_PIXELS = 12_000_000;

interface Props {
  page: PDFPageProxy;
  top: number;
  width: number;
  height: number;
  /** Only pages near the viewport hold pixels. */
  near: boolean;
}

export const PdfPage = memo(({page, near, top, width, height}: Props) => {
  const ref = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const shown = ref.current as HTMLCanvasElement;
    if (!near) {
      shown.width = shown.height = 0;
      delete shown.dataset.drawn;
      page.cleanup();
      return;
    }
    const density = Math.min(
      devicePixelRatio,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
    const viewport = page.getViewport({
      scale: (width * density) / page.getViewport({scale: 1}).width,
    });
    // Drawn aside, so the old picture stays up while a new zoom is painted.
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    const task = page.render({canvas, viewport});
    task.promise.then(
      () => {
        shown.width = canvas.width;
        shown.height = canvas.height;
        shown.getContext('2d')?.drawImage(canvas, 0, 0);
        shown.dataset.drawn = 'true';
      },
      // Cancelled by a scroll or a zoom.
      () => {},
    );
    return () => task.cancel();
  }, [page, near, width, height]);

  return (
    <canvas
      ref={ref}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      style={{...PAPER, top, width, height}}
    />
  );
});

const PAPER = {position: 'absolute', left: 0, background: 'white'} as const;
