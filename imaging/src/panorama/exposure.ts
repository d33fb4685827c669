import { mean, median, sum, times } from '../raster/numbers.ts';
import { renderDraft } from './draft.ts';
import type { Sector } from './sector.ts';

/** A black footwell or a blown window is the same in any exposure, so levels outside these are ignored. */
const MIN_LEVEL = 12;
const MAX_LEVEL = 235;
const MIN_PIXEL_COUNT = 50;

/** For each channel, the logarithm of how much brighter a sector's right photo is than its left. */
export function measureExposureRatios(sector: Sector): number[] {
  const { left, right, overlap } = renderDraft(sector);
  return times(3, (channel) => {
    const ratios: number[] = [];
    overlap.forEach((isShared, i) => {
      const [a, b] = [left.colours[3 * i + channel]!, right.colours[3 * i + channel]!];
      if (isShared && Math.min(a, b) > MIN_LEVEL && Math.max(a, b) < MAX_LEVEL) ratios.push(Math.log(b / a));
    });
    return ratios.length > MIN_PIXEL_COUNT ? median(ratios) : 0;
  });
}

/** For each photo, the RGB gains that undo each sector's ratios and leave the average exposure as it was. */
export function solveGains(sectorRatios: number[][]): number[][] {
  const channels = times(3, (channel) => {
    const ratios = sectorRatios.map((sector) => sector[channel]!);
    const levels = ratios.map((_, i) => sum(ratios.slice(0, i)) - i * mean(ratios));
    return levels.map((level) => Math.exp(mean(levels) - level));
  });
  return sectorRatios.map((_, i) => channels.map((gains) => gains[i]!));
}
