import { once } from 'node:events';
import { request } from 'node:http';
import { until, untilProcessed } from '@lotlap/dev/client';
import { afterAll, expect, test } from 'vitest';
import { openCluster } from '../support/cluster.ts';
import { anyJpeg, exterior, formOf } from '../support/photos.ts';
import { orphanFiles } from '../support/storage.ts';

const cluster = await openCluster();
afterAll(cluster.stop);
let server = await cluster.startApi();
const { api, token, addSampleVehicle, addVehicle } = await cluster.addDealer();
const { id } = await addSampleVehicle('captured');

/** A worker that is part-way through the sample car's spin. */
async function busyWorker(settings) {
  const worker = await cluster.startWorker(settings);
  await api.vehicles.saveSpin(id, { backgroundMode: 'original', aligned: true });
  await until(async () => (await api.vehicles.get(id)).spin.progress > 0);
  return worker;
}

test("another worker finishes a killed worker's job, and its half-made files go", async () => {
  await (await busyWorker()).stop('SIGKILL');
  expect((await api.vehicles.get(id)).status).toBe('processing');
  expect(await orphanFiles(cluster.services)).not.toEqual([]);

  const next = await cluster.startWorker();
  expect((await untilProcessed(api, id)).status).toBe('ready');
  await until(async () => (await cluster.sql('select from graphile_worker.jobs')).length === 0);
  await cluster.sql(`update bundles set check_at = check_at - interval '1 minute'`);
  await until(async () => (await orphanFiles(cluster.services)).length === 0);
  await next.stop();
});

test('a job that kills every worker ends as failed, with that cause', async () => {
  await (await busyWorker()).stop('SIGKILL');
  await cluster.sql(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs`,
  );
  await cluster.sql(
    `select graphile_worker.reschedule_jobs(array_agg(id), attempts => 6) from graphile_worker.jobs`,
  );

  const next = await cluster.startWorker();
  expect(await untilProcessed(api, id)).toMatchObject({
    status: 'failed',
    spin: { error: expect.stringContaining('stopped each time') },
  });
  await next.stop();
});

test('on SIGTERM a worker finishes its job first', async () => {
  expect(await (await busyWorker()).stop('SIGTERM')).toBe(0);
  expect((await api.vehicles.get(id)).status).toBe('ready');
});

test('when their connections are cut, the API carries on and a worker gives way to a new one', async () => {
  const worker = await cluster.startWorker();
  await cluster.sql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
  expect(await worker.exited).toBe(1);
  expect((await api.vehicles.get(id)).id).toBe(id);
});

async function halfSentUpload(vehicleId) {
  const whole = new Response(formOf({ ...exterior(0), file: await anyJpeg() }));
  const body = Buffer.from(await whole.arrayBuffer());
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': whole.headers.get('content-type'),
    expect: '100-continue',
  };
  const upload = request(`${server.url}/vehicles/${vehicleId}/frames`, { method: 'POST', headers }).on(
    'error',
    () => {},
  );
  await once(upload, 'continue');
  upload.write(body.subarray(0, 500));
  return async () => (await once(upload.end(body.subarray(500)), 'response'))[0].resume().statusCode;
}

test('on SIGTERM the API finishes an upload first, and after SIGKILL half an upload is not kept', async () => {
  const [drained, killed] = [await addVehicle(), await addVehicle()];
  const finish = await halfSentUpload(drained.id);
  const exit = server.stop('SIGTERM');
  await until(() =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  expect([await finish(), await exit]).toEqual([201, 0]);

  server = await cluster.startApi();
  await halfSentUpload(killed.id);
  await server.stop('SIGKILL');

  server = await cluster.startApi();
  expect([
    (await api.vehicles.get(drained.id)).photoCount,
    (await api.vehicles.get(killed.id)).photoCount,
  ]).toEqual([1, 0]);
});
