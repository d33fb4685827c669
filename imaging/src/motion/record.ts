import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import type { Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { type Grid, makeGrid } from './grid.ts';
import type { Viewpoint } from './viewpoint.ts';

const FORMAT = 1;

/** A frame's mask, the car's flow from it to the next, and where the pictures bear that flow out. */
export type Match = { mask: Grid; car: Flow; agreement: Grid };

/** Matches stay packed until a thread needs them. */
type Motion = { viewpoints: Viewpoint[]; matches: Buffer[] };

export const writeMotion = (motion: Motion) => serialize({ format: FORMAT, ...motion });

export function readMotion(bytes: Buffer): Motion {
  const motion = deserialize(bytes);
  if (motion.format !== FORMAT)
    throw new Error(`Motion format ${motion.format} is unknown. Save the spin again`);
  return motion;
}

/** Values are kept to one part in this, as differences from cell to cell, which deflate well. */
const PARTS = 8192;
type PackedGrid = Size & { changes: Int16Array };

function packGrid({ width, height, data }: Grid): PackedGrid {
  const changes = new Int16Array(data.length);
  for (let at = 0, last = 0; at < data.length; last += changes[at++]!)
    changes[at] = Math.round(data[at]! * PARTS) - last;
  return { width, height, changes };
}

function unpackGrid({ changes, ...size }: PackedGrid): Grid {
  const grid = makeGrid(size);
  for (let at = 0, value = 0; at < changes.length; at++) grid.data[at] = (value += changes[at]!) / PARTS;
  return grid;
}

export const packMatch = ({ mask, car, agreement }: Match) =>
  deflateSync(serialize([mask, car.x, car.y, agreement].map(packGrid)), { level: 1 });

export function unpackMatch(bytes: Buffer): Match {
  const [mask, x, y, agreement] = deserialize(inflateSync(bytes)).map(unpackGrid);
  return { mask, car: { x, y }, agreement };
}
