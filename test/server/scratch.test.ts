import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { until } from '@lotlap/dev/client';
import { startApi } from '@lotlap/server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { buildApi } from '../../server/src/http/api.ts';
import { useServer } from '../support/use-server.ts';

const { services, addDealer } = await useServer({ worker: false });
const { token, addVehicle } = await addDealer();

let tempDirectory;
beforeEach(async () => {
  tempDirectory = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
  vi.stubEnv('TMPDIR', tempDirectory);
  return async () => {
    vi.unstubAllEnvs();
    await rm(tempDirectory, { recursive: true });
  };
});

test('an upload whose client disconnects before its body is read fails and leaves no scratch directory', async () => {
  const app = await buildApi(services);
  let failure;
  let clientClosed = false;
  app.addHook('preHandler', () => until(() => clientClosed));
  app.addHook('onError', async (_request, _reply, error) => void (failure = error));
  app.server.on('connection', (socket) => socket.on('close', () => (clientClosed = true)));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const upload = request(`${url}/vehicles/${(await addVehicle()).id}/frames`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  await once(upload.destroy(), 'error');

  expect((await until(() => failure)).message).toContain('did not arrive whole');
  expect(await readdir(tempDirectory)).toEqual([]);
});

test('an API without workers removes abandoned scratch directories and keeps recent ones', async () => {
  const names = ['lotlap-scratch-abandoned', 'lotlap-scratch-recent'];
  for (const name of names) await mkdir(join(tempDirectory, name));
  await utimes(join(tempDirectory, names[0]), 0, 0);

  const api = await startApi({ ...services, settings: { ...services.settings, PORT: 0 } });
  await api.stop();

  expect(await readdir(tempDirectory)).toEqual([names[1]]);
});
