import { block, join, length, patch, profile, ramp, type Solid, stripe, trim } from './shapes.ts';

const { abs, max, min } = Math;

export const AXLE_X = 1.37;
export const AXLE_Y = 0.355;
export const ARCH_RADIUS = 0.41;
export const RIM_RADIUS = 0.268;

const deckLine = profile(
  -2.3,
  2.3,
  [1.12, 1.15, 1.15, 1.12, 1.09, 1.07, 1.06, 1.06, 1.06, 1.06, 1.02, 0.96, 0.8],
);
const flankLine = profile(
  0.2,
  1.2,
  [0.84, 0.89, 0.905, 0.875, 0.88, 0.895, 0.91, 0.915, 0.915, 0.925, 0.885, 0.86, 0.83, 0.8, 0.77],
);
const noseLine = profile(0.2, 1, [2.19, 2.26, 2.21, 2.26, 2.25, 2.24, 2.21, 2.14, 2.05]);
const tailLine = profile(0.2, 1.2, [2.02, 2.15, 2.22, 2.26, 2.27, 2.17, 2.17, 2.19, 2.21, 2.12, 2.05]);

/** Each of these is the distance to one face of the body. The car is symmetric, so z is never negative. */
export const nose: Solid = (x, y, z) =>
  (x - noseLine(y) + z * z * (0.14 + 0.46 * z * z * z * z)) / length(1, 1.5 * min(z * z * z, 1));
export const tail: Solid = (x, y, z) =>
  (-x - tailLine(y) + z * z * (0.1 + 0.34 * z * z * z * z)) / length(1, 1.2 * min(z * z * z, 1));
export const roof: Solid = (x, y, z) => y - 1.56 + 0.062 * (x + 0.42) * (x + 0.42) + 0.11 * z * z;
export const windshield: Solid = (x, y, z) =>
  0.51 * (x - 1.13 + 0.34 * z * z) + 0.86 * (y - 1.06) + 0.14 * (y - 1.25) * (y - 1.25);
export const rearWindow: Solid = (x, y, z) => 0.6 * (-x - 2.1 + 0.3 * z * z) + 0.8 * (y - 1.12);
export const sideWindow: Solid = (x, y, z) =>
  0.92 * (z - 0.825 + (y - 1.02) * (0.3 + 0.24 * (y - 1.02)) + 0.032 * (x + 0.1) * (x + 0.1));

export const glasshouse: Solid = (x, y, z) => {
  const top = trim(trim(roof(x, y, z), windshield(x, y, z), 0.12), rearWindow(x, y, z), 0.05);
  return max(trim(top, sideWindow(x, y, z), 0.09), 0.9 - y);
};

export const fromAxle = (x: number, y: number) => length(abs(x) - AXLE_X, y - AXLE_Y);
export const fromArch = (x: number, y: number) => fromAxle(x, max(y, AXLE_Y - 0.05)) - ARCH_RADIUS;

export const shell: Solid = (x, y, z) => {
  const arch = fromArch(x, y);
  const width = flankLine(y) - 0.009 * x * x;
  const flank = z - width - (0.925 - width) * ramp(0.24, -0.02, arch) - 0.008 * ramp(0.058, 0.046, arch);
  const ridge = 0.018 * ramp(0.1, 0, abs(z - 0.68 + 0.15 * x)) * ramp(2.15, 1.7, x);
  const deck = y - deckLine(x) + 0.085 * z * z - ridge * 0.6;
  const floor = 0.215 + 0.09 * ramp(-1.6, -2.3, x) - y;
  const ends = max(nose(x, y, z), tail(x, y, z));
  const lower = trim(trim(trim(flank, ends, 0.13), deck, 0.085), floor, 0.04);
  const spoiler = trim(
    patch(x + 1.62 - 0.22 * z * z, roof(x, y, z) + 0.022, 0.24, 0.022, 0.016),
    sideWindow(x, y, z) + 0.015,
    0.05,
  );
  return trim(join(lower, join(glasshouse(x, y, z), spoiler, 0.012), 0.03), min(-arch, z - 0.55), 0.012);
};

export const tyre: Solid = (x, y, z) => patch(fromAxle(x, y) - 0.311, z - 0.8, 0.051, 0.118, 0.036);

/** Five pairs of spokes in a dished rim. */
export const alloy: Solid = (x, y, z) => {
  const radius = fromAxle(x, y);
  const aside = radius * Math.sin(stripe(Math.atan2(y - AXLE_Y, abs(x) - AXLE_X), (2 * Math.PI) / 5));
  const face = z - 0.872 - 0.085 * radius;
  const spokes = max(patch(aside - 0.004 - 0.2 * radius, face, 0.0125, 0.02, 0.005), radius - RIM_RADIUS);
  const rim = patch(radius - RIM_RADIUS + 0.007, z - 0.82, 0.009, 0.1, 0.005);
  return join(join(spokes, patch(radius, face, 0.068, 0.02, 0.008), 0.01), rim, 0.006);
};

export const brake: Solid = (x, y, z) => patch(fromAxle(x, y), z - 0.72, 0.17, 0.1, 0.004);

export const mirror: Solid = (x, y, z) =>
  join(
    block(x - 0.66 + 0.25 * (z - 0.9), y - 1.115, z - 0.97, 0.052, 0.062, 0.108, 0.05),
    block(x - 0.68, y - 1.045, z - 0.86, 0.035, 0.014, 0.08, 0.012),
    0.03,
  );

export const handles: Solid = (x, y, z) =>
  block(abs(x + 0.55) - 0.48, y - 0.91 + 0.03 * x, z - 0.908 - 0.018 * x, 0.095, 0.015, 0.014, 0.013);

export const roofRails: Solid = (x, y, z) =>
  max(
    length(roof(x, y, z) + 0.03 - 0.046 * ramp(0.86, 0.6, abs(x + 0.7)), z - 0.52) - 0.016,
    abs(x + 0.7) - 0.84,
  );

export const exhausts: Solid = (x, y, z) =>
  patch(length(y - 0.325, (z - 0.56) * 0.7) - 0.036, x + 2.08, 0.006, 0.09, 0.004);

export const car: Solid = (x, y, side) => {
  const z = abs(side);
  const body = shell(x, y, z);
  if (y > 0.8) return min(body, mirror(x, y, z), handles(x, y, z), roofRails(x, y, z));
  return min(
    body,
    tyre(x, y, z),
    exhausts(x, y, z),
    fromAxle(x, y) < 0.33 ? min(alloy(x, y, z), brake(x, y, z)) : 1,
  );
};
