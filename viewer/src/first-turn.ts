import type { Say } from './hint.ts';
import type { SpinView } from './spin/spin-view.ts';
import { prefersStillness } from './stage/animator.ts';
import type { Stage } from './stage/stage.ts';

/** WCAG lets movement of up to five seconds go without a pause button. */
const TURN_MS = 3600;

/** Turns the car once when it is loaded and in sight, unless the shopper has already taken hold. */
export async function offerFirstTurn(stage: Stage, spin: SpinView, say: Say) {
  let touched = false;
  stage.on('touch', () => (touched = true));
  await spin.loaded;
  const watcher = new IntersectionObserver(
    (entries) => {
      if (entries.at(-1)!.intersectionRatio < 0.5) return;
      watcher.disconnect();
      if (touched) return;
      say('Drag to turn', TURN_MS + 4000);
      if (!prefersStillness()) stage.animator.play(spin.turnThrough(360), TURN_MS);
    },
    { threshold: 0.5 },
  );
  watcher.observe(stage.root);
}
