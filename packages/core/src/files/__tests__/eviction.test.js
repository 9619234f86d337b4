import fc from 'fast-check';
import {bytesIn, keysToEvict} from '../eviction';

test('eviction frees just enough, least recently used first and pending items last', () => {
  const file = fc.record({
    bytes: fc.integer({min: 1, max: 25}),
    isPending: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(file, {maxLength: 30}),
      fc.nat(200),
      (cached, limit) => {
        const index = Object.fromEntries(
          cached
            .map(({bytes}, used) => [`file${used}`, {bytes, used}])
            .reverse(),
        );
        const keysWhere = isPending =>
          cached.flatMap((entry, used) =>
            entry.isPending === isPending ? `file${used}` : [],
          );
        const evicted = keysToEvict(index, new Set(keysWhere(true)), limit);
        const left = bytesIn(index) - bytesIn(index, evicted);

        expect(evicted).toEqual(
          [...keysWhere(false), ...keysWhere(true)].slice(0, evicted.length),
        );
        expect(left).toBeLessThanOrEqual(limit);
        expect(
          left + (index[evicted.at(-1)]?.bytes ?? Infinity),
        ).toBeGreaterThan(limit);
      },
    ),
    {seed: 7},
  );
});
