import { randomUUID } from 'node:crypto';
import { apiWith, createScriptApi, signIn, until, untilProcessed, uploadLap } from '@lotlap/dev/client';
import { TEST_LOGINS } from '@lotlap/dev/logins';
import { createMemoryApi } from '@lotlap/dev/memory-api/index';
import { sampleLap } from '@lotlap/dev/sample/index';
import { vehicleDetailSchema } from '@lotlap/domain';
import { describe, expect, test, vi } from 'vitest';
import { anyPhoto, exterior } from '../support/photos.ts';
import { newCar } from '../support/seed.ts';
import { useServer } from '../support/use-server.ts';

async function realServer() {
  const server = await useServer({ worker: false });
  const dealer = await server.addDealer();
  const capturedVehicle = async () => {
    const vehicle = await dealer.addSampleVehicle('captured');
    await server.startWorker();
    return vehicle;
  };
  return {
    name: 'the real server',
    factory: createScriptApi(server.url),
    codesFor: server.mailbox.codesFor,
    email: dealer.email,
    capturedVehicle,
  };
}

function inMemory() {
  async function capturedVehicle(api) {
    const { id } = await api.vehicles.create(newCar({ angleCount: 36 }));
    await uploadLap(
      api,
      id,
      sampleLap.map(({ path }) => path),
    );
    return api.vehicles.get(id);
  }
  return {
    name: 'the in-memory API',
    ...createMemoryApi({ jobMs: 150 }),
    email: TEST_LOGINS[0].email,
    capturedVehicle,
  };
}

const refuses = (call, problem) => expect(call).rejects.toMatchObject(problem);
const scratch = { target: 'exterior', frameIndex: 18, x: 0.5, y: 0.7, type: 'damage', title: 'Scratch' };

