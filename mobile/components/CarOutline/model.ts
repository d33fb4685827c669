/** Metres: forward from the car's middle, to its right, and up from the ground. */
export type Vertex = [forward: number, right: number, up: number];

/** A closed line on the body, seen from headings within `spreadDeg` of `facingDeg`. */
type Detail = { points: Vertex[]; facingDeg: number; spreadDeg: number };

const mirror = (points: Vertex[]) => points.map(([forward, right, up]): Vertex => [forward, -right, up]);
const bothSides = (points: Vertex[]) => [...points, ...mirror(points).reverse()];

/** Reads "forward right up" triples, separated by commas. */
const line = (triples: string) =>
  triples.split(',').map((triple) => triple.trim().split(' ').map(Number) as Vertex);

const circle = (forward: number, right: number, radius: number) =>
  Array.from({ length: 24 }, (_, step): Vertex => {
    const turn = (step * Math.PI) / 12;
    return [forward + radius * Math.cos(turn), right, 0.35 + radius * Math.sin(turn)];
  });

const AXLES = [1.38, -1.32];

const BODY = line(`2.22 0.35 0.25, 2.28 0.35 0.42, 2.27 0.35 0.62, 2.18 0.35 0.77, 1.9 0.4 0.88, 1.5 0.4 0.96,
  1.05 0.5 1.02, 2.05 0.78 0.24, 2.12 0.78 0.45, 2.08 0.76 0.68, 1.85 0.8 0.82, 1.75 0.9 0.23, 1.75 0.91 0.62,
  1.3 0.85 0.92, 0.9 0.84 1, 0.9 0.92 0.75, -1.5 0.92 0.75, -1.6 0.82 1.05, -1.7 0.9 0.24, -2.08 0.78 0.3,
  -2.17 0.78 0.52, -2.08 0.72 0.98, -2.2 0.35 0.31, -2.28 0.35 0.52, -2.2 0.35 1.01`);

const CABIN = line(`1.12 0.3 0.98, 0.95 0.8 0.96, 0.36 0.3 1.4, 0.24 0.6 1.39, 0.05 0.58 1.45, 0.05 0.25 1.48,
  -0.4 0.58 1.48, -0.4 0.25 1.51, -0.85 0.57 1.45, -0.9 0.25 1.47, -1.15 0.58 1.38, -1.2 0.25 1.41,
  -1.75 0.76 1.02, -1.95 0.3 1.02`);

/** Convex parts, whose shadows together are the silhouette. */
export const SOLIDS: Vertex[][] = [
  bothSides(BODY),
  bothSides(CABIN),
  ...AXLES.flatMap((forward) => {
    const tire = [...circle(forward, 0.91, 0.35), ...circle(forward, 0.68, 0.35)];
    return [tire, mirror(tire)];
  }),
];

const pair = (points: Vertex[], facingDeg: number, spreadDeg: number): Detail[] => [
  { points, facingDeg, spreadDeg },
  { points: mirror(points), facingDeg: -facingDeg, spreadDeg },
];

const across = (half: string, facingDeg: number, spreadDeg: number): Detail => ({
  points: bothSides(line(half)),
  facingDeg,
  spreadDeg,
});

export const DETAILS: Detail[] = [
  ...AXLES.flatMap((forward) =>
    [0.35, 0.22].flatMap((radius) => pair(circle(forward, 0.91, radius), 90, 76)),
  ),
  ...pair(line('0.76 0.8 1.02, 0.17 0.63 1.35, -0.05 0.62 1.39, -0.3 0.62 1.4, -0.28 0.81 1.03'), 90, 72),
  ...pair(line('-0.38 0.81 1.03, -0.39 0.62 1.4, -0.82 0.62 1.38, -1.08 0.64 1.31, -1.42 0.77 1.07'), 90, 72),
  ...pair(line('2.21 0.44 0.72, 2.04 0.75 0.75, 1.92 0.82 0.74, 2.08 0.77 0.63, 2.24 0.46 0.62'), 30, 62),
  ...pair(line('-2.2 0.4 0.92, -2.08 0.73 0.93, -1.92 0.8 0.9, -2.11 0.75 0.78, -2.22 0.4 0.81'), 150, 62),
  across('1.06 0.3 1.03, 0.9 0.72 1.02, 0.29 0.54 1.37, 0.38 0.25 1.39', 0, 72),
  across('-1.84 0.3 1.08, -1.7 0.66 1.08, -1.2 0.52 1.36, -1.25 0.25 1.38', 180, 72),
  across('2.24 0.34 0.7, 2.27 0.3 0.54', 0, 62),
  across('2.25 0.46 0.44, 2.2 0.54 0.32', 0, 58),
  across('-2.24 0.24 0.76, -2.26 0.24 0.62', 180, 62),
];
