import { type Affine, invert, type Size } from '@lotlap/domain/geometry';
import { unpackCutout } from '../cutout/stored.ts';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { fillPaths } from '../raster/paths.ts';
import { fromPlane, fromRgb, narrowed, type Rgb, sampleRgb, stretched, toRgb } from '../raster/picture.ts';

export type FrameJob = { photo: Photo; cutout: Buffer; transform: Affine; size: Size; backdrop: Rgb | null };

const maskOf = ({ cutout, transform }: FrameJob, size: Size) =>
  fillPaths(
    unpackCutout(cutout).paths.map((path) => mapPoints(chain(transform, toPixels(size)), path)),
    size,
  );

async function paint(job: FrameJob): Promise<Rgb> {
  const { size, backdrop } = job;
  const photo = await toRgb(openPhoto(job.photo));
  const [a, b, c, d, e, f] = chain(toFractions(size), invert(job.transform), toPixels(photo));
  const mask = maskOf(job, size).data;
  const data = backdrop ? new Uint8Array(backdrop.data) : new Uint8Array(mask.length * 3);
  const colour = new Float32Array(3);
  for (let y = 0.5, i = 0; y < size.height; y++) {
    for (let x = 0.5; x < size.width; x++, i++) {
      const cover = backdrop ? mask[i]! / 255 : 1;
      if (!cover) continue;
      sampleRgb(photo, a * x + b * y + c, d * x + e * y + f, colour);
      for (let k = 0; k < 3; k++) data[i * 3 + k]! += (colour[k]! - data[i * 3 + k]!) * cover + 0.5;
    }
  }
  return { ...size, data };
}

export async function paintFrame(job: FrameJob) {
  const picture = await paint(job);
  const small = narrowed(picture, 640);
  return {
    master: await fromRgb(picture).jpeg({ quality: 90 }).toBuffer(),
    large: await stretched(fromRgb(picture), narrowed(picture, 1920)).jpeg({ quality: 84 }).toBuffer(),
    small: await stretched(fromRgb(picture), small).webp().toBuffer(),
    mask: await fromPlane(maskOf(job, small)).png().toBuffer(),
  };
}

export const paintPreview = async (job: FrameJob) =>
  fromRgb(await paint(job))
    .jpeg({ quality: 84 })
    .toBuffer();
