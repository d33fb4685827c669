import { createHash } from 'node:crypto';

/** Gives numbers spread evenly within ± a range, the same ones for the same seed. */
export function seededErrors(seed: string) {
  let drawn = 0;
  return (range: number) =>
    (range * createHash('sha256').update(`${seed} ${drawn++}`).digest().readInt32BE()) / 2 ** 31;
}
