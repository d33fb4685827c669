import { clamp } from '@lotlap/domain/geometry';
import { distanceTo } from '../raster/regions.ts';
import type { Camera } from './camera.ts';
import { type Grid, makeGrid, sampleFraction } from './grid.ts';
import { makeVolume, MAX_DISTANCE, type Volume } from './volume.ts';

export type Silhouette = { camera: Camera; outlineDistance: Grid };

/** Bounds the hull where the side views cut off the car's ends. In car lengths, with a margin for scale error. */
const MAX_HALF_LENGTH = 0.515;

/** The signed distance to a mask's outline, in image widths, negative inside. */
export function getOutlineDistance({ data: coverage, width, height }: Grid): Grid {
  const binary = { data: new Uint8Array(coverage.length), width, height };
  for (let index = 0; index < coverage.length; index++) binary.data[index] = coverage[index]! + 0.5;
  const [toInside, toOutside] = [distanceTo(binary, 1), distanceTo(binary, 0)];
  const distance = makeGrid(binary);
  for (let index = 0; index < coverage.length; index++) {
    const pixels = toInside[index]! - toOutside[index]!;
    // Next to the outline, the anti-aliased coverage gives the subpixel distance.
    distance.data[index] =
      (Math.abs(pixels) > 1 ? pixels - Math.sign(pixels) / 2 : 0.5 - coverage[index]!) / width;
  }
  return distance;
}

/**
 * The visual hull: the intersection of every frame's silhouette cone. Masks and cameras have errors, so each voxel
 * ignores the `outlierFraction` of the frames that put it farthest outside.
 */
export function buildHull(
  silhouettes: Silhouette[],
  { voxelSize, outlierFraction }: { voxelSize: number; outlierFraction: number },
): Volume {
  const outlierCount = Math.floor(outlierFraction * silhouettes.length);
  // In descending order.
  const largest = new Float64Array(outlierCount + 1);
  return makeVolume(voxelSize, (position) => {
    const endDistance = clamp(Math.abs(position.x) - MAX_HALF_LENGTH, -MAX_DISTANCE, MAX_DISTANCE);
    for (let rank = 0; rank <= outlierCount; rank++) largest[rank] = endDistance;
    for (const { camera, outlineDistance } of silhouettes) {
      const { x, y } = camera.project(position);
      const distance = sampleFraction(outlineDistance, x, y) * camera.getSpanAt(position);
      if (distance <= largest[outlierCount]!) continue;
      let rank = outlierCount;
      for (; rank > 0 && largest[rank - 1]! < distance; rank--) largest[rank] = largest[rank - 1]!;
      largest[rank] = distance;
      if (largest[outlierCount]! >= MAX_DISTANCE) return MAX_DISTANCE;
    }
    return largest[outlierCount]!;
  });
}
