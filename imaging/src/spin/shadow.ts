import { chain, mapPoints, scale, shift } from '../raster/affine.ts';
import { fillPaths, type Path, regionAround } from '../raster/paths.ts';
import { blurred, type Rgb, samplePlane } from '../raster/picture.ts';
import { profileOf } from './profile.ts';

const COLUMNS = 160;
/** The shadow is soft, so it is drawn for a car this many pixels high and then enlarged. */
const CAR_HEIGHT_PX = 140;

/** Lengths are shares of the car's height. `overhang` is how far the floor may lie below a bumper. */
const LAYERS = [
  { overhang: 0, drop: 0.008, across: 0.015, down: 0.007, darkness: 0.7 },
  { overhang: 0.08, drop: 0.018, across: 0.05, down: 0.02, darkness: 0.55 },
  { overhang: 0.13, drop: 0.04, across: 0.15, down: 0.055, darkness: 0.32 },
];
/** How steeply the floor under the car's edge recedes up the picture, away from the nearest tyre. */
const FLOOR_SLOPE = 0.2;

/** A string pulled tight under the car: it runs from tyre to tyre, and from each tyre up to the bumper. */
function taut(bottom: number[]) {
  const line = [...bottom];
  for (let from = 0, to = 1; from < line.length - 1; from = to++) {
    const slopeTo = (k: number) => (bottom[k]! - bottom[from]!) / (k - from);
    for (let k = to; k < line.length; k++) if (slopeTo(k) >= slopeTo(to)) to = k;
    for (let k = from + 1; k < to; k++) line[k] = bottom[from]! + slopeTo(to) * (k - from);
  }
  return line;
}

/** Darkens the floor under a car whose outline is given in the picture's pixels. */
export function castShadow(picture: Rgb, outline: Path) {
  const { box, bottom, xOf } = profileOf(outline, COLUMNS);
  const tall = box.height;
  const string = taut(bottom);
  const floor = string.map((_, k) =>
    Math.max(...string.map((y, other) => y - FLOOR_SLOPE * Math.abs(xOf(other) - xOf(k)))),
  );

  const area = { x: box.x - 0.5 * tall, y: box.y + 0.1 * tall, width: box.width + tall, height: 1.15 * tall };
  const zoom = CAR_HEIGHT_PX / tall;
  const size = { width: Math.ceil(area.width * zoom), height: Math.ceil(area.height * zoom) };
  const light = { ...size, data: new Float32Array(size.width * size.height).fill(1) };
  for (const { overhang, drop, across, down, darkness } of LAYERS) {
    const near: Path = [];
    const far: Path = [];
    for (let k = 1; k < COLUMNS - 1; k++) {
      // Where the string climbs steeply it has left the floor for the car's flank or a mirror.
      if (Math.abs(string[k + 1]! - string[k - 1]!) > (overhang ? 2.2 : 0.62) * (xOf(2) - xOf(0))) continue;
      const edge = Math.min(floor[k]!, string[k]! + overhang * tall) + drop * tall;
      const depth = 0.34 * tall * Math.sqrt(1 - Math.abs((2 * k) / (COLUMNS - 1) - 1) ** 3);
      near.push({ x: xOf(k), y: edge });
      far.unshift({ x: xOf(k), y: edge - depth });
    }
    const cover = fillPaths(
      [mapPoints(chain(shift(-area.x, -area.y), scale(zoom)), [...near, ...far])],
      size,
    );
    blurred(cover, across * CAR_HEIGHT_PX, down * CAR_HEIGHT_PX).data.forEach((value, i) => {
      light.data[i]! *= 1 - (darkness * value) / 255;
    });
  }

  const { data } = picture;
  const { left, top, width, height } = regionAround(area, 0, picture);
  const row = new Float32Array(size.width + 2).fill(1);
  for (let y = top; y < top + height; y++) {
    for (let k = 0; k < size.width; k++) row[k] = samplePlane(light, k, (y + 0.5 - area.y) * zoom);
    for (let x = left, i = (y * picture.width + left) * 3; x < left + width; x++, i += 3) {
      const u = Math.min(Math.max((x + 0.5 - area.x) * zoom, 0), size.width);
      const k = u | 0;
      if (row[k]! > 0.999) continue;
      const share = row[k]! + (row[k + 1]! - row[k]!) * (u - k);
      data[i] = data[i]! * share + 0.5;
      data[i + 1] = data[i + 1]! * share + 0.5;
      data[i + 2] = data[i + 2]! * share + 0.5;
    }
  }
}
