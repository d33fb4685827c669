import { type Band, clamp, type Direction, type Point, type Size, turnBetween } from '@lotlap/domain';

const FIELD_OF_VIEW_DEG = 100;

/** Maps between directions and points of a flat window onto the panorama, held inside its covered band. */
export function lensOn(wanted: Direction, band: Band, { width, height }: Size) {
  const pointsPerDeg = Math.max(width / FIELD_OF_VIEW_DEG, height / (band.topDeg - band.bottomDeg), 1);
  const halfDeg = height / pointsPerDeg / 2;
  const centre = {
    ...wanted,
    pitchDeg: clamp(wanted.pitchDeg, band.bottomDeg + halfDeg, band.topDeg - halfDeg),
  };
  return {
    centre,
    pointsPerDeg,
    pointOf: ({ yawDeg, pitchDeg }: Direction): Point => ({
      x: width / 2 + turnBetween(centre.yawDeg, yawDeg) * pointsPerDeg,
      y: height / 2 - (pitchDeg - centre.pitchDeg) * pointsPerDeg,
    }),
    directionAt: ({ x, y }: Point): Direction => ({
      yawDeg: turnBetween(0, centre.yawDeg + (x - width / 2) / pointsPerDeg),
      pitchDeg: clamp(centre.pitchDeg - (y - height / 2) / pointsPerDeg, band.bottomDeg, band.topDeg),
    }),
  };
}

export type PanoramaLens = ReturnType<typeof lensOn>;
