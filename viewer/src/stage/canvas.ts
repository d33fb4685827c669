import type { Rect, Size } from '@lotlap/domain/geometry';

/** Clears a canvas to the screen's own pixels, and gives a way to draw pictures on it in CSS pixels. */
export function startDrawing(canvas: HTMLCanvasElement, size: Size) {
  const snap = (cssPx: number) => Math.round(cssPx * devicePixelRatio);
  const [width, height] = [snap(size.width), snap(size.height)];
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d')!;
  context.clearRect(0, 0, width, height);

  return (picture: ImageBitmap | HTMLImageElement | HTMLCanvasElement, place: Rect) => {
    // Edges on whole pixels leave no hairline between tiles.
    const [left, top] = [snap(place.x), snap(place.y)];
    const [right, bottom] = [snap(place.x + place.width), snap(place.y + place.height)];
    context.imageSmoothingQuality = picture.width > 1.5 * (right - left) ? 'high' : 'low';
    context.drawImage(picture, left, top, right - left, bottom - top);
  };
}
