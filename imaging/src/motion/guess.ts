import type { Point, Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { centreOf, filled, type Grid, makeGrid, softened } from './grid.ts';
import { endsOfRow } from './outline.ts';
import { halfwayBetween, Lens, placeAlong, type Ray, type Viewpoint } from './viewpoint.ts';

/** How far the ray through a point goes before it meets something. */
type Surface = (ray: Ray, point: Point) => number | null;

/** How far the outline may be from the hull's edge and still be the same part of the car, in cells. */
const SAME_EDGE = 3;

/**
 * Makes the outline in one frame meet the outline in the next, and moves what lies beside the car with it.
 * Otherwise an in-between would show a second copy of the car's edge there.
 */
function pinOutline(flow: Flow, known: Grid, [first, second]: [Grid, Grid]) {
  const { width, height } = known;
  for (let row = 0; row < height; row++) {
    for (const [side, end] of endsOfRow(known, (row + 0.5) / height).entries()) {
      const down = flow.y.data[row * width + Math.floor(end * width)]!;
      const a = endsOfRow(first, (row + 0.5) / height - down)[side];
      const b = endsOfRow(second, (row + 0.5) / height + down)[side];
      if (a === undefined || b === undefined || Math.abs((a + b) / 2 - end) * width > SAME_EDGE) continue;
      const edge = row * width + Math.floor(((a + b) / 2) * width);
      const beside = side ? [edge, (row + 1) * width] : [row * width, edge + 1];
      flow.x.data.fill((b - a) / 2, ...beside);
      flow.y.data.fill(down, ...beside);
      known.data.fill(1, ...beside);
    }
  }
}

/** The flow that a surface would have between two cameras, spread over the whole picture. */
export function flowOfSurface(
  surface: Surface,
  first: Viewpoint,
  second: Viewpoint,
  size: Size,
  masks?: [Grid, Grid],
): Flow {
  const [before, halfway, after] = [
    new Lens(first),
    new Lens(halfwayBetween(first, second)),
    new Lens(second),
  ];
  const [x, y, known] = [makeGrid(size), makeGrid(size), makeGrid(size)];
  for (let at = 0; at < known.data.length; at++) {
    const point = centreOf(size, at % size.width, Math.floor(at / size.width));
    const ray = halfway.rayOf(point);
    const length = surface(ray, point);
    if (length === null) continue;
    const a = before.pointOf(placeAlong(ray, length));
    const b = after.pointOf(placeAlong(ray, length));
    x.data[at] = (b.x - a.x) / 2;
    y.data[at] = (b.y - a.y) / 2;
    known.data[at] = 1;
  }
  if (masks) pinOutline({ x, y }, known, masks);
  return { x: softened(filled(x, known)), y: softened(filled(y, known)) };
}

/** How far off buildings and trees are taken to be, in car lengths. */
const HORIZON = 7;

export const levelGround: Surface = ({ from, y }) => (y < 0 ? Math.min(HORIZON, -from.y / y) : HORIZON);
