import { formatMegabytes, MIN_FREE_BYTES } from '@lotlap/domain';
import type { PhotoFiles } from '@/device/types';

/** Null while there is room for more photos. */
export async function storageWarning(photos: PhotoFiles) {
  const free = await photos.freeBytes();
  if (free >= MIN_FREE_BYTES) return null;
  return `Only ${formatMegabytes(free)} is free, and new photos need ${formatMegabytes(MIN_FREE_BYTES)}. Let your uploads finish, or free some space.`;
}
