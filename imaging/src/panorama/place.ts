import { wrap } from '@lotlap/domain/angles';
import { mean, median } from '../raster/numbers.ts';
import type { Rgb } from '../raster/picture.ts';
import { threaded } from '../threads/index.ts';
import { type Camera, getFocalLength } from './camera.ts';
import { makeMatch } from './match.ts';
import type { Step } from './rough.ts';
import type { Grey } from './view.ts';

export const steps = threaded<typeof import('./steps.ts')>(new URL('./steps.ts', import.meta.url));

/** Without a pitch no sensor measured the frame, and its heading is only the one that was asked for. */
export type Angles = { headingDeg: number; pitchDeg: number | null; rollDeg: number | null };
type Loaded = Angles & { picture: Rgb; pyramid: Grey[] };

/** Across the long side, from a narrow main lens to an ultra-wide one. Closing the circle does the rest. */
const LENS_GUESSES_DEG = [58, 68, 80, 94, 108];
const SENSED_DEVIATION_DEG = 2;
const MANUAL_DEVIATION_DEG = 7;
const MIN_CORRELATION = 0.25;
/** The second search starts from better cameras, and so finds what the first had out of reach. */
const SEARCH_RANGES_DEG = [4, 6];
const ROUGH_ERROR_DEG = 1.5;
const MATCH_ERROR_DEG = 0.03;

/** The one after, with a whole turn added where the ring closes. */
export function getNext<Item extends { camera: Camera }>(ring: Item[], index: number): Item {
  const first = ring[0]!;
  return ring[index + 1] ?? { ...first, camera: { ...first.camera, yaw: first.camera.yaw + 360 } };
}

/** The frames from left to right, starting with the first, as their reported angles put them. */
function buildRing(frames: Loaded[], focal: number, direction: number) {
  const usualPitch = median(frames.flatMap(({ pitchDeg }) => pitchDeg ?? [])) || 0;
  return frames
    .map(({ picture, pyramid, headingDeg, pitchDeg, rollDeg }, index) => {
      const yaw = wrap(direction * (headingDeg - frames[0]!.headingDeg), 360);
      const camera = { yaw, pitch: pitchDeg ?? usualPitch, roll: rollDeg ?? 0, focal };
      return { index, picture, pyramid, camera, isSensed: pitchDeg !== null };
    })
    .sort((a, b) => a.camera.yaw - b.camera.yaw);
}

async function findBestGuess(frames: Loaded[]) {
  const directions = frames.some(({ pitchDeg }) => pitchDeg !== null) ? [1] : [1, -1];
  const rings = directions.flatMap((direction) =>
    LENS_GUESSES_DEG.map((lens) => buildRing(frames, getFocalLength(lens), direction)),
  );
  const guesses = await Promise.all(
    rings.map(async (ring) => {
      const rough = await steps.estimateSteps(
        ring,
        ring.map(({ camera }, i) => getNext(ring, i).camera.yaw - camera.yaw),
      );
      // Any lens lets neighbours overlap, but only the right one brings the steps to a whole turn.
      const shortfall = Math.abs(1 - (mean(rough.map(({ x }) => x)) * ring.length) / 360);
      return { ring, rough, score: mean(rough.map(({ correlation }) => correlation)) - shortfall / 2 };
    }),
  );
  return guesses.reduce((best, guess) => (guess.score > best.score ? guess : best));
}

const makeRoughMatches = (a: Camera, b: Camera, step: Step) =>
  (step.correlation < MIN_CORRELATION ? [] : [-20, 0, 20]).map((below) => {
    const y = below - a.pitch;
    return makeMatch(
      a,
      { x: a.yaw + step.x / 2, y },
      b,
      { x: b.yaw - step.x / 2, y: y - step.y },
      { xx: 1, yy: 1, xy: 0 },
    );
  });

/** Where each frame looks, from left to right, each with its link to the next. The first looks at yaw 0. */
export async function placeFrames(frames: Loaded[]) {
  const guess = await findBestGuess(frames);
  let { ring } = guess;
  const priors = ring.map(({ camera, isSensed }) => ({
    camera,
    deviation: isSensed ? SENSED_DEVIATION_DEG : MANUAL_DEVIATION_DEG,
  }));
  let links = guess.rough.map((step, i) => ({
    matches: makeRoughMatches(ring[i]!.camera, getNext(ring, i).camera, step),
    clashes: false,
  }));

  const adjustRing = async (errorDeg: number) => {
    const cameras = await steps.adjustCameras(
      ring.map(({ camera }) => camera),
      priors,
      links.map(({ matches }) => matches),
      errorDeg,
    );
    ring = ring.map((frame, i) => ({
      ...frame,
      camera: { ...cameras[i]!, yaw: cameras[i]!.yaw - cameras[0]!.yaw },
    }));
  };
  await adjustRing(ROUGH_ERROR_DEG);
  for (const range of SEARCH_RANGES_DEG) {
    links = await Promise.all(ring.map((frame, i) => steps.linkPair(frame, getNext(ring, i), range)));
    await adjustRing(MATCH_ERROR_DEG);
  }
  return ring.map((frame, i) => ({ ...frame, ...links[i]! }));
}
