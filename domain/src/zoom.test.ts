import { expect, test } from 'vitest';
import { zoomLevels } from './zoom.ts';

const PHOTO = { width: 4032, height: 3024 };

test.each([
  ['HD', [1920]],
  ['4K', [2048, 4096]],
  ['8K', [2048, 4096, 8192]],
  ['16K', [2048, 4096, 8192, 16384]],
])('%s has the widths %j', (resolution, widths) => {
  expect(zoomLevels(PHOTO, resolution).map(({ width }) => width)).toEqual(widths);
});

test('a level wider than the photo is an enlargement', () => {
  expect(zoomLevels(PHOTO, '4K')).toMatchObject([
    { enlarged: false, columns: 2, rows: 2 },
    { enlarged: true, height: 3072, columns: 4, rows: 3 },
  ]);
});
