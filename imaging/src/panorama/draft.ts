import { createRowReader, SEAM_DENSITY, type Sector } from './sector.ts';

/** Both of a sector's photos at `SEAM_DENSITY`, and the pixels where they overlap. */
export function renderDraft(sector: Sector) {
  const { window } = sector;
  const width = Math.max(2, Math.floor(window.width * SEAM_DENSITY));
  const height = Math.ceil(window.height * SEAM_DENSITY);

  function renderSide(side: number) {
    const readRow = createRowReader(sector, side, window.x, width, SEAM_DENSITY);
    const colours = new Uint8ClampedArray(3 * width * height);
    const isShown = new Uint8Array(width * height);
    for (let y = 0; y < height; y++) {
      const row = readRow(window.y + (y + 0.5) / SEAM_DENSITY);
      colours.set(row.colours, 3 * y * width);
      isShown.set(row.isShown, y * width);
    }
    return { colours, isShown };
  }

  const [left, right] = [renderSide(0), renderSide(1)];
  return { left, right, width, height, overlap: left.isShown.map((shown, i) => shown & right.isShown[i]!) };
}

export type Draft = ReturnType<typeof renderDraft>;
