import { wrap } from '@lotlap/domain/angles';
import { invert } from '@lotlap/domain/geometry';
import type { FrameFacts } from '../cutout/facts.ts';
import { chain, mapPoints } from '../raster/affine.ts';
import { sum } from '../raster/numbers.ts';
import type { Path } from '../raster/paths.ts';
import { profileOf } from './profile.ts';
import { borderShare, outlineIn, toLens, toStandard } from './shape.ts';

const COLUMNS = 48;
/** How far an outline may stray from its neighbours' by turning alone, in a lap of 36. A car is about 4 high. */
const SLACK = 0.16;

type SecondOpinion = {
  /** The area that the outline has and both neighbours lack, or the reverse, as a share of its own. */
  dissent: number;
  /** Whether the outline strays at all, if only by a bump on the roof. */
  isDisputed: boolean;
  /** The two neighbours' outlines laid over this frame, in fractions of its photo. */
  outlines(): Path[];
};

function shapeOf(facts: FrameFacts | null) {
  const outline = facts && outlineIn(facts);
  if (!outline || borderShare(outline) > 0.1) return null;
  const transform = chain(toLens(facts), toStandard(mapPoints(toLens(facts), outline)));
  const path = mapPoints(transform, outline);
  return { transform, path, ...profileOf(path, COLUMNS) };
}
type Shape = NonNullable<ReturnType<typeof shapeOf>>;

function dissentOf(here: Shape, before: Shape, after: Shape, slack: number) {
  const beyond = (value: number, a: number, b: number, by: number) =>
    Math.max(0, Math.min(a, b) - by - value, value - Math.max(a, b) - by);
  const strays = (['top', 'bottom'] as const).flatMap((edge) =>
    here[edge].map((y, k) => beyond(y, before[edge][k]!, after[edge][k]!, slack)).slice(2, -2),
  );
  const length = beyond(here.box.width, before.box.width, after.box.width, 4 * slack);
  return sum(strays) / (sum(here.bottom) - sum(here.top)) + length / here.box.width;
}

/** What the frames on either side make of each outline. Null where one of the three shows no whole car. */
export function secondOpinions(lap: (FrameFacts | null)[]): (SecondOpinion | null)[] {
  const shapes = lap.map(shapeOf);
  const slack = SLACK * Math.max(1, 36 / lap.length);
  return shapes.map((here, i) => {
    const [before, after] = [shapes[wrap(i - 1, lap.length)], shapes[wrap(i + 1, lap.length)]];
    if (!before || !here || !after) return null;
    const dissent = dissentOf(here, before, after, slack);
    const hasBump = here.top.some(
      (y, k) => y < here.box.y + slack && y < Math.min(before.top[k]!, after.top[k]!) - slack / 2,
    );
    return {
      dissent,
      isDisputed: hasBump || dissent > 0.004,
      outlines: () => [before, after].map(({ path }) => mapPoints(invert(here.transform), path)),
    };
  });
}
