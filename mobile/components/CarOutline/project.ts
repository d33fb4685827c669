import { type Point, toRadians, turnBetween } from '@lotlap/domain';
import { DETAILS, SOLIDS, type Vertex } from './model';

export const VIEW_BOX = '-160 -80 320 160';

/** A phone at chest height, far enough back that the car's side fills three quarters of the picture. */
const CAMERA = { distanceM: 6.5, heightM: 1.45, focal: 335, horizon: -45 };
const COLUMN = 0.5;

function projector(headingDeg: number) {
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));
  return ([forward, right, up]: Vertex): Point => {
    const scale = CAMERA.focal / (CAMERA.distanceM - forward * cos - right * sin);
    return { x: (forward * sin - right * cos) * scale, y: CAMERA.horizon + (CAMERA.heightM - up) * scale };
  };
}

/** The top (`side` 1) or bottom (-1) of the convex hull, from left to right. */
function hullEdge(points: Point[], side: number) {
  const edge: Point[] = [];
  for (const next of [...points].sort((a, b) => a.x - b.x || a.y - b.y)) {
    while (edge.length > 1) {
      const [a, b] = edge.slice(-2) as [Point, Point];
      if (side * ((b.x - a.x) * (next.y - a.y) - (b.y - a.y) * (next.x - a.x)) > 0) break;
      edge.pop();
    }
    edge.push(next);
  }
  return edge;
}

/** The outermost of several hulls' edges, column by column. */
function envelope(shapes: Point[][], side: number): Point[] {
  const columns = new Map<number, number>();
  for (const edge of shapes.map((shape) => hullEdge(shape, side))) {
    edge.slice(1).forEach((to, at) => {
      const from = edge[at]!;
      for (let x = Math.ceil(from.x / COLUMN) * COLUMN; x < to.x; x += COLUMN) {
        const y = from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
        if (side * y <= side * (columns.get(x) ?? y)) columns.set(x, y);
      }
    });
  }
  return [...columns].map(([x, y]) => ({ x, y })).sort((a, b) => side * (a.x - b.x));
}

const closedPath = (points: Point[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(2)}`).join('L')}Z`;

/** SVG paths of a car as seen from a heading, clockwise from its nose. */
export function carPaths(headingDeg: number) {
  const project = projector(headingDeg);
  const shapes = SOLIDS.map((solid) => solid.map(project));
  return {
    silhouette: closedPath([...envelope(shapes, 1), ...envelope(shapes, -1)]),
    details: DETAILS.filter(
      ({ facingDeg, spreadDeg }) => Math.abs(turnBetween(facingDeg, headingDeg)) < spreadDeg,
    )
      .map(({ points }) => closedPath(points.map(project)))
      .join(''),
  };
}
