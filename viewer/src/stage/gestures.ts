import type { Point } from '@lotlap/domain/geometry';

const TAP_SLOP_PX = 6;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_SLOP_PX = 40;
/** A flick's speed is taken over this much of its end. */
const FLICK_MS = 90;

type Handlers = {
  press(): void;
  drag(by: Point): void;
  /** Pixels a millisecond. */
  flick(velocity: Point): void;
  pinch(factor: number, about: Point): void;
  tap(): void;
  doubleTap(at: Point): void;
};

type Sample = Point & { time: number };

const between = (from: Point, to: Point) => ({ x: to.x - from.x, y: to.y - from.y });
const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

export function pointIn(surface: HTMLElement, event: MouseEvent): Point {
  return between(surface.getBoundingClientRect(), { x: event.clientX, y: event.clientY });
}

export function watchGestures(surface: HTMLElement, on: Handlers) {
  const pointers = new Map<number, Sample>();
  const sampleOf = (event: PointerEvent) => ({ ...pointIn(surface, event), time: event.timeStamp });
  let gesture: 'tap' | 'drag' | 'pinch' = 'tap';
  let trail: Sample[] = [];
  let lastTap: Sample | null = null;

  surface.addEventListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    if (event.isPrimary) pointers.clear();
    pointers.set(event.pointerId, sampleOf(event));
    gesture = pointers.size > 1 ? 'pinch' : 'tap';
    trail = [];
    on.press();
  });

  surface.addEventListener('pointermove', (event) => {
    const before = pointers.get(event.pointerId);
    if (!before || !event.buttons) return;
    const now = sampleOf(event);
    if (gesture === 'tap') {
      if (distance(before, now) < TAP_SLOP_PX) return;
      gesture = 'drag';
    }
    // Capturing any sooner would take the click from a marker.
    surface.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, now);
    const other = [...pointers.values()].find((pointer) => pointer !== now);
    if (other) return on.pinch((distance(other, now) || 1) / (distance(other, before) || 1), other);
    trail = [...trail.filter(({ time }) => now.time - time < FLICK_MS), now];
    on.drag(between(before, now));
  });

  surface.addEventListener('pointerup', (event) => {
    if (!pointers.delete(event.pointerId)) return;
    const now = sampleOf(event);
    if (gesture === 'drag') {
      const from = trail.find(({ time }) => now.time - time < FLICK_MS) ?? now;
      const { x, y } = between(from, now);
      const elapsedMs = Math.max(16, now.time - from.time);
      on.flick({ x: x / elapsedMs, y: y / elapsedMs });
    } else if (gesture === 'tap' && !(event.target as Element).closest('button')) {
      const second =
        lastTap && now.time - lastTap.time < DOUBLE_TAP_MS && distance(lastTap, now) < DOUBLE_TAP_SLOP_PX;
      lastTap = second ? null : now;
      if (second) on.doubleTap(now);
      else on.tap();
    }
  });

  surface.addEventListener('pointercancel', (event) => pointers.delete(event.pointerId));

  // Two fingers that drift up or down would otherwise start the page scrolling and end the pinch.
  surface.addEventListener(
    'touchmove',
    (event) => {
      if (event.touches.length > 1 && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
