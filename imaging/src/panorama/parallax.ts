import { clamp, type Point, type Rect } from '@lotlap/domain/geometry';
import { blurred } from '../raster/picture.ts';
import type { Residual } from './adjust.ts';
import type { SpherePoint } from './camera.ts';
import { getWeightedProduct } from './match.ts';
import type { Grey } from './view.ts';

/** Degrees over which one match's weight falls away. */
const SPREAD = 3.5;

/** The residuals that at least two near ones agree with, which a false match's does not. */
export const filterConsistent = (residuals: Residual[]) =>
  residuals.filter((residual) => {
    const neighbours = residuals.filter((other) => {
      if (Math.abs(other.at.x - residual.at.x) > 4.5 || Math.abs(other.at.y - residual.at.y) > 4.5)
        return false;
      const apart = { x: other.x - residual.x, y: other.y - residual.y };
      return getWeightedProduct(residual.information, apart, apart) < 0.4 ** 2;
    });
    return neighbours.length > 2;
  });

function interpolateResidual(place: SpherePoint, residuals: Residual[]): Point {
  let [xx, yy, xy, x, y] = [0.002, 0.002, 0, 0, 0];
  for (const residual of residuals) {
    const far = 1 + ((residual.at.x - place.x) ** 2 / 3 + (residual.at.y - place.y) ** 2) / SPREAD ** 2;
    const weight = 1 / (far * far * far);
    const { information } = residual;
    xx += weight * (information.xx + 0.01);
    yy += weight * (information.yy + 0.01);
    xy += weight * information.xy;
    x += weight * (information.xx * residual.x + information.xy * residual.y);
    y += weight * (information.xy * residual.x + information.yy * residual.y);
  }
  const det = xx * yy - xy * xy;
  return { x: (yy * x - xy * y) / det, y: (xx * y - xy * x) / det };
}

/** Horizontal and vertical displacements in degrees, each at `density` pixels per degree. */
export type Warp = Record<keyof Point, Grey & { density: number }>;

/**
 * A hand that moves between two shots leaves near things apart. Each photo is warped half-way to the other, the
 * left one back by this much and the right one on. It fades to nothing at each photo's middle.
 */
export function buildWarp(window: Rect, residuals: Residual[]): Warp {
  const size = { width: Math.ceil(window.width) + 2, height: Math.ceil(window.height) + 2 };
  const moves = Array.from({ length: size.width * size.height }, (_, i) =>
    interpolateResidual(
      { x: window.x + (i % size.width) + 0.5, y: window.y + Math.floor(i / size.width) + 0.5 },
      residuals,
    ),
  );
  const [x, y] = (['x', 'y'] as const).map((axis) => {
    const { data } = blurred({ ...size, data: moves.map((move) => move[axis] / 2) }, 2, 1);
    const fade = (column: number) =>
      Math.sin(Math.PI * clamp(column / Math.max(1, window.width - 1.5), 0, 1));
    return {
      ...size,
      density: 1,
      data: data.map((move, i) => move * Math.sin((Math.PI / 2) * fade(i % size.width)) ** 2),
    };
  });
  return { x: x!, y: y! };
}
