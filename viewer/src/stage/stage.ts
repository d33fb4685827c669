import { clamp, type Point, type Size } from '@lotlap/domain/geometry';
import { element } from '../dom.ts';
import { createAnimator } from './animator.ts';
import type { View } from './view.ts';

const REST_MS = 110;
const ZOOM_MS = 280;

/** `touch` is any input from the shopper, `move` one that changes the view, `tap` one that does not. */
type StageEvent = 'draw' | 'touch' | 'move' | 'tap';

/** Shows one view at a time, and draws it only after a change. */
export class Stage {
  readonly root: HTMLElement;
  readonly surface = element('div', {
    class: 'surface',
    role: 'slider',
    tabindex: '0',
    'aria-valuemin': '0',
    'aria-valuemax': '360',
  });
  readonly animator = createAnimator(() => this.draw());
  size: Size = { width: 0, height: 0 };
  view: View;
  private readonly events = new EventTarget();
  private drawRequest = 0;
  private restTimer = 0;

  constructor(root: HTMLElement, view: View) {
    this.root = root;
    this.view = view;
    root.append(this.surface);
    this.show(view);
    new ResizeObserver(([entry]) => {
      this.size = { width: entry!.contentRect.width, height: entry!.contentRect.height };
      this.draw();
    }).observe(root);
  }

  on(event: StageEvent, listener: () => void) {
    this.events.addEventListener(event, listener);
  }

  emit(event: StageEvent) {
    this.events.dispatchEvent(new Event(event));
  }

  show(view: View) {
    this.animator.stop();
    this.view.element.classList.remove('shown');
    this.view = view;
    view.element.classList.add('shown');
    this.surface.append(view.element);
    this.surface.setAttribute('aria-label', view.label);
    this.draw();
  }

  redraw() {
    this.drawRequest ||= requestAnimationFrame(() => this.draw());
  }

  /** Keeps what is under `about` in its place. */
  zoomTo(zoom: number, about: Point) {
    const { view, size } = this;
    const before = view.zoom;
    view.zoom = clamp(zoom, 1, view.maxZoom);
    const growth = view.zoom / before - 1;
    if (view.zoom > 1)
      view.drag({ x: (size.width / 2 - about.x) * growth, y: (size.height / 2 - about.y) * growth });
    this.redraw();
  }

  easeZoomTo(zoom: number, about: Point = { x: this.size.width / 2, y: this.size.height / 2 }) {
    const from = this.view.zoom;
    const to = clamp(zoom, 1, this.view.maxZoom);
    this.emit('touch');
    this.animator.play((share) => this.zoomTo(to * (from / to) ** (1 - share), about), ZOOM_MS);
  }

  private draw() {
    cancelAnimationFrame(this.drawRequest);
    this.drawRequest = 0;
    const { view, size } = this;
    const headingDeg = Math.round(view.headingDeg);
    this.surface.setAttribute('aria-valuenow', String(headingDeg));
    this.surface.setAttribute('aria-valuetext', `${headingDeg} degrees from the front`);
    if (!size.width || !size.height) return;
    view.resize(size);
    view.draw();
    this.root.classList.toggle('zoomed', view.zoom > 1);
    this.emit('draw');
    clearTimeout(this.restTimer);
    this.restTimer = window.setTimeout(() => view.sharpen(), REST_MS);
  }
}
