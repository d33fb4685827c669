import type { Point, Rect, Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { filled, type Grid, makeGrid, resized, softened, windowOf } from './grid.ts';
import type { Pair } from './looks.ts';
import { refineFlow } from './refine.ts';
import { searchFlow } from './search.ts';

const TREND_ROUNDS = 3;
const FRACTIONS = { width: 1, height: 1 };

/** Brings a flow to another size, where it counts in that size's cells. */
const rescaled = ({ x, y }: Flow, size: Size, unit: Size = x): Flow => ({
  x: resized(x, size, size.width / unit.width),
  y: resized(y, size, size.height / unit.height),
});

function addTo({ data }: Grid, more: Grid, gain = 1) {
  for (let at = 0; at < data.length; at++) data[at]! += gain * more.data[at]!;
}

function weightedDot(a: Grid, b: Grid, weights: Grid) {
  let sum = 0;
  for (let at = 0; at < a.data.length; at++) sum += a.data[at]! * b.data[at]! * weights.data[at]!;
  return sum;
}

/**
 * The part of a correction that a wrong camera explains: a shift, a tilt, and a longer or shorter step round the
 * car. Least squares by Gram-Schmidt, repeated with less weight on the cells that disagree.
 */
function trendOf(found: Grid, guess: Flow, evidence: Grid): Grid {
  const terms = [
    makeGrid(found, () => 1),
    makeGrid(found, (x) => x),
    makeGrid(found, (_x, y) => y),
    resized(guess.x, found),
  ];
  const weights = resized(evidence, found);
  const trend = makeGrid(found);
  const shareOf = (grid: Grid, term: Grid) =>
    weightedDot(grid, term, weights) / (weightedDot(term, term, weights) + 1);
  for (let round = 0; round < TREND_ROUNDS; round++) {
    trend.data.fill(0);
    for (const [count, term] of terms.entries()) {
      for (const earlier of terms.slice(0, count)) addTo(term, earlier, -shareOf(term, earlier));
      addTo(trend, term, shareOf(found, term));
    }
    for (let at = 0; at < trend.data.length; at++)
      weights.data[at] = evidence.data[at]! / (0.25 + (found.data[at]! - trend.data[at]!) ** 2);
  }
  return trend;
}

function inFractions(size: Size, ...parts: Flow[]): Flow {
  const total = { x: makeGrid(size), y: makeGrid(size) };
  for (const part of parts) {
    addTo(total.x, part.x, 1 / size.width);
    addTo(total.y, part.y, 1 / size.height);
  }
  return total;
}

/** Corrects a guessed flow as a whole, by what the pictures show `within` a part of them. */
export function correctTrend(pair: Pair, guessed: Flow, within: Rect, reach: Point): Flow {
  const { size, first, second } = pair;
  const guess = rescaled(guessed, size, FRACTIONS);
  const found = searchFlow(pair, guess, windowOf(within, size), reach);
  const evidence = makeGrid(size, (_x, _y, at) => {
    const detail = Math.min(Math.abs(first.channels[0]!.data[at]!), Math.abs(second.channels[0]!.data[at]!));
    return 10 * detail * (1 - (first.hidden?.data[at] ?? 0));
  });
  return inFractions(size, guess, {
    x: trendOf(found.x, guess, evidence),
    y: trendOf(found.y, guess, evidence),
  });
}

/** Corrects it cell by cell: a search at the first size, then refinement at each. */
export function correctCells(pairs: [Pair, ...Pair[]], guessed: Flow, within: Rect, reach: Point): Flow {
  let guess = rescaled(guessed, pairs[0].size, FRACTIONS);
  const window = windowOf(within, pairs[0].size);
  const found = searchFlow(pairs[0], guess, window, reach);
  // Beyond the window the correction carries on, or its edge would show in the car's shadow.
  const searched = makeGrid(guess.x, (x, y) =>
    Number(x >= window.left && x < window.right && y >= window.top && y < window.bottom),
  );
  const spread = (grid: Grid) => softened(filled(grid, searched));
  let extra = { x: spread(found.x), y: spread(found.y) };
  for (const pair of pairs) {
    if (pair !== pairs[0]) [guess, extra] = [rescaled(guess, pair.size), rescaled(extra, pair.size)];
    refineFlow(pair, guess, extra, windowOf(within, pair.size));
  }
  return inFractions(guess.x, guess, extra);
}
