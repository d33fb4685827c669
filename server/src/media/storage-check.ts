import { backgrounds, frames } from '../db/schema/index.ts';
import type { Stores } from '../services.ts';

const SAMPLE_SIZE = 5;

/**
 * Whether the database refers to pictures and storage has none of a sample of them, as with a mistyped path or an
 * unmounted volume. A single lost file does not count.
 */
export async function isStorageMismatched({ db, storage }: Stores) {
  const sample = [
    ...(await db.select({ bundle: backgrounds.bundle }).from(backgrounds).limit(SAMPLE_SIZE)),
    ...(await db.select({ bundle: frames.photoBundle }).from(frames).limit(SAMPLE_SIZE)),
  ];
  for (const { bundle } of sample) {
    for await (const key of storage.list(bundle)) if (key) return false;
  }
  return sample.length > 0;
}
