import { turnBetween } from '@lotlap/domain';
import type { Aim } from '@/device/types';

const HISTORY_MS = 10_000;
const RATE_SPAN_MS = 150;
/** Three readings at the slowest rate that a phone gives. */
const STALE_MS = 700;

type Reading = { at: number; aim: Aim };

/** The last few seconds of readings. */
export class Compass {
  private readings: Reading[] = [];

  add(at: number, aim: Aim) {
    this.readings.push({ at, aim });
    while (this.readings[0]!.at < at - HISTORY_MS) this.readings.shift();
  }

  clear() {
    this.readings = [];
  }

  get aim() {
    return this.readings.at(-1)?.aim ?? null;
  }

  /** Clockwise positive. */
  get degPerS() {
    const last = this.readings.at(-1);
    const before = last && this.readings.findLast(({ at }) => at <= last.at - RATE_SPAN_MS);
    return before
      ? (turnBetween(before.aim.headingDeg, last.aim.headingDeg) * 1000) / (last.at - before.at)
      : 0;
  }

  /** Every heading between two moments, the last carried forward to `to`. Null if the sensor fell silent. */
  sweep(from: number, to: number): number[] | null {
    const last = this.readings.at(-1);
    if (!last || to - last.at > STALE_MS) return null;
    const headings = this.readings
      .filter(({ at }) => at >= from && at <= to)
      .map(({ aim }) => aim.headingDeg);
    return to < last.at
      ? headings
      : [...headings, last.aim.headingDeg + (this.degPerS * (to - last.at)) / 1000];
  }
}
