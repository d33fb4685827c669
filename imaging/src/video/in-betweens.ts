import type { Size } from '@lotlap/domain/geometry';
import sharp from 'sharp';
import type { Pose } from '../motion/camera.ts';
import { type EncodedFrame, getWorkingSize, toGrid } from '../motion/frames.ts';
import type { Volume } from '../motion/volume.ts';
import { times } from '../raster/numbers.ts';
import { fromPlane, type Plane, type Rgb, toRgb } from '../raster/picture.ts';
import { paintBackdrop } from './backdrop.ts';
import { estimateFlow, type FlowFrame } from './flow/index.ts';
import { paintFrames, type WarpSource } from './paint.ts';
import { buildWarpMap } from './warp-map.ts';
import { allocateYuv, getPlanes, toYuv } from './yuv.ts';

type DecodedFrame = FlowFrame & WarpSource;

async function decodeAlpha(mask: Buffer): Promise<Plane> {
  const { data, info } = await sharp(mask).toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Decodes `image` for painting at `size`, and with `mask` for estimating flow. */
export async function decodeFrame(
  { image, mask }: EncodedFrame,
  pose: Pose,
  size: Size,
  hasBackdrop: boolean,
): Promise<DecodedFrame> {
  const { data } = await toRgb(sharp(image).resize({ ...size, fit: 'fill' }));
  const yuv = toYuv(data, size);
  const workingSize = getWorkingSize(pose.aspect, 1);
  return {
    pose,
    yuv,
    alpha: hasBackdrop ? await decodeAlpha(mask) : null,
    luma: await toGrid(fromPlane(getPlanes(yuv, size)[0]), workingSize),
    mask: await toGrid(sharp(mask), workingSize),
  };
}

type Step = { frames: [DecodedFrame, DecodedFrame]; isVerified: boolean; pictureCount: number };
type Scene = { surface: Volume; size: Size; backdrop: Rgb | null };

/** Evenly spaced pictures from the first frame, which is included, to the second, which is not. */
export function paintInBetweens(
  { frames, isVerified, pictureCount }: Step,
  { surface, size, backdrop }: Scene,
) {
  const [first, second] = frames;
  const flow = estimateFlow(frames, surface, { isVerified, hasBackdrop: backdrop !== null });
  return times(pictureCount, (index) => {
    if (index === 0) return first.yuv;
    const warpMap = buildWarpMap(flow, index / pictureCount);
    const picture = backdrop
      ? paintBackdrop(backdrop, warpMap, [first.mask, second.mask])
      : allocateYuv(size);
    paintFrames(picture, frames, size, warpMap);
    return picture;
  });
}
