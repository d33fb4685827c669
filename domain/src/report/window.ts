import { clamp, type Point, type Size } from '../geometry.ts';
import { type Band, pointOfDirection, WHOLE_SPHERE } from '../panorama.ts';

const SPAN_DEG = 80;

/**
 * Where a 2:1 panorama lies behind a box that looks at one of its points. The box stays inside the covered
 * band. The panorama's ends meet, so a point near one needs it laid twice.
 */
export function panoramaWindow(point: Point, box: Size, band: Band = WHOLE_SPHERE) {
  const from = pointOfDirection({ yawDeg: 0, pitchDeg: band.topDeg }).y;
  const to = pointOfDirection({ yawDeg: 0, pitchDeg: band.bottomDeg }).y;
  const height = Math.max((box.width * 180) / SPAN_DEG, box.height / (to - from));
  const width = height * 2;
  const left = box.width / 2 - point.x * width;
  const top = clamp(box.height / 2 - point.y * height, box.height - to * height, -from * height);
  const lefts = [left - width + 0.5, left, left + width - 0.5].filter(
    (start) => start < box.width && start + width > 0,
  );
  const spot = { x: box.width / 2, y: clamp(top + point.y * height, 0, box.height) };
  return { width, height, top, lefts, spot };
}

/** The same for a photo that is shown whole. */
export function photoWindow(point: Point, box: Size, photo: Size) {
  const scale = Math.min(box.width / photo.width, box.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const [left, top] = [(box.width - width) / 2, (box.height - height) / 2];
  return {
    width,
    height,
    top,
    lefts: [left],
    spot: { x: left + point.x * width, y: top + point.y * height },
  };
}
