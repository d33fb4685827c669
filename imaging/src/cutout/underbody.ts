import { computeLowerHull } from '../raster/hull.ts';
import { median } from '../raster/numbers.ts';
import { type Plane, type Rgb, sampleRgb } from '../raster/picture.ts';
import { binarize, getColumnExtents } from '../raster/regions.ts';

/** A pixel is dark when no sRGB channel reaches this level. */
const DARK_LEVEL = 24;

// Lengths are fractions of the car's size, which is about 2 m.
const GROUND_CLEARANCE = 0.105;
const MAX_EXTENSION = 0.06;
/** A column of the silhouette that is shorter than this holds only a mirror. */
const MIN_BODY_HEIGHT = 0.25;
const SMOOTHING_RADIUS = 0.12;

/**
 * Adds the black sills and valances that the models take for shadow: dark pixels directly below the silhouette
 * that are higher above the tyres' contact line than a car's ground clearance. `photo` shows the same region.
 */
export function addUnderbody(silhouette: Plane, photo: Rgb): Plane {
  const { width, height } = silhouette;
  const mask = binarize(silhouette);
  const carSize = Math.sqrt(mask.area);
  if (carSize === 0) return silhouette;
  const { topRows, bottomRows } = getColumnExtents(mask);
  const left = bottomRows.findIndex((row) => row >= 0);
  const bottoms = bottomRows.filter((row) => row >= 0);
  const hull = computeLowerHull(bottoms);

  const color = new Float32Array(3);
  const isDark = (x: number, y: number) => {
    sampleRgb(photo, ((x + 0.5) * photo.width) / width, ((y + 0.5) * photo.height) / height, color);
    return Math.max(color[0]!, color[1]!, color[2]!) < DARK_LEVEL;
  };
  const maxBottoms = bottoms.map((bottom, column) => {
    if (bottom - topRows[left + column]! < MIN_BODY_HEIGHT * carSize) return bottom;
    return Math.min(bottom + MAX_EXTENSION * carSize, hull[column]! - GROUND_CLEARANCE * carSize);
  });
  const darkBottoms = bottoms.map((bottom, column) => {
    let darkRowCount = 0;
    for (let y = bottom + 1; y <= maxBottoms[column]!; y++) if (isDark(left + column, y)) darkRowCount++;
    return bottom + darkRowCount;
  });

  const data = new Uint8Array(silhouette.data);
  const radius = Math.round(SMOOTHING_RADIUS * carSize);
  bottoms.forEach((bottom, column) => {
    const smoothBottom = median(darkBottoms.slice(Math.max(0, column - radius), column + radius + 1));
    const lastRow = Math.min(smoothBottom, maxBottoms[column]!);
    for (let y = bottom + 1; y <= lastRow; y++) data[y * width + left + column] = 255;
  });
  return { width, height, data };
}
