import { invert, mapPoint } from '@lotlap/domain/geometry';
import { stockBackdrops } from '@lotlap/imaging/backdrops';
import { composeSpin, previewFrame, spinLayout } from '@lotlap/imaging/spin';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { packCutout, unpackCutout } from '../../imaging/src/cutout/stored.ts';
import { CORNERS } from '../../imaging/src/raster/affine.ts';
import { median } from '../../imaging/src/raster/numbers.ts';
import { toRgb } from '../../imaging/src/raster/picture.ts';
import { gainsOf } from '../../imaging/src/spin/exposure.ts';
import { outlineIn } from '../../imaging/src/spin/shape.ts';
import { analysedSampleLap } from '../support/sample-lap.ts';
import { boxesOf, jerkOf, measureWobble, shakeLap, shakenFacts } from './wobble.ts';

const frames = await analysedSampleLap();
const lap = { frames, backgroundMode: 'white', aligned: true, crop: null, backdrop: null };
const unsensed = { ...lap, frames: frames.map((frame) => ({ ...frame, pitchDeg: null, rollDeg: null })) };
const fourSides = { ...lap, frames: frames.filter((_, i) => i % 9 === 0) };

function colourAt({ data, width, height }, { x, y }) {
  const i = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(i, i + 3)];
}

describe('alignment', () => {
  test('cuts added wobble tenfold without a sensor', () => {
    const reductions = [...'12345'].map((seed) => {
      const shaken = shakeLap(unsensed, seed);
      const before = measureWobble(
        boxesOf({ ...shaken, aligned: false }),
        boxesOf({ ...unsensed, aligned: false }),
      );
      return before / measureWobble(boxesOf(shaken), boxesOf(unsensed));
    });
    expect(Math.min(...reductions)).toBeGreaterThan(10);
  });

  test('steadies a hand-held lap, and does not make a steady one worse', () => {
    const jerk = jerkOf(boxesOf(lap));
    expect(jerk).toBeLessThan(jerkOf(boxesOf({ ...lap, aligned: false })) / 3);
    const { transforms } = spinLayout(lap);
    const steady = unsensed.frames.map((frame, i) => ({
      ...frame,
      facts: shakenFacts(frame.facts, transforms[i]),
    }));
    expect(jerkOf(boxesOf({ ...lap, frames: steady }))).toBeLessThan(1.02 * jerk);
  });

  test('stands the car on one floor, and does not swell it head-on', () => {
    const boxes = boxesOf(lap);
    const floors = boxes.map(({ y, height }) => y + height);
    expect(Math.max(...floors) - Math.min(...floors)).toBeLessThan(0.08 * spinLayout(lap).height);
    expect(boxes[0].height / boxes[9].height).toBeLessThan(1.15);
    expect(boxes[0].width / boxes[9].width).toBeLessThan(0.55);
  });

  test('leaves no empty corner on the original background', () => {
    const { transforms } = spinLayout({ ...shakeLap(unsensed, 'corners'), backgroundMode: 'original' });
    const corners = transforms.flatMap((transform) =>
      CORNERS.flatMap((corner) => Object.values(mapPoint(invert(transform), corner))),
    );
    expect(Math.min(...corners)).toBeGreaterThan(-1e-6);
    expect(Math.max(...corners)).toBeLessThan(1 + 1e-6);
  });

  test('places a larger photo and a portrait one like the rest', () => {
    const larger = { ...frames[3], facts: { ...frames[3].facts, width: 8064, height: 6048 } };
    const portrait = {
      ...frames[4],
      facts: { ...shakenFacts(frames[4].facts, [1, 0, 0, 0, 0.5, 0.25]), height: 2400 },
    };
    const mixed = boxesOf({ ...lap, frames: frames.with(3, larger).with(4, portrait) });
    boxesOf(lap).forEach((box, i) => {
      for (const side of ['x', 'y', 'width', 'height'])
        expect(Math.abs(mixed[i][side] - box[side])).toBeLessThan(25);
    });
  });
});

