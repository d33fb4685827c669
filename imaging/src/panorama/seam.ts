import { clamp } from '@lotlap/domain/geometry';
import { cheapestRoute, median, times } from '../raster/numbers.ts';
import { blurred } from '../raster/picture.ts';
import { distanceTo } from '../raster/regions.ts';
import { toneTable } from '../raster/tone.ts';
import { type Draft, renderDraft } from './draft.ts';
import { alignAcrossSeam } from './seam-alignment.ts';
import { SEAM_DENSITY, type Sector } from './sector.ts';
import type { Grey } from './view.ts';

const MOVE_PENALTIES = [0, 1.5, 5];
const OFF_CENTRE_PENALTY = 24;
const NO_OVERLAP_PENALTY = 400;
/** A larger step in colour is one thing seen against another, and no difference in exposure. */
const MAX_COLOUR_STEP = 45;

export type Seam = {
  /** With its photos aligned along the route. */
  sector: Sector;
  /** For each row, the seam's distance from the sector's left side, in degrees. */
  route: number[];
  /** The step in colour that remains across the seam: a column for each channel, a row for each row. */
  step: Grey;
  /** The angles below the horizon between which the whole sector has picture. */
  top: number;
  bottom: number;
};

type ToneTables = ArrayLike<number>[];

const getColourStep = ({ left, right }: Draft, tones: ToneTables, pixel: number, channel: number) =>
  tones[1]![256 * channel + right.colours[3 * pixel + channel]!]! -
  tones[0]![256 * channel + left.colours[3 * pixel + channel]!]!;

/** For each row of the draft, the column of the cheapest cut. */
function findRoute(draft: Draft, tones: ToneTables): number[] {
  const { overlap, width, height } = draft;
  const mismatch = new Float32Array(overlap.length);
  for (let pixel = 0; pixel < overlap.length; pixel++) {
    for (let channel = 0; channel < 3; channel++)
      mismatch[pixel]! += overlap[pixel]! * Math.abs(getColourStep(draft, tones, pixel, channel));
  }
  const borderDistance = distanceTo({ data: overlap, width, height }, 0);
  const costs = blurred({ data: mismatch, width, height }, 1).data.map(
    (cost, i) =>
      cost +
      OFF_CENTRE_PENALTY * ((i % width) / width - 0.5) ** 2 +
      NO_OVERLAP_PENALTY * Math.max(0, 1 - borderDistance[i]! / 3),
  );
  return cheapestRoute(
    times(height, (y) => costs.subarray(y * width, (y + 1) * width)),
    MOVE_PENALTIES,
  );
}

/** The first and last of the middle rows in which each photo reaches the seam. */
function findCoveredRows({ left, right, width, height }: Draft, columns: number[]) {
  const isCovered = (y: number) =>
    y in columns &&
    left.isShown.subarray(y * width, y * width + columns[y]!).every(Boolean) &&
    right.isShown.subarray(y * width + columns[y]!, (y + 1) * width).every(Boolean);
  let [top, bottom] = [height >> 1, height >> 1];
  while (isCovered(top) && isCovered(top - 1)) top--;
  while (isCovered(bottom) && isCovered(bottom + 1)) bottom++;
  return { top, bottom };
}

/** Cuts from top to bottom where the two photos agree best, so that nothing shows twice. */
export function cutSeam(unaligned: Sector, gains: number[][]): Seam {
  const tones = gains.map(toneTable);
  const columns = findRoute(renderDraft(unaligned), tones);
  const route = columns.map((column) => (column + 0.5) / SEAM_DENSITY);
  const sector = alignAcrossSeam(unaligned, route, tones);
  const draft = renderDraft(sector);
  const { top, bottom } = findCoveredRows(draft, columns);

  // The median leaves out an edge that misses its other half, which would otherwise be smeared sideways.
  const step = Float32Array.from({ length: 3 * draft.height }, (_, i) => {
    const steps = times(13, (k) => {
      const row = clamp(Math.floor(i / 3) + k - 6, top, bottom);
      const pixel = row * draft.width + columns[row]!;
      return draft.overlap[pixel]! * getColourStep(draft, tones, pixel, i % 3);
    });
    return median(steps.filter((levels) => Math.abs(levels) < MAX_COLOUR_STEP)) || 0;
  });
  const toAngle = (row: number) => sector.window.y + (row + 0.5) / SEAM_DENSITY;
  return {
    sector,
    route,
    step: { data: step, width: 3, height: draft.height },
    top: toAngle(top),
    bottom: toAngle(bottom),
  };
}
