import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '@/api/error';
import { CAR, scratch } from '../test/support/cars';
import { finish, openDealership, pass } from '../test/support/dealership';
import { photoNamed } from '../test/support/photos';
import { progressOf, uploadStateOf } from './progress';

const HOUR_MS = 3_600_000;
const WHITE = { backgroundMode: 'white', aligned: true };

let dealership, phone, id;

beforeEach(async () => {
  vi.useFakeTimers();
  dealership = await openDealership();
  phone = await dealership.openPhone();
  id = await finish(phone.edits.addVehicle(CAR, 24));
});
afterEach(() => vi.useRealTimers());

const vehicle = () => phone.lot.vehicle(id);
const states = () => vehicle().frames.map((frame) => uploadStateOf(vehicle().unsent, frame.id));
const failUploads = (error, which = () => true) =>
  (phone.intercept = (name, args, call) =>
    name === 'vehicles.upload' && which(args[1]) ? Promise.reject(error) : call());

/** Holds the next call of that name on the wire, until the returned function is called. */
function delayNext(wanted) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.intercept = (name, _args, call) => {
    if (name !== wanted) return call();
    wanted = null;
    return held.then(call);
  };
  return release;
}

test('a whole car done offline shows at once and reaches the server later, leaving only previews', async () => {
  phone.setSignal({ connected: false });
  id = await phone.edits.addVehicle({ ...CAR, stockNo: 'B2' }, 24);
  for (let index = 0; index < 24; index++) await phone.shoot(id, index);
  expect(vehicle().status).toBe('captured');
  await phone.edits.saveSpin(id, WHITE);
  const hotspotId = crypto.randomUUID();
  await phone.edits.addHotspot(id, hotspotId, scratch());
  await phone.edits.setCloseup(id, hotspotId, photoNamed('closeup'));
  await phone.shoot(id, 3, 'retake');
  expect(progressOf(vehicle(), 'offline').label).toBe('25 photos waiting to upload');

  await pass(HOUR_MS);
  phone.setSignal({ connected: true });
  await pass();

  const stored = await dealership.onServer(id);
  expect(stored).toMatchObject({ status: 'ready', hotspots: [{ title: 'Scratch', photoKey: 'closeup' }] });
  expect(stored.frames[3].remoteKey).toBe('retake');
  expect(phone.uploads()).toBe(25);
  expect(new Set(states())).toEqual(new Set(['done']));
  expect(phone.originals()).toEqual([]);

  phone = await phone.restart({ online: false });
  expect(await phone.lot.library.preview(stored.frames[3].id)).toBe('small-retake');
  expect(await phone.lot.library.preview(vehicle().hotspots[0].photoKey)).toBe('small-closeup');
  expect(phone.files.size).toBe(25);
});

test('a 5xx is retried after 5 s, 30 s and 2 min, and then waits for Retry, also across a restart', async () => {
  const triedAt = [];
  failUploads(new ApiError(503), () => triedAt.push(Date.now()));
  await phone.shoot(id, 0);
  await pass(HOUR_MS);
  expect(triedAt.slice(1).map((at, before) => at - triedAt[before])).toEqual([5_000, 30_000, 120_000]);

  phone = await phone.restart();
  await pass();
  expect(states()).toEqual(['error']);
  expect(phone.originals()).toHaveLength(1);
  await finish(phone.lot.outbox.retry(vehicle().unsent[0]));
  expect(states()).toEqual(['done']);
});

test('a connection that drops on one photo while the server answers other calls uses its tries', async () => {
  failUploads(new ApiError(null));
  await phone.shoot(id, 0);
  await pass(HOUR_MS);
  expect([phone.uploads(), ...states()]).toEqual([4, 'error']);
});

test('losing the signal in the middle of an upload uses no try, however often', async () => {
  phone.intercept = (name, _args, call) => {
    if (name !== 'vehicles.upload' || phone.uploads() > 10) return call();
    phone.setSignal({ connected: false });
    setTimeout(() => phone.setSignal({ connected: true }), 60_000);
    throw new ApiError(null);
  };
  await phone.shoot(id, 0);
  await pass(HOUR_MS);
  expect([phone.uploads(), ...states()]).toEqual([11, 'done']);
});

test('with Wi-Fi only, photos wait and edits do not', async () => {
  phone.lot.outbox.setWifiOnly(true);
  phone.setSignal({ wifi: false });
  await phone.shoot(id, 0);
  await phone.edits.editVehicle(id, { color: 'Red' });
  await pass(HOUR_MS);
  expect(await dealership.onServer(id)).toMatchObject({ color: 'Red', frames: [] });
  expect(progressOf(vehicle(), 'wifi').label).toBe('1 photo waiting for Wi-Fi');
  phone.setSignal({ wifi: true });
  await pass();
  expect(states()).toEqual(['done']);
});

