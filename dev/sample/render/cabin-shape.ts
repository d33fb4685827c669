import { block, join, length, patch, ramp, type Solid, trim } from './shapes.ts';

const { abs, max, min } = Math;

export const STEERING_Z = -0.38;

/** Each of these is the distance to one face of the cabin, negative inside. */
export const ceiling: Solid = (x, y, z) => y - 1.5 + 0.05 * (x + 0.4) * (x + 0.4) + 0.1 * z * z;
export const ahead: Solid = (x, y, z) => 0.51 * (x - 1.2 + 0.3 * z * z) + 0.86 * (y - 1.06);
export const behind: Solid = (x, y, z) => 0.6 * (-x - 2.05 + 0.3 * z * z) + 0.8 * (y - 1.12);
export const beside: Solid = (_, y, z) => (abs(z) - 0.8 + 0.38 * max(0, y - 1)) * 0.94;

export const walls: Solid = (x, y, z) => {
  const top = trim(ceiling(x, y, z), max(ahead(x, y, z), behind(x, y, z)), 0.1);
  const room = min(-trim(top, beside(x, y, z), 0.14), y - 0.32, 1.3 - x);
  const sill = patch(y - 0.9, abs(z) - 0.83, 0.085, 0.085, 0.05);
  const armrests = block(abs(x + 0.36) - 0.5, y - 0.7, abs(z) - 0.79, 0.3, 0.035, 0.1, 0.03);
  const pillars = patch(x + 0.4 + 0.14 * (y - 1), beside(x, y, z), 0.07, 0.035, 0.03);
  return join(join(room, min(sill, armrests), 0.02), pillars, 0.025);
};

export const dashboard: Solid = (x, y, z) => {
  const fascia = patch(x - 1.12 + 0.1 * z * z, y - 0.8 - 0.05 * (x - 0.7), 0.44, 0.19, 0.07);
  const binnacle = block(x - 0.76, y - 0.95, z - STEERING_Z, 0.15, 0.095, 0.19, 0.06);
  const recess = max(patch(y - 0.955, z - STEERING_Z, 0.062, 0.155, 0.04), x - 0.665);
  const tunnel = block(x - 0.25, y - 0.46 - 0.14 * ramp(0.35, 0.8, x), z, 0.65, 0.2, 0.115, 0.03);
  return trim(join(join(fascia, binnacle, 0.04), tunnel, 0.05), -recess, 0.01);
};

export const screen: Solid = (x, y, z) =>
  block(x - 0.68 - 0.15 * (y - 1), y - 1.01, z, 0.012, 0.078, 0.145, 0.011);

/** Up the face of the steering wheel, from its middle. */
export const upWheel = (x: number, y: number) => 0.37 * (x - 0.44) + 0.93 * (y - 0.9);

export const steeringWheel: Solid = (x, y, z) => {
  const depth = 0.93 * (x - 0.44) - 0.37 * (y - 0.9);
  const up = upWheel(x, y);
  const across = z - STEERING_Z;
  const rim = length(length(up, across) - 0.168, depth) - 0.018;
  const spokes = min(
    block(depth - 0.01, up, across, 0.012, 0.027, 0.16, 0.011),
    block(depth - 0.01, up + 0.09, across, 0.011, 0.08, 0.026, 0.01),
  );
  const hub = min(
    block(depth - 0.012, up, across, 0.034, 0.06, 0.068, 0.032),
    block(depth - 0.2, up, across, 0.16, 0.045, 0.05, 0.03),
  );
  return join(join(rim, spokes, 0.02), hub, 0.012);
};

/** Forward from the middle of the nearer backrest. */
export const seatDepth = (x: number, y: number) => x + (x > -0.85 ? 0.36 : 1.24) + 0.27 * (y - 0.85);

export const seats: Solid = (x, y, z) => {
  const across = abs(abs(z) - 0.38);
  const bolster = 0.05 * ramp(0.1, 0.24, across) * ramp(1.1, 0.9, y);
  let nearest = block(x + 1.28 + 0.27 * (y - 0.85), y - 0.75, z, 0.08, 0.3, 0.7, 0.05);
  for (let back = 0.36; back < 1.3; back += 0.88) {
    const depth = x + back + 0.27 * (y - 0.85);
    nearest = min(
      nearest,
      0.9 * block(depth - bolster, y - 0.82, across + 0.07 * ramp(0.85, 1.2, y), 0.065, 0.31, 0.25, 0.06),
      0.9 * block(depth - 0.025, y - 1.255, across + 0.12 * (y - 1.25), 0.056, 0.088, 0.115, 0.052),
      block(x + back - 0.32, y - 0.5 - bolster, across, 0.27, 0.08, 0.25, 0.06),
    );
  }
  return nearest;
};

export const brightwork: Solid = (x, y, z) =>
  min(
    block(
      abs(x + 0.8 + 0.27 * (y - 0.85)) - 0.44,
      y - 1.15,
      abs(abs(z) - 0.38) - 0.055,
      0.007,
      0.06,
      0.007,
      0.007,
    ),
    block(abs(x + 0.08) - 0.52, y - 0.885, abs(z) - 0.742, 0.06, 0.011, 0.01, 0.009),
    block(x - 0.36, y - 0.71, z, 0.028, 0.06, 0.022, 0.02),
  );

export const rearView: Solid = (x, y, z) =>
  join(
    trim(patch(y - 1.315, z, 0.034, 0.118, 0.03), abs(x - 0.56) - 0.016, 0.008),
    block(x - 0.59, y - 1.38, z, 0.014, 0.07, 0.018, 0.012),
    0.01,
  );

export const visors: Solid = (x, y, z) =>
  block(x - 0.4, ceiling(x, y, z) + 0.016, abs(z) - 0.34, 0.08, 0.013, 0.18, 0.012);

export const cabin: Solid = (x, y, z) => {
  const rest = min(walls(x, y, z), dashboard(x, y, z), seats(x, y, z), brightwork(x, y, z));
  if (rest < 0.3 - x) return rest;
  return min(rest, screen(x, y, z), steeringWheel(x, y, z), rearView(x, y, z), visors(x, y, z));
};
