import { type Affine, clamp, invert, isInside, type Rect, type Size } from '@lotlap/domain/geometry';
import { chain, CORNERS, mapPoints, scale, shift, toFractions } from '../raster/affine.ts';
import { median } from '../raster/numbers.ts';
import { boundsOf } from '../raster/paths.ts';
import { alignFrames } from './align.ts';
import { type Lap, type LapFrame, UNCROPPED } from './lap.ts';
import { getUsableOutlines } from './trust.ts';

export type Layout = Size & { transforms: Affine[] };

/** The most of the picture's width and height that the car takes on a new background. */
const FILL = { width: 0.84, height: 0.7 };
/** Where the middle of the car is, from the top. It leaves more room above than the shadow needs below. */
const MIDDLE = 0.53;
const MIN_WIDTH_PX = 1920;

const even = (length: number) => 2 * Math.max(1, Math.round(length / 2));
const into = (view: Rect) => chain(shift(-view.x, -view.y), toFractions(view));
const fillsPicture = (toPhoto: Affine) => mapPoints(toPhoto, CORNERS).every(isInside);

/** The largest share from 0 to 1 for which `holds` is true, given that it holds for every smaller one. */
function mostThat(holds: (share: number) => boolean) {
  if (holds(1)) return 1;
  let share = 0;
  for (let step = 0.5; step > 1e-4; step /= 2) if (holds(share + step)) share += step;
  return share;
}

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
    transforms: stages.map((stage) => chain(stage, into(view))),
  };
}

/** Zooms in until every photo fills the picture. Where that would cut the car, a frame is moved less instead. */
function lotLayout(frames: LapFrame[], stages: Affine[], car: Rect, photo: Size): Layout {
  const aspect = photo.width / photo.height;
  const lensHeight = median(stages.map((stage) => mapPoints(stage, [{ x: 0.5, y: 0.5 }])[0]!.y));
  const tightest = 1.06 * Math.max(car.width, car.height * aspect);
  const viewOf = (slack: number): Rect => {
    const width = tightest + slack * Math.max(0, 1 - tightest);
    const height = width / aspect;
    const y = clamp(lensHeight - height / 2, car.y + 1.03 * car.height - height, car.y - 0.03 * car.height);
    return { x: car.x + (car.width - width) / 2, y, width, height };
  };
  const toPhotos = (view: Rect) => stages.map((stage) => invert(chain(stage, into(view))));
  const view = viewOf(mostThat((slack) => toPhotos(viewOf(slack)).every(fillsPicture)));
  const transforms = toPhotos(view).map((wanted, i) => {
    const unmoved = invert(centred(frames[i]!.facts, photo, Math.max));
    const eased = (share: number) => unmoved.map((term, k) => term + (wanted[k]! - term) * share) as Affine;
    return invert(eased(mostThat((share) => fillsPicture(eased(share)))));
  });
  const width = widthPxOf(view, photo, photo.width);
  return { width, height: width / aspect, transforms };
}

function uncroppedLayout({ frames, aligned, backgroundMode }: Lap): Layout {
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

/** The finished size, and for each frame the way from fractions of its photo to fractions of the result. */
export function spinLayout(lap: Lap): Layout {
  const { width, height, transforms } = uncroppedLayout(lap);
  const crop = lap.crop ?? UNCROPPED;
  return {
    width: even(width * crop.width),
    height: even(height * crop.height),
    transforms: transforms.map((transform) => chain(transform, into(crop))),
  };
}
