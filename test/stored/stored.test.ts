import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { until, untilProcessed } from '@lotlap/dev/client';
import { manifestSchema, vehicleDetailSchema } from '@lotlap/domain';
import { connectDatabase } from '@lotlap/server';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../support/prepared.ts';
import { startServer } from '../support/server.ts';
import { FIXTURE_KEY, FIXTURE_OWNER, openStoredPhone } from './phone.ts';

const FIXTURES = join(ROOT, 'test/fixtures');

test.each(readdirSync(FIXTURES))('a dealership stored by version %s opens whole', async (version) => {
  const read = (name) => readFileSync(join(FIXTURES, version, name), 'utf8');
  const server = await startServer({
    settings: { SECRET_KEY: FIXTURE_KEY },
    async restore({ DATABASE_URL, MEDIA_DIR }) {
      const { $client } = await connectDatabase(DATABASE_URL);
      await $client.query(read('database.sql')).finally(() => $client.end());
      cpSync(join(FIXTURES, version, 'media'), MEDIA_DIR, { recursive: true });
    },
  });
  onTestFinished(server.stop);
  const session = await server.signInAs(FIXTURE_OWNER);
  const { api } = session;
  const byStock = async (search) =>
    vehicleDetailSchema.parse(await api.vehicles.get((await api.vehicles.list({ search })).items[0].id));

  const car = await byStock('0001');
  expect(car).toMatchObject({ status: 'published', photoCount: 24, spin: { backgroundMode: 'custom' } });
  const { spin, panorama, hotspots } = manifestSchema.parse(
    (await server.call('GET', `${car.tourUrl}/manifest.json`)).body,
  );
  const [render] = await api.renders.list(car.id);
  const pictures = [
    ...spin.frames.flatMap(({ url, smallUrl }) => [url, smallUrl]),
    ...car.frames.map(({ previewUrl }) => previewUrl),
  ];
  for (const url of [
    ...pictures,
    panorama.url,
    hotspots[0].photoUrl,
    render.fileUrl,
    spin.levels[0].tileUrl.replace(/\{\w+\}/g, '0'),
  ]) {
    expect((await server.call('GET', url)).status, url).toBe(200);
  }
  const [{ sealed_secret }] = await server.sql('select sealed_secret from delivery_targets');
  expect(server.services.keyring.unseal(sealed_secret)).toBe('stored secret');

  // Publishing reads the stored motion, and Save the stored cut-outs.
  await api.vehicles.publish(car.id);
  await api.vehicles.saveSpin(car.id, { backgroundMode: 'white', aligned: true });
  expect((await untilProcessed(api, car.id)).status).toBe('ready');

  const { values, files } = JSON.parse(read('phone.json'));
  const { outbox } = await openStoredPhone(server.url, session, new Map(values), new Map(files));
  expect(outbox.entries).toHaveLength(5);
  outbox.setWifiOnly(false);
  onTestFinished(outbox.start());
  await until(() => outbox.entries.length === 0);
  expect(await byStock('0002')).toMatchObject({
    color: 'Red',
    photoCount: 1,
    hotspots: [{ title: 'Царапина', photoUrl: expect.any(String) }],
  });
});