describe.each([await realServer(), inMemory()])(
  '$name',
  async ({ factory, codesFor, email, capturedVehicle }) => {
    const { api, user } = await signIn(factory, codesFor, email);

    test('a code works once, and signing out ends the session', async () => {
      const { token } = await signIn(factory, codesFor, email);
      await refuses(apiWith(factory, null).auth.verify(email, codesFor(email).at(-1)), {
        status: 401,
        message: 'Code expired or wrong',
      });

      const onUnauthorised = vi.fn();
      const second = factory({ token: () => token, onUnauthorised, onReachable() {} });
      expect((await second.auth.account()).user).toEqual(user);
      await second.auth.signOut();
      await refuses(second.vehicles.list({}), { kind: 'unauthorised' });
      expect(onUnauthorised).toHaveBeenCalledOnce();
    });

    test('a vehicle is validated, created once, found and deleted for good', async () => {
      await refuses(api.vehicles.create(newCar({ vin: '1HGCM82633A00435' })), {
        kind: 'invalid',
        fields: { vin: 'VIN must be 17 characters' },
      });

      const car = newCar({ id: randomUUID(), stockNo: 'Ab-77' });
      expect(vehicleDetailSchema.parse(await api.vehicles.create(car))).toMatchObject({
        ...car,
        status: 'draft',
        angleCount: 36,
        photoCount: 0,
      });
      await api.vehicles.create(car);
      await refuses(api.vehicles.create(newCar({ stockNo: 'AB-77' })), { status: 409, code: 'stock_taken' });

      for (const search of ['b-7', car.vin.slice(-8)])
        expect(await api.vehicles.list({ search })).toMatchObject({
          total: 1,
          page: 1,
          items: [{ id: car.id }],
        });
      expect((await api.vehicles.list({ search: 'b-7', status: 'ready' })).total).toBe(0);
      expect(await api.vehicles.update(car.id, { mileage: 120 })).toMatchObject({
        mileage: 120,
        stockNo: 'Ab-77',
      });

      await api.vehicles.remove(car.id);
      await refuses(api.vehicles.get(car.id), { kind: 'missing' });
      await refuses(api.vehicles.create(car), { code: 'deleted' });
    });

    test('a deletion that overtakes its creation still wins', async () => {
      const id = randomUUID();
      await refuses(api.vehicles.remove(id), { kind: 'missing' });
      await refuses(api.vehicles.create(newCar({ id })), { code: 'deleted' });
    });

    test('a lap is captured when every angle is there, and the later photo of an angle stays', async () => {
      const { id } = await api.vehicles.create(newCar({ angleCount: 24 }));
      const photo = await anyPhoto();
      await refuses(api.vehicles.upload(id, exterior(24), photo), { kind: 'invalid' });
      for (let index = 1; index < 24; index++) await api.vehicles.upload(id, exterior(index), photo);
      await refuses(api.vehicles.saveSpin(id, { backgroundMode: 'white', aligned: true }), {
        code: 'not_ready',
      });

      const retake = exterior(0, { captureId: randomUUID(), capturedAt: '2026-01-01T10:01:00.000Z' });
      const receipt = await api.vehicles.upload(id, retake, photo);
      await api.vehicles.upload(
        id,
        exterior(0, { captureId: randomUUID(), capturedAt: '2026-01-01T10:00:00.000Z' }),
        await anyPhoto(),
      );
      expect(await api.vehicles.upload(id, retake, photo)).toEqual(receipt);

      const vehicle = vehicleDetailSchema.parse(await api.vehicles.get(id));
      expect(vehicle).toMatchObject({ status: 'captured', photoCount: 24 });
      expect(vehicle.frames[0]).toMatchObject(receipt);
      await refuses(api.vehicles.publish(id), { code: 'not_ready' });
      expect(await api.vehicles.update(id, { angleCount: 36 })).toMatchObject({
        status: 'draft',
        frames: [],
      });
    });

    test('damage always has a severity and a panel, and a feature has neither', async () => {
      const { id: vehicleId } = await api.vehicles.create(newCar());
      const { remoteKey } = await api.vehicles.upload(vehicleId, { kind: 'closeup' }, await anyPhoto());
      const input = { ...scratch, id: randomUUID(), photoKey: remoteKey };
      expect(await api.hotspots.add(vehicleId, input)).toMatchObject({
        severity: 'minor',
        panel: 'Rear bumper',
        photoUrl: expect.any(String),
      });
      await api.hotspots.add(vehicleId, input);
      expect(await api.hotspots.update(input.id, { type: 'feature', x: 0.4 })).toMatchObject({
        x: 0.4,
        severity: null,
        panel: null,
        photoKey: remoteKey,
      });
      expect((await api.vehicles.get(vehicleId)).hotspots).toHaveLength(1);

      await api.hotspots.remove(input.id);
      await refuses(api.hotspots.add(vehicleId, input), { code: 'deleted' });
    });

    test('Save, publish, edit and export follow the status rules', async () => {
      const { id } = await capturedVehicle(api);
      expect(
        (await api.vehicles.previewSpin(id, { backgroundMode: 'white', aligned: true })).frames,
      ).toHaveLength(36);
      expect((await api.vehicles.saveSpin(id, { backgroundMode: 'original', aligned: false })).status).toBe(
        'processing',
      );
      const ready = vehicleDetailSchema.parse(await untilProcessed(api, id));
      expect(ready).toMatchObject({ status: 'ready', spin: { progress: 1, zoomLevels: 2 } });
      expect(ready.spin.pictures.frames).toHaveLength(36);

      expect(await api.vehicles.publish(id)).toMatchObject({ status: 'published', live: true });
      expect(await api.vehicles.update(id, { color: 'Red' })).toMatchObject({ status: 'ready', live: true });
      expect(await api.vehicles.unpublish(id)).toMatchObject({ status: 'ready', live: false });

      const job = await api.renders.start(id, { format: 'tiles', resolution: '8K' });
      expect(job.state).toBe('queued');
      await until(async () => (await api.renders.get(job.id)).state === 'done');
      expect((await api.renders.start(id, { format: 'tiles', resolution: '8K' })).id).toBe(job.id);
      expect(await api.renders.list(id)).toMatchObject([{ id: job.id, outputKey: expect.any(String) }]);
    });

    test('only an owner manages staff, one always remains, and removal ends access', async () => {
      const added = await api.staff.add({ email: 'New.Person@dealer.test', role: 'photographer' });
      const photographer = (await signIn(factory, codesFor, added.email)).api;
      await refuses(photographer.staff.list(), { status: 403 });
      await refuses(api.staff.setRole(user.id, 'photographer'), { kind: 'conflict' });
      await refuses(api.staff.remove(user.id), { kind: 'conflict' });
      await api.staff.remove(added.id);
      await refuses(photographer.vehicles.list({}), { kind: 'unauthorised' });
    });

    test('deleting the default background returns the default to white', async () => {
      const { id } = await api.backgrounds.add('Showroom', await anyPhoto());
      expect(await api.dealership.update({ defaultBackgroundId: id, wifiOnly: true })).toMatchObject({
        defaultBackgroundId: id,
        wifiOnly: true,
      });
      expect((await api.backgrounds.list()).at(-1)).toMatchObject({ id, name: 'Showroom' });
      await api.backgrounds.remove(id);
      expect((await api.auth.account()).dealership.defaultBackgroundId).toBeNull();
    });

    test("a target's secret is never returned, and is asked for again with a new host", async () => {
      const target = await api.targets.add({
        kind: 'ftp',
        host: 'ftp.dealer.test',
        username: 'lot',
        secret: 'hunter2',
        enabled: false,
      });
      expect(target).toMatchObject({ protocol: 'ftps', port: 21 });
      expect(JSON.stringify(await api.targets.list())).not.toContain('hunter2');
      await refuses(api.targets.update(target.id, { host: 'other.dealer.test' }), {
        fields: { secret: expect.any(String) },
      });
      await api.targets.remove(target.id);
      expect(await api.targets.list()).toEqual([]);
    });
  },
);

test("the in-memory API's switches make it slow, failing or offline", async () => {
  const { factory, codesFor, switches } = createMemoryApi({ jobMs: 10 });
  const { api } = await signIn(factory, codesFor, TEST_LOGINS[0].email);
  const { id } = await api.vehicles.create(newCar());

  switches.failRenders = true;
  const job = await api.renders.start(id, { format: 'pdf' });
  await until(async () => (await api.renders.get(job.id)).state === 'failed');

  switches.delayMs = 50;
  const slow = api.vehicles.get(id).then(() => 'slow');
  switches.delayMs = 0;
  expect(await Promise.race([slow, api.vehicles.get(id).then(() => 'quick')])).toBe('quick');
  await slow;

  switches.failing = true;
  await refuses(api.vehicles.get(id), { kind: 'server' });
  switches.offline = true;
  await refuses(api.vehicles.get(id), { kind: 'offline' });
});
