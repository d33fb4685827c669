import { clamp, type Size } from '@lotlap/domain/geometry';
import { fromRgb, type Region, type Rgb, stretched, toRgb } from '../raster/picture.ts';
import { applyGamma, equalizeHistogram } from '../raster/tone.ts';

const FINDER_SIZE = { width: 320, height: 320 };
/** The cutter's time is in proportion to its area, counted in blocks of 64 × 64 pixels. */
const CUTTER_BLOCKS = 56;
/** Partial histogram equalisation lets the cutter separate black trim from shadow, and a white roof from sky. */
const EQUALIZATION_STRENGTH = 0.5;

export const createFinderInput = (image: Rgb) => toRgb(stretched(fromRgb(image), FINDER_SIZE));

/** The model was trained on photos resized to squares, and does best when a long car is resized likewise. */
function chooseCutterSize({ width, height }: Size): Size {
  const columnCount = clamp(Math.round(Math.sqrt(CUTTER_BLOCKS) * (width / height) ** 0.12), 6, 12);
  return { width: 64 * columnCount, height: 64 * Math.round(CUTTER_BLOCKS / columnCount) };
}

export async function createCutterInput(image: Rgb, region: Region) {
  const crop = stretched(fromRgb(image).extract(region), chooseCutterSize(region));
  const isWholeImage = region.width === image.width && region.height === image.height;
  if (!isWholeImage) return equalizeHistogram(await toRgb(crop), EQUALIZATION_STRENGTH);
  // The car's extent is unknown. In a darker, desaturated image the model keeps parts of different colours together.
  return applyGamma(await toRgb(crop.modulate({ saturation: 0.3 })), 1.5);
}
