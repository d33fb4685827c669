import type { Rect, Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { regionAround } from '../raster/paths.ts';
import { shared, stretched, toRgb } from '../raster/picture.ts';
import { UNCROPPED } from './lap.ts';

/** Of the height that a tall backdrop loses, this share goes from the top, so that its floor stays. */
const TRIM_ABOVE = 0.75;

/** Covers the uncropped picture without stretching, and is then cropped with the car. */
export async function fitBackdrop(backdrop: Photo, size: Size, chosen: Rect | null) {
  const crop = chosen ?? UNCROPPED;
  const aspect = size.width / crop.width / (size.height / crop.height);
  const width = Math.min(backdrop.width, backdrop.height * aspect);
  const height = width / aspect;
  const shown = {
    x: (backdrop.width - width) / 2 + crop.x * width,
    y: (backdrop.height - height) * TRIM_ABOVE + crop.y * height,
    width: crop.width * width,
    height: crop.height * height,
  };
  return shared(await toRgb(stretched(openPhoto(backdrop).extract(regionAround(shown, 0, backdrop)), size)));
}
