import type { Plane } from '../raster/picture.ts';
import { distanceTo, maskWhere } from '../raster/regions.ts';

/** The largest circle inside the mask whose centre is in column `x`. */
type Circle = { x: number; radius: number; top: number; bottom: number };

function findInscribedCircles({ data, width, height }: Plane<Float32Array>): Circle[] {
  return Array.from({ length: width }, (_, x) => {
    let centerY = 0;
    for (let y = 1; y < height; y++) if (data[y * width + x]! > data[centerY * width + x]!) centerY = y;
    const radius = data[centerY * width + x]!;
    return { x, radius, top: centerY - radius, bottom: centerY + radius };
  });
}

/**
 * Whether the mask widens beyond `neck` because of another car. It also widens at the subject's own wheels,
 * but only downwards, and to about the same floor. A car further back ends higher in the photo.
 */
function isOtherCar(circle: Circle, neck: Circle, subject: Circle) {
  const neckRatio = neck.radius / Math.min(circle.radius, subject.radius);
  const topRise = (neck.top - circle.top) / subject.radius;
  const floorRise = (subject.bottom - circle.bottom) / subject.radius;
  if (floorRise > 1.1) return neckRatio < 0.95;
  return neckRatio < 0.85 && (topRise > 0.15 || floorRise > 0.8);
}

/** The subject's last circle. `circles` run outwards from the subject's own. */
function findLastCircle(circles: Circle[]) {
  const subject = circles[0]!;
  let neck = subject;
  for (const circle of circles) {
    if (circle.radius <= neck.radius) neck = circle;
    if (neck.radius === 0 || isOtherCar(circle, neck, subject)) return neck;
  }
  return circles.at(-1)!;
}

/** Of several cars that overlap in `mask`, keeps the columns of the largest and most central one. */
export function isolateSubject(mask: Plane): Plane {
  const { width } = mask;
  const circles = findInscribedCircles({ ...mask, data: distanceTo(mask, 0) });
  const getScore = ({ x, radius }: Circle) => radius * (1 - 1.5 * Math.abs(x / width - 0.5));
  const subject = circles.reduce((best, circle) => (getScore(circle) > getScore(best) ? circle : best));
  const leftCircle = findLastCircle(circles.slice(0, subject.x + 1).reverse());
  const rightCircle = findLastCircle(circles.slice(subject.x));
  const [left, right] = [leftCircle.x - leftCircle.radius / 2, rightCircle.x + rightCircle.radius / 2];
  return maskWhere(mask, (i) => mask.data[i] && i % width >= left && i % width <= right);
}
