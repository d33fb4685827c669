import { clamp } from '@lotlap/domain/geometry';
import { along, unit, type Vector, vector } from '../vector.ts';
import { length, ramp, type Solid } from './shapes.ts';

const CELL_M = 0.02;

/** A solid with its distances tabled, so that rays need the exact shape only where they nearly touch it. */
export class Field {
  private readonly solid: Solid;
  private readonly low: Vector;
  private readonly high: Vector;
  private readonly rows: number;
  private readonly columns: number;
  private readonly table: Float32Array;

  constructor(solid: Solid, low: Vector, high: Vector) {
    const cells = (span: number) => Math.ceil(span / CELL_M) + 2;
    const [rows, columns] = [cells(high.y - low.y), cells(high.z - low.z)];
    [this.solid, this.low, this.high, this.rows, this.columns] = [solid, low, high, rows, columns];
    this.table = new Float32Array(cells(high.x - low.x) * rows * columns).map((_, at) =>
      solid(
        low.x + Math.floor(at / columns / rows) * CELL_M,
        low.y + (Math.floor(at / columns) % rows) * CELL_M,
        low.z + (at % columns) * CELL_M,
      ),
    );
  }

  roughly(x: number, y: number, z: number) {
    const { low, high, table, rows, columns } = this;
    const nearX = clamp(x, low.x, high.x);
    const nearY = clamp(y, low.y, high.y);
    const nearZ = clamp(z, low.z, high.z);
    const i = (nearX - low.x) / CELL_M;
    const j = (nearY - low.y) / CELL_M;
    const k = (nearZ - low.z) / CELL_M;
    const a = i - (i | 0);
    const b = j - (j | 0);
    const c = k - (k | 0);
    let distance = 0;
    for (let side = 0; side < 2; side++) {
      const at = (((i | 0) + side) * rows + (j | 0)) * columns + (k | 0);
      const below = table[at]! * (1 - c) + table[at + 1]! * c;
      const above = table[at + columns]! * (1 - c) + table[at + columns + 1]! * c;
      distance += (below * (1 - b) + above * b) * (side ? a : 1 - a);
    }
    const outside = length(x - nearX, y - nearY, z - nearZ);
    return outside ? length(outside, distance) : distance;
  }

  hit(from: Vector, ray: Vector, reach: number): Vector | null {
    let lastGap = Infinity;
    let stride = 1;
    for (let gone = 0, steps = 0; gone < reach; steps++) {
      const { x, y, z } = along(from, ray, gone);
      let gap = this.roughly(x, y, z);
      if (gap < 0.009) {
        gap = this.solid(x, y, z);
        if (Math.abs(gap) < 0.0006 || steps > 200) return vector(x, y, z);
      }
      // A glancing ray closes in slowly, so near the surface it strides as far as that rate allows.
      stride = gap > 0 && gap < 0.02 ? gap / clamp((lastGap - gap) / stride, 0.45, 1.1) : gap * 0.9;
      lastGap = gap;
      gone += stride;
    }
    return null;
  }

  normal({ x, y, z }: Vector) {
    const { solid } = this;
    const here = solid(x, y, z);
    return unit(
      vector(
        solid(x + 1e-4, y, z) - here,
        solid(x, y + 1e-4, z) - here + 1e-12,
        solid(x, y, z + 1e-4) - here,
      ),
    );
  }

  /** How much of a soft light in that direction arrives, from 0 to 1. */
  light(from: Vector, ray: Vector, sharpness: number) {
    let share = 1;
    for (let gone = 0.04; gone < 3 && share > -1;) {
      const gap = this.roughly(from.x + ray.x * gone, from.y + ray.y * gone, from.z + ray.z * gone);
      share = Math.min(share, (sharpness * gap) / gone);
      gone += Math.max(0.025, gap * 0.8);
    }
    return ramp(-1, 1, share);
  }

  /** How far a point is from being hemmed in, from 0 to 1. */
  openness(point: Vector, normal: Vector) {
    let open = 0;
    for (let out = 0.025; out < 0.5; out *= 2) {
      const { x, y, z } = along(point, normal, out);
      open += clamp(this.roughly(x, y, z) / out, 0, 1) / 5;
    }
    return open * open;
  }
}
