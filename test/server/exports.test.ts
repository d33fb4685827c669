import { until, untilProcessed } from '@lotlap/dev/client';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findTool } from '../support/needs.ts';
import { keysIn, watchWrites } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

const writes = watchWrites();
const server = await useServer({ handIn: writes.handIn });
const { api, call, addSampleVehicle } = await server.addDealer();
const vehicle = await addSampleVehicle();

const untilEnded = (job) =>
  until(async () => {
    const latest = await api.renders.get(job.id);
    return /done|failed/.test(latest.state) && latest;
  });
const measure = async (url) =>
  sharp((await server.call('GET', url)).bytes, { limitInputPixels: false }).metadata();
const fill = (template, values) => template.replace(/\{(\w+)\}/g, (_, name) => values[name]);

test('acceptance check 7: a GIF goes queued, running, done, and is at most 720 px wide', async () => {
  const held = writes.holdNext(/spin\.gif/);
  const [job, twin] = await Promise.all([
    api.renders.start(vehicle.id, { format: 'gif' }),
    api.renders.start(vehicle.id, { format: 'gif', resolution: '4K' }),
  ]);
  expect([job.state, twin.state]).toContain('queued');
  expect(twin.id).toBe(job.id);

  const release = await held;
  expect((await api.renders.get(job.id)).state).toBe('running');
  expect((await call('GET', `/renders/${job.id}/file`)).status).toBe(409);
  release();

  const done = await untilEnded(job);
  expect(done.state).toBe('done');
  const { width, pages, delay } = await measure(done.fileUrl);
  expect(width).toBeLessThanOrEqual(720);
  expect([pages, delay.reduce((sum, ms) => sum + ms)]).toEqual([36, 6000]);
  expect(done.bytes).toBeLessThan(5_000_000);
});

test('acceptance check 8: 16K tiles have four levels, and the last tile and the whole frame can be fetched', async () => {
  const job = await untilEnded(await api.renders.start(vehicle.id, { format: 'tiles', resolution: '16K' }));
  const { levels } = (await call('GET', `/renders/${job.id}/file`)).body.spin;
  expect(levels.map(({ width }) => width)).toEqual([2048, 4096, 8192, 16384]);

  for (const { tileUrl, columns, rows, height, tileSize } of levels) {
    const last = fill(tileUrl, { frame: 35, column: columns - 1, row: rows - 1 });
    expect(await measure(last)).toMatchObject({ width: tileSize, height: height - (rows - 1) * tileSize });
  }
  expect(await measure(fill(levels[3].frameUrl, { frame: 35 }))).toMatchObject({
    width: 16384,
    height: levels[3].height,
  });
});

/** Requests one tile from each of the first `count` frames, and returns the status codes. */
async function requestTiles(tileUrl, count) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, frame) =>
      server.call('GET', fill(tileUrl, { frame, column: 1, row: 1 })),
    ),
  );
  return replies.map(({ status }) => status);
}

async function getWidestTileUrl(vehicleId) {
  const job = await untilEnded(await api.renders.start(vehicleId, { format: 'tiles', resolution: '16K' }));
  return (await call('GET', `/renders/${job.id}/file`)).body.spin.levels[3].tileUrl;
}

test('cutting tiles writes nothing to storage', async () => {
  const tileUrl = await getWidestTileUrl(vehicle.id);
  const storedKeys = await keysIn(server.services.storage);

  expect(await requestTiles(tileUrl, 10)).toEqual(Array(10).fill(200));
  expect(await keysIn(server.services.storage)).toEqual(storedKeys);
});

test('a JSON call is answered while more tile requests wait than there are database connections', async () => {
  const tileUrl = await getWidestTileUrl((await addSampleVehicle()).id);
  const { storage } = server.services;
  const { read } = storage;
  let resumeReads;
  const readsResumed = new Promise((resolve) => (resumeReads = resolve));
  const pausedRead = vi
    .spyOn(storage, 'read')
    .mockImplementation((key) => readsResumed.then(() => read(key)));
  onTestFinished(() => pausedRead.mockRestore());

  const tileStatuses = requestTiles(tileUrl, 30);
  await until(() => pausedRead.mock.calls.length > 0);
  const reply = await call('GET', '/vehicles').finally(resumeReads);

  expect(reply.status).toBe(200);
  expect(await tileStatuses).toEqual(Array(30).fill(200));
});

test('without ffmpeg only the video fails, with that cause, and the status stays', async () => {
  server.services.settings.FFMPEG_PATH = 'no-such-ffmpeg';
  const job = await untilEnded(await api.renders.start(vehicle.id, { format: 'mp4' }));
  server.services.settings.FFMPEG_PATH = undefined;
  expect(job).toMatchObject({ state: 'failed', error: expect.stringContaining('needs ffmpeg') });
  expect((await api.vehicles.get(vehicle.id)).status).toBe('ready');
});

test.skipIf(!findTool('ffmpeg'))(
  "a video holds up no other dealer's spin, and is served in ranges",
  async () => {
    const held = writes.holdNext(/spin\.mp4/);
    const job = await api.renders.start(vehicle.id, { format: 'mp4' });

    const other = await server.addDealer();
    const { id } = await other.addSampleVehicle('captured');
    await other.api.vehicles.saveSpin(id, { backgroundMode: 'original', aligned: false });
    expect((await untilProcessed(other.api, id)).status).toBe('ready');
    expect((await api.renders.get(job.id)).state).toBe('running');

    (await held)();
    const { fileUrl, bytes } = await untilEnded(job);
    const part = await fetch(fileUrl, { headers: { range: 'bytes=4-7' } });
    expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([
      206,
      `bytes 4-7/${bytes}`,
      'ftyp',
    ]);
    expect((await server.call('GET', fileUrl)).bytes).toHaveLength(bytes);
  },
);
