import { invert } from '@lotlap/domain/geometry';
import type { Photo } from '../intake/photo.ts';
import { mapPoints } from '../raster/affine.ts';
import { areaOf, boundsOf, fillPaths, type Path } from '../raster/paths.ts';
import { distanceTo, maskWhere, meanOver, piecesOf } from '../raster/regions.ts';
import { detailOf, outlineOf, regionToPhoto } from './outline.ts';
import type { Cutout } from './stored.ts';

// The smallest piece that the neighbours can judge, as a share of the car's area. A roof hardly changes from
// frame to frame, while a wheel or a mirror moves by its own width.
const MIN_ROOF_DISPUTE = 0.0003;
const MIN_DISPUTE = 0.03;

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
  const [own, before, after] = [paths[0]!, ...neighbours].map(
    (path) => fillPaths([mapPoints(toGrid, path)], cutter).data,
  );
  const area = areaOf(mapPoints(toGrid, paths[0]!));
  const box = boundsOf(mapPoints(toGrid, paths[0]!));
  const roofEnd = (box.y + 0.12 * box.height) * cutter.width;
  const votes = before!.map((cover, i) => (cover + after![i]!) / 2);
  const data = Uint8Array.from(cutter.data);
  let isChanged = false;

  for (const isKept of [true, false]) {
    const isDoubted = (i: number) =>
      isKept
        ? Math.min(finder.data[i]!, cutter.data[i]!) < 160
        : Math.max(finder.data[i]!, cutter.data[i]!) > 60;
    const doubted = maskWhere(cutter, (i) => own![i]! > 127 === isKept && isDoubted(i));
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
  return outline.length > 0 ? outline : paths;
}
