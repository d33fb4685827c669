import { clamp } from '@lotlap/domain/geometry';
import type { FrameFacts } from '../cutout/facts.ts';
import { mean, median, times } from '../raster/numbers.ts';
import { bridged, type Curve, smoothCurve } from './curves.ts';

// As logarithms of sRGB levels, in which 0.3 is about one stop.
const MAX_EXPOSURE = 0.55;
const MAX_TINT = 0.2;

/** What the camera did, as opposed to the light: a change that shows in both the car and the ground. */
function cameraDrift(paint: Curve, ground: Curve) {
  const [car, lot] = [paint, ground].map((curve) => {
    const smooth = smoothCurve(curve, [1, 2, 3]);
    const usual = median(smooth);
    return curve.map((value, i) => ({ slow: smooth[i]! - usual, quick: value - smooth[i]! }));
  });
  // The ground is the steadier witness, so the car has only to lean the same way by half as much.
  return car!.map(
    ({ slow, quick }, i) => median([0, slow, lot![i]!.slow]) + median([0, 2 * quick, lot![i]!.quick]),
  );
}

/** Each frame's gains for red, green and blue. They centre on 1, so the car keeps the colour it was shot in. */
export function gainsOf(lap: FrameFacts[]): number[][] {
  const colours = lap.map(
    ({ car, ground }) =>
      car && ground && [car.paint, ground].map((rgb) => rgb.map((level) => Math.log(level + 4))),
  );
  if (!colours.some(Boolean)) return lap.map(() => [1, 1, 1]);
  const driftOf = (read: (rgb: number[]) => number) => {
    const [paint, ground] = times(2, (part) => bridged(colours.map((parts) => parts && read(parts[part]!))));
    return cameraDrift(paint!, ground!);
  };
  const exposure = driftOf(mean);
  const tints = times(3, (c) => driftOf((rgb) => rgb[c]! - mean(rgb)));
  return exposure.map((drift, i) =>
    tints.map((tint) =>
      Math.exp(-clamp(drift, -MAX_EXPOSURE, MAX_EXPOSURE) - clamp(tint[i]!, -MAX_TINT, MAX_TINT)),
    ),
  );
}
