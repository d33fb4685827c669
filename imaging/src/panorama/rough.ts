import type { Point } from '@lotlap/domain/geometry';
import { mean } from '../raster/numbers.ts';
import { type Grey, getHalfAngles, type PosedPyramid, normalizeContrast, renderView } from './view.ts';

const DENSITY = 1;
/** How far the step from one frame to the next may be from the reported one, in degrees. */
const SENSED_RANGE = 10;
const MANUAL_RANGE = 17;

/** Correlation of the overlap when `b` lies `dx` right of `a` and `dy` below, discounted when it is narrow. */
function correlateOverlap(a: Grey, b: Grey, dx: number, dy: number) {
  let [both, aa, bb, count] = [0, 0, 0, 0];
  for (let y = Math.max(0, dy); y < a.height + Math.min(0, dy); y++) {
    for (let x = Math.max(0, dx); x < a.width + Math.min(0, dx); x++) {
      const p = a.data[y * a.width + x]!;
      const q = b.data[(y - dy) * a.width + x - dx]!;
      if (Number.isNaN(p + q)) continue;
      both += p * q;
      aa += p * p;
      bb += q * q;
      count++;
    }
  }
  return (both / (Math.sqrt(aa * bb) + 0.02 * count + 1)) * (count / (count + 3 * a.height));
}

export type Step = Point & { correlation: number };

/** For one guess at the lens and the order, slides each frame over the one before it to where they agree best. */
export function estimateSteps(ring: (PosedPyramid & { isSensed: boolean })[], expected: number[]) {
  const reaches = ring.map(({ pyramid, camera }) => getHalfAngles(pyramid[0]!, camera.focal));
  const across = Math.max(...reaches.map((reach) => reach.across)) + 3;
  const down = Math.max(...reaches.map((reach) => reach.down));
  const top = -down - mean(ring.map(({ camera }) => camera.pitch));
  const views = ring.map(({ pyramid, camera }) =>
    renderView(
      { pyramid: [normalizeContrast(pyramid.at(-1)!)], camera },
      { x: camera.yaw - across, y: top, width: 2 * across, height: 2 * down },
      DENSITY,
    ),
  );
  return ring.map(({ isSensed }, i) => {
    const next = (i + 1) % ring.length;
    const range = isSensed && ring[next]!.isSensed ? SENSED_RANGE : MANUAL_RANGE;
    const usual = Math.round(expected[i]!);
    let best: Step = { x: usual, y: 0, correlation: 0 };
    for (let y = 2 - range; y <= range - 2; y++) {
      for (let x = usual - range; x <= usual + range; x++) {
        const score =
          correlateOverlap(views[i]!, views[next]!, x, y) - (0.06 * ((x - usual) ** 2 + y * y)) / range ** 2;
        if (score > best.correlation) best = { x, y, correlation: score };
      }
    }
    return best;
  });
}
