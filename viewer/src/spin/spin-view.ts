import { headingOf, heroIndex, nearestIndex, turnBetween } from '@lotlap/domain/angles';
import { clamp, type Point, type Rect, type Size } from '@lotlap/domain/geometry';
import type { Manifest, TourHotspot } from '@lotlap/domain/manifest';
import { element } from '../dom.ts';
import { startDrawing } from '../stage/canvas.ts';
import type { Move, View } from '../stage/view.ts';
import { Frames } from './frames.ts';
import { surroundOf } from './surround.ts';
import { createTiles } from './tiles.ts';
import { visibleTiles } from './visible-tiles.ts';

const MIDDLE = { x: 0.5, y: 0.5 };
/** This share of the sky and floor is given up, rather than leave slivers of page beside the picture. */
const SPARE_HEIGHT = 0.12;
const KEY_PAN_PX = 80;
/** A stage wider than the small frames shows them soft. */
const SMALL_WIDTH_PX = 640;

export class SpinView implements View {
  readonly element = element('canvas', { class: 'view' });
  readonly label = 'Exterior. Drag, or use the arrow keys, to turn the car';
  readonly loaded: Promise<unknown>;
  zoom = 1;
  private readonly spin: Manifest['spin'];
  private readonly frames: Frames;
  private readonly tiles: ReturnType<typeof createTiles>;
  private size: Size = { width: 1, height: 1 };
  private surround?: ReturnType<typeof surroundOf>;
  private turnedDeg: number;
  /** The point of the picture at the middle of the stage, in fractions. */
  private centre = MIDDLE;

  constructor(spin: Manifest['spin'], poster: HTMLImageElement, onChange: () => void) {
    const first = heroIndex(spin.frames.length);
    this.spin = spin;
    this.turnedDeg = headingOf(first, spin.frames.length);
    this.frames = new Frames(spin, first, poster, (index) => index === this.frame && onChange());
    this.loaded = this.frames.loaded;
    this.tiles = createTiles(onChange);
  }

  get headingDeg() {
    return headingOf(this.frame, this.spin.frames.length);
  }

  get maxZoom() {
    return Math.max(2, this.spin.levels.at(-1)!.width / this.fittedWidth / Math.min(devicePixelRatio, 2));
  }

  private get frame() {
    return this.frames.nearestLoaded(nearestIndex(this.turnedDeg, this.spin.frames.length));
  }

  private get fittedWidth() {
    const atFullHeight = (this.size.height * this.spin.width) / this.spin.height;
    // A wider picture may be cropped close to the roof.
    const spare = this.spin.width / this.spin.height <= 1.5 ? SPARE_HEIGHT : 0;
    return this.size.width < atFullHeight * (1 + spare) ? this.size.width : atFullHeight;
  }

  /** Where the whole picture lies on the stage. */
  private get place(): Rect {
    const width = this.fittedWidth * this.zoom;
    const height = (width * this.spin.height) / this.spin.width;
    return {
      x: this.size.width / 2 - this.centre.x * width,
      y: this.size.height / 2 - this.centre.y * height,
      width,
      height,
    };
  }

  resize(size: Size) {
    this.size = size;
    this.zoom = Math.min(this.zoom, this.maxZoom);
    this.pan({ x: 0, y: 0 });
  }

  drag(by: Point) {
    if (this.zoom > 1) this.pan(by);
    else this.turn((by.x * 360) / clamp(this.size.width * 1.3, 480, 1100));
  }

  step({ x, y }: Point) {
    if (this.zoom > 1) this.pan({ x: -x * KEY_PAN_PX, y: -y * KEY_PAN_PX });
    else if (x) this.turn(headingOf(x, this.spin.frames.length));
    else return false;
    return true;
  }

  /** Zooms out on the way. */
  turnThrough(degrees: number): Move {
    const { turnedDeg, zoom } = this;
    return (share) => {
      this.turnedDeg = turnedDeg + degrees * share;
      this.zoom = zoom ** (1 - share);
    };
  }

  approach({ frameIndex }: TourHotspot) {
    return this.turnThrough(turnBetween(this.turnedDeg, headingOf(frameIndex ?? 0, this.spin.frames.length)));
  }

  locate({ track }: TourHotspot) {
    const { frame } = this;
    const spot = track.find(({ frameIndex }) => frameIndex === frame);
    return spot ? this.onStage(spot) : null;
  }

  draw() {
    const { frame, place } = this;
    const paint = startDrawing(this.element, this.size);
    const whole = this.frames.best(frame);
    if (whole && this.spin.backgroundMode === 'custom') {
      this.surround ??= surroundOf(whole);
      for (const gap of this.surround(place)) paint(gap.edge, gap);
    }
    if (whole) paint(whole, place);
    if (this.zoom === 1) return;
    for (const { picture, width, height, ...corner } of this.tiles.of(frame)) {
      if (picture)
        paint(picture, {
          ...this.onStage(corner),
          width: width * place.width,
          height: height * place.height,
        });
    }
  }

  sharpen() {
    const { frame, size } = this;
    const { x, y, width, height } = this.place;
    const seen = { x: -x / width, y: -y / height, width: size.width / width, height: size.height / height };
    this.frames.sharpen(frame);
    void this.frames.retry();
    this.tiles.want(
      this.zoom > 1 ? visibleTiles(this.spin.levels, frame, width * devicePixelRatio, seen) : [],
    );
  }

  private onStage(point: Point): Point {
    const { x, y, width, height } = this.place;
    return { x: x + point.x * width, y: y + point.y * height };
  }

  private turn(degrees: number) {
    this.turnedDeg += degrees;
    if (this.fittedWidth > SMALL_WIDTH_PX) void this.frames.upgrade(this.fittedWidth * devicePixelRatio);
  }

  private pan(by: Point) {
    const { width, height } = this.place;
    const within = (at: number, seen: number) =>
      seen < 1 && this.zoom > 1 ? clamp(at, seen / 2, 1 - seen / 2) : 0.5;
    this.centre = {
      x: within(this.centre.x - by.x / width, this.size.width / width),
      y: within(this.centre.y - by.y / height, this.size.height / height),
    };
  }
}
