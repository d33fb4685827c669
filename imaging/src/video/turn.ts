import type { Size } from '@lotlap/domain/geometry';
import sharp from 'sharp';
import type { SpinFrames } from '../motion/frames.ts';
import { decodeMotion } from '../motion/record.ts';
import { shared, stretched, toRgb } from '../raster/picture.ts';
import { THREAD_COUNT, threaded } from '../threads/index.ts';

const LARGE_WIDTH_PX = 1920;

const painter = threaded<typeof import('./in-betweens.ts')>(new URL('./in-betweens.ts', import.meta.url));

/**
 * The YUV 4:2:0 pictures of one turn, from frame 0. The step from frame i to the next yields `pictureCounts[i]`
 * pictures, of which the first is the frame itself. Only a few steps are in memory at a time.
 */
export async function* renderTurn(spin: SpinFrames, motion: Buffer, size: Size, pictureCounts: number[]) {
  const { poses, verifiedSteps, surface } = decodeMotion(motion);
  const readImage = size.width > LARGE_WIDTH_PX ? spin.master : spin.large;
  const encodedBackdrop = await spin.backdrop();
  const backdrop = encodedBackdrop && shared(await toRgb(stretched(sharp(encodedBackdrop), size)));
  const loadFrame = async (index: number) =>
    painter.decodeFrame(
      { image: await readImage(index), mask: await spin.mask(index) },
      poses[index]!,
      size,
      backdrop !== null,
    );

  // One step of 12 MP pictures holds about 100 MB.
  const maxPendingSteps = size.width > LARGE_WIDTH_PX ? 1 : THREAD_COUNT;
  const pendingSteps: Promise<Uint8Array[]>[] = [];
  let first = loadFrame(0);
  for (const [index, pictureCount] of pictureCounts.entries()) {
    const second = loadFrame((index + 1) % spin.count);
    const isVerified = verifiedSteps[index]!;
    const step = Promise.all([first, second]).then((frames) =>
      painter.paintInBetweens({ frames, isVerified, pictureCount }, { surface, size, backdrop }),
    );
    // A rejection is thrown when its step is awaited, and must not count as unhandled before then.
    step.catch(() => {});
    pendingSteps.push(step);
    first = second;
    if (pendingSteps.length > maxPendingSteps) yield* await pendingSteps.shift()!;
  }
  for (const step of pendingSteps) yield* await step;
}
