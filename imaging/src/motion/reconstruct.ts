import sharp from 'sharp';
import { times } from '../raster/numbers.ts';
import { adjustBundle } from './bundle-adjustment.ts';
import { Camera, type Pose } from './camera.ts';
import { type EncodedFrame, getWorkingSize, toGrid } from './frames.ts';
import { type Grid, halveGrid } from './grid.ts';
import { buildHull, getOutlineDistance } from './hull.ts';
import { estimatePoses } from './initial-poses.ts';
import { encodeMotion } from './record.ts';
import { fitSurface } from './surface.ts';
import { findTracks, type Track, type TrackingOptions } from './tracks.ts';

type Pass = TrackingOptions & { level: number; tolerancesPx: number[] };

/** From coarse to fine. Each pass tracks features at one pyramid level, and then adjusts the cameras to them. */
const PASSES: [Pass, ...Pass[]] = [
  { level: 2, blockSize: 6, searchRange: { x: 10, y: 4 }, tolerancesPx: [8, 4, 2, 1] },
  { level: 1, blockSize: 10, searchRange: { x: 8, y: 3 }, tolerancesPx: [4, 2, 1, 0.5] },
  { level: 0, blockSize: 12, searchRange: { x: 5, y: 1 }, tolerancesPx: [2, 0.8, 0.4] },
];
/** While the cameras are only estimates, more of the masks may disagree about the hull. */
const COARSE_HULL = { voxelSize: 0.03, outlierFraction: 0.07 };
const FINAL_HULL = { voxelSize: 0.0125, outlierFraction: 0.03 };
/** How many frames are tracked to tell which way the lap runs. */
const DIRECTION_SAMPLE_COUNT = 6;
/** Fewer inlier tracks than this can join two wrong poses by chance. */
const MIN_TRACKS_PER_STEP = 20;

function verifySteps(inliers: Track[], frameCount: number) {
  const trackFrames = inliers.map(({ observations }) => observations.map(({ frameIndex }) => frameIndex));
  return times(frameCount, (index) => {
    const next = (index + 1) % frameCount;
    return (
      trackFrames.filter((frames) => frames.includes(index) && frames.includes(next)).length >=
      MIN_TRACKS_PER_STEP
    );
  });
}

/** Recovers the cameras and the car's surface from one lap, and returns them encoded. */
export async function reconstructCar(frames: EncodedFrame[], aspect: number): Promise<Buffer> {
  const masks: Grid[] = [];
  const pyramids: Grid[][] = [];
  for (const { image, mask } of frames) {
    masks.push(await toGrid(sharp(mask), getWorkingSize(aspect, 1)));
    const full = await toGrid(sharp(image), getWorkingSize(aspect));
    const half = halveGrid(full);
    pyramids.push([full, half, halveGrid(half)]);
  }
  const outlineDistances = masks.map(getOutlineDistance);

  function trackLap(poses: Pose[], pass: Pass) {
    const views = poses.map((pose, index) => ({
      camera: new Camera(pose),
      image: pyramids[index]![pass.level]!,
      outlineDistance: outlineDistances[index]!,
    }));
    return findTracks(views, buildHull(views, COARSE_HULL), pass);
  }

  // An imported lap may run either way. The outlines fit both, but features track well only in the right one.
  const frameStride = Math.ceil(frames.length / DIRECTION_SAMPLE_COUNT);
  const countObservations = (poses: Pose[]) =>
    trackLap(poses, { ...PASSES[0], frameStride }).flatMap(({ observations }) => observations).length;
  const [clockwise, reversed] = [estimatePoses(masks, 1), estimatePoses(masks, -1)];
  const priors = countObservations(reversed) > countObservations(clockwise) ? reversed : clockwise;

  let poses = priors;
  let inliers: Track[] = [];
  for (const pass of PASSES)
    ({ poses, inliers } = adjustBundle(poses, priors, trackLap(poses, pass), pass.tolerancesPx));

  const silhouettes = poses.map((pose, index) => ({
    camera: new Camera(pose),
    outlineDistance: outlineDistances[index]!,
  }));
  return encodeMotion({
    poses,
    verifiedSteps: verifySteps(inliers, frames.length),
    surface: fitSurface(buildHull(silhouettes, FINAL_HULL), inliers),
  });
}
