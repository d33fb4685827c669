import {
  type FrameKind,
  headingOf,
  MARKER_TOLERANCE_DEG,
  nearestIndex,
  turnBetween,
  wrap,
} from '@lotlap/domain';
import type { Aim, Lens, Photo } from '@/device/types';
import type { Shot } from '@/sync/edits';
import type { Clock } from '@/utils/clock';
import { Observable } from '@/utils/observable';
import { Compass } from './compass';
import { isLevel, isSteady, isTimeToShoot, MOVING_TOLERANCE_DEG, SETTLE_MS, STANDING_DEG } from './rules';
import { Shutter } from './shutter';
import { type CaptureState, type Mishap, nextMarker, STEP_BACK_DEG } from './state';

const COMPASS_WAIT_MS = 1_500;
const MISHAP_MS = 2_500;

type SessionParts = {
  kind: FrameKind;
  /** One for each marker: whether it already has its photo. */
  taken: boolean[];
  automatic: boolean;
  clock: Clock;
  /** Resolves once the photo is safely stored. */
  file(shot: Shot): Promise<void>;
  release(photo: Photo): void;
};

/** Decides when to release the shutter, and which marker a photo belongs to, for a spin and an interior alike. */
export class CaptureSession extends Observable {
  state: CaptureState;
  private readonly compass = new Compass();
  private readonly shutter: Shutter;
  /** The sensor's heading at marker 0. Null until the photographer has said where they stand. */
  private originDeg: number | null = null;
  private lens: Lens | null = null;
  private standing = { headingDeg: 0, since: Infinity };
  private lastReadingAt = 0;
  private cancelSilence = () => {};
  private cancelMishap = () => {};

  constructor(private readonly parts: SessionParts) {
    super();
    const { kind, taken, automatic, clock, release } = parts;
    const direction = taken.at(-1) && !taken[1] ? -1 : 1;
    this.shutter = new Shutter(clock, release);
    this.state = {
      kind,
      taken,
      automatic,
      direction,
      target: nextMarker(taken, 0, direction),
      compass: 'waiting',
      headingDeg: null,
      aim: null,
      steady: true,
      ready: false,
      shooting: false,
      saving: 0,
      mishap: null,
      cameraStarts: 0,
    };
  }

  /** Waits for readings until the returned function is called. */
  start() {
    this.expectReading();
    return () => {
      this.cancelSilence();
      this.cancelMishap();
    };
  }

  readonly setLens = (lens: Lens | null) => {
    this.lens = lens;
    this.update({ ready: lens !== null });
  };

  setAutomatic(automatic: boolean) {
    this.update({ automatic });
  }

  /** Chooses the marker that the manual shutter shoots. */
  step(by: number) {
    this.update({ target: wrap((this.state.target ?? 0) + by, this.state.taken.length) });
  }

  /** The photographer says that they stand at this marker. */
  anchorAt(index: number) {
    const { aim } = this.compass;
    if (aim) this.originDeg = aim.headingDeg - headingOf(index, this.state.taken.length);
  }

  /** After a phone call: a sensor that has no north may have restarted with another zero. */
  resume() {
    if (!this.state.aim?.absolute) this.originDeg = null;
    this.restartCamera();
  }

  readonly read = (aim: Aim) => {
    const now = this.parts.clock.now();
    const readingMs = now - this.lastReadingAt;
    this.lastReadingAt = now;
    this.compass.add(now, aim);
    this.expectReading();
    if (
      Math.abs(turnBetween(this.standing.headingDeg, aim.headingDeg)) > STANDING_DEG ||
      this.standing.since > now
    )
      this.standing = { headingDeg: aim.headingDeg, since: now };

    const { degPerS } = this.compass;
    const { kind, taken, automatic, direction, shooting, mishap } = this.state;
    const headingDeg = this.originDeg === null ? null : wrap(aim.headingDeg - this.originDeg, 360);
    const steady = isSteady(aim, degPerS);
    const guided = automatic && headingDeg !== null;
    const target = guided
      ? nextMarker(taken, headingDeg - direction * STEP_BACK_DEG, direction)
      : this.state.target;
    this.update({ compass: 'live', aim, headingDeg, steady, target });
    if (!guided || shooting || mishap === 'unsaved' || !steady || !isLevel(kind, aim)) return;

    const index = nearestIndex(headingDeg, taken.length);
    const offsetDeg = this.offsetFrom(index, aim.headingDeg);
    if (taken[index] || Math.abs(offsetDeg) > MARKER_TOLERANCE_DEG) return;
    if (now - this.standing.since >= SETTLE_MS) void this.take(index, MARKER_TOLERANCE_DEG);
    else if (isTimeToShoot(offsetDeg, degPerS, this.shutter.lagMs, readingMs))
      void this.take(index, MOVING_TOLERANCE_DEG);
  };

