import type { PhotoFiles } from '@/device/types';
import { Observable } from '@/utils/observable';
import { fileName } from '@/utils/text';
import type { Change } from './changes';

const PREVIEW_PX = { frame: 1024, closeup: 1280, panorama: 4096 };

type PhotoChange = Extract<Change, { photoId: string }>;

/**
 * One user's photos on this device. An original stays until the server has it, and a preview for as long as
 * its vehicle does. A preview's key is a frame's id, or a close-up's or panorama's remote key.
 */
export class PhotoLibrary extends Observable {
  private readonly found = new Map<string, string | null>();
  private readonly lookups = new Map<string, Promise<string | null>>();
  private shrinking: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly files: PhotoFiles,
    private readonly userId: string,
  ) {
    super();
  }

  async keep(change: PhotoChange, temporaryUri: string) {
    await this.files.keep(this.originalName(change.photoId), temporaryUri);
    this.prepare(change);
  }

  /** Starts on the preview of a kept original. */
  prepare({ type, photoId }: PhotoChange) {
    void this.lookUp(photoId, () => this.shrink(this.originalName(photoId), photoId, PREVIEW_PX[type]));
  }

  /** Gives a preview the key by which the server knows its photo. */
  async rename({ type, photoId }: PhotoChange, key: string) {
    this.lookups.delete(key);
    await this.lookUp(key, () => this.shrink(this.originalName(photoId), key, PREVIEW_PX[type]));
  }

  original(photoId: string) {
    return this.files.part(this.originalName(photoId));
  }

  async dropOriginal(photoId: string) {
    await this.files.remove(this.originalName(photoId));
  }

  /** Null when this device has no preview. */
  preview(key: string) {
    return this.lookUp(key, async () => null);
  }

  /** What `preview` answered, or undefined until it has. */
  peek(key: string) {
    return this.found.get(key);
  }

  async dropPreviews(keys: string[]) {
    for (const key of keys) await this.files.remove(this.previewName(key));
  }

  /** Removes what a crash, a retake or an old vehicle left behind. */
  async sweep(originals: string[], previews: string[]) {
    const wanted = new Set([
      ...originals.map((id) => this.originalName(id)),
      ...[...originals, ...previews].map((key) => this.previewName(key)),
    ]);
    for (const name of await this.files.list()) {
      if (name.startsWith(`${this.userId}.`) && !wanted.has(name)) await this.files.remove(name);
    }
  }

  private lookUp(key: string, make: () => Promise<string | null>) {
    const lookup =
      this.lookups.get(key) ??
      this.files
        .uri(this.previewName(key))
        .then((uri) => uri ?? make())
        // A browser cannot read HEIC. The server's preview takes over after the upload.
        .catch(() => null)
        .then((uri) => {
          this.found.set(key, uri);
          this.notify();
          return uri;
        });
    this.lookups.set(key, lookup);
    return lookup;
  }

  /** One at a time, since each holds a whole decoded photo. */
  private async shrink(from: string, key: string, maxSide: number) {
    const done = this.shrinking.then(() => this.files.shrink(from, this.previewName(key), maxSide));
    this.shrinking = Promise.allSettled([done]);
    await done;
    return this.files.uri(this.previewName(key));
  }

  private originalName(photoId: string) {
    return `${this.userId}.original.${photoId}`;
  }

  private previewName(key: string) {
    return `${this.userId}.preview.${fileName(key).slice(-150)}`;
  }
}
