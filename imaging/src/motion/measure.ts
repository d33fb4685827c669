import type { Rect } from '@lotlap/domain/geometry';
import type { Flow } from './flow.ts';
import { type Grid, makeGrid } from './grid.ts';
import { flowOfPlaces, leastBy, mismatch, SURROUNDINGS } from './guess.ts';
import { carveHull, type Facet, facing } from './hull.ts';
import { carLooks, gridOfBytes, GUESS_LEVEL, sceneryLooks, type Thumbnail } from './looks.ts';
import { packModel, packStep, unpackModel } from './record.ts';
import { type Look, refineFlow, WHOLE_PICTURE } from './refine.ts';
import { eyeOf, fitViewpoints, outlineOf, type Place, type Viewpoint } from './rig.ts';

/** A hand-held step is rarely the nominal one. These multiples of it are tried. */
const STRIDES = [0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6];
const DIRECTION_CHECKS = 6;
/** Round the car, in fractions of the picture. */
const MARGIN = 0.03;

const maskOf = (thumbnail: Thumbnail) => gridOfBytes(thumbnail, thumbnail.mask);

function nearSide(facets: Facet[], viewpoint: Viewpoint) {
  const eye = eyeOf(viewpoint);
  return facets.filter((facet) => facing(facet, eye) > -0.1);
}

/** An imported lap may run either way round, and outlines alone hardly tell which. */
export function modelCar(thumbnails: Thumbnail[]): Buffer {
  const masks = thumbnails.map(maskOf);
  const checks = Array.from({ length: DIRECTION_CHECKS }, (_, check) => {
    const index = Math.floor((check * (thumbnails.length - 1)) / DIRECTION_CHECKS);
    return {
      index,
      looks: [index, index + 1].map((at) => carLooks(thumbnails[at]!)[GUESS_LEVEL]!) as [Look, Look],
    };
  });
  const models = ([1, -1] as const).map((turn) => {
    const viewpoints = fitViewpoints(masks, turn);
    return { viewpoints, facets: carveHull(masks, viewpoints) };
  });
  return packModel(
    leastBy(models, ({ viewpoints, facets }) =>
      checks.reduce((sum, { index, looks }) => {
        const [from, to] = [viewpoints[index]!, viewpoints[index + 1]!];
        return (
          sum + mismatch(...looks, flowOfPlaces(nearSide(facets, from), from, to, looks[0].channels[0]!))
        );
      }, 0),
    ),
  );
}

function around(masks: Grid[]): Rect {
  const outline = masks.flatMap(outlineOf);
  const xs = outline.map(({ x }) => x);
  const ys = outline.map(({ y }) => (y * masks[0]!.width) / masks[0]!.height);
  const [x, y] = [Math.min(...xs) - MARGIN, Math.min(...ys) - MARGIN];
  return { x, y, width: Math.max(...xs) + MARGIN - x, height: Math.max(...ys) + MARGIN - y };
}

/** Guesses the flow from the model, and lets the pictures correct it. */
export function measureStep(model: Buffer, index: number, first: Thumbnail, second: Thumbnail): Buffer {
  const { viewpoints, facets } = unpackModel(model);
  const [from, to] = [viewpoints[index]!, viewpoints[(index + 1) % viewpoints.length]!];
  const nominal = viewpoints[1]!.bearing - viewpoints[0]!.bearing;
  const masks: [Grid, Grid] = [maskOf(first), maskOf(second)];

  function flowOf(looksOf: typeof carLooks, places: Place[], within: Rect): Flow {
    const [before, after] = [looksOf(first), looksOf(second)];
    const size = before[GUESS_LEVEL]!.channels[0]!;
    const guesses = STRIDES.map((stride) => {
      const more = (nominal * (stride - 1)) / 2;
      return flowOfPlaces(
        places,
        { ...from, bearing: from.bearing - more },
        { ...to, bearing: to.bearing + more },
        size,
      );
    });
    // A backdrop stays still.
    guesses.unshift({ x: makeGrid(size), y: makeGrid(size) });
    return refineFlow(
      before,
      after,
      leastBy(guesses, (guess) => mismatch(before[GUESS_LEVEL]!, after[GUESS_LEVEL]!, guess)),
      within,
    );
  }

  return packStep({
    car: flowOf(carLooks, nearSide(facets, from), around(masks)),
    scenery: flowOf(sceneryLooks, SURROUNDINGS, WHOLE_PICTURE),
    masks,
  });
}
