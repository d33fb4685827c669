import { describe, expect, test } from 'vitest';
import { walker } from '../test/support/walker';
import { isManual, resumeMarker } from './state';

const worstDeg = ({ filed }) => Math.max(...filed.map(({ offDeg }) => Math.abs(offDeg)));
const indexes = ({ filed }) => filed.map(({ index }) => index);

/** Even seeds go clockwise. Every lap crosses north, and drifts by 0.4° one way or the other. */
async function lap(seed, seconds, options) {
  const walk = walker({
    seed,
    northDeg: seed * 77,
    driftDegPerS: (seed % 4 < 2 ? 0.4 : -0.4) / seconds,
    ...options,
  });
  await walk.begin();
  await walk.walk(seed % 2 ? -356 : 356, seconds);
  await walk.stand(3);
  return walk;
}

describe.each([5, 60])('at %i readings a second', (hz) => {
  test('a 60 s lap gets all 36 angles at the first pass when the shutter lags up to 300 ms', async () => {
    for (let seed = 0; seed < 20; seed++) {
      const walk = await lap(seed, 60, { hz, lagMs: seed < 12 ? [100, 300] : [300, 300] });
      expect(new Set(indexes(walk)).size, `seed ${seed}`).toBe(36);
      expect(worstDeg(walk), `seed ${seed}`).toBeLessThanOrEqual(3);
    }
  });

  test.each([30, 60, 120])(
    'a %i s lap files nothing over 3° off, and offers what it missed again',
    async (seconds) => {
      const lags = [
        [100, 100],
        [300, 900],
        [100, 2500],
        [2500, 2500],
      ];
      for (const [seed, lagMs] of lags.entries()) {
        const walk = await lap(seed + seconds / 30, seconds, { hz, lagMs });
        await walk.followPrompts();
        expect(
          indexes(walk).sort((a, b) => a - b),
          `lag ${lagMs}`,
        ).toEqual([...Array(36).keys()]);
        expect(worstDeg(walk), `lag ${lagMs}`).toBeLessThanOrEqual(3);
      }
    },
  );

  test.each([
    ['exterior', 24, 45],
    ['exterior', 72, 120],
    ['interior', 12, 30],
  ])('an %s lap of %i angles can be finished', async (kind, count, seconds) => {
    const walk = await lap(count, seconds, { hz, kind, taken: Array(count).fill(false) });
    await walk.followPrompts();
    expect(walk.filed).toHaveLength(count);
    expect(worstDeg(walk)).toBeLessThanOrEqual(3);
  });
});

test.each([
  [12.9, [0, 1]],
  [7.1, [0, 1]],
  [13.1, [0]],
  [6.9, [0]],
])('standing still at %d° gives frames %j', async (standingDeg, expected) => {
  const walk = walker({ noise: 0 });
  await walk.begin();
  walk.standingDeg = standingDeg;
  await walk.stand(2);
  expect(indexes(walk)).toEqual(expected);
});

test.each([
  [{ turnDegPerS: 45 }, 'Slow down'],
  [{ rollDeg: 14 }, 'Level the phone'],
  [{ pitchDeg: -60 }, 'Level the phone'],
])('with %j the shutter waits and says "%s"', async (fault, prompt) => {
  const walk = walker();
  await walk.begin();
  const { aim } = walk;
  Object.assign(walk, { aim: { ...aim, ...fault }, standingDeg: 10 });
  await walk.stand(2);
  expect([indexes(walk), walk.prompt()]).toEqual([[0], prompt]);
  walk.aim = aim;
  await walk.stand(1);
  expect(walk.filed[1]).toMatchObject({
    index: 1,
    pitchDeg: -5,
    rollDeg: 0,
    headingDeg: expect.closeTo(10, 0),
  });
});

test('walking past a marker before a slow shutter answers drops that photo and says to go back', async () => {
  const walk = walker({ lagMs: [1200, 1200] });
  await walk.begin();
  await walk.walk(10, 10);
  await walk.stand(2);
  await walk.walk(15, 2);
  await walk.stand(1);
  expect([indexes(walk), walk.released.length, walk.prompt()]).toEqual([[0, 1], 1, 'Back a step']);
});

test('a hung shutter loses nothing: the camera reopens, its late photo is dropped, and the lap is finished', async () => {
  const walk = walker();
  await walk.begin();
  await walk.walk(55, 10);
  walk.hangs = 1;
  await walk.followPrompts();
  expect(indexes(walk)).toEqual([...Array(36).keys()]);
  expect(worstDeg(walk)).toBeLessThanOrEqual(3);
  expect(walk.session.state.cameraStarts).toBe(1);
  expect(walk.prompts).toContain('The camera did not answer. Your photos are safe');
});

test('a photo that cannot be stored is said so, and its angle is offered again', async () => {
  const walk = walker();
  await walk.begin();
  Object.assign(walk, { full: true, standingDeg: 10 });
  await walk.stand(1);
  expect([walk.session.state.target, walk.prompt()]).toEqual([1, 'That photo could not be saved']);
  walk.full = false;
  await walk.stand(4);
  expect(indexes(walk)).toEqual([0, 1]);
});

test.each([1, -1])(
  'after a call that resets the sensor, a lap in direction %i resumes from its last photo',
  async (way) => {
    const walk = walker();
    walk.aim.absolute = false;
    await walk.begin();
    await walk.walk(way * 45, 8);
    walk.session.resume();
    Object.assign(walk, { northDeg: 123, standingDeg: way * 40 });
    await walk.stand(2);
    expect(walk.filed).toHaveLength(5);
    expect(resumeMarker(walk.session.state)).toBe(way === 1 ? 4 : 32);

    walk.session.anchorAt(resumeMarker(walk.session.state));
    await walk.walk(way * 316, 55);
    expect(walk.filed).toHaveLength(36);
    expect(worstDeg(walk)).toBeLessThanOrEqual(3);
  },
);

test('with no readings the shutter is manual, and files each photo under the chosen marker', async () => {
  const walk = walker({ hz: 0 });
  await walk.stand(2);
  expect(isManual(walk.session.state)).toBe(true);
  for (const skipped of [0, 0, 1]) {
    walk.session.step(skipped);
    await walk.begin();
  }
  expect(walk.filed).toMatchObject([{ headingDeg: 0 }, { headingDeg: 10 }, { index: 3, headingDeg: 30 }]);
  expect(walk.filed[0].pitchDeg).toBeUndefined();
});

test('the manual shutter retakes the marker that the phone is on, and files nothing between two', async () => {
  const walk = walker();
  await walk.begin();
  await walk.begin();
  walk.standingDeg = 5;
  await walk.begin();
  expect([indexes(walk), walk.prompt()]).toEqual([[0, 0], 'Move onto a marker first']);
});
