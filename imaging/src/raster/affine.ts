import { type Affine, mapPoint, type Point, type Rect, type Size } from '@lotlap/domain/geometry';

export const shift = (x: number, y: number): Affine => [1, 0, x, 0, 1, y];
export const scale = (x: number, y = x): Affine => [x, 0, 0, 0, y, 0];

/** Clockwise on screen, in radians. */
export const turn = (angle: number): Affine => [
  Math.cos(angle),
  -Math.sin(angle),
  0,
  Math.sin(angle),
  Math.cos(angle),
  0,
];

export const toPixels = ({ width, height }: Size) => scale(width, height);
export const toFractions = ({ width, height }: Size) => scale(1 / width, 1 / height);

/** The steps in the order that they happen. */
export const chain = (...steps: Affine[]) =>
  steps.reduce(([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
    g * a + h * d,
    g * b + h * e,
    g * c + h * f + i,
    j * a + k * d,
    j * b + k * e,
    j * c + k * f + l,
  ]);

/** Maps a rectangle onto the unit square. */
export const toRectFractions = (rect: Rect) => chain(shift(-rect.x, -rect.y), toFractions(rect));

export const mapPoints = (transform: Affine, points: Point[]) =>
  points.map((point) => mapPoint(transform, point));

/** Of any picture, in fractions. */
export const CORNERS = [0, 1].flatMap((x) => [0, 1].map((y) => ({ x, y })));
