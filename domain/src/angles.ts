export const ANGLE_COUNTS = [24, 36, 72] as const;
export type AngleCount = (typeof ANGLE_COUNTS)[number];

export const DEFAULT_ANGLE_COUNT: AngleCount = 36;
export const INTERIOR_FRAME_COUNT = 12;
export const MARKER_TOLERANCE_DEG = 3;

/** The remainder that is never negative, for indexes round a lap. */
export const wrap = (value: number, period: number) => ((value % period) + period) % period;

/** The shortest turn from one heading to another, from -180 to 180, clockwise positive. */
export const turnBetween = (fromDeg: number, toDeg: number) => wrap(toDeg - fromDeg + 180, 360) - 180;

/** Frame 0 is the nose; frame i is i steps clockwise seen from above, so 90° shows the car's right side. */
export const headingOf = (index: number, count: number) => (index * 360) / count;

export const nearestIndex = (headingDeg: number, count: number) =>
  wrap(Math.round((headingDeg * count) / 360), count);

/** The front three-quarter view, which leads a listing. */
export const HERO_HEADING_DEG = 315;
export const heroIndex = (count: number) => nearestIndex(HERO_HEADING_DEG, count);

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;
