import { clamp, type Point, type Rect } from '@lotlap/domain/geometry';
import { boundsOf } from '../raster/paths.ts';
import { Camera, type Pose, type Vector3 } from './camera.ts';
import type { Grid } from './grid.ts';
import { getOutline } from './outline.ts';

type Ranges<Name extends string> = Record<Name, readonly [min: number, initial: number, max: number]>;

/** The fitted parameters: the camera's circle, and a box model of the car. Radians and car lengths. */
const MODEL_RANGES = {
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
type Model = Record<keyof typeof MODEL_RANGES, number>;

/** How far one frame may deviate from an even lap, in radians. */
const DEVIATION_RANGES = { bearing: [-0.4, 0, 0.4], roll: [-0.15, 0, 0.15] } as const;
const NO_DEVIATION = { bearing: 0, roll: 0 };
/** The cost of a square radian of roll, where one of bearing costs 1. */
const ROLL_PENALTY = 10;

const ITERATION_COUNT = 22;
const MAX_FITTED_FRAMES = 18;
/** As a fraction of the image's width. */
const BORDER_WIDTH = 0.005;
const DIRECTIONS = Array.from({ length: 16 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 8),
  y: Math.sin((index * Math.PI) / 8),
}));

function getModelCorners(car: Model): Vector3[] {
  const rightHalf = [1, -1].flatMap((end) => {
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
  return rightHalf.flatMap(({ x, y, z }) => [
    { x, y, z },
    { x, y, z: -z },
  ]);
}

/** The centre and size of the points' convex hull, and its support function normalised by both. */
function describeShape(points: Point[]) {
  const support = DIRECTIONS.map(({ x, y }) => {
    let extent = -Infinity;
    for (const point of points) extent = Math.max(extent, point.x * x + point.y * y);
    return extent;
  });
  const getCentre = (axis: keyof Point) =>
    support.reduce((sum, value, index) => sum + value * DIRECTIONS[index]![axis], 0) / (support.length / 2);
  const [x, y] = [getCentre('x'), getCentre('y')];
  const size = support.reduce((sum, value) => sum + value) / support.length;
  return {
    x,
    y,
    size,
    support: support.map(
      (value, index) => (value - x * DIRECTIONS[index]!.x - y * DIRECTIONS[index]!.y) / size,
    ),
  };
}

const getInitialValues = <Name extends string>(ranges: Ranges<Name>) =>
  Object.fromEntries(
    Object.entries<Ranges<Name>[Name]>(ranges).map(([name, [, initial]]) => [name, initial]),
  ) as Record<Name, number>;

/** Coordinate descent. A step grows after a gain, and shrinks and reverses after a loss. */
function minimizeCost<Name extends string>(
  ranges: Ranges<Name>,
  start: Record<Name, number>,
  getCost: (values: Record<Name, number>) => number,
) {
  const names = Object.keys(ranges) as Name[];
  const steps = names.map((name) => Math.min(0.2, (ranges[name][2] - ranges[name][0]) / 8));
  let best = { values: start, cost: getCost(start) };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const [index, name] of names.entries()) {
      const [min, , max] = ranges[name];
      const values = { ...best.values, [name]: clamp(best.values[name] + steps[index]!, min, max) };
      const cost = getCost(values);
      steps[index]! *= cost < best.cost ? 1.5 : -0.65;
      if (cost < best.cost) best = { values, cost };
    }
  }
  return best.values;
}

/** Whether the image's left or right border cuts through an outline with these bounds. */
const findClippedSides = ({ x, width }: Rect) => ({
  left: x < BORDER_WIDTH,
  right: x + width > 1 - BORDER_WIDTH,
});

/** The scale and offset that register the model to a clipped outline, by its height and its unclipped side. */
function registerClipped(model: Rect, outline: Rect) {
  const { left, right } = findClippedSides(outline);
  const anchorFraction = left && right ? 0.5 : Number(left);
  const getAnchorX = ({ x, width }: Rect) => x + anchorFraction * width;
  const scale = outline.height / model.height;
  return { scale, x: getAnchorX(outline) - scale * getAnchorX(model), y: outline.y - scale * model.y };
}

/** Finds the poses whose views of a box model best match the masks. `direction` is 1 for a clockwise lap. */
export function estimatePoses(masks: Grid[], direction: 1 | -1): Pose[] {
  const outlines = masks.map((mask) => describeShape(getOutline(mask)));
  const bounds = masks.map((mask) => boundsOf(getOutline(mask)));
  const isClipped = bounds.map(findClippedSides).map(({ left, right }) => left || right);
  const unclippedIndexes = [...masks.keys()].filter((index) => !isClipped[index]);
  const stride = Math.ceil(unclippedIndexes.length / MAX_FITTED_FRAMES);
  const fittedIndexes = unclippedIndexes.filter((_, position) => position % stride === 0);
  const aspect = masks[0]!.width / masks[0]!.height;

  function projectModel(model: Model, corners: Vector3[], index: number, deviation = NO_DEVIATION) {
    const { firstBearing, elevation, distance } = model;
    const bearing = firstBearing + deviation.bearing + (direction * 2 * Math.PI * index) / masks.length;
    const { roll } = deviation;
    const pose = { bearing, elevation, distance, keystone: 0, roll, scale: 1, aspect: 1, x: 0, y: 0 };
    const camera = new Camera(pose);
    const points = corners.map((corner) => camera.project(corner));
    const shape = describeShape(points);
    const expected = outlines[index]!.support;
    const error = Math.sqrt(shape.support.reduce((sum, value, i) => sum + (value - expected[i]!) ** 2, 0));
    return { pose, points, shape, error };
  }

  function getModelError(model: Model) {
    const corners = getModelCorners(model);
    return fittedIndexes.reduce((sum, index) => sum + projectModel(model, corners, index).error, 0);
  }

  const starts = Array.from({ length: 31 }, (_, index) => ({
    ...getInitialValues(MODEL_RANGES),
    // The first is 0, which therefore wins when every frame is clipped.
    firstBearing: index <= 15 ? index * 0.2 : index * 0.2 - 6.2,
  }));
  const errors = starts.map(getModelError);
  const model = minimizeCost(MODEL_RANGES, starts[errors.indexOf(Math.min(...errors))]!, getModelError);
  const corners = getModelCorners(model);

  return outlines.map(({ x, y, size }, index) => {
    if (isClipped[index]) {
      const { pose, points } = projectModel(model, corners, index);
      const registration = registerClipped(boundsOf(points), bounds[index]!);
      return { ...pose, ...registration, aspect, y: registration.y * aspect };
    }
    const deviation = minimizeCost(
      DEVIATION_RANGES,
      NO_DEVIATION,
      (trial) =>
        projectModel(model, corners, index, trial).error +
        trial.bearing ** 2 +
        ROLL_PENALTY * trial.roll ** 2,
    );
    const { pose, shape } = projectModel(model, corners, index, deviation);
    const scale = size / shape.size;
    return { ...pose, scale, aspect, x: x - scale * shape.x, y: (y - scale * shape.y) * aspect };
  });
}
