import { until } from '@lotlap/dev/client';
import { startWebReceiver } from '@lotlap/dev/receivers/webhook';
import { afterAll, expect, test } from 'vitest';
import { buildApi } from '../../server/src/http/api.ts';
import { createLog } from '../../server/src/log.ts';
import { caller } from '../support/dealers.ts';
import { anyJpeg, exterior, formOf } from '../support/photos.ts';
import { useServer } from '../support/use-server.ts';

/** Opening a route to everyone, or to more than owners, takes a line here. */
const OPEN = [
  'POST /auth/code',
  'POST /auth/verify',
  'GET /health',
  'GET /openapi.json',
  'GET /oembed',
  /^GET \/tours\//,
  /^GET \/dealers\//,
];
const FOR_PEOPLE = ['GET /me', 'POST /auth/sign-out'];
const FOR_ALL_MEMBERS = [/^\w+ \/(vehicles|hotspots|renders|deliveries|media)\b/, 'GET /backgrounds'];
const FOR_KEYS = [/^POST \/inventory\/imports/, 'POST /inventory/feed/sync'];

const listed = (list, route) =>
  list.some((entry) => (entry instanceof RegExp ? entry.test(route) : entry === route));

let log = '';
const server = await useServer({
  settings: { LOG_LEVEL: 'debug' },
  handIn: () => ({ log: createLog('debug', { write: (line) => (log += line) }) }),
});
const receiver = await startWebReceiver();
afterAll(receiver.stop);

const owner = await server.addDealer();
const rival = await server.addDealer();
const photographer = await owner.addStaff();
const key = await owner.api.keys.create('Inventory system');
const target = await owner.api.targets.add({
  kind: 'api',
  protocol: 'http',
  host: '127.0.0.1',
  port: receiver.port,
  secret: 'signing-secret',
});
const vehicle = await owner.addSampleVehicle('published');
const hotspot = { target: 'exterior', frameIndex: 0, x: 0.5, y: 0.5, type: 'feature', title: 'Badge' };
const [bundle] = /[\w-]{36}/.exec(vehicle.spin.pictures.frames[0].url);

const IDS = {
  vehicles: vehicle.id,
  hotspots: (await owner.api.hotspots.add(vehicle.id, hotspot)).id,
  renders: (await owner.api.renders.start(vehicle.id, { format: 'tiles' })).id,
  deliveries: (await owner.api.deliveries.list(vehicle.id))[0].id,
  backgrounds: (await owner.api.backgrounds.list())[0].id,
  users: photographer.user.id,
  'delivery-targets': target.id,
  'api-keys': key.id,
};
/** Valid for every route that takes an id, so that only the id can be the reason for a refusal. */
const BODY = { ...hotspot, role: 'owner', format: 'gif', backgroundMode: 'white', aligned: true };

