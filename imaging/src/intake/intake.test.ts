import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { inspectPhoto, uprightJpeg } from './index.ts';

const QUARTERS = [
  [200, 60, 50],
  [60, 160, 80],
  [50, 70, 190],
  [230, 210, 70],
];
const pixels = Array.from({ length: 128 * 64 }, (_, i) => QUARTERS[2 * (i >> 12) + ((i >> 6) & 1)]);
const card = () => sharp(Buffer.from(pixels.flat()), { raw: { width: 128, height: 64, channels: 3 } });
/** The same card in Display P3, encoded by libheif's heif-enc. */
const heic = await readFile(new URL('./quarters-p3.heic', import.meta.url));

const folder = await mkdtemp(join(tmpdir(), 'intake-'));
afterAll(() => rm(folder, { recursive: true }));

async function inspect(photo) {
  await writeFile(join(folder, 'upload'), photo);
  return inspectPhoto(join(folder, 'upload'));
}

async function expectCard(photo) {
  expect(await inspect(photo)).toEqual({ width: 128, height: 64 });
  const rgb = await sharp((await uprightJpeg(photo, 1000)).data, { ignoreIcc: true })
    .raw()
    .toBuffer();
  QUARTERS.forEach((colour, quarter) => {
    const middle = 3 * (128 * (16 + 32 * (quarter >> 1)) + 32 + 64 * (quarter & 1));
    colour.forEach((level, c) => expect(Math.abs(rgb[middle + c] - level)).toBeLessThan(7));
  });
}

test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 90, true],
  [6, 270, false],
  [7, 270, true],
  [8, 90, false],
])('turns EXIF orientation %i upright', async (orientation, turn, isMirrored) => {
  const turned = await card().rotate(turn).png().toBuffer();
  await expectCard(
    await sharp(turned).flop(isMirrored).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer(),
  );
});

test.each([
  ['PNG', () => card().png().toBuffer()],
  ['16-bit PNG with alpha', () => card().ensureAlpha().toColourspace('rgb16').png().toBuffer()],
  ['WebP', () => card().webp({ lossless: true }).toBuffer()],
  ['Display P3', () => card().withIccProfile('p3').jpeg({ quality: 98 }).toBuffer()],
  ['HEIC in Display P3', async () => heic],
])('reads %s as sRGB', async (_, make) => expectCard(await make()));

test('keeps a portrait photo portrait, and shrinks it by its long side', async () => {
  expect(await uprightJpeg(await card().rotate(90).jpeg().toBuffer(), 64)).toMatchObject({
    width: 32,
    height: 64,
  });
});

test('drops the GPS position', async () => {
  const tagged = await card()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  expect((await sharp((await uprightJpeg(tagged, 1000)).data).metadata()).exif).toBeUndefined();
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not a photo')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
  ['a cut-off JPEG', async () => (await card().resize(2000).jpeg().toBuffer()).subarray(0, -300)],
  ['a cut-off HEIC', async () => heic.subarray(0, -40)],
  ['a speck', () => card().resize(4).png().toBuffer()],
])('refuses %s', async (_, make) => {
  await expect(inspect(await make())).rejects.toMatchObject({ code: 'unreadable' });
});

test('refuses a picture whose header claims too many pixels', async () => {
  const jpeg = await card().jpeg().toBuffer();
  jpeg.set([0x4e, 0x20, 0x4e, 0x20], jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  await expect(inspect(jpeg)).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('20000 × 20000'),
  });
});
