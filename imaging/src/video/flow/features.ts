import type { Size } from '@lotlap/domain/geometry';
import { type Grid, halveGrid, makeGrid, resizeGrid } from '../../motion/grid.ts';

/** A frame's luma and its car's mask, from 0 to 1. */
export type MaskedImage = { luma: Grid; mask: Grid };

/** Up to three channels that should be equal in a neighbouring frame, and the cells to ignore. */
export type FeatureMap = { channels: Grid[]; occlusion?: Grid };

/** Two neighbouring frames at one pyramid level. */
export type FeaturePair = { size: Size; first: FeatureMap; second: FeatureMap };

/** Contrast above this counts little more, so that a faint door seam weighs nearly as much as a wheel. */
const CONTRAST_KNEE = 0.05;
const DETAIL_WEIGHT = 0.25;
const LUMA_WEIGHT = 0.5;
const OUTLINE_WEIGHT = 0.5;

export const halveImages = (images: MaskedImage[]) =>
  images.map(({ luma, mask }) => ({ luma: halveGrid(luma), mask: halveGrid(mask) }));

/** High-pass detail, which changes little with the light and the exposure, and then the luma itself. */
function getLumaChannels(luma: Grid) {
  const detail = resizeGrid(halveGrid(halveGrid(luma)), luma);
  const weighted = makeGrid(luma);
  for (let index = 0; index < luma.data.length; index++) {
    const contrast = luma.data[index]! - detail.data[index]!;
    detail.data[index] = (DETAIL_WEIGHT * contrast) / (Math.abs(contrast) + CONTRAST_KNEE);
    weighted.data[index] = LUMA_WEIGHT * luma.data[index]!;
  }
  return [detail, weighted];
}

function makePair([first, second]: MaskedImage[], extract: (image: MaskedImage) => FeatureMap): FeaturePair {
  return { size: first!.luma, first: extract(first!), second: extract(second!) };
}

/** The car alone, on plain grey. */
export const extractCarFeatures = (images: MaskedImage[]) =>
  makePair(images, ({ luma, mask }) => {
    const [car, outline] = [makeGrid(luma), makeGrid(luma)];
    for (let index = 0; index < car.data.length; index++) {
      car.data[index] = (luma.data[index]! - 0.5) * mask.data[index]!;
      outline.data[index] = OUTLINE_WEIGHT * mask.data[index]!;
    }
    return { channels: [...getLumaChannels(car), outline] };
  });

/** Everything but the car. */
export const extractBackgroundFeatures = (images: MaskedImage[]) =>
  makePair(images, ({ luma, mask }) => ({
    channels: getLumaChannels(luma),
    occlusion: makeGrid(mask, (_x, _y, index) => Math.min(1, 8 * mask.data[index]!)),
  }));
