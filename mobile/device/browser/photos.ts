import { createStore, del, get, keys, set } from 'idb-keyval';
import { PREVIEW_QUALITY } from '@/constants/capture';
import type { PhotoFiles } from '../types';
import { blobAt, jpegOf } from './blobs';

const store = createStore('lotlap-photos', 'photos');

const part = async (name: string) => (await get<Blob>(name, store)) ?? null;
const keep = async (name: string, uri: string) => set(name, await blobAt(uri), store);

export const photos: PhotoFiles = {
  keep,
  part,
  partAt: blobAt,
  async shrink(from, to, maxSide) {
    const whole = await createImageBitmap((await part(from)) ?? new Blob());
    const scale = Math.min(1, maxSide / Math.max(whole.width, whole.height));
    const small = jpegOf(
      whole,
      Math.round(whole.width * scale),
      Math.round(whole.height * scale),
      PREVIEW_QUALITY,
    );
    whole.close();
    await keep(to, small);
  },
  async uri(name) {
    const blob = await part(name);
    return blob && URL.createObjectURL(blob);
  },
  remove: (name) => del(name, store),
  list: () => keys<string>(store),
  release: (uri) => URL.revokeObjectURL(uri),
  async freeBytes() {
    // There is no estimate on a plain http address.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
