import type { Rect } from '@lotlap/domain/geometry';
import type { Manifest } from '@lotlap/domain/manifest';

/** Its rectangle is in fractions of the picture. */
export type Tile = Rect & { url: string; frame: number; level: number };

function span(from: number, length: number, tile: number, count: number) {
  const first = Math.max(0, Math.floor(from / tile));
  const end = Math.min(count, Math.ceil((from + length) / tile));
  return Array.from({ length: end - first }, (_, at) => first + at);
}

/** The tiles under `seen`, from the lowest level that is at least `widthPx` wide. */
export function visibleTiles(
  levels: Manifest['spin']['levels'],
  frame: number,
  widthPx: number,
  seen: Rect,
): Tile[] {
  const { level, tileUrl, tileSize, columns, rows, ...size } =
    levels.find(({ width }) => width >= widthPx) ?? levels.at(-1)!;
  const [width, height] = [tileSize / size.width, tileSize / size.height];
  return span(seen.y, seen.height, height, rows).flatMap((row) =>
    span(seen.x, seen.width, width, columns).map((column) => {
      const [x, y] = [column * width, row * height];
      const url = tileUrl
        .replace('{frame}', `${frame}`)
        .replace('{column}', `${column}`)
        .replace('{row}', `${row}`);
      return { url, frame, level, x, y, width: Math.min(width, 1 - x), height: Math.min(height, 1 - y) };
    }),
  );
}
