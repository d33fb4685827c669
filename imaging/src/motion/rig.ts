import { clamp, type Point } from '@lotlap/domain/geometry';
import type { Grid } from './grid.ts';
import { outlineOf } from './outline.ts';
import { Lens, type Place, type Viewpoint } from './viewpoint.ts';

/** What the fit may vary, as least, usual and most: the camera's circle, and a rough car. Radians and car lengths. */
const RANGES = {
  distance: [0.8, 1.4, 5],
  elevation: [0, 0.15, 0.8],
  firstBearing: [-3.2, 0, 3.2],
  halfWidth: [0.14, 0.2, 0.28],
  corner: [0.02, 0.08, 0.16],
  axle: [0.24, 0.31, 0.4],
  noseHeight: [0.1, 0.18, 0.45],
  tailHeight: [0.1, 0.22, 0.45],
  roofHeight: [0.22, 0.34, 0.6],
  roofFront: [-0.1, 0.08, 0.48],
  roofBack: [-0.48, -0.25, 0.1],
  roofHalfWidth: [0.08, 0.12, 0.22],
} as const;
type Guess = Record<keyof typeof RANGES, number>;

/** How one frame may stray from an even lap, in radians, and what a square radian of that costs. */
const STRAYS = { late: [-0.4, 0, 0.4], roll: [-0.15, 0, 0.15] } as const;
const STRAY_COST = 1;
const ON_THE_MARK = { late: 0, roll: 0 };

const FIT_ROUNDS = 22;
const FIT_FRAMES = 18;
const DIRECTIONS = Array.from({ length: 16 }, (_, at) => ({
  x: Math.cos((at * Math.PI) / 8),
  y: Math.sin((at * Math.PI) / 8),
}));

/** How far an outline reaches in each direction, which is all there is to know of its convex hull. */
function reachOf(points: Point[]) {
  return DIRECTIONS.map(({ x, y }) => {
    let reach = -Infinity;
    for (const point of points) reach = Math.max(reach, point.x * x + point.y * y);
    return reach;
  });
}

function cornersOf(car: Guess): Place[] {
  const half = [1, -1].flatMap((end) => {
    const height = end > 0 ? car.noseHeight : car.tailHeight;
    return [
      { x: end * car.axle, y: 0, z: car.halfWidth },
      { x: end * 0.5, y: 0.07, z: car.halfWidth / 2 },
      { x: end * 0.49, y: height, z: car.halfWidth / 2 },
      { x: end * (0.5 - car.corner), y: 0.06, z: car.halfWidth },
      { x: end * (0.48 - car.corner), y: height, z: car.halfWidth },
      { x: end > 0 ? car.roofFront : car.roofBack, y: car.roofHeight, z: car.roofHalfWidth },
    ];
  });
  return half.flatMap(({ x, y, z }) => [
    { x, y, z },
    { x, y, z: -z },
  ]);
}

const along = (reach: number[], axis: keyof Point) =>
  reach.reduce((sum, value, at) => sum + value * DIRECTIONS[at]![axis], 0) / (DIRECTIONS.length / 2);

/** An outline's middle and size, and its shape without either. */
function shapeOf(points: Point[]) {
  const reach = reachOf(points);
  const [x, y] = [along(reach, 'x'), along(reach, 'y')];
  const size = reach.reduce((sum, value) => sum + value) / reach.length;
  return {
    x,
    y,
    size,
    form: reach.map((value, at) => (value - x * DIRECTIONS[at]!.x - y * DIRECTIONS[at]!.y) / size),
  };
}

type Ranges<Name extends string> = Record<Name, readonly [least: number, usual: number, most: number]>;

const usualOf = <Name extends string>(ranges: Ranges<Name>) =>
  Object.fromEntries(
    Object.entries<Ranges<Name>[Name]>(ranges).map(([name, [, usual]]) => [name, usual]),
  ) as Record<Name, number>;

/** Tries a stride in each value in turn: a longer one after a gain, a shorter one the other way after a loss. */
function descend<Name extends string>(
  ranges: Ranges<Name>,
  start: Record<Name, number>,
  rounds: number,
  costOf: (values: Record<Name, number>) => number,
) {
  const names = Object.keys(ranges) as Name[];
  const strides = names.map((name) => Math.min(0.2, (ranges[name][2] - ranges[name][0]) / 8));
  let best = { values: start, cost: costOf(start) };
  for (let round = 0; round < rounds; round++) {
    for (const [at, name] of names.entries()) {
      const values = {
        ...best.values,
        [name]: clamp(best.values[name] + strides[at]!, ranges[name][0], ranges[name][2]),
      };
      const cost = costOf(values);
      strides[at]! *= cost < best.cost ? 1.5 : -0.65;
      if (cost < best.cost) best = { values, cost };
    }
  }
  return best.values;
}

/** Finds the cameras whose views of a rough car are most like these masks. `turn` is 1 for a clockwise lap. */
export function fitViewpoints(masks: Grid[], turn: 1 | -1): Viewpoint[] {
  const seen = masks.map((mask) => shapeOf(outlineOf(mask)));
  const aspect = masks[0]!.width / masks[0]!.height;

  function draw(
    { firstBearing, elevation, distance }: Guess,
    corners: Place[],
    index: number,
    { late, roll } = ON_THE_MARK,
  ) {
    const bearing = firstBearing + late + (turn * 2 * Math.PI * index) / masks.length;
    const viewpoint = { bearing, elevation, distance, keystone: 0, roll, scale: 1, aspect: 1, x: 0, y: 0 };
    const lens = new Lens(viewpoint);
    const shape = shapeOf(corners.map((corner) => lens.pointOf(corner)));
    const misfit = Math.sqrt(
      shape.form.reduce((sum, value, at) => sum + (value - seen[index]!.form[at]!) ** 2, 0),
    );
    return { viewpoint, shape, misfit };
  }

  function misfitOf(guess: Guess) {
    const corners = cornersOf(guess);
    const every = Math.ceil(masks.length / FIT_FRAMES);
    return masks.reduce(
      (sum, _, index) => (index % every ? sum : sum + draw(guess, corners, index).misfit),
      0,
    );
  }

  const starts = Array.from({ length: 31 }, (_, at) => ({ ...usualOf(RANGES), firstBearing: at * 0.2 - 3 }));
  const misfits = starts.map(misfitOf);
  const guess = descend(RANGES, starts[misfits.indexOf(Math.min(...misfits))]!, FIT_ROUNDS, misfitOf);
  const corners = cornersOf(guess);

  return seen.map(({ x, y, size }, index) => {
    const stray = descend(
      STRAYS,
      ON_THE_MARK,
      FIT_ROUNDS,
      (tried) =>
        draw(guess, corners, index, tried).misfit + STRAY_COST * (tried.late ** 2 + 10 * tried.roll ** 2),
    );
    const { viewpoint, shape } = draw(guess, corners, index, stray);
    const scale = size / shape.size;
    return { ...viewpoint, scale, aspect, x: x - scale * shape.x, y: (y - scale * shape.y) * aspect };
  });
}
