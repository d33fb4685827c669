import { threaded } from '../threads/index.ts';
import type { FramePoint } from './follow.ts';
import { readFrames, type SpinFrames } from './frames.ts';

export type { SpinFrames };

const reconstruction = threaded<typeof import('./reconstruct.ts')>(
  new URL('./reconstruct.ts', import.meta.url),
);
const follower = threaded<typeof import('./follow.ts')>(new URL('./follow.ts', import.meta.url));

/**
 * Every frame's camera and the car's surface, encoded for `followPoints` and `makeVideo`.
 *
 * Optical flow alone follows the reflections in glossy paint, and loses the nose, which moves farthest. A rigid 3D
 * model does neither.
 */
export const measureMotion = async (spin: SpinFrames): Promise<Buffer> =>
  reconstruction.reconstructCar(await readFrames(spin), spin.width / spin.height);

/** For each anchor, its position in every frame that sees it, its own included, in lap order. */
export const followPoints = (motion: Buffer, anchors: FramePoint[]): Promise<FramePoint[][]> =>
  follower.followAnchors(motion, anchors);
