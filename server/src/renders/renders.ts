import { hash } from 'node:crypto';
import type { NewRender, RenderFormat, RenderJob } from '@lotlap/domain';
import { and, desc, eq, inArray, lt, ne, notExists } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { daysAgo, one } from '../db/query.ts';
import { type RenderRow, renders, spins, type VehicleRow, vehicles } from '../db/schema/index.ts';
import { getDealership } from '../dealerships/dealerships.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import { keyOf } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import type { Needs } from '../services.ts';
import { requireFinished } from '../spins/finished.ts';
import { type Parts, readParts } from '../vehicles/parts.ts';
import { factsOf, getVehicle, type Ref, withVehicle } from '../vehicles/records.ts';
import { OUTPUT_TYPES } from './outputs.ts';

export const presentRender = (links: Links, row: RenderRow): RenderJob => ({
  ...row,
  outputKey: row.outputBundle && keyOf(row.outputBundle, OUTPUT_TYPES[row.format].file),
  fileUrl: row.outputBundle && links.render(row.id),
  createdAt: row.createdAt.toISOString(),
});

/** Names everything that the output depends on. A report also shows the day. */
async function inputsOf(
  db: Db,
  format: RenderFormat,
  vehicle: VehicleRow,
  { spin, frames, panorama, hotspots }: Parts,
) {
  if (format !== 'pdf') return spin?.picturesBundle ?? '';
  const { name } = await getDealership(db, vehicle.dealershipId);
  const pictures = [frames.map(({ photoBundle }) => photoBundle), panorama?.pictureBundle];
  return hash(
    'sha1',
    JSON.stringify([name, factsOf(vehicle), hotspots, pictures, new Date().toDateString()]),
  );
}

/** The same export asked for twice is made once. */
export const startRender = (db: Db, ref: Ref, { format, resolution: asked = 'HD' }: NewRender) =>
  withVehicle(db, ref, async (tx, vehicle) => {
    const parts = await readParts(tx, vehicle.id);
    const spin = format === 'pdf' ? null : requireFinished(vehicle, parts.spin).set;
    const resolution = format === 'mp4' || format === 'tiles' ? asked : 'HD';
    const inputs = await inputsOf(tx, format, vehicle, parts);

    const same = and(
      eq(renders.vehicleId, vehicle.id),
      eq(renders.format, format),
      eq(renders.resolution, resolution),
      eq(renders.inputs, inputs),
    );
    const [existing] = await tx
      .select()
      .from(renders)
      .where(and(same, ne(renders.state, 'failed')));
    if (existing) return existing;

    await tx.delete(renders).where(same);
    const render = await one(
      tx
        .insert(renders)
        .values({ vehicleId: vehicle.id, format, resolution, inputs, spin, spinBundle: spin?.bundle })
        .returning(),
      'Export',
    );
    const jobName = format === 'mp4' ? 'render_video' : 'render_file';
    await enqueueFairly(tx, vehicle.dealershipId, jobName, { renderId: render.id });
    return render;
  });

export const findRender = (db: Db, id: string, dealershipId?: string) =>
  db
    .select({ render: renders, vehicle: vehicles })
    .from(renders)
    .innerJoin(vehicles, eq(vehicles.id, renders.vehicleId))
    .where(and(eq(renders.id, id), dealershipId ? eq(vehicles.dealershipId, dealershipId) : undefined));

export const getRender = (db: Db, { id, dealershipId }: Ref) =>
  one(findRender(db, id, dealershipId), 'Export');

export async function listRenders(db: Db, ref: Ref) {
  const vehicle = await getVehicle(db, ref);
  const parts = await readParts(db, vehicle.id);
  const current = [await inputsOf(db, 'gif', vehicle, parts), await inputsOf(db, 'pdf', vehicle, parts)];
  return db
    .select()
    .from(renders)
    .where(and(eq(renders.vehicleId, vehicle.id), inArray(renders.inputs, current)))
    .orderBy(desc(renders.createdAt));
}

/** Exports of the current spin stay. Reports and exports of earlier spins go after a week. */
export async function pruneRenders({ db }: Needs<'db'>) {
  const outdated = notExists(db.select().from(spins).where(eq(spins.picturesBundle, renders.spinBundle)));
  await db.delete(renders).where(and(lt(renders.createdAt, daysAgo(7)), outdated));
}
