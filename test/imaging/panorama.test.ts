import { readFile } from 'node:fs/promises';
import { sampleCabin, sampleLap } from '@lotlap/dev/sample/index';
import { stitchPanorama } from '@lotlap/imaging/panorama';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mean, times } from '../../imaging/src/raster/numbers.ts';
import { toRgb } from '../../imaging/src/raster/picture.ts';
import { seededErrors } from './chance.ts';
import { cutViews, positionError } from './cut-views.ts';

const SAMPLE_SPACING_DEG = 11;

const cabin = await Promise.all(
  sampleCabin.map(async ({ path, sensor }) => ({
    ...sensor,
    photo: await sharp(await readFile(path))
      .resize(360)
      .toBuffer(),
  })),
);

/** A wall of tiles, with a blown-out window and a blank ceiling. */
function tiledRoom() {
  const error = seededErrors('room');
  const tiles = times(1500, () => {
    const colour = times(3, () => Math.round(110 + error(90)));
    return `<rect x="${1024 + error(1024)}" y="${580 + error(170)}" width="${22 + error(14)}" height="${22 + error(14)}" fill="rgb(${colour})"/>`;
  });
  const room = `<rect width="2048" height="1024" fill="#999"/>${tiles.join('')}<rect x="300" y="400" width="500" height="130" fill="#fff"/>`;
  return sharp(Buffer.from(`<svg width="2048" height="1024">${room}</svg>`))
    .png()
    .toBuffer();
}

const room = await tiledRoom();
const views = await cutViews(room, 'views', 480);

test('puts a room back together despite sensor errors, an unknown lens and uneven exposure', async () => {
  const { picture, unplaced } = await stitchPanorama(views);
  expect(unplaced).toEqual([]);
  const { medianDeg, tiltDeg, places } = await positionError(room, picture, SAMPLE_SPACING_DEG);
  expect(places).toBeGreaterThan(50);
  expect(medianDeg).toBeLessThan(0.15);
  expect(tiltDeg).toBeLessThan(1.5);

  const ceiling = await toRgb(
    sharp(picture.data).resize(360).extract({ left: 0, top: 65, width: 360, height: 1 }),
  );
  expect(Math.max(...ceiling.data) - Math.min(...ceiling.data)).toBeLessThan(10);
});

test('needs no sensor, even when the photographer turned left', async () => {
  const manual = times(12, (i) => ({
    photo: views.at(-i).photo,
    headingDeg: 30 * i,
    pitchDeg: null,
    rollDeg: null,
  }));
  const { picture } = await stitchPanorama(manual);
  expect((await positionError(room, picture, SAMPLE_SPACING_DEG)).medianDeg).toBeLessThan(0.15);
});

test('closes the circle of a cabin shot with a wandering hand, with picture throughout its band', async () => {
  const retaken = { ...cabin[4], headingDeg: 120, pitchDeg: null, rollDeg: null };
  const { data, width, height, band } = (await stitchPanorama(cabin.with(4, retaken))).picture;
  expect(width).toBe(2 * height);
  expect(band.topDeg - band.bottomDeg).toBeGreaterThan(50);

  const grey = await sharp(data).extractChannel(0).raw().toBuffer();
  const [top, bottom] = [band.topDeg, band.bottomDeg].map((pitch) =>
    Math.round(((90 - pitch) * height) / 180),
  );
  const shown = grey.subarray(top * width, bottom * width);
  expect(shown.filter((level) => level === 0).length / shown.length).toBeLessThan(0.001);
  expect(
    mean(times(bottom - top, (y) => Math.abs(shown[y * width] - shown[y * width + width - 1]))),
  ).toBeLessThan(6);
});

test('names a frame that shows something else', async () => {
  const photo = await sharp(sampleLap[4].path).resize(360, 480).toBuffer();
  expect(await stitchPanorama(cabin.with(2, { ...cabin[2], photo }))).toEqual({
    unplaced: [2],
    picture: null,
  });
});