test('a 401 stops the queue and keeps the work for the next session', async () => {
  failUploads(new ApiError(401));
  await phone.shoot(id, 0);
  await pass(HOUR_MS);
  expect([phone.uploads(), ...states()]).toEqual([1, 'pending']);
  phone = await phone.restart();
  await pass();
  expect(states()).toEqual(['done']);
});

test('a refused photo holds up only the Save, and a retake clears it', async () => {
  failUploads(new ApiError(422, { code: 'unreadable', message: 'Cut off' }), () => phone.uploads() === 1);
  for (let index = 0; index < 24; index++) await phone.shoot(id, index);
  await finish(phone.edits.saveSpin(id, WHITE));
  expect(await dealership.onServer(id)).toMatchObject({ status: 'draft', photoCount: 23 });
  expect(progressOf(vehicle(), null).stuck).toMatchObject([{ problem: { message: 'Cut off' } }]);
  await finish(phone.shoot(id, 0));
  expect(await dealership.onServer(id)).toMatchObject({ status: 'ready' });
});

test('a slow upload that lands after its retake does not overwrite it', async () => {
  const land = delayNext('vehicles.upload');
  await finish(phone.shoot(id, 0, 'first'));
  await finish(phone.shoot(id, 0, 'retake'));
  land();
  await pass();
  const { frames } = await dealership.onServer(id);
  expect(frames).toMatchObject([{ remoteKey: 'retake' }]);
  expect(vehicle()).toMatchObject({ frames: [{ id: frames[0].id }], unsent: [] });
});

test('a vehicle deleted while it is still being created stays deleted', async () => {
  const land = delayNext('vehicles.create');
  id = await finish(phone.edits.addVehicle({ ...CAR, stockNo: 'B2' }, 24), 3000);
  await phone.shoot(id, 0);
  await finish(phone.edits.deleteVehicle(id));
  land();
  await pass();
  expect([vehicle(), await dealership.onServer(id)]).toEqual([null, null]);
  expect([phone.uploads(), phone.originals(), phone.lot.outbox.entries]).toEqual([0, [], []]);
});

test('a stock number in use is refused at once when online, and nothing is left behind', async () => {
  await expect(finish(phone.edits.addVehicle(CAR, 24))).rejects.toMatchObject({ code: 'stock_taken' });
  expect(phone.lot.all()).toHaveLength(1);
});

test('a car shot offline, which the feed had already brought, merges into that one', async () => {
  const twin = await finish(dealership.api.vehicles.create({ ...CAR, stockNo: 'B2', angleCount: 36 }));
  phone.setSignal({ connected: false });
  const local = await phone.edits.addVehicle({ ...CAR, stockNo: 'B2' }, 24);
  await phone.shoot(local, 3, 'shot offline');
  phone.setSignal({ connected: true });
  await pass();

  await finish(phone.edits.mergeInto(local, twin));
  expect(await dealership.onServer(twin.id)).toMatchObject({
    angleCount: 24,
    frames: [{ remoteKey: 'shot offline' }],
  });
  expect([phone.lot.vehicle(local), await dealership.onServer(local), phone.lot.outbox.entries]).toEqual([
    null,
    null,
    [],
  ]);
});

test('a late 409 pauses that vehicle alone, until it has another stock number', async () => {
  await finish(dealership.api.vehicles.create({ ...CAR, stockNo: 'B2' }));
  phone.setSignal({ connected: false });
  const clashing = await phone.edits.addVehicle({ ...CAR, stockNo: 'B2' }, 24);
  await phone.shoot(clashing, 0);
  await phone.shoot(id, 0);
  phone.setSignal({ connected: true });
  await pass(HOUR_MS);
  expect(progressOf(phone.lot.vehicle(clashing), null).label).toBe('Needs another stock number');
  expect([phone.uploads(), ...states()]).toEqual([1, 'done']);

  await finish(phone.edits.editVehicle(clashing, { stockNo: 'B3' }));
  expect(await dealership.onServer(clashing)).toMatchObject({ stockNo: 'B3', photoCount: 1 });
});

test('a reply to a read that began before a write does not undo the write', async () => {
  let answer;
  phone.intercept = async (name, _args, call) => {
    const reply = await call();
    return name === 'vehicles.get' ? new Promise((resolve) => (answer = () => resolve(reply))) : reply;
  };
  const reading = phone.lot.refresh(id);
  await pass();
  await finish(phone.shoot(id, 0));
  answer();
  await reading;
  expect(states()).toEqual(['done']);
});

test('entries and photos from a newer version of the app are left alone', async () => {
  phone.values.set('user/outbox/later', JSON.stringify({ format: 2, value: {} }));
  phone.files.set('user.original.later', 'photo');
  phone = await phone.restart();
  expect([phone.lot.outbox.entries, phone.originals()]).toEqual([[], ['user.original.later']]);
  expect(phone.values.has('user/outbox/later')).toBe(true);
});