describe('the finished picture', () => {
  test('has a shadow under the nearest tyre in every frame, and pure white above', async () => {
    const { transforms } = spinLayout(lap);
    for (const [i, { facts }] of frames.entries()) {
      const picture = await toRgb(sharp(await previewFrame(lap, i)));
      const tyre = outlineIn(facts)
        .map((point) => mapPoint(transforms[i], point))
        .reduce((a, b) => (b.y > a.y ? b : a));
      expect(colourAt(picture, { x: tyre.x, y: tyre.y + 0.006 })[1], `frame ${i}`).toBeLessThan(190);
      expect(colourAt(picture, { x: 0.5, y: 0.05 })).toEqual([255, 255, 255]);
    }
  });

  test('shows the paint in the colour it was shot in, where the transform says', async () => {
    const photo = await toRgb(sharp(await frames[9].photo()));
    const picture = await toRgb(sharp(await previewFrame({ ...lap, frames: [frames[9]] }, 0)));
    const [transform] = spinLayout({ ...lap, frames: [frames[9]] }).transforms;
    const changes = Array.from({ length: 40 }, (_, k) => ({
      x: 0.3 + k / 100,
      y: 0.53 + (k % 8) / 100,
    })).flatMap((point) => {
      const shot = colourAt(photo, mapPoint(invert(transform), point));
      return colourAt(picture, point).map((level, c) => Math.abs(level - shot[c]));
    });
    expect(median(changes)).toBeLessThan(3);
  });

  test('still shows the whole car in a frame whose cut-out found only a scrap', async () => {
    const { facts } = frames[9];
    const scrap = { ...facts.car, confidence: 0.5, outline: [0.1, 0.1, 0.3, 0.1, 0.3, 0.2, 0.1, 0.2] };
    const spoilt = { ...lap, frames: frames.with(9, { ...frames[9], facts: { ...facts, car: scrap } }) };
    const redIn = async (someLap) => {
      const { data } = await toRgb(sharp(await previewFrame(someLap, 9)));
      return data.filter((level, i) => i % 3 === 0 && level > data[i + 1] + 40).length;
    };
    const share = (await redIn(spoilt)) / (await redIn(lap));
    expect(share).toBeGreaterThan(0.75);
    expect(share).toBeLessThan(1.25);
  });

  test('shows the background beside the photo in a frame with no car', async () => {
    const portrait = await sharp(await frames[9].photo())
      .resize(900, 1600)
      .toBuffer();
    const withoutCar = {
      ...frames[9],
      facts: { ...frames[9].facts, width: 900, height: 1600, car: null },
      photo: async () => portrait,
      cutout: async () => packCutout({ ...unpackCutout(await frames[9].cutout()), paths: [] }),
    };
    const picture = await toRgb(sharp(await previewFrame({ ...lap, frames: frames.with(9, withoutCar) }, 9)));
    expect(colourAt(picture, { x: 0.02, y: 0.9 })).toEqual([255, 255, 255]);
  });

  test('evens out a frame that the camera shot darker and bluer', () => {
    const cast = [0.8, 0.84, 0.88];
    const tinted = (colour) => colour.map((level, c) => level * cast[c]);
    const facts = frames.map((frame) => frame.facts);
    const { car, ground } = facts[5];
    const gains = gainsOf(
      facts.with(5, { ...facts[5], car: { ...car, paint: tinted(car.paint) }, ground: tinted(ground) }),
    );
    gainsOf(facts)[5].forEach((usual, c) =>
      expect(Math.abs(gains[5][c] * cast[c] - usual)).toBeLessThan(0.06),
    );
  });

  test('comes in four forms, cropped, at the size that the layout gives', async () => {
    const [, { data: backdrop }] = await stockBackdrops();
    const cropped = {
      ...fourSides,
      backgroundMode: 'custom',
      backdrop,
      crop: { x: 0.1, y: 0.2, width: 0.701, height: 0.6 },
    };
    const forms = [];
    const layout = await composeSpin(cropped, async (i, pictures) => {
      const headers = await Promise.all(Object.values(pictures).map((picture) => sharp(picture).metadata()));
      forms[i] = headers.map(({ format, width }) => `${format} ${width}`);
    });
    expect(layout).toEqual(spinLayout(cropped));
    expect(forms).toEqual(Array(4).fill(['jpeg 1122', 'jpeg 1122', 'webp 640', 'png 640']));
  });

  test('stops being made when a frame cannot be stored', async () => {
    let offered = 0;
    const refuse = async () => {
      offered++;
      throw new Error('The disk is full');
    };
    await expect(composeSpin(lap, refuse)).rejects.toThrow('The disk is full');
    expect(offered).toBe(1);
  });
});
