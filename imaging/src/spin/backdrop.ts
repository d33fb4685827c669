import type { Rect, Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { quantile, times } from '../raster/numbers.ts';
import { regionAround } from '../raster/paths.ts';
import { measureContrast, type Rgb, shared, stretched, toRgb } from '../raster/picture.ts';
import { UNCROPPED } from './lap.ts';

const ROW_COUNT = 100;
/** A step must show at both widths: 16 columns average out a floor's texture, and 256 resolve gaps in lettering. */
const COLUMN_COUNTS = [16, 256];
/** The fraction of the width that a step must span. */
const MIN_STEP_WIDTH = 0.6;
/** In sRGB levels. */
const MIN_FLOOR_CONTRAST = 16;
/** A change must show at each of these distances in thumbnail rows, so that a painted line does not count. */
const STEP_SPANS = [1, 3, 5];

function hasColorStep({ data, width }: Rgb, row: number) {
  return STEP_SPANS.every((span) => {
    const contrasts = times(width, (x) =>
      measureContrast(data, (row - span) * width + x, (row + span) * width + x),
    );
    return quantile(contrasts, 1 - MIN_STEP_WIDTH) >= MIN_FLOOR_CONTRAST;
  });
}

/** The pixel row at which the floor starts: the lowest colour step across the width. Null without one. */
export async function findFloorY(backdrop: Photo) {
  const thumbnails = await Promise.all(
    COLUMN_COUNTS.map((width) => toRgb(stretched(openPhoto(backdrop), { width, height: ROW_COUNT }))),
  );
  // A step in the lowest eighth is a banner along the edge.
  for (let row = Math.floor((7 / 8) * ROW_COUNT); row > ROW_COUNT / 3; row--) {
    if (thumbnails.every((thumbnail) => hasColorStep(thumbnail, row)))
      return (row / ROW_COUNT) * backdrop.height;
  }
  return null;
}

/** The pixels of `view`, a part of the backdrop, cropped with the car. */
export async function renderBackdrop(backdrop: Photo, view: Rect, size: Size, chosenCrop: Rect | null) {
  const crop = chosenCrop ?? UNCROPPED;
  const visible = {
    x: view.x + crop.x * view.width,
    y: view.y + crop.y * view.height,
    width: crop.width * view.width,
    height: crop.height * view.height,
  };
  return shared(
    await toRgb(stretched(openPhoto(backdrop).extract(regionAround(visible, 0, backdrop)), size)),
  );
}
