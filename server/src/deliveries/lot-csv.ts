import { HERO_HEADING_DEG, nearestIndex } from '@lotlap/domain';
import { stringify } from 'csv-stringify/sync';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { snapshots, type SpinSet, vehicles } from '../db/schema/index.ts';
import { FILES } from '../media/files.ts';
import { publicMedia, tourUrl } from '../media/links.ts';

export const LOT_CSV = 'lotlap.csv';

const STILLS = 8;

/** The front three-quarter view first, and then down that side and round the car. */
export const stillFiles = ({ count }: SpinSet) =>
  Array.from({ length: STILLS }, (_, still) =>
    FILES.large(nearestIndex(HERO_HEADING_DEG - (still * 360) / STILLS, count)),
  );

/** Every live tour of the dealership. */
export async function lotCsv(db: Db, publicUrl: string, dealershipId: string) {
  const tours = await db
    .select({
      slug: vehicles.publicSlug,
      facts: snapshots.facts,
      picturesAt: snapshots.picturesAt,
      spin: sql<SpinSet>`${snapshots.content} -> 'spin'`,
    })
    .from(vehicles)
    .innerJoin(snapshots, eq(snapshots.vehicleId, vehicles.id))
    .where(and(eq(vehicles.dealershipId, dealershipId), eq(vehicles.live, true)))
    .orderBy(vehicles.createdAt, vehicles.id);

  const rows = tours.map(({ slug, facts, picturesAt, spin }) => [
    dealershipId,
    facts.vin,
    facts.stockNo,
    stillFiles(spin)
      .map((file) => publicMedia(publicUrl, slug)(spin.bundle, file))
      .join('|'),
    picturesAt.toISOString(),
    tourUrl(publicUrl, slug),
  ]);
  const columns = ['DealerId', 'VIN', 'Stock', 'PhotoUrls', 'PhotosLastModified', 'SpinUrl'];
  // A spreadsheet set to another delimiter would start a new cell, and so a formula, at a bare semicolon or tab.
  return Buffer.from(
    stringify(rows, {
      header: true,
      columns,
      escape_formulas: true,
      quoted_match: /[;\t]/,
      record_delimiter: 'windows',
    }),
  );
}
