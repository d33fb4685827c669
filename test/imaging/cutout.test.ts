import { readFile } from 'node:fs/promises';
import { unpackModels } from '@lotlap/dev/models/unpack';
import { sampleLap } from '@lotlap/dev/sample/index';
import { analyseFrame, maskOfCutout } from '@lotlap/imaging/cutout';
import { reviewLap } from '@lotlap/imaging/spin';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { mean } from '../../imaging/src/raster/numbers.ts';
import { analysedSampleLap } from '../support/sample-lap.ts';
import { measureWheelCoverage, overlapWithTruth } from './overlap.ts';

const frames = await analysedSampleLap();
const facts = frames.map((frame) => frame.facts);

test('the cut-out matches the true masks of the sample car', async () => {
  const scores = [];
  for (const [i, { cutout }] of frames.entries()) {
    scores.push(
      await overlapWithTruth((await maskOfCutout(await cutout(), facts[i])).data, sampleLap[i].maskPath),
    );
  }
  expect(mean(scores)).toBeGreaterThan(0.98);
  expect(Math.min(...scores)).toBeGreaterThan(0.93);
});

test.each([9, 27])('the cut-out of side view %i keeps 98% of each wheel', async (index) => {
  const { data } = await maskOfCutout(await frames[index].cutout(), facts[index]);
  const coverages = await measureWheelCoverage(data, sampleLap[index].maskPath);
  expect(Math.min(...coverages)).toBeGreaterThan(0.98);
});

describe('reviewLap', () => {
  test('finds nothing wrong with a good lap, whole or half shot', () => {
    expect(reviewLap(facts).filter(Boolean)).toEqual([]);
    expect(reviewLap(facts.map((frame, i) => (i < 20 && i !== 7 ? frame : null))).filter(Boolean)).toEqual(
      [],
    );
  });

  const shake = { width: 21, height: 3, kernel: [0, 1, 0].flatMap((weight) => Array(21).fill(weight)) };
  test.each([
    ['out of focus', 'blurred', (photo) => photo.blur(5)],
    ['shaken sideways', 'blurred', (photo) => photo.convolve(shake)],
    ['too close', 'cut_off', (photo) => photo.extract({ left: 0, top: 200, width: 1100, height: 825 })],
    ['of the ground', 'no_car', (photo) => photo.extract({ left: 600, top: 1020, width: 240, height: 180 })],
  ])('names a photo that is %s, and no other', async (_, fault, spoil) => {
    const photo = await spoil(sharp(await readFile(sampleLap[9].path))).toBuffer();
    const spoilt = await analyseFrame(photo, await unpackModels());
    expect(reviewLap(facts.with(9, spoilt.facts))).toEqual(facts.map((_, i) => (i === 9 ? fault : null)));
  });

  test('names a photo taken from the wrong place, and not its neighbours', () => {
    expect(reviewLap(facts.with(9, facts[1]))).toEqual(facts.map((_, i) => (i === 9 ? 'odd_outline' : null)));
  });
});
