import { clamp, type Point } from '@lotlap/domain/geometry';
import type { Grid } from './grid.ts';

/** Car lengths from the ground under the car's middle: x to its nose, y up, z to its right. */
export type Place = { x: number; y: number; z: number };

/** One frame's camera. It looks at the car's middle; `scale`, `x` and `y` put its view on the picture. */
export type Viewpoint = Point & {
  bearing: number;
  elevation: number;
  distance: number;
  scale: number;
  aspect: number;
};

const AIM_HEIGHT = 0.16;

export function eyeOf({ bearing, elevation, distance }: Viewpoint): Place {
  const out = distance * Math.cos(elevation);
  return {
    x: out * Math.cos(bearing),
    y: AIM_HEIGHT + distance * Math.sin(elevation),
    z: out * Math.sin(bearing),
  };
}

/** From a place to fractions of the picture, and its depth in front of the camera. */
export function lensOf({ bearing, elevation, distance, scale, aspect, x: left, y: top }: Viewpoint) {
  const [cos, sin, level, rise] = [
    Math.cos(bearing),
    Math.sin(bearing),
    Math.cos(elevation),
    Math.sin(elevation),
  ];
  return ({ x, y, z }: Place) => {
    const near = x * cos + z * sin;
    const depth = distance - near * level - (y - AIM_HEIGHT) * rise;
    const size = (scale * distance) / depth;
    return {
      x: left + size * (x * sin - z * cos),
      y: top + size * aspect * (near * rise - (y - AIM_HEIGHT) * level),
      depth,
    };
  };
}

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
const NAMES = Object.keys(RANGES) as (keyof Guess)[];

const FIT_ROUNDS = 30;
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

/** The two ends of each row, in picture widths. */
export function outlineOf({ data, width, height }: Grid): Point[] {
  const ends: Point[] = [];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    for (const x of [row.findIndex((cover) => cover > 0.5), row.findLastIndex((cover) => cover > 0.5)]) {
      if (x >= 0) ends.push({ x: (x + 0.5) / width, y: (y + 0.5) / width });
    }
  }
  // With no car in the frame, the whole picture takes its place.
  return ends.length > 4 ? ends : [0, 1].flatMap((x) => [0, height / width].map((y) => ({ x, y })));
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

/** Finds the cameras whose views of a rough car are most like these masks. `turn` is 1 for a clockwise lap. */
export function fitViewpoints(masks: Grid[], turn: 1 | -1): Viewpoint[] {
  const seen = masks.map((mask) => shapeOf(outlineOf(mask)));
  const aspect = masks[0]!.width / masks[0]!.height;

  const viewpointOf = ({ firstBearing, elevation, distance }: Guess, index: number): Viewpoint => {
    const bearing = firstBearing + (turn * 2 * Math.PI * index) / masks.length;
    return { bearing, elevation, distance, scale: 1, aspect: 1, x: 0, y: 0 };
  };

  function scored(guess: Guess) {
    const corners = cornersOf(guess);
    let misfit = 0;
    for (let index = 0; index < masks.length; index += Math.ceil(masks.length / FIT_FRAMES)) {
      const { form } = shapeOf(corners.map(lensOf(viewpointOf(guess, index))));
      misfit += Math.sqrt(form.reduce((sum, value, at) => sum + (value - seen[index]!.form[at]!) ** 2, 0));
    }
    return { guess, misfit };
  }

  let best = scored(Object.fromEntries(NAMES.map((name) => [name, RANGES[name][1]])) as Guess);
  function attempt(name: keyof Guess, value: number) {
    const next = scored({ ...best.guess, [name]: clamp(value, RANGES[name][0], RANGES[name][2]) });
    if (next.misfit < best.misfit) best = next;
    return next === best;
  }

  for (let bearing = -3; bearing <= 3; bearing += 0.2) attempt('firstBearing', bearing);
  const strides = NAMES.map((name) => Math.min(0.2, (RANGES[name][2] - RANGES[name][0]) / 8));
  for (let round = 0; round < FIT_ROUNDS; round++) {
    NAMES.forEach(
      (name, at) => (strides[at]! *= attempt(name, best.guess[name] + strides[at]!) ? 1.5 : -0.65),
    );
  }

  return seen.map(({ x, y, size }, index) => {
    const viewpoint = viewpointOf(best.guess, index);
    const drawn = shapeOf(cornersOf(best.guess).map(lensOf(viewpoint)));
    const scale = size / drawn.size;
    return { ...viewpoint, scale, aspect, x: x - scale * drawn.x, y: (y - scale * drawn.y) * aspect };
  });
}
