import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPhoto } from '../intake/index.ts';
import { getPixelBounds, keepLargestComponent, maskWhere } from '../raster/regions.ts';
import { fitBackdrop } from './backdrop.ts';

const PICTURE = { width: 400, height: 300 };

async function fitSvg({ width, height }, shape) {
  const svg = Buffer.from(`<svg width="${width}" height="${height}">${shape}</svg>`);
  return fitBackdrop(await readPhoto(await sharp(svg).png().toBuffer()), PICTURE, null);
}

/** Fits a white backdrop with one grey horizontal band, and returns where the band starts in the picture. */
async function measureBandTop({ width, height, bandTop, bandHeight = height }) {
  const band = `<rect y="${bandTop}" width="${width}" height="${bandHeight}" fill="#666"/>`;
  const { data } = await fitSvg({ width, height }, band);
  return data.findIndex((level) => level < 180) / data.length;
}

test.each([
  ['wide', { width: 3000, height: 800, bandTop: 560 }],
  ['4:3', { width: 1200, height: 900, bandTop: 675 }],
  ['tall', { width: 800, height: 1600, bandTop: 1200 }],
])('a low floor in a %s backdrop is raised to lie under the car', async (_, backdrop) => {
  expect(await measureBandTop(backdrop)).toBeCloseTo(0.55, 1);
});

test('a backdrop whose floor is already under the car is not enlarged', async () => {
  expect(await measureBandTop({ width: 1200, height: 900, bandTop: 405 })).toBeCloseTo(0.45, 2);
});

test('a line painted on the floor is not taken for its start', async () => {
  expect(await measureBandTop({ width: 1200, height: 900, bandTop: 720, bandHeight: 18 })).toBeCloseTo(
    0.8,
    2,
  );
});

test.each([
  [3000, 600],
  [600, 1500],
])('a circle on a backdrop of %i × %i stays round', async (width, height) => {
  const picture = await fitSvg({ width, height }, `<circle cx="50%" cy="65%" r="90" fill="#666"/>`);
  const circle = keepLargestComponent(maskWhere(picture, (i) => picture.data[3 * i] < 180));
  const bounds = getPixelBounds(circle.pixels, picture.width);
  expect(bounds.width / bounds.height).toBeCloseTo(1, 1);
});
