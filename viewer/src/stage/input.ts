import { clamp, type Point } from '@lotlap/domain/geometry';
import { isEmbedded } from '../dom.ts';
import type { Say } from '../hint.ts';
import { pointIn, watchGestures } from './gestures.ts';
import type { Stage } from './stage.ts';

export const ZOOM_STEP = 2;
const DOUBLE_TAP_ZOOM = 3;

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const ZOOM_KEYS: Record<string, number> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP, '0': 0 };

/** Connects pointers, the wheel and the keys to whichever view is showing. */
export function connectInput(stage: Stage, say: Say) {
  function takeOver() {
    stage.animator.stop();
    stage.emit('touch');
  }

  function moved() {
    stage.emit('move');
    stage.redraw();
  }

  watchGestures(stage.root, {
    press: takeOver,
    drag(by) {
      stage.view.drag(by);
      moved();
    },
    flick: (velocity) => stage.animator.glide(velocity, (by) => stage.view.drag(by)),
    pinch: (factor, about) => stage.zoomTo(stage.view.zoom * factor, about),
    tap: () => stage.emit('tap'),
    doubleTap: (at) => stage.easeZoomTo(stage.view.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, at),
  });

  stage.root.addEventListener(
    'wheel',
    (event) => {
      // A trackpad's pinch arrives as a wheel event with Ctrl held.
      if (isEmbedded && !document.fullscreenElement && !event.ctrlKey && !event.metaKey) {
        return say('Double-click to zoom');
      }
      event.preventDefault();
      takeOver();
      stage.zoomTo(
        stage.view.zoom * Math.exp(-clamp(event.deltaY, -30, 30) / 100),
        pointIn(stage.root, event),
      );
    },
    { passive: false },
  );

  stage.surface.addEventListener('keydown', (event) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const direction = ARROWS[event.key];
    const factor = ZOOM_KEYS[event.key];
    takeOver();
    if (direction && stage.view.step(direction)) moved();
    else if (factor !== undefined) stage.easeZoomTo(stage.view.zoom * factor);
    else return;
    event.preventDefault();
  });
}
