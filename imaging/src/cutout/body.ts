import type { Rect } from '@lotlap/domain/geometry';
import type { Plane } from '../raster/picture.ts';
import { distanceTo, getPixelBounds, keepLargestComponent, maskWhere } from '../raster/regions.ts';

/** Radius of the morphological opening, as a fraction of `Body.size`. Anything thinner is an attachment. */
const OPENING_RADIUS = 0.075;

/** The largest thick part of a mask: a car without its mirrors, rails and whatever touches it. */
export type Body = {
  mask: Plane & { pixels: Int32Array };
  bounds: Rect;
  /** The square root of the area in pixels, which is about 2 m. Lengths in this directory are fractions of it. */
  size: number;
};

export function findBody(mask: Plane, subjectArea = keepLargestComponent(mask).pixels.length): Body {
  const radius = OPENING_RADIUS * Math.sqrt(subjectArea);
  const depth = distanceTo(mask, 0);
  const coreDistance = distanceTo(keepLargestComponent(maskWhere(mask, (i) => depth[i]! > radius)), 1);
  const body = keepLargestComponent(maskWhere(mask, (i) => mask.data[i] && coreDistance[i]! <= radius + 1));
  return { mask: body, bounds: getPixelBounds(body.pixels, mask.width), size: Math.sqrt(body.pixels.length) };
}

/** 0 at the top of the body and 1 at its bottom. */
export const getRelativeY = ({ bounds }: Body, y: number) => (y - bounds.y) / bounds.height;

/** Whether a component has the height above ground, the size and the shape of a door mirror. */
export function isMirror(body: Body, pixels: Int32Array) {
  const { y, width, height } = getPixelBounds(pixels, body.mask.width);
  const top = getRelativeY(body, y);
  return (
    top > 0.07 && top < 0.5 && width < 0.34 * body.size && height < Math.min(0.22 * body.size, 1.3 * width)
  );
}
