import { createServer } from 'node:net';
import { until } from '@lotlap/dev/client';
import { listen } from '@lotlap/dev/ports';
import { startWebReceiver } from '@lotlap/dev/receivers/webhook';
import { Webhook } from 'standardwebhooks';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { testPolicy, untilDelivered } from '../support/deliveries.ts';
import { newCar } from '../support/seed.ts';
import { useServer } from '../support/use-server.ts';

const SECRET = `whsec_${Buffer.from('a secret of twenty-four b').toString('base64')}`;

const server = await useServer({ handIn: () => testPolicy() });
const { api, call, addSampleVehicle } = await server.addDealer();
const car = await addSampleVehicle();

afterEach(() => server.sql('delete from delivery_targets').then(() => {}));

const addTarget = (fields) =>
  api.targets.add({
    kind: 'api',
    protocol: 'http',
    host: 'receiver.test',
    path: '/hook?dealer=7',
    secret: SECRET,
    ...fields,
  });

async function addReceiver(answer, fields) {
  const receiver = await startWebReceiver(answer);
  onTestFinished(receiver.stop);
  const events = () =>
    receiver.received.map(({ body, headers }) => new Webhook(SECRET).verify(body, headers));
  return { ...receiver, events, target: await addTarget({ port: receiver.port, ...fields }) };
}

test('publishing, unpublishing and deleting are each announced, signed, to enabled targets only', async () => {
  const { id, vin, tourUrl } = await addSampleVehicle();
  const receiver = await addReceiver();
  const disabled = await addReceiver(undefined, { enabled: false });
  for (const action of ['publish', 'unpublish', 'remove']) {
    await api.vehicles[action](id);
    await untilDelivered(server);
  }
  expect(receiver.events()).toMatchObject([
    {
      type: 'tour.published',
      data: { vehicleId: id, vin, version: 1, manifest: { url: tourUrl, version: 1 } },
    },
    { type: 'tour.unpublished', data: { vin, version: 2 } },
    { type: 'tour.deleted', data: { vin, version: 3 } },
  ]);
  expect(receiver.received[0]).toMatchObject({
    path: '/hook?dealer=7',
    headers: { host: `receiver.test:${receiver.port}` },
  });
  expect(disabled.received).toEqual([]);
});

test.each(['unpublish', 'remove'])(
  'after %s, the target is told the VIN and stock number that were published, not later edits',
  async (action) => {
    const { id, vin, stockNo } = await addSampleVehicle('published');
    await api.vehicles.update(id, newCar());
    const receiver = await addReceiver();
    await api.vehicles[action](id);
    await untilDelivered(server);
    expect(receiver.events()).toMatchObject([{ data: { vin, stockNo } }]);
  },
);

test('a receiver that takes the message and drops the link gets the same id again', async () => {
  const receiver = await addReceiver((response) =>
    receiver.received.length === 1 ? response.destroy() : response.end(),
  );
  await api.vehicles.publish(car.id);
  await untilDelivered(server);
  const [delivery] = await api.deliveries.list(car.id);
  expect(delivery).toMatchObject({ state: 'sent', attempt: 2 });
  expect(receiver.received.map(({ headers }) => headers['webhook-id'])).toEqual([delivery.id, delivery.id]);
});

test('an older version never arrives after a newer one', async () => {
  let answerFirst;
  const receiver = await addReceiver((response) =>
    receiver.received.length === 1 ? (answerFirst = () => response.writeHead(503).end()) : response.end(),
  );
  await api.vehicles.publish(car.id);
  await until(() => answerFirst);
  await api.vehicles.publish(car.id);
  await api.vehicles.publish(car.id);
  answerFirst();
  await untilDelivered(server);

  const [oldest, ...later] = receiver.events().map(({ data }) => data.version);
  expect(later).toEqual([oldest + 2]);
});

