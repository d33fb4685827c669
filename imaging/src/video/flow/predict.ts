import type { Rect, Size } from '@lotlap/domain/geometry';
import { Camera, getMidpointPose, getPointOnRay, type Pose, type Ray } from '../../motion/camera.ts';
import {
  getCellCentre,
  type Grid,
  inpaintGrid,
  makeGrid,
  smoothGrid,
  toWindow,
  WHOLE_IMAGE,
} from '../../motion/grid.ts';
import { findRowEnds } from '../../motion/outline.ts';
import { castRay, type Volume } from '../../motion/volume.ts';
import type { Flow } from './field.ts';

/** How far the masks' outline may be from the surface's and still be the same part of the car, in image widths. */
const MAX_OUTLINE_GAP = 0.04;
const OUTLINE_MARGIN = 0.01;
/** A ray that passes this near the surface meets it, since mask errors erode the hull. In car lengths. */
const MAX_CLEARANCE = 0.008;
/** How far away buildings and trees are assumed to be, in car lengths. */
const HORIZON_DISTANCE = 7;

/** The flow of a scene between two cameras, and the cells for which `getDepth` knew it. */
function projectScene(getDepth: (ray: Ray) => number | null, poses: [Pose, Pose], size: Size, region: Rect) {
  const [first, second] = [new Camera(poses[0]), new Camera(poses[1])];
  const midpoint = new Camera(getMidpointPose(...poses));
  const [x, y, known] = [makeGrid(size), makeGrid(size), makeGrid(size)];
  const { left, top, right, bottom } = toWindow(region, size);
  for (let row = top; row < bottom; row++) {
    for (let column = left, index = row * size.width + left; column < right; column++, index++) {
      const ray = midpoint.getRay(getCellCentre(size, column, row));
      const depth = getDepth(ray);
      if (depth === null) continue;
      const from = first.project(getPointOnRay(ray, depth));
      const to = second.project(getPointOnRay(ray, depth));
      x.data[index] = (to.x - from.x) / 2;
      y.data[index] = (to.y - from.y) / 2;
      known.data[index] = 1;
    }
  }
  return { flow: { x, y }, known };
}

/**
 * Makes the outline in one frame meet the outline in the next, and moves what lies beside the car with it, in place.
 * Otherwise an in-between would show a second copy of the car's edge there.
 */
function alignOutlines(flow: Flow, known: Grid, [first, second]: [Grid, Grid]) {
  const { width, height } = known;
  for (let row = 0; row < height; row++) {
    for (const [side, end] of findRowEnds(known, (row + 0.5) / height).entries()) {
      const flowY = flow.y.data[row * width + Math.floor(end * width)]!;
      const from = findRowEnds(first, (row + 0.5) / height - flowY)[side];
      const to = findRowEnds(second, (row + 0.5) / height + flowY)[side];
      if (from === undefined || to === undefined || Math.abs((from + to) / 2 - end) > MAX_OUTLINE_GAP)
        continue;
      const edge = row * width + Math.floor(((from + to) / 2) * width);
      // As far out as the edge reaches in either frame. A wider band would shear the car's shadow.
      const band = Math.ceil(width * (Math.abs(to - from) / 2 + OUTLINE_MARGIN));
      const outside = side
        ? [edge, Math.min(edge + band + 1, (row + 1) * width)]
        : [Math.max(edge - band, row * width), edge + 1];
      flow.x.data.fill((to - from) / 2, ...outside);
      flow.y.data.fill(flowY, ...outside);
      known.data.fill(1, ...outside);
    }
  }
}

const inpaintFlow = ({ x, y }: Flow, known: Grid): Flow => ({
  x: smoothGrid(inpaintGrid(x, known)),
  y: smoothGrid(inpaintGrid(y, known)),
});

/** The flow of the car's surface within `bounds`, extended over the whole image. */
export function predictCarFlow(
  surface: Volume,
  poses: [Pose, Pose],
  masks: [Grid, Grid],
  bounds: Rect,
): Flow {
  function getDepth(ray: Ray) {
    const { depth, clearance } = castRay(surface, ray);
    return clearance < MAX_CLEARANCE ? depth : null;
  }
  const { flow, known } = projectScene(getDepth, poses, masks[0], bounds);
  alignOutlines(flow, known, masks);
  return inpaintFlow(flow, known);
}

/** The flow of level ground. */
export function predictBackgroundFlow(poses: [Pose, Pose], size: Size): Flow {
  const getDepth = ({ origin, direction }: Ray) =>
    direction.y < 0 ? Math.min(HORIZON_DISTANCE, -origin.y / direction.y) : HORIZON_DISTANCE;
  const { flow, known } = projectScene(getDepth, poses, size, WHOLE_IMAGE);
  return inpaintFlow(flow, known);
}
