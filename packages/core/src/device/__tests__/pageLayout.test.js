import fc from 'fast-check';
import {pageBeingRead, stackPages} from '../pageLayout.web';

const side = fc.integer({min: 10, max: 2000});
const pageSizes = fc.array(fc.record({width: side, height: side}), {
  minLength: 1,
});

test('scrolling the preview’s PDF reads from the first page to the last, never backwards', () => {
  fc.assert(
    fc.property(pageSizes, sizes => {
      const boxes = stackPages(sizes, 390);
      const scrollHeight = boxes.at(-1).top + boxes.at(-1).height;
      const clientHeight = 700;
      fc.pre(scrollHeight > clientHeight + 2);
      const pages = Array.from({length: 51}, (_, step) =>
        pageBeingRead(boxes, {
          scrollTop: ((scrollHeight - clientHeight) * step) / 50,
          scrollHeight,
          clientHeight,
        }),
      );
      expect([pages[0], pages[50]]).toEqual([1, sizes.length]);
      expect(pages).toEqual([...pages].sort((a, b) => a - b));
    }),
    {seed: 1},
  );
});
