import type { Point } from '@lotlap/domain/geometry';
import { type Grid, sampleFraction } from '../../motion/grid.ts';

/**
 * Symmetric optical flow: what lies at p halfway between two frames lies at p − flow in the first and at p + flow in
 * the second. One such field serves both directions, and a panel that turns out of sight narrows to nothing.
 * Values are fractions of the image unless a function says otherwise.
 */
export type Flow = { x: Grid; y: Grid };

const MAX_ITERATIONS = 24;
const TOLERANCE = 1e-4;

/** The flow of whatever lies at `point` at `time`, from -1 (the first frame) to 1, by fixed-point iteration. */
export function sampleFlowAtTime(flow: Flow, point: Point, time: number): Point {
  let x = sampleFraction(flow.x, point.x, point.y);
  let y = sampleFraction(flow.y, point.x, point.y);
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const errorX = sampleFraction(flow.x, point.x - time * x, point.y - time * y) - x;
    const errorY = sampleFraction(flow.y, point.x - time * x, point.y - time * y) - y;
    // Decreasing steps converge even where the flow changes steeply.
    const step = 1 / (1 + 0.15 * iteration);
    x += errorX * step;
    y += errorY * step;
    if (Math.abs(errorX) + Math.abs(errorY) < TOLERANCE) break;
  }
  return { x, y };
}
