import type { Plane } from './picture.ts';

/** 1 where `test` holds for the pixel's index, 0 elsewhere. */
export function maskWhere({ width, height }: Omit<Plane, 'data'>, test: (index: number) => unknown): Plane {
  const data = new Uint8Array(width * height);
  for (let i = 0; i < data.length; i++) if (test(i)) data[i] = 1;
  return { data, width, height };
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
