import { wrap } from '@lotlap/domain/angles';
import { isInside, type Point } from '@lotlap/domain/geometry';
import { addScaled, Camera, dot, getPointOnRay, normalize, type Ray, type Vector3 } from './camera.ts';
import { decodeMotion } from './record.ts';
import { castRay, getNormal, sampleVolume, type Volume } from './volume.ts';

/** In fractions of the frame's image. */
export type FramePoint = Point & { frameIndex: number };

/** Lengths are in car lengths. An anchor whose ray passes farther than this from the surface is not on the car. */
const MAX_CLEARANCE = 0.04;
/** The typical error of the reconstructed surface. */
const SURFACE_DEVIATION = 0.002;
const DEPTH_STEP = 0.001;
const DEPTH_RANGE = 0.35;
/** A marker leaves an upright panel about 12° before it is edge-on. */
const MIN_FACING_COSINE = 0.2;
/** Keeps a spot from being occluded by the surface's own roughness. */
const SHADOW_RAY_BIAS = 0.01;
/** How far a marker follows each way, as a fraction of the lap. */
const MAX_SPAN = 1 / 3;

/** The probability that a point at this signed distance is outside the car: Student's t with 2 degrees of freedom. */
const getOutsideProbability = (distance: number) =>
  0.5 + distance / (2 * Math.sqrt(distance ** 2 + 2 * SURFACE_DEVIATION ** 2));

/**
 * The median depth at which a ray meets an uncertain surface. Where the ray grazes a roof or a hood, a small error
 * in height moves the first intersection a long way, or removes it. The median is stable there.
 */
function estimateDepth(surface: Volume, ray: Ray): number | null {
  const hit = castRay(surface, ray);
  if (hit.clearance > MAX_CLEARANCE) return null;
  const start = hit.depth - DEPTH_RANGE;
  const transmittances = [1];
  for (let depth = start + DEPTH_STEP, previous = 1; depth < hit.depth + DEPTH_RANGE; depth += DEPTH_STEP) {
    const outside = getOutsideProbability(sampleVolume(surface, getPointOnRay(ray, depth)));
    transmittances.push(transmittances.at(-1)! * Math.min(1, outside / previous));
    previous = outside;
  }
  const median = (1 + transmittances.at(-1)!) / 2;
  return start + DEPTH_STEP * transmittances.findIndex((transmittance) => transmittance <= median);
}

function isVisible(surface: Volume, position: Vector3, camera: Camera) {
  const normal = getNormal(surface, position);
  const toCamera = normalize(addScaled(camera.position, position, -1));
  // A hood or roof is seen at a grazing angle in every frame, so it gets no margin.
  if (dot(toCamera, normal) < MIN_FACING_COSINE * (1 - Math.abs(normal.y))) return false;
  const origin = addScaled(position, normal, SURFACE_DEVIATION - sampleVolume(surface, position));
  return (
    castRay(surface, { origin: addScaled(origin, toCamera, SHADOW_RAY_BIAS), direction: toCamera })
      .clearance > 0
  );
}

/** Locates each anchor on the car's surface, and projects it into the neighbouring frames that see it. */
export function followAnchors(motion: Buffer, anchors: FramePoint[]): FramePoint[][] {
  const { poses, verifiedSteps, surface } = decodeMotion(motion);
  const cameras = poses.map((pose) => new Camera(pose));

  return anchors.map(({ frameIndex, x, y }) => {
    const anchor = { frameIndex, x, y };
    const ray = cameras[frameIndex]!.getRay(anchor);
    const depth = estimateDepth(surface, ray);
    if (depth === null) return [anchor];
    const position = getPointOnRay(ray, depth);

    const followDirection = (direction: 1 | -1) => {
      const markers: FramePoint[] = [];
      for (let step = 1; step <= cameras.length * MAX_SPAN; step++) {
        const index = wrap(frameIndex + direction * step, cameras.length);
        // No marker is better than one on the wrong panel.
        if (!verifiedSteps.at(direction > 0 ? index - 1 : index)) break;
        const point = cameras[index]!.project(position);
        if (!isInside(point) || !isVisible(surface, position, cameras[index]!)) break;
        markers.push({ frameIndex: index, ...point });
      }
      return markers;
    };
    return [...followDirection(-1).reverse(), anchor, ...followDirection(1)];
  });
}
