import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_PHOTO_BYTES } from '@lotlap/domain';
import { expect, test } from 'vitest';
import { sweepBundles } from '../../server/src/media/bundles.ts';
import { anyJpeg, exterior, formOf } from '../support/photos.ts';
import { newCar } from '../support/seed.ts';
import { orphanFiles, watchWrites } from '../support/storage.ts';
import { useServer } from '../support/use-server.ts';

const writes = watchWrites();
const server = await useServer({ worker: false, handIn: writes.handIn, settings: { LOG_LEVEL: 'silent' } });
const { api, call, token, addVehicle } = await server.addDealer();

const post = (id, parts) => call('POST', `/vehicles/${id}/frames`, formOf(parts));
const storedPhotos = async (id) =>
  Promise.all(
    (await api.vehicles.get(id)).frames.map(
      async ({ remoteKey }) => (await call('GET', `/media/${remoteKey}`)).bytes,
    ),
  );

async function expectNoStrays() {
  await sweepBundles(server.services);
  expect(await orphanFiles(server.services)).toEqual([]);
}

test('the four fields are enough, in any order, and a repeat changes nothing', async () => {
  const { id } = await addVehicle();
  const file = await anyJpeg();
  const first = await post(id, { file, headingDeg: 0, index: 0, kind: 'exterior' });
  expect(first).toMatchObject({ status: 201, body: { remoteKey: expect.any(String) } });
  expect((await post(id, { ...exterior(0), file })).body).toEqual(first.body);
  expect(await storedPhotos(id)).toEqual([file]);
  await expectNoStrays();
});

test('a slow first photo and its replay never overwrite a retake', async () => {
  const { id } = await addVehicle();
  const [first, retake] = [await anyJpeg(), await anyJpeg()].map((file) => ({
    ...exterior(0),
    captureId: randomUUID(),
    file,
  }));

  const held = writes.holdNext(/original/);
  const slow = post(id, first);
  const release = await held;
  await post(id, retake);
  release();
  expect((await slow).status).toBe(201);
  for (const replay of [retake, first]) expect((await post(id, replay)).status).toBe(201);

  expect(await storedPhotos(id)).toEqual([retake.file]);
  await expectNoStrays();
});

test('a phone whose clock is a day ahead does not shut out later retakes', async () => {
  const { id } = await addVehicle();
  await post(id, {
    ...exterior(0),
    capturedAt: new Date(Date.now() + 86_400_000).toISOString(),
    file: await anyJpeg(),
  });
  expect(Date.parse((await api.vehicles.get(id)).frames[0].capturedAt)).toBeLessThan(Date.now() + 6 * 60_000);
});

test('a capturedAt that PostgreSQL cannot store is clamped to 1970', async () => {
  const { id } = await addVehicle();
  await post(id, { ...exterior(0), capturedAt: '0000-01-01T00:00:00Z', file: await anyJpeg() });
  expect((await api.vehicles.get(id)).frames).toMatchObject([{ capturedAt: '1970-01-01T00:00:00.000Z' }]);
});

async function hugePicture() {
  const jpeg = await anyJpeg();
  const sizeAt = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  return jpeg.fill(0x70, sizeAt, sizeAt + 4);
}

test.each([
  [
    'a cut-off photo',
    async () => ({ file: (await anyJpeg(1600, 1200)).subarray(0, 4000) }),
    422,
    /cut off|incomplete|damaged/i,
  ],
  ['something that is not a picture', async () => ({ file: 'stock,vin\n' }), 422, /picture|photo|image/i],
  ['an empty file', async () => ({ file: '' }), 422, /empty|picture|photo|image/i],
  ['too many pixels', async () => ({ file: await hugePicture() }), 413, /pixels/],
  ['one byte too many', async () => ({ file: Buffer.alloc(MAX_PHOTO_BYTES + 1) }), 413, /larger than 60 MB/],
  [
    'far too many bytes',
    async () => ({ file: Buffer.alloc(MAX_PHOTO_BYTES * 1.1) }),
    413,
    /larger than 60 MB/,
  ],
  ['an index out of range', async () => ({ index: 36 }), 400, /from 0 to 35/],
  ['a blank index', async () => ({ index: '' }), 400, /index/],
  ['an unknown kind', async () => ({ kind: 'roof' }), 400, /kind must be/],
  ['a panorama that is not 2:1', async () => ({ kind: 'panorama' }), 422, /2:1/],
])('%s is refused with its cause, and the earlier photo stays', async (_, change, status, message) => {
  const { id } = await addVehicle();
  const file = await anyJpeg();
  await post(id, { ...exterior(0), file });
  expect(await post(id, { ...exterior(0), file: await anyJpeg(), ...(await change()) })).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
  expect(await storedPhotos(id)).toEqual([file]);
  await expectNoStrays();
});

