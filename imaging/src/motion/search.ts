import type { Point } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { makeGrid, sample, type Window } from './grid.ts';
import type { Look, Pair } from './looks.ts';

/** What it costs for a cell's shift to differ from its neighbour's by one, and by more. */
const BEND = 150;
const BREAK = 1500;
/** What each cell of shift costs, which keeps bare paint to the guess. */
const DOUBT = 2;

const IMPOSSIBLE = 1e6;

/** The shifts to try, row by row. Each row ends in an impossible one, so that every shift has four neighbours. */
function shiftsWithin(reach: Point) {
  const row = 2 * reach.x + 2;
  const all = new Int32Array((2 * reach.y + 1) * row);
  const x = all.map((_, shift) => (shift % row) - reach.x);
  const y = all.map((_, shift) => Math.floor(shift / row) - reach.y);
  const doubt = x.map((across, shift) =>
    across > reach.x ? IMPOSSIBLE : DOUBT * (Math.abs(across) + 3 * Math.abs(y[shift]!)),
  );
  return { row, count: all.length, x, y, doubt };
}
type Shifts = ReturnType<typeof shiftsWithin>;

/** A look moved halfway along the guess: for each cell, three channels in thousandths and whether it shows. */
function meet({ channels, hidden }: Look, guess: Flow, way: number) {
  const { width, height } = guess.x;
  const cells = new Int32Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const x = (at % width) + way * guess.x.data[at]!;
    const y = Math.floor(at / width) + way * guess.y.data[at]!;
    for (let channel = 0; channel < channels.length; channel++)
      cells[at * 4 + channel] = 1000 * sample(channels[channel]!, x, y);
    if (x >= 0 && y >= 0 && x < width && y < height)
      cells[at * 4 + 3] = hidden && sample(hidden, x, y) > 0.3 ? 0 : 1;
  }
  return cells;
}

/** The cost of a cell that one of the frames does not show: about that of a fair match. */
const UNSEEN = 100;

function matchCosts(
  a: Int32Array,
  b: Int32Array,
  width: number,
  { left, top, right, bottom }: Window,
  shifts: Shifts,
) {
  const { count, doubt } = shifts;
  const costs = new Int32Array((right - left) * (bottom - top) * count);
  const back = shifts.x.map((x, shift) => 4 * ((shifts.y[shift]! >> 1) * width + (x >> 1)));
  const whole = shifts.x.map((x, shift) => 4 * (shifts.y[shift]! * width + x));
  for (let y = top, out = 0; y < bottom; y++) {
    for (let at = (y * width + left) * 4; at < (y * width + right) * 4; at += 4) {
      for (let shift = 0; shift < count; shift++, out++) {
        const i = at - back[shift]!;
        const j = i + whole[shift]!;
        let cost = UNSEEN;
        if (i >= 0 && j >= 0 && i < a.length && j < a.length && a[i + 3]! & b[j + 3]!) {
          cost = Math.abs(a[i]! - b[j]!) + Math.abs(a[i + 1]! - b[j + 1]!) + Math.abs(a[i + 2]! - b[j + 2]!);
        }
        costs[out] = cost + doubt[shift]!;
      }
    }
  }
  return costs;
}

/** Without a branch, which the processor would guess wrong half the time. */
const lesser = (a: number, b: number) => (b + ((a - b) & ((a - b) >> 31))) | 0;

/** Semi-global matching: for each cell and shift, the cheapest way to it from each of the four sides, summed. */
function pathCosts(costs: Int32Array, columns: number, rows: number, { count, row: span }: Shifts) {
  const totals = new Int32Array(costs.length);

  function walk(start: number, stride: number, steps: number) {
    let before = new Int32Array(count + 2 * span).fill(IMPOSSIBLE);
    let now = before.slice();
    let least = IMPOSSIBLE;
    for (let step = 0; step < steps; step++) {
      const broken = least + BREAK;
      let nextLeast = IMPOSSIBLE;
      for (let shift = span, at = (start + step * stride) * count; shift < span + count; shift++, at++) {
        const bent =
          lesser(
            lesser(before[shift - 1]!, before[shift + 1]!),
            lesser(before[shift - span]!, before[shift + span]!) + BEND,
          ) + BEND;
        const cost = costs[at]! + (lesser(lesser(before[shift]!, broken), bent) - least);
        now[shift] = cost;
        totals[at]! += cost;
        nextLeast = lesser(nextLeast, cost);
      }
      const spare = before;
      before = now;
      now = spare;
      least = nextLeast;
    }
  }

  for (let row = 0; row < rows; row++) {
    walk(row * columns, 1, columns);
    walk((row + 1) * columns - 1, -1, columns);
  }
  for (let column = 0; column < columns; column++) {
    walk(column, columns, rows);
    walk((rows - 1) * columns + column, -columns, rows);
  }
  return totals;
}

/** How far each cell's flow is from the guess, to the nearest half cell. Both are in cells. */
export function searchFlow({ first, second }: Pair, guess: Flow, window: Window, reach: Point): Flow {
  const shifts = shiftsWithin(reach);
  const { count } = shifts;
  const { width } = guess.x;
  const [columns, rows] = [window.right - window.left, window.bottom - window.top];
  const totals = pathCosts(
    matchCosts(meet(first, guess, -1), meet(second, guess, 1), width, window, shifts),
    columns,
    rows,
    shifts,
  );
  const found: Flow = { x: makeGrid(guess.x), y: makeGrid(guess.x) };
  for (let cell = 0; cell < columns * rows; cell++) {
    let best = cell * count;
    for (let at = best + 1; at < (cell + 1) * count; at++) if (totals[at]! < totals[best]!) best = at;
    const at = (window.top + Math.floor(cell / columns)) * width + window.left + (cell % columns);
    found.x.data[at] = shifts.x[best % count]! / 2;
    found.y.data[at] = shifts.y[best % count]! / 2;
  }
  return found;
}
