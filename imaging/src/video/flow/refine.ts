import type { Flow } from './field.ts';
import { sampleCell, type Window } from '../../motion/grid.ts';
import type { FeaturePair } from './features.ts';

const WARP_COUNT = 2;
const SWEEP_COUNT = 5;
const OVER_RELAXATION = 1.8;
/** The weight of the smoothness term, against a gradient of 1 a cell. */
const SMOOTHNESS = 0.1;
/** Differences smaller than these count as noise: in a channel, and between neighbours' flow in cells. */
const CHANNEL_NOISE = 0.02;
const FLOW_NOISE = 0.05;
/** The typical error of a good prediction, in cells. */
const PREDICTION_NOISE = 0.3;

/** For each cell, the normal equations of its channels' differences, linear about the current flow. */
function linearizeDataTerm(
  { first, second }: FeaturePair,
  prediction: Flow,
  residual: Flow,
  { left, top, right, bottom }: Window,
) {
  const { width, height } = prediction.x;
  const terms = new Float32Array(width * height * 5);
  const sum = new Float32Array(width * height);
  const difference = new Float32Array(width * height);
  const confidence = new Float32Array(width * height);
  for (let channel = 0; channel < first.channels.length; channel++) {
    const [before, after] = [first.channels[channel]!, second.channels[channel]!];
    for (let y = top; y < bottom; y++) {
      for (let x = left, index = y * width + left; x < right; x++, index++) {
        const u = prediction.x.data[index]! + residual.x.data[index]!;
        const v = prediction.y.data[index]! + residual.y.data[index]!;
        const a = sampleCell(before, x - u, y - v);
        const b = sampleCell(after, x + u, y + v);
        sum[index] = a + b;
        difference[index] = b - a;
        if (
          channel > 0 ||
          Math.abs(u) > Math.min(x, width - 1 - x) ||
          Math.abs(v) > Math.min(y, height - 1 - y)
        )
          continue;
        confidence[index] =
          first.occlusion && second.occlusion
            ? 1 -
              Math.max(sampleCell(first.occlusion, x - u, y - v), sampleCell(second.occlusion, x + u, y + v))
            : 1;
      }
    }
    for (let y = top + 1; y < bottom - 1; y++) {
      for (let x = left + 1, index = y * width + x; x < right - 1; x++, index++) {
        const gradientX = (sum[index + 1]! - sum[index - 1]!) / 2;
        const gradientY = (sum[index + width]! - sum[index - width]!) / 2;
        const error = difference[index]!;
        const weight = confidence[index]! / Math.sqrt(error * error + CHANNEL_NOISE * CHANNEL_NOISE);
        const target = gradientX * residual.x.data[index]! + gradientY * residual.y.data[index]! - error;
        terms[index * 5]! += weight * gradientX * gradientX;
        terms[index * 5 + 1]! += weight * gradientX * gradientY;
        terms[index * 5 + 2]! += weight * gradientY * gradientY;
        terms[index * 5 + 3]! += weight * gradientX * target;
        terms[index * 5 + 4]! += weight * gradientY * target;
      }
    }
  }
  return terms;
}

/** Successive over-relaxation of those equations with a total-variation smoothness term. */
function relaxFlow(terms: Float32Array, residual: Flow, { left, top, right, bottom }: Window) {
  const { width } = residual.x;
  const [u, v] = [residual.x.data, residual.y.data];
  const diffusivity = new Float32Array(u.length);
  for (let y = top; y < bottom; y++) {
    for (let x = left, index = y * width + left; x < right; x++, index++) {
      const east = x < right - 1 ? index + 1 : index;
      const south = y < bottom - 1 ? index + width : index;
      const change =
        (u[east]! - u[index]!) ** 2 +
        (v[east]! - v[index]!) ** 2 +
        (u[south]! - u[index]!) ** 2 +
        (v[south]! - v[index]!) ** 2;
      diffusivity[index] = SMOOTHNESS / Math.sqrt(change + FLOW_NOISE * FLOW_NOISE);
    }
  }
  for (let sweep = 0; sweep < SWEEP_COUNT * 2; sweep++) {
    for (let y = top; y < bottom; y++) {
      // Red-black ordering, so that no cell waits for the one before it.
      for (let x = left + ((y + sweep) & 1), index = y * width + x; x < right; x += 2, index += 2) {
        const west = x > left ? index - 1 : index;
        const east = x < right - 1 ? index + 1 : index;
        const north = y > top ? index - width : index;
        const south = y < bottom - 1 ? index + width : index;
        const own = diffusivity[index]!;
        const total = diffusivity[west]! + diffusivity[north]! + 2 * own;
        const neighboursU =
          diffusivity[west]! * u[west]! + diffusivity[north]! * u[north]! + own * (u[east]! + u[south]!);
        const neighboursV =
          diffusivity[west]! * v[west]! + diffusivity[north]! * v[north]! + own * (v[east]! + v[south]!);
        const cross = terms[index * 5 + 1]!;
        u[index]! +=
          OVER_RELAXATION *
          ((neighboursU + terms[index * 5 + 3]! - cross * v[index]!) / (terms[index * 5]! + total) -
            u[index]!);
        v[index]! +=
          OVER_RELAXATION *
          ((neighboursV + terms[index * 5 + 4]! - cross * u[index]!) / (terms[index * 5 + 2]! + total) -
            v[index]!);
      }
    }
  }
}

/** Adds an L1 penalty on the residual, so that a broad reflection cannot drag a panel's seams with it. */
function addPriorTerm(terms: Float32Array, { x, y }: Flow, priorWeight: number) {
  for (let index = 0; index < x.data.length; index++) {
    const weight = priorWeight / Math.sqrt(x.data[index]! ** 2 + y.data[index]! ** 2 + PREDICTION_NOISE ** 2);
    terms[index * 5]! += weight;
    terms[index * 5 + 2]! += weight;
  }
}

/**
 * Variational optical flow, which brings `residual` to a fraction of a cell, in place. Only the residual is kept
 * smooth, so bare paint moves as `prediction` says. Both are in cells.
 */
export function refineFlow(
  pair: FeaturePair,
  prediction: Flow,
  residual: Flow,
  window: Window,
  priorWeight: number,
) {
  for (let warp = 0; warp < WARP_COUNT; warp++) {
    const terms = linearizeDataTerm(pair, prediction, residual, window);
    addPriorTerm(terms, residual, priorWeight);
    relaxFlow(terms, residual, window);
  }
}
