import { threaded } from '../threads/index.ts';
import { writeMotion } from './record.ts';
import { forEachFrame, type SpinFrames, thumbnailsOf } from './thumbnails.ts';
import type { Sighting } from './tracks.ts';

export type { SpinFrames };

const measuring = threaded<typeof import('./measure.ts')>(new URL('./measure.ts', import.meta.url));
const following = threaded<typeof import('./follow.ts')>(new URL('./follow.ts', import.meta.url));

/**
 * How the car moves from each frame to the next, for `followPoints` and `makeVideo`.
 *
 * Optical flow alone follows the reflections in glossy paint, and loses the nose, which moves farthest. So the
 * cameras are found first, roughly from the outlines and then exactly from tracked details. With the masks they
 * give the car's hull, and the pictures only correct the flow that the hull would have.
 */
export async function measureMotion(spin: SpinFrames): Promise<Buffer> {
  const lap = await thumbnailsOf(spin);
  // An imported lap may run either way round.
  const [clockwise, reversed] = await Promise.all([
    measuring.estimateViewpoints(lap, 1),
    measuring.estimateViewpoints(lap, -1),
  ]);
  const estimates = (reversed.score > clockwise.score ? reversed : clockwise).viewpoints;
  const matches = await forEachFrame(spin, (index) => measuring.matchRoughly(lap, estimates, index));
  return writeMotion({ viewpoints: await measuring.settleViewpoints(lap, estimates, matches), matches });
}

/** Where each point shows, in fractions of the picture, in every frame that sees it, its own included. */
export const followPoints = (motion: Buffer, anchors: Sighting[]): Promise<Sighting[][]> =>
  following.follow(motion, anchors);
