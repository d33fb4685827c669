import { cheapestRoute, median, times } from '../raster/numbers.ts';
import { blurred } from '../raster/picture.ts';
import { distanceTo } from '../raster/regions.ts';
import { toneTable } from '../raster/tone.ts';
import type { Gap } from './adjust.ts';
import { bendOf } from './parallax.ts';
import { rowReader, type Sector } from './sector.ts';
import { type Grey, reachOf } from './view.ts';

/** Pixels a degree at which seams are planned. */
export const SEAM_DENSITY = 4;
const MOVE_PRICES = [0, 1.5, 5];
const UNSHOWN_PRICE = 400;
/** A larger step in colour is one thing seen against another, and no difference in exposure. */
const MAX_STEP = 45;

function draftOf(sector: Sector) {
  const { window } = sector;
  const width = Math.max(2, Math.floor(window.width * SEAM_DENSITY));
  const height = Math.ceil(window.height * SEAM_DENSITY);
  const [left, right] = times(2, (side) => {
    const read = rowReader(sector, side, window.x, width, SEAM_DENSITY);
    const draft = {
      colours: new Uint8ClampedArray(3 * width * height),
      isShown: new Uint8Array(width * height),
    };
    for (let y = 0; y < height; y++) {
      const { colours, isShown } = read(window.y + (y + 0.5) / SEAM_DENSITY);
      draft.colours.set(colours, 3 * y * width);
      draft.isShown.set(isShown, y * width);
    }
    return draft;
  });
  return {
    left: left!,
    right: right!,
    width,
    height,
    inBoth: left!.isShown.map((shown, i) => shown & right!.isShown[i]!),
  };
}

/** Also gives, for each channel, the logarithm of how much brighter the right photo is. */
export function planSector(shots: Sector['shots'], gaps: Gap[]) {
  const [{ camera, picture }, next] = shots;
  const { down } = reachOf(picture, camera.focal);
  const window = {
    x: camera.yaw,
    y: -camera.pitch - down,
    width: next.camera.yaw - camera.yaw,
    height: 2 * down,
  };
  const sector: Sector = { shots, window, bend: bendOf(window, gaps) };
  const { left, right, inBoth } = draftOf(sector);
  const brighter = times(3, (c) => {
    const ratios: number[] = [];
    inBoth.forEach((shown, i) => {
      const [p, q] = [left.colours[3 * i + c]!, right.colours[3 * i + c]!];
      // A blown window or a black footwell is the same in any exposure.
      if (shown && Math.min(p, q) > 12 && Math.max(p, q) < 235) ratios.push(Math.log(q / p));
    });
    return ratios.length > 50 ? median(ratios) : 0;
  });
  return { sector, brighter };
}

export type Seam = {
  /** For each row, the seam's distance from the sector's left side, in degrees. */
  route: number[];
  /** The step in colour that remains across the seam: a column for each channel, a row for each row. */
  step: Grey;
  /** The angles below the horizon between which the whole sector has picture. */
  top: number;
  bottom: number;
};

/** Cuts from top to bottom where the two photos agree best, so that nothing shows twice. */
export function cutSeam(sector: Sector, gains: number[][]): Seam {
  const { left, right, inBoth, width, height } = draftOf(sector);
  const [leftTones, rightTones] = gains.map(toneTable);
  const stepAt = (i: number, c: number) =>
    inBoth[i]! *
    (rightTones![256 * c + right.colours[3 * i + c]!]! - leftTones![256 * c + left.colours[3 * i + c]!]!);
  const mismatch = Float32Array.from(
    inBoth,
    (_, i) => Math.abs(stepAt(i, 0)) + Math.abs(stepAt(i, 1)) + Math.abs(stepAt(i, 2)),
  );
  const room = distanceTo({ data: inBoth, width, height }, 0);
  const costs = blurred({ data: mismatch, width, height }, 1).data.map(
    (cost, i) => cost + 24 * ((i % width) / width - 0.5) ** 2 + UNSHOWN_PRICE * Math.max(0, 1 - room[i]! / 3),
  );
  const route = cheapestRoute(
    times(height, (y) => costs.subarray(y * width, (y + 1) * width)),
    MOVE_PRICES,
  );

  const isWhole = (y: number) =>
    y in route &&
    left.isShown.subarray(y * width, y * width + route[y]!).every(Boolean) &&
    right.isShown.subarray(y * width + route[y]!, (y + 1) * width).every(Boolean);
  let [top, bottom] = [height >> 1, height >> 1];
  while (isWhole(top) && isWhole(top - 1)) top--;
  while (isWhole(bottom) && isWhole(bottom + 1)) bottom++;

  // The median leaves out an edge that misses its other half, which would otherwise be smeared sideways.
  const step = Float32Array.from({ length: 3 * height }, (_, i) => {
    const rows = times(13, (k) => Math.min(bottom, Math.max(top, Math.floor(i / 3) + k - 6)));
    const steps = rows.map((y) => stepAt(y * width + route[y]!, i % 3));
    return median(steps.filter((levels) => Math.abs(levels) < MAX_STEP)) || 0;
  });
  const angleOf = (row: number) => sector.window.y + (row + 0.5) / SEAM_DENSITY;
  return {
    route: route.map((x) => (x + 0.5) / SEAM_DENSITY),
    step: { data: step, width: 3, height },
    top: angleOf(top),
    bottom: angleOf(bottom),
  };
}
