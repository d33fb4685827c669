import type { Size } from '@lotlap/domain/geometry';
import { readMotion } from '../motion/record.ts';
import { type SpinFrames, thumbnailsOf } from '../motion/thumbnails.ts';
import { THREAD_COUNT, threaded } from '../threads/index.ts';

export const TURN_SECONDS = 6;
const LARGE_WIDTH_PX = 1920;

const painter = threaded<typeof import('./paint.ts')>(new URL('./paint.ts', import.meta.url));

/** Evenly spaced 4:2:0 pictures of one turn, from frame 0. Only a few steps are in memory at a time. */
export async function* picturesOfTurn(spin: SpinFrames, motion: Buffer, size: Size, count: number) {
  const { viewpoints } = readMotion(motion);
  const lap = await thumbnailsOf(spin);
  const places = Array.from({ length: count }, (_, picture) => (picture * spin.count) / count);
  const decode = async (index: number) =>
    painter.decodeFrame(
      await spin[size.width > LARGE_WIDTH_PX ? 'master' : 'large'](index % spin.count),
      size,
    );

  const underway: Promise<Uint8Array[]>[] = [];
  let first = decode(0);
  for (const index of lap.keys()) {
    const second = decode(index + 1);
    const shares = places.filter((place) => Math.floor(place) === index).map((place) => place - index);
    const painting = Promise.all([first, second]).then((frames) =>
      painter.inBetweens([lap, viewpoints, index], ...frames, size, shares),
    );
    // A failure is thrown when its turn comes, and must not count as unhandled before then.
    painting.catch(() => {});
    underway.push(painting);
    first = second;
    if (underway.length > THREAD_COUNT) yield* await underway.shift()!;
  }
  for (const painting of underway) yield* await painting;
}
