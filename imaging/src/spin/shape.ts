import { wrap } from '@lotlap/domain/angles';
import type { Point } from '@lotlap/domain/geometry';
import { type FrameFacts, restorePath } from '../cutout/facts.ts';
import { chain, mapPoints, scale, shift } from '../raster/affine.ts';
import { quantile, times } from '../raster/numbers.ts';
import { areaOf, type Path } from '../raster/paths.ts';

/** From fractions of a photo to lens units: from its centre, with the long side 1 whatever its size or turn. */
export function toLens({ width, height }: FrameFacts) {
  const long = Math.max(width, height);
  return chain(shift(-0.5, -0.5), scale(width / long, height / long));
}

export const outlineIn = ({ car }: FrameFacts) => car && restorePath(car.outline);

/** The share of an outline that runs along the photo's border. */
export const borderShare = (outline: Path) =>
  outline.filter(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < 0.004).length / outline.length;

/** For each frame, whether its outline is far smaller than those near it, and so only a part of the car. */
export function fragmentsIn(lap: (FrameFacts | null)[]) {
  const areas = lap.map((facts) => facts && areaOf(mapPoints(toLens(facts), outlineIn(facts) ?? [])));
  const reach = Math.ceil(lap.length / 9);
  return areas.map((area, i) => {
    const near = times(2 * reach + 1, (k) => areas[wrap(i + k - reach, lap.length)] || []).flat();
    // A whole car shot from further off is small too, but then the models agree on it.
    return area !== null && (lap[i]!.car?.confidence ?? 0) < 0.9 && area < 0.55 * quantile(near, 0.6);
  });
}

/** The centroid and vertical spread of an outline's area, which an aerial barely moves. */
export function momentsOf(path: Path): Point & { spread: number } {
  const area = areaOf(path);
  let [x, y, yy] = [0, 0, 0];
  path.forEach((to, i) => {
    const from = path.at(i - 1)!;
    const weight = (from.x * to.y - to.x * from.y) / area;
    x += (weight * (from.x + to.x)) / 6;
    y += (weight * (from.y + to.y)) / 6;
    yy += (weight * (from.y ** 2 + from.y * to.y + to.y ** 2)) / 12;
  });
  return { x, y, spread: Math.sqrt(yy - y * y) };
}

/** Puts the centroid at the origin and makes the spread 1. A car is then about 4 high. */
export function toStandard(path: Path) {
  const { x, y, spread } = momentsOf(path);
  return chain(shift(-x, -y), scale(1 / spread));
}
