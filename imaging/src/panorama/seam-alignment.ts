import { clamp } from '@lotlap/domain/geometry';
import { cheapestRoute } from '../raster/numbers.ts';
import { blurred, samplePlane } from '../raster/picture.ts';
import { createRowReader, SEAM_DENSITY, type Sector } from './sector.ts';

/** Pixels per degree at which the two sides are compared. The other lengths in pixels are at this density. */
const DENSITY = 32;
/** How far each side may move, so a step of twice this can be closed. */
const MAX_SHIFT_PX = 20;
const BLOCK_WIDTH_PX = 8;
const BLOCK_HEIGHT_PX = DENSITY / SEAM_DENSITY;
/** In colour levels: the cost of each pixel of shift, and of a change of n pixels between two rows. */
const SHIFT_PENALTY = 0.05;
const CHANGE_PENALTIES = [0, 1.5, 3, 4.5, 6, 7.5];
/** The shift fades to nothing this far from the seam. */
const FADE_DEG = 7;

/** The mean colour difference between the two sides at one point of the seam, for each vertical shift. */
function getShiftCosts(sector: Sector, toneTables: ArrayLike<number>[], x: number, y: number) {
  const height = BLOCK_HEIGHT_PX + 2 * MAX_SHIFT_PX;
  const rowLength = 3 * BLOCK_WIDTH_PX;
  const [left, right] = toneTables.map((tones, side) => {
    const readRow = createRowReader(sector, side, x - BLOCK_WIDTH_PX / 2 / DENSITY, BLOCK_WIDTH_PX, DENSITY);
    const strip = new Float32Array(height * rowLength);
    for (let row = 0; row < height; row++) {
      const { colours } = readRow(y + (row + 0.5 - height / 2) / DENSITY);
      for (let i = 0; i < rowLength; i++)
        strip[row * rowLength + i] = tones[256 * (i % 3) + (colours[i]! | 0)]!;
    }
    return strip;
  });
  const blockLength = BLOCK_HEIGHT_PX * rowLength;
  return new Float32Array(2 * MAX_SHIFT_PX + 1).map((_, rightRow) => {
    const leftRow = 2 * MAX_SHIFT_PX - rightRow;
    let sum = 0;
    for (let i = 0; i < blockLength; i++)
      sum += Math.abs(left![leftRow * rowLength + i]! - right![rightRow * rowLength + i]!);
    return sum / blockLength + SHIFT_PENALTY * Math.abs(rightRow - MAX_SHIFT_PX);
  });
}

/**
 * The parallax warp is smooth, so where near and far things meet, a line still steps as it crosses the seam. This
 * matches the two sides along `route` by dynamic programming, and adds the vertical shift to the sector's warp.
 */
export function alignAcrossSeam(sector: Sector, route: number[], toneTables: ArrayLike<number>[]): Sector {
  const { window, warp } = sector;
  const costs = route.map((x, row) =>
    getShiftCosts(sector, toneTables, window.x + x, window.y + (row + 0.5) / SEAM_DENSITY),
  );
  const shifts = cheapestRoute(costs, CHANGE_PENALTIES).map((index) => (index - MAX_SHIFT_PX) / DENSITY);

  const [width, height] = [Math.max(2, Math.ceil(window.width * SEAM_DENSITY)), route.length];
  const extra = new Float32Array(width * height).map((_, index) => {
    const x = ((index % width) + 0.5) / SEAM_DENSITY;
    const row = Math.floor(index / width);
    const seamX = route[row]!;
    // The warp must be zero at the sector's sides, where the next sector continues the same photo.
    const fadeDeg = clamp(x < seamX ? seamX : window.width - seamX, 1 / SEAM_DENSITY, FADE_DEG);
    return (shifts[row]! * (1 + Math.cos(Math.PI * Math.min(1, Math.abs(x - seamX) / fadeDeg)))) / 2;
  });
  const data = blurred({ data: extra, width, height }, 0, 1).data.map(
    (shift, index) =>
      shift +
      samplePlane(
        warp.y,
        ((index % width) + 0.5) / SEAM_DENSITY,
        (Math.floor(index / width) + 0.5) / SEAM_DENSITY,
      ),
  );
  return { ...sector, warp: { x: warp.x, y: { data, width, height, density: SEAM_DENSITY } } };
}
