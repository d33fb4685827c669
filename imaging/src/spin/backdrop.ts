import { clamp, type Rect, type Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { median, times } from '../raster/numbers.ts';
import { regionAround } from '../raster/paths.ts';
import { measureContrast, shared, stretched, toRgb } from '../raster/picture.ts';
import { UNCROPPED } from './lap.ts';

/** The floor must start above this fraction of the picture's height to lie under the car's far tyres. */
const MAX_FLOOR_Y = 0.55;
/** The most that a backdrop is enlarged, beyond covering the picture, to raise its floor. */
const MAX_ZOOM = 2;
/** Of the height that a tall backdrop with no floor line loses, this fraction is cropped from the top. */
const TOP_CROP_FRACTION = 0.75;

const THUMBNAIL = { width: 16, height: 100 };
/** In sRGB levels. */
const MIN_FLOOR_CONTRAST = 16;
/** A change must show at each of these distances in thumbnail rows, so that a painted line does not count. */
const STEP_SPANS = [1, 3, 5];

/** Where the floor starts, as a fraction of the height: the lowest colour step across the width. Null without one. */
async function findFloorLine(backdrop: Photo) {
  const { data, width, height } = await toRgb(stretched(openPhoto(backdrop), THUMBNAIL));
  const measureStep = (row: number, span: number) =>
    median(times(width, (x) => measureContrast(data, (row - span) * width + x, (row + span) * width + x)));
  // A step in the lowest eighth is a banner along the edge.
  for (let row = Math.floor((7 / 8) * height); row > height / 3; row--) {
    if (STEP_SPANS.every((span) => measureStep(row, span) >= MIN_FLOOR_CONTRAST)) return row / height;
  }
  return null;
}

/** The part of the backdrop that fills a picture of `aspectRatio`, with the floor under the car. */
async function chooseView(backdrop: Photo, aspectRatio: number): Promise<Rect> {
  const floorY = ((await findFloorLine(backdrop)) ?? 0) * backdrop.height;
  const coverHeight = Math.min(backdrop.height, backdrop.width / aspectRatio);
  const height = clamp((backdrop.height - floorY) / (1 - MAX_FLOOR_Y), coverHeight / MAX_ZOOM, coverHeight);
  const width = height * aspectRatio;
  const spareHeight = backdrop.height - height;
  const y =
    floorY > 0 ? clamp(floorY - MAX_FLOOR_Y * height, 0, spareHeight) : TOP_CROP_FRACTION * spareHeight;
  return { x: (backdrop.width - width) / 2, y, width, height };
}

/** Covers the uncropped picture without stretching, and is then cropped with the car. */
export async function fitBackdrop(backdrop: Photo, size: Size, chosenCrop: Rect | null) {
  const crop = chosenCrop ?? UNCROPPED;
  const view = await chooseView(backdrop, size.width / crop.width / (size.height / crop.height));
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
