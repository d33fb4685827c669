import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { until, untilProcessed } from '@lotlap/dev/client';
import { sampleLap } from '@lotlap/dev/sample/index';
import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';
import { StorageUnavailable } from '../../server/src/storage/storage.ts';
import { anyPhoto, exterior } from '../support/photos.ts';
import { ROOT } from '../support/prepared.ts';
import { orphanFiles, watchWrites } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

const writes = watchWrites();
const server = await useServer({ handIn: writes.handIn });
const { api, addSampleVehicle, addVehicle } = await server.addDealer();

afterEach(() => writes.onPut());

const AS_SHOT = { backgroundMode: 'original', aligned: false };
const download = async (url) => (await server.call('GET', url)).bytes;
const untilNoOrphans = () => until(async () => (await orphanFiles(server.services)).length === 0);

async function cornerOf(url) {
  return [
    ...(await sharp(await download(url))
      .extract({ left: 2, top: 2, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ];
}

test('a job that a retake overtakes never becomes current, and the retake is judged and processed', async () => {
  const { id } = await addSampleVehicle('captured');
  const held = writes.holdNext(/size\.json/);
  await api.vehicles.saveSpin(id, AS_SHOT);
  const release = await held;

  const green = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#00c000' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  await api.vehicles.upload(id, exterior(5), new Blob([green]));
  release();

  const { status, spin, frames } = await untilProcessed(api, id);
  expect(status).toBe('ready');
  const [red, seen] = await cornerOf(spin.pictures.frames[5].url);
  expect(seen - red).toBeGreaterThan(100);
  expect(frames.filter(({ fault }) => fault)).toMatchObject([{ index: 5, fault: 'no_car' }]);
  for (const url of [spin.pictures.frames[5].url, frames[5].previewUrl])
    expect((await sharp(await download(url)).metadata()).exif).toBeUndefined();
  await untilNoOrphans();
});

test('a newer Save wins, and its background and crop outlive the library and a retake', async () => {
  const { id } = await addSampleVehicle('captured');
  const blue = await sharp({ create: { width: 900, height: 900, channels: 3, background: '#2040c0' } })
    .png()
    .toBuffer();
  const background = await api.backgrounds.add('Blue', new Blob([blue]));
  const settings = { backgroundMode: 'custom', backgroundId: background.id, aligned: true };
  const preview = await api.vehicles.previewSpin(id, settings);
  const previewed = await cornerOf(preview.frames[3].url);

  const held = writes.holdNext(/master/);
  await api.vehicles.saveSpin(id, AS_SHOT);
  const release = await held;
  await api.vehicles.saveSpin(id, { ...settings, crop: { x: 0, y: 0, width: 0.5, height: 1 } });
  await api.backgrounds.remove(background.id);
  await api.vehicles.upload(id, exterior(3), await openAsBlob(sampleLap[3].path));
  release();

  const { status, spin } = await untilProcessed(api, id);
  expect(status).toBe('ready');
  expect(spin.pictures.width / spin.pictures.height).toBeCloseTo(preview.width / preview.height / 2, 1);
  for (const [red, , seen] of [previewed, await cornerOf(spin.pictures.frames[3].url)])
    expect(seen - red).toBeGreaterThan(100);
});

test('a full disk fails the spin with that cause, leaves the live tour whole, and Save then succeeds', async () => {
  const { id, tourUrl } = await addSampleVehicle('published');
  let written = 0;
  writes.onPut(
    () =>
      ++written > 6 &&
      Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })),
  );
  await api.vehicles.saveSpin(id, AS_SHOT);
  await until(async () => (await server.skipWaits(), (await api.vehicles.get(id)).status === 'failed'));
  expect((await api.vehicles.get(id)).spin.error).toContain('storage is full');
  await expect(api.vehicles.publish(id)).rejects.toMatchObject({ status: 409 });

  await untilNoOrphans();
  const { spin } = (await server.call('GET', `${tourUrl}/manifest.json`)).body;
  for (const { url } of spin.frames) expect((await server.call('GET', url)).status).toBe(200);

  writes.onPut();
  await api.vehicles.saveSpin(id, AS_SHOT);
  expect(await untilProcessed(api, id)).toMatchObject({ status: 'ready', live: true, spin: { error: null } });
});

test('a Save succeeds when storage returns after six attempts', async () => {
  const { id } = await addSampleVehicle('captured');
  writes.onPut(async () => {
    const earlyAttempts = await server.sql(
      `select from graphile_worker.jobs where task_identifier = 'compose_spin' and attempts <= 6`,
    );
    if (earlyAttempts.length > 0) throw new StorageUnavailable('unreachable');
  });
  await api.vehicles.saveSpin(id, AS_SHOT);
  await until(async () => {
    await server.skipWaits();
    return (await api.vehicles.get(id)).status !== 'processing';
  });
  expect((await api.vehicles.get(id)).status).toBe('ready');
});

test('a change of resolution alone keeps the pictures', async () => {
  const { id, spin } = await addSampleVehicle('published');
  const saved = await api.vehicles.saveSpin(id, {
    backgroundMode: 'white',
    aligned: true,
    maxResolution: '16K',
  });
  expect(saved).toMatchObject({ status: 'ready', spin: { zoomLevels: 4, pictures: spin.pictures } });
});

test.each([
  ['processing', /master/, (id) => api.vehicles.saveSpin(id, AS_SHOT)],
  ['an export', /tiles\.json/, (id) => api.renders.start(id, { format: 'tiles', resolution: '16K' })],
  [
    'a panorama',
    /picture\.jpg/,
    async (id) => api.vehicles.upload(id, { kind: 'panorama' }, await anyPhoto(2048, 1024)),
  ],
])('deleting a vehicle in the middle of %s leaves no file and no tour', async (_, file, start) => {
  const { id, tourUrl } = await addSampleVehicle('published');
  const held = writes.holdNext(file);
  await start(id);
  const release = await held;
  await api.vehicles.remove(id);
  release();

  await until(async () => (await server.sql('select from bundles where vehicle_id = $1', [id])).length === 0);
  await untilNoOrphans();
  expect((await download(tourUrl)).toString()).toContain('Tour unavailable');
});

test('an acknowledged HEIC photo is one that the worker can decode', async () => {
  const { id } = await addVehicle();
  const heic = await openAsBlob(join(ROOT, 'imaging/src/intake/quarters-p3.heic'));
  await api.vehicles.upload(id, { kind: 'interior', index: 0, headingDeg: 0 }, heic);

  const frame = await until(async () =>
    (await api.vehicles.get(id)).frames.find(({ previewUrl }) => previewUrl),
  );
  const { format, width, height } = await sharp(await download(frame.previewUrl)).metadata();
  expect({ format, width, height }).toEqual({ format: 'jpeg', width: frame.width, height: frame.height });
});

test('a ready-made 2:1 picture becomes the panorama in place of the frames', async () => {
  const { id } = await addVehicle();
  await api.vehicles.upload(id, { kind: 'interior', index: 0, headingDeg: 0 }, await anyPhoto());
  await api.vehicles.upload(id, { kind: 'panorama' }, await anyPhoto(5000, 2500));
  const { panorama, frames, status } = await untilProcessed(api, id);
  expect({ panorama, frames, status }).toMatchObject({
    panorama: { state: 'ready', widthPx: 5000, band: { topDeg: 90 } },
    frames: [],
    status: 'draft',
  });
  expect((await sharp(await download(panorama.smallUrl)).metadata()).width).toBe(4096);
});
