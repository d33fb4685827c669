import type { Size } from '@lotlap/domain/geometry';
import sharp from 'sharp';
import type { Pose } from '../motion/camera.ts';
import { type EncodedFrame, getWorkingSize, toGrid } from '../motion/frames.ts';
import type { Volume } from '../motion/volume.ts';
import { times } from '../raster/numbers.ts';
import { fromPlane, toRgb } from '../raster/picture.ts';
import { estimateFlow, type FlowFrame } from './flow/index.ts';
import { paintPicture } from './paint.ts';
import { buildWarpMap } from './warp-map.ts';
import { getPlanes, toYuv } from './yuv.ts';

type DecodedFrame = FlowFrame & { yuv: Uint8Array };

/** Decodes `image` for painting at `size`, and with `mask` for estimating flow. */
export async function decodeFrame(
  { image, mask }: EncodedFrame,
  pose: Pose,
  size: Size,
): Promise<DecodedFrame> {
  const { data } = await toRgb(sharp(image).resize({ ...size, fit: 'fill' }));
  const yuv = toYuv(data, size);
  const workingSize = getWorkingSize(pose.aspect, 1);
  return {
    pose,
    yuv,
    luma: await toGrid(fromPlane(getPlanes(yuv, size)[0]), workingSize),
    mask: await toGrid(sharp(mask), workingSize),
  };
}

type Step = { frames: [DecodedFrame, DecodedFrame]; isVerified: boolean; pictureCount: number };

/** Evenly spaced pictures from the first frame, which is included, to the second, which is not. */
export function paintInBetweens({ frames, isVerified, pictureCount }: Step, surface: Volume, size: Size) {
  const [first, second] = frames;
  const flow = estimateFlow(frames, surface, isVerified);
  return times(pictureCount, (index) =>
    index === 0
      ? first.yuv
      : paintPicture(first.yuv, second.yuv, size, buildWarpMap(flow, index / pictureCount)),
  );
}
