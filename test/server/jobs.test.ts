import { openAsBlob } from 'node:fs';
import { until } from '@lotlap/dev/client';
import { sampleLap } from '@lotlap/dev/sample/index';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { deliverJob } from '../../server/src/deliveries/deliver.job.ts';
import { analyseFrameJob } from '../../server/src/frames/analyse.job.ts';
import { attempt } from '../../server/src/jobs/attempts.ts';
import { paintModels } from '../support/paint-models.ts';
import { anyPhoto, exterior } from '../support/photos.ts';
import { reservePort } from '../support/ports.ts';
import { watchWrites } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

// Without a worker, every job stays in the queue for inspection.
const writes = watchWrites();
const server = await useServer({
  worker: false,
  handIn: writes.handIn,
  settings: { MODELS_DIR: await paintModels() },
});
const { api, addVehicle, addSampleVehicle } = await server.addDealer();
const closedEndpoint = { host: '127.0.0.1', port: await reservePort() };

afterEach(async () => {
  await server.sql('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
  await server.sql('delete from delivery_targets');
});

const listJobs = (name) =>
  server.sql(
    `select extract(epoch from run_at - created_at)::int as "delaySeconds"
     from graphile_worker.jobs where task_identifier = $1 order by id`,
    [name],
  );

async function queueDelivery() {
  await api.targets.add({ kind: 'ftp', ...closedEndpoint });
  const vehicle = await addSampleVehicle('published');
  return (await api.deliveries.list(vehicle.id))[0];
}

test('a failing delivery is retried after 5 s, then after 30 s, and then no more', async () => {
  const { id: deliveryId } = await queueDelivery();
  for (const attemptIndex of [0, 1, 2])
    await deliverJob.run(server.services, { deliveryId, attempt: attemptIndex });

  expect((await listJobs('deliver')).map(({ delaySeconds }) => delaySeconds)).toEqual([0, 5, 30]);
});

test('the late cut-out of a replaced photo does not queue the spin a second time', async () => {
  const { id } = await addSampleVehicle();
  async function retakeAndAnalyse(sampleIndex) {
    const { remoteKey } = await api.vehicles.upload(
      id,
      exterior(0),
      await openAsBlob(sampleLap[sampleIndex].path),
    );
    await attempt(server.services, analyseFrameJob, { photoBundle: remoteKey.split('/')[0] }, 1);
  }

  const held = writes.holdNext(/cutout/);
  const lateAnalysis = retakeAndAnalyse(1);
  const release = await held;
  await retakeAndAnalyse(0);
  release();
  await lateAnalysis;

  expect(await listJobs('compose_spin')).toHaveLength(1);
});

test('a cut-out whose vehicle is deleted meanwhile logs no warning', async () => {
  const { id } = await addVehicle();
  const { remoteKey } = await api.vehicles.upload(id, exterior(0), await anyPhoto());
  const log = { warn: vi.fn() };

  const held = writes.holdNext(/cutout/);
  const analysis = attempt(
    { ...server.services, log },
    analyseFrameJob,
    { photoBundle: remoteKey.split('/')[0] },
    1,
  );
  const release = await held;
  await api.vehicles.remove(id);
  release();
  await analysis;

  expect(log.warn).not.toHaveBeenCalled();
});

describe('after its last allowed start ends in a crash', () => {
  const error = expect.stringContaining('stopped each time');

  async function runExhaustedJobs() {
    await server.sql(
      'select graphile_worker.reschedule_jobs(array_agg(id), attempts => 6) from graphile_worker.jobs',
    );
    const worker = await server.startWorker();
    await until(async () => (await server.sql('select from graphile_worker.jobs')).length === 0).finally(
      worker.stop,
    );
  }

  test('an export is marked failed', async () => {
    const { id } = await api.renders.start((await addVehicle()).id, { format: 'pdf' });
    await runExhaustedJobs();
    expect(await api.renders.get(id)).toMatchObject({ state: 'failed', error });
  });

  test('an interior is marked failed', async () => {
    const { id } = await addVehicle();
    await api.vehicles.upload(id, { kind: 'panorama' }, await anyPhoto(1024, 512));
    await runExhaustedJobs();
    expect((await api.vehicles.get(id)).panorama).toMatchObject({ state: 'failed', error });
  });

  test("a cut-out marks its vehicle's spin failed", async () => {
    const { id } = await addSampleVehicle();
    await api.vehicles.upload(id, exterior(4), await anyPhoto());
    await runExhaustedJobs();
    expect(await api.vehicles.get(id)).toMatchObject({ status: 'failed', spin: { error } });
  });

  test('a cut-out is reported as failed by its frame and by the preview', async () => {
    const { id } = await addSampleVehicle('captured');
    await api.vehicles.upload(id, exterior(4), await anyPhoto());
    await runExhaustedJobs();
    const { frames } = await api.vehicles.get(id);
    expect(frames.filter(({ analysisFailed }) => analysisFailed)).toMatchObject([{ index: 4 }]);
    await expect(api.vehicles.previewSpin(id, { backgroundMode: 'white', aligned: true })).rejects.toThrow(
      'Photo 5 could not be cut out',
    );
  });

  test('a delivery is marked failed', async () => {
    const { vehicleId } = await queueDelivery();
    await runExhaustedJobs();
    expect(await api.deliveries.list(vehicleId)).toMatchObject([{ state: 'failed', error }]);
  });

  test('a feed pull is recorded as failed', async () => {
    await api.inventory.saveFeed({ ...closedEndpoint, enabled: false });
    await api.inventory.syncFeed();
    await runExhaustedJobs();
    expect(await api.inventory.status()).toMatchObject({
      feed: { syncing: false },
      syncs: [{ ok: false, problem: error }],
    });
  });
});
