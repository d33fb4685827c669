import type { Point } from '@lotlap/domain/geometry';
import type { Flow } from './field.ts';
import { makeGrid, sampleCell, type Window } from '../../motion/grid.ts';
import type { FeatureMap, FeaturePair } from './features.ts';

/** How far from the prediction to search, in cells, and what each cell of shift costs. */
export type SearchOptions = { range: Point; shiftPenalty: number };

/** What it costs for a cell's shift to differ from its neighbour's by one, and by more. */
const SMALL_STEP_PENALTY = 150;
const LARGE_STEP_PENALTY = 1500;

const INFINITE_COST = 1e6;

/** The shifts to try, row by row. Each row ends in a sentinel, so that every shift has four neighbours. */
function listShifts({ range, shiftPenalty }: SearchOptions) {
  const row = 2 * range.x + 2;
  const all = new Int32Array((2 * range.y + 1) * row);
  const x = all.map((_, shift) => (shift % row) - range.x);
  const y = all.map((_, shift) => Math.floor(shift / row) - range.y);
  const penalties = x.map((shiftX, shift) =>
    shiftX > range.x ? INFINITE_COST : shiftPenalty * (Math.abs(shiftX) + 3 * Math.abs(y[shift]!)),
  );
  return { row, count: all.length, x, y, penalties };
}
type Shifts = ReturnType<typeof listShifts>;

/** Warps a feature map halfway along `prediction`: for each cell, three channels in thousandths and its visibility. */
function warpToMidpoint({ channels, occlusion }: FeatureMap, prediction: Flow, direction: number) {
  const { width, height } = prediction.x;
  const cells = new Int32Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) + direction * prediction.x.data[index]!;
    const y = Math.floor(index / width) + direction * prediction.y.data[index]!;
    for (let channel = 0; channel < channels.length; channel++)
      cells[index * 4 + channel] = 1000 * sampleCell(channels[channel]!, x, y);
    if (x >= 0 && y >= 0 && x < width && y < height)
      cells[index * 4 + 3] = occlusion && sampleCell(occlusion, x, y) > 0.3 ? 0 : 1;
  }
  return cells;
}

/** The cost of a cell that one of the frames does not show: about that of a fair match. */
const OCCLUSION_COST = 100;

function getMatchCosts(
  a: Int32Array,
  b: Int32Array,
  width: number,
  { left, top, right, bottom }: Window,
  shifts: Shifts,
) {
  const { count, penalties } = shifts;
  const costs = new Int32Array((right - left) * (bottom - top) * count);
  const halfOffsets = shifts.x.map((x, shift) => 4 * ((shifts.y[shift]! >> 1) * width + (x >> 1)));
  const offsets = shifts.x.map((x, shift) => 4 * (shifts.y[shift]! * width + x));
  for (let y = top, out = 0; y < bottom; y++) {
    for (let index = (y * width + left) * 4; index < (y * width + right) * 4; index += 4) {
      for (let shift = 0; shift < count; shift++, out++) {
        const i = index - halfOffsets[shift]!;
        const j = i + offsets[shift]!;
        let cost = OCCLUSION_COST;
        if (i >= 0 && j >= 0 && i < a.length && j < a.length && a[i + 3]! & b[j + 3]!) {
          cost = Math.abs(a[i]! - b[j]!) + Math.abs(a[i + 1]! - b[j + 1]!) + Math.abs(a[i + 2]! - b[j + 2]!);
        }
        costs[out] = cost + penalties[shift]!;
      }
    }
  }
  return costs;
}

/** Branchless, because the branch would be mispredicted half the time. */
const minInt = (a: number, b: number) => (b + ((a - b) & ((a - b) >> 31))) | 0;

/** Semi-global matching: for each cell and shift, the cheapest way to it from each of the four sides, summed. */
function aggregateCosts(costs: Int32Array, columns: number, rows: number, { count, row: span }: Shifts) {
  const totals = new Int32Array(costs.length);

  function aggregatePath(start: number, stride: number, steps: number) {
    let previous = new Int32Array(count + 2 * span).fill(INFINITE_COST);
    let current = previous.slice();
    let minimum = INFINITE_COST;
    for (let step = 0; step < steps; step++) {
      const largeStep = minimum + LARGE_STEP_PENALTY;
      let nextMinimum = INFINITE_COST;
      for (
        let shift = span, index = (start + step * stride) * count;
        shift < span + count;
        shift++, index++
      ) {
        const smallStep =
          minInt(
            minInt(previous[shift - 1]!, previous[shift + 1]!),
            minInt(previous[shift - span]!, previous[shift + span]!) + SMALL_STEP_PENALTY,
          ) + SMALL_STEP_PENALTY;
        const cost = costs[index]! + (minInt(minInt(previous[shift]!, largeStep), smallStep) - minimum);
        current[shift] = cost;
        totals[index]! += cost;
        nextMinimum = minInt(nextMinimum, cost);
      }
      const spare = previous;
      previous = current;
      current = spare;
      minimum = nextMinimum;
    }
  }

  for (let row = 0; row < rows; row++) {
    aggregatePath(row * columns, 1, columns);
    aggregatePath((row + 1) * columns - 1, -1, columns);
  }
  for (let column = 0; column < columns; column++) {
    aggregatePath(column, columns, rows);
    aggregatePath((rows - 1) * columns + column, -columns, rows);
  }
  return totals;
}

/** How far each cell's flow is from `prediction`, to the nearest half cell. Both are in cells. */
export function searchFlow(
  { first, second }: FeaturePair,
  prediction: Flow,
  window: Window,
  options: SearchOptions,
): Flow {
  const shifts = listShifts(options);
  const { count } = shifts;
  const { width } = prediction.x;
  const [columns, rows] = [window.right - window.left, window.bottom - window.top];
  const totals = aggregateCosts(
    getMatchCosts(
      warpToMidpoint(first, prediction, -1),
      warpToMidpoint(second, prediction, 1),
      width,
      window,
      shifts,
    ),
    columns,
    rows,
    shifts,
  );
  const residual: Flow = { x: makeGrid(prediction.x), y: makeGrid(prediction.x) };
  for (let cell = 0; cell < columns * rows; cell++) {
    let best = cell * count;
    for (let index = best + 1; index < (cell + 1) * count; index++)
      if (totals[index]! < totals[best]!) best = index;
    const index = (window.top + Math.floor(cell / columns)) * width + window.left + (cell % columns);
    residual.x.data[index] = shifts.x[best % count]! / 2;
    residual.y.data[index] = shifts.y[best % count]! / 2;
  }
  return residual;
}
