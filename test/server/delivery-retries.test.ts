import { expect, test } from 'vitest';
import { deliverJob } from '../../server/src/deliveries/deliver.job.ts';
import { reservePort } from '../support/ports.ts';
import { useServer } from '../support/use-server.ts';

// Without a worker, every scheduled job stays in the queue for inspection.
const server = await useServer({ worker: false });

test('a failing delivery is retried after 5 s, then after 30 s, and then no more', async () => {
  const { api, addSampleVehicle } = await server.addDealer();
  await api.targets.add({ kind: 'ftp', host: '127.0.0.1', port: await reservePort() });
  const vehicle = await addSampleVehicle('published');
  const [delivery] = await api.deliveries.list(vehicle.id);

  for (const attempt of [0, 1, 2])
    await deliverJob.run(server.services, { deliveryId: delivery.id, attempt });

  const jobs = await server.sql(`
    select extract(epoch from run_at - created_at)::int as delay
    from graphile_worker.jobs where task_identifier = 'deliver' order by id`);
  expect(jobs.map(({ delay }) => delay)).toEqual([0, 5, 30]);
});
