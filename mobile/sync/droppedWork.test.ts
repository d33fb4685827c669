import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CAR, scratch } from '../test/support/cars';
import { finish, openDealership, pass } from '../test/support/dealership';

const EXPECTED_ITEM = { title: '2021 Honda Accord', stockNo: 'A1', photoCount: 3, hotspotCount: 1 };

let api, phone, vehicleId;

beforeEach(async () => {
  vi.useFakeTimers();
  const dealership = await openDealership();
  api = dealership.api;
  phone = await dealership.openPhone();
  vehicleId = await finish(phone.edits.addVehicle(CAR, 24));
  phone.setSignal({ connected: false });
  for (const index of [0, 1, 2]) await phone.shoot(vehicleId, index);
  await phone.edits.addHotspot(vehicleId, crypto.randomUUID(), scratch());
});
afterEach(() => vi.useRealTimers());

async function deleteOnServerAndReconnect() {
  await finish(api.vehicles.remove(vehicleId));
  phone.setSignal({ connected: true });
  await pass();
}

test('an upload to a deleted vehicle records its unsent work once', async () => {
  await deleteOnServerAndReconnect();
  expect(phone.lot.droppedWork.items).toMatchObject([EXPECTED_ITEM]);
  expect(phone.lot.outbox.entries).toEqual([]);
});

test('a list page that omits the vehicle records work that was waiting for Wi-Fi', async () => {
  phone.lot.outbox.setWifiOnly(true);
  phone.setSignal({ wifi: false });
  await deleteOnServerAndReconnect();
  await finish(phone.lot.loadPage({}));
  expect(phone.lot.droppedWork.items).toMatchObject([EXPECTED_ITEM]);
});

test('the record survives a restart', async () => {
  await deleteOnServerAndReconnect();
  phone = await phone.restart();
  expect(phone.lot.droppedWork.items).toMatchObject([EXPECTED_ITEM]);
});

test('a dismissed record does not return after a restart', async () => {
  await deleteOnServerAndReconnect();
  await phone.lot.droppedWork.dismiss(vehicleId);
  phone = await phone.restart();
  expect(phone.lot.droppedWork.items).toEqual([]);
});

test('deleting the vehicle on this device records nothing', async () => {
  await phone.edits.deleteVehicle(vehicleId);
  await deleteOnServerAndReconnect();
  expect(phone.lot.droppedWork.items).toEqual([]);
});
