import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import type { Size } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { type Grid, makeGrid } from './grid.ts';
import type { Facet } from './hull.ts';
import type { Viewpoint } from './rig.ts';

const FORMAT = 1;

/** The car's rough shape, and where each frame saw it from. */
export type Model = { viewpoints: Viewpoint[]; facets: Facet[] };

/** From one frame to the next. The car and what lies behind it move apart, so each has its own flow. */
export type Step = { car: Flow; scenery: Flow; masks: [Grid, Grid] };

/** Its parts stay packed until a thread needs one. */
type Motion = { model: Buffer; steps: Buffer[] };

export const writeMotion = (motion: Motion) => serialize({ format: FORMAT, ...motion });

export function readMotion(bytes: Buffer): Motion {
  const motion = deserialize(bytes);
  if (motion.format !== FORMAT)
    throw new Error(`Motion format ${motion.format} is unknown. Save the spin again`);
  return motion;
}

const pack = (value: unknown) => deflateSync(serialize(value), { level: 1 });

export const packModel = ({ viewpoints, facets }: Model) =>
  serialize({
    viewpoints,
    numbers: Float32Array.from(
      facets.flatMap(({ x, y, z, normal }) => [x, y, z, normal.x, normal.y, normal.z]),
    ),
  });

export function unpackModel(bytes: Buffer): Model {
  const { viewpoints, numbers }: { viewpoints: Viewpoint[]; numbers: Float32Array } = deserialize(bytes);
  const facets = Array.from({ length: numbers.length / 6 }, (_, facet) => {
    const at = facet * 6;
    const normal = { x: numbers[at + 3]!, y: numbers[at + 4]!, z: numbers[at + 5]! };
    return { x: numbers[at]!, y: numbers[at + 1]!, z: numbers[at + 2]!, normal };
  });
  return { viewpoints, facets };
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

export const packStep = ({ car, scenery, masks }: Step) =>
  pack([car.x, car.y, scenery.x, scenery.y, ...masks].map(packGrid));

export function unpackStep(bytes: Buffer): Step {
  const [carX, carY, sceneryX, sceneryY, ...masks] = deserialize(inflateSync(bytes)).map(unpackGrid);
  return { car: { x: carX, y: carY }, scenery: { x: sceneryX, y: sceneryY }, masks };
}
