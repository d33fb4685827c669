import { toRadians } from '@lotlap/domain/angles';
import type { Rect } from '@lotlap/domain/geometry';
import { type Rgb, samplePlane, sampleRgb } from '../raster/picture.ts';
import { axesOf, type Camera, rayTo, spotOf } from './camera.ts';
import type { Bend } from './parallax.ts';

export type Shot = { picture: Rgb; camera: Camera };

/** The part of the sphere from one photo's middle to the next one's. */
export type Sector = { shots: [left: Shot, right: Shot]; window: Rect; bend: Bend };

/** The projection is worked out exactly this many degrees apart, and is as good as straight between. */
const KNOT_DEG = 0.5;

/** Reads one of a sector's photos along rows of `count` pixels that start at yaw `fromX`. */
export function rowReader(
  { shots, window, bend }: Sector,
  side: number,
  fromX: number,
  count: number,
  density: number,
) {
  const { picture, camera } = shots[side]!;
  const axes = axesOf(camera);
  const long = Math.max(picture.width, picture.height);
  const stride = Math.ceil(KNOT_DEG * density);
  const colours = new Float32Array(3 * count);
  const isShown = new Uint8Array(count);

  function pixelAt(column: number, y: number) {
    const x = fromX + (column + 0.5) / density;
    const move = (plane: Bend['x']) => (side ? 1 : -1) * samplePlane(plane, x - window.x, y - window.y);
    const spot = spotOf(axes, rayTo({ x: x + move(bend.x), y: y + move(bend.y) }));
    return { x: spot.x * long + picture.width / 2, y: spot.y * long + picture.height / 2 };
  }

  /** The result is overwritten by the next call. */
  return (y: number, first = 0, end = count) => {
    let from = pixelAt(first, y);
    for (let knot = first; knot < end; knot += stride) {
      const to = pixelAt(knot + stride, y);
      const stepX = (to.x - from.x) / stride;
      const stepY = (to.y - from.y) / stride;
      for (let k = 0; k < stride && knot + k < end; k++) {
        const u = from.x + stepX * k;
        const v = from.y + stepY * k;
        isShown[knot + k] = u >= 0 && v >= 0 && u <= picture.width && v <= picture.height ? 1 : 0;
        sampleRgb(picture, u, v, colours, 3 * (knot + k));
      }
      from = to;
    }
    return { colours, isShown };
  };
}

/** Pixels a degree in the middle of a photo. */
export const densityOf = ({ picture, camera }: Shot) =>
  toRadians(Math.max(picture.width, picture.height) * camera.focal);
