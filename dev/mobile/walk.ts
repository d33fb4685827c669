import { type FrameKind, wrap } from '@lotlap/domain';
import type { Aim, Motion } from '@/device/types';
import { Observable } from '@/utils/observable';

const READING_MS = 30;
const READINGS_PER_STEP = 5;
/** Lands on every marker of 12, 24, 36 and 72. */
const STEP_DEG = 5;
const LAST_MARKER_DEG = 330;

type WalkState = { scene: FrameKind | null; headingDeg: number; walking: boolean; compass: boolean };

/** The stand-in compass: a photographer who walks one lap, and waits while the shutter is open. */
export class Walk extends Observable implements Motion {
  state: WalkState = { scene: null, headingDeg: 0, walking: false, compass: true };
  exposing = false;

  set(changes: Partial<WalkState>) {
    this.state = { ...this.state, ...changes };
    this.notify();
  }

  step(by: number) {
    const headingDeg = wrap(this.state.headingDeg + by * STEP_DEG, 360);
    this.set({ headingDeg, walking: this.state.walking && headingDeg !== 0 });
  }

  /** A lap that is past its last marker counts as complete, so that the next one starts from 0°. */
  leaveScene() {
    const { headingDeg, walking } = this.state;
    const isComplete = walking && headingDeg >= LAST_MARKER_DEG;
    this.set({ scene: null, walking: false, headingDeg: isComplete ? 0 : headingDeg });
  }

  prepare() {}

  watch(listener: (aim: Aim) => void) {
    let readings = 0;
    const timer = setInterval(() => {
      const { scene, headingDeg, walking, compass } = this.state;
      const landscape = scene !== 'interior';
      if (compass)
        listener({ headingDeg, landscape, pitchDeg: -5, rollDeg: 0, turnDegPerS: 6, absolute: true });
      if (walking && !this.exposing && ++readings % READINGS_PER_STEP === 0) this.step(1);
    }, READING_MS);
    return () => clearInterval(timer);
  }
}
