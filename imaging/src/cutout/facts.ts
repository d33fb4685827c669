import type { Size } from '@lotlap/domain/geometry';
import type { Path } from '../raster/paths.ts';

export const FORMAT_VERSION = 1;

/** x, y, x, y … in fractions of the upright photo. */
type StoredPath = number[];

type CarFacts = {
  /** Coarse, and without holes. */
  outline: StoredPath;
  /** From 0 to 1: the soft intersection over union of the outline and the models' foreground. */
  confidence: number;
  /** From 0 to 1, in the direction in which the car is least sharp. */
  sharpness: number;
  /** The body's main colour, as sRGB. */
  paint: number[];
};

export type FrameFacts = Size & {
  version: typeof FORMAT_VERSION;
  car: CarFacts | null;
  /** The colour of the ground round the car, as sRGB. */
  ground: number[] | null;
};

export const storePath = (path: Path): StoredPath =>
  path.flatMap(({ x, y }) => [x, y]).map((value) => Number(value.toFixed(5)));

export const restorePath = (stored: StoredPath): Path =>
  Array.from({ length: stored.length / 2 }, (_, i) => ({ x: stored[2 * i]!, y: stored[2 * i + 1]! }));
