import { wrap } from '@lotlap/domain/angles';
import { mean, median, sum } from '../raster/numbers.ts';

/** One value for each frame of a lap, which closes on itself. */
export type Curve = number[];

/** Fills each run of nulls with a straight line between its ends. At least one value must be known. */
export const bridged = (values: (number | null)[]): Curve =>
  values.map((value, i) => {
    if (value !== null) return value;
    const at = (step: number) => values[wrap(i + step, values.length)] ?? null;
    let [back, on] = [1, 1];
    while (at(-back) === null) back++;
    while (at(on) === null) on++;
    return (at(-back)! * on + at(on)! * back) / (back + on);
  });

/** The part of a curve that repeats `order` times in a lap. */
export function harmonic(curve: Curve, order: number): Curve {
  const step = (2 * Math.PI * order) / curve.length;
  const gain = 1 + Math.sign(curve.length - 2 * order);
  const cos = gain * mean(curve.map((value, i) => value * Math.cos(i * step)));
  const sin = gain * mean(curve.map((value, i) => value * Math.sin(i * step)));
  return curve.map((_, i) => cos * Math.cos(i * step) + sin * Math.sin(i * step));
}

export const added = (curves: Curve[]) => curves[0]!.map((_, i) => sum(curves.map((curve) => curve[i]!)));

/** The curve's mean and the given harmonics, fitted so that a few wild frames do not pull them. */
export function smoothCurve(curve: Curve, orders: number[]): Curve {
  let fit = curve.map(() => 0).fill(median(curve));
  for (let round = 0; round < 4; round++) {
    const misses = curve.map((value, i) => value - fit[i]!);
    const limit = 3 * median(misses.map(Math.abs));
    const tamed = fit.map((value, i) => value + Math.max(-limit, Math.min(limit, misses[i]!)));
    fit = added([fit.fill(mean(tamed)), ...orders.map((order) => harmonic(tamed, order))]);
  }
  return fit;
}
