import type { Point } from '@lotlap/domain/geometry';
import { flowThrough } from './flow.ts';
import { centreOf, valueAt } from './grid.ts';
import type { Thumbnail } from './looks.ts';
import { matchPatch } from './patch.ts';
import type { Match } from './record.ts';

export type Sighting = Point & { frameIndex: number };

const FIRM = 0.35;
/** One track starts in each square of this many cells a side. */
const SQUARE = 8;
const ALIKE = 0.8;
/** Of the car's outline, in picture widths. */
const CLEAR = 0.014;
const SHORTEST = 3;
const LONGEST = 8;

function firmestCells({ data, width, height }: Match['agreement']) {
  const best = new Map<number, number>();
  for (let at = 0; at < data.length; at++) {
    if (data[at]! < FIRM) continue;
    const square = Math.floor(at / width / SQUARE) * width + Math.floor((at % width) / SQUARE);
    if (data[at]! >= data[best.get(square) ?? at]!) best.set(square, at);
  }
  return [...best.values()].map((at) => centreOf({ width, height }, at % width, Math.floor(at / width)));
}

/** Follows the car's crispest details from frame to frame, for as long as the pictures agree. */
export function findTracks(lap: Thumbnail[], matches: Match[]): Sighting[][] {
  const tracks = matches.flatMap((match, start) =>
    firmestCells(match.agreement).map((cell) => {
      const back = flowThrough(match.car, cell, 0);
      const track = [{ frameIndex: start, x: cell.x - back.x, y: cell.y - back.y }];
      while (track.length < LONGEST) {
        const last = track.at(-1)!;
        const frameIndex = (last.frameIndex + 1) % matches.length;
        const { car } = matches[last.frameIndex]!;
        const { grey, mask } = lap[last.frameIndex]!;
        // The outline slides over the body as it turns.
        if (valueAt(mask, last.x - CLEAR, last.y) + valueAt(mask, last.x + CLEAR, last.y) < 1.9) break;
        const { x, y } = flowThrough(car, last, -1);
        const further = matchPatch(grey, lap[frameIndex]!.grey, car, { x: last.x + x, y: last.y + y });
        if (further.likeness < ALIKE) break;
        track.push({ frameIndex, x: last.x + 2 * x + further.x, y: last.y + 2 * y + further.y });
      }
      return track;
    }),
  );
  return tracks.filter((track) => track.length >= SHORTEST);
}
