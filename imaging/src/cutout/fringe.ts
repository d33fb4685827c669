import { mean, times } from '../raster/numbers.ts';
import { blurred, measureContrast, type Plane, resizeNearest, type Rgb } from '../raster/picture.ts';
import { binarize, distanceTo, fillPixels, maskWhere, meanOver, piecesOf } from '../raster/regions.ts';

/** The deepest patch that can be removed, as a fraction of the car's size. */
const MAX_DEPTH = 0.06;
/** Anything shallower is left to edge snapping. */
const MIN_DEPTH = 0.008;
/** Only this fraction of the car's height, from the top, is examined: tyres and sills have the colour of shadow. */
const UPPER_FRACTION = 0.55;
const ROOF_FRACTION = 0.15;
/** The background has one histogram for each of this many vertical strips. */
const STRIP_COUNT = 4;
// Natural logarithms of a colour's frequency in the background divided by its frequency on the car.
const MIN_PIXEL_LOG_ODDS = 1;
const MIN_PATCH_LOG_ODDS = 2.3;
/** In sRGB levels. */
const MIN_INNER_CONTRAST = 40;

/** A colour histogram with four bits for each channel. Its arguments are pixel indexes. */
function createHistogram({ data }: Rgb) {
  const getBin = (i: number) =>
    ((data[3 * i]! >> 4) << 8) | ((data[3 * i + 1]! >> 4) << 4) | (data[3 * i + 2]! >> 4);
  const counts = new Uint32Array(4096);
  let totalCount = 1;
  return {
    addPixel(index: number) {
      counts[getBin(index)]!++;
      totalCount++;
    },
    getFrequency: (index: number) => counts[getBin(index)]! / totalCount + 0.0005,
  };
}

/** The length and mean contrast of a patch's `inner` border with the car, and of its `outer` one with the background. */
function measureBorders(pixels: Int32Array, patches: Plane, car: Plane, image: Rgb) {
  const innerContrasts: number[] = [];
  const outerContrasts: number[] = [];
  for (const index of pixels) {
    for (const offset of [-1, 1, -car.width, car.width]) {
      if (patches.data[index + offset]) continue;
      const contrasts = car.data[index + 2 * offset] ? innerContrasts : outerContrasts;
      contrasts.push(measureContrast(image.data, index - offset, index + 2 * offset));
    }
  }
  const summarize = (contrasts: number[]) => ({ length: contrasts.length, contrast: mean(contrasts) });
  return { inner: summarize(innerContrasts), outer: summarize(outerContrasts) };
}

/**
 * Removes background that the models left along the upper edge: patches whose colours are common just outside
 * the car and rare on it, and that an edge or their shape sets apart from the car.
 */
export function removeFringe(silhouette: Plane, photo: Rgb): Plane {
  const { width, height } = silhouette;
  const image = resizeNearest(photo, silhouette);
  const car = binarize(silhouette);
  if (car.area === 0) return silhouette;
  const carSize = Math.sqrt(car.area);
  const [firstIndex, lastIndex] = [car.data.indexOf(1), car.data.lastIndexOf(1)];
  const upperEnd = firstIndex + UPPER_FRACTION * (lastIndex - firstIndex);
  const roofEnd = firstIndex + ROOF_FRACTION * (lastIndex - firstIndex);
  const maxDepth = MAX_DEPTH * carSize;
  const depth = distanceTo(car, 0);
  const upperRows = { width, height: Math.ceil(upperEnd / width) };
  const distance = distanceTo({ ...upperRows, data: car.data.subarray(0, width * upperRows.height) }, 1);

  const carColors = createHistogram(image);
  const stripColors = times(STRIP_COUNT, () => createHistogram(image));
  const getBackgroundColors = (i: number) => stripColors[Math.floor(((i % width) * STRIP_COUNT) / width)]!;
  // One pixel in three is enough for the histograms.
  for (let i = 0; i < depth.length; i += 3) {
    if (depth[i]! > maxDepth / 2) carColors.addPixel(i);
    else if (i < upperEnd && distance[i]! > 2 && distance[i]! < maxDepth) getBackgroundColors(i).addPixel(i);
  }

  const backgroundLogOdds = new Float32Array(distance.length);
  for (let i = 0; i < upperEnd; i++) {
    if (depth[i]! > maxDepth + 4 || distance[i]! > 4) continue;
    backgroundLogOdds[i] = Math.log(getBackgroundColors(i).getFrequency(i) / carColors.getFrequency(i));
  }
  const smoothLogOdds = blurred({ ...upperRows, data: backgroundLogOdds }, 2, 1).data;
  const patches = maskWhere(upperRows, (i) => car.data[i] && smoothLogOdds[i]! > MIN_PIXEL_LOG_ODDS);
  const data = new Uint8Array(silhouette.data);
  for (const { pixels, touchesBorder } of piecesOf(patches)) {
    const patchDepth = pixels.reduce((maximum, i) => Math.max(maximum, depth[i]!), 0);
    if (touchesBorder || patchDepth < MIN_DEPTH * carSize || patchDepth > maxDepth) continue;
    // Paint that reflects the background passes a weaker version of each of these tests.
    if (meanOver(backgroundLogOdds, pixels) < MIN_PATCH_LOG_ODDS) continue;
    const { inner, outer } = measureBorders(pixels, patches, car, image);
    const isSeparatedByEdge = inner.contrast > Math.max(MIN_INNER_CONTRAST, 1.5 * outer.contrast);
    const protrudesFromRoof = outer.length > 1.1 * inner.length && pixels.every((i) => i < roofEnd);
    if (isSeparatedByEdge || protrudesFromRoof) fillPixels(data, pixels, 0);
  }
  return { data, width, height };
}
