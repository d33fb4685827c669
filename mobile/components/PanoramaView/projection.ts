import {
  type Band,
  clamp,
  type Direction,
  type Point,
  type Size,
  toDegrees,
  toRadians,
  turnBetween,
} from '@lotlap/domain';

export const MAX_FIELD_OF_VIEW_DEG = 80;
/** Keeps the antialiased edge of the band out of view. */
const BAND_MARGIN_DEG = 0.5;

/**
 * A level pinhole camera inside a cylinder that is lined with the panorama. Pitch shifts the image vertically, and
 * is clamped to `band`. Height on the cylinder is linear in pitch rather than in its tangent, so that a strip of an
 * equirectangular image needs no resampling. `size` must not be empty.
 */
export function createProjection(direction: Direction, band: Band, size: Size) {
  const topDeg = band.topDeg - BAND_MARGIN_DEG;
  const bottomDeg = band.bottomDeg + BAND_MARGIN_DEG;
  const focalLength = Math.max(
    size.width / 2 / Math.tan(toRadians(MAX_FIELD_OF_VIEW_DEG / 2)),
    size.height / toRadians(topDeg - bottomDeg),
  );
  const pointsPerDeg = focalLength * toRadians(1);
  const halfHeightDeg = size.height / 2 / pointsPerDeg;
  const center = {
    yawDeg: direction.yawDeg,
    pitchDeg: clamp(direction.pitchDeg, bottomDeg + halfHeightDeg, topDeg - halfHeightDeg),
  };
  const principalPoint = { x: size.width / 2, y: size.height / 2 + center.pitchDeg * pointsPerDeg };

  return {
    center,
    focalLength,
    pointsPerDeg,
    principalPoint,
    /** Returns null for a direction behind the camera. */
    project({ yawDeg, pitchDeg }: Direction): Point | null {
      const offsetDeg = turnBetween(center.yawDeg, yawDeg);
      if (Math.abs(offsetDeg) >= 90) return null;
      const angle = toRadians(offsetDeg);
      return {
        x: principalPoint.x + focalLength * Math.tan(angle),
        y: principalPoint.y - (pitchDeg * pointsPerDeg) / Math.cos(angle),
      };
    },
    unproject({ x, y }: Point): Direction {
      const angle = Math.atan((x - principalPoint.x) / focalLength);
      const pitchDeg = ((principalPoint.y - y) * Math.cos(angle)) / pointsPerDeg;
      return {
        yawDeg: turnBetween(0, center.yawDeg + toDegrees(angle)),
        pitchDeg: clamp(pitchDeg, band.bottomDeg, band.topDeg),
      };
    },
  };
}

export type Projection = ReturnType<typeof createProjection>;
