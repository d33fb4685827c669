import { clamp, type Size } from '@lotlap/domain/geometry';
import { sampleFlowAtTime } from './flow/field.ts';
import {
  getCellCentre,
  type Grid,
  sampleFraction,
  WHOLE_IMAGE,
  type Window,
  toWindow,
} from '../motion/grid.ts';
import { getMaskBounds } from '../motion/outline.ts';
import type { LayeredFlow } from './flow/index.ts';

/** For each cell of an in-between: both layers' flow, the car's coverage, and the second frame's weight in each. */
export type WarpMap = Size & {
  cells: Float32Array;
  window: Window;
  progress: number;
  /** The second frame's weight wherever both frames are equally good. */
  mix: number;
};

export const CELL = {
  carX: 0,
  carY: 1,
  backgroundX: 2,
  backgroundY: 3,
  coverage: 4,
  carMix: 5,
  backgroundMix: 6,
  /** 1 where both frames show only the car. */
  interior: 7,
  length: 8,
} as const;

/** The flow's stretch is measured over this many cells each way. */
const STRETCH_RADIUS = 2;
const MIN_STRETCH = 0.05;

const NO_FLOW = { x: 0, y: 0 };

/** Any part of a cell counts as all of it, so that the car's edge is never left to the background. */
const toCoverage = (maskValue: number) => Math.min(1, 8 * maskValue);
const sampleCoverage = (mask: Grid, x: number, y: number) => toCoverage(sampleFraction(mask, x, y));

/** Fades to nothing just past the picture's edge. */
const getBorderWeight = (x: number, y: number) => clamp(1 + 100 * Math.min(x, y, 1 - x, 1 - y), 1e-3, 1);

/** Weights each frame by how wide the cell is in it. A panel that one frame sees edge-on comes from the other. */
function setCarMix({ width, cells, window, progress, mix }: WarpMap) {
  for (let row = window.top; row < window.bottom; row++) {
    for (let column = window.left; column < window.right; column++) {
      const left = row * width + Math.max(window.left, column - STRETCH_RADIUS);
      const right = row * width + Math.min(window.right - 1, column + STRETCH_RADIUS);
      const divergence =
        ((cells[right * CELL.length + CELL.carX]! - cells[left * CELL.length + CELL.carX]!) * width) /
        STRETCH_RADIUS;
      const before = (1 - mix) * Math.max(MIN_STRETCH, 1 - progress * divergence) ** 2;
      const after = mix * Math.max(MIN_STRETCH, 1 + (1 - progress) * divergence) ** 2;
      cells[(row * width + column) * CELL.length + CELL.carMix] = after / (before + after);
    }
  }
}

/** `progress` runs from 0, the first frame, to 1, the second. */
export function buildWarpMap(
  { car, background, masks: [first, second] }: LayeredFlow,
  progress: number,
): WarpMap {
  const { width, height } = car.x;
  const cells = new Float32Array(width * height * CELL.length);
  const [back, ahead, time] = [2 * progress, 2 * (1 - progress), 2 * progress - 1];
  // Favouring the nearer frame keeps a ghost faint where the flow is wrong.
  const mix = progress * progress * (3 - 2 * progress);
  const window = toWindow(background ? WHOLE_IMAGE : getMaskBounds([first, second]), car.x);
  for (let row = window.top; row < window.bottom; row++) {
    for (let column = window.left; column < window.right; column++) {
      const index = (row * width + column) * CELL.length;
      const point = getCellCentre(car.x, column, row);
      const { x, y } = point;
      const carFlow = sampleFlowAtTime(car, point, time);
      const backgroundFlow = background ? sampleFlowAtTime(background, point, time) : NO_FLOW;
      const occludedBefore = sampleCoverage(first, x - back * backgroundFlow.x, y - back * backgroundFlow.y);
      const occludedAfter = sampleCoverage(
        second,
        x + ahead * backgroundFlow.x,
        y + ahead * backgroundFlow.y,
      );
      const before =
        (1 - mix) *
        (1.000001 - occludedBefore) *
        getBorderWeight(x - back * backgroundFlow.x, y - back * backgroundFlow.y);
      const after =
        mix *
        (1.000001 - occludedAfter) *
        getBorderWeight(x + ahead * backgroundFlow.x, y + ahead * backgroundFlow.y);
      cells[index + CELL.carX] = carFlow.x;
      cells[index + CELL.carY] = carFlow.y;
      cells[index + CELL.backgroundX] = backgroundFlow.x;
      cells[index + CELL.backgroundY] = backgroundFlow.y;
      cells[index + CELL.backgroundMix] = after / (before + after);
      const maskBefore = sampleFraction(first, x - back * carFlow.x, y - back * carFlow.y);
      const maskAfter = sampleFraction(second, x + ahead * carFlow.x, y + ahead * carFlow.y);
      cells[index + CELL.interior] = Math.min(maskBefore, maskAfter);
      // Background that neither frame saw is borrowed from beside the car, by moving with it.
      cells[index + CELL.coverage] = Math.max(
        toCoverage(Math.max(maskBefore, maskAfter)),
        Math.min(1, 4 * occludedBefore, 4 * occludedAfter),
      );
    }
  }
  const warpMap = { width, height, cells, window, progress, mix };
  setCarMix(warpMap);
  return warpMap;
}
