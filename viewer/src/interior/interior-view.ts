import { toDegrees, toRadians, turnBetween, wrap } from '@lotlap/domain/angles';
import { clamp, type Point, type Size } from '@lotlap/domain/geometry';
import type { Manifest, TourHotspot } from '@lotlap/domain/manifest';
import { element } from '../dom.ts';
import type { Move, View } from '../stage/view.ts';
import type { Gaze, Projection } from './projection.ts';
import { createStrip } from './strip.ts';

type Panorama = NonNullable<Manifest['panorama']>;

const TALLEST_VIEW_DEG = 75;
const WIDEST_VIEW_DEG = 105;
/** Keeps the blend at the band's edge out of sight. */
const BAND_MARGIN_DEG = 0.5;
const KEY_TURN_DEG = 10;

class InteriorView implements View {
  readonly element: HTMLElement;
  readonly label = 'Interior. Drag, or use the arrow keys, to look round';
  readonly maxZoom = 4;
  zoom = 1;
  private readonly panorama: Panorama;
  private readonly projection: Projection;
  private readonly onChange: () => void;
  private size: Size = { width: 1, height: 1 };
  private yawDeg = 0;
  private pitchDeg = -10;
  private sharp = false;

  constructor(container: HTMLElement, panorama: Panorama, projection: Projection, onChange: () => void) {
    this.element = container;
    this.panorama = panorama;
    this.projection = projection;
    this.onChange = onChange;
  }

  get headingDeg() {
    return wrap(this.yawDeg, 360);
  }

  private get fovDeg() {
    const { topDeg, bottomDeg } = this.panorama.band;
    const atWidest =
      2 *
      toDegrees(Math.atan((Math.tan(toRadians(WIDEST_VIEW_DEG / 2)) * this.size.height) / this.size.width));
    return Math.min(TALLEST_VIEW_DEG, atWidest, topDeg - bottomDeg - 2 * BAND_MARGIN_DEG) / this.zoom;
  }

  private get gaze(): Gaze {
    return { ...this.size, yawDeg: this.headingDeg, pitchDeg: this.pitchDeg, fovDeg: this.fovDeg };
  }

  resize(size: Size) {
    this.size = size;
    this.turn(0, 0);
  }

  drag({ x, y }: Point) {
    const degreesPerPx = this.fovDeg / this.size.height;
    this.turn(-x * degreesPerPx, y * degreesPerPx);
  }

  step({ x, y }: Point) {
    const { pitchDeg } = this;
    this.turn((x * KEY_TURN_DEG) / this.zoom, (-y * KEY_TURN_DEG) / this.zoom);
    return x !== 0 || pitchDeg !== this.pitchDeg;
  }

  approach(hotspot: TourHotspot): Move {
    const { yawDeg, pitchDeg } = this;
    return (share) => {
      this.yawDeg = yawDeg + turnBetween(yawDeg, hotspot.yawDeg ?? 0) * share;
      this.pitchDeg = pitchDeg + ((hotspot.pitchDeg ?? 0) - pitchDeg) * share;
    };
  }

  locate({ yawDeg, pitchDeg }: TourHotspot) {
    return yawDeg === null || pitchDeg === null
      ? null
      : this.projection.locate({ yawDeg, pitchDeg }, this.gaze);
  }

  draw() {
    this.projection.draw(this.gaze);
  }

  sharpen() {
    if (this.sharp || this.zoom === 1) return;
    this.sharp = true;
    this.projection.load(this.panorama.url).then(this.onChange, () => (this.sharp = false));
  }

  /** Holds the view to the band that the photos cover. */
  private turn(rightDeg: number, upDeg: number) {
    const { topDeg, bottomDeg } = this.panorama.band;
    const reachDeg = this.fovDeg / 2 + BAND_MARGIN_DEG;
    this.yawDeg += rightDeg;
    this.pitchDeg = clamp(this.pitchDeg + upDeg, bottomDeg + reachDeg, topDeg - reachDeg);
  }
}

async function loadProjectionFactory() {
  if (!element('canvas', {}).getContext('webgl2')) return createStrip;
  try {
    return (await import('./sphere.ts')).createSphere;
  } catch {
    // A browser may cache a failed `import()` until the page is reloaded, so trying again cannot be relied on.
    return createStrip;
  }
}

/** Fetches the panorama and the code that draws it. Neither is loaded before this. */
export async function openInterior(
  parent: HTMLElement,
  panorama: Panorama,
  onChange: () => void,
): Promise<View> {
  const createProjection = await loadProjectionFactory();
  const container = parent.appendChild(element('div', { class: 'view' }));
  try {
    const projection = createProjection(container);
    await projection.load(panorama.smallUrl);
    return new InteriorView(container, panorama, projection, onChange);
  } catch (error) {
    container.remove();
    throw error;
  }
}
