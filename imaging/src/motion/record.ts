import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import { clamp } from '@lotlap/domain/geometry';
import type { Pose } from './camera.ts';
import { MAX_DISTANCE, type Volume } from './volume.ts';

type Motion = {
  poses: Pose[];
  /** For each frame, whether feature tracks confirm the step from its pose to the next. */
  verifiedSteps: boolean[];
  surface: Volume;
};

const FORMAT = 2;
/** A distance is stored as one signed byte. */
const MAX_LEVEL = 127;
const DISTANCE_PER_LEVEL = MAX_DISTANCE / MAX_LEVEL;

export function encodeMotion({ poses, verifiedSteps, surface: { voxelSize, counts, data } }: Motion): Buffer {
  const levels = new Int8Array(
    data.map((distance) => clamp(Math.round(distance / DISTANCE_PER_LEVEL), -MAX_LEVEL, MAX_LEVEL)),
  );
  return serialize({ format: FORMAT, poses, verifiedSteps, voxelSize, counts, levels: deflateSync(levels) });
}

export function decodeMotion(bytes: Buffer): Motion {
  const { format, poses, verifiedSteps, voxelSize, counts, levels } = deserialize(bytes);
  if (format !== FORMAT)
    throw new Error(`Expected motion format ${FORMAT}, got ${format}. Save the spin again`);
  const data = new Float32Array(new Int8Array(inflateSync(levels))).map(
    (level) => level * DISTANCE_PER_LEVEL,
  );
  return { poses, verifiedSteps, surface: { voxelSize, counts, data } };
}
