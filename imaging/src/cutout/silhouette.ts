import { blurred, type Plane } from '../raster/picture.ts';
import { distanceTo, maskWhere, meanOver, piecesOf, withoutHoles } from '../raster/regions.ts';

/** What each model believes, from 0 to 255, on one grid of square pixels round the car. */
export type Beliefs = { finder: Plane; cutter: Plane };

// Lengths are shares of the car's size, the square root of its area: about 2 m.
/** The body is what a disc of this radius can sweep. Anything thinner is an attachment. */
const BODY_RADIUS = 0.075;
/** Rails and spoilers end within this distance of the body, while lettering and fences go on. */
const ROOF_REACH = 0.075;
/** The same for mirrors, wheels and tow bars. */
const SIDE_REACH = 0.19;

function largestPiece(mask: Plane) {
  const data = new Uint8Array(mask.data.length);
  const pixels = piecesOf(mask)[0]?.pixels ?? [];
  for (const i of pixels) data[i] = 1;
  return { ...mask, data, area: pixels.length };
}

/** The largest thick part of a mask. */
export function bodyOf(mask: Plane) {
  const radius = BODY_RADIUS * Math.sqrt(largestPiece(mask).area);
  const depth = distanceTo(mask, 0);
  const fromCore = distanceTo(largestPiece(maskWhere(mask, (i) => depth[i]! > radius)), 1);
  return largestPiece(maskWhere(mask, (i) => mask.data[i] && fromCore[i]! <= radius + 1));
}

/** The cutter sees through windows and chrome. Where the finder is sure of such a gap, it is car. */
function mended({ finder, cutter }: Beliefs) {
  const belief = Float32Array.from(cutter.data);
  for (const gap of piecesOf(maskWhere(cutter, (i) => belief[i]! < 128 && finder.data[i]! > 200))) {
    let [enclosed, open] = [0, 0];
    for (const i of gap.pixels) {
      for (const next of [i - 1, i + 1, i - cutter.width, i + cutter.width]) {
        if (cutter.data[next]! >= 128) enclosed++;
        else if (finder.data[next]! <= 200) open++;
      }
    }
    const isLostPanel = gap.pixels.length > 0.02 * belief.length;
    if (isLostPanel || enclosed > 2 * open) for (const i of gap.pixels) belief[i] = 255;
  }
  return belief;
}

/** One solid car, without what touches it from behind. Its edge is where the result crosses 127.5. */
export function silhouetteOf(beliefs: Beliefs): Plane<Float32Array> {
  const { width, height } = beliefs.cutter;
  const belief = mended(beliefs);
  const believed = () => largestPiece(maskWhere(beliefs.cutter, (i) => belief[i]! >= 128));
  const subject = believed();
  const body = bodyOf(subject);
  const size = Math.sqrt(body.area);
  const fromBody = distanceTo(withoutHoles(body), 1);

  const roof = new Int32Array(width).fill(-1);
  const sill = new Int32Array(width).fill(-1);
  for (let i = 0; i < body.data.length; i++) {
    if (!body.data[i]) continue;
    sill[i % width] = i / width;
    if (roof[i % width]! < 0) roof[i % width] = i / width;
  }
  const isAbove = (i: number) => Math.floor(i / width) < roof[i % width]!;
  const isWithin = (i: number) => !isAbove(i) && i / width < sill[i % width]!;

  // The rim is left out, or one long sliver would join a mirror to the lettering behind the roof.
  const rim = 0.012 * size;
  const clutter = maskWhere(subject, () => false);
  for (const { pixels } of piecesOf(maskWhere(subject, (i) => subject.data[i] && fromBody[i]! > rim))) {
    const reachesFar = pixels.filter((i) => fromBody[i]! > size * (isAbove(i) ? ROOF_REACH : SIDE_REACH));
    // An aerial reaches far too, but has next to no area.
    if (reachesFar.length > 0.0003 * body.area) for (const i of pixels) clutter.data[i] = 1;
  }
  const fromClutter = distanceTo(clutter, 1);
  for (let i = 0; i < belief.length; i++) if (fromBody[i]! > 0 && fromClutter[i]! <= 1.5 * rim) belief[i] = 0;

  const car = believed();
  for (const { pixels, touchesBorder } of piecesOf(car, 0)) {
    if (touchesBorder) continue;
    const isGapUnderRail = pixels.length > 12 && !pixels.some(isWithin) && meanOver(belief, pixels) < 70;
    if (!isGapUnderRail) for (const i of pixels) car.data[i] = 1;
  }
  const [outside, inside] = [distanceTo(car, 1), distanceTo(car, 0)];
  for (let i = 0; i < belief.length; i++) {
    if (outside[i]! > 2) belief[i] = 0;
    else if (inside[i]! > 2) belief[i] = 255;
  }
  return blurred({ data: belief, width, height }, 1);
}
