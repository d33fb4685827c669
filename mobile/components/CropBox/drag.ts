import { clamp, MIN_CROP_FRACTION, type Point, type Rect } from '@lotlap/domain';

/** Which edge a handle holds along one axis: 0 the first, 1 the second, and 0.5 both. */
export type Grip = 0 | 0.5 | 1;

function dragSpan(start: number, length: number, grip: Grip, by: number) {
  if (grip === 0.5) return [clamp(start + by, 0, 1 - length), length] as const;
  if (grip === 1) return [start, clamp(length + by, MIN_CROP_FRACTION, 1 - start)] as const;
  const moved = Math.max(0, Math.min(start + by, start + length - MIN_CROP_FRACTION));
  return [moved, Math.min(1, start + length - moved)] as const;
}

/** All in fractions of the picture. The crop stays inside it, and no smaller than the server allows. */
export function dragCrop(crop: Rect, grip: { x: Grip; y: Grip }, by: Point): Rect {
  const [x, width] = dragSpan(crop.x, crop.width, grip.x, by.x);
  const [y, height] = dragSpan(crop.y, crop.height, grip.y, by.y);
  return { x, y, width, height };
}
