import { isInside, type Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { centreOf, filled, makeGrid, valueAt } from './grid.ts';
import type { Look } from './refine.ts';
import { lensOf, type Place, type Viewpoint } from './rig.ts';

/** The flow that these places would have between two cameras, spread over the whole picture. */
export function flowOfPlaces(places: Place[], first: Viewpoint, second: Viewpoint, size: Size): Flow {
  const [before, after] = [lensOf(first), lensOf(second)];
  const [x, y, known] = [makeGrid(size), makeGrid(size), makeGrid(size)];
  const nearest = new Float32Array(size.width * size.height).fill(Infinity);
  for (const place of places) {
    const a = before(place);
    const b = after(place);
    const column = Math.floor(((a.x + b.x) / 2) * size.width);
    const row = Math.floor(((a.y + b.y) / 2) * size.height);
    const at = row * size.width + column;
    if (column < 0 || column >= size.width || row < 0 || row >= size.height) continue;
    if (Math.min(a.depth, b.depth) < 0.1 || a.depth + b.depth > nearest[at]!) continue;
    nearest[at] = a.depth + b.depth;
    x.data[at] = (b.x - a.x) / 2;
    y.data[at] = (b.y - a.y) / 2;
    known.data[at] = 1;
  }
  return { x: filled(x, known), y: filled(y, known) };
}

/** How far off the buildings and trees are taken to be, in car lengths. */
const HORIZON = 6;

/** Level ground, out to a wall at the horizon. */
export const SURROUNDINGS: Place[] = Array.from({ length: 180 * 50 }, (_, at) => {
  const [bearing, step] = [((at % 180) * Math.PI) / 90, Math.floor(at / 180) / 30];
  const radius = HORIZON * Math.min(1, step) ** 3;
  return { x: radius * Math.cos(bearing), y: HORIZON * Math.max(0, step - 1), z: radius * Math.sin(bearing) };
});

/** How unlike two frames still are once a flow has brought them together. */
export function mismatch(first: Look, second: Look, flow: Flow) {
  let total = 0;
  let counted = 1e-6;
  for (let at = 0; at < flow.x.data.length; at++) {
    const { x, y } = centreOf(flow.x, at % flow.x.width, Math.floor(at / flow.x.width));
    const a = { x: x - flow.x.data[at]!, y: y - flow.y.data[at]! };
    const b = { x: x + flow.x.data[at]!, y: y + flow.y.data[at]! };
    if (first.hidden && second.hidden) {
      if (
        !isInside(a) ||
        !isInside(b) ||
        valueAt(first.hidden, a.x, a.y) + valueAt(second.hidden, b.x, b.y) > 0.1
      )
        continue;
    }
    for (let channel = 0; channel < first.channels.length; channel++) {
      total += Math.abs(
        valueAt(first.channels[channel]!, a.x, a.y) - valueAt(second.channels[channel]!, b.x, b.y),
      );
    }
    counted++;
  }
  return total / counted;
}

export function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item {
  const costs = items.map(cost);
  return items[costs.reduce((least, next, at) => (next < costs[least]! ? at : least), 0)]!;
}
