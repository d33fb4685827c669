import type { Point, Size } from '@lotlap/domain/geometry';
import type { Direction } from '@lotlap/domain/panorama';

/** `fovDeg` is from the top of the stage to its bottom. */
export type Gaze = Direction & Size & { fovDeg: number };

/** A way to put a panorama on the stage. */
export type Projection = {
  draw(gaze: Gaze): void;
  /** Where a direction shows in what was last drawn. Null when it is behind. */
  locate(direction: Direction, gaze: Gaze): Point | null;
  load(url: string): Promise<unknown>;
};
