import { randomInt, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { headingOf, type NewVehicle } from '@lotlap/domain';
import type { Services } from '@lotlap/server';
import sharp from 'sharp';
import { frames, spins } from '../../server/src/db/schema/index.ts';
import { withBundle } from '../../server/src/media/bundles.ts';
import { FILES } from '../../server/src/media/files.ts';
import { analysedSampleLap, composedSampleSpin, sampleMotion } from './sample-lap.ts';

/** Valid fields, with a VIN and stock number of their own. */
export function newCar(fields: Partial<NewVehicle> = {}): NewVehicle {
  const serial = randomInt(10_000_000, 100_000_000);
  return {
    vin: `1LPCM8263${serial}`,
    stockNo: `S${serial}`,
    year: 2025,
    make: 'Lotlap',
    model: 'Sample',
    ...fields,
  };
}

/** Stores what uploading and processing the sample lap would have stored, without running the models again. */
export async function giveSampleLap(
  services: Services,
  vehicle: { id: string; dealershipId: string },
  status: 'captured' | 'ready',
) {
  const { db } = services;
  const vehicleId = vehicle.id;
  const owner = { vehicleId, dealershipId: vehicle.dealershipId };

  await Promise.all(
    (await analysedSampleLap()).map(({ facts, pitchDeg, rollDeg, photo, cutout, preview }, index) =>
      withBundle(services, owner, (original) =>
        withBundle(services, owner, async (analysis) => {
          await original.put(FILES.original, await photo());
          await analysis.put(FILES.cutout, await cutout());
          for (const file of [FILES.preview, FILES.thumbnail]) await analysis.put(file, await preview());
          const { width, height } = await sharp(await photo()).metadata();
          const shot = {
            headingDeg: headingOf(index, 36),
            pitchDeg,
            rollDeg,
            capturedAt: new Date(),
            width,
            height,
          };
          const stored = { hash: '', facts, photoBundle: original.id, analysisBundle: analysis.id };
          await db
            .insert(frames)
            .values({ vehicleId, kind: 'exterior', index, id: randomUUID(), ...shot, ...stored });
        }),
      ),
    ),
  );

  if (status === 'ready') {
    const folder = await composedSampleSpin();
    await withBundle(services, owner, async (bundle) => {
      await Promise.all(
        (await readdir(folder)).map((file) => bundle.put(file, { path: join(folder, file) })),
      );
      const layout = JSON.parse(await readFile(join(folder, FILES.spinSize), 'utf8'));
      const settings = { backgroundMode: 'white', aligned: true, maxResolution: '4K' } as const;
      await db
        .insert(spins)
        .values({ vehicleId, ...settings, composed: 36, picturesBundle: bundle.id, layout });
    });
    await withBundle(services, owner, async (bundle) => {
      await bundle.put(FILES.motion, await sampleMotion());
      await db.$client.query('update spins set motion_bundle = $1 where vehicle_id = $2', [
        bundle.id,
        vehicleId,
      ]);
    });
  }
  await db.$client.query('update vehicles set status = $1 where id = $2', [status, vehicleId]);
}

/** Many drafts at once, with stock numbers L1, L2 and so on. */
export async function seedVehicles({ db }: Pick<Services, 'db'>, dealershipId: string, count: number) {
  await db.$client.query(
    `insert into vehicles (dealership_id, vin, stock_no, year, make, model, mileage, angle_count, public_slug, created_at)
     select $1::uuid, upper(left(md5(n::text), 17)), 'L' || n, 2010 + n % 16,
       (array['Ford', 'Toyota', 'Honda', 'Kia'])[1 + n % 4], (array['Focus', 'Corolla', 'Civic', 'Sorento'])[1 + n % 4],
       n * 37 % 150000, 36, left(md5($1::text || n), 20), now() - make_interval(mins => n)
     from generate_series(1, $2::int) n`,
    [dealershipId, count],
  );
  await db.$client.query('vacuum analyze vehicles');
}
