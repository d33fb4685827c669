import type { Rect, Size } from '@lotlap/domain/geometry';
import { element } from '../dom.ts';

type Picture = ImageBitmap | HTMLImageElement;

/** Few enough that a backdrop's texture blurs away instead of streaking. */
const SAMPLES = 12;
const GRID = SAMPLES * 8;

function drawn(size: Size, draw: (context: CanvasRenderingContext2D) => void) {
  const canvas = Object.assign(element('canvas', {}), size);
  draw(Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'high' }));
  return canvas;
}

/** Carries a picture's edge colours across the rest of the stage, so that a backdrop has no bars beside it. */
export function surroundOf(picture: Picture) {
  const small = drawn({ width: GRID, height: GRID }, (context) =>
    context.drawImage(picture, 0, 0, GRID, GRID),
  );
  const row = (y: number) =>
    drawn({ width: SAMPLES, height: 1 }, (context) =>
      context.drawImage(small, 0, y, GRID, 1, 0, 0, SAMPLES, 1),
    );
  const column = (x: number) =>
    drawn({ width: 1, height: SAMPLES }, (context) =>
      context.drawImage(small, x, 0, 1, GRID, 0, 0, 1, SAMPLES),
    );
  const [top, bottom, left, right] = [row(0), row(GRID - 1), column(0), column(GRID - 1)];

  return ({ x, y, width, height }: Rect) =>
    [
      { edge: top, x, y: 0, width, height: y },
      { edge: bottom, x, y: y + height, width, height: y },
      { edge: left, x: 0, y, width: x, height },
      { edge: right, x: x + width, y, width: x, height },
    ].filter((gap) => gap.width > 0 && gap.height > 0);
}
