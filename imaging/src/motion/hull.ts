import { isInside } from '@lotlap/domain/geometry';
import { type Grid, valueAt } from './grid.ts';
import { lensOf, type Place, type Viewpoint } from './rig.ts';

/** A spot on the car's surface, and the way it faces. */
export type Facet = Place & { normal: Place };

/** In car lengths. */
export const VOXEL = 1 / 72;
const [LONG, HIGH, WIDE] = [84, 46, 44];
/** The cameras are rough, so this share of the masks may disagree about a voxel. */
const DISSENT = 0.05;
const NORMAL_REACH = 3;

const placeOf = (i: number, j: number, k: number): Place => ({
  x: (i + 0.5 - LONG / 2) * VOXEL,
  y: (j + 0.5) * VOXEL,
  z: (k + 0.5 - WIDE / 2) * VOXEL,
});

function forEachVoxel(visit: (i: number, j: number, k: number) => void) {
  for (let i = 0; i < LONG; i++) for (let j = 0; j < HIGH; j++) for (let k = 0; k < WIDE; k++) visit(i, j, k);
}

/** The visual hull: the surface of what lies inside the mask from every side. */
export function carveHull(masks: Grid[], viewpoints: Viewpoint[]): Facet[] {
  const lenses = viewpoints.map(lensOf);
  const solid = new Uint8Array(LONG * HIGH * WIDE);
  const allowed = DISSENT * masks.length;
  forEachVoxel((i, j, k) => {
    const place = placeOf(i, j, k);
    let against = 0;
    for (let index = 0; index < masks.length && against <= allowed; index++) {
      const point = lenses[index]!(place);
      // Beyond the picture's edge a cut-off car may go on.
      against += Math.max(1 - valueAt(masks[index]!, point.x, point.y), isInside(point) ? 0 : 2 * DISSENT);
    }
    if (against <= allowed) solid[(i * HIGH + j) * WIDE + k] = 1;
  });

  const isSolid = (i: number, j: number, k: number) =>
    i >= 0 &&
    i < LONG &&
    j < HIGH &&
    k >= 0 &&
    k < WIDE &&
    solid[(i * HIGH + Math.max(0, j)) * WIDE + k] === 1;

  function normalAt(i: number, j: number, k: number) {
    let [x, y, z] = [0, 0, 0];
    for (let a = -NORMAL_REACH; a <= NORMAL_REACH; a++) {
      for (let b = -NORMAL_REACH; b <= NORMAL_REACH; b++) {
        for (let c = -NORMAL_REACH; c <= NORMAL_REACH; c++) {
          if (isSolid(i + a, j + b, k + c)) continue;
          x += a;
          y += b;
          z += c;
        }
      }
    }
    const length = Math.hypot(x, y, z) || 1;
    return { x: x / length, y: y / length, z: z / length };
  }

  const facets: Facet[] = [];
  forEachVoxel((i, j, k) => {
    if (!isSolid(i, j, k)) return;
    const buried = [-1, 1].every(
      (by) => isSolid(i + by, j, k) && isSolid(i, j + by, k) && isSolid(i, j, k + by),
    );
    if (!buried) facets.push({ ...placeOf(i, j, k), normal: normalAt(i, j, k) });
  });
  return facets;
}

/** The cosine of the angle between a facet's normal and its line to the eye. */
export function facing({ x, y, z, normal }: Facet, eye: Place) {
  const [toX, toY, toZ] = [eye.x - x, eye.y - y, eye.z - z];
  return (normal.x * toX + normal.y * toY + normal.z * toZ) / Math.sqrt(toX * toX + toY * toY + toZ * toZ);
}
