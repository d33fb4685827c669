import { clamp, type Point, type Rect, type Size } from '@lotlap/domain/geometry';
import type { Plane, Region } from './picture.ts';

/** A closed polygon. It runs clockwise on screen round what it encloses, and the other way round a hole. */
export type Path = Point[];

/** Negative for a hole. */
export const areaOf = (path: Path) =>
  path.reduce((sum, { x, y }, i) => sum + (path.at(i - 1)!.x * y - x * path.at(i - 1)!.y) / 2, 0);

export function boundsOf(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The pixels of a picture that lie in a rectangle or within `margin` of it; at least two each way. */
export function regionAround({ x, y, width, height }: Rect, margin: number, picture: Size): Region {
  const left = clamp(Math.floor(x - margin), 0, picture.width - 2);
  const top = clamp(Math.floor(y - margin), 0, picture.height - 2);
  return {
    left,
    top,
    width: clamp(Math.ceil(x + width + margin), left + 2, picture.width) - left,
    height: clamp(Math.ceil(y + height + margin), top + 2, picture.height) - top,
  };
}

/** The lines along which a plane crosses `level`, to a fraction of a pixel. The largest comes first. */
export function tracePaths({ data, width, height }: Plane, level: number): Path[] {
  const valueAt = (x: number, y: number) =>
    x < 0 || y < 0 || x >= width || y >= height ? -Infinity : data[y * width + x]!;
  const traced = new Uint8Array(data.length);
  const paths: Path[] = [];
  for (let start = 0; start < data.length; start++) {
    if (traced[start] || data[start]! <= level || (start >= width && data[start - width]! > level)) continue;
    const path: Path = [];
    // Walks the inside pixels with the outside on the left hand, starting eastwards along a top edge.
    let [x, y, dx, dy] = [start % width, Math.floor(start / width), 1, 0];
    do {
      if (dx === 1) traced[y * width + x] = 1;
      const inside = valueAt(x, y);
      const outside = valueAt(x + dy, y - dx);
      const reach = outside === -Infinity ? 0.5 : (inside - level) / (inside - outside);
      path.push({ x: x + 0.5 + dy * reach, y: y + 0.5 - dx * reach });
      if (valueAt(x + dx, y + dy) <= level) [dx, dy] = [-dy, dx];
      else if (valueAt(x + dx + dy, y + dy - dx) <= level) [x, y] = [x + dx, y + dy];
      else [x, y, dx, dy] = [x + dx + dy, y + dy - dx, dy, -dx];
    } while (y * width + x !== start || dx !== 1);
    paths.push(path);
  }
  return paths.sort((a, b) => areaOf(b) - areaOf(a));
}

/** The same path with its points about `spacing` apart. */
export function respaced(path: Path, spacing: number): Path {
  const lengths = path.map(({ x, y }, i) => Math.hypot(x - path.at(i - 1)!.x, y - path.at(i - 1)!.y));
  const total = lengths.reduce((sum, length) => sum + length);
  const step = total / Math.max(8, Math.round(total / spacing));
  const points: Path = [];
  let along = step / 2;
  lengths.forEach((length, i) => {
    const [from, to] = [path.at(i - 1)!, path[i]!];
    for (; along < length; along += step) {
      points.push({
        x: from.x + ((to.x - from.x) * along) / length,
        y: from.y + ((to.y - from.y) * along) / length,
      });
    }
    along -= length;
  });
  return points;
}

const SCANS_PER_ROW = 8;

/** How much of each pixel the paths cover, from 0 to 255. */
export function fillPaths(paths: Path[], { width, height }: Size): Plane {
  const scans = Array.from({ length: height * SCANS_PER_ROW }, (): number[] => []);
  for (const path of paths) {
    path.forEach((to, i) => {
      const from = path.at(i - 1)!;
      const first = Math.max(0, Math.ceil(Math.min(from.y, to.y) * SCANS_PER_ROW - 0.5));
      const end = Math.min(scans.length, Math.ceil(Math.max(from.y, to.y) * SCANS_PER_ROW - 0.5));
      for (let scan = first; scan < end; scan++) {
        const share = ((scan + 0.5) / SCANS_PER_ROW - from.y) / (to.y - from.y);
        scans[scan]!.push(clamp(from.x + (to.x - from.x) * share, 0, width));
      }
    });
  }
  const data = new Uint8Array(width * height);
  const changes = new Float32Array(width + 2);
  for (let y = 0; y < height; y++) {
    let [left, right] = [width, 0];
    for (const crossings of scans.slice(y * SCANS_PER_ROW, (y + 1) * SCANS_PER_ROW)) {
      let change = 255 / SCANS_PER_ROW;
      for (const x of crossings.sort((a, b) => a - b)) {
        const column = Math.floor(x);
        changes[column]! += change * (1 - x + column);
        changes[column + 1]! += change * (x - column);
        [left, right, change] = [Math.min(left, column), Math.max(right, column + 1), -change];
      }
    }
    const end = Math.min(right, width);
    for (let x = left, cover = 0.5; x < end; x++) data[y * width + x] = cover += changes[x]!;
    changes.fill(0);
  }
  return { data, width, height };
}

/** Each point's unit normal, pointing out of what the path encloses. */
export const normalsOf = (path: Path): Point[] =>
  path.map((_, i) => {
    const [from, to] = [path.at(i - 2)!, path[(i + 2) % path.length]!];
    const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
    return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
  });

/** Taubin's smoothing: a step towards the neighbours and one away, so that curves do not shrink. */
export function smoothed(path: Path, rounds: number) {
  for (let step = 0; step < 2 * rounds; step++) {
    const pull = step % 2 ? -0.52 : 0.5;
    path = path.map(({ x, y }, i, all) => {
      const [before, after] = [all.at(i - 1)!, all[(i + 1) % all.length]!];
      return { x: x + pull * ((before.x + after.x) / 2 - x), y: y + pull * ((before.y + after.y) / 2 - y) };
    });
  }
  return path;
}
