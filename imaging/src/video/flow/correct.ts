import type { Rect, Size } from '@lotlap/domain/geometry';
import type { Flow } from './field.ts';
import { inpaintGrid, type Grid, makeGrid, resizeGrid, smoothGrid, toWindow } from '../../motion/grid.ts';
import type { FeaturePair } from './features.ts';
import { refineFlow } from './refine.ts';
import { searchFlow, type SearchOptions } from './search.ts';

const TREND_ITERATIONS = 3;
const FRACTIONS = { width: 1, height: 1 };

/** Brings a flow to another size, where it counts in that size's cells. */
const rescaleFlow = ({ x, y }: Flow, size: Size, unit: Size = x): Flow => ({
  x: resizeGrid(x, size, size.width / unit.width),
  y: resizeGrid(y, size, size.height / unit.height),
});

function addGrid({ data }: Grid, addend: Grid, gain = 1) {
  for (let index = 0; index < data.length; index++) data[index]! += gain * addend.data[index]!;
}

function getWeightedDot(a: Grid, b: Grid, weights: Grid) {
  let sum = 0;
  for (let index = 0; index < a.data.length; index++)
    sum += a.data[index]! * b.data[index]! * weights.data[index]!;
  return sum;
}

/**
 * The part of a correction that a wrong camera explains: a shift, a tilt, and a longer or shorter step round the
 * car. Least squares by Gram-Schmidt, repeated with less weight on the cells that disagree.
 */
function fitTrend(correction: Grid, prediction: Flow, evidence: Grid): Grid {
  const terms = [
    makeGrid(correction, () => 1),
    makeGrid(correction, (x) => x),
    makeGrid(correction, (_x, y) => y),
    resizeGrid(prediction.x, correction),
  ];
  const weights = resizeGrid(evidence, correction);
  const trend = makeGrid(correction);
  const getCoefficient = (grid: Grid, term: Grid) =>
    getWeightedDot(grid, term, weights) / (getWeightedDot(term, term, weights) + 1);
  for (let iteration = 0; iteration < TREND_ITERATIONS; iteration++) {
    trend.data.fill(0);
    for (const [count, term] of terms.entries()) {
      for (const earlier of terms.slice(0, count)) addGrid(term, earlier, -getCoefficient(term, earlier));
      addGrid(trend, term, getCoefficient(correction, term));
    }
    for (let index = 0; index < trend.data.length; index++)
      weights.data[index] =
        evidence.data[index]! / (0.25 + (correction.data[index]! - trend.data[index]!) ** 2);
  }
  return trend;
}

function sumAsFractions(size: Size, ...parts: Flow[]): Flow {
  const total = { x: makeGrid(size), y: makeGrid(size) };
  for (const part of parts) {
    addGrid(total.x, part.x, 1 / size.width);
    addGrid(total.y, part.y, 1 / size.height);
  }
  return total;
}

/** Corrects a predicted flow as a whole, by what the images show in `region`. */
export function correctGlobally(
  pair: FeaturePair,
  predicted: Flow,
  region: Rect,
  options: SearchOptions,
): Flow {
  const { size, first, second } = pair;
  const prediction = rescaleFlow(predicted, size, FRACTIONS);
  const correction = searchFlow(pair, prediction, toWindow(region, size), options);
  const evidence = makeGrid(size, (_x, _y, index) => {
    const detail = Math.min(
      Math.abs(first.channels[0]!.data[index]!),
      Math.abs(second.channels[0]!.data[index]!),
    );
    return 10 * detail * (1 - (first.occlusion?.data[index] ?? 0));
  });
  const trend = {
    x: fitTrend(correction.x, prediction, evidence),
    y: fitTrend(correction.y, prediction, evidence),
  };
  return sumAsFractions(size, prediction, trend);
}

/** Corrects a predicted flow cell by cell: a search at the first of `pairs`, then refinement at each. */
export function correctLocally(
  pairs: FeaturePair[],
  predicted: Flow,
  region: Rect,
  options: SearchOptions & { priorWeight: number },
): Flow {
  const coarsest = pairs[0]!;
  let prediction = rescaleFlow(predicted, coarsest.size, FRACTIONS);
  const window = toWindow(region, coarsest.size);
  const correction = searchFlow(coarsest, prediction, window, options);
  // Beyond the window the correction carries on, or its edge would show in the car's shadow.
  const searched = makeGrid(prediction.x, (x, y) =>
    Number(x >= window.left && x < window.right && y >= window.top && y < window.bottom),
  );
  const extend = (grid: Grid) => smoothGrid(inpaintGrid(grid, searched));
  let residual = { x: extend(correction.x), y: extend(correction.y) };
  for (const pair of pairs) {
    if (pair !== coarsest)
      [prediction, residual] = [rescaleFlow(prediction, pair.size), rescaleFlow(residual, pair.size)];
    refineFlow(pair, prediction, residual, toWindow(region, pair.size), options.priorWeight);
  }
  return sumAsFractions(prediction.x, prediction, residual);
}
