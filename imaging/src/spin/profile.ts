import { clamp } from '@lotlap/domain/geometry';
import { boundsOf, type Path } from '../raster/paths.ts';

/** An outline's highest and lowest y in each of `count` columns across its box. */
export function profileOf(path: Path, count: number) {
  const box = boundsOf(path);
  const top = new Array<number>(count).fill(Infinity);
  const bottom = new Array<number>(count).fill(-Infinity);
  const xOf = (column: number) => box.x + ((column + 0.5) * box.width) / count;
  const columnAfter = (x: number) => clamp(Math.ceil(((x - box.x) * count) / box.width - 0.5), 0, count);
  path.forEach((to, i) => {
    const from = path.at(i - 1)!;
    for (let k = columnAfter(Math.min(from.x, to.x)); k < columnAfter(Math.max(from.x, to.x)); k++) {
      const y = from.y + ((to.y - from.y) * (xOf(k) - from.x)) / (to.x - from.x);
      top[k] = Math.min(top[k]!, y);
      bottom[k] = Math.max(bottom[k]!, y);
    }
  });
  return { box, top, bottom, xOf };
}
