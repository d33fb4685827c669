import { clamp } from '@lotlap/domain/geometry';
import { getPointOnRay, normalize, type Ray, type Vector3 } from './camera.ts';

/**
 * Values on a regular 3D grid over a box that holds any car. A surface is stored as its signed distance, negative
 * inside. Distances and `voxelSize` are in car lengths.
 */
export type Volume = { voxelSize: number; counts: Vector3; data: Float32Array };

const BOX_MIN: Vector3 = { x: -0.62, y: -0.06, z: -0.34 };
const BOX_MAX: Vector3 = { x: 0.62, y: 0.66, z: 0.34 };
const AXES = ['x', 'y', 'z'] as const;

/** Signed distances are clamped to this magnitude. */
export const MAX_DISTANCE = 0.06;
const MIN_RAY_STEP = 0.004;
const NORMAL_RADIUS = 0.02;

export function makeVolume(
  voxelSize: number,
  getValue: (position: Vector3, index: number) => number,
): Volume {
  const countVoxels = (axis: keyof Vector3) => Math.ceil((BOX_MAX[axis] - BOX_MIN[axis]) / voxelSize) + 1;
  const counts = { x: countVoxels('x'), y: countVoxels('y'), z: countVoxels('z') };
  const data = new Float32Array(counts.x * counts.y * counts.z);
  for (let z = 0, index = 0; z < counts.z; z++) {
    for (let y = 0; y < counts.y; y++) {
      for (let x = 0; x < counts.x; x++, index++) {
        data[index] = getValue(
          { x: BOX_MIN.x + x * voxelSize, y: BOX_MIN.y + y * voxelSize, z: BOX_MIN.z + z * voxelSize },
          index,
        );
      }
    }
  }
  return { voxelSize, counts, data };
}

const lerp = (a: number, b: number, weight: number) => a + (b - a) * weight;

/** Trilinear. The border repeats outwards. */
export function sampleVolume({ voxelSize, counts, data }: Volume, position: Vector3): number {
  const x = clamp((position.x - BOX_MIN.x) / voxelSize, 0, counts.x - 1.001);
  const y = clamp((position.y - BOX_MIN.y) / voxelSize, 0, counts.y - 1.001);
  const z = clamp((position.z - BOX_MIN.z) / voxelSize, 0, counts.z - 1.001);
  const weightX = x - (x | 0);
  const weightY = y - (y | 0);
  const near = ((z | 0) * counts.y + (y | 0)) * counts.x + (x | 0);
  const far = near + counts.x * counts.y;
  const nearLow = lerp(data[near]!, data[near + 1]!, weightX);
  const nearHigh = lerp(data[near + counts.x]!, data[near + counts.x + 1]!, weightX);
  const farLow = lerp(data[far]!, data[far + 1]!, weightX);
  const farHigh = lerp(data[far + counts.x]!, data[far + counts.x + 1]!, weightX);
  return lerp(lerp(nearLow, nearHigh, weightY), lerp(farLow, farHigh, weightY), z - (z | 0));
}

/** The outward unit normal of a surface, by central differences. */
export function getNormal(surface: Volume, { x, y, z }: Vector3): Vector3 {
  const r = NORMAL_RADIUS;
  return normalize({
    x: sampleVolume(surface, { x: x + r, y, z }) - sampleVolume(surface, { x: x - r, y, z }),
    y: sampleVolume(surface, { x, y: y + r, z }) - sampleVolume(surface, { x, y: y - r, z }),
    z: sampleVolume(surface, { x, y, z: z + r }) - sampleVolume(surface, { x, y, z: z - r }),
  });
}

/** The depths between which a ray is inside the box. `near` exceeds `far` if it misses. */
function clipRay({ origin, direction }: Ray) {
  let near = 0;
  let far = Infinity;
  for (const axis of AXES) {
    const toMin = (BOX_MIN[axis] - origin[axis]) / direction[axis];
    const toMax = (BOX_MAX[axis] - origin[axis]) / direction[axis];
    near = Math.max(near, Math.min(toMin, toMax));
    far = Math.min(far, Math.max(toMin, toMax));
  }
  return { near, far };
}

/**
 * Sphere tracing. Returns the depth of the first intersection with a `clearance` of 0, or for a ray that misses,
 * the depth and distance of its closest approach.
 */
export function castRay(surface: Volume, ray: Ray): { depth: number; clearance: number } {
  const { near, far } = clipRay(ray);
  const closest = { depth: near, clearance: MAX_DISTANCE };
  for (let depth = near, step = 0, previous = MAX_DISTANCE; depth < far; depth += step) {
    const distance = sampleVolume(surface, getPointOnRay(ray, depth));
    if (distance <= 0) return { depth: depth + (step * distance) / (previous - distance), clearance: 0 };
    if (distance < closest.clearance) {
      closest.depth = depth;
      closest.clearance = distance;
    }
    step = Math.max(MIN_RAY_STEP, distance);
    previous = distance;
  }
  return closest;
}
