import type {PDFPageProxy} from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {pageBeingRead, stackPages} from './pageLayout.web';
import {PdfPage} from './PdfPage.web';
import type {PdfViewProps} from './types';
import {usePdfPages} from './usePdfPages.web';
import {MIN_ZOOM, clampZoom} from './zoom';

const DOUBLE_TAP_ZOOM = 2;
const NO_PAGES: PDFPageProxy[] = [];

export function PdfView(props: PdfViewProps) {
  return <OpenDocument key={`${props.path}\n${props.password}`} {...props} />;
}

function OpenDocument(props: PdfViewProps) {
  const {ref, zoom, onZoomChange} = props;
  const pages = usePdfPages(props) ?? NO_PAGES;
  const [scroller, setScroller] = useState<HTMLDivElement | null>(null);
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [scrollTop, setScrollTop] = useState<number>();
  // Where the reader is, in terms that survive a new zoom or width.
  const place = useRef({page: props.initialPage, down: 0, across: 0.5});
  // A scroll that we made ourselves does not change the page being read.
  const placedAt = useRef<number>(undefined);

  const width = frame.width * zoom;
  const boxes = useMemo(
    () =>
      stackPages(
        width ? pages.map(page => page.getViewport({scale: 1})) : [],
        width,
      ),
    [pages, width],
  );

  function moveTo(next: Partial<typeof place.current>) {
    const before = place.current.page;
    place.current = {...place.current, ...next};
    if (place.current.page !== before) {
      props.onPageChange(place.current.page);
    }
  }

  function scrollToPlace() {
    const {page, down, across} = place.current;
    const box = boxes[page - 1] ?? boxes.at(-1);
    if (scroller && box) {
      moveTo({page: boxes.indexOf(box) + 1});
      scroller.scrollTop = box.top + down * box.height;
      scroller.scrollLeft = across * width - frame.width / 2;
      placedAt.current = scroller.scrollTop;
      setScrollTop(scroller.scrollTop);
    }
  }

  function followScroll({currentTarget: view}: React.UIEvent<HTMLElement>) {
    const page = pageBeingRead(boxes, view);
    const box = boxes[page - 1];
    // A covered screen has no size.
    if (!box || !view.clientWidth) {
      return;
    }
    moveTo({across: (view.scrollLeft + frame.width / 2) / width});
    if (view.scrollTop !== placedAt.current) {
      placedAt.current = undefined;
      moveTo({page, down: (view.scrollTop - box.top) / box.height});
      setScrollTop(view.scrollTop);
    }
  }

  const restorePlace = useEffectEvent(scrollToPlace);
  useLayoutEffect(() => restorePlace(), [boxes]);

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      const last = pages.length || page;
      moveTo({page: Math.max(1, Math.min(page, last)), down: 0});
      scrollToPlace();
    },
  }));

  // A trackpad's pinch arrives as a wheel event with Ctrl held.
  const pinch = useEffectEvent((event: WheelEvent) => {
    if (event.ctrlKey) {
      event.preventDefault();
      onZoomChange(clampZoom(zoom * Math.exp(-event.deltaY / 200)));
    }
  });

  useEffect(() => {
    if (!scroller) {
      return;
    }
    const observer = new ResizeObserver(() =>
      setFrame({width: scroller.clientWidth, height: scroller.clientHeight}),
    );
    const onWheel = (event: WheelEvent) => pinch(event);
    observer.observe(scroller);
    scroller.addEventListener('wheel', onWheel, {passive: false});
    return () => {
      observer.disconnect();
      scroller.removeEventListener('wheel', onWheel);
    };
  }, [scroller]);

  const last = boxes.at(-1);
  return (
    <div style={styles.frame}>
      <div
        ref={setScroller}
        role="region"
        aria-label={props.label}
        tabIndex={0}
        style={styles.scroller}
        onScroll={followScroll}
        onDoubleClick={() =>
          onZoomChange(zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM)
        }>
        <div style={{width, height: last && last.top + last.height}}>
          {boxes.map((box, index) => (
            <PdfPage
              key={index}
              page={pages[index] as PDFPageProxy}
              width={width}
              {...box}
              near={
                scrollTop !== undefined &&
                box.top < scrollTop + 2 * frame.height &&
                box.top + box.height > scrollTop - frame.height
              }
            />
          ))}
        </div>
      </div>
    </div>
  );
}

const styles = {
  frame: {position: 'relative', flex: 1, alignSelf: 'stretch'},
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    outlineOffset: -2,
    direction: 'ltr',
    // A scroll bar that came and went would change the width that pages are fitted to.
    scrollbarWidth: 'none',
  },
} satisfies Record<string, React.CSSProperties>;
