import { type Vector, vector } from '../vector.ts';
import * as part from './car-shape.ts';
import { CHROME, type Finish, finish, GAP, PAINT, PIANO_BLACK, PLASTIC, TEAL } from './finish.ts';
import { ourName } from './lettering.ts';
import { grey, length, noise, patch, ramp, stripe, trim } from './shapes.ts';

const { abs, max, min } = Math;

export const GLASS = finish(vector(0.002, 0.004, 0.005), 0.085);
const LED = finish(vector(0.9, 0.95, 1), 0.04, 1.6);
const LENS = finish(grey(0.012), 0.09);
const RED_LENS = finish(vector(0.05, 0.001, 0.002), 0.06);
const RED_LED = finish(vector(0.9, 0.03, 0.02), 0.04, 0.9);
const SILVER = finish(grey(0.55), 0.2, 0.12);
const SEAM_M = 0.0035;

function plate(across: number, up: number): Finish | null {
  const edge = patch(across, up, 0.24, 0.058, 0.012);
  if (edge > 0.008) return null;
  if (edge > 0) return GAP;
  if (across < -0.2) return finish(TEAL, 0.02, 0.3);
  return ourName((across - 0.02) / 0.19, up / 0.034) ? GAP : finish(grey(0.8), 0.02, 0.2);
}

function badge(across: number, up: number) {
  const radius = length(across * 0.8, up);
  return radius < 0.042 && (radius > 0.032 || radius < 0.014);
}

function front(x: number, y: number, z: number, across: number): Finish | null {
  const numberPlate = plate(across, y - 0.45);
  if (numberPlate) return numberPlate;
  const grille = patch(z, y - 0.635, 0.44 + 0.42 * (y - 0.635), 0.125, 0.05);
  if (grille < 0) {
    if (grille > -0.013 || badge(across, y - 0.66)) return CHROME;
    return min(stripe(z + 1.7 * y, 0.075), stripe(z - 1.7 * y, 0.075)) < 0.007
      ? finish(grey(0.045), 0.05)
      : GAP;
  }
  // Measured round the corner, so that the lamp sweeps back along the fender.
  const round = z + 0.8 * max(0, 2.04 - x);
  const lampUp = y - 0.745 - 0.17 * (round - 0.5);
  const lamp = patch(round - 0.8, lampUp, 0.29, 0.052 - 0.032 * ramp(0.8, 1.12, round), 0.02);
  if (lamp < 0) {
    if (abs(lamp + 0.013) < 0.005 && lampUp < 0.012) return LED;
    const bulb = length(abs(round - 0.69) - 0.055, lampUp - 0.008);
    return bulb < 0.014 ? LED : bulb < 0.027 && bulb > 0.02 ? CHROME : LENS;
  }
  const intake = min(
    patch(z, y - 0.345, 0.5 - 0.7 * (y - 0.345), 0.055, 0.03),
    patch(round - 0.75 - 0.3 * (y - 0.46), y - 0.46, 0.085, 0.075, 0.025),
  );
  if (length(round - 0.75, y - 0.45) < 0.024) return CHROME;
  if (intake < 0) return stripe(y, 0.032) < 0.006 || intake > -0.01 ? PLASTIC : GAP;
  return y < 0.268 && z < 0.48 ? SILVER : null;
}

/** A scuff on the rear bumper, right of the middle, down to the primer. */
function scratched(y: number, across: number) {
  const lengthwise = (across - 0.45) / 0.14;
  const off = y - 0.55 - 0.018 * lengthwise + 0.008 * lengthwise * lengthwise;
  const depth = (1 - lengthwise * lengthwise) * (0.6 + 0.4 * noise(across * 260, y * 500));
  if (depth <= 0) return false;
  return abs(off) < 0.0024 * depth || noise(across * 22, off * 800) * depth > 0.48 + abs(off) * 15;
}

function rear(x: number, y: number, z: number, across: number): Finish | null {
  const numberPlate = plate(across, y - 0.79);
  if (numberPlate) return numberPlate;
  if (scratched(y, across)) return finish(vector(0.72, 0.62, 0.6), 0, 0.15);
  if (badge(across, y - 0.985)) return CHROME;
  const round = z + 0.8 * max(0, x + 2.04);
  const depth = 0.014 + 0.036 * ramp(0.34, 0.52, round) - 0.028 * ramp(0.8, 1.1, round);
  const lamp = patch(round - 0.58, y - 1.005 + depth, 0.5, depth, 0.012);
  if (lamp < 0) return abs(lamp + 0.016) < 0.006 ? RED_LED : RED_LENS;
  if (patch(z - 0.62, y - 0.425, 0.085, 0.012, 0.008) < 0) return finish(vector(0.5, 0.01, 0.01), 0.05, 0.2);
  if (y < 0.37 && z < 0.42) return SILVER;
  if (y < 0.3 + 0.165 * ramp(-1.7, -2.05, x)) return PLASTIC;
  return y < 1.17 && abs(patch(z, y - 1.2, 0.6, 0.53, 0.1)) < SEAM_M ? GAP : null;
}

