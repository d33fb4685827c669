import { median } from '../raster/numbers.ts';
import type { Plane } from '../raster/picture.ts';
import {
  binarize,
  distanceTo,
  fillPixels,
  findThickComponents,
  getPixelBounds,
  maskWhere,
  meanOver,
  measureContact,
  piecesOf,
} from '../raster/regions.ts';
import { type Body, findBody, getRelativeY, isMirror } from './body.ts';

/** Each model's foreground probability, from 0 to 255, on one grid of square pixels round the car. */
export type ProbabilityMaps = { finder: Plane; cutter: Plane };

const MIN_AGREEMENT = 0.7;
const WEAK_PROBABILITY = 35;
const HIGH_PROBABILITY = 200;
const CERTAIN_PROBABILITY = 230;
/** The two models always differ by a thin band along the edge. Components are compared without it. */
const EDGE_BAND_PX = 4;
const MAX_SLIT_PX = 8;
/** The fraction of a gap's perimeter that must be on the car. A strip along its edge has nearly 0.5. */
const MIN_GAP_CONTACT = 0.45;
/** As a fraction of the finder's foreground. */
const MIN_OBJECT_AREA = 0.015;
/** A component's mean probability times the fraction of its perimeter on the body. A roof panel scores nearly 0.5. */
const MIN_SUPPORT = 0.25;

/** The cutter sees through windows and chrome. Such a gap is filled where the finder is certain of it. */
function fillGaps(fused: Plane, { finder, cutter }: ProbabilityMaps) {
  const foreground = binarize(cutter);
  const gaps = maskWhere(cutter, (i) => cutter.data[i]! < 128 && finder.data[i]! > HIGH_PROBABILITY);
  const largeGaps = { ...gaps, data: new Uint8Array(gaps.data.length) };
  for (const { pixels } of piecesOf(gaps)) {
    const areaFraction = pixels.length / gaps.data.length;
    const isPanel = areaFraction > 0.02 && meanOver(cutter.data, pixels) > WEAK_PROBABILITY;
    if (!isPanel && measureContact(pixels, gaps, foreground) < MIN_GAP_CONTACT) continue;
    fillPixels(fused.data, pixels, 255);
    if (areaFraction > 0.003) fillPixels(largeGaps.data, pixels, 1);
  }
  if (!largeGaps.data.includes(1)) return;
  // The finder's edge lies a few pixels beyond the part that it is certain of.
  distanceTo(largeGaps, 1).forEach((distance, i) => {
    if (distance <= EDGE_BAND_PX) fused.data[i] = Math.max(fused.data[i]!, finder.data[i]!);
  });
}

/** What stands behind the car ends higher in the photo than the car's own wheels do. */
function reachesGround(body: Body, pixels: Int32Array) {
  const { y, height } = getPixelBounds(pixels, body.mask.width);
  return getRelativeY(body, y + height) > 0.6;
}

function computeWeightedSum(
  { finder, cutter }: ProbabilityMaps,
  weights: { cutter: number; finder: number },
): Plane {
  const data = new Uint8Array(cutter.data.length);
  for (let i = 0; i < data.length; i++) {
    data[i] = Math.min(255, weights.cutter * cutter.data[i]! + weights.finder * finder.data[i]!);
  }
  return { ...cutter, data };
}

/** Closes narrow vertical slits, such as the one between a cab and its load bed. */
function closeSlits({ data, ...size }: Plane): Plane {
  const getBridgeValue = (i: number) => Math.min(data[i - MAX_SLIT_PX] ?? 0, data[i + MAX_SLIT_PX] ?? 0);
  return { ...size, data: data.map((value, i) => Math.max(value, getBridgeValue(i))) };
}

/** The fraction of the cutter's foreground that the finder also has. */
function measureAgreement({ finder, cutter }: ProbabilityMaps) {
  let [intersection, total] = [0, 1];
  for (let i = 0; i < cutter.data.length; i++) {
    intersection += Math.min(cutter.data[i]!, finder.data[i]!);
    total += cutter.data[i]!;
  }
  return intersection / total;
}

/** The cutter dominates, unless the finder lacks much of its foreground. */
function blendMaps(maps: ProbabilityMaps) {
  if (measureAgreement(maps) >= MIN_AGREEMENT) return computeWeightedSum(maps, { cutter: 0.9, finder: 0.2 });
  const { pixels } = findBody(binarize(maps.finder)).mask;
  if (median(pixels.map((i) => maps.cutter.data[i]!)) < CERTAIN_PROBABILITY) {
    // The cutter has taken something else for the subject, such as a fence in front of the car.
    return computeWeightedSum(maps, { cutter: 0.4, finder: 1 });
  }
  // The finder has missed a part, such as a wooden load bed, which the cutter also rates low.
  return closeSlits(computeWeightedSum(maps, { cutter: 2.5, finder: 0.45 }));
}

/** Removes a neighbouring car or a post that only the cutter includes, and that is loosely joined to the body. */
function removeBackgroundObjects(fused: Plane, { finder, cutter }: ProbabilityMaps) {
  const disputed = maskWhere(fused, (i) => fused.data[i]! > 64 && finder.data[i]! < 128);
  const { opened, components } = findThickComponents(disputed, EDGE_BAND_PX);
  const minArea = MIN_OBJECT_AREA * binarize(finder).area;
  const objects = components.filter((pixels) => pixels.length >= minArea);
  if (objects.length === 0) return;

  const agreed = maskWhere(fused, (i) => fused.data[i]! >= 128 && finder.data[i]! >= 128);
  const body = findBody(agreed);
  if (body.size === 0) return;
  for (const pixels of objects) {
    if (reachesGround(body, pixels) || isMirror(body, pixels)) continue;
    const support = (measureContact(pixels, opened, agreed) * meanOver(cutter.data, pixels)) / 255;
    if (support < MIN_SUPPORT) fillPixels(fused.data, pixels, 0);
  }
}

/** The cutter's probability, corrected where the two models disagree about a whole component. */
export function fuseProbabilities(maps: ProbabilityMaps): Plane {
  const fused = blendMaps(maps);
  fillGaps(fused, maps);
  removeBackgroundObjects(fused, maps);
  return fused;
}
