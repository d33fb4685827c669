import type { Size } from './geometry.ts';

export const RESOLUTIONS = ['HD', '4K', '8K', '16K'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const DEFAULT_RESOLUTION: Resolution = '4K';
export const TILE_SIZE_PX = 1024;

const CAP_PX: Record<Resolution, number> = { HD: 1920, '4K': 4096, '8K': 8192, '16K': 16384 };

export type ZoomLevel = Size & {
  level: number;
  tileSize: number;
  columns: number;
  rows: number;
  /** Wider than the photo, so it adds size but no detail. */
  enlarged: boolean;
};

export const zoomLevelCount = (resolution: Resolution) => RESOLUTIONS.indexOf(resolution) + 1;

/** Level n is 1024·2ⁿ pixels wide, capped at the resolution. */
export function zoomLevels(picture: Size, resolution: Resolution): ZoomLevel[] {
  return Array.from({ length: zoomLevelCount(resolution) }, (_, below) => {
    const level = below + 1;
    const width = Math.min(1024 * 2 ** level, CAP_PX[resolution]);
    const height = Math.round((width * picture.height) / picture.width);
    return {
      level,
      width,
      height,
      tileSize: TILE_SIZE_PX,
      columns: Math.ceil(width / TILE_SIZE_PX),
      rows: Math.ceil(height / TILE_SIZE_PX),
      enlarged: width > picture.width,
    };
  });
}
