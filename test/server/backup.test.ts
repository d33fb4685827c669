import { expect, test } from 'vitest';
import { sweepBundles } from '../../server/src/media/bundles.ts';
import { withSweepPaused } from '../../server/src/media/sweep-lock.ts';
import { anyPhoto, exterior } from '../support/photos.ts';
import { startEntry } from '../support/processes.ts';
import { keysIn } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

const server = await useServer({ worker: false });
const { db, storage, settings } = server.services;
const { api, addVehicle } = await server.addDealer();

const ADVISORY_LOCKS = `pg_locks where locktype = 'advisory'
  and database = (select oid from pg_database where datname = current_database())`;

test('a replaced photo stays in storage until the sweep resumes', async () => {
  const { id } = await addVehicle();
  const { remoteKey } = await api.vehicles.upload(id, exterior(0), await anyPhoto(640, 480));

  await withSweepPaused(db, async () => {
    await api.vehicles.upload(id, exterior(0), await anyPhoto(800, 600));
    await sweepBundles(server.services);
    expect(await keysIn(storage)).toContain(remoteKey);
  });

  await sweepBundles(server.services);
  expect(await keysIn(storage)).not.toContain(remoteKey);
});

test('a backup fails if its lock was lost', async () => {
  const terminateLockHolder = () =>
    server.sql(`select pg_terminate_backend(pid, 60000) from ${ADVISORY_LOCKS}`);
  await expect(withSweepPaused(db, terminateLockHolder)).rejects.toThrow('PostgreSQL was lost');
});

test("pause-sweep exits with its program's exit code", async () => {
  const { DATABASE_URL, MEDIA_DIR } = settings;
  const admin = startEntry('admin', { DATABASE_URL, MEDIA_DIR }, ['pause-sweep', 'sh', '-c', 'exit 7']);
  expect(await admin.exited).toBe(7);
});
