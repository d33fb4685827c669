import { type FrameKind, headingOf, wrap } from '@lotlap/domain';
import type { Aim } from '@/device/types';

/** A missed marker is worth stepping back for until it is this far behind. After that it comes round again. */
export const STEP_BACK_DEG = 16;

/** What just went wrong: the phone turned too far, it stood between markers, or the camera or storage failed. */
export type Mishap = 'moved' | 'between' | 'camera' | 'unsaved';

export type CaptureState = {
  kind: FrameKind;
  taken: boolean[];
  /** The marker to go to. Null once each has its photo. */
  target: number | null;
  /** 1 is clockwise seen from above. */
  direction: 1 | -1;
  compass: 'waiting' | 'live' | 'missing';
  /** The photographer's choice. The shutter is manual anyway when the compass is missing. */
  automatic: boolean;
  /** Clockwise from marker 0. Null while that is not known. */
  headingDeg: number | null;
  aim: Aim | null;
  steady: boolean;
  /** The camera can shoot. */
  ready: boolean;
  shooting: boolean;
  /** How many photos are still being stored. */
  saving: number;
  mishap: Mishap | null;
  /** Rises when the camera has to be opened again. */
  cameraStarts: number;
};

export const isManual = ({ automatic, compass }: CaptureState) => !automatic || compass === 'missing';

/** The first marker without a photo on the way from a heading. */
export function nextMarker(taken: boolean[], headingDeg: number, direction: number) {
  const aheadDeg = (index: number) => wrap((headingOf(index, taken.length) - headingDeg) * direction, 360);
  const missing = taken.flatMap((done, index) => (done ? [] : index));
  return missing.length === 0 ? null : missing.reduce((a, b) => (aheadDeg(b) < aheadDeg(a) ? b : a));
}

/** To carry on a lap whose bearings are lost, the photographer lines up with this marker's photo. */
export function resumeMarker(state: CaptureState) {
  const { taken, target, direction, headingDeg } = state;
  if (isManual(state) || headingDeg !== null || target === null) return null;
  const last = wrap(target - direction, taken.length);
  return taken[last] && state.saving === 0 ? last : null;
}
