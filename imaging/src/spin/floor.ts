import { clamp, type Rect, type Size } from '@lotlap/domain/geometry';
import { chain, mapPoints, scale, shift } from '../raster/affine.ts';
import type { Path } from '../raster/paths.ts';
import type { Layout } from './layout.ts';
import { profileOf } from './profile.ts';

// Fractions of the picture's height.
/** Floor that shows behind the furthest tyre. */
const FLOOR_MARGIN = 0.03;
const MAX_CAR_BOTTOM = 0.93;
const FOOTPRINT_WITHOUT_CAR = { farY: 0.55, nearY: 0.8 };
/** The lowest floor line that moving the car can reach. */
const MAX_REACHABLE_FLOOR_Y = 0.8;

const MIN_CAR_SCALE = 0.8;
/** The most that a backdrop is enlarged, beyond covering the picture. */
const MAX_BACKDROP_ZOOM = 2.5;
/** Of the height that a tall backdrop with no floor line loses, this fraction is cropped from the top. */
const TOP_CROP_FRACTION = 0.75;

/** The range of y in which the car touches the floor during the lap, in fractions of the picture. */
function measureFootprint({ transforms }: Layout, outlines: (Path | null)[]) {
  const bottoms = outlines.flatMap((outline, i) =>
    outline ? [profileOf(mapPoints(transforms[i]!, outline), 40).bottom] : [],
  );
  if (bottoms.length === 0) return FOOTPRINT_WITHOUT_CAR;
  const endBottoms = bottoms.flatMap((bottom) => [
    Math.max(...bottom.slice(0, 5)),
    Math.max(...bottom.slice(-5)),
  ]);
  return { farY: Math.min(...endBottoms) - FLOOR_MARGIN, nearY: Math.max(...bottoms.flat()) };
}

/** Moves the car down, and then shrinks it, towards a floor that starts at `floorY` of the picture's height. */
function lowerCar(layout: Layout, outlines: (Path | null)[], floorY: number): Layout {
  const { farY, nearY } = measureFootprint(layout, outlines);
  if (floorY <= farY) return layout;
  const zoom = clamp((MAX_CAR_BOTTOM - floorY) / (nearY - farY), MIN_CAR_SCALE, 1);
  const bottom = Math.min(MAX_CAR_BOTTOM, floorY + zoom * (nearY - farY));
  const move = chain(shift(-0.5, -nearY), scale(zoom), shift(0.5, bottom));
  return { ...layout, transforms: layout.transforms.map((transform) => chain(transform, move)) };
}

type Scene = {
  layout: Layout;
  outlines: (Path | null)[];
  canMoveCar: boolean;
  backdrop: Size;
  /** In the backdrop's pixels, or null if it has no floor line. */
  floorY: number | null;
};

/**
 * Chooses a layout and an unstretched view of the backdrop in which every tyre is on the floor. The car moves
 * before the backdrop loses any of its top, where dealers put their logo.
 */
export function placeOnFloor({ layout, outlines, canMoveCar, backdrop, floorY }: Scene) {
  const aspectRatio = layout.width / layout.height;
  const coverHeight = Math.min(backdrop.height, backdrop.width / aspectRatio);
  const spareHeight = backdrop.height - coverHeight;
  const createView = (y: number, height: number): Rect => {
    const width = height * aspectRatio;
    return { x: (backdrop.width - width) / 2, y, width, height };
  };
  if (floorY === null)
    return { layout, backdropView: createView(TOP_CROP_FRACTION * spareHeight, coverHeight) };

  const topCrop = floorY / coverHeight <= MAX_REACHABLE_FLOOR_Y ? 0 : spareHeight;
  const placed = canMoveCar ? lowerCar(layout, outlines, (floorY - topCrop) / coverHeight) : layout;
  const { farY } = measureFootprint(placed, outlines);
  const height = clamp((backdrop.height - floorY) / (1 - farY), coverHeight / MAX_BACKDROP_ZOOM, coverHeight);
  return {
    layout: placed,
    backdropView: createView(clamp(floorY - farY * height, 0, backdrop.height - height), height),
  };
}
