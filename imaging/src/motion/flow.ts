import type { Point } from '@lotlap/domain/geometry';
import { type Grid, valueAt } from './grid.ts';

/**
 * The motion between two frames, seen from halfway: what lies at p there lies at p − flow in the first frame
 * and at p + flow in the second. One such field serves both directions, and a panel that turns out of sight
 * simply narrows to nothing. All values are fractions of the picture.
 */
export type Flow = { x: Grid; y: Grid };

const SEARCH_STEPS = 24;
const CLOSE_ENOUGH = 1e-4;

/** The flow of whatever lies at a point at a time, from -1 (the first frame) to 1 (the second). */
export function flowThrough(flow: Flow, point: Point, time: number): Point {
  let x = valueAt(flow.x, point.x, point.y);
  let y = valueAt(flow.y, point.x, point.y);
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const offX = valueAt(flow.x, point.x - time * x, point.y - time * y) - x;
    const offY = valueAt(flow.y, point.x - time * x, point.y - time * y) - y;
    // Shorter and shorter strides settle where the flow changes steeply.
    const stride = 1 / (1 + 0.15 * step);
    x += offX * stride;
    y += offY * stride;
    if (Math.abs(offX) + Math.abs(offY) < CLOSE_ENOUGH) break;
  }
  return { x, y };
}
