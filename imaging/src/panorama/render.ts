import { wrap } from '@lotlap/domain/angles';
import { clamp } from '@lotlap/domain/geometry';
import type { Band } from '@lotlap/domain/panorama';
import { times } from '../raster/numbers.ts';
import { blurred, type Rgb, samplePlane } from '../raster/picture.ts';
import { toneTable } from '../raster/tone.ts';
import type { Seam } from './seam.ts';
import { createRowReader, SEAM_DENSITY } from './sector.ts';

// Three bands, in degrees from the seam. Detail changes over at once, so that nothing is doubled; a local
// step in colour is spread a little further, and a broad one all the way to the photo's middle.
const FEATHER = 0.2;
const LOCAL_REACH = 3;

/** Paints a sector's share of the band. Sectors share no pixel, so threads may paint one canvas together. */
export function paintSector(canvas: Rgb, seam: Seam, gains: number[][], band: Band) {
  const { sector } = seam;
  const { window } = sector;
  const density = canvas.width / 360;
  const columnOf = (yaw: number) => Math.round((yaw + 180) * density);
  const start = columnOf(window.x);
  const count = columnOf(window.x + window.width) - start;
  const readers = times(2, (side) => createRowReader(sector, side, start / density - 180, count, density));
  const tones = gains.map(toneTable);
  const [local, broad] = [0.5, 5].map((spread) => blurred(seam.step, 0, spread * SEAM_DENSITY));
  const targets = Int32Array.from({ length: count }, (_, x) => 3 * wrap(start + x, canvas.width));
  const out = new Uint8ClampedArray(canvas.data.buffer);
  const row = new Float32Array(3 * count);
  const feather = FEATHER * density;

  function addSide(side: number, y: number, cut: number, seamRow: number) {
    const sign = side ? 1 : -1;
    const first = side ? Math.max(0, Math.floor(cut - feather)) : 0;
    const end = side ? count : Math.min(count, Math.ceil(cut + feather));
    const { colours } = readers[side]!(y, first, end);
    const tone = tones[side]!;
    const toMiddle = 1 / Math.max(1, side ? count - cut : cut);
    const toLocalEnd = Math.max(toMiddle, 1 / (LOCAL_REACH * density));
    for (let c = 0; c < 3; c++) {
      const far = (-sign * samplePlane(broad!, c + 0.5, seamRow)) / 2;
      const near = (-sign * samplePlane(local!, c + 0.5, seamRow)) / 2 - far;
      for (let x = first; x < end; x++) {
        const inside = sign * (x + 0.5 - cut);
        const evened =
          far * (1 - inside * toMiddle) + (inside * toLocalEnd < 1 ? near * (1 - inside * toLocalEnd) : 0);
        const share = inside > feather ? 1 : Math.max(0, 0.5 + inside / (2 * feather));
        row[3 * x + c]! += share * (tone[256 * c + ((colours[3 * x + c]! + 0.5) | 0)]! + evened);
      }
    }
  }

  // A degree to spare keeps JPEG's ringing and a viewer's filtering from drawing black into the band.
  const [top, bottom] = [band.topDeg + 1, band.bottomDeg - 1].map((pitch) =>
    clamp(Math.round((90 - pitch) * density), 0, canvas.height),
  );
  for (let line = top!; line < bottom!; line++) {
    const y = (line + 0.5) / density - 90;
    const seamRow = clamp((y - window.y) * SEAM_DENSITY, 0, seam.route.length - 1.001);
    const [from, to] = seam.route.slice(seamRow, seamRow + 2);
    const cut = (from! + (to! - from!) * (seamRow % 1)) * density;
    row.fill(0);
    addSide(0, y, cut, seamRow);
    addSide(1, y, cut, seamRow);
    for (let x = 0, base = 3 * line * canvas.width; x < count; x++) {
      for (let c = 0; c < 3; c++) out[base + targets[x]! + c] = row[3 * x + c]!;
    }
  }
}
