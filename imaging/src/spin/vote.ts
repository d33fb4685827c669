import { invert, type Size } from '@lotlap/domain/geometry';
import { fuseProbabilities, type ProbabilityMaps } from '../cutout/fusion.ts';
import { regionToPhoto, traceOutline } from '../cutout/outline.ts';
import { extractSilhouette } from '../cutout/silhouette.ts';
import { type Cutout, unpackCutout } from '../cutout/stored.ts';
import type { Photo } from '../intake/photo.ts';
import { chain, mapPoints } from '../raster/affine.ts';
import { areaOf, fillPaths, type Path, tracePaths } from '../raster/paths.ts';
import type { Plane } from '../raster/picture.ts';
import { fillPixels, findThickComponents, maskWhere, meanOver, measureSoftIou } from '../raster/regions.ts';
import { toStandard } from './shape.ts';

/** As a fraction of the car's area. A smaller part, such as a mirror, moves by its own width between frames. */
const MIN_COMPONENT_AREA = 0.03;
/** A vote that would keep less of the outline's area than this is discarded. */
const MIN_KEPT_AREA = 0.7;
/** The models always differ by a thin band along the edge, which would connect every component. */
const EDGE_BAND_PX = 3;

/** Registers the neighbours to `outline`. `votes` is their mean coverage of each pixel, from 0 to 255. */
function registerNeighbours(outline: Path, neighbours: Path[], grid: Size) {
  const [previous, next] = neighbours.map(
    (path) => fillPaths([mapPoints(chain(toStandard(path), invert(toStandard(outline))), path)], grid).data,
  );
  const votes = previous!.map((coverage, i) => (coverage + next![i]!) / 2);
  return { votes, iou: measureSoftIou(votes, fillPaths([outline], grid).data) };
}

/** Neighbours registered to an outline that includes scenery would cover it too, so the models' intersection is also tried. */
function countVotes(outline: Path, neighbours: Path[], { finder, cutter }: ProbabilityMaps) {
  const [intersection = outline] = tracePaths(
    maskWhere(cutter, (i) => Math.min(finder.data[i]!, cutter.data[i]!) > 127),
    0.5,
  );
  const byOutline = registerNeighbours(outline, neighbours, cutter);
  if (areaOf(intersection) < MIN_KEPT_AREA * areaOf(outline)) return byOutline.votes;
  const byIntersection = registerNeighbours(intersection, neighbours, cutter);
  return byIntersection.iou > byOutline.iou ? byIntersection.votes : byOutline.votes;
}

/**
 * The car's probability after `neighbours` have voted on each large component that the models are uncertain of, or
 * null if the vote changes nothing. A part that both models are certain of is never removed or added.
 */
function voteOnComponents(photo: Size, cutout: Cutout, neighbours: Path[]) {
  const { paths, region, finder, cutter } = cutout;
  const toGrid = invert(regionToPhoto(cutter, region, photo));
  const outline = mapPoints(toGrid, paths[0]!);
  const coverage = fillPaths([outline], cutter).data;
  const findLargeComponents = (mask: Plane) =>
    findThickComponents(mask, EDGE_BAND_PX).components.filter(
      (pixels) => pixels.length >= MIN_COMPONENT_AREA * areaOf(outline),
    );
  const included = findLargeComponents(
    maskWhere(cutter, (i) => coverage[i]! > 127 && Math.min(finder.data[i]!, cutter.data[i]!) < 160),
  );
  const excluded = findLargeComponents(
    maskWhere(cutter, (i) => coverage[i]! <= 127 && Math.max(finder.data[i]!, cutter.data[i]!) > 60),
  );
  if (included.length + excluded.length === 0) return null;

  const votes = countVotes(
    outline,
    neighbours.map((path) => mapPoints(toGrid, path)),
    cutout,
  );
  const toRemove = included.filter((pixels) => meanOver(votes, pixels) <= 0.3 * 255);
  const toAdd = excluded.filter((pixels) => meanOver(votes, pixels) >= 0.7 * 255);
  if (toRemove.length + toAdd.length === 0) return null;

  const probability = fuseProbabilities(cutout);
  for (const pixels of toRemove) fillPixels(probability.data, pixels, 0);
  for (const pixels of toAdd) fillPixels(probability.data, pixels, 255);
  return probability;
}

const keepsMostOfCar = (revised: Path, { paths }: Cutout) =>
  areaOf(revised) > MIN_KEPT_AREA * areaOf(paths[0]!);

/** The cut-out's paths after the vote. All paths are in fractions of the photo. */
export async function applyNeighbourVote(photo: Photo, cutout: Cutout, neighbours: Path[]) {
  const probability = voteOnComponents(photo, cutout, neighbours);
  if (!probability) return cutout.paths;
  const revised = await traceOutline(probability, photo, cutout.region);
  return keepsMostOfCar(revised[0] ?? [], cutout) ? revised : cutout.paths;
}

/** The outline that `applyNeighbourVote` will give, roughly and without decoding the photo. Null if unchanged. */
export function estimateVotedOutline(photo: Size, packedCutout: Buffer, neighbours: Path[]) {
  const cutout = unpackCutout(packedCutout);
  const probability = voteOnComponents(photo, cutout, neighbours);
  if (!probability) return null;
  const [path = []] = tracePaths(extractSilhouette(probability), 127.5);
  const revised = mapPoints(regionToPhoto(probability, cutout.region, photo), path);
  return keepsMostOfCar(revised, cutout) ? revised : null;
}
