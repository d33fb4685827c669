import sharp from 'sharp';
import { maskWhere, piecesOf } from '../../imaging/src/raster/regions.ts';

async function readMask(source: string | Buffer) {
  const { data, info } = await sharp(source).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Intersection over union with the true mask's largest region, since some also mark a second car. */
export async function overlapWithTruth(mask: Uint8Array, truthPath: string) {
  const truth = await readMask(truthPath);
  const car = piecesOf(maskWhere(truth, (i) => truth.data[i]! > 127))[0]!.pixels;
  const both = car.reduce((count, i) => count + (mask[i]! >> 7), 0);
  return both / (car.length + mask.reduce((count, value) => count + (value >> 7), 0) - both);
}