const { paths } = (await server.call('GET', '/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);

async function statusOf(call, route) {
  const [method, template] = route.split(' ');
  const values = { id: IDS[template.split('/')[1]], index: 0, bundle, '*': 'large-0.jpg' };
  const path = template.replace(
    /\{(.+?)\}/g,
    (_, name) => values[name] ?? expect.unreachable(`No test value for ${name} in ${route}`),
  );
  const body = path.endsWith('/frames') ? formOf({ ...exterior(0), file: await anyJpeg() }) : BODY;
  return (
    await call(
      method,
      `${path}?backgroundMode=white&aligned=true`,
      /GET|DELETE/.test(method) ? undefined : body,
    )
  ).status;
}

test.each(routes.filter((route) => !listed(OPEN, route)))(
  '%s refuses no session, another dealership and the wrong role',
  async (route) => {
    expect(await statusOf(server.call, route)).toBe(401);
    expect(await statusOf(caller(server.url, 'made-up'), route)).toBe(401);
    if (route.includes('{')) expect(await statusOf(rival.call, route)).toBe(404);
    if (!listed([...FOR_ALL_MEMBERS, ...FOR_PEOPLE], route))
      expect(await statusOf(photographer.call, route)).toBe(403);
    if (!listed([...FOR_ALL_MEMBERS, ...FOR_KEYS], route))
      expect(await statusOf(caller(server.url, key.key), route)).toBe(403);
  },
);

test('the same addresses work for their owner', async () => {
  await until(async () => (await owner.api.renders.get(IDS.renders)).state === 'done');
  const readable = routes.filter((route) => route.startsWith('GET') && !listed(OPEN, route));
  expect(readable.length).toBeGreaterThan(12);
  for (const route of readable) expect(await statusOf(owner.call, route), route).toBe(200);
});

test("no list shows another dealership's records, and none can be referred to", async () => {
  for (const route of routes.filter((each) => /^GET [^{]+$/.test(each))) {
    const text = (await rival.call('GET', route.slice(4))).bytes.toString();
    for (const id of [...Object.values(IDS), owner.dealershipId]) expect(text, route).not.toContain(id);
  }
  const own = await rival.addSampleVehicle('captured');
  await expect(
    rival.api.vehicles.saveSpin(own.id, {
      backgroundMode: 'custom',
      aligned: true,
      backgroundId: IDS.backgrounds,
    }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(rival.api.dealership.update({ defaultBackgroundId: IDS.backgrounds })).rejects.toMatchObject({
    status: 400,
  });
  await expect(
    rival.api.hotspots.add(own.id, { ...hotspot, photoKey: vehicle.frames[0].remoteKey }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(rival.addVehicle({ id: vehicle.id })).rejects.toMatchObject({
    kind: expect.stringMatching(/conflict|missing/),
  });
});

test('a photographer cannot add a background through the frame route', async () => {
  const reply = await photographer.call(
    'POST',
    `/vehicles/${vehicle.id}/frames`,
    formOf({ kind: 'background', file: await anyJpeg() }),
  );
  expect(reply.status).toBe(403);
});

test('a route that names no access rule stops the server from starting', async () => {
  const app = await buildApi(server.services);
  expect(() => app.get('/forgotten', () => 'open')).toThrow('names no access rule');
});

test('a private picture needs its own pass, which ends with the session', async () => {
  const staff = await owner.addStaff();
  const { frames, tourUrl } = await staff.api.vehicles.get(vehicle.id);
  const [first, second] = frames.map(({ previewUrl }) => new URL(previewUrl));
  expect((await fetch(first)).status).toBe(200);
  expect((await fetch(first.origin + first.pathname)).status).toBe(401);
  expect((await fetch(first.origin + first.pathname + second.search)).status).toBe(401);
  for (const path of [
    first.pathname,
    `/media/${frames[0].remoteKey}`,
    `/media/${bundle}/mask-0.png`,
    `/media/${bundle}/..%2F${frames[0].remoteKey}`,
  ]) {
    expect((await fetch(tourUrl + path)).status, path).toBe(404);
  }
  await owner.api.staff.remove(staff.user.id);
  expect((await fetch(first)).status).toBe(401);
});

test('an API key works until it is revoked', async () => {
  const made = await owner.api.keys.create('Website');
  expect((await caller(server.url, made.key)('GET', '/vehicles')).body.total).toBe(1);
  expect(JSON.stringify(await owner.api.keys.list())).not.toContain(made.key);
  await owner.api.keys.revoke(made.id);
  expect((await caller(server.url, made.key)('GET', '/vehicles')).status).toBe(401);
});

test('the log holds no code, token, pass or secret, even when a query fails', async () => {
  await server.sql(`alter table delivery_targets add check (host <> 'broken.test')`);
  const failed = await owner.call('POST', '/delivery-targets', {
    kind: 'ftp',
    host: 'broken.test',
    username: 'the-user-name',
    secret: 'the-ftp-secret',
  });
  expect(failed).toMatchObject({ status: 500, body: { message: expect.stringContaining('reference') } });
  expect(log).toContain('violates check constraint');

  const codes = server.mailbox.mails.map(({ code }) => new RegExp(`(?<![\\w.])${code}\\b`));
  for (const secret of [
    owner.token,
    key.key,
    'pass=',
    'signing-secret',
    'the-ftp-secret',
    'the-user-name',
    ...codes,
  ])
    expect(log).not.toMatch(secret);
  expect(JSON.stringify(await server.sql('select * from delivery_targets'))).not.toContain('signing-secret');
});
