import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import type { Sighting } from './tracks.ts';
import { Lens, type Place, placeAlong, type Viewpoint, VIEWPOINT_TERMS as TERMS } from './viewpoint.ts';

/** How far each term is likely to be from its first estimate. */
const LEEWAY = {
  bearing: 0.04,
  elevation: 0.03,
  distance: 0.15,
  keystone: 0.02,
  roll: 0.02,
  scale: 0.02,
  x: 0.01,
  y: 0.01,
};
/** In picture widths: the error of a good sighting, and for each round the error beyond which one counts for little. */
const NOISE = 0.0007;
const TOLERANCES = [0.02, 0.006, 0.003, 0.0015, 0.001, 0.0007];
const NUDGE = 1e-5;
const AXES = ['x', 'y', 'z'] as const;

/** One coordinate of one sighting: its error, and how that changes with the place and with the camera's terms. */
type Equation = { first: number; error: number; byPlace: number[]; byTerm: number[] };
type Camera = { lens: Lens; nudged: Lens[]; aspect: number };

const dot = (a: number[], b: number[]) => a[0]! * b[0]! + a[1]! * b[1]! + a[2]! * b[2]!;

function equationsOf(track: Sighting[], place: Place, cameras: Camera[]): Equation[] {
  const { x, y, z } = place;
  const nudgedPlaces = [
    { x: x + NUDGE, y, z },
    { x, y: y + NUDGE, z },
    { x, y, z: z + NUDGE },
  ];
  const equations = [];
  for (const seen of track) {
    const { lens, nudged, aspect } = cameras[seen.frameIndex]!;
    const shown = lens.pointOf(place);
    const moved = nudgedPlaces.map((other) => lens.pointOf(other));
    const turned = nudged.map((other) => other.pointOf(place));
    for (const [across, down] of [
      [1, 0],
      [0, 1 / aspect],
    ] as const) {
      equations.push({
        first: seen.frameIndex * TERMS.length,
        error: (seen.x - shown.x) * across + (seen.y - shown.y) * down,
        byPlace: moved.map((point) => ((point.x - shown.x) * across + (point.y - shown.y) * down) / NUDGE),
        byTerm: turned.map((point) => ((point.x - shown.x) * across + (point.y - shown.y) * down) / NUDGE),
      });
    }
  }
  return equations;
}

/** Moves a place to fit its equations. Gives, for each of them, how far an error of 1 would move it. */
function settle(place: Place, equations: Equation[]) {
  const normal = AXES.map((_, i) =>
    AXES.map((_, j) =>
      equations.reduce((sum, { byPlace }) => sum + byPlace[i]! * byPlace[j]!, i === j ? 1e-9 : 0),
    ),
  );
  const spread = inverse(normal).to2DArray();
  const pulls = equations.map(({ byPlace }) => spread.map((row) => dot(row, byPlace)));
  const move = AXES.map((_, i) => equations.reduce((sum, { error }, at) => sum + error * pulls[at]![i]!, 0));
  AXES.forEach((axis, i) => (place[axis] += move[i]!));
  for (const equation of equations) equation.error -= dot(equation.byPlace, move);
  return pulls;
}

/**
 * Bundle adjustment: corrects the cameras so that each track is one fixed place on the car. Gauss-Newton, with the
 * places eliminated from the equations, and less weight on tracks that slide as reflections do.
 */
export function adjustViewpoints(estimates: Viewpoint[], tracks: Sighting[][]): Viewpoint[] {
  const viewpoints = estimates.map((estimate) => ({ ...estimate }));
  const places = tracks.map(([seen]) => {
    const viewpoint = viewpoints[seen!.frameIndex]!;
    return placeAlong(new Lens(viewpoint).rayOf(seen!), viewpoint.distance - 0.4);
  });
  const unknowns = viewpoints.flatMap((viewpoint, index) =>
    TERMS.map((term) => ({ viewpoint, term, estimate: estimates[index]![term] })),
  );

  for (const tolerance of TOLERANCES) {
    const cameras = viewpoints.map((viewpoint) => ({
      lens: new Lens(viewpoint),
      nudged: TERMS.map((term) => new Lens({ ...viewpoint, [term]: viewpoint[term] + NUDGE })),
      aspect: viewpoint.aspect,
    }));
    const fixed = cameras.map((camera) => ({ ...camera, nudged: [] }));
    const rows = unknowns.map(() => new Float64Array(unknowns.length));
    const targets = unknowns.map(({ viewpoint, term, estimate }, at) => {
      rows[at]![at] = (NOISE / LEEWAY[term]) ** 2;
      return rows[at]![at] * (estimate - viewpoint[term]);
    });

    for (const [index, track] of tracks.entries()) {
      settle(places[index]!, equationsOf(track, places[index]!, fixed));
      const equations = equationsOf(track, places[index]!, cameras);
      const pulls = settle(places[index]!, equations);
      const slide = equations.reduce((sum, { error }) => sum + error * error, 0) / track.length;
      const weight = 1 / (1 + slide / tolerance ** 2) ** 2;
      equations.forEach((a, at) => {
        a.byTerm.forEach((slope, term) => (targets[a.first + term]! += weight * slope * a.error));
        for (const b of equations) {
          const coupling = weight * (Number(a === b) - dot(pulls[at]!, b.byPlace));
          for (let i = 0; i < TERMS.length && a.first >= b.first; i++) {
            const row = rows[a.first + i]!;
            const gain = coupling * a.byTerm[i]!;
            for (let j = 0; j < TERMS.length; j++) row[b.first + j]! += gain * b.byTerm[j]!;
          }
        }
      });
    }

    for (let i = 0; i < rows.length; i++) for (let j = 0; j < i; j++) rows[j]![i] = rows[i]![j]!;
    const system = new CholeskyDecomposition(new Matrix(rows));
    if (!system.isPositiveDefinite()) return estimates;
    const moves = system.solve(Matrix.columnVector(targets));
    unknowns.forEach(({ viewpoint, term }, at) => (viewpoint[term] += moves.get(at, 0)));
  }
  return viewpoints;
}
