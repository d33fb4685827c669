import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { join } from 'node:path';
import { until } from '@lotlap/dev/client';
import { listen } from '@lotlap/dev/ports';
import { startWebReceiver } from '@lotlap/dev/receivers/webhook';
import { MAX_FEED_BYTES } from '@lotlap/domain';
import { expect, onTestFinished, test } from 'vitest';
import { testPolicy, untilDelivered } from '../support/deliveries.ts';
import { findTool } from '../support/needs.ts';
import { makeCertificate, startSftp, startVsftpd } from '../support/real-servers.ts';
import { newCar } from '../support/seed.ts';
import { useServer } from '../support/use-server.ts';

const [vsftpd, rclone, openssl] = ['vsftpd', 'rclone', 'openssl'].map(findTool);
const certificate = openssl && makeCertificate(openssl, 'feed.test');
const server = await useServer({ handIn: () => testPolicy(certificate?.cert) });

const csvOf = (cars) =>
  [
    'VIN,Stock,Year,Make,Model,Miles,Cost',
    ...cars.map(({ vin, stockNo, year, make, model, mileage }) => [
      vin,
      stockNo,
      year,
      make,
      model,
      mileage,
      '$4242.42',
    ]),
    '',
  ].join('\n');
const fileOf = (cars) => new Blob([csvOf(cars)]);
const manifestOf = ({ tourUrl }) => server.call('GET', `${tourUrl}/manifest.json`);

async function nextSync(api, start) {
  const [before] = (await api.inventory.status()).syncs;
  await start();
  return until(async () => {
    const [latest] = (await api.inventory.status()).syncs;
    return latest?.id !== before?.id && latest;
  });
}

/** A dealership whose scheduled feed serves whatever `pull` is given. */
async function dealerWithFeed() {
  const dealer = await server.addDealer();
  let answer;
  const source = await startWebReceiver((response) => answer(response));
  onTestFinished(source.stop);
  await dealer.api.inventory.saveFeed({
    protocol: 'http',
    host: 'feed.test',
    port: source.port,
    enabled: false,
  });
  const pull = (content) => {
    answer = typeof content === 'function' ? content : (response) => response.end(content);
    return nextSync(dealer.api, dealer.api.inventory.syncFeed);
  };
  return { ...dealer, pull };
}

