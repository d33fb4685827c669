import { once } from 'node:events';
import { request } from 'node:http';
import { until } from '@lotlap/dev/client';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { sweepBundles } from '../../server/src/media/bundles.ts';
import { openCluster } from '../support/cluster.ts';
import { anyJpeg, exterior, formOf } from '../support/photos.ts';
import { orphanFiles } from '../support/storage.ts';

const cluster = await openCluster();
afterAll(cluster.stop);
let server = await cluster.startApi();
const { call, token, email, addVehicle } = await cluster.addDealer();

beforeEach(async () => {
  if (!server.isRunning()) server = await cluster.startApi();
});

const countFrames = async (vehicleId) =>
  (await cluster.sql('select from frames where vehicle_id = $1', [vehicleId])).length;

/** Sends SIGTERM and waits until the API refuses new requests. */
async function beginShutdown() {
  process.kill(server.pid, 'SIGTERM');
  await until(async () => {
    const response = await fetch(`${server.url}/health`).catch(() => null);
    return !response?.ok;
  });
}

/** Sends the first 500 bytes of an upload. The returned function sends the rest and returns the status code. */
async function startPartialUpload(vehicleId) {
  const form = new Response(formOf({ ...exterior(0), file: await anyJpeg() }));
  const body = Buffer.from(await form.arrayBuffer());
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': form.headers.get('content-type'),
    expect: '100-continue',
  };
  const upload = request(`${server.url}/vehicles/${vehicleId}/frames`, { method: 'POST', headers });
  upload.on('error', () => {});
  await once(upload, 'continue');
  upload.write(body.subarray(0, 500));
  return async () => {
    const [response] = await once(upload.end(body.subarray(500)), 'response');
    return response.resume().statusCode;
  };
}

test('on SIGTERM the API sends a sign-in mail that it has already acknowledged', async () => {
  const mailCount = cluster.mailbox.codesFor(email).length;
  await cluster.withLock('lock table sign_in_codes', async () => {
    expect((await call('POST', '/auth/code', { email })).status).toBe(204);
    await beginShutdown();
    expect(cluster.mailbox.codesFor(email)).toHaveLength(mailCount);
  });

  expect(await server.exited).toBe(0);
  expect(cluster.mailbox.codesFor(email)).toHaveLength(mailCount + 1);
});

test('on SIGTERM the API finishes an upload in progress', async () => {
  const { id } = await addVehicle();
  const finishUpload = await startPartialUpload(id);
  await beginShutdown();

  expect(await finishUpload()).toBe(201);
  expect(await server.exited).toBe(0);
  expect(await countFrames(id)).toBe(1);
});

test('after SIGKILL a partly received upload is not recorded', async () => {
  const { id } = await addVehicle();
  await startPartialUpload(id);
  await server.stop('SIGKILL');

  expect(await countFrames(id)).toBe(0);
});

test('after SIGKILL between storing and recording an upload, it is unacknowledged and its file is removed', async () => {
  const { id } = await addVehicle();
  const form = formOf({ ...exterior(0), file: await anyJpeg() });
  await cluster.withVehicleLocked(id, async () => {
    const outcome = call('POST', `/vehicles/${id}/frames`, form).catch((error) => error);
    await until(async () => (await orphanFiles(cluster.services)).some((key) => key.endsWith('/original')));
    await server.stop('SIGKILL');
    expect(await outcome).toBeInstanceOf(Error);
  });

  await cluster.sql(`update bundles set check_at = check_at - interval '1 minute'`);
  await sweepBundles(cluster.services);
  expect(await countFrames(id)).toBe(0);
  expect(await orphanFiles(cluster.services)).toEqual([]);
});
