import type { Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { median, quantile, times } from '../raster/numbers.ts';
import { areaOf, boundsOf, fillPaths, type Path, respaced } from '../raster/paths.ts';
import { getLuma, narrowed, type Rgb, stretched, toRgb } from '../raster/picture.ts';
import { FORMAT_VERSION, type FrameFacts, storePath } from './facts.ts';

/** Every car is measured at this size, the square root of its area, so that frames can be compared. */
const CAR_SIZE_PX = 360;
/** One pixel in this many is measured. */
const SAMPLE_STRIDE = 23;

const medianColour = ({ data }: Rgb, pixels: number[]) =>
  times(3, (c) => median(pixels.map((i) => data[i * 3 + c]!)));

/** A sharp edge makes its whole step in one pixel. A shaken photo is soft in one direction only. */
function measureSharpness({ data, width, height }: Rgb, pixels: number[]) {
  const measureStrongStep = (offset: number) => {
    const steps = pixels.map((i) =>
      i + offset < width * height ? Math.abs(getLuma(data, i + offset) - getLuma(data, i)) : 0,
    );
    return quantile(steps, 0.99);
  };
  const offsets = [1, width, width + 1, width - 1];
  return Math.min(
    ...offsets.map((offset) => measureStrongStep(offset) / (measureStrongStep(6 * offset) || 1)),
  );
}

export async function describeFrame(
  photo: Size,
  preview: Photo,
  outline: Path | undefined,
  confidence: number,
): Promise<FrameFacts> {
  const frame = { version: FORMAT_VERSION, width: photo.width, height: photo.height } as const;
  if (!outline) return { ...frame, car: null, ground: null };

  const carSize = Math.sqrt(areaOf(outline) * preview.width * preview.height);
  const picture = await toRgb(
    stretched(openPhoto(preview), narrowed(preview, Math.round((preview.width * CAR_SIZE_PX) / carSize))),
  );
  const path = mapPoints(toPixels(picture), outline);
  const box = boundsOf(path);
  const mask = fillPaths([path], picture).data;
  const car: number[] = [];
  const ground: number[] = [];
  for (let i = 0; i < mask.length; i += SAMPLE_STRIDE) {
    if (mask[i]) car.push(i);
    else if (i / picture.width > box.y + 0.7 * box.height) ground.push(i);
  }
  if (car.length === 0) return { ...frame, car: null, ground: null };
  return {
    ...frame,
    car: {
      outline: storePath(mapPoints(toFractions(picture), respaced(path, Math.sqrt(areaOf(path)) / 45))),
      confidence,
      sharpness: measureSharpness(picture, car),
      paint: medianColour(picture, car),
    },
    ground: ground.length > 100 ? medianColour(picture, ground) : null,
  };
}
