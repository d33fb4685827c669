import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { until, untilProcessed } from '@lotlap/dev/client';
import { sampleLap } from '@lotlap/dev/sample/index';
import { headingOf, settleHotspot } from '@lotlap/domain';
import sharp from 'sharp';
import { createEdits } from '@/sync/edits';
import { anyPhoto } from '../support/photos.ts';
import { ROOT } from '../support/prepared.ts';
import { newCar } from '../support/seed.ts';
import { startServer } from '../support/server.ts';
import { orphanFiles } from '../support/storage.ts';
import { FIXTURE_KEY, FIXTURE_OWNER, openStoredPhone } from './phone.ts';

/* `npx tsx test/stored/record.ts VERSION` keeps what this version stores, for later versions to open. */

const folder = join(ROOT, 'test/fixtures', process.argv[2]!);
mkdirSync(folder);

const server = await startServer({ settings: { SECRET_KEY: FIXTURE_KEY } });
const dealer = await server.addDealer({ email: FIXTURE_OWNER });
const { api } = dealer;
const shot = (index: number) =>
  sharp(sampleLap[Math.floor(index * 1.5)]!.path)
    .resize(256)
    .jpeg()
    .toBuffer();
const damage = {
  target: 'exterior',
  frameIndex: 0,
  x: 0.5,
  y: 0.6,
  type: 'damage',
  title: 'Царапина',
} as const;

for (const { id } of await api.backgrounds.list()) await api.backgrounds.remove(id);
const background = await api.backgrounds.add('Wall', await anyPhoto(320, 240));
const { id } = await dealer.addVehicle({ stockNo: '0001', angleCount: 24 });
for (let index = 0; index < 24; index++) {
  await api.vehicles.upload(
    id,
    { kind: 'exterior', index, headingDeg: headingOf(index, 24) },
    new Blob([await shot(index)]),
  );
}
await api.vehicles.upload(id, { kind: 'panorama' }, await anyPhoto(512, 256));
const { remoteKey } = await api.vehicles.upload(id, { kind: 'closeup' }, await anyPhoto(160, 120));
await api.hotspots.add(id, { ...damage, photoKey: remoteKey });
await api.vehicles.saveSpin(id, { backgroundMode: 'custom', backgroundId: background.id, aligned: true });
await untilProcessed(api, id);
await api.vehicles.publish(id);
await api.renders.start(id, { format: 'tiles' });
await api.targets.add({ kind: 'api', host: 'receiver.test', secret: 'stored secret', enabled: false });
await until(
  async () =>
    (await server.sql('select from graphile_worker.jobs')).length +
      (await orphanFiles(server.services)).length ===
    0,
);

const [values, files] = [new Map<string, string>(), new Map<string, string>()];
const lot = await openStoredPhone(server.url, dealer, values, files);
const edits = createEdits(lot);
const photo = { uri: (await shot(0)).toString('base64'), name: 'photo.jpg', width: 256, height: 192 };
const [unsent, hotspotId] = [await edits.addVehicle(newCar({ stockNo: '0002' }), 24), randomUUID()];
await edits.addFrame(unsent, { kind: 'exterior', index: 0, headingDeg: 0, photo });
await edits.addHotspot(unsent, hotspotId, settleHotspot(damage, 24));
await edits.setCloseup(unsent, hotspotId, photo);
await edits.editVehicle(unsent, { color: 'Red' });

const dump = execFileSync(
  'pg_dump',
  [
    '--inserts',
    '--no-owner',
    '--no-comments',
    '--exclude-schema=graphile_worker',
    server.services.settings.DATABASE_URL,
  ],
  { encoding: 'utf8' },
);
writeFileSync(join(folder, 'database.sql'), dump.replace(/^(--|\\).*\n|^\n/gm, ''));
writeFileSync(join(folder, 'phone.json'), JSON.stringify({ values: [...values], files: [...files] }));
cpSync(server.services.settings.MEDIA_DIR!, join(folder, 'media'), { recursive: true });
await server.stop();
process.exit();
