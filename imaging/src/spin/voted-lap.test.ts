import { BODY, drawPlane, GRID, traceBoxes } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { storePath } from '../cutout/facts.ts';
import { getWholeRegion } from '../cutout/region.ts';
import { packCutout } from '../cutout/stored.ts';
import { mapPoints, toFractions } from '../raster/affine.ts';
import { planLayout } from './index.ts';

const SCENERY_ABOVE_ROOF = { x: 160, y: 60, width: 60, height: 40 };

/** A frame in which the cutter includes `boxes`, and the finder only the body. */
function createFrame(boxes) {
  const outline = mapPoints(toFractions(GRID), traceBoxes(...boxes));
  const maps = { finder: drawPlane(BODY), cutter: drawPlane(...boxes) };
  return {
    facts: { ...GRID, car: { outline: storePath(outline), confidence: 0.96 } },
    rollDeg: null,
    cutout: async () => packCutout({ ...maps, paths: [outline], region: getWholeRegion(GRID) }),
  };
}

test('scenery that the vote removes does not shrink its frame', async () => {
  const frames = Array(36)
    .fill(createFrame([BODY]))
    .with(5, createFrame([BODY, SCENERY_ABOVE_ROOF]));
  const { transforms } = await planLayout({ frames, backgroundMode: 'white', aligned: true, crop: null });
  const scales = transforms.map(([scaleX]) => scaleX);
  expect(scales[5] / scales[4]).toBeCloseTo(1, 2);
});
