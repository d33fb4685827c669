import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CAR } from '../test/support/cars';
import { finish, openDealership, pass } from '../test/support/dealership';
import { photoNamed } from '../test/support/photos';

const LAP = Array.from({ length: 24 }, (_, index) => photoNamed(`picked-${index}`));

let dealership, phone, vehicleId;

beforeEach(async () => {
  vi.useFakeTimers();
  dealership = await openDealership();
  phone = await dealership.openPhone();
  vehicleId = await finish(phone.edits.addVehicle(CAR, 36));
});
afterEach(() => vi.useRealTimers());

test('an import releases its temporary files once every frame is stored', async () => {
  const release = vi.spyOn(phone.lot.parts.photos, 'release');
  await finish(phone.edits.importLap(vehicleId, 24, LAP));
  expect(release.mock.calls.flat()).toEqual(LAP.map(({ uri }) => uri));
});

test('an import that fails partway keeps every temporary file for a retry', async () => {
  const { photos } = phone.lot.parts;
  const release = vi.spyOn(photos, 'release');
  vi.spyOn(photos, 'keep').mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));
  await expect(finish(phone.edits.importLap(vehicleId, 24, LAP))).rejects.toThrow('Disk full');
  expect(release).not.toHaveBeenCalled();
});

test('a tour zoom chosen offline survives a later Save in the editor', async () => {
  await finish(phone.edits.importLap(vehicleId, 24, LAP));
  phone.setSignal({ connected: false });
  await phone.edits.saveSpin(vehicleId, { backgroundMode: 'white', aligned: true, maxResolution: '16K' });
  await phone.edits.saveSpin(vehicleId, { backgroundMode: 'original', aligned: true });
  phone.setSignal({ connected: true });
  await pass();
  const { spin } = await dealership.onServer(vehicleId);
  expect(spin).toMatchObject({ backgroundMode: 'original', maxResolution: '16K' });
});

test('a retake behind an unsent Save leaves the vehicle processing', async () => {
  phone.setSignal({ connected: false });
  await finish(phone.edits.importLap(vehicleId, 24, LAP));
  await phone.edits.saveSpin(vehicleId, { backgroundMode: 'white', aligned: true });
  await finish(
    phone.edits.addFrame(vehicleId, {
      kind: 'exterior',
      index: 3,
      headingDeg: 45,
      photo: photoNamed('retake'),
    }),
  );
  expect(phone.lot.vehicle(vehicleId).status).toBe('processing');
});
