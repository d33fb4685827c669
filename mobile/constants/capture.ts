import type { FrameKind } from '@lotlap/domain';

/** A phone's pictures. A car is wide; a cabin needs the sensor's whole width for its frames to overlap. */
export const PICTURE_ASPECTS: Record<FrameKind, number> = { exterior: 16 / 9, interior: 3 / 4 };

export const JPEG_QUALITY = 0.92;
export const PREVIEW_QUALITY = 0.8;
export const READING_INTERVAL_MS = 20;
