import { ANGLE_COUNTS, zoomLevels } from '@lotlap/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadingOrder, stepsApart } from './loading-order.ts';
import { visibleTiles } from './visible-tiles.ts';

test.each(ANGLE_COUNTS)('of %i frames each loads once, and the first four make a whole turn', (count) => {
  const order = loadingOrder(count, 5);
  expect(order.toSorted((a, b) => a - b)).toEqual([...Array(count).keys()]);
  for (const index of order) {
    const nearest = Math.min(...order.slice(0, 4).map((early) => stepsApart(index, early, count)));
    expect(nearest).toBeLessThanOrEqual(count / 8);
  }
});

test('the tiles cover what is in sight, and each of them is in sight', () => {
  const levels = zoomLevels({ width: 4032, height: 2268 }, '16K').map((level) => ({ ...level, tileUrl: '' }));
  const fraction = (min, max) => fc.integer({ min, max }).map((value) => value / 997);
  const inSight = fc.record({
    x: fraction(-200, 700),
    y: fraction(-200, 700),
    width: fraction(210, 1400),
    height: fraction(210, 1400),
  });
  const shared = (a, b) =>
    Math.max(0, Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x)) *
    Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));
  fc.assert(
    fc.property(inSight, fc.integer({ min: 500, max: 20_000 }), (seen, widthPx) => {
      const areas = visibleTiles(levels, 0, widthPx, seen).map((tile) => shared(tile, seen));
      expect(Math.min(...areas)).toBeGreaterThan(0);
      expect(areas.reduce((sum, area) => sum + area)).toBeCloseTo(
        shared({ x: 0, y: 0, width: 1, height: 1 }, seen),
        8,
      );
    }),
    { seed: 1 },
  );
});
