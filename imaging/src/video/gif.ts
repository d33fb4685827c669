import sharp from 'sharp';
import type { SpinFrames } from '../motion/index.ts';
import { TURN_SECONDS } from './timing.ts';

const MAX_WIDTH_PX = 720;
const MAX_FRAMES = 36;
const MAX_BYTES = 5_000_000;

async function encodeGif(pictures: Buffer[], width: number, height: number) {
  const frames = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(width, height, { fit: 'fill' }).raw().toBuffer()),
  );
  // A GIF counts in hundredths of a second, so the delays differ to add up exactly.
  const getStartMs = (frame: number) => 10 * Math.round((frame * TURN_SECONDS * 100) / frames.length);
  const delay = frames.map((_, frame) => getStartMs(frame + 1) - getStartMs(frame));
  return sharp(Buffer.concat(frames), {
    raw: { width, height: height * frames.length, channels: 3, pageHeight: height },
  })
    .gif({ delay, loop: 0, effort: 4, dither: 1, keepDuplicateFrames: true })
    .toBuffer();
}

/** One looping turn. A busy background makes it narrower, rather than larger or banded. */
export async function makeGif(spin: SpinFrames): Promise<Buffer> {
  const count = Math.min(spin.count, MAX_FRAMES);
  const pictures = await Promise.all(
    Array.from({ length: count }, (_, frame) => spin.large(Math.floor((frame * spin.count) / count))),
  );
  for (let width = Math.min(spin.width, MAX_WIDTH_PX); ;) {
    const gif = await encodeGif(pictures, width, Math.round((width * spin.height) / spin.width));
    if (gif.length < MAX_BYTES) return gif;
    width = Math.floor(width * 0.96 * Math.sqrt(MAX_BYTES / gif.length));
  }
}
