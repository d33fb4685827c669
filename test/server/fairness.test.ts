import { until } from '@lotlap/dev/client';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { anyPhoto, exterior } from '../support/photos.ts';
import { watchWrites } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

const writes = watchWrites();
const server = await useServer({ worker: false, handIn: writes.handIn });
const dealerA = await server.addDealer({ name: 'A' });
const dealerB = await server.addDealer({ name: 'B' });

afterEach(async () => {
  await server.sql('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
  await server.sql('delete from job_priorities');
});

async function uploadFrames({ api, addVehicle }, count) {
  const { id } = await addVehicle();
  for (let index = 0; index < count; index++)
    await api.vehicles.upload(id, exterior(index), await anyPhoto());
}

/** Queues one job in the compose lane for each of `count` new vehicles. */
async function uploadPanoramas({ api, addVehicle }, count) {
  for (let index = 0; index < count; index++)
    await api.vehicles.upload((await addVehicle()).id, { kind: 'panorama' }, await anyPhoto(1024, 512));
}

test("a dealership's cut-outs alternate with another's backlog", async () => {
  await uploadFrames(dealerA, 8);
  await uploadFrames(dealerB, 3);

  const queue = await server.sql(`
    select dealerships.name from graphile_worker.jobs
    join job_priorities on job_id = jobs.id join dealerships on dealerships.id = dealership_id
    where task_identifier = 'analyse_frame' order by jobs.priority, run_at`);
  expect(queue.map(({ name }) => name).join('')).toBe('ABABABAAAAA');
});

test('a dealership that arrives in the middle of a backlog takes turns with it', async () => {
  await uploadPanoramas(dealerA, 7);

  let order = '';
  writes.onPut(async (key) => {
    if (!key.endsWith('/picture.jpg')) return;
    const [{ name }] = await server.sql(
      'select name from bundles join dealerships on dealerships.id = dealership_id where bundles.id = $1',
      [key.split('/')[0]],
    );
    order += name;
    if (order === 'AAA') await uploadPanoramas(dealerB, 3);
  });
  onTestFinished(() => writes.onPut());
  const worker = await server.startWorker();
  await until(() => order.length === 10).finally(worker.stop);

  expect(order).toBe('AAABABABAA');
});

test('a finished job leaves no priority behind', async () => {
  await uploadPanoramas(dealerA, 1);
  const worker = await server.startWorker();
  await until(async () => (await server.sql('select from graphile_worker.jobs')).length === 0).finally(
    worker.stop,
  );

  expect(await server.sql('select from job_priorities')).toEqual([]);
});

test('an upload is accepted when its dealership has reached the highest priority value', async () => {
  await uploadFrames(dealerA, 1);
  await server.sql('update job_priorities set priority = 32767');
  await uploadFrames(dealerA, 1);

  expect(await server.sql('select priority from job_priorities')).toEqual([
    { priority: 32_767 },
    { priority: 32_767 },
  ]);
});
