import { invert, mapPoint } from '@lotlap/domain/geometry';
import { stockBackdrops } from '@lotlap/imaging/backdrops';
import { composeSpin, planLayout, previewFrame } from '@lotlap/imaging/spin';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { packCutout, unpackCutout } from '../../imaging/src/cutout/stored.ts';
import { median } from '../../imaging/src/raster/numbers.ts';
import { toRgb } from '../../imaging/src/raster/picture.ts';
import { gainsOf } from '../../imaging/src/spin/exposure.ts';
import { computeLayout } from '../../imaging/src/spin/layout.ts';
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
    const { transforms } = computeLayout(lap);
    const steady = unsensed.frames.map((frame, i) => ({
      ...frame,
      facts: shakenFacts(frame.facts, transforms[i]),
    }));
    expect(jerkOf(boxesOf({ ...lap, frames: steady }))).toBeLessThan(1.02 * jerk);
  });

  test('stands the car on one floor, and does not swell it head-on', () => {
    const boxes = boxesOf(lap);
    const floors = boxes.map(({ y, height }) => y + height);
    expect(Math.max(...floors) - Math.min(...floors)).toBeLessThan(0.08 * computeLayout(lap).height);
    expect(boxes[0].height / boxes[9].height).toBeLessThan(1.15);
    expect(boxes[0].width / boxes[9].width).toBeLessThan(0.55);
  });

  test('leaves no empty corner on the original background', async () => {
    const plainPhoto = await sharp({
      create: { width: 1600, height: 1200, channels: 3, background: '#808080' },
    })
      .jpeg()
      .toBuffer();
    const shaken = shakeLap(fourSides, 'corners').frames.map((frame) => ({
      ...frame,
      facts: { ...frame.facts, ground: null },
      photo: async () => plainPhoto,
    }));
    const levelRanges = [];
    await composeSpin({ ...lap, frames: shaken, backgroundMode: 'original' }, async (_, { large }) => {
      const [{ min, max }] = (await sharp(large).stats()).channels;
      levelRanges.push([min, max]);
    });
    expect(levelRanges).toEqual(Array(4).fill([128, 128]));
  });

  test('steadies a lap on the original background', () => {
    const original = { ...lap, backgroundMode: 'original' };
    expect(jerkOf(boxesOf(original))).toBeLessThan(jerkOf(boxesOf({ ...original, aligned: false })) / 3);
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
    const { transforms } = computeLayout(lap);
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
    const [transform] = computeLayout({ ...lap, frames: [frames[9]] }).transforms;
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
    const cast = [0.62, 0.72, 0.82];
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
    const { layout } = await composeSpin(cropped, async (i, pictures) => {
      const headers = await Promise.all(Object.values(pictures).map((picture) => sharp(picture).metadata()));
      forms[i] = headers.map(({ format, width }) => `${format} ${width}`);
    });
    expect(layout).toEqual(await planLayout(cropped));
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
