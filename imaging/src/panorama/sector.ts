import { toRadians } from '@lotlap/domain/angles';
import type { Rect } from '@lotlap/domain/geometry';
import { type Rgb, samplePlane, sampleRgb } from '../raster/picture.ts';
import type { Residual } from './adjust.ts';
import { getAxes, type Camera, getDirection, projectRay } from './camera.ts';
import { type Warp, buildWarp } from './parallax.ts';
import { getHalfAngles } from './view.ts';

type Shot = { picture: Rgb; camera: Camera };

/** The part of the sphere from one photo's middle to the next one's. */
export type Sector = { shots: [left: Shot, right: Shot]; window: Rect; warp: Warp };

/** Pixels per degree at which seams are planned. */
export const SEAM_DENSITY = 4;

/** The projection is worked out exactly this many degrees apart, and is as good as straight between. */
const KNOT_DEG = 0.5;

export function makeSector(shots: Sector['shots'], residuals: Residual[]): Sector {
  const [{ camera, picture }, next] = shots;
  const { down } = getHalfAngles(picture, camera.focal);
  const window = {
    x: camera.yaw,
    y: -camera.pitch - down,
    width: next.camera.yaw - camera.yaw,
    height: 2 * down,
  };
  return { shots, window, warp: buildWarp(window, residuals) };
}

const sampleDisplacement = (plane: Warp['x'], xDeg: number, yDeg: number) =>
  samplePlane(plane, xDeg * plane.density, yDeg * plane.density);

/** Reads one of a sector's photos along rows of `count` pixels that start at yaw `fromX`. */
export function createRowReader(
  { shots, window, warp }: Sector,
  side: number,
  fromX: number,
  count: number,
  density: number,
) {
  const { picture, camera } = shots[side]!;
  const sign = side ? 1 : -1;
  const axes = getAxes(camera);
  const long = Math.max(picture.width, picture.height);
  const stride = Math.ceil(KNOT_DEG * density);
  const colours = new Float32Array(3 * count);
  const isShown = new Uint8Array(count);

  function getSourcePixel(column: number, y: number) {
    const x = fromX + (column + 0.5) / density;
    const moveX = sign * sampleDisplacement(warp.x, x - window.x, y - window.y);
    const moveY = sign * sampleDisplacement(warp.y, x - window.x, y - window.y);
    const spot = projectRay(axes, getDirection({ x: x + moveX, y: y + moveY }));
    return { x: spot.x * long + picture.width / 2, y: spot.y * long + picture.height / 2 };
  }

  /** The result is overwritten by the next call. */
  return (y: number, first = 0, end = count) => {
    let from = getSourcePixel(first, y);
    for (let knot = first; knot < end; knot += stride) {
      const to = getSourcePixel(knot + stride, y);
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
export const getDensity = ({ picture, camera }: Shot) =>
  toRadians(Math.max(picture.width, picture.height) * camera.focal);
