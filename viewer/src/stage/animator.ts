import type { Point } from '@lotlap/domain/geometry';
import type { Move } from './view.ts';

/** A flick slows by a factor of e in this time. */
const GLIDE_MS = 260;
/** Pixels a millisecond. */
const RESTING_SPEED = 0.08;

export const prefersStillness = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Runs one movement at a time. */
export function createAnimator(onStep: () => void) {
  let request = 0;
  const stop = () => cancelAnimationFrame(request);

  function run(durationMs: number, step: (elapsedMs: number) => void) {
    stop();
    const start = performance.now();
    request = requestAnimationFrame(function tick() {
      const elapsedMs = Math.min(durationMs, performance.now() - start);
      if (elapsedMs < durationMs) request = requestAnimationFrame(tick);
      step(elapsedMs);
      onStep();
    });
  }

  function play(move: Move, durationMs: number) {
    if (prefersStillness()) run(0, () => move(1));
    else run(durationMs, (elapsedMs) => move((1 - Math.cos((Math.PI * elapsedMs) / durationMs)) / 2));
  }

  function glide(velocity: Point, drag: (by: Point) => void) {
    const speed = Math.hypot(velocity.x, velocity.y);
    if (speed <= RESTING_SPEED || prefersStillness()) return;
    let done = 0;
    run(GLIDE_MS * Math.log(speed / RESTING_SPEED), (elapsedMs) => {
      const more = GLIDE_MS * (1 - Math.exp(-elapsedMs / GLIDE_MS)) - done;
      done += more;
      drag({ x: velocity.x * more, y: velocity.y * more });
    });
  }

  return { play, glide, stop };
}
