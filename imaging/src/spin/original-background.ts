import { wrap } from '@lotlap/domain/angles';
import { type Affine, clamp, invert, isInside, type Rect } from '@lotlap/domain/geometry';
import { chain, CORNERS, mapPoints, scale, shift, toRectFractions } from '../raster/affine.ts';
import { mean, median, times } from '../raster/numbers.ts';
import { boundsOf, type Path } from '../raster/paths.ts';
import type { Curve } from './curves.ts';
import { UNCROPPED } from './lap.ts';

/** The widest strip of reflected background, as a fraction of the photo. A wider one would be noticed. */
const MAX_REFLECTION = 0.025;
/** Between the car and each side of the view, as a fraction of the car. */
const CAR_MARGIN = 0.03;
/** How far one frame's view may shrink below the lap's. */
const MIN_VIEW_SCALE = 0.85;

/** The largest value from 0 to 1 that satisfies `predicate`, which must hold for every smaller one. */
function findMaximum(predicate: (value: number) => boolean) {
  if (predicate(1)) return 1;
  let value = 0;
  for (let step = 0.5; step > 1e-4; step /= 2) if (predicate(value + step)) value += step;
  return value;
}

const isInsidePhoto = (toPhoto: Affine) => mapPoints(toPhoto, CORNERS).every(isInside);
const scaleView = (toPhoto: Affine, factor: number) =>
  chain(shift(-0.5, -0.5), scale(factor), shift(0.5, 0.5), toPhoto);

/** A smooth curve below `curve` for `Math.min`, or above it for `Math.max`. */
function computeEnvelope(curve: Curve, select: typeof Math.min): Curve {
  const radius = Math.round(curve.length / 18);
  const getWindow = (values: Curve, index: number) =>
    times(2 * radius + 1, (k) => values[wrap(index + k - radius, values.length)]!);
  const extremes = curve.map((_, index) => select(...getWindow(curve, index)));
  return extremes.map((_, index) => mean(getWindow(extremes, index)));
}

/** The smallest scale of a view that still shows the whole outline. */
function getMinViewScale(toPhoto: Affine, outline: Path | null) {
  const offsets = mapPoints(invert(toPhoto), outline ?? []).flatMap(({ x, y }) => [
    Math.abs(x - 0.5),
    Math.abs(y - 0.5),
  ]);
  return clamp(2 * (1 + 2 * CAR_MARGIN) * Math.max(0, ...offsets), MIN_VIEW_SCALE, 1);
}

/** The photo and its reflections at the borders, in fractions of the photo. The car is never reflected. */
function getAvailableArea(outline: Path | null): Rect {
  if (!outline) return UNCROPPED;
  const car = boundsOf(outline);
  const limit = (clearance: number) => clamp(clearance, 0, MAX_REFLECTION);
  const [left, top] = [limit(car.x), limit(car.y)];
  return {
    x: -left,
    y: -top,
    width: 1 + left + limit(1 - car.x - car.width),
    height: 1 + top + limit(1 - car.y - car.height),
  };
}

/** Shrinks and shifts a view, given as a transform to fractions of the photo, just enough to lie inside `area`. */
function clampView(toPhoto: Affine, area: Rect) {
  const { x, y, width, height } = boundsOf(mapPoints(toPhoto, CORNERS));
  const zoom = Math.min(1, area.width / width, area.height / height);
  const left = clamp(x + ((1 - zoom) * width) / 2, area.x, area.x + area.width - zoom * width);
  const top = clamp(y + ((1 - zoom) * height) / 2, area.y, area.y + area.height - zoom * height);
  return chain(toPhoto, shift(-x, -y), scale(zoom), shift(left, top));
}

/**
 * Chooses the part of the stage that each frame shows, so that its photo leaves no corner empty. The whole lap
 * zooms in as far as `car`, its bounds on the stage, allows. Frames with a narrower car then zoom in further,
 * gradually. A frame that still does not fit is aligned less.
 */
export function fitViewsToPhotos(
  outlines: (Path | null)[],
  stages: Affine[],
  car: Rect,
  aspectRatio: number,
) {
  const photoCenterY = median(stages.map((stage) => mapPoints(stage, [{ x: 0.5, y: 0.5 }])[0]!.y));
  const minWidth = (1 + 2 * CAR_MARGIN) * Math.max(car.width, car.height * aspectRatio);
  const createView = (widening: number): Rect => {
    const width = minWidth + widening * Math.max(0, 1 - minWidth);
    const height = width / aspectRatio;
    const margin = CAR_MARGIN * car.height;
    const y = clamp(photoCenterY - height / 2, car.y + car.height + margin - height, car.y - margin);
    return { x: car.x + (car.width - width) / 2, y, width, height };
  };
  const mapToPhotos = (view: Rect) => stages.map((stage) => invert(chain(stage, toRectFractions(view))));
  const view = createView(findMaximum((widening) => mapToPhotos(createView(widening)).every(isInsidePhoto)));

  const toPhotos = mapToPhotos(view);
  const maxScales = computeEnvelope(
    toPhotos.map((toPhoto) => findMaximum((factor) => isInsidePhoto(scaleView(toPhoto, factor)))),
    Math.min,
  );
  const minScales = computeEnvelope(
    toPhotos.map((toPhoto, i) => getMinViewScale(toPhoto, outlines[i]!)),
    Math.max,
  );
  const transforms = toPhotos.map((toPhoto, i) => {
    const scaled = scaleView(toPhoto, Math.max(minScales[i]!, maxScales[i]!));
    return invert(clampView(scaled, getAvailableArea(outlines[i]!)));
  });
  return { view, transforms };
}
