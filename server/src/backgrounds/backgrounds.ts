import { type Background, Refusal, type UploadReceipt } from '@lotlap/domain';
import { uprightJpeg } from '@lotlap/imaging/intake';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one, takeTurn } from '../db/query.ts';
import { backgrounds, dealerships } from '../db/schema/index.ts';
import { withBundle } from '../media/bundles.ts';
import { FILES, keyOf, THUMBNAIL_PX } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import type { Stores } from '../services.ts';

const BACKGROUND_PX = 4096;

const libraryOf = (dealershipId: string) => eq(backgrounds.dealershipId, dealershipId);

export async function listBackgrounds(db: Db, links: Links, dealershipId: string): Promise<Background[]> {
  const rows = await db
    .select()
    .from(backgrounds)
    .where(libraryOf(dealershipId))
    .orderBy(backgrounds.createdAt);
  return rows.map(({ id, name, bundle }) => ({
    id,
    dealershipId,
    name,
    remoteKey: keyOf(bundle, FILES.picture),
    thumbnailUrl: links.media(bundle, FILES.thumbnail),
  }));
}

/** The same picture under the same name is added once. */
export async function addBackground(
  stores: Stores,
  dealershipId: string,
  { name, photo, hash }: { name: string; photo: Buffer | string; hash: string },
): Promise<UploadReceipt> {
  const picture = await uprightJpeg(photo, BACKGROUND_PX);
  const thumbnail = await uprightJpeg(picture.data, THUMBNAIL_PX);
  const row = await withBundle(stores, { dealershipId }, async (bundle) => {
    await bundle.put(FILES.picture, picture.data);
    await bundle.put(FILES.thumbnail, thumbnail.data);
    return stores.db.transaction(async (tx) => {
      await takeTurn(tx, `backgrounds ${dealershipId}`);
      const [twin] = await tx
        .select()
        .from(backgrounds)
        .where(and(libraryOf(dealershipId), eq(backgrounds.hash, hash), eq(backgrounds.name, name)));
      return (
        twin ??
        one(
          tx.insert(backgrounds).values({ dealershipId, name, hash, bundle: bundle.id }).returning(),
          'Background',
        )
      );
    });
  });
  return { id: row.id, remoteKey: keyOf(row.bundle, FILES.picture) };
}

/** Keeps it from being deleted until the transaction ends. */
export async function holdBackground(tx: Db, dealershipId: string, id: string) {
  const [background] = await tx
    .select()
    .from(backgrounds)
    .where(and(libraryOf(dealershipId), eq(backgrounds.id, id)))
    .for('share');
  if (!background)
    throw new Refusal('invalid', 'That background is no longer in the library. Choose another');
  return background;
}

/** Spins that use it keep their own reference to its picture. */
export const removeBackground = (db: Db, dealershipId: string, id: string) =>
  db.transaction(async (tx) => {
    await one(
      tx
        .delete(backgrounds)
        .where(and(libraryOf(dealershipId), eq(backgrounds.id, id)))
        .returning(),
      'Background',
    );
    await tx
      .update(dealerships)
      .set({ defaultBackgroundId: null })
      .where(and(eq(dealerships.id, dealershipId), eq(dealerships.defaultBackgroundId, id)));
  });
