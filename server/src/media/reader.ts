import { RESOLUTIONS, type Size, zoomLevels } from '@lotlap/domain';
import { cutTile, wholeFrame } from '@lotlap/imaging/tiles';
import { LRUCache } from 'lru-cache';
import { notFound } from '../db/query.ts';
import type { Storage } from '../storage/storage.ts';
import { FILES, keyOf } from './files.ts';
import { createPicturePool } from './pool.ts';

const CACHE_BYTES = 192 * 1024 * 1024;

const STORED_PICTURE = /^[\w-]+\.(jpg|webp)$/;
const MASTER_PICTURE = /^master-/i;
const ZOOMED_PICTURE = /^zoom\/(\d{1,5})\/(\d{1,2})(?:\/(\d{1,2})-(\d{1,2}))?\.jpg$/;

export const tilePath = (width: number) => `zoom/${width}/{frame}/{column}-{row}.jpg`;
export const wholeFramePath = (width: number) => `zoom/${width}/{frame}.jpg`;

/** `wholeFrames` admits the stored masters and whole enlarged frames, which a public tour does not serve. */
type Allowance = { maxWidth: number; wholeFrames: boolean };

/** Reads pictures for the API. Tiles are cut when asked for and kept only in memory, so they cannot fill a disk. */
export function createMediaReader(storage: Storage) {
  const cutting = createPicturePool(256);
  const enlarging = createPicturePool(80);
  const cache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + 1,
    fetchMethod: async (_key, _stale, { context: make }) => make(),
    ignoreFetchAbort: true,
  });
  const cached = (key: string, make: () => Promise<Buffer>) => cache.forceFetch(key, { context: make });
  const stored = (key: string) => cached(key, () => storage.read(key));

  /** For a small picture that is made on request. `key` names everything that it depends on. */
  const drawn = (key: string, draw: () => Promise<Buffer>) => cached(key, () => cutting(draw));

  async function zoomed(bundle: string, match: RegExpExecArray, { maxWidth, wholeFrames }: Allowance) {
    const [width, frame, column, row] = match.slice(1).map(Number) as [number, number, number, number];
    const size: Size = JSON.parse((await stored(keyOf(bundle, FILES.spinSize))).toString());
    const level = RESOLUTIONS.flatMap((resolution) => zoomLevels(size, resolution)).find(
      (each) => each.width === width,
    );
    if (!level || width > maxWidth) throw notFound('Zoom level');

    const master = () => stored(keyOf(bundle, FILES.master(frame)));
    if (match[3] === undefined && wholeFrames)
      return enlarging(async () => wholeFrame(await master(), level));
    if (!(column < level.columns && row < level.rows)) throw notFound('Tile');
    return drawn([bundle, width, frame, column, row].join(), async () =>
      cutTile(await master(), level, column, row),
    );
  }

  async function picture(bundle: string, path: string, allowance: Allowance) {
    if (MASTER_PICTURE.test(path) && !allowance.wholeFrames) throw notFound('File');
    if (STORED_PICTURE.test(path)) return stored(keyOf(bundle, path));
    const match = ZOOMED_PICTURE.exec(path);
    if (!match) throw notFound('File');
    return zoomed(bundle, match, allowance);
  }

  return { picture, drawn };
}

export type MediaReader = ReturnType<typeof createMediaReader>;

export const pictureType = (path: string) => (path.endsWith('.webp') ? 'image/webp' : 'image/jpeg');
