import sharp from 'sharp';
import { binarize, getPixelBounds, keepLargestComponent } from '../../imaging/src/raster/regions.ts';

/** As a fraction of the square root of the car's area. */
const WHEEL_RADIUS = 0.17;

/** The true mask's largest component, since some masks also mark a second car. */
async function readTrueCar(path: string) {
  const { data, info } = await sharp(path).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  return keepLargestComponent(binarize({ data, width: info.width, height: info.height }));
}

const countCovered = (mask: Uint8Array, pixels: Int32Array) => pixels.filter((i) => mask[i]! > 127).length;

/** Intersection over union with the true mask. */
export async function overlapWithTruth(mask: Uint8Array, truthPath: string) {
  const { pixels } = await readTrueCar(truthPath);
  const intersection = countCovered(mask, pixels);
  return intersection / (pixels.length + mask.filter((value) => value > 127).length - intersection);
}

/** The fraction of two wheels that `mask` covers. A wheel is a disc on the lowest point of each half of the true mask. */
export async function measureWheelCoverage(mask: Uint8Array, truthPath: string) {
  const { pixels, width } = await readTrueCar(truthPath);
  const bounds = getPixelBounds(pixels, width);
  const radius = WHEEL_RADIUS * Math.sqrt(pixels.length);
  const isInLeftHalf = (i: number) => i % width < bounds.x + bounds.width / 2;
  return [pixels.filter(isInLeftHalf), pixels.filter((i) => !isInLeftHalf(i))].map((half) => {
    const bottomRow = Math.floor(half.reduce((a, b) => Math.max(a, b)) / width);
    const contact = getPixelBounds(
      half.filter((i) => i >= bottomRow * width),
      width,
    );
    const center = { x: contact.x + contact.width / 2, y: bottomRow - radius };
    const wheel = half.filter((i) => Math.hypot((i % width) - center.x, i / width - center.y) < radius);
    return countCovered(mask, wheel) / wheel.length;
  });
}