test('a vehicle deleted in the middle of its delivery is announced as deleted, and not published again', async () => {
  const { id } = await addSampleVehicle();
  let firstResponse;
  const receiver = await addReceiver((response) => {
    if (firstResponse) response.end();
    else firstResponse = response;
  });
  await api.vehicles.publish(id);
  await until(() => firstResponse);
  await api.vehicles.remove(id);
  firstResponse.writeHead(503).end();
  await untilDelivered(server);

  expect(receiver.events().map(({ type }) => type)).toEqual(['tour.published', 'tour.deleted']);
});

test('a failure takes exactly three attempts, hides an echoed secret, and cannot be retried once replaced', async () => {
  const receiver = await addReceiver((response) => response.writeHead(401).end(`Unknown key ${SECRET}\0`));
  await api.vehicles.publish(car.id);
  await untilDelivered(server);
  const [failed] = await api.deliveries.list(car.id);
  expect(failed).toMatchObject({ state: 'failed', error: '401 Unauthorized: Unknown key •••' });
  expect(receiver.received).toHaveLength(3);

  await api.vehicles.publish(car.id);
  await expect(api.deliveries.retry(failed.id)).rejects.toMatchObject({ status: 409 });
});

test('a target that never answers delays no other', async () => {
  const dead = await addReceiver(() => {});
  const alive = await addReceiver();
  await api.vehicles.publish(car.id);
  await until(() => alive.received.length > 0 && dead.received.length > 0);
  expect((await api.deliveries.list(car.id))[0]).toMatchObject({ targetId: dead.target.id, attempt: 0 });
});

test("a connection test reports the target's response", async () => {
  const { target } = await addReceiver();
  expect(await api.targets.test(target.id)).toEqual({ ok: true, message: '200 OK: Thanks' });
});

test("changing a target's address clears its last result", async () => {
  const { target } = await addReceiver();
  await api.targets.test(target.id);
  expect(await api.targets.update(target.id, { path: '/other' })).toMatchObject({
    lastOk: null,
    lastResult: null,
  });
});

test('a connection test times out on a target that never answers', async () => {
  const { target } = await addReceiver(() => {});
  // `call` has no timeout. That of `api` is only 2 s longer than the server's.
  expect((await call('POST', `/delivery-targets/${target.id}/test`)).body).toEqual({
    ok: false,
    message: 'receiver.test did not finish answering within 8 s',
  });
});

test('a redirect is not followed', async () => {
  const elsewhere = await startWebReceiver();
  onTestFinished(elsewhere.stop);
  const { target } = await addReceiver((response) =>
    response.writeHead(307, { location: `http://127.0.0.1:${elsewhere.port}` }).end(),
  );
  expect((await api.targets.test(target.id)).message).toContain('Redirects are not followed');
  expect(elsewhere.received).toEqual([]);
});

test('no test, delivery or feed connects to an address that the policy refuses', async () => {
  let connections = 0;
  const inside = createServer((socket) => (connections++, socket.destroy()));
  onTestFinished(() => void inside.close());
  const port = await listen(inside);
  const { outbound } = server.services;
  server.services.outbound = testPolicy(undefined, []).outbound;
  onTestFinished(() => void (server.services.outbound = outbound));
  const refused = expect.stringContaining('private or local address');

  for (const protocol of ['ftp', 'ftps', 'sftp', 'http', 'https']) {
    const target = await addTarget({ kind: protocol.startsWith('http') ? 'api' : 'ftp', protocol, port });
    expect(await api.targets.test(target.id)).toEqual({ ok: false, message: refused });
    await api.inventory.saveFeed({ protocol, host: 'receiver.test', port, path: 'lot.csv', enabled: false });
    await expect(api.inventory.previewFeed()).rejects.toMatchObject({ message: refused });
  }
  await api.vehicles.publish(car.id);
  await untilDelivered(server);
  expect((await api.deliveries.list(car.id)).map(({ error }) => error)).toEqual(Array(5).fill(refused));
  expect(connections).toBe(0);
});
