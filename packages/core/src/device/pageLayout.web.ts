const PAGE_GAP = 8;

export interface PageBox {
  top: number;
  height: number;
}

/** Stacks pages, each fitted to the width. */
export function stackPages(
  sizes: {width: number; height: number}[],
  width: number,
): PageBox[] {
  let next = 0;
  return sizes.map(size => {
    const box = {top: next, height: (width * size.height) / size.width};
    next += box.height + PAGE_GAP;
    return box;
  });
}

/**
 * The page under a reading line a third of the way down. The line slides to the top and bottom
 * edges near the two ends, so the first and last pages are reached however short they are.
 */
export function pageBeingRead(
  boxes: PageBox[],
  {scrollTop, clientHeight, scrollHeight}: Element,
): number {
  const travel = scrollHeight - clientHeight;
  const ramp = Math.max(1, Math.min(clientHeight, travel / 2));
  const leftStart = Math.min(1, scrollTop / ramp);
  const nearEnd = travel && Math.max(0, 1 - (travel - scrollTop) / ramp);
  const line = scrollTop + (clientHeight * (leftStart + 2 * nearEnd)) / 3;
  return Math.max(1, boxes.findLastIndex(box => box.top <= line) + 1);
}
