import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { until, untilProcessed } from '@lotlap/dev/client';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { openCluster } from '../support/cluster.ts';
import { findTool } from '../support/needs.ts';
import { listDescendants, readProcess } from '../support/process-tree.ts';
import { orphanFiles } from '../support/storage.ts';

const cluster = await openCluster();
afterAll(cluster.stop);
await cluster.startApi();
const { api, call, addSampleVehicle } = await cluster.addDealer();
const { id } = await addSampleVehicle('captured');

const unlockJobs = () =>
  cluster.sql('select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs');

const workers = [];
async function startWorker(settings) {
  const worker = await cluster.startWorker(settings);
  workers.push(worker);
  return worker;
}

afterEach(async () => {
  await Promise.all(workers.splice(0).map((worker) => worker.stop()));
  await unlockJobs();
  await cluster.sql('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
});

/** Sends `signal` to a worker that has started the sample car's spin and not committed it. Returns its exit code. */
async function signalBusyWorker(signal) {
  await api.vehicles.saveSpin(id, { backgroundMode: 'original', aligned: true });
  const worker = await cluster.withVehicleLocked(id, async () => {
    const worker = await startWorker();
    await until(async () => (await api.vehicles.get(id)).spin.progress > 0);
    process.kill(worker.pid, signal);
    return worker;
  });
  return worker.exited;
}

test("another worker finishes a killed worker's job, and its partial files are removed", async () => {
  await signalBusyWorker('SIGKILL');
  expect((await api.vehicles.get(id)).status).toBe('processing');
  expect(await orphanFiles(cluster.services)).not.toEqual([]);
  await cluster.sql(`update bundles set check_at = check_at - interval '1 minute'`);

  await startWorker();
  expect((await untilProcessed(api, id)).status).toBe('ready');
  await until(async () => (await orphanFiles(cluster.services)).length === 0);
});

test('a job that kills every worker ends as failed, with that cause', async () => {
  await signalBusyWorker('SIGKILL');
  await unlockJobs();
  await cluster.sql(
    `select graphile_worker.reschedule_jobs(array_agg(id), attempts => 6) from graphile_worker.jobs`,
  );

  await startWorker();
  expect(await untilProcessed(api, id)).toMatchObject({
    status: 'failed',
    spin: { error: expect.stringContaining('stopped each time') },
  });
});

test('on SIGTERM a worker finishes its job and removes it from the queue', async () => {
  expect(await signalBusyWorker('SIGTERM')).toBe(0);
  expect((await api.vehicles.get(id)).status).toBe('ready');
  expect(await cluster.sql('select from graphile_worker.jobs where locked_by is not null')).toEqual([]);
});

describe.skipIf(process.platform !== 'linux')('a killed worker leaves no child process running', () => {
  /** Returns a script that suspends its parent and then runs `program`, so that the export cannot finish. */
  async function writeSuspendingWrapper(program) {
    const directory = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'wrapper');
    await writeFile(path, `#!/bin/sh\nkill -STOP $PPID\nexec '${program}' "$@"\n`, { mode: 0o755 });
    return path;
  }

  /** Kills a worker once its export has `processCount` processes whose name matches `namePattern`. */
  async function expectChildrenToExit({ format, settings, namePattern, processCount }) {
    const vehicle = await addSampleVehicle();
    const worker = await startWorker(settings);
    await api.renders.start(vehicle.id, { format });
    const children = await until(() => {
      const descendants = listDescendants(worker.pid);
      return descendants.filter(({ name }) => namePattern.test(name)).length >= processCount && descendants;
    });

    await worker.stop('SIGKILL');
    await expect.poll(() => children.filter(({ pid }) => readProcess(pid)), { timeout: 120_000 }).toEqual([]);
  }

  const ffmpeg = findTool('ffmpeg');
  test.skipIf(!ffmpeg)('during a video export', async () => {
    const settings = { FFMPEG_PATH: await writeSuspendingWrapper(ffmpeg) };
    await expectChildrenToExit({ format: 'mp4', settings, namePattern: /ffmpeg/, processCount: 1 });
  });

  test('during a PDF export', async () => {
    const chromium = process.env.CHROMIUM_PATH ?? findTool('chromium');
    const settings = { CHROMIUM_PATH: await writeSuspendingWrapper(chromium) };
    await expectChildrenToExit({ format: 'pdf', settings, namePattern: /chrom/, processCount: 3 });
  });
});

test('when their database connections are cut, the API reconnects and a worker exits', async () => {
  const worker = await startWorker();
  await cluster.sql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
  expect(await worker.exited).toBe(1);
  // A request that takes a connection before the pool has seen it close answers 503.
  const reply = await until(async () => {
    const reply = await call('GET', `/vehicles/${id}`);
    return reply.status !== 503 && reply;
  });
  expect(reply).toMatchObject({ status: 200, body: { id } });
});
