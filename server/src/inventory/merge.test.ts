import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeFeed } from './merge.ts';

const car = fc.record({ vin: fc.constantFrom(...'ABCDEF'), stockNo: fc.constantFrom(...'123456') });
const BASE = {
  year: 2020,
  make: 'Kia',
  model: 'Rio',
  trim: null,
  color: null,
  mileage: null,
  mileageUnit: 'mi',
};

test('stock numbers stay unique through any swap or clash, and a second import changes nothing', () => {
  const lots = fc.uniqueArray(car, { comparator: (a, b) => a.vin === b.vin || a.stockNo === b.stockNo });
  const files = fc.uniqueArray(car, { selector: ({ vin }) => vin });
  fc.assert(
    fc.property(lots, files, (held, listed) => {
      const lot = held.map((each) => ({ ...BASE, ...each }));
      const feed = {
        skipped: [],
        cars: listed.map((each, row) => ({ row, fields: { ...BASE, ...each }, hasStockNo: true })),
      };
      const { matches, result } = mergeFeed(lot, feed);
      const after = [
        ...lot.filter((each) => !matches.some((match) => match.car === each)),
        ...matches.map(({ facts }) => facts),
      ];

      expect(new Set(after.map(({ stockNo }) => stockNo)).size).toBe(after.length);
      expect(matches.length + result.skipped.length).toBe(listed.length);
      expect(mergeFeed(after, feed).result).toMatchObject({ created: 0, updated: 0 });
    }),
    { seed: 7, numRuns: 500 },
  );
});
