import type { Size } from '@lotlap/domain/geometry';
import { mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { median, quantile, times } from '../raster/numbers.ts';
import { areaOf, boundsOf, fillPaths, type Path, respaced } from '../raster/paths.ts';
import { fromRgb, lumaOf, narrowed, type Rgb, stretched, toRgb } from '../raster/picture.ts';
import { FORMAT_VERSION, type FrameFacts, storePath } from './facts.ts';

/** Every car is measured at this size, the square root of its area, so that frames can be compared. */
const CAR_SIZE_PX = 360;

const medianColour = ({ data }: Rgb, pixels: number[]) =>
  times(3, (c) => median(pixels.map((i) => data[i * 3 + c]!)));

/** A sharp edge makes its whole step in one pixel. A shaken photo is soft in one direction only. */
function sharpnessOf(picture: Rgb, pixels: number[]) {
  const { data, width } = lumaOf(picture);
  const boldest = (apart: number) =>
    quantile(
      pixels.map((i) => Math.abs((data[i + apart] ?? data[i]!) - data[i]!)),
      0.99,
    );
  return Math.min(
    ...[1, width, width + 1, width - 1].map((step) => boldest(step) / (boldest(6 * step) || 1)),
  );
}

export async function describeFrame(
  photo: Size,
  preview: Rgb,
  outline: Path | undefined,
  confidence: number,
): Promise<FrameFacts> {
  const frame = { version: FORMAT_VERSION, width: photo.width, height: photo.height } as const;
  if (!outline) return { ...frame, car: null, ground: null };

  const carSize = Math.sqrt(areaOf(outline) * preview.width * preview.height);
  const picture = await toRgb(
    stretched(fromRgb(preview), narrowed(preview, Math.round((preview.width * CAR_SIZE_PX) / carSize))),
  );
  const path = mapPoints(toPixels(picture), outline);
  const box = boundsOf(path);
  const mask = fillPaths([path], picture).data;
  const car: number[] = [];
  const ground: number[] = [];
  for (let i = 0; i < mask.length; i += 13) {
    if (mask[i]) car.push(i);
    else if (i / picture.width > box.y + 0.7 * box.height) ground.push(i);
  }
  if (car.length === 0) return { ...frame, car: null, ground: null };
  return {
    ...frame,
    car: {
      outline: storePath(mapPoints(toFractions(picture), respaced(path, Math.sqrt(areaOf(path)) / 45))),
      confidence,
      sharpness: sharpnessOf(picture, car),
      paint: medianColour(picture, car),
    },
    ground: ground.length > 100 ? medianColour(picture, ground) : null,
  };
}
