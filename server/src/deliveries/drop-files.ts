import { photoFileName } from '@lotlap/domain';
import { and, eq, ne, notInArray } from 'drizzle-orm';
import { deliveredFiles, deliveries, type DeliveryRow, type TargetRow, targets } from '../db/schema/index.ts';
import { keyOf } from '../media/files.ts';
import { connect } from '../outbound/connection.ts';
import { putWhole } from '../outbound/file-server.ts';
import { openFiles } from '../outbound/open-files.ts';
import type { Services } from '../services.ts';
import { findTourByCar, type LiveTour } from '../tours/live.ts';
import { manifestOf } from '../tours/manifest.ts';
import { LOT_CSV, lotCsv, stillFiles } from './lot-csv.ts';

const LIMIT_SECONDS = 300;

/** The stills come first, so that a manifest never arrives before its pictures. */
async function filesOf({ storage, settings }: Services, target: TargetRow, tour: LiveTour) {
  const { facts, content } = tour.snapshot;
  const stills = stillFiles(content.spin).map(async (file, at) => ({
    name: photoFileName(target.photoName, facts, at + 1),
    content: await storage.read(keyOf(content.spin.bundle, file)),
  }));
  const manifest = Buffer.from(JSON.stringify(manifestOf(settings.PUBLIC_URL, tour)));
  return [...(await Promise.all(stills)), { name: `${facts.vin}.json`, content: manifest }];
}

/**
 * Brings one vehicle's files on an FTP target up to date. With no tour of its own they are removed, or give
 * way to those of a live car with the same VIN.
 */
export async function dropFiles(
  services: Services,
  target: TargetRow,
  delivery: DeliveryRow,
  own?: LiveTour,
) {
  const { db, settings } = services;
  const { targetId, vehicleId } = delivery;
  const tour = own ?? (await findTourByCar(db, target.dealershipId, { vin: delivery.vin }));
  const files = tour ? await filesOf(services, target, tour) : [];
  const names = files.map(({ name }) => name);

  if (tour) {
    const owner = { vehicleId: tour.snapshot.vehicleId };
    await db
      .insert(deliveredFiles)
      .values(names.map((name) => ({ targetId, name, ...owner })))
      .onConflictDoUpdate({ target: [deliveredFiles.targetId, deliveredFiles.name], set: owner });
  }
  const isStale = and(
    eq(deliveredFiles.targetId, targetId),
    eq(deliveredFiles.vehicleId, vehicleId),
    notInArray(deliveredFiles.name, names),
  );
  const stale = await db.select().from(deliveredFiles).where(isStale);

  // When many cars go out together, the last of them writes the list. A removal always writes it first.
  const followers = await db.$count(
    deliveries,
    and(
      eq(deliveries.targetId, targetId),
      eq(deliveries.state, 'pending'),
      eq(deliveries.attempt, 0),
      ne(deliveries.id, delivery.id),
    ),
  );
  if (followers === 0 || stale.length > 0)
    files.push({ name: LOT_CSV, content: await lotCsv(db, settings.PUBLIC_URL, target.dealershipId) });

  const message = await connect(services, targets, target, LIMIT_SECONDS, async (connection) => {
    const server = await openFiles(connection);
    await server.enter(target.path);
    for (const { name, content } of files) await putWhole(server, name, content);
    for (const { name } of stale) await server.remove(name);
    return `${own ? 'Sent' : 'Removed'} stock number ${delivery.stockNo}`;
  });
  await db.delete(deliveredFiles).where(isStale);
  return message;
}
