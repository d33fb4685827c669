import { clamp, type Rect } from '@lotlap/domain/geometry';
import { chain, mapPoints, scale, shift } from '../raster/affine.ts';
import { computeLowerHull } from '../raster/hull.ts';
import { boundsOf, type Path, regionAround } from '../raster/paths.ts';
import { blurred, type Plane, type Rgb, samplePlane } from '../raster/picture.ts';
import { profileOf } from './profile.ts';

/** The shadow is soft, so it is computed for a car this many pixels high and then enlarged. */
const CAR_HEIGHT_PX = 140;

/**
 * Lengths are fractions of the car's height. `overhang` is how far the floor may lie below a bumper. A layer
 * fades out as the car's lower hull approaches `maxSlope`, where it leaves the floor for a flank or a mirror.
 */
const LAYERS = [
  { overhang: 0, offsetY: 0.01, blurX: 0.015, blurY: 0.007, opacity: 0.6, maxSlope: 1.1 },
  { overhang: 0.08, offsetY: 0.03, blurX: 0.05, blurY: 0.02, opacity: 0.55, maxSlope: 2.6 },
  { overhang: 0.13, offsetY: 0.05, blurX: 0.15, blurY: 0.055, opacity: 0.32, maxSlope: 4 },
];
/** How steeply the floor under the car's edge recedes up the picture, away from the nearest tyre. */
const FLOOR_SLOPE = 0.2;
/** From the near edge of the shadow to its far edge, in the middle of the car. */
const SHADOW_DEPTH = 0.34;

/** The fraction of light that reaches each pixel, for an outline that is `CAR_HEIGHT_PX` high. */
function computeLightMap(outline: Path, width: number, height: number): Plane<Float32Array> {
  const columnCount = Math.max(3, Math.round(boundsOf(outline).width));
  const { box, bottom } = profileOf(outline, columnCount);
  const hull = computeLowerHull(bottom);
  const floor = hull.map((_, column) =>
    Math.max(...hull.map((y, other) => y - FLOOR_SLOPE * Math.abs(other - column))),
  );

  const light = new Float32Array(width * height).fill(1);
  for (const { overhang, offsetY, blurX, blurY, opacity, maxSlope } of LAYERS) {
    const coverage = new Float32Array(light.length);
    for (let column = 1; column < columnCount - 1; column++) {
      const slope = Math.abs(hull[column + 1]! - hull[column - 1]!) / 2;
      const weight = clamp(1.5 * (1 - slope / maxSlope), 0, 1);
      const nearY =
        Math.min(floor[column]!, hull[column]! + overhang * CAR_HEIGHT_PX) + offsetY * CAR_HEIGHT_PX;
      const taper = Math.sqrt(1 - Math.abs((2 * column) / (columnCount - 1) - 1) ** 3);
      const farY = Math.round(nearY - SHADOW_DEPTH * CAR_HEIGHT_PX * taper);
      for (let y = Math.max(0, farY); y < nearY; y++) {
        coverage[y * width + Math.round(box.x) + column] = weight * Math.min(1, nearY - y);
      }
    }
    blurred({ data: coverage, width, height }, blurX * CAR_HEIGHT_PX, blurY * CAR_HEIGHT_PX).data.forEach(
      (value, i) => {
        light[i]! *= 1 - opacity * value;
      },
    );
  }
  return { data: light, width, height };
}

/** Multiplies `area` of the picture by `light`, which shows that area scaled by `zoom`. */
function applyLightMap(picture: Rgb, light: Plane<Float32Array>, area: Rect, zoom: number) {
  const { data } = picture;
  const { left, top, width, height } = regionAround(area, 0, picture);
  const row = new Float32Array(light.width + 2).fill(1);
  for (let y = top; y < top + height; y++) {
    for (let k = 0; k < light.width; k++) row[k] = samplePlane(light, k, (y + 0.5 - area.y) * zoom);
    for (let x = left, i = (y * picture.width + left) * 3; x < left + width; x++, i += 3) {
      const u = Math.min(Math.max((x + 0.5 - area.x) * zoom, 0), light.width);
      const k = u | 0;
      if (row[k]! > 0.999) continue;
      const factor = row[k]! + (row[k + 1]! - row[k]!) * (u - k);
      data[i] = data[i]! * factor + 0.5;
      data[i + 1] = data[i + 1]! * factor + 0.5;
      data[i + 2] = data[i + 2]! * factor + 0.5;
    }
  }
}

/** Darkens the floor under a car whose outline is given in the picture's pixels. */
export function castShadow(picture: Rgb, outline: Path) {
  const { x, y, width, height } = boundsOf(outline);
  const area = { x: x - 0.5 * height, y: y + 0.1 * height, width: width + height, height: 1.15 * height };
  const zoom = CAR_HEIGHT_PX / height;
  const scaledOutline = mapPoints(chain(shift(-area.x, -area.y), scale(zoom)), outline);
  const light = computeLightMap(scaledOutline, Math.ceil(area.width * zoom), Math.ceil(area.height * zoom));
  applyLightMap(picture, light, area, zoom);
}
