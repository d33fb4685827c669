import { mix, scaled, type Vector, vector } from '../vector.ts';
import * as part from './cabin-shape.ts';
import { CHROME, type Finish, finish, GAP, PIANO_BLACK, TEAL } from './finish.ts';
import { ourName } from './lettering.ts';
import { billow, grey, length, noise, patch, stripe, trim } from './shapes.ts';

const { abs, max, min } = Math;

const TAN = vector(0.3, 0.13, 0.058);
const CHARCOAL = grey(0.04);
const HEADLINER = finish(vector(0.56, 0.54, 0.5));
const THREAD = finish(vector(0.6, 0.48, 0.33));
const SATIN = finish(grey(0.5), 0.12);
const TOUCHING_M = 0.0015;

const lit = (colour: Vector) => finish(colour, 0.01, 0.9);

const leather = (colour: Vector, { x, y, z }: Vector) =>
  finish(
    scaled(
      colour,
      0.8 +
        0.22 * noise((x + z) * 420, (y + 0.6 * (x - z)) * 420) +
        0.2 * billow((x + z) * 22, (y + x - z) * 18, 2),
    ),
    0.012,
  );

const stitched = (off: number, lengthwise: number) => abs(off) < 0.0009 && stripe(lengthwise, 0.008) < 0.003;

function dials(across: number, up: number) {
  const aside = across - Math.sign(across) * 0.088;
  const radius = length(aside, up);
  if (radius > 0.053)
    return patch(across, stripe(up, 0.02), 0.02, 0.003, 0.001) < 0 && abs(up) < 0.03 ? lit(TEAL) : GAP;
  if (radius > 0.05 || (radius > 0.04 && up > -0.03 && stripe(Math.atan2(aside, up), 0.36) < 0.035))
    return lit(grey(0.7));
  return abs(up + aside * 0.5) < 0.0018 && aside < 0.005 ? lit(vector(0.9, 0.05, 0.02)) : GAP;
}

function map(across: number, up: number) {
  if (patch(across, up, 0.134, 0.067, 0.004) > 0) return PIANO_BLACK;
  if (across < -0.05) {
    const row = up < 0.02 && patch(across + 0.092, stripe(up, 0.024), 0.032, 0.008, 0.004) < 0;
    return lit(
      ourName((across + 0.092) / 0.032, (up - 0.042) / 0.007) ? grey(0.8) : scaled(TEAL, row ? 1 : 0.35),
    );
  }
  if (length(across - 0.04, up + 0.01) < 0.006) return lit(TEAL);
  const road = min(
    stripe(across + 0.3 * up + 0.02 * noise(up * 25, 1), 0.043),
    stripe(up - 0.25 * across, 0.037),
  );
  return lit(
    road < 0.0018 ? grey(0.65) : noise(across * 30, up * 30) > 0.62 ? vector(0.2, 0.36, 0.2) : grey(0.36),
  );
}

function fascia(point: Vector) {
  const { x, y, z } = point;
  if (x > 0.66 && x < 0.67 && patch(y - 0.955, z - part.STEERING_Z, 0.06, 0.153, 0.04) < 0)
    return dials(z - part.STEERING_Z, y - 0.955);
  if (x > 0.78)
    return abs(x - 1.02) < 0.015 && stripe(z, 0.02) < 0.006 && abs(z) < 0.5 ? GAP : leather(CHARCOAL, point);
  const vent = patch(min(abs(abs(z) - 0.078), abs(abs(z) - 0.65)), y - 0.882, 0.068, 0.027, 0.012);
  if (vent < 0) return vent > -0.004 ? SATIN : stripe(y, 0.011) < 0.0018 ? finish(grey(0.12)) : GAP;
  if (patch(z, y - 0.808, 0.146, 0.03, 0.012) < 0) {
    const knob = length(abs(z) - 0.11, y - 0.808);
    if (knob < 0.021 && knob > 0.016) return SATIN;
    return abs(z) < 0.075 && patch(stripe(z, 0.03), y - 0.808, 0.007, 0.003, 0.002) < 0
      ? lit(grey(0.6))
      : PIANO_BLACK;
  }
  const inlay = patch(z - 0.365, y - 0.882, 0.205, 0.027, 0.012);
  if (inlay < 0) return inlay > -0.003 ? SATIN : wood(z, y);
  if (stitched(y - 0.93, z) || (y < 0.7 && stitched(abs(z) - 0.088, x))) return THREAD;
  if (abs(y - 0.842) < 0.002 || abs(patch(z - 0.42, y - 0.7, 0.2, 0.09, 0.02)) < 0.002) return GAP;
  return leather(y < 0.842 && abs(z) > 0.16 ? TAN : CHARCOAL, point);
}

