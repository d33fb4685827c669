import type { Rect } from '@lotlap/domain/geometry';
import type { Plane } from './picture.ts';

/** 1 where `test` holds for the pixel's index, 0 elsewhere. */
export function maskWhere({ width, height }: Omit<Plane, 'data'>, test: (index: number) => unknown): Plane {
  const data = new Uint8Array(width * height);
  for (let i = 0; i < data.length; i++) if (test(i)) data[i] = 1;
  return { data, width, height };
}

/** A mask of the values from 128 up, and its area in pixels. */
export function binarize({ data: values, width, height }: Plane) {
  const data = new Uint8Array(values.length);
  let area = 0;
  for (let i = 0; i < data.length; i++) {
    if (values[i]! < 128) continue;
    data[i] = 1;
    area++;
  }
  return { data, width, height, area };
}

function noteRuns(data: Uint8Array, value: number, from: number, end: number, starts: number[]) {
  for (let i = from; i < end; i++)
    if (data[i] === value && (i === from || data[i - 1] !== value)) starts.push(i);
}

type Piece = { pixels: Int32Array; touchesBorder: boolean };

/** The connected pieces of a mask that have `value`, largest first. */
export function piecesOf({ data, width }: Plane, value = 1): Piece[] {
  const unseen = new Uint8Array(data);
  const pixels = new Int32Array(data.length);
  const pieces: Piece[] = [];
  for (let seed = 0, count = 0; (seed = unseen.indexOf(value, seed)) >= 0;) {
    const start = count;
    let touchesBorder = false;
    // Takes a row's whole run at once, and notes where each run above and below it starts.
    for (const waiting = [seed]; waiting.length > 0;) {
      let left = waiting.pop()!;
      if (unseen[left] !== value) continue;
      const row = left - (left % width);
      while (left > row && unseen[left - 1] === value) left--;
      let end = left;
      while (end < row + width && unseen[end] === value) pixels[count++] = end++;
      unseen.fill(2, left, end);
      touchesBorder ||= left === row || end === row + width || row === 0 || row + width === data.length;
      if (row > 0) noteRuns(unseen, value, left - width, end - width, waiting);
      if (row + width < data.length) noteRuns(unseen, value, left + width, end + width, waiting);
    }
    pieces.push({ pixels: pixels.subarray(start, count), touchesBorder });
  }
  return pieces.sort((a, b) => b.pixels.length - a.pixels.length);
}

/** A mask of the largest connected component, and the indexes of its pixels. */
export function keepLargestComponent(mask: Plane) {
  const pixels = piecesOf(mask)[0]?.pixels ?? new Int32Array();
  const data = new Uint8Array(mask.data.length);
  fillPixels(data, pixels, 1);
  return { width: mask.width, height: mask.height, data, pixels };
}

export function fillPixels(data: Uint8Array, pixels: Int32Array, value: number) {
  for (let k = 0; k < pixels.length; k++) data[pixels[k]!] = value;
}

export function getPixelBounds(pixels: Int32Array, rowLength: number): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let k = 0; k < pixels.length; k++) {
    const x = pixels[k]! % rowLength;
    const y = (pixels[k]! - x) / rowLength;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** The first and last row of a mask in each column, or -1 for an empty column. */
export function getColumnExtents({ data, width, height }: Plane) {
  const topRows = new Array<number>(width).fill(-1);
  const bottomRows = new Array<number>(width).fill(-1);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (!data[i]) continue;
      if (topRows[x]! < 0) topRows[x] = y;
      bottomRows[x] = y;
    }
  }
  return { topRows, bottomRows };
}

/** The fraction of a component's perimeter that borders `other`. The component must be one of `mask`. */
export function measureContact(pixels: Int32Array, mask: Plane, other: Plane) {
  const offsets = [-1, 1, -mask.width, mask.width];
  let perimeter = 0;
  let contact = 0;
  for (const index of pixels) {
    for (const offset of offsets) {
      if (mask.data[index + offset]) continue;
      perimeter++;
      if (other.data[index + offset]) contact++;
    }
  }
  return contact / perimeter;
}

function sweep(distance: Float32Array, width: number, height: number, step: number) {
  for (let row = 0, i = step > 0 ? 0 : distance.length - 1; row < height; row++) {
    for (let column = 0; column < width; column++, i += step) {
      let best = distance[i]!;
      if (best === 0) continue;
      if (column > 0) best = lesser(best, distance[i - step]! + 1);
      if (row > 0) {
        const behind = i - step * width;
        best = lesser(best, distance[behind]! + 1);
        if (column > 0) best = lesser(best, distance[behind - step]! + Math.SQRT2);
        if (column < width - 1) best = lesser(best, distance[behind + step]! + Math.SQRT2);
      }
      distance[i] = best;
    }
  }
}

/** Math.min takes several times as long, over its rules for NaN and -0. */
const lesser = (a: number, b: number) => (a < b ? a : b);

/** Each pixel's distance to the nearest that has `value`, to within 8%. */
export function distanceTo({ data, width, height }: Plane, value: number) {
  const distance = new Float32Array(data.length);
  for (let i = 0; i < data.length; i++) if (data[i] !== value) distance[i] = width + height;
  sweep(distance, width, height, 1);
  sweep(distance, width, height, -1);
  return distance;
}

export function meanOver(values: ArrayLike<number>, pixels: Int32Array) {
  let sum = 0;
  for (const i of pixels) sum += values[i]!;
  return sum / pixels.length;
}

/** Connected components that remain after a morphological opening by `radius`, with the opened mask. */
export function findThickComponents(mask: Plane, radius: number) {
  const depth = distanceTo(mask, 0);
  const core = maskWhere(mask, (i) => depth[i]! > radius);
  if (!core.data.includes(1)) return { opened: core, components: [] };
  const coreDistance = distanceTo(core, 1);
  const opened = maskWhere(mask, (i) => mask.data[i] && coreDistance[i]! <= 1.5 * radius + 1);
  return { opened, components: piecesOf(opened).map(({ pixels }) => pixels) };
}

/** Intersection over union of two maps with values from 0 to 255. */
export function measureSoftIou(first: Uint8Array, second: Uint8Array) {
  let [intersection, union] = [0, 1];
  for (let i = 0; i < first.length; i++) {
    intersection += Math.min(first[i]!, second[i]!);
    union += Math.max(first[i]!, second[i]!);
  }
  return intersection / union;
}
