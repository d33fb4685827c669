import type { Affine, Size } from '@lotlap/domain/geometry';
import { readPhoto } from '../intake/index.ts';
import { openPhoto } from '../intake/photo.ts';
import { narrowed, type Rgb } from '../raster/picture.ts';
import { THREAD_COUNT, threaded } from '../threads/index.ts';
import type { Lap } from './lap.ts';
import { spinLayout } from './layout.ts';

export type { Lap, LapFrame } from './lap.ts';
export { reviewLap } from './review.ts';
export { spinLayout };

export type FramePictures = { master: Buffer; large: Buffer; small: Buffer; mask: Buffer };

const painter = threaded<typeof import('./paint.ts')>(new URL('./paint.ts', import.meta.url));

async function backdropOf(lap: Lap, { width, height }: Size): Promise<Rgb | null> {
  if (lap.backgroundMode === 'original') return null;
  const data = new Uint8Array(new SharedArrayBuffer(width * height * 3)).fill(255);
  if (lap.backgroundMode === 'custom' && lap.backdrop) {
    data.set(
      await openPhoto(await readPhoto(lap.backdrop))
        .resize(width, height)
        .raw()
        .toBuffer(),
    );
  }
  return { data, width, height };
}

async function sourcesOf({ frames }: Lap, index: number) {
  return { photo: await readPhoto(await frames[index]!.photo()), cutout: await frames[index]!.cutout() };
}

export async function composeSpin(
  lap: Lap,
  onFrame: (index: number, pictures: FramePictures) => Promise<void>,
): Promise<Size & { transforms: Affine[] }> {
  const { transforms, ...size } = spinLayout(lap);
  const backdrop = await backdropOf(lap, size);
  const waiting = [...lap.frames.keys()];
  const lanes = Array.from({ length: THREAD_COUNT }, async () => {
    try {
      for (let index; (index = waiting.shift()) !== undefined;) {
        const job = { ...(await sourcesOf(lap, index)), transform: transforms[index]!, size, backdrop };
        await onFrame(index, await painter.paintFrame(job));
      }
    } finally {
      waiting.length = 0;
    }
  });
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
  return { ...size, transforms };
}

export async function previewFrame(lap: Lap, index: number): Promise<Buffer> {
  const layout = spinLayout(lap);
  const size = narrowed(layout, 800);
  const backdrop = await backdropOf(lap, size);
  return painter.paintPreview({
    ...(await sourcesOf(lap, index)),
    transform: layout.transforms[index]!,
    size,
    backdrop,
  });
}
