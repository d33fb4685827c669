import { invert, type Size } from '@lotlap/domain/geometry';
import type { Photo } from '../intake/photo.ts';
import { chain, mapPoints } from '../raster/affine.ts';
import { areaOf, boundsOf, fillPaths, type Path, tracePaths } from '../raster/paths.ts';
import { distanceTo, maskWhere, meanOver, piecesOf } from '../raster/regions.ts';
import { detailOf, outlineOf, regionToPhoto } from '../cutout/outline.ts';
import type { Cutout } from '../cutout/stored.ts';
import { toStandard } from './shape.ts';

// The smallest piece that the neighbours can judge, as a share of the car's area. A roof hardly changes from
// frame to frame, while a wheel or a mirror moves by its own width.
const MIN_ROOF_DISPUTE = 0.0003;
const MIN_DISPUTE = 0.03;
/** A vote that would leave less of the outline than this says more about the neighbours than about this frame. */
const MIN_KEPT = 0.7;

/** The neighbours laid over a candidate outline: how many cover each pixel, from 0 to 255, and how well they fit. */
function votesOver(candidate: Path, neighbours: Path[], grid: Size) {
  const covered = fillPaths([candidate], grid).data;
  const [before, after] = neighbours.map(
    (path) => fillPaths([mapPoints(chain(toStandard(path), invert(toStandard(candidate))), path)], grid).data,
  );
  const votes = new Uint8Array(covered.length);
  let [both, either] = [0, 1];
  for (let i = 0; i < votes.length; i++) {
    votes[i] = (before![i]! + after![i]!) / 2;
    both += Math.min(votes[i]!, covered[i]!);
    either += Math.max(votes[i]!, covered[i]!);
  }
  return { covered, votes, fit: both / either };
}

/**
 * The outline after neighbouring frames have voted on each piece that the models are unsure of. They only
 * choose between the models' own edges, so a part that both models are sure of is never cut off or invented.
 */
export async function reconsidered(
  photo: Photo,
  { paths, region, finder, cutter }: Cutout,
  neighbours: Path[],
) {
  const toGrid = invert(regionToPhoto(cutter, region, photo));
  const [traced, ...others] = [paths[0]!, ...neighbours].map((path) => mapPoints(toGrid, path));
  const [agreed = traced!] = tracePaths(
    maskWhere(cutter, (i) => Math.min(finder.data[i]!, cutter.data[i]!) > 127),
    0.5,
  );
  // Neighbours scaled to an outline that has taken in scenery would cover the scenery too.
  const [overTraced, overAgreed] = [traced!, agreed].map((candidate) => votesOver(candidate, others, cutter));
  const isAgreedLikelier = overAgreed!.fit > overTraced!.fit && areaOf(agreed) > MIN_KEPT * areaOf(traced!);
  const { votes } = isAgreedLikelier ? overAgreed! : overTraced!;
  const own = overTraced!.covered;
  const area = areaOf(traced!);
  const box = boundsOf(traced!);
  const roofEnd = (box.y + 0.12 * box.height) * cutter.width;
  const data = Uint8Array.from(cutter.data);
  let isChanged = false;

  for (const isKept of [true, false]) {
    const isDoubted = (i: number) =>
      isKept
        ? Math.min(finder.data[i]!, cutter.data[i]!) < 160
        : Math.max(finder.data[i]!, cutter.data[i]!) > 60;
    const doubted = maskWhere(cutter, (i) => own[i]! > 127 === isKept && isDoubted(i));
    // The models always differ by a sliver along the edge, which would join every piece into one.
    const depth = distanceTo(doubted, 0);
    const overruled = maskWhere(cutter, () => false);
    for (const { pixels } of piecesOf(maskWhere(cutter, (i) => depth[i]! > 3))) {
      const support = meanOver(votes, pixels) / 255;
      const least = isKept && pixels.every((i) => i < roofEnd) ? MIN_ROOF_DISPUTE : MIN_DISPUTE;
      if (pixels.length < least * area || (isKept ? support > 0.3 : support < 0.7)) continue;
      for (const i of pixels) overruled.data[i] = 1;
      isChanged = true;
    }
    distanceTo(overruled, 1).forEach((distance, i) => {
      if (distance <= 5) data[i] = isKept ? 0 : 255;
    });
  }
  if (!isChanged) return paths;
  const settled = { ...cutter, data };
  const outline = outlineOf(
    { finder: settled, cutter: settled },
    await detailOf(photo, region),
    region,
    photo,
  );
  return areaOf(outline[0] ?? []) > MIN_KEPT * areaOf(paths[0]!) ? outline : paths;
}
