import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { inSeconds } from '../db/query.ts';
import type { Services } from '../services.ts';

export type Payloads = {
  analyse_frame: { photoBundle: string };
  compose_spin: { vehicleId: string; revision: string };
  measure_motion: { picturesBundle: string };
  track_hotspots: { vehicleId: string };
  build_panorama: { vehicleId: string; revision: string };
  render_video: { renderId: string };
  render_file: { renderId: string };
  deliver: { deliveryId: string; attempt: number };
  pull_feed: { feedId: string };
};
export type JobName = keyof Payloads;

/** A job may run twice, or after a later one, so it checks that its work is still wanted. */
export type Job<Name extends JobName> = {
  run(services: Services, payload: Payloads[Name], signal: AbortSignal): Promise<void>;
  /** Records that the work failed for good, so that nothing waits on it. */
  giveUp?(services: Services, payload: Payloads[Name], reason: string): Promise<void>;
};

type Order<Name extends JobName> = {
  payload: Payloads[Name];
  /** Jobs of one queue run one at a time. */
  queue?: string;
};

/** Queues jobs in order of arrival. Call it in the transaction that makes the work necessary. */
export async function enqueueAll<Name extends JobName>(
  tx: Db,
  name: Name,
  orders: Order<Name>[],
  delaySeconds = 0,
) {
  if (orders.length === 0) return;
  await tx.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', ${name}::text, 'payload', payload, 'queue_name', queue,
        'run_at', ${inSeconds(delaySeconds)}))
      from json_to_recordset(${JSON.stringify(orders)}::json) as orders(payload json, queue text)))`);
}

/** Thrown by a job that finds, part-way, that its result is no longer wanted. */
export class Superseded extends Error {}

/** Returns the first row of `query`. With no row the job's input has changed or is gone, so it throws `Superseded`. */
export async function requireCurrent<Row>(query: PromiseLike<Row[]>) {
  const [row] = await query;
  if (!row) throw new Superseded();
  return row;
}
