import type { Plane } from '../raster/picture.ts';
import { distanceTo, maskWhere, meanOver, piecesOf } from '../raster/regions.ts';

/** What each model believes, from 0 to 255, on one grid of square pixels round the car. */
export type Beliefs = { finder: Plane; cutter: Plane };

// Lengths are shares of the car's size, the square root of its area: about 2 m.
/** The body is what a disc of this radius can sweep. Anything thinner is an attachment. */
const BODY_RADIUS = 0.075;
/** Rails and spoilers end within this distance of the body, while lettering and fences go on. */
const ROOF_REACH = 0.075;
const SIDE_REACH = 0.16;
/** Wheels and tow bars. */
const FLOOR_REACH = 0.3;
/** The longest mirror arm that the cutter may have missed. */
const ARM_LENGTH = 0.05;

function largestPiece(mask: Plane) {
  const data = new Uint8Array(mask.data.length);
  const [largest, ...others] = piecesOf(mask);
  const pixels = largest?.pixels ?? new Int32Array();
  for (let k = 0; k < pixels.length; k++) data[pixels[k]!] = 1;
  return { ...mask, data, others, area: pixels.length };
}

/** The largest thick part of a mask. */
export function bodyOf(mask: Plane, area = largestPiece(mask).area) {
  const radius = BODY_RADIUS * Math.sqrt(area);
  const depth = distanceTo(mask, 0);
  const fromCore = distanceTo(largestPiece(maskWhere(mask, (i) => depth[i]! > radius)), 1);
  return largestPiece(maskWhere(mask, (i) => mask.data[i] && fromCore[i]! <= radius + 1));
}

/** The cutter sees through windows and chrome. Where the finder is sure of such a gap, it is car. */
function mended({ finder, cutter }: Beliefs) {
  const belief = new Uint8Array(cutter.data);
  for (const gap of piecesOf(maskWhere(cutter, (i) => belief[i]! < 128 && finder.data[i]! > 200))) {
    let [enclosed, open] = [0, 0];
    for (const i of gap.pixels) {
      for (const next of [i - 1, i + 1, i - cutter.width, i + cutter.width]) {
        if (cutter.data[next]! >= 128) enclosed++;
        else if (finder.data[next]! <= 200) open++;
      }
    }
    const isLostPanel = gap.pixels.length > 0.02 * belief.length && meanOver(cutter.data, gap.pixels) > 35;
    if (isLostPanel || enclosed > 2 * open) for (const i of gap.pixels) belief[i] = 255;
  }
  return belief;
}

function boxOf(pixels: Iterable<number>, width: number) {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const i of pixels) {
    left = Math.min(left, i % width);
    right = Math.max(right, i % width);
    top = Math.min(top, i / width);
    bottom = Math.max(bottom, i / width);
  }
  return { top, width: right - left + 1, height: bottom - top + 1 };
}

/** One solid car, without what touches it from behind. Its edge is where the result crosses 127.5. */
export function silhouetteOf(beliefs: Beliefs): Plane {
  const { width, height } = beliefs.cutter;
  const belief = mended(beliefs);
  const believed = () => largestPiece(maskWhere(beliefs.cutter, (i) => belief[i]! >= 128));
  const subject = believed();
  const body = bodyOf(subject, subject.area);
  const size = Math.sqrt(body.area);
  const fromBody = distanceTo(body, 1);

  const roof = new Int32Array(width).fill(-1);
  const sill = new Int32Array(width).fill(-1);
  for (let i = 0; i < body.data.length; i++) {
    if (!body.data[i]) continue;
    sill[i % width] = i / width;
    if (roof[i % width]! < 0) roof[i % width] = i / width;
  }
  const isAbove = (i: number) => Math.floor(i / width) < roof[i % width]!;
  const isWithin = (i: number) => !isAbove(i) && i / width < sill[i % width]!;

  const whole = boxOf([body.data.indexOf(1), body.data.lastIndexOf(1)], width);
  const reachAt = (i: number) => {
    if (isAbove(i)) return ROOF_REACH;
    if (isWithin(i)) return Infinity;
    return i / width > whole.top + 0.6 * whole.height ? FLOOR_REACH : SIDE_REACH;
  };
  const isLikeMirror = (pixels: Int32Array) => {
    const box = boxOf(pixels, width);
    const level = (box.top - whole.top) / whole.height;
    return (
      level > 0.07 &&
      level < 0.5 &&
      box.width < 0.34 * size &&
      box.height < Math.min(0.22 * size, 1.3 * box.width)
    );
  };

  // The rim is left out, or one long sliver would join a mirror to the lettering behind the roof.
  const rim = 0.012 * size;
  const clutter = { width, height, data: new Uint8Array(belief.length) };
  for (const { pixels } of piecesOf(maskWhere(subject, (i) => subject.data[i] && fromBody[i]! > rim))) {
    const reachesFar = pixels.filter((i) => fromBody[i]! > size * reachAt(i));
    // An aerial reaches far too, but has next to no area.
    if (reachesFar.length > 0.0003 * body.area && !isLikeMirror(pixels))
      for (const i of pixels) clutter.data[i] = 1;
  }
  const hasClutter = clutter.data.includes(1);
  if (hasClutter) {
    const fromClutter = distanceTo(clutter, 1);
    for (let i = 0; i < belief.length; i++)
      if (fromBody[i]! > 0 && fromClutter[i]! <= 1.5 * rim) belief[i] = 0;
  }

  const mirrors = subject.others.filter(
    ({ pixels }) => pixels.length > 0.002 * body.area && isLikeMirror(pixels),
  );
  for (const { pixels } of mirrors) {
    const gap = pixels.reduce((least, i) => Math.min(least, fromBody[i]!), Infinity);
    if (gap > ARM_LENGTH * size) continue;
    const mirror = new Set(pixels);
    distanceTo(
      maskWhere(subject, (i) => mirror.has(i)),
      1,
    ).forEach((fromMirror, i) => {
      if (fromMirror + fromBody[i]! <= gap + 3) belief[i] = 255;
    });
  }

  const car = hasClutter || mirrors.length > 0 ? believed() : subject;
  for (const { pixels, touchesBorder } of piecesOf(car, 0)) {
    if (touchesBorder) continue;
    const isGapUnderRail = pixels.length > 12 && !pixels.some(isWithin) && meanOver(belief, pixels) < 70;
    if (!isGapUnderRail) for (const i of pixels) car.data[i] = 1;
  }
  // Only along the car's edge does the belief stay, since it says where within a pixel the edge runs.
  const isCar = car.data;
  for (let i = 0, far = 2 * width; i < belief.length; i++) {
    const isEdge =
      i >= far &&
      i + far < belief.length &&
      (isCar[i - 2] !== isCar[i + 2] || isCar[i - far] !== isCar[i + far]);
    if (!isEdge || belief[i]! >> 7 !== isCar[i]) belief[i] = 255 * isCar[i]!;
  }
  return { data: belief, width, height };
}
