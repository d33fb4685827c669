import type { Rect, Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { median, times } from '../raster/numbers.ts';
import { regionAround } from '../raster/paths.ts';
import { measureContrast, shared, stretched, toRgb } from '../raster/picture.ts';
import { UNCROPPED } from './lap.ts';

const THUMBNAIL = { width: 16, height: 100 };
/** In sRGB levels. */
const MIN_FLOOR_CONTRAST = 16;
/** A change must show at each of these distances in thumbnail rows, so that a painted line does not count. */
const STEP_SPANS = [1, 3, 5];

/** The pixel row at which the floor starts: the lowest colour step across the width. Null without one. */
export async function findFloorY(backdrop: Photo) {
  const { data, width, height } = await toRgb(stretched(openPhoto(backdrop), THUMBNAIL));
  const measureStep = (row: number, span: number) =>
    median(times(width, (x) => measureContrast(data, (row - span) * width + x, (row + span) * width + x)));
  // A step in the lowest eighth is a banner along the edge.
  for (let row = Math.floor((7 / 8) * height); row > height / 3; row--) {
    if (STEP_SPANS.every((span) => measureStep(row, span) >= MIN_FLOOR_CONTRAST))
      return (row / height) * backdrop.height;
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
