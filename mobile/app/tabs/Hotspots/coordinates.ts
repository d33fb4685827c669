import {
  type Affine,
  clamp,
  type Direction,
  type HotspotPlace,
  invert,
  mapPoint,
  type Point,
  pointOfDirection,
  turnBetween,
} from '@lotlap/domain';

export const getDirection = ({ yawDeg, pitchDeg }: HotspotPlace): Direction => ({
  yawDeg: yawDeg ?? 0,
  pitchDeg: pitchDeg ?? 0,
});

export function toInteriorPlace({ yawDeg, pitchDeg }: Direction): HotspotPlace {
  const direction = { yawDeg: turnBetween(0, yawDeg), pitchDeg: clamp(pitchDeg, -90, 90) };
  return { target: 'interior', frameIndex: null, ...direction, ...pointOfDirection(direction) };
}

/**
 * Maps `point` from the displayed picture to the original photo, so that the hotspot survives a new alignment or
 * crop. `transform` maps the original photo to the displayed picture.
 */
export function toExteriorPlace(point: Point, frameIndex: number, transform: Affine): HotspotPlace {
  const { x, y } = mapPoint(invert(transform), point);
  return {
    target: 'exterior',
    frameIndex,
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    yawDeg: null,
    pitchDeg: null,
  };
}
