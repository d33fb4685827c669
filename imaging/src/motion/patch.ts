import type { Point, Size } from '@lotlap/domain/geometry';
import { addScaled, type Camera, dot, getPointOnRay, type Vector3 } from './camera.ts';
import { type Grid, sampleFraction } from './grid.ts';

/** A planar piece of the car. `right` and `down` each span one pixel of the frame in which it was defined. */
type Patch = { centre: Vector3; right: Vector3; down: Vector3 };

/** A patch in one frame, in fractions of the image. */
export type ProjectedPatch = { centre: Point; right: Point; down: Point };

/** A patch is tilted towards the camera by this much, so that it stays finite on a surface seen edge-on. */
const FRONTAL_BIAS = 0.15;

/** The patch at `depth` along the ray through `point`, for an image of `size`. */
export function makePatch(camera: Camera, point: Point, depth: number, normal: Vector3, size: Size): Patch {
  const ray = camera.getRay(point);
  const centre = getPointOnRay(ray, depth);
  const facing = addScaled(normal, ray.direction, -FRONTAL_BIAS - Math.max(0, dot(normal, ray.direction)));
  const [right, down] = [
    { x: point.x + 1 / size.width, y: point.y },
    { x: point.x, y: point.y + 1 / size.height },
  ].map((neighbour) => {
    const other = camera.getRay(neighbour);
    const otherDepth = (depth * dot(ray.direction, facing)) / dot(other.direction, facing);
    return addScaled(getPointOnRay(other, otherDepth), centre, -1);
  });
  return { centre, right: right!, down: down! };
}

export function projectPatch(camera: Camera, patch: Patch): ProjectedPatch {
  const centre = camera.project(patch.centre);
  const right = camera.project(addScaled(patch.centre, patch.right, 1));
  const down = camera.project(addScaled(patch.centre, patch.down, 1));
  return {
    centre,
    right: { x: right.x - centre.x, y: right.y - centre.y },
    down: { x: down.x - centre.x, y: down.y - centre.y },
  };
}

/** The area of one of the patch's pixels, as a fraction of the image. Negative when seen from behind. */
export const getPixelArea = ({ right, down }: ProjectedPatch) => right.x * down.y - right.y * down.x;

/** Fills `output`, whose sides must be odd, with the pixels around the patch's centre. */
export function samplePatch(image: Grid, { centre, right, down }: ProjectedPatch, output: Grid) {
  const radiusX = output.width >> 1;
  const radiusY = output.height >> 1;
  for (let row = -radiusY, index = 0; row <= radiusY; row++) {
    for (let column = -radiusX; column <= radiusX; column++) {
      output.data[index++] = sampleFraction(
        image,
        centre.x + column * right.x + row * down.x,
        centre.y + column * right.y + row * down.y,
      );
    }
  }
}
