import { clamp } from '@lotlap/domain/geometry';
import { fromRgb } from '../raster/picture.ts';

const WIDTH = 2400;
const HEIGHT = 1600;
/** Above the far wheels in any view from standing height, so that the whole car is on the floor. */
const HORIZON = 0.43;

type Colour = [number, number, number];

export type Studio = {
  wall: Colour;
  wallLight: Colour;
  floor: Colour;
  floorLight: Colour;
  /** The height over which the wall curves into the floor, as a fraction of the picture's. */
  cove: number;
};

const mix = (from: number, to: number, share: number) => from + (to - from) * share;
const glow = (x: number, y: number) => Math.exp(-(x * x + y * y));

/** An empty studio: a lit wall that curves into a floor with a pool of light for the car. */
export function drawStudio({ wall, wallLight, floor, floorLight, cove }: Studio) {
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let row = 0, i = 0; row < HEIGHT; row++) {
    const y = row / HEIGHT;
    const down = clamp((y - HORIZON) / cove + 0.5, 0, 1);
    const onFloor = down * down * (3 - 2 * down);
    const corner = 1 - 0.035 * glow(0, (y - HORIZON) / 0.05);
    for (let column = 0; column < WIDTH; column++) {
      const x = column / WIDTH - 0.5;
      const onWallLight = glow(x / 0.42, (y - 0.32) / 0.3);
      const onFloorLight = glow(x / 0.5, (y - 0.72) / 0.27);
      // Dither, without which a dark gradient shows bands.
      const grain = (52.98 * ((0.0671 * column + 0.00584 * row) % 1)) % 1;
      for (let c = 0; c < 3; c++) {
        const upright = mix(wall[c]!, wallLight[c]!, onWallLight);
        data[i++] = mix(upright, mix(floor[c]!, floorLight[c]!, onFloorLight), onFloor) * corner + grain;
      }
    }
  }
  return fromRgb({ data, width: WIDTH, height: HEIGHT })
    .jpeg({ quality: 97, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
