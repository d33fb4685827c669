import type { Vector3 } from './camera.ts';
import type { Track } from './tracks.ts';
import { makeVolume, MAX_DISTANCE, sampleVolume, type Volume } from './volume.ts';

/** Lengths are in car lengths. */
const KERNEL_RADIUS = 0.04;
const OFFSET_VOXEL_SIZE = 0.025;
/** A point this far from the hull is a reflection, or is seen through a window. */
const MAX_OFFSET = 0.95 * MAX_DISTANCE;
/** A point that disagrees with its neighbours by this much gets half the weight. */
const OUTLIER_DISTANCE = 0.004;
/** A car's section changes faster with height than along its body. */
const VERTICAL_SCALE = 2;
/** The weight of the hull itself, where the longest track has 1. It decides only far from every point. */
const HULL_WEIGHT = 0.005;

/** `offset` is the point's signed distance from the hull. */
type SurfacePoint = { x: number; y: number; z: number; offset: number; weight: number };

/** Inverse distance weighting. If `position` is one of `points`, it is left out. */
function interpolateOffset(points: SurfacePoint[], position: Vector3) {
  const { x, y, z } = position;
  let weightedSum = 0;
  let totalWeight = HULL_WEIGHT;
  for (const point of points) {
    if (point === position) continue;
    const squaredDistance = (point.x - x) ** 2 + (VERTICAL_SCALE * (point.y - y)) ** 2 + (point.z - z) ** 2;
    const falloff = 1 + squaredDistance / KERNEL_RADIUS ** 2;
    const weight = point.weight / (falloff * falloff * falloff);
    weightedSum += weight * point.offset;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Moves the hull, which bridges every concave panel, onto the triangulated tracks. */
export function fitSurface(hull: Volume, tracks: Track[]): Volume {
  const maxLength = Math.max(...tracks.map(({ observations }) => observations.length));
  const points = tracks
    .map(({ position, observations }) => ({
      x: position.x,
      y: position.y,
      z: position.z,
      offset: sampleVolume(hull, position),
      // Any two rays meet, and a reflection passes for a fixed point only over a few frames.
      weight: ((observations.length - 2) / (maxLength - 2)) ** 2,
    }))
    .filter(({ offset }) => Math.abs(offset) < MAX_OFFSET);
  const errors = points.map((point) => point.offset - interpolateOffset(points, point));
  points.forEach((point, index) => (point.weight /= 1 + (errors[index]! / OUTLIER_DISTANCE) ** 2));

  const offsets = makeVolume(OFFSET_VOXEL_SIZE, (position) =>
    Math.abs(sampleVolume(hull, position)) < MAX_OFFSET ? interpolateOffset(points, position) : 0,
  );
  return makeVolume(hull.voxelSize, (position, index) => hull.data[index]! - sampleVolume(offsets, position));
}
