import { headingOf, turnBetween, wrap } from '@lotlap/domain';
import { promptFor } from '@/capture/prompt';
import { CaptureSession } from '@/capture/session';
import { testClock } from './clock';

const NOISE_DEG = 0.2;

function seeded(seed: number) {
  let state = Math.imul(seed + 1, 2654435761) >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/**
 * A photographer with a phone. The photo is exposed at a random moment of the shutter's lag, and records where
 * they truly stood then. Each reading is off by up to 0.2°, on top of a drift that grows over the lap.
 */
export function walker({
  seed = 1,
  kind = 'exterior',
  taken = Array(36).fill(false),
  hz = 60,
  lagMs = [100, 300],
  driftDegPerS = 0,
  northDeg = 350,
  noise = NOISE_DEG,
} = {}) {
  const random = seeded(seed);
  const between = (low, high) => low + random() * (high - low);
  const clock = testClock(0);
  const self = {
    clock,
    /** Clockwise from the nose. */
    standingDeg: 0,
    aim: { pitchDeg: -5, rollDeg: 0, landscape: kind === 'exterior', absolute: true },
    northDeg,
    hangs: 0,
    full: false,
    filed: [],
    released: [],
    prompts: new Set(),
  };

  const session = new CaptureSession({
    kind,
    taken,
    clock,
    automatic: true,
    release: (photo) => self.released.push(photo),
    async file(shot) {
      if (self.full) throw new Error('No space left');
      self.filed.push({
        ...shot,
        offDeg: turnBetween(headingOf(shot.index, taken.length), shot.photo.trueDeg),
      });
    },
  });

  const shoot = () =>
    new Promise((resolve) => {
      const lag = self.hangs-- > 0 ? 20_000 : between(...lagMs);
      const photo = {};
      clock.after(between(0, lag), () => (photo.trueDeg = self.standingDeg));
      clock.after(lag, () => resolve(photo));
    });
  session.start();

  let nextReadingAt = 0;
  /** One sixtieth of a second. */
  async function tick(degPerS) {
    if (!session.state.ready) session.setLens({ aspect: 1, shoot });
    self.standingDeg += degPerS / 60;
    await clock.advance(1000 / 60);
    if (clock.now() < nextReadingAt - 1) return;
    nextReadingAt = clock.now() + 1000 / hz;
    const errorDeg =
      between(-noise, noise) + Math.max(-0.4, Math.min(0.4, (driftDegPerS * clock.now()) / 1000));
    session.read({
      turnDegPerS: Math.hypot(degPerS, between(0, degPerS ? 18 : 3)),
      ...self.aim,
      headingDeg: wrap(self.northDeg + self.standingDeg + errorDeg, 360),
    });
    self.prompts.add(promptFor(session.state));
  }

  async function stand(seconds) {
    for (let ticks = 0; ticks < seconds * 60; ticks++) await tick(0);
  }

  return Object.assign(self, {
    session,
    stand,
    prompt: () => promptFor(session.state),

    async begin() {
      await stand(0.5);
      void session.press();
      while (session.state.shooting) await tick(0);
    },

    /** Without stopping, whatever the prompts say. The pace sways by a quarter. */
    async walk(byDeg, seconds) {
      const [from, phase] = [self.standingDeg, between(0, 6)];
      while (Math.abs(self.standingDeg - from) < Math.abs(byDeg))
        await tick((byDeg / seconds) * (1 + 0.25 * Math.sin(clock.now() / 900 + phase)));
    },

    /** Goes to each marker that is offered, stops within 1.5° of it, and waits for the photo. */
    async followPrompts() {
      for (let stops = 0; session.state.target !== null && stops < 200; stops++) {
        const { target } = session.state;
        const goalDeg = headingOf(target, taken.length) + between(-1.5, 1.5);
        for (let turn; Math.abs((turn = turnBetween(self.standingDeg, goalDeg))) > 0.15;)
          await tick(Math.sign(turn) * 12);
        for (let waited = 0; !session.state.taken[target] && waited < 40; waited++) await stand(0.25);
      }
    },
  });
}
