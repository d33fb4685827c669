import { wrap } from '@lotlap/domain/angles';
import { isInside, type Point } from '@lotlap/domain/geometry';
import { getPointOnRay, type Vector3 } from './camera.ts';
import { getCellCentre, type Grid, makeGrid, sampleFraction } from './grid.ts';
import type { Silhouette } from './hull.ts';
import { getPixelArea, makePatch, type ProjectedPatch, projectPatch, samplePatch } from './patch.ts';
import { extractTemplate, matchTemplate, type Template, TEMPLATE_RADIUS } from './template.ts';
import { castRay, getNormal, MAX_DISTANCE, type Volume } from './volume.ts';

type View = Silhouette & { image: Grid };

/**
 * A feature's position in one frame, in fractions of the image. The dot products of an error with `residualAxes`
 * are its two residuals in pixels. For a feature on a straight edge, an error along the edge counts little.
 */
export type Observation = { frameIndex: number; point: Point; residualAxes: Point[] };

/** One feature in consecutive frames, and an estimate of its position on the car. */
export type Track = { position: Vector3; observations: Observation[] };

/** At most one track starts in each block of `blockSize` pixels a side. `searchRange` is in pixels too. */
export type TrackingOptions = { blockSize: number; searchRange: Point; frameStride?: number };

const MIN_GRADIENT = 0.04;
const MIN_CORRELATION = 0.75;
const MIN_OBSERVATIONS = 3;
/** How far a feature is tracked each way, as a fraction of the lap. */
const TRACK_SPAN = 1 / 9;
/** A patch foreshortened to less than this fraction of its area is not matched. */
const MIN_AREA_RATIO = 0.4;

/** The pixel with the strongest horizontal gradient in a block. A horizontal edge says nothing about depth. */
function detectFeature({ image, outlineDistance }: View, left: number, top: number, blockSize: number) {
  const { data, width, height } = image;
  if (sampleFraction(outlineDistance, left / width, top / height) * width > blockSize) return null;
  let strongest = MIN_GRADIENT;
  let feature: Point | null = null;
  for (let y = top; y < top + blockSize; y++) {
    for (let x = left, i = y * width + x; x < left + blockSize; x++, i++) {
      const before = data[i - 1 - width]! + data[i - 1]! + data[i - 1 + width]!;
      const after = data[i + 1 - width]! + data[i + 1]! + data[i + 1 + width]!;
      const gradient = Math.abs(after - before) / 3;
      if (gradient <= strongest) continue;
      // The outline slides over the body as the car turns, so a template must not include it.
      const distancePx = sampleFraction(outlineDistance, (x + 0.5) / width, (y + 0.5) / height) * width;
      if (distancePx > -TEMPLATE_RADIUS - 1) continue;
      strongest = gradient;
      feature = { x, y };
    }
  }
  return feature;
}

/** The Cholesky factor of the template's structure tensor, carried from the patch's pixels to the image. */
function getResidualAxes({ xx, xy, yy }: Template['tensor'], patch: ProjectedPatch): Point[] {
  const { right, down } = patch;
  const scale = 1 / (Math.sqrt(xx * (xx + yy)) * getPixelArea(patch));
  return [
    { x: xx, y: xy },
    { x: 0, y: Math.sqrt(xx * yy - xy * xy) },
  ].map(({ x, y }) => ({ x: scale * (x * down.y - y * right.y), y: scale * (y * right.x - x * down.x) }));
}

/** The surface predicts where the feature moves and how it is foreshortened. `window` is the search area's buffer. */
function trackFeature(
  views: View[],
  surface: Volume,
  referenceIndex: number,
  pixel: Point,
  window: Grid,
): Track | null {
  const reference = views[referenceIndex]!;
  const start = getCellCentre(reference.image, pixel.x, pixel.y);
  const ray = reference.camera.getRay(start);
  const { depth, clearance } = castRay(surface, ray);
  if (clearance > MAX_DISTANCE / 2) return null;
  const normal = getNormal(surface, getPointOnRay(ray, depth));
  const patch = makePatch(reference.camera, start, depth, normal, reference.image);
  const template = extractTemplate(reference.image, pixel);
  const residualAxes = getResidualAxes(template.tensor, projectPatch(reference.camera, patch));
  const observations = [{ frameIndex: referenceIndex, point: start, residualAxes }];

  for (const direction of [-1, 1]) {
    // An error in depth shifts the match by about the same amount at every step.
    let driftPerStep = { x: 0, y: 0 };
    for (let step = 1; step <= Math.max(2, Math.round(views.length * TRACK_SPAN)); step++) {
      const frameIndex = wrap(referenceIndex + direction * step, views.length);
      const { camera, image } = views[frameIndex]!;
      const predicted = projectPatch(camera, patch);
      const { right, down } = predicted;
      const centre = {
        x: predicted.centre.x + step * driftPerStep.x,
        y: predicted.centre.y + (step - 1) * driftPerStep.y,
      };
      if (!isInside(centre) || getPixelArea(predicted) * image.data.length < MIN_AREA_RATIO) break;
      samplePatch(image, { centre, right, down }, window);
      const match = matchTemplate(template, window);
      if (match.correlation < MIN_CORRELATION) break;
      const point = {
        x: centre.x + match.x * right.x + match.y * down.x,
        y: centre.y + match.x * right.y + match.y * down.y,
      };
      observations.push({ frameIndex, point, residualAxes: getResidualAxes(template.tensor, predicted) });
      driftPerStep = { x: (point.x - predicted.centre.x) / step, y: (point.y - predicted.centre.y) / step };
    }
  }
  return observations.length >= MIN_OBSERVATIONS ? { position: patch.centre, observations } : null;
}

/** Tracks features of the car through neighbouring frames, starting wherever no earlier track passes. */
export function findTracks(views: View[], surface: Volume, options: TrackingOptions): Track[] {
  const { blockSize, searchRange, frameStride = 1 } = options;
  const { width, height } = views[0]!.image;
  const window = makeGrid({
    width: 2 * (TEMPLATE_RADIUS + searchRange.x) + 1,
    height: 2 * (TEMPLATE_RADIUS + searchRange.y) + 1,
  });
  const getBlockKey = (x: number, y: number) => Math.floor(y / blockSize) * width + Math.floor(x / blockSize);
  const occupiedBlocks = views.map(() => new Set<number>());
  const tracks: Track[] = [];
  for (let index = 0; index < views.length; index += frameStride) {
    for (let top = blockSize; top < height - 2 * blockSize; top += blockSize) {
      for (let left = blockSize; left < width - 2 * blockSize; left += blockSize) {
        if (occupiedBlocks[index]!.has(getBlockKey(left, top))) continue;
        const pixel = detectFeature(views[index]!, left, top, blockSize);
        const track = pixel && trackFeature(views, surface, index, pixel, window);
        if (!track) continue;
        tracks.push(track);
        for (const { frameIndex, point } of track.observations)
          occupiedBlocks[frameIndex]!.add(getBlockKey(point.x * width, point.y * height));
      }
    }
  }
  return tracks;
}
