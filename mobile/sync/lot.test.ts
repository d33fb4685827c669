import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CAR, scratch } from '../test/support/cars';
import { finish, openDealership, pass } from '../test/support/dealership';
import { photoNamed } from '../test/support/photos';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([true, false])(
  'killed at any moment (online: %s), the app loses nothing it showed as saved',
  async (online) => {
    const hotspotId = crypto.randomUUID();
    const steps = [
      { run: (phone, id) => phone.shoot(id, 0, 'first'), holds: (car) => car.frames.length > 0 },
      {
        run: (phone, id) => phone.shoot(id, 1, 'second'),
        holds: (car) => car.frames[1].remoteKey === 'second',
      },
      {
        run: (phone, id) => phone.shoot(id, 0, 'retake'),
        holds: (car) => car.frames[0].remoteKey === 'retake',
      },
      {
        run: ({ edits }, id) => edits.addHotspot(id, hotspotId, scratch()),
        holds: (car) => car.hotspots.length === 1,
      },
      {
        run: ({ edits }, id) => edits.setCloseup(id, hotspotId, photoNamed('closeup')),
        holds: (car) => car.hotspots[0].photoKey === 'closeup',
      },
      {
        run: ({ edits }, id) => edits.editVehicle(id, { color: 'Red' }),
        holds: (car) => car.color === 'Red',
      },
    ];

    let lifeSteps = 0;
    for (let killed = true; killed; lifeSteps++) {
      const { openPhone, onServer, api } = await openDealership();
      const phone = await openPhone({ online, lifeSteps });
      const done = { id: null, deletedId: null, steps: [] };
      void (async () => {
        done.id = await phone.edits.addVehicle(CAR, 24);
        for (const step of steps) await step.run(phone, done.id).then(() => done.steps.push(step));
        const otherId = await phone.edits.addVehicle({ ...CAR, stockNo: 'B2' }, 24);
        await phone.shoot(otherId, 0);
        await phone.edits.deleteVehicle(otherId);
        done.deletedId = otherId;
      })();
      await pass();
      killed = phone.dead;

      const restarted = await phone.restart();
      await pass();
      const moment = `after ${lifeSteps} steps`;
      const car = done.id && (await onServer(done.id));
      if (done.id) expect(car, moment).toMatchObject({ stockNo: 'A1' });
      for (const { holds } of done.steps) expect(holds(car), `${holds} ${moment}`).toBe(true);
      if (done.deletedId) expect(await onServer(done.deletedId), moment).toBeNull();
      expect([restarted.lot.outbox.entries, restarted.originals()], moment).toEqual([[], []]);
      expect(restarted.lot.all(), moment).toHaveLength((await finish(api.vehicles.list({}))).total);
    }
    expect(lifeSteps).toBeGreaterThan(60);
  },
);

const essence = (car) =>
  car && {
    color: car.color,
    frames: car.frames.map(({ index, id }) => `${index} ${id}`).sort(),
    hotspots: car.hotspots.map(({ id, title, photoKey }) => `${id} ${title} ${photoKey}`).sort(),
  };

test('two phones that work on one vehicle, on and off the network, end up showing what the server has', async () => {
  const someHotspot = (phone, id, n) => phone.lot.vehicle(id).hotspots[n % 2]?.id ?? crypto.randomUUID();
  const moves = {
    shoot: (phone, id, n) => phone.shoot(id, n % 3, `photo-${n}`),
    paint: (phone, id, n) => phone.edits.editVehicle(id, { color: `Color ${n}` }),
    mark: (phone, id) => phone.edits.addHotspot(id, crypto.randomUUID(), scratch()),
    retitle: (phone, id, n) =>
      phone.edits.editHotspot(id, someHotspot(phone, id, n), { title: `Title ${n}` }),
    closeup: (phone, id, n) =>
      phone.edits.setCloseup(id, someHotspot(phone, id, n), photoNamed(`closeup-${n}`)),
    unmark: (phone, id, n) => phone.edits.deleteHotspot(id, someHotspot(phone, id, n)),
    signal: (phone, _id, n) => phone.setSignal({ connected: n % 3 === 0 }),
    look: (phone, id) => void phone.lot.refresh(id).catch(() => {}),
    remove: (phone, id, n) => n > 90 && phone.edits.deleteVehicle(id),
  };
  const move = fc.record({ who: fc.nat(1), what: fc.constantFrom(...Object.keys(moves)), n: fc.nat(99) });

  const converges = fc.asyncProperty(fc.array(move, { minLength: 10, maxLength: 40 }), async (script) => {
    const { openPhone, onServer } = await openDealership();
    const phones = [await openPhone(), await openPhone({ clockOffsetMs: -600_000 })];
    const id = await finish(phones[0].edits.addVehicle(CAR, 24));
    await finish(phones[1].lot.loadPage({}));
    for (const { who, what, n } of script) {
      if (phones[who].lot.vehicle(id)) await moves[what](phones[who], id, n);
      await pass(n % 4);
    }
    for (const phone of phones) phone.setSignal({ connected: true });
    await pass();
    for (const phone of phones) {
      await finish(phone.lot.refresh(id));
      expect(essence(phone.lot.vehicle(id))).toEqual(essence(await onServer(id)));
      expect([phone.lot.outbox.entries, phone.originals()]).toEqual([[], []]);
    }
  });
  await fc.assert(converges, { seed: 7, numRuns: 100 });
});

test("a retake wins even when this phone's clock is behind the first phone's", async () => {
  const { openPhone, onServer } = await openDealership();
  const [first, second] = [await openPhone(), await openPhone({ clockOffsetMs: -600_000 })];
  const id = await finish(first.edits.addVehicle(CAR, 24));
  await finish(first.shoot(id, 0, 'first'));
  await finish(second.lot.refresh(id));
  await finish(second.shoot(id, 0, 'retake'));
  expect((await onServer(id)).frames).toMatchObject([{ remoteKey: 'retake' }]);
});

test('listed vehicles stay for offline use, and one deleted elsewhere goes at the next look', async () => {
  const { openPhone, api } = await openDealership();
  const sold = await finish(api.vehicles.create(CAR));
  await finish(api.vehicles.create({ ...CAR, stockNo: 'B2' }));
  let phone = await openPhone();
  await finish(phone.lot.loadPage({}));
  phone = await phone.restart();
  expect(phone.lot.all()).toHaveLength(2);

  await finish(api.vehicles.remove(sold.id));
  await finish(phone.lot.loadPage({}));
  phone = await phone.restart({ online: false });
  expect(phone.lot.all()).toMatchObject([{ stockNo: 'B2' }]);
});

test('a vehicle that has left a filter elsewhere leaves it here too, without being forgotten', async () => {
  const { openPhone, api } = await openDealership();
  const { id } = await finish(api.vehicles.create(CAR));
  const { lot } = await openPhone();
  await finish(lot.loadPage({}));
  await finish(api.vehicles.update(id, { stockNo: 'B2' }));
  await finish(lot.loadPage({ search: 'a1' }));
  expect(lot.all()).toMatchObject([{ stockNo: 'B2' }]);
});