test('an upload that breaks off is not recorded', async () => {
  const { id } = await addVehicle();
  const whole = new Response(formOf({ ...exterior(0), file: await anyJpeg(1600, 1200) }));
  const body = Buffer.from(await whole.arrayBuffer());
  const headers = { authorization: `Bearer ${token}`, 'content-type': whole.headers.get('content-type') };
  const url = `${server.url}/vehicles/${id}/frames`;

  const dropped = request(url, { method: 'POST', headers: { ...headers, 'content-length': body.length } });
  dropped.write(body.subarray(0, -100), () => dropped.destroy());
  await once(dropped, 'error');

  const short = await fetch(url, { method: 'POST', headers, body: body.subarray(0, -100) });
  expect([short.status, (await short.json()).message]).toEqual([
    400,
    expect.stringContaining('did not arrive whole'),
  ]);
  expect(await storedPhotos(id)).toEqual([]);
  await expectNoStrays();
});

test('a full disk gives a 503, and the retry succeeds', async () => {
  const { id } = await addVehicle();
  const upload = { ...exterior(0), captureId: randomUUID(), file: await anyJpeg() };
  writes.onPut(() => Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })));
  expect(await post(id, upload)).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('full') },
  });
  writes.onPut();
  expect((await post(id, upload)).status).toBe(201);
  expect(await storedPhotos(id)).toEqual([upload.file]);
});

test('frames that arrive together always complete the lap', async () => {
  const file = await anyJpeg();
  for (let round = 0; round < 8; round++) {
    const { id } = await addVehicle();
    await Promise.all(Array.from({ length: 36 }, (_, index) => post(id, { ...exterior(index), file })));
    expect(await api.vehicles.get(id)).toMatchObject({ status: 'captured', photoCount: 36 });
  }
});

test('a frame from a lap with another number of angles is refused, even in mid-upload', async () => {
  const { id } = await addVehicle();
  const { id: hotspotId } = await api.hotspots.add(id, {
    target: 'exterior',
    frameIndex: 18,
    x: 0.5,
    y: 0.5,
    type: 'feature',
    title: 'Badge',
  });
  await post(id, { ...exterior(0), angleCount: 36, file: await anyJpeg() });

  const held = writes.holdNext(/original/);
  const late = post(id, { ...exterior(1), angleCount: 36, file: await anyJpeg() });
  const release = await held;
  await api.vehicles.update(id, { angleCount: 24 });
  release();

  expect(await late).toMatchObject({ status: 409, body: { code: 'lap_changed' } });
  expect(await api.vehicles.get(id)).toMatchObject({
    frames: [],
    hotspots: [{ id: hotspotId, frameIndex: 12 }],
  });
});

test('an upload that a deletion overtakes leaves nothing behind', async () => {
  const { id } = await addVehicle();
  const held = writes.holdNext(/original/);
  const late = post(id, { ...exterior(0), file: await anyJpeg() });
  const release = await held;
  await api.vehicles.remove(id);
  await sweepBundles(server.services);
  release();
  expect((await late).status).toBe(404);
  await expectNoStrays();
});

test.each([
  [{ stockNo: 'x'.repeat(41) }, 400, /at most 40/],
  [{ make: 'Fo\0rd' }, 400, /cannot be stored/],
  [{ mileage: '12.5' }, 400, /whole number/],
  [{ trim: 'x'.repeat(100_000) }, 413, /64 KB/],
])('a vehicle past a limit is refused (%#)', async (fields, status, message) => {
  expect(await call('POST', '/vehicles', newCar(fields))).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
});
