import type { Size } from '@lotlap/domain/geometry';
import type { Band } from '@lotlap/domain/panorama';
import { readPhoto } from '../intake/index.ts';
import { fromRgb, sharedBytes } from '../raster/picture.ts';
import { getResiduals } from './adjust.ts';
import { solveGains } from './exposure.ts';
import { type Angles, getNext, placeFrames, steps } from './place.ts';
import { getDensity } from './sector.ts';

export type CabinFrame = Angles & { photo: Buffer };

type Stitched = {
  /** Indexes of the frames to retake. */
  unplaced: number[];
  /** A whole 2:1 JPEG, black outside the band, with the first frame at its centre. Null if any is unplaced. */
  picture: null | (Size & { data: Buffer; band: Band });
};

const WIDTHS_PX = [2048, 4096, 8192];
const MIN_FRAMES = 3;
const MIN_BAND_DEG = 15;

const refuseFrames = (frames: { index: number }[]): Stitched => ({
  unplaced: frames.map(({ index }) => index).sort((a, b) => a - b),
  picture: null,
});

/** Joins one ring of photos, shot from one spot in either direction. */
export async function stitchPanorama(frames: CabinFrame[]): Promise<Stitched> {
  if (frames.length < MIN_FRAMES) return { unplaced: [...frames.keys()], picture: null };
  const ring = await placeFrames(
    await Promise.all(
      frames.map(async ({ photo, ...angles }) => ({
        ...angles,
        ...(await steps.loadFrame(await readPhoto(photo))),
      })),
    ),
  );

  // A blank frame matches nothing either, but its sensor can place it, and no seam shows on a blank.
  const unmatched = ring.filter((frame, i) => {
    const sides = [ring.at(i - 1)!, frame];
    return (
      sides.every(({ matches }) => matches.length === 0) &&
      (!frame.isSensed || sides.some(({ clashes }) => clashes))
    );
  });
  if (unmatched.length > 0) return refuseFrames(unmatched);
  const outOfOrder = ring.filter(({ camera }, i) => getNext(ring, i).camera.yaw <= camera.yaw);
  if (outOfOrder.length > 0) return refuseFrames(outOfOrder);

  const shots = ring.map(({ picture, camera }) => ({ picture, camera }));
  const sectors = await Promise.all(
    shots.map((shot, i) =>
      steps.makeSector(
        [shot, getNext(shots, i)],
        getResiduals(shot.camera, getNext(shots, i).camera, ring[i]!.matches),
      ),
    ),
  );
  const gains = solveGains(await Promise.all(sectors.map((sector) => steps.measureExposureRatios(sector))));
  const getSectorGains = (i: number) => [gains[i]!, gains[(i + 1) % ring.length]!];
  const seams = await Promise.all(sectors.map((sector, i) => steps.cutSeam(sector, getSectorGains(i))));

  const band = {
    topDeg: -Math.max(...seams.map(({ top }) => top)),
    bottomDeg: -Math.min(...seams.map(({ bottom }) => bottom)),
  };
  if (band.topDeg - band.bottomDeg < MIN_BAND_DEG) {
    const heights = seams.map(({ top, bottom }) => bottom - top);
    const tooLow = Math.max(MIN_BAND_DEG, Math.min(...heights));
    return refuseFrames(ring.filter((_, i) => Math.min(heights.at(i - 1)!, heights[i]!) <= tooLow));
  }

  const width = WIDTHS_PX.find((enough) => enough >= 0.8 * 360 * getDensity(shots[0]!)) ?? WIDTHS_PX.at(-1)!;
  const canvas = { width, height: width / 2, data: sharedBytes((3 * width * width) / 2) };
  await Promise.all(seams.map((seam, i) => steps.paintSector(canvas, seam, getSectorGains(i), band)));
  const data = await fromRgb(canvas).jpeg({ quality: 90, optimiseCoding: false }).toBuffer();
  return { unplaced: [], picture: { ...canvas, data, band } };
}
