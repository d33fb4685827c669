import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import type { Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { type Grid, makeGrid } from './grid.ts';
import type { Viewpoint } from './viewpoint.ts';

const FORMAT = 1;

/** The car's flow from one frame to the next, and where the pictures bear it out. */
export type Match = { car: Flow; agreement: Grid };

/** The car and what lies behind it move apart, so each has its own flow. A backdrop has none. */
export type Step = Match & { scenery: Flow | null; masks: [Grid, Grid] };

/** Steps stay packed until a thread needs one. */
type Motion = { viewpoints: Viewpoint[]; steps: Buffer[] };

export const writeMotion = (motion: Motion) => serialize({ format: FORMAT, ...motion });

export function readMotion(bytes: Buffer): Motion {
  const motion = deserialize(bytes);
  if (motion.format !== FORMAT)
    throw new Error(`Motion format ${motion.format} is unknown. Save the spin again`);
  return motion;
}

const pack = (value: unknown) => deflateSync(serialize(value), { level: 1 });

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

export const packStep = ({ car, agreement, scenery, masks }: Step) =>
  pack([car.x, car.y, agreement, ...masks, ...(scenery ? [scenery.x, scenery.y] : [])].map(packGrid));

export function unpackStep(bytes: Buffer): Step {
  const [carX, carY, agreement, first, second, x, y] = deserialize(inflateSync(bytes)).map(unpackGrid);
  return { car: { x: carX, y: carY }, agreement, masks: [first, second], scenery: x ? { x, y } : null };
}
