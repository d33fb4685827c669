import { clamp, type Point, type Rect } from '@lotlap/domain/geometry';
import { blurred } from '../raster/picture.ts';
import type { Gap } from './adjust.ts';
import type { Place } from './camera.ts';
import { gripped } from './match.ts';
import type { Grey } from './view.ts';

/** Degrees over which one match's pull falls away. */
const SPREAD = 3.5;

/** The gaps that at least two near ones confirm. A false match has no such friends. */
export const confirmed = (gaps: Gap[]) =>
  gaps.filter((gap) => {
    const friends = gaps.filter((other) => {
      if (Math.abs(other.at.x - gap.at.x) > 4.5 || Math.abs(other.at.y - gap.at.y) > 4.5) return false;
      const apart = { x: other.x - gap.x, y: other.y - gap.y };
      return gripped(gap.grip, apart, apart) < 0.4 ** 2;
    });
    return friends.length > 2;
  });

function gapAt(place: Place, gaps: Gap[]): Point {
  let [xx, yy, xy, x, y] = [0.002, 0.002, 0, 0, 0];
  for (const gap of gaps) {
    const far = 1 + ((gap.at.x - place.x) ** 2 / 3 + (gap.at.y - place.y) ** 2) / SPREAD ** 2;
    const weight = 1 / (far * far * far);
    const { grip } = gap;
    xx += weight * (grip.xx + 0.01);
    yy += weight * (grip.yy + 0.01);
    xy += weight * grip.xy;
    x += weight * (grip.xx * gap.x + grip.xy * gap.y);
    y += weight * (grip.xy * gap.x + grip.yy * gap.y);
  }
  const det = xx * yy - xy * xy;
  return { x: (yy * x - xy * y) / det, y: (xx * y - xy * x) / det };
}

/** Degrees across and down, at one pixel a degree. */
export type Bend = { x: Grey; y: Grey };

/**
 * A hand that moves between two shots leaves near things apart. Each photo is bent half-way to the other, the
 * left one back by this much and the right one on. It fades to nothing at each photo's middle.
 */
export function bendOf(window: Rect, gaps: Gap[]): Bend {
  const size = { width: Math.ceil(window.width) + 2, height: Math.ceil(window.height) + 2 };
  const moves = Array.from({ length: size.width * size.height }, (_, i) =>
    gapAt({ x: window.x + (i % size.width) + 0.5, y: window.y + Math.floor(i / size.width) + 0.5 }, gaps),
  );
  const [x, y] = (['x', 'y'] as const).map((axis) => {
    const { data } = blurred({ ...size, data: moves.map((move) => move[axis] / 2) }, 2, 1);
    const fade = (column: number) =>
      Math.sin(Math.PI * clamp(column / Math.max(1, window.width - 1.5), 0, 1));
    return {
      ...size,
      data: data.map((move, i) => move * Math.sin((Math.PI / 2) * fade(i % size.width)) ** 2),
    };
  });
  return { x: x!, y: y! };
}
