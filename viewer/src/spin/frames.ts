import type { Manifest } from '@lotlap/domain/manifest';
import { fetchPicture } from '../fetch-picture.ts';
import { loadingOrder, stepsApart } from './loading-order.ts';

/** For the pictures that keep a large stage sharp while it turns: 160 MB once decoded. */
const TURNING_PIXELS = 40_000_000;

async function inLanes(lanes: number, indexes: number[], load: (index: number) => Promise<void>) {
  const queue = [...indexes];
  const lane = async () => {
    while (queue.length > 0) await load(queue.shift()!).catch(() => {});
  };
  await Promise.all(Array.from({ length: lanes }, lane));
}

/** A spin's whole frames: a quick picture of each to turn with, and a large one of the frame at rest. */
export class Frames {
  /** Settles when every frame has been tried once. */
  readonly loaded: Promise<unknown>;
  private readonly spin: Manifest['spin'];
  private readonly onLoad: (index: number) => void;
  private readonly order: number[];
  private readonly quick = new Map<number, ImageBitmap | HTMLImageElement>();
  private large?: { index: number; request: AbortController; picture?: ImageBitmap };
  private retrying = false;
  private upgraded = false;

  constructor(
    spin: Manifest['spin'],
    first: number,
    poster: HTMLImageElement,
    onLoad: (index: number) => void,
  ) {
    this.spin = spin;
    this.onLoad = onLoad;
    this.order = loadingOrder(spin.frames.length, first);
    this.quick.set(first, poster);
    const posterLoaded = poster.decode().then(
      () => onLoad(first),
      () => this.quick.delete(first),
    );
    this.loaded = Promise.all([posterLoaded, this.loadMissing()]);
  }

  /** The frame to show for `index` while some are still on their way. */
  nearestLoaded(index: number) {
    if (this.quick.has(index)) return index;
    const apart = (other: number) => stepsApart(index, other, this.order.length);
    return [...this.quick.keys()].sort((a, b) => apart(a) - apart(b))[0] ?? index;
  }

  best(index: number) {
    return (this.large?.index === index && this.large.picture) || this.quick.get(index);
  }

  sharpen(index: number) {
    if (this.large?.index === index) return;
    this.large?.request.abort();
    this.large?.picture?.close();
    const large: typeof this.large = { index, request: new AbortController() };
    this.large = large;
    fetchPicture(this.spin.frames[index]!.url, { signal: large.request.signal }).then(
      (picture) => {
        large.picture = picture;
        this.onLoad(index);
      },
      () => {
        if (this.large === large) this.large = undefined;
      },
    );
  }

  /** Tries again for any frames that failed. */
  async retry() {
    if (this.retrying) return;
    this.retrying = true;
    await this.loaded;
    await this.loadMissing();
    this.retrying = false;
  }

  /** Replaces the quick pictures with wider ones, in the background and once. */
  async upgrade(widthPx: number) {
    if (this.upgraded) return;
    this.upgraded = true;
    await this.loaded;
    const { width, height, frames } = this.spin;
    const scale = Math.min(1, widthPx / width, Math.sqrt(TURNING_PIXELS / (frames.length * width * height)));
    const size = { resizeWidth: Math.round(width * scale), resizeHeight: Math.round(height * scale) };
    await inLanes(2, this.order, async (index) => {
      const picture = await fetchPicture(
        frames[index]!.url,
        { priority: 'low' },
        { ...size, resizeQuality: 'medium' },
      );
      this.quick.set(index, picture);
    });
  }

  private loadMissing() {
    const missing = this.order.filter((index) => !this.quick.has(index));
    return inLanes(8, missing, async (index) => {
      this.quick.set(index, await fetchPicture(this.spin.frames[index]!.smallUrl));
      this.onLoad(index);
    });
  }
}
