import type { Rect } from '@lotlap/domain/geometry';
import type { Pose } from '../../motion/camera.ts';
import { type Grid, makeGrid, WHOLE_IMAGE } from '../../motion/grid.ts';
import { getMaskBounds } from '../../motion/outline.ts';
import type { Volume } from '../../motion/volume.ts';
import { correctGlobally, correctLocally } from './correct.ts';
import {
  extractBackgroundFeatures,
  extractCarFeatures,
  type FeaturePair,
  halveImages,
  type MaskedImage,
} from './features.ts';
import type { Flow } from './field.ts';
import { predictBackgroundFlow, predictCarFlow } from './predict.ts';

export type FlowFrame = MaskedImage & { pose: Pose };
type FramePair = [FlowFrame, FlowFrame];

/** The car and its background move apart, so each has its own flow. A backdrop has none. */
export type LayeredFlow = { car: Flow; background: Flow | null; masks: [Grid, Grid] };

/** Ranges are in cells. A car turns sideways, so most of a prediction's error is horizontal. */
const GLOBAL_SEARCH = { range: { x: 7, y: 2 }, shiftPenalty: 2 };
const WEAK_PRIOR = { range: { x: 4, y: 1 }, shiftPenalty: 2, priorWeight: 0 };
const STRONG_PRIOR = { range: { x: 6, y: 0 }, shiftPenalty: 24, priorWeight: 0.01 };
const MAX_STATIC_DIFFERENCE = 0.015;
const ZERO_GRID = makeGrid({ width: 2, height: 2 });

/** On a turntable the background is the same in both frames, except for the shadow, which may take a third of it. */
function hasStaticBackground([first, second]: FramePair) {
  let balance = 0;
  for (let index = 0; index < first.luma.data.length; index++) {
    if (first.mask.data[index]! + second.mask.data[index]! > 0) continue;
    balance += Math.abs(first.luma.data[index]! - second.luma.data[index]!) < MAX_STATIC_DIFFERENCE ? 1 : -2;
  }
  return balance >= 0;
}

/** Corrects a prediction that may be wrong as a whole. */
function correctRoughPrediction(pairs: FeaturePair[], predicted: Flow, region: Rect) {
  const [coarsest, ...finer] = pairs;
  return correctLocally(
    finer,
    correctGlobally(coarsest!, predicted, region, GLOBAL_SEARCH),
    region,
    WEAK_PRIOR,
  );
}

/**
 * Predicts the flow between two neighbouring frames from their poses, and corrects it by their images.
 * `isVerified` says whether feature tracks confirmed those poses.
 */
export function estimateFlow(
  frames: FramePair,
  surface: Volume,
  { isVerified, hasBackdrop }: { isVerified: boolean; hasBackdrop: boolean },
): LayeredFlow {
  const poses: [Pose, Pose] = [frames[0].pose, frames[1].pose];
  const masks: [Grid, Grid] = [frames[0].mask, frames[1].mask];
  const bounds = getMaskBounds(masks);
  const halves = halveImages(frames);
  const quarters = halveImages(halves);
  const eighths = halveImages(quarters);

  const predicted = predictCarFlow(surface, poses, masks, bounds);
  const car = isVerified
    ? correctLocally([halves, frames].map(extractCarFeatures), predicted, bounds, STRONG_PRIOR)
    : correctRoughPrediction([quarters, halves, frames].map(extractCarFeatures), predicted, bounds);

  function estimateBackgroundFlow(): Flow {
    if (hasStaticBackground(frames)) return { x: ZERO_GRID, y: ZERO_GRID };
    return correctRoughPrediction(
      [eighths, quarters, halves].map(extractBackgroundFeatures),
      predictBackgroundFlow(poses, eighths[0]!.luma),
      WHOLE_IMAGE,
    );
  }
  const background = hasBackdrop ? null : estimateBackgroundFlow();
  // Coarser masks reach a little past the car's edge.
  return { car, background, masks: [halves[0]!.mask, halves[1]!.mask] };
}
