import { openAsBlob } from 'node:fs';
import type { NewHotspot, VehicleDetail } from '@lotlap/domain';
import { addDealership, type Services } from '@lotlap/server';
import type { Api } from '@/api/types';
import { signIn, untilProcessed, uploadLap } from './client.ts';
import { TEST_DEALERSHIP, TEST_LOGINS } from './logins.ts';
import type { Mailbox } from './mailbox.ts';
import { landmarks, project, sampleCabin, sampleCloseupPath, sampleLap } from './sample/index.ts';

const [OWNER, PHOTOGRAPHER] = TEST_LOGINS;

/** Fixed ids make seeding safe to repeat after Ctrl-C. */
const TOUR_CAR = {
  id: '5a3b1e00-0000-4000-8000-000000000001',
  vin: '1LPSA2E57RA104217',
  stockNo: 'A1042',
  year: 2025,
  make: 'Lotlap',
  model: 'Tourer',
  trim: 'Sport',
  mileage: 12_345,
};
const DRAFT_CAR = {
  id: '5a3b1e00-0000-4000-8000-000000000002',
  vin: '1LPSA2E59PA088350',
  stockNo: 'A1043',
  year: 2023,
  make: 'Lotlap',
  model: 'Tourer',
  mileage: 31_870,
};

function onCar({ frameIndex, point }: (typeof landmarks)['scratch']) {
  return { target: 'exterior', frameIndex, ...project(sampleLap[frameIndex]!.camera, point) } as const;
}

async function addHotspots(api: Api, id: string) {
  const { remoteKey } = await api.vehicles.upload(
    id,
    { kind: 'closeup' },
    await openAsBlob(sampleCloseupPath),
  );
  const hotspots: NewHotspot[] = [
    {
      ...onCar(landmarks.rightFrontHub),
      type: 'feature',
      title: 'Alloy wheels',
      note: 'New tires all round.',
    },
    { ...onCar(landmarks.rightHeadlamp), type: 'feature', title: 'LED headlamps' },
    { target: 'interior', yawDeg: 0, pitchDeg: -12, type: 'feature', title: 'Touchscreen navigation' },
    {
      ...onCar(landmarks.scratch),
      type: 'damage',
      title: 'Rear bumper scratch',
      note: 'In the clear coat only.',
      severity: 'minor',
      panel: 'Rear bumper',
      photoKey: remoteKey,
    },
  ];
  for (const hotspot of hotspots) await api.hotspots.add(id, hotspot);
}

async function publishSampleTour(api: Api, { id, hotspots }: VehicleDetail) {
  await uploadLap(
    api,
    id,
    sampleLap.map(({ path }) => path),
  );
  for (const { index, path, sensor } of sampleCabin)
    await api.vehicles.upload(id, { kind: 'interior', index, ...sensor }, await openAsBlob(path));
  if (hotspots.length === 0) await addHotspots(api, id);
  await api.vehicles.saveSpin(id, { backgroundMode: 'white', aligned: true });
  await untilProcessed(api, id);
  return api.vehicles.publish(id);
}

export async function seedLogins(services: Services, mailbox: Mailbox) {
  const { rowCount } = await services.db.$client.query('select from users where email = $1', [OWNER.email]);
  if (!rowCount) await addDealership(services, { name: TEST_DEALERSHIP, owner: OWNER.email });
  const { api } = await signIn(services.settings.PUBLIC_URL, mailbox.codesFor, OWNER.email);
  if (!rowCount) await api.staff.add(PHOTOGRAPHER);
  return api;
}

/** One draft and one tour, through the real API and worker. Returns the tour's address while it is live. */
export async function seedVehicles(api: Api) {
  const unlessDeleted = (error: { code?: string }) =>
    error.code === 'deleted' ? null : Promise.reject(error);
  await api.vehicles.create(DRAFT_CAR).catch(unlessDeleted);
  const car = await api.vehicles.create({ ...TOUR_CAR, angleCount: 36 }).catch(unlessDeleted);
  const tour = car && !car.spin?.pictures ? await publishSampleTour(api, car) : car;
  return tour?.live ? tour.tourUrl : null;
}
