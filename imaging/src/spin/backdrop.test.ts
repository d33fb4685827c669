import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPhoto } from '../intake/index.ts';
import { findFloorY } from './backdrop.ts';

async function createBackdrop({ bandTop, bandHeight, overlay = '' }) {
  const svg = `<svg width="1200" height="900"><rect y="${bandTop}" width="1200" height="${bandHeight}" fill="#666"/>${overlay}</svg>`;
  return readPhoto(await sharp(Buffer.from(svg)).png().toBuffer());
}

test('the floor starts where the colour changes across the width', async () => {
  const floorY = await findFloorY(await createBackdrop({ bandTop: 600, bandHeight: 300 }));
  expect(Math.abs(floorY - 600)).toBeLessThan(15);
});

test('a painted line is not a floor', async () => {
  expect(await findFloorY(await createBackdrop({ bandTop: 720, bandHeight: 18 }))).toBeNull();
});

test('lettering on the floor does not move its start', async () => {
  const letterStems = '<path d="M100 720H1100" stroke="#fff" stroke-width="70" stroke-dasharray="15 20"/>';
  const floorY = await findFloorY(
    await createBackdrop({ bandTop: 480, bandHeight: 420, overlay: letterStems }),
  );
  expect(Math.abs(floorY - 480)).toBeLessThan(15);
});
