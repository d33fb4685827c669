import { wrap } from '@lotlap/domain/angles';
import { isInside, type Point } from '@lotlap/domain/geometry';
import { flowThrough } from './flow.ts';
import { leastBy } from './guess.ts';
import { facing, VOXEL } from './hull.ts';
import { readMotion, unpackModel, unpackStep } from './record.ts';
import { eyeOf, lensOf } from './rig.ts';

export type Sighting = Point & { frameIndex: number };

/** A surface seen more nearly edge-on than this (a cosine) is about to turn away. */
const EDGE_ON = 0.22;
/** In car lengths: how far from the car a tap still counts as on it, and how far behind other bodywork is hidden. */
const NEAR = 0.05;
const BEHIND = 0.2;

export function follow(motion: Buffer, anchors: Sighting[]): Sighting[][] {
  const packed = readMotion(motion);
  const steps = packed.steps.map(unpackStep);
  const { viewpoints, facets } = unpackModel(packed.model);
  const views = viewpoints.map((viewpoint) => facets.map(lensOf(viewpoint)));

  /** The index of the foremost facet at a point of a frame, or of the nearest one just outside the outline. */
  function facetAt({ frameIndex, x, y }: Sighting) {
    const { scale, aspect } = viewpoints[frameIndex]!;
    const view = views[frameIndex]!;
    const apart = (at: number) =>
      Math.sqrt((view[at]!.x - x) ** 2 + ((view[at]!.y - y) / aspect) ** 2) / scale;
    const near = [...view.keys()].filter((at) => apart(at) < NEAR);
    return near.length > 0
      ? leastBy(near, (at) => view[at]!.depth + 100 * Math.max(0, apart(at) - 1.2 * VOXEL))
      : null;
  }

  return anchors.map(({ frameIndex, x, y }) => {
    const anchor = { frameIndex, x, y };
    const spot = facetAt(anchor);
    if (spot === null) return [anchor];
    const facingIn = (index: number) => facing(facets[spot]!, eyeOf(viewpoints[index]!));
    const least = Math.min(EDGE_ON, facingIn(frameIndex) - 0.03);

    function isSeenIn(index: number) {
      const there = views[index]![spot!]!;
      return (
        facingIn(index) > least &&
        there.depth - views[index]![facetAt({ frameIndex: index, ...there })!]!.depth < BEHIND
      );
    }

    function walk(way: 1 | -1, limit: number) {
      const trail: Sighting[] = [];
      for (let last = anchor; trail.length < limit; trail.push(last)) {
        const next = wrap(last.frameIndex + way, steps.length);
        const flow = flowThrough(steps[way > 0 ? last.frameIndex : next]!.car, last, -way);
        last = { frameIndex: next, x: last.x + 2 * way * flow.x, y: last.y + 2 * way * flow.y };
        if (!isInside(last) || !isSeenIn(next)) break;
      }
      return trail;
    }

    const half = Math.floor(steps.length / 2);
    return [...walk(-1, steps.length - 1 - half).reverse(), anchor, ...walk(1, half)];
  });
}
