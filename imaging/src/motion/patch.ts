import type { Point } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { type Grid, valueAt } from './grid.ts';

const RADIUS = 2;
const SIDE = 2 * RADIUS + 3;
const ROUNDS = 3;
/** Holds a patch back along an edge, where the pictures cannot tell. */
const DAMPING = 0.03;

/**
 * Lucas-Kanade on one small patch about a point seen from halfway. Dense flow is smooth, so the reflections round a
 * detail drag it a little; this finds how much further the detail itself moved, and how alike it then looks, up to 1.
 */
export function matchPatch(first: Grid, second: Grid, flow: Flow, centre: Point) {
  const { width, height } = first;
  const [before, after, xs, ys]: [number[], number[], number[], number[]] = [[], [], [], []];
  for (let at = 0; at < SIDE * SIDE; at++) {
    const x = centre.x + ((at % SIDE) - RADIUS - 1) / width;
    const y = centre.y + (Math.floor(at / SIDE) - RADIUS - 1) / height;
    const u = valueAt(flow.x, x, y);
    const v = valueAt(flow.y, x, y);
    before[at] = valueAt(first, x - u, y - v);
    xs[at] = x + u;
    ys[at] = y + v;
  }

  const found = { x: 0, y: 0, likeness: 0 };
  for (let round = 0; round < ROUNDS; round++) {
    let brighter = 0;
    for (let at = 0; at < SIDE * SIDE; at++) {
      after[at] = valueAt(second, xs[at]! + found.x, ys[at]! + found.y);
      brighter += (after[at]! - before[at]!) / (SIDE * SIDE);
    }
    let [xx, xy, yy, pullX, pullY, unlike] = [1e-6, 0, 1e-6, 0, 0, 0];
    for (let at = SIDE; at < SIDE * (SIDE - 1); at++) {
      if ((at + 1) % SIDE < 2) continue;
      const slopeX = (before[at + 1]! - before[at - 1]! + after[at + 1]! - after[at - 1]!) / 4;
      const slopeY = (before[at + SIDE]! - before[at - SIDE]! + after[at + SIDE]! - after[at - SIDE]!) / 4;
      const off = before[at]! + brighter - after[at]!;
      xx += slopeX * slopeX;
      xy += slopeX * slopeY;
      yy += slopeY * slopeY;
      pullX += slopeX * off;
      pullY += slopeY * off;
      unlike += (slopeX - (before[at + 1]! - before[at - 1]!) / 2) ** 2;
    }
    found.likeness = (xx - unlike) / (xx + unlike);
    const [a, b] = [xx + DAMPING * yy, yy + DAMPING * xx];
    found.x += (b * pullX - xy * pullY) / (a * b - xy * xy) / width;
    found.y += (a * pullY - xy * pullX) / (a * b - xy * xy) / height;
  }
  return found;
}
