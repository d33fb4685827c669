import { wrap } from '@lotlap/domain/angles';
import { clamp, isInside } from '@lotlap/domain/geometry';
import { valueAt } from './grid.ts';
import { Hull } from './hull.ts';
import { type Match, readMotion, unpackMatch } from './record.ts';
import type { Sighting } from './tracks.ts';
import { lengthBetween, type Lens, type Place, placeAlong } from './viewpoint.ts';

/** The hull bridges hollows, so the pictures may put a spot at any of these depths behind it. Car lengths. */
const DEPTHS = Array.from({ length: 70 }, (_, at) => (at - 15) * 0.002);
/** What each car length from the hull costs, against a step whose flow agrees wholly. */
const DOUBT = 25;
/** In fractions of the picture. */
const FLOW_NOISE = 0.0012;
const STEPS_ASKED = [-3, -2, -1, 0, 1, 2];

/**
 * A spot is out of sight once a place this far under it lies behind this much of the car, which happens a little
 * before its panel is edge-on. Car lengths.
 */
const UNDER = 0.012;
const BEHIND = 0.045;

/** A tap that just misses the car is tried again, this much nearer its middle and on a hull this much looser. */
const NUDGES = [0, 0.04, 0.08, 0.16];
const MIDDLE: Place = { x: 0, y: 0.13, z: 0 };

/** Moves a place a little towards the car's middle, on the level: into a door, but only along a roof. */
function sunk(from: Place): Place {
  const spine = { x: clamp(from.x, -0.3, 0.3), y: from.y, z: 0 };
  return placeAlong(
    { from, x: spine.x - from.x, y: 0, z: -from.z },
    UNDER / Math.max(UNDER, lengthBetween(from, spine)),
  );
}

/** How well the measured flow of one step bears out that something is at this place. */
function support(place: Place, { car, agreement }: Match, from: Lens, to: Lens) {
  const [a, b] = [from.pointOf(place), to.pointOf(place)];
  const [x, y] = [(a.x + b.x) / 2, (a.y + b.y) / 2];
  const off = Math.hypot(valueAt(car.x, x, y) - (x - a.x), valueAt(car.y, x, y) - (y - a.y));
  return Math.max(0, valueAt(agreement, x, y)) ** 2 / (1 + (off / FLOW_NOISE) ** 2);
}

/** Finds each tap's place on the car, and looks at that place from every frame. */
export function follow(motion: Buffer, anchors: Sighting[]): Sighting[][] {
  const { viewpoints, matches } = readMotion(motion);
  const steps = matches.map(unpackMatch);
  const hull = new Hull(
    steps.map(({ mask }) => mask),
    viewpoints,
  );
  const lensOf = (index: number) => hull.lenses[wrap(index, steps.length)]!;

  function touch({ frameIndex, x, y }: Sighting) {
    const middle = lensOf(frameIndex).pointOf(MIDDLE);
    for (const nudge of NUDGES) {
      const ray = lensOf(frameIndex).rayOf({ x: x + (middle.x - x) * nudge, y: y + (middle.y - y) * nudge });
      const length = hull.lengthTo(ray, nudge || undefined);
      if (length !== null) return { length, under: sunk(placeAlong(ray, length)) };
    }
    return null;
  }

  function placeOf(anchor: Sighting, length: number) {
    const ray = lensOf(anchor.frameIndex).rayOf(anchor);
    const asked = STEPS_ASKED.map((apart) => wrap(anchor.frameIndex + apart, steps.length));
    const scores = DEPTHS.map((depth) =>
      asked.reduce(
        (sum, at) => sum + support(placeAlong(ray, length + depth), steps[at]!, lensOf(at), lensOf(at + 1)),
        -DOUBT * Math.abs(depth),
      ),
    );
    return placeAlong(ray, length + DEPTHS[scores.indexOf(Math.max(...scores))]!);
  }

  function carBefore(under: Place, lens: Lens) {
    return lengthBetween(lens.eye, under) - (hull.lengthTo(lens.rayOf(lens.pointOf(under))) ?? Infinity);
  }

  return anchors.map(({ frameIndex, x, y }) => {
    const anchor = { frameIndex, x, y };
    const touched = touch(anchor);
    if (!touched) return [anchor];
    const place = placeOf(anchor, touched.length);

    const walk = (way: number) => {
      const trail: Sighting[] = [];
      for (let index = frameIndex + way; trail.length < steps.length / 3; index += way) {
        const point = lensOf(index).pointOf(place);
        if (!isInside(point) || carBefore(touched.under, lensOf(index)) > BEHIND) break;
        trail.push({ frameIndex: wrap(index, steps.length), ...point });
      }
      return trail;
    };
    return [...walk(-1).reverse(), anchor, ...walk(1)];
  });
}
