import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Size } from '@lotlap/domain/geometry';
import type { VideoResolution } from '@lotlap/domain/render';
import type { SpinFrames } from '../motion/index.ts';
import { decodeMotion } from '../motion/record.ts';
import { allocatePictures, TURN_SECONDS } from './timing.ts';
import { renderTurn } from './turn.ts';

const FRAMES_PER_SECOND = 30;
const PICTURE_COUNT = TURN_SECONDS * FRAMES_PER_SECOND;

/** The video fits inside the screen of that name, which keeps it within the H.264 level that decoders have for it. */
const SCREENS: Record<VideoResolution, Size> = {
  HD: { width: 1920, height: 1080 },
  '4K': { width: 3840, height: 2160 },
  '8K': { width: 7680, height: 4320 },
};

export function getVideoSize(picture: Size, resolution: VideoResolution): Size {
  const screen = SCREENS[resolution];
  const scale = Math.min(screen.width / picture.width, screen.height / picture.height);
  const scaleToEven = (side: number) => 2 * Math.round((side * scale) / 2);
  return { width: scaleToEven(picture.width), height: scaleToEven(picture.height) };
}

export const H264_OPTIONS =
  '-c:v libx264 -preset superfast -crf 21 -pix_fmt yuv420p -movflags +faststart'.split(' ');
const COLOUR_TAGS = '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv'.split(
  ' ',
);

type VideoOptions = {
  spin: SpinFrames;
  motion: Buffer;
  resolution: VideoResolution;
  ffmpeg: string;
  outPath: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
};

/** One turn as H.264. Its last picture leads into its first, so it loops. */
export async function makeVideo({
  spin,
  motion,
  resolution,
  ffmpeg,
  outPath,
  signal,
  onProgress,
}: VideoOptions) {
  const bearings = decodeMotion(motion).poses.map(({ bearing }) => bearing);
  const pictureCounts = allocatePictures(bearings, PICTURE_COUNT);
  const size = getVideoSize(spin, resolution);
  // In-betweens are painted no larger than the photos, and ffmpeg enlarges them.
  const painted = size.width > spin.width ? { width: spin.width, height: spin.height } : size;
  const args = [
    `-v error -y -f rawvideo -pix_fmt yuv420p -r ${FRAMES_PER_SECOND} -s ${painted.width}x${painted.height}`.split(
      ' ',
    ),
    [...COLOUR_TAGS, '-i', '-', '-s', `${size.width}x${size.height}`],
    // With zerolatency the encoder's threads share one picture, instead of each buffering its own.
    [...H264_OPTIONS, ...COLOUR_TAGS, '-threads', '4', '-tune', 'zerolatency', '-f', 'mp4', outPath],
  ];
  const encoding = promisify(execFile)(ffmpeg, args.flat(), { signal, killSignal: 'SIGKILL' });

  async function* renderWithProgress() {
    let renderedCount = 0;
    for await (const picture of renderTurn(spin, motion, painted, pictureCounts)) {
      yield picture;
      onProgress(++renderedCount / PICTURE_COUNT);
    }
  }

  // When ffmpeg fails, its own message says more than the broken pipe does.
  for (const outcome of await Promise.allSettled([
    encoding,
    pipeline(renderWithProgress, encoding.child.stdin!, { signal }),
  ])) {
    if (outcome.status === 'fulfilled') continue;
    const stderr = (outcome.reason as { stderr?: string }).stderr?.trim();
    throw stderr ? new Error(`ffmpeg failed: ${stderr}`) : outcome.reason;
  }
}