  /** The manual shutter. While the compass guides, it takes or retakes the marker that the phone is on. */
  async press() {
    const { taken, automatic, headingDeg, target, shooting } = this.state;
    const { aim } = this.compass;
    if (shooting || !this.lens) return;
    if (automatic && aim && headingDeg !== null) {
      const index = nearestIndex(headingDeg, taken.length);
      const between = Math.abs(this.offsetFrom(index, aim.headingDeg)) > MARKER_TOLERANCE_DEG;
      return between ? this.report('between') : this.take(index, MARKER_TOLERANCE_DEG);
    }
    if (target === null) return;
    this.anchorAt(target);
    await this.take(target, automatic && aim ? MARKER_TOLERANCE_DEG : null);
  }

  /** With no tolerance, the photographer's word on where they stand is taken. */
  private async take(index: number, toleranceDeg: number | null) {
    if (!this.lens) return;
    const { kind, taken } = this.state;
    const { aim } = this.compass;
    const releasedAt = this.lastReadingAt;
    this.update({ shooting: true });
    const exposure = await this.shutter.release(this.lens);
    if (!exposure) {
      this.restartCamera();
      return this.report('camera', { shooting: false });
    }

    const shot: Shot = { kind, index, photo: exposure.photo, headingDeg: headingOf(index, taken.length) };
    if (toleranceDeg !== null && aim) {
      const offsets = this.compass
        .sweep(releasedAt, exposure.latestAt)
        ?.map((deg) => this.offsetFrom(index, deg));
      if (!offsets?.length || offsets.some((offset) => Math.abs(offset) > toleranceDeg)) {
        this.parts.release(shot.photo);
        return this.report('moved', { shooting: false });
      }
      shot.headingDeg += (offsets[0]! + offsets.at(-1)!) / 2;
      shot.pitchDeg = aim.pitchDeg;
      shot.rollDeg = aim.rollDeg;
    }
    await this.file(shot);
  }

  /** The shutter is free again while the photo is being stored. */
  private async file(shot: Shot) {
    const { index } = shot;
    const { taken } = this.state;
    const [before, after] = [-1, 1].map((by) => taken[wrap(index + by, taken.length)]);
    const direction = before === after ? this.state.direction : before ? 1 : -1;
    const mark = (done: boolean) => {
      const next = this.state.taken.map((was, at) => (at === index ? done : was));
      return { taken: next, target: nextMarker(next, headingOf(index, next.length), direction) };
    };
    this.update({ ...mark(true), direction, shooting: false, mishap: null, saving: this.state.saving + 1 });
    await this.parts.file(shot).catch(() => this.report('unsaved', mark(taken[index]!)));
    this.update({ saving: this.state.saving - 1 });
  }

  private offsetFrom(index: number, sensorDeg: number) {
    if (this.originDeg === null) return Infinity;
    return turnBetween(this.originDeg + headingOf(index, this.state.taken.length), sensorDeg);
  }

  private restartCamera() {
    this.lens = null;
    this.update({ ready: false, cameraStarts: this.state.cameraStarts + 1 });
  }

  private expectReading() {
    this.cancelSilence();
    this.cancelSilence = this.parts.clock.after(COMPASS_WAIT_MS, () => {
      this.compass.clear();
      this.update({ compass: 'missing', headingDeg: null });
    });
  }

  private report(mishap: Mishap, changes?: Partial<CaptureState>) {
    this.cancelMishap();
    this.cancelMishap = this.parts.clock.after(MISHAP_MS, () => this.update({ mishap: null }));
    this.update({ ...changes, mishap });
  }

  private update(changes: Partial<CaptureState>) {
    this.state = { ...this.state, ...changes };
    this.notify();
  }
}