test('a car shot before it reached the feed merges by VIN, a repeat changes nothing, and cost is never stored', async () => {
  const { api, addVehicle } = await server.addDealer();
  const shot = await addVehicle({ stockNo: 'temp', color: 'Blue' });
  const file = fileOf([{ ...shot, stockNo: '0042', mileage: 900 }, newCar(), newCar({ vin: 'SHORT' })]);
  const outcome = {
    created: 1,
    updated: 1,
    skipped: [{ row: 4, reason: expect.stringContaining('17 characters') }],
  };

  expect(await api.inventory.previewFile(file)).toMatchObject({
    ...outcome,
    columns: { mileage: 'Miles' },
    sample: [{ stockNo: '0042' }, {}],
  });
  expect((await api.vehicles.list({})).total).toBe(1);
  expect(await api.inventory.importFile(file)).toMatchObject(outcome);
  expect(await api.vehicles.get(shot.id)).toMatchObject({ stockNo: '0042', mileage: 900, color: 'Blue' });

  const before = await api.vehicles.list({});
  expect(await api.inventory.importFile(file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await api.vehicles.list({})).toEqual(before);
  expect(
    JSON.stringify([await server.sql('select * from vehicles'), await server.sql('select * from syncs')]),
  ).not.toContain('4242.42');
});

test("the import history records an uploaded file's name as text", async () => {
  const { api } = await server.addDealer();
  const fileName = "<b>Škoda & O'Neil 007.csv";
  await api.inventory.importFile(new File([csvOf([newCar()])], fileName));
  expect((await api.inventory.status()).syncs).toMatchObject([{ source: 'file', fileName }]);
});

test('a scheduled pull has no file name in the import history', async () => {
  const { pull } = await dealerWithFeed();
  expect(await pull(csvOf([newCar()]))).toMatchObject({ source: 'feed', fileName: null });
});

test('two cars can swap stock numbers', async () => {
  const { api, addVehicle } = await server.addDealer();
  const [a, b] = [await addVehicle(), await addVehicle()];
  expect(
    await api.inventory.importFile(
      fileOf([
        { ...a, stockNo: b.stockNo },
        { ...b, stockNo: a.stockNo },
      ]),
    ),
  ).toMatchObject({ updated: 2, skipped: [] });
  expect((await api.vehicles.get(a.id)).stockNo).toBe(b.stockNo);
});

test("an owner's choice of columns is remembered for that dealership", async () => {
  const { api } = await server.addDealer();
  const file = () => new Blob([csvOf([newCar()]).replace('VIN', 'Chassis')]);
  const refusal = { status: 422, message: expect.stringContaining('No column was found for VIN') };
  await expect(api.inventory.importFile(file())).rejects.toMatchObject(refusal);
  expect((await api.inventory.importFile(file(), { vin: 'Chassis' })).created).toBe(1);
  expect((await api.inventory.importFile(file())).created).toBe(1);
  await expect((await server.addDealer()).api.inventory.importFile(file())).rejects.toMatchObject(refusal);
});

test('a published car is published again with its new mileage, and one with unpublished edits only updated', async () => {
  const { api, addSampleVehicle } = await server.addDealer();
  const [published, edited] = [
    await addSampleVehicle('published', { mileage: 1 }),
    await addSampleVehicle('published', { mileage: 1 }),
  ];
  await api.vehicles.update(edited.id, { color: 'Not yet public' });
  const receiver = await startWebReceiver();
  onTestFinished(receiver.stop);
  await api.targets.add({
    kind: 'api',
    protocol: 'http',
    host: 'receiver.test',
    port: receiver.port,
    secret: 'secret',
  });

  await api.inventory.importFile(fileOf([published, edited].map((car) => ({ ...car, mileage: 2 }))));
  expect(await api.vehicles.get(published.id)).toMatchObject({ status: 'published', mileage: 2 });
  expect((await manifestOf(published)).body).toMatchObject({ version: 2, vehicle: { mileage: 2 } });
  expect(await api.vehicles.get(edited.id)).toMatchObject({ status: 'ready', mileage: 2 });
  expect((await manifestOf(edited)).body).toMatchObject({ version: 1, vehicle: { mileage: 1, color: null } });

  await untilDelivered(server);
  expect(receiver.received.map(({ body }) => JSON.parse(body).data)).toMatchObject([
    { vin: published.vin, manifest: { vehicle: { mileage: 2 } } },
  ]);
});

test('only the scheduled feed takes a car off the lot, only its own, and the tour returns with the car', async () => {
  const { api, addSampleVehicle, addVehicle, pull } = await dealerWithFeed();
  const [sold, ownEntry, others] = [
    await addSampleVehicle('published'),
    await addVehicle(),
    [newCar(), newCar(), newCar()],
  ];
  expect(await pull(csvOf([sold, ...others]))).toMatchObject({
    ok: true,
    source: 'feed',
    created: 3,
    gone: 0,
  });

  await api.inventory.importFile(fileOf(others));
  expect((await api.vehicles.get(sold.id)).offLot).toBe(false);

  expect(await pull(csvOf(others.slice(1)))).toMatchObject({ gone: 2, problem: null });
  expect(await api.vehicles.get(sold.id)).toMatchObject({
    offLot: true,
    live: false,
    status: 'ready',
    photoCount: 36,
  });
  expect((await manifestOf(sold)).status).toBe(404);
  expect((await api.vehicles.get(ownEntry.id)).offLot).toBe(false);

  await pull(csvOf([{ ...sold, mileage: 77 }, ...others]));
  expect(await api.vehicles.get(sold.id)).toMatchObject({ offLot: false, live: true, status: 'published' });
  const { vehicle, spin } = (await manifestOf(sold)).body;
  expect([vehicle.mileage, (await server.call('GET', spin.posterUrl)).status]).toEqual([77, 200]);

  await pull(csvOf(others));
  await api.vehicles.publish(sold.id);
  expect((await pull(csvOf(others))).gone).toBe(0);
  expect((await manifestOf(sold)).status).toBe(200);
});

test('an empty, cut-off, failed or suddenly much smaller file takes no car off the lot', async () => {
  const { api, pull } = await dealerWithFeed();
  const cars = Array.from({ length: 10 }, () => newCar({ mileage: 5 }));
  await pull(csvOf(cars));

  for (const [content, problem] of [
    ['', /empty/],
    [csvOf([]), /lists no cars/],
    [csvOf(cars.slice(0, 9)).slice(0, -20), /cut off/],
    [csvOf(cars.slice(0, 9)).slice(0, -3), /cut off/],
    [
      (response) =>
        response
          .writeHead(200, { 'content-length': 9999 })
          .write(csvOf(cars.slice(0, 9)), () => response.destroy()),
      /./,
    ],
    [
      (response) => response.writeHead(200, { 'content-length': MAX_FEED_BYTES + 1 }).flushHeaders(),
      /larger than 150 MB/,
    ],
    [(response) => response.writeHead(404).end(), /404 Not Found/],
    [csvOf(cars.slice(0, 5)), /5 of 10 cars are suddenly missing/],
  ]) {
    expect(await pull(content)).toMatchObject({ gone: 0, problem: expect.stringMatching(problem) });
  }
  expect(await pull(csvOf([{ ...cars[0], year: 'soon' }, ...cars.slice(1)]))).toMatchObject({
    gone: 0,
    skippedCount: 1,
  });
  expect((await api.vehicles.list({})).items.filter(({ offLot }) => offLot)).toEqual([]);

  await pull(csvOf(cars.slice(0, 5)));
  await server.sql(`update feeds set shrunk_at = shrunk_at - interval '3 days 1 minute'`);
  expect((await pull(csvOf(cars.slice(0, 5)))).gone).toBe(5);
});

async function holding(content, fileServer) {
  onTestFinished(fileServer.stop);
  await writeFile(join(fileServer.root, 'lot.csv'), content);
  return fileServer.login;
}

async function httpsWith(content) {
  const wanted = `Basic ${btoa('lot:secret')}`;
  const source = createServer(certificate, ({ headers }, response) =>
    headers.authorization === wanted ? response.end(content) : response.writeHead(401).end(),
  );
  onTestFinished(() => void source.close());
  return { port: await listen(source), username: 'lot', secret: 'secret' };
}

for (const [protocol, available, serve] of [
  ['https', certificate, httpsWith],
  [
    'ftps',
    vsftpd && certificate,
    async (content) => holding(content, await startVsftpd(vsftpd, certificate)),
  ],
  ['sftp', rclone, async (content) => holding(content, await startSftp(rclone))],
]) {
  test.skipIf(!available)(
    `a feed over ${protocol} is pulled when saved, and again when it is due`,
    async () => {
      const { api } = await server.addDealer();
      const login = await serve(csvOf([newCar(), newCar()]));
      expect(
        await nextSync(api, () =>
          api.inventory.saveFeed({ protocol, host: 'feed.test', path: 'lot.csv', ...login }),
        ),
      ).toMatchObject({ problem: null, created: 2 });
      expect(JSON.stringify(await api.inventory.status())).not.toContain(login.secret);
      expect(
        await nextSync(api, () =>
          server.sql(`update feeds set next_sync_at = next_sync_at - interval '4 hours'`),
        ),
      ).toMatchObject({ unchanged: 2 });
      await api.inventory.removeFeed();
    },
  );
}
