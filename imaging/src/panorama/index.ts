import type { Size } from '@lotlap/domain/geometry';
import type { Band } from '@lotlap/domain/panorama';
import { readPhoto } from '../intake/index.ts';
import { mean, sum, times } from '../raster/numbers.ts';
import { fromRgb, sharedBytes } from '../raster/picture.ts';
import { gapsOf } from './adjust.ts';
import { type Angles, nextOf, placeFrames, steps } from './place.ts';
import { densityOf } from './sector.ts';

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

/** Gains that undo each step in brightness round the ring, and leave the average exposure as it was. */
function evenGains(brighter: number[][]) {
  const channels = times(3, (c) => {
    const rises = brighter.map((step) => step[c]!);
    const levels = rises.map((_, i) => sum(rises.slice(0, i)) - i * mean(rises));
    return levels.map((level) => Math.exp(mean(levels) - level));
  });
  return brighter.map((_, i) => channels.map((gains) => gains[i]!));
}

const refused = (frames: { index: number }[]): Stitched => ({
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
  const strays = ring.filter((frame, i) => {
    const sides = [ring.at(i - 1)!, frame];
    return (
      sides.every(({ matches }) => matches.length === 0) &&
      (!frame.isSensed || sides.some(({ clashes }) => clashes))
    );
  });
  if (strays.length > 0) return refused(strays);
  const overtaken = ring.filter(({ camera }, i) => nextOf(ring, i).camera.yaw <= camera.yaw);
  if (overtaken.length > 0) return refused(overtaken);

  const shots = ring.map(({ picture, camera }) => ({ picture, camera }));
  const plans = await Promise.all(
    shots.map((shot, i) =>
      steps.planSector(
        [shot, nextOf(shots, i)],
        gapsOf(shot.camera, nextOf(shots, i).camera, ring[i]!.matches),
      ),
    ),
  );
  const gains = evenGains(plans.map(({ brighter }) => brighter));
  const gainsAt = (i: number) => [gains[i]!, gains[(i + 1) % ring.length]!];
  const seams = await Promise.all(plans.map(({ sector }, i) => steps.cutSeam(sector, gainsAt(i))));

  const band = {
    topDeg: -Math.max(...seams.map(({ top }) => top)),
    bottomDeg: -Math.min(...seams.map(({ bottom }) => bottom)),
  };
  if (band.topDeg - band.bottomDeg < MIN_BAND_DEG) {
    const heights = seams.map(({ top, bottom }) => bottom - top);
    const tooLow = Math.max(MIN_BAND_DEG, Math.min(...heights));
    return refused(ring.filter((_, i) => Math.min(heights.at(i - 1)!, heights[i]!) <= tooLow));
  }

  const width = WIDTHS_PX.find((enough) => enough >= 0.8 * 360 * densityOf(shots[0]!)) ?? WIDTHS_PX.at(-1)!;
  const canvas = { width, height: width / 2, data: sharedBytes((3 * width * width) / 2) };
  await Promise.all(
    plans.map(({ sector }, i) => steps.paintSector(canvas, sector, seams[i]!, gainsAt(i), band)),
  );
  const data = await fromRgb(canvas).jpeg({ quality: 90, optimiseCoding: false }).toBuffer();
  return { unplaced: [], picture: { ...canvas, data, band } };
}
