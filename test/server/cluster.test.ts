import { openAsBlob } from 'node:fs';
import { apiWith, createScriptApi, until, untilProcessed } from '@lotlap/dev/client';
import { sampleLap } from '@lotlap/dev/sample/index';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { openCluster } from '../support/cluster.ts';
import { caller } from '../support/dealers.ts';
import { findTool } from '../support/needs.ts';
import { startS3 } from '../support/real-servers.ts';
import { composedSampleSpin } from '../support/sample-lap.ts';
import { orphanFiles } from '../support/storage.ts';

const weed = findTool('weed');
const s3 = weed && (await startS3(weed));
const cluster = await openCluster(s3 ? { S3_URL: s3.url, MEDIA_DIR: '' } : {});
afterAll(() => cluster.stop().then(() => s3?.stop()));

const servers = await Promise.all([cluster.startApi(), cluster.startAnotherApi()]);
await Promise.all([1, 2, 3].map(() => cluster.startWorker()));
const dealer = await cluster.addDealer();

test('two APIs and three workers make the same tour as one process, and delete all of it', async () => {
  const apis = servers.map(({ url }) => apiWith(createScriptApi(url), dealer.token));
  const { id, publicSlug } = await dealer.addSampleVehicle('captured');
  await Promise.all(
    sampleLap
      .slice(0, 6)
      .map(async ({ index, path, sensor }) =>
        apis[index % 2].vehicles.upload(id, { kind: 'exterior', index, ...sensor }, await openAsBlob(path)),
      ),
  );
  await apis[1].vehicles.saveSpin(id, { backgroundMode: 'white', aligned: true });
  expect((await untilProcessed(apis[0], id)).status).toBe('ready');
  await apis[1].vehicles.publish(id);

  const fromEach = (path) => Promise.all(servers.map(({ url }) => caller(url)('GET', path)));
  const [manifest, twin] = (await fromEach(`/tours/${publicSlug}/manifest.json`)).map(({ body }) => body);
  expect(twin).toEqual(manifest);

  const picture = new URL(manifest.spin.frames[3].url).pathname;
  const pixels = (source) => sharp(source).resize(200).raw().toBuffer();
  const expected = await pixels(`${await composedSampleSpin()}/large-3.jpg`);
  for (const { bytes } of await fromEach(picture)) {
    const error =
      (await pixels(bytes)).reduce((sum, value, at) => sum + Math.abs(value - expected[at]), 0) /
      expected.length;
    expect(error).toBeLessThan(0.5);
  }

  await apis[0].vehicles.remove(id);
  expect((await fromEach(picture)).map(({ status }) => status)).toEqual([404, 404]);
  await until(async () => (await orphanFiles(cluster.services)).length === 0);
});

test('sign-in limits hold across both APIs', async () => {
  const statuses = [];
  for (let at = 0; at < 7; at++)
    statuses.push((await caller(servers[at % 2].url)('POST', '/auth/code', { email: dealer.email })).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429]);
});
