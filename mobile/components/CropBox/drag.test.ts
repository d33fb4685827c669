import { spinSettingsSchema } from '@lotlap/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dragCrop } from './drag';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

test('a corner moves its own two edges', () => {
  expect(dragCrop(WHOLE, { x: 0, y: 1 }, { x: 0.25, y: -0.5 })).toEqual({
    x: 0.25,
    y: 0,
    width: 0.75,
    height: 0.5,
  });
});

test('no run of drags makes a crop that the server would refuse', () => {
  const pair = (part) => fc.record({ x: part, y: part });
  const drag = fc.tuple(
    pair(fc.constantFrom(0, 0.5, 1)),
    pair(fc.integer({ min: -400, max: 400 }).map((pt) => pt / 367)),
  );
  const accepted = fc.property(fc.array(drag), (drags) => {
    const crop = drags.reduce((rect, [grip, by]) => dragCrop(rect, grip, by), WHOLE);
    expect(
      spinSettingsSchema.safeParse({ backgroundMode: 'white', aligned: true, crop }).error,
    ).toBeUndefined();
  });
  fc.assert(accepted, { seed: 1, numRuns: 500 });
});
