import type { Size } from '@lotlap/domain/geometry';
import { type Grid, halved, makeGrid, resized } from './grid.ts';

/** A frame's brightness and its car's mask, from 0 to 1. */
export type Thumbnail = { grey: Grid; mask: Grid };

/** Contrast above this counts little more, so that a faint door seam weighs nearly as much as a wheel. */
const FAINT = 0.05;
const DETAIL_WEIGHT = 0.25;
const SHADE_WEIGHT = 0.5;
const OUTLINE_WEIGHT = 0.5;

/** A frame at one size: up to three things that should look the same in its neighbour, and the cells to ignore. */
export type Look = { channels: Grid[]; hidden?: Grid };

/** Two neighbouring frames at one size. */
export type Pair = { size: Size; first: Look; second: Look };
type Pyramid = [coarse: Pair, middle: Pair, fine: Pair];

const smaller = (frames: Thumbnail[]) =>
  frames.map(({ grey, mask }) => ({ grey: halved(grey), mask: halved(mask) }));

/** Each look is made when it is first used. */
function pyramid(fine: Thumbnail[], lookOf: (frame: Thumbnail) => Look) {
  const middle = smaller(fine);
  return [smaller(middle), middle, fine].map((frames): Pair => {
    const looks: Look[] = [];
    return {
      size: frames[0]!.grey,
      get first() {
        return (looks[0] ??= lookOf(frames[0]!));
      },
      get second() {
        return (looks[1] ??= lookOf(frames[1]!));
      },
    };
  }) as Pyramid;
}

/** Splits off the broad shading, which changes with the light and the exposure. */
function detailAndShade(grey: Grid) {
  const detail = resized(halved(halved(grey)), grey);
  const shade = makeGrid(grey);
  for (let at = 0; at < grey.data.length; at++) {
    const contrast = grey.data[at]! - detail.data[at]!;
    detail.data[at] = (DETAIL_WEIGHT * contrast) / (Math.abs(contrast) + FAINT);
    shade.data[at] = SHADE_WEIGHT * grey.data[at]!;
  }
  return [detail, shade];
}

/** The car alone, on plain grey. */
export const carLooks = (frames: Thumbnail[]) =>
  pyramid(frames, ({ grey, mask }) => {
    const [car, outline] = [makeGrid(grey), makeGrid(grey)];
    for (let at = 0; at < car.data.length; at++) {
      car.data[at] = (grey.data[at]! - 0.5) * mask.data[at]!;
      outline.data[at] = OUTLINE_WEIGHT * mask.data[at]!;
    }
    return { channels: [...detailAndShade(car), outline] };
  });

/** Everything but the car, at half the size. */
export const sceneryLooks = (frames: Thumbnail[]) =>
  pyramid(smaller(frames), ({ grey, mask }) => ({
    channels: detailAndShade(grey),
    hidden: makeGrid(mask, (_x, _y, at) => Math.min(1, 8 * mask.data[at]!)),
  }));
