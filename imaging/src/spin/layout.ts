import { type Affine, clamp, type Rect, type Size } from '@lotlap/domain/geometry';
import { chain, mapPoints, scale, shift, toRectFractions } from '../raster/affine.ts';
import { boundsOf } from '../raster/paths.ts';
import { alignFrames } from './align.ts';
import { type Lap, type LapFrame, UNCROPPED } from './lap.ts';
import { fitViewsToPhotos } from './original-background.ts';
import { outlineIn } from './shape.ts';
import { getUsableOutlines } from './trust.ts';

/** A picture size, and for each frame the transform from fractions of its photo to fractions of the picture. */
export type Layout = Size & { transforms: Affine[] };

/** The most of the picture's width and height that the car takes on a new background. */
const FILL = { width: 0.84, height: 0.7 };
/** Where the middle of the car is, from the top. It leaves more room above than the shadow needs below. */
const MIDDLE = 0.53;
const MIN_WIDTH_PX = 1920;

const even = (length: number) => 2 * Math.max(1, Math.round(length / 2));

function commonestSize(frames: LapFrame[]): Size {
  const sizes = frames.map(({ facts: { width, height } }) => ({ width, height }));
  const counts = sizes.map((a) => sizes.filter((b) => a.width === b.width && a.height === b.height).length);
  return sizes[counts.indexOf(Math.max(...counts))]!;
}

/** Centres a photo on a picture of another shape: `Math.max` covers the picture, `Math.min` fits inside it. */
function centred(photo: Size, picture: Size, choose: typeof Math.max) {
  const wider = photo.width / photo.height / (picture.width / picture.height);
  return chain(shift(-0.5, -0.5), scale(choose(1, wider), choose(1, 1 / wider)), shift(0.5, 0.5));
}

/** As many pixels as the photo has across the view, but enough for HD where the photo is that large. */
const widthPxOf = (view: Rect, photo: Size, most: number) =>
  clamp(view.width * Math.max(photo.width, photo.height), Math.min(most, MIN_WIDTH_PX), most);

function studioLayout(stages: Affine[], car: Rect, photo: Size): Layout {
  const aspect = clamp(photo.width / photo.height, 4 / 3, 16 / 9);
  const width = Math.max(car.width / FILL.width, (car.height / FILL.height) * aspect);
  const height = width / aspect;
  const view = {
    x: car.x + (car.width - width) / 2,
    y: car.y + car.height / 2 - MIDDLE * height,
    width,
    height,
  };
  const widthPx = widthPxOf(view, photo, Math.max(photo.width, photo.height));
  return {
    width: widthPx,
    height: widthPx / aspect,
    transforms: stages.map((stage) => chain(stage, toRectFractions(view))),
  };
}

function lotLayout(frames: LapFrame[], stages: Affine[], car: Rect, photo: Size): Layout {
  const aspect = photo.width / photo.height;
  const { view, transforms } = fitViewsToPhotos(
    frames.map(({ facts }) => outlineIn(facts)),
    stages,
    car,
    aspect,
  );
  const width = widthPxOf(view, photo, photo.width);
  return { width, height: width / aspect, transforms };
}

export function computeLayout({ frames, aligned, backgroundMode }: Lap): Layout {
  const photo = commonestSize(frames);
  const keepsLot = backgroundMode === 'original';
  const outlines = aligned ? getUsableOutlines(frames.map(({ facts }) => facts)) : [];
  if (!outlines.some(Boolean)) {
    return {
      ...photo,
      transforms: frames.map(({ facts }) => centred(facts, photo, keepsLot ? Math.max : Math.min)),
    };
  }
  const stages = alignFrames(frames, outlines);
  const car = boundsOf(outlines.flatMap((outline, i) => mapPoints(stages[i]!, outline ?? [])));
  return keepsLot ? lotLayout(frames, stages, car, photo) : studioLayout(stages, car, photo);
}

export function cropLayout({ width, height, transforms }: Layout, chosenCrop: Rect | null): Layout {
  const crop = chosenCrop ?? UNCROPPED;
  return {
    width: even(width * crop.width),
    height: even(height * crop.height),
    transforms: transforms.map((transform) => chain(transform, toRectFractions(crop))),
  };
}
