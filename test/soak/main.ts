import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { until } from '@lotlap/dev/client';
import { sampleLap } from '@lotlap/dev/sample/index';
import { headingOf } from '@lotlap/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { openCluster } from '../support/cluster.ts';
import { paintModels } from '../support/paint-models.ts';
import { newCar } from '../support/seed.ts';
import { keysIn } from '../support/storage.ts';
import { startChaos } from './chaos.ts';

/* Takes cars through their whole life while processes are killed and connections cut. */

const { values } = parseArgs({ options: { cars: { type: 'string', default: '30' } } });
const CARS = Number(values.cars);
const ANGLES = 24;
const STEP_LIMIT_MS = 10 * 60_000;

const photos = await Promise.all(sampleLap.map(({ path }) => sharp(path).resize(640).jpeg().toBuffer()));
const cluster = await openCluster({ MODELS_DIR: await paintModels() });
const chaos = await startChaos(cluster);
const { api, call } = await cluster.addDealer();
const filesAtStart = await keysIn(cluster.services.storage);
const tally = { photos: 0, shopperPictures: 0, failedSaves: 0, failedExports: 0 };

const isPassing = (error: { kind?: string; message?: string }) =>
  /offline|server/.test(error.kind ?? '') || /fetch failed|terminated/.test(error.message ?? '');

/** Repeats a call, as a phone would, while the server is away. */
const persist = async <Result>(work: () => Promise<Result>) =>
  (
    await until(
      () =>
        work().then(
          (result) => ({ result }),
          (error) => (isPassing(error) ? null : Promise.reject(error)),
        ),
      STEP_LIMIT_MS,
    )
  ).result;

const get = (url: string) =>
  until(() => persist(() => call('GET', url)).then((reply) => reply.status < 500 && reply), STEP_LIMIT_MS);

async function shop(tourUrl: string, open: { now: boolean }) {
  while (open.now) {
    const manifest = await get(`${tourUrl}/manifest.json`);
    assert.equal(manifest.status, 200, 'A live tour went dark');
    for (const { url } of manifest.body.spin.frames)
      assert.equal((await get(url)).status, 200, 'A live tour lacks a picture');
    tally.shopperPictures += ANGLES;
    await sleep(500);
  }
}

async function save(
  id: string,
  backgroundMode: 'white' | 'original',
  meanwhile?: () => Promise<unknown>,
): Promise<void> {
  await persist(() => api.vehicles.saveSpin(id, { backgroundMode, aligned: true }));
  await meanwhile?.();
  const status = await until(
    () => persist(() => api.vehicles.get(id)).then(({ status }) => status !== 'processing' && status),
    STEP_LIMIT_MS,
  );
  if (status === 'ready') return;
  assert(++tally.failedSaves <= CARS, 'Saves keep failing');
  return save(id, backgroundMode);
}

async function live(number: number) {
  const car = newCar({ id: randomUUID(), angleCount: ANGLES });
  const { id, tourUrl } = await persist(() => api.vehicles.create(car));

  const acknowledged: Buffer[] = [];
  async function shoot(index: number) {
    const captureId = randomUUID();
    // A JPEG may carry bytes after its end, which makes each photo one of a kind.
    const photo = Buffer.concat([photos[Math.floor(index * 1.5)]!, Buffer.from(captureId)]);
    await persist(() =>
      api.vehicles.upload(
        id,
        { kind: 'exterior', index, headingDeg: headingOf(index, ANGLES), captureId },
        new Blob([photo]),
      ),
    );
    acknowledged[index] = photo;
    tally.photos++;
  }

  for (let index = 0; index < ANGLES; index++) await shoot(index);
  await save(id, 'white');
  await persist(() => api.vehicles.publish(id));

  async function edit() {
    await save(id, 'original', () => shoot(randomInt(ANGLES)));
    await persist(() => api.vehicles.publish(id));
    const job = await persist(() => api.renders.start(id, { format: number % 3 === 0 ? 'gif' : 'tiles' }));
    const state = await until(
      () => persist(() => api.renders.get(job.id)).then(({ state }) => /done|failed/.test(state) && state),
      STEP_LIMIT_MS,
    );
    if (state === 'failed') tally.failedExports++;
    else assert.equal((await get(`/renders/${job.id}/file`)).status, 200);
  }
  const open = { now: true };
  await Promise.all([shop(tourUrl, open), edit().finally(() => (open.now = false))]);

  const { frames } = await persist(() => api.vehicles.get(id));
  for (const [index, photo] of acknowledged.entries())
    assert(photo.equals((await get(`/media/${frames[index]!.remoteKey}`)).bytes), 'A photo was lost');

  await persist(() =>
    api.vehicles.remove(id).catch((error) => (error.kind === 'missing' ? null : Promise.reject(error))),
  );
  assert.equal((await get(tourUrl)).status, 404);
  console.log(`Car ${number + 1} of ${CARS} is through`);
}

try {
  chaos.begin();
  const limit = pLimit(3);
  await Promise.all(Array.from({ length: CARS }, (_, number) => limit(live, number)));
  await chaos.calm();
  await until(async () =>
    (await keysIn(cluster.services.storage)).every((key) => filesAtStart.includes(key)),
  );
  await until(async () => (await cluster.sql('select from graphile_worker.jobs')).length === 0);
  console.log('No photo was lost, no job stuck, no file left and no picture missing.', {
    ...tally,
    ...chaos.tally,
  });
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
await chaos.calm();
await cluster.stop();
process.exit();
