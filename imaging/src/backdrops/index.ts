import { threaded } from '../threads/index.ts';
import type { Studio } from './draw.ts';

const STUDIOS: Record<string, Studio> = {
  'Daylight studio': {
    wall: [205, 210, 216],
    wallLight: [250, 251, 252],
    floor: [182, 187, 194],
    floorLight: [236, 238, 241],
    cove: 0.07,
  },
  'Graphite studio': {
    wall: [16, 18, 22],
    wallLight: [66, 72, 82],
    floor: [28, 30, 35],
    floorLight: [112, 117, 126],
    cove: 0.1,
  },
  'Sandstone gallery': {
    wall: [216, 205, 190],
    wallLight: [250, 245, 236],
    floor: [158, 148, 136],
    floorLight: [216, 207, 195],
    cove: 0.008,
  },
};

const artist = threaded<typeof import('./draw.ts')>(new URL('./draw.ts', import.meta.url));

let drawn: { name: string; data: Buffer }[] | undefined;

export async function stockBackdrops() {
  drawn ??= await Promise.all(
    Object.entries(STUDIOS).map(async ([name, studio]) => ({ name, data: await artist.drawStudio(studio) })),
  );
  return drawn;
}