const waistAt = (x: number) => 1.05 - 0.035 * x + 0.11 * ramp(-0.9, -1.8, x);

export function glazing(x: number, y: number, z: number): Finish | null {
  const [roof, side] = [part.roof(x, y, z), part.sideWindow(x, y, z)];
  const [ahead, behind] = [part.windshield(x, y, z), part.rearWindow(x, y, z)];
  if (side > max(roof, ahead, behind)) {
    const edge = trim(
      trim(trim(roof + 0.075, ahead + 0.07, 0.16), behind + 0.2, 0.12),
      waistAt(x) - y,
      0.025,
    );
    if (edge > 0.014) return null;
    if (edge > 0) return CHROME;
    const pillar =
      abs(x + 0.27 + 0.16 * (y - 1.05)) < 0.06 || abs(x + 1.16 - 0.1 * (y - 1.05)) < 0.022 || x > 0.62;
    return pillar || edge > -0.012 ? PIANO_BLACK : GLASS;
  }
  if (max(ahead, behind) > (x > 0 ? 0.03 : 0.006)) return null;
  const edge = trim(max(roof + 0.05, x > 0 ? -1 : 1.17 - y), side + 0.065, 0.05);
  if (edge > 0) return null;
  return edge > -0.018 || ahead > 0.002 ? PIANO_BLACK : GLASS;
}

function onSeam(x: number, y: number, z: number) {
  if (x > 0.95 && y > 0.78 && abs(trim(z - 0.81 + 0.055 * x, x - 2.1 + 0.36 * z * z, 0.1)) < SEAM_M)
    return true;
  if (z < 0.7 || y > waistAt(x)) return false;
  const doors = trim(
    patch(x + 0.19 + 0.25 * (y - 0.65) ** 2, y - 1, 1.04, 0.655, 0.08),
    0.1 - part.fromArch(min(x, 0), y),
    0.08,
  );
  const between = doors < 0 ? x + 0.22 + 0.25 * (y - 0.6) ** 2 : 1;
  return min(abs(doors), abs(between), 1.4 * abs(patch(x + 1.58, y - 0.94, 0.08, 0.06, 0.035))) < SEAM_M;
}

function wheel(x: number, y: number, z: number, normal: Vector): Finish | null {
  const radius = part.fromAxle(x, y);
  if (part.alloy(x, y, z) < 0.002) {
    if (radius < 0.03) return radius > 0.024 ? CHROME : PIANO_BLACK;
    return abs(normal.z) > 0.6 ? SILVER : finish(grey(0.05), 0.04);
  }
  if (part.brake(x, y, z) < 0.002)
    return finish(grey(radius > 0.1 ? 0.2 + 0.1 * noise(radius * 500, 0) : 0.03), 0, 0.08);
  if (part.tyre(x, y, z) > 0.002) return null;
  const turn = Math.atan2(y - part.AXLE_Y, abs(x) - part.AXLE_X);
  const groove =
    radius > 0.342 && (stripe(turn + z, 0.1) < 0.01 || (radius > 0.358 && stripe(z - 0.775, 0.05) < 0.005));
  return groove ? GAP : finish(grey(abs(radius - 0.3) < 0.003 ? 0.012 : 0.024), 0.004);
}

export function carFinish({ x, y, z: side }: Vector, normal: Vector): Finish {
  const z = abs(side);
  if (part.shell(x, y, z) > 0.002) {
    if (part.mirror(x, y, z) < 0.002)
      return normal.x < -0.9 ? CHROME : y < 1.09 || normal.x < -0.6 ? PIANO_BLACK : PAINT;
    return wheel(x, y, z, normal) ?? CHROME;
  }
  const arch = part.fromArch(x, y);
  if (arch < 0.002 || normal.y < -0.92) return GAP;
  if (arch < 0.052) return PLASTIC;
  const detail =
    (y > 0.98 && glazing(x, y, z)) || (x > 1.6 && front(x, y, z, -side)) || (x < -1.6 && rear(x, y, z, side));
  if (detail) return detail;
  if (y < (x > 1.6 ? 0.285 : 0.32)) return PLASTIC;
  return onSeam(x, y, z) ? GAP : PAINT;
}
