import { zoomLevels } from '@lotlap/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cutTile, wholeFrame } from './index.ts';

const size = { width: 1500, height: 1000 };
const rings = Array.from({ length: 20 }, (_, n) => `<circle cx="750" cy="500" r="${40 * n + 20}"/>`);
const master = await sharp(
  Buffer.from(
    `<svg width="1500" height="1000"><rect width="1500" height="1000" fill="#fff"/><g fill="none" stroke="#000" stroke-width="9">${rings.join('')}</g></svg>`,
  ),
)
  .jpeg({ quality: 95 })
  .toBuffer();

test('each tile shows its part of the whole frame', async () => {
  const [level] = zoomLevels(size, '4K');
  const whole = await wholeFrame(master, level);
  for (let row = 0; row < level.rows; row++) {
    for (let column = 0; column < level.columns; column++) {
      const tile = sharp(await cutTile(master, level, column, row));
      const { data, info } = await tile.greyscale().raw().toBuffer({ resolveWithObject: true });
      const place = { left: column * 1024, top: row * 1024, width: info.width, height: info.height };
      const part = await sharp(whole).extract(place).greyscale().raw().toBuffer();
      const error = data.reduce((sum, value, at) => sum + Math.abs(value - part[at]), 0) / data.length;
      expect(error).toBeLessThan(0.5);
    }
  }
});

test('the last 16K tile is cut to the edge of the picture', async () => {
  const level = zoomLevels(size, '16K').at(-1);
  const tile = await sharp(await cutTile(master, level, level.columns - 1, level.rows - 1)).metadata();
  expect(tile).toMatchObject({ format: 'jpeg', width: 1024, height: level.height % 1024 });
});
