import type { Rect } from '@lotlap/domain/geometry';
import type { BackgroundMode } from '@lotlap/domain/spin';
import type { FrameFacts } from '../cutout/facts.ts';

export type LapFrame = {
  facts: FrameFacts;
  pitchDeg: number | null;
  rollDeg: number | null;
  photo(): Promise<Buffer>;
  cutout(): Promise<Buffer>;
};

export type Lap = {
  frames: LapFrame[];
  backgroundMode: BackgroundMode;
  aligned: boolean;
  crop: Rect | null;
  backdrop: Buffer | null;
};

export const UNCROPPED: Rect = { x: 0, y: 0, width: 1, height: 1 };
