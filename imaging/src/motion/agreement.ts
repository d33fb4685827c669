import type { Flow } from './flow.ts';
import { type Grid, makeGrid, softened, valueAt } from './grid.ts';
import type { Pair } from './looks.ts';

/** Edges whose squared steepness is below this say nothing. */
const FLAT = 0.002;

/**
 * For each cell, seen from halfway: near 1 where the flow lays upright edges of the two frames on each other,
 * and near 0 or below on bare paint or where it is wrong.
 */
export function agreementOf({ first, second, size }: Pair, flow: Flow): Grid {
  const [shared, whole] = [makeGrid(size), makeGrid(size)];
  const { width, height } = shared;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0, lastA = 0, lastB = 0; column < width; column++, at++) {
      const x = (column + 1) / width;
      const y = (row + 0.5) / height;
      const u = valueAt(flow.x, x, y);
      const v = valueAt(flow.y, x, y);
      const a = valueAt(first.channels[0]!, x - u, y - v);
      const b = valueAt(second.channels[0]!, x + u, y + v);
      shared.data[at] = (a - lastA) * (b - lastB);
      whole.data[at] = ((a - lastA) ** 2 + (b - lastB) ** 2) / 2;
      lastA = a;
      lastB = b;
    }
  }
  const [agreement, { data: steepness }] = [softened(shared), softened(whole)];
  for (let at = 0; at < steepness.length; at++) agreement.data[at]! /= steepness[at]! + FLAT;
  return agreement;
}
