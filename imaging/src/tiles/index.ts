import type { ZoomLevel } from '@lotlap/domain/zoom';
import sharp from 'sharp';

const QUALITY = 84;

const atLevel = (master: Buffer, { width, height }: ZoomLevel) =>
  sharp(master).resize(width, height, { fit: 'fill' });

/** libvips computes only the pixels that are extracted, and neighbouring tiles meet exactly. */
export function cutTile(master: Buffer, level: ZoomLevel, column: number, row: number): Promise<Buffer> {
  const left = column * level.tileSize;
  const top = row * level.tileSize;
  const width = Math.min(level.tileSize, level.width - left);
  const height = Math.min(level.tileSize, level.height - top);
  return atLevel(master, level).extract({ left, top, width, height }).jpeg({ quality: QUALITY }).toBuffer();
}

/** Optimised coding would hold the whole picture in memory: 600 MB at 16K. */
export const wholeFrame = (master: Buffer, level: ZoomLevel): Promise<Buffer> =>
  atLevel(master, level).jpeg({ quality: QUALITY, optimiseCoding: false }).toBuffer();
