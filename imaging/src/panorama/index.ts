import type { Size } from '@lotlap/domain/geometry';
import type { Band } from '@lotlap/domain/panorama';
import { readPhoto } from '../intake/index.ts';
import { threaded } from '../threads/index.ts';

export type CabinFrame = {
  photo: Buffer;
  headingDeg: number;
  pitchDeg: number | null;
  rollDeg: number | null;
};
export type Stitched = { unplaced: number[]; picture: null | (Size & { data: Buffer; band: Band }) };

const projector = threaded<typeof import('./project.ts')>(new URL('./project.ts', import.meta.url));

export async function stitchPanorama(frames: CabinFrame[]): Promise<Stitched> {
  const read = await Promise.all(
    frames.map(async (frame) => ({ ...frame, photo: await readPhoto(frame.photo) })),
  );
  return { unplaced: [], picture: await projector.project(read) };
}
