import { wrap } from '@lotlap/domain/angles';
import { invert } from '@lotlap/domain/geometry';
import type { FrameFacts } from '../cutout/facts.ts';
import { chain, mapPoints } from '../raster/affine.ts';
import { sum } from '../raster/numbers.ts';
import type { Path } from '../raster/paths.ts';
import { profileOf } from './profile.ts';
import { borderShare, outlineIn, toLens, toStandard } from './shape.ts';

const COLUMN_COUNT = 48;
/** How far an edge moves between frames by rotation alone, in a lap of 36. A normalised car is about 4 high. */
const EDGE_TOLERANCE = 0.16;

type NeighbourComparison = {
  /** The area that the outline has and both neighbours lack, or the reverse, as a fraction of its own. */
  deviation: number;
  /** The two neighbours' outlines, registered to this frame, in fractions of its photo. */
  outlines: Path[];
};

function normalizeOutline(facts: FrameFacts | null) {
  const outline = facts && outlineIn(facts);
  if (!outline || borderShare(outline) > 0.1) return null;
  const transform = chain(toLens(facts), toStandard(mapPoints(toLens(facts), outline)));
  const path = mapPoints(transform, outline);
  return { transform, path, ...profileOf(path, COLUMN_COUNT) };
}
type Shape = NonNullable<ReturnType<typeof normalizeOutline>>;

/** The area by which the top and bottom edges lie outside the neighbours' range, as a fraction of the shape's. */
function measureEdgeDeviation(shape: Shape, neighbours: Shape[], tolerance: number) {
  const errors = (['top', 'bottom'] as const).flatMap((edge) =>
    shape[edge]
      .map((y, column) => {
        const expected = neighbours.map((neighbour) => neighbour[edge][column]!);
        return Math.max(0, Math.min(...expected) - tolerance - y, y - Math.max(...expected) - tolerance);
      })
      .slice(2, -2),
  );
  return sum(errors) / (sum(shape.bottom) - sum(shape.top));
}

/** Compares each outline with the frames on either side. Null where one of the three shows no whole car. */
export function compareWithNeighbours(lap: (FrameFacts | null)[]): (NeighbourComparison | null)[] {
  const shapes = lap.map(normalizeOutline);
  const tolerance = EDGE_TOLERANCE * Math.max(1, 36 / lap.length);
  const carLength = Math.max(...shapes.map((shape) => shape?.box.width ?? 0));

  function measureWidthDeviation({ box: { width } }: Shape, neighbours: Shape[]) {
    const widths = neighbours.map(({ box }) => box.width);
    // Head-on, a car is narrower than in either neighbour by the part of its side that one step reveals.
    const revealedWidth = (Math.sqrt(carLength ** 2 - Math.min(...widths) ** 2) * 2 * Math.PI) / lap.length;
    const minWidth = Math.min(...widths) - Math.max(4 * tolerance, revealedWidth);
    const maxWidth = Math.max(...widths) + 4 * tolerance;
    return Math.max(0, minWidth - width, width - maxWidth) / width;
  }

  return shapes.map((shape, index) => {
    const [previous, next] = [shapes[wrap(index - 1, lap.length)], shapes[wrap(index + 1, lap.length)]];
    if (!previous || !shape || !next) return null;
    const neighbours = [previous, next];
    return {
      deviation:
        measureEdgeDeviation(shape, neighbours, tolerance) + measureWidthDeviation(shape, neighbours),
      outlines: neighbours.map(({ path }) => mapPoints(invert(shape.transform), path)),
    };
  });
}
