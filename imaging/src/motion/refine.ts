import type { Flow } from './flow.ts';
import { sample, type Window } from './grid.ts';
import type { Pair } from './looks.ts';

const WARPS = 2;
const SWEEPS = 5;
const OVER_RELAXATION = 1.8;
/** How firmly neighbouring cells hold together, against a gradient of 1 a cell. */
const STIFFNESS = 0.1;
/** Differences smaller than these count as noise: in a channel, and between neighbours' flow in cells. */
const LOOK_NOISE = 0.02;
const FLOW_NOISE = 0.05;

/** For each cell, the normal equations of its channels' differences, linear about the current flow. */
function lineariseLooks(
  { first, second }: Pair,
  guess: Flow,
  extra: Flow,
  { left, top, right, bottom }: Window,
) {
  const { width, height } = guess.x;
  const terms = new Float32Array(width * height * 5);
  const sum = new Float32Array(width * height);
  const difference = new Float32Array(width * height);
  const trust = new Float32Array(width * height);
  for (let channel = 0; channel < first.channels.length; channel++) {
    const [before, after] = [first.channels[channel]!, second.channels[channel]!];
    for (let y = top; y < bottom; y++) {
      for (let x = left, at = y * width + left; x < right; x++, at++) {
        const u = guess.x.data[at]! + extra.x.data[at]!;
        const v = guess.y.data[at]! + extra.y.data[at]!;
        const a = sample(before, x - u, y - v);
        const b = sample(after, x + u, y + v);
        sum[at] = a + b;
        difference[at] = b - a;
        if (
          channel > 0 ||
          Math.abs(u) > Math.min(x, width - 1 - x) ||
          Math.abs(v) > Math.min(y, height - 1 - y)
        )
          continue;
        trust[at] =
          first.hidden && second.hidden
            ? 1 - Math.max(sample(first.hidden, x - u, y - v), sample(second.hidden, x + u, y + v))
            : 1;
      }
    }
    for (let y = top + 1; y < bottom - 1; y++) {
      for (let x = left + 1, at = y * width + x; x < right - 1; x++, at++) {
        const slopeX = (sum[at + 1]! - sum[at - 1]!) / 2;
        const slopeY = (sum[at + width]! - sum[at - width]!) / 2;
        const off = difference[at]!;
        const weight = trust[at]! / Math.sqrt(off * off + LOOK_NOISE * LOOK_NOISE);
        const target = slopeX * extra.x.data[at]! + slopeY * extra.y.data[at]! - off;
        terms[at * 5]! += weight * slopeX * slopeX;
        terms[at * 5 + 1]! += weight * slopeX * slopeY;
        terms[at * 5 + 2]! += weight * slopeY * slopeY;
        terms[at * 5 + 3]! += weight * slopeX * target;
        terms[at * 5 + 4]! += weight * slopeY * target;
      }
    }
  }
  return terms;
}

/** Balances those equations against smoothness, which gives way where the flow already has a step. */
function relax(terms: Float32Array, extra: Flow, { left, top, right, bottom }: Window) {
  const { width } = extra.x;
  const [u, v] = [extra.x.data, extra.y.data];
  const bond = new Float32Array(u.length);
  for (let y = top; y < bottom; y++) {
    for (let x = left, at = y * width + left; x < right; x++, at++) {
      const east = x < right - 1 ? at + 1 : at;
      const south = y < bottom - 1 ? at + width : at;
      const change =
        (u[east]! - u[at]!) ** 2 +
        (v[east]! - v[at]!) ** 2 +
        (u[south]! - u[at]!) ** 2 +
        (v[south]! - v[at]!) ** 2;
      bond[at] = STIFFNESS / Math.sqrt(change + FLOW_NOISE * FLOW_NOISE);
    }
  }
  for (let sweep = 0; sweep < SWEEPS * 2; sweep++) {
    for (let y = top; y < bottom; y++) {
      // Alternate squares of a chessboard, so that no cell waits for the one before it.
      for (let x = left + ((y + sweep) & 1), at = y * width + x; x < right; x += 2, at += 2) {
        const west = x > left ? at - 1 : at;
        const east = x < right - 1 ? at + 1 : at;
        const north = y > top ? at - width : at;
        const south = y < bottom - 1 ? at + width : at;
        const own = bond[at]!;
        const bonds = bond[west]! + bond[north]! + 2 * own;
        const pullU = bond[west]! * u[west]! + bond[north]! * u[north]! + own * (u[east]! + u[south]!);
        const pullV = bond[west]! * v[west]! + bond[north]! * v[north]! + own * (v[east]! + v[south]!);
        const cross = terms[at * 5 + 1]!;
        u[at]! +=
          OVER_RELAXATION *
          ((pullU + terms[at * 5 + 3]! - cross * v[at]!) / (terms[at * 5]! + bonds) - u[at]!);
        v[at]! +=
          OVER_RELAXATION *
          ((pullV + terms[at * 5 + 4]! - cross * u[at]!) / (terms[at * 5 + 2]! + bonds) - v[at]!);
      }
    }
  }
}

/**
 * Variational optical flow, which brings `extra` to a fraction of a cell, in place. Only this departure from the
 * guess is kept smooth, so bare paint moves as the guess says. Both are in cells.
 */
export function refineFlow(pair: Pair, guess: Flow, extra: Flow, window: Window) {
  for (let warp = 0; warp < WARPS; warp++) relax(lineariseLooks(pair, guess, extra, window), extra, window);
}
