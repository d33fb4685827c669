import { randomInt } from 'node:crypto';
import sharp from 'sharp';

/** A small JPEG unlike any other, for tests in which pixels do not matter. */
export const anyJpeg = (width = 640, height = 480) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: randomInt(256), g: randomInt(256), b: randomInt(256) },
    },
  })
    .jpeg()
    .toBuffer();

export const anyPhoto = async (width?: number, height?: number) =>
  new Blob([new Uint8Array(await anyJpeg(width, height))]);

/** Parts go in the order given, and the one named `file` goes as a file. */
export function formOf(parts: Record<string, unknown>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (name === 'file') form.append(name, new Blob([value as BlobPart]), 'upload');
    else form.append(name, String(value));
  }
  return form;
}

export const exterior = (index: number, more = {}) => ({
  kind: 'exterior' as const,
  index,
  headingDeg: index * 5,
  ...more,
});