const wood = (lengthwise: number, across: number) =>
  finish(
    mix(vector(0.03, 0.012, 0.005), vector(0.34, 0.18, 0.08), billow(lengthwise * 14, across * 330, 2)),
    0.04,
  );

function seat(point: Vector) {
  const { x, y, z } = point;
  const across = abs(abs(z) - 0.38);
  const lengthwise = y > 0.62 ? y : x;
  const seam =
    y > 1.15 ? part.seatDepth(x, y) - 0.055 : min(abs(across - 0.125), abs(part.seatDepth(x, y) - 0.02));
  if (stitched(abs(seam) - 0.005, lengthwise + across)) return THREAD;
  const pleat = across < 0.125 && y < 1.06 ? stripe(lengthwise, 0.07) : 1;
  return leather(scaled(TAN, min(1, 0.4 + 8 * Math.sqrt(min(abs(seam), pleat)))), point);
}

function wheel(point: Vector) {
  const up = part.upWheel(point.x, point.y);
  const across = abs(point.z - part.STEERING_Z);
  const badge = length(across * 0.8, up);
  if (badge < 0.006 || abs(badge - 0.017) < 0.002) return SATIN;
  const keys = patch(across - 0.108, up, 0.028, 0.018, 0.006);
  if (keys < 0)
    return keys > -0.002 || length(stripe(across, 0.018), abs(up) - 0.007) < 0.002 ? SATIN : PIANO_BLACK;
  return leather(grey(0.032), point);
}

/** Negative in a window. */
export function windowEdge({ x, y, z }: Vector) {
  const [ceiling, beside] = [part.ceiling(x, y, z), part.beside(x, y, z)];
  const ends = max(part.ahead(x, y, z), part.behind(x, y, z));
  if (ends > beside) return trim(max(ceiling + 0.04, x > 0 ? -1 : 1.12 - y), beside + 0.06, 0.05);
  const pillar = min(abs(x + 0.4 + 0.14 * (y - 1)) - 0.095, abs(x + 1.25) - 0.04);
  return trim(trim(ceiling + 0.1, ends + (x > 0 ? 0.055 : 0.2), 0.1), max(1 - y, -pillar), 0.04);
}

function wall(point: Vector) {
  const { x, y } = point;
  if (windowEdge(point) < 0.013) return finish(grey(0.015));
  if (y > 1) return HEADLINER;
  if (y < 0.36) return finish(grey(0.02 + 0.03 * noise(x * 300, point.z * 300)));
  if (abs(abs(x + 0.38) - 0.075) < 0.003) return GAP;
  if (stitched(y - 0.945, x)) return THREAD;
  const inlay = patch(abs(x + 0.38) - 0.52, y - 0.885, 0.41, 0.026, 0.02);
  if (inlay < 0) return inlay > -0.003 ? SATIN : wood(x, y);
  return leather(y < 0.83 && y > 0.66 ? TAN : CHARCOAL, point);
}

export function cabinFinish(point: Vector): Finish {
  const { x, y, z } = point;
  if (part.brightwork(x, y, z) < TOUCHING_M) return SATIN;
  if (part.screen(x, y, z) < TOUCHING_M) return map(z, y - 1.01);
  if (part.rearView(x, y, z) < TOUCHING_M)
    return patch(y - 1.315, z, 0.027, 0.111, 0.024) < 0 ? CHROME : finish(grey(0.02));
  if (part.visors(x, y, z) < TOUCHING_M) return HEADLINER;
  if (part.steeringWheel(x, y, z) < TOUCHING_M) return wheel(point);
  if (part.seats(x, y, z) < TOUCHING_M) return seat(point);
  return part.dashboard(x, y, z) < TOUCHING_M ? fascia(point) : wall(point);
}
