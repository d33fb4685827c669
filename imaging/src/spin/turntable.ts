import { clamp } from '@lotlap/domain/geometry';
import { mean } from '../raster/numbers.ts';
import type { Curve } from './curves.ts';

/** As a logarithm of scale. A larger change is the photographer stepping closer. */
const MAX_SCALE_AMPLITUDE = 0.06;
/** In units of the outline's vertical spread. */
const MAX_OFFSET_AMPLITUDE = 1;
/** 0 gives a sine wave and 1 a sawtooth. */
const SAWTOOTH_SHARPNESS = 0.5;

/** The least-squares multiple of `basis`, whose mean is 0, limited to `maxAmplitude`. */
function fitAmplitude(curve: Curve, basis: Curve, maxAmplitude: number): Curve {
  const peak = Math.max(...basis.map(Math.abs));
  const curveMean = mean(curve);
  const gain =
    mean(curve.map((value, i) => (value - curveMean) * basis[i]!)) / mean(basis.map((value) => value ** 2));
  return basis.map((value) =>
    peak === 0 ? 0 : value * clamp(gain, -maxAmplitude / peak, maxAmplitude / peak),
  );
}

/** Twice each frame's bearing in radians, counted from a view in which the car is narrowest. */
function estimatePhases(aspectRatios: Curve): Curve {
  const phases = aspectRatios.map((_, index) => (4 * Math.PI * index) / aspectRatios.length);
  const correlate = (wave: typeof Math.sin) =>
    mean(aspectRatios.map((ratio, i) => -ratio * wave(phases[i]!)));
  const narrowestPhase = Math.atan2(correlate(Math.sin), correlate(Math.cos));
  return phases.map((phase) => phase - narrowestPhase);
}

/**
 * The parts of a lap's measured curves that perspective also causes on a turntable. The car looks largest
 * end-on, when it is nearest. Its centre crosses the picture quickly as the near end swings past, and drifts
 * back slowly. Each has a fixed shape and one fitted amplitude, so little camera shake passes into the fit.
 */
export function fitTurntable(measured: { aspectRatios: Curve; logScales: Curve; centerOffsets: Curve }) {
  const phases = estimatePhases(measured.aspectRatios);
  const sawtooth = phases.map((phase) =>
    Math.atan2(SAWTOOTH_SHARPNESS * Math.sin(phase), 1 - SAWTOOTH_SHARPNESS * Math.cos(phase)),
  );
  return {
    logScales: fitAmplitude(measured.logScales, phases.map(Math.cos), MAX_SCALE_AMPLITUDE),
    centerOffsets: fitAmplitude(measured.centerOffsets, sawtooth, MAX_OFFSET_AMPLITUDE),
  };
}
