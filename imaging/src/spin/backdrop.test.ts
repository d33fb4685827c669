import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPhoto } from '../intake/index.ts';
import { findFloorY } from './backdrop.ts';

async function createBackdrop({ bandTop, bandHeight }) {
  const svg = `<svg width="1200" height="900"><rect y="${bandTop}" width="1200" height="${bandHeight}" fill="#666"/></svg>`;
  return readPhoto(await sharp(Buffer.from(svg)).png().toBuffer());
}

test('the floor starts where the colour changes across the width', async () => {
  const floorY = await findFloorY(await createBackdrop({ bandTop: 600, bandHeight: 300 }));
  expect(Math.abs(floorY - 600)).toBeLessThan(15);
});

test('a painted line is not a floor', async () => {
  expect(await findFloorY(await createBackdrop({ bandTop: 720, bandHeight: 18 }))).toBeNull();
});
