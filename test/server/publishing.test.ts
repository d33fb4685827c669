import { until, untilProcessed } from '@lotlap/dev/client';
import { landmarks, project, sampleLap } from '@lotlap/dev/sample/index';
import { manifestSchema, mapPoint } from '@lotlap/domain';
import { expect, test } from 'vitest';
import { prunePublicBundles } from '../../server/src/tours/publishing.ts';
import { anyPhoto } from '../support/photos.ts';
import { useServer } from '../support/use-server.ts';

const server = await useServer();
const { api, call, addSampleVehicle, dealershipId } = await server.addDealer();

const get = (url) => server.call('GET', url);
const manifestAt = async (tourUrl) => manifestSchema.parse((await get(`${tourUrl}/manifest.json`)).body);
const tileOf = ({ tileUrl }) => tileUrl.replace(/\{\w+\}/g, '0');

test('shoppers keep the snapshot through edits, and always get one whole version while it is published again', async () => {
  const { id, tourUrl } = await addSampleVehicle('published', { mileage: 100 });
  const first = await manifestAt(tourUrl);
  await api.vehicles.update(id, { mileage: 200 });
  await api.vehicles.saveSpin(id, { backgroundMode: 'original', aligned: false });
  expect(await untilProcessed(api, id)).toMatchObject({ status: 'ready', live: true });
  expect(await manifestAt(tourUrl)).toEqual(first);

  const shopper = until(async () => {
    const { version, vehicle, spin } = await manifestAt(tourUrl);
    expect([vehicle.mileage, spin.posterUrl === first.spin.posterUrl]).toEqual(
      version === 1 ? [100, true] : [200, false],
    );
    for (const { smallUrl } of spin.frames) expect((await get(smallUrl)).status).toBe(200);
    return version === 2;
  });
  await api.vehicles.publish(id);
  await shopper;

  expect((await get(first.spin.posterUrl)).status).toBe(200);
  await server.sql(`update public_bundles set retired_at = retired_at - interval '4 days'`);
  await prunePublicBundles(server.services);
  expect((await get(first.spin.posterUrl)).status).toBe(404);
  expect((await get((await manifestAt(tourUrl)).spin.posterUrl)).status).toBe(200);
});

test('a hotspot is mapped onto the finished picture, and follows the car only on its own side', async () => {
  const { id, tourUrl, spin } = await addSampleVehicle();
  const { frameIndex, point } = landmarks.scratch;
  const spot = project(sampleLap[frameIndex].camera, point);
  const { remoteKey } = await api.vehicles.upload(id, { kind: 'closeup' }, await anyPhoto());
  await api.hotspots.add(id, {
    target: 'exterior',
    frameIndex,
    ...spot,
    type: 'damage',
    title: 'Scratch',
    panel: 'rear_bumper',
    photoKey: remoteKey,
  });
  await call('POST', `/vehicles/${id}/publish`);

  const [hotspot] = (await manifestAt(tourUrl)).hotspots;
  expect(hotspot).toMatchObject({
    ...mapPoint(spin.pictures.frames[frameIndex].transform, spot),
    panel: 'Rear bumper',
  });
  const shownIn = hotspot.track.map((place) => place.frameIndex);
  expect(shownIn).toEqual(expect.arrayContaining([frameIndex - 2, frameIndex, frameIndex + 2]));
  expect(shownIn).not.toContain(0);
  expect((await get(hotspot.photoUrl)).status).toBe(200);
});

test("publishing again stops serving a deleted hotspot's close-up, and no other", async () => {
  const { id, tourUrl } = await addSampleVehicle();
  for (const title of ['Deleted', 'Kept']) {
    const { remoteKey: photoKey } = await api.vehicles.upload(id, { kind: 'closeup' }, await anyPhoto());
    await api.hotspots.add(id, {
      target: 'exterior',
      frameIndex: 0,
      x: 0.5,
      y: 0.5,
      type: 'damage',
      title,
      photoKey,
    });
  }
  await api.vehicles.publish(id);
  const [deleted, kept] = (await manifestAt(tourUrl)).hotspots;
  expect((await get(deleted.photoUrl)).status).toBe(200);

  await api.hotspots.remove(deleted.id);
  await api.vehicles.publish(id);

  expect((await get(deleted.photoUrl)).status).toBe(404);
  expect((await get(kept.photoUrl)).status).toBe(200);
});

test.each(['unpublish', 'remove'])(
  'after %s the tour is unavailable and its pictures answer 404',
  async (action) => {
    const { id, tourUrl } = await addSampleVehicle('published');
    const { spin } = await manifestAt(tourUrl);
    const urls = [tourUrl, `${tourUrl}/manifest.json`, spin.frames[0].url, tileOf(spin.levels[1])];
    for (const url of urls) {
      const { status, headers } = await get(url);
      expect(status).toBe(200);
      expect(Math.max(...headers.get('cache-control').match(/\d+/g))).toBeLessThanOrEqual(300);
    }
    await api.vehicles[action](id);
    for (const url of urls) expect((await get(url)).status).toBe(404);
    expect((await get(tourUrl)).bytes).toEqual((await get('/tours/never-was')).bytes);
    expect((await get(tourUrl)).bytes.toString()).toContain('Tour unavailable');
  },
);

test("a tour zooms no further than the vehicle's resolution", async () => {
  const { spin } = await manifestAt((await addSampleVehicle('published')).tourUrl);
  expect(spin.levels.map(({ width }) => width)).toEqual([2048, 4096]);
  const tile = tileOf(spin.levels[1]);
  for (const end of ['8192/0/0-0.jpg', '4000/0/0-0.jpg', '4096/0/4-0.jpg', '4096/36/0-0.jpg', '4096/0.jpg']) {
    expect((await get(tile.replace('4096/0/0-0.jpg', end))).status, end).toBe(404);
  }
});

test('a tour does not serve the full-resolution masters, which would bypass its zoom limit', async () => {
  const { spin } = await manifestAt((await addSampleVehicle('published')).tourUrl);
  expect((await get(spin.frames[0].url.replace('large-0', 'master-0'))).status).toBe(404);
});

test("a dealer's site finds a tour by VIN or stock number, and oEmbed describes it", async () => {
  const { vin, tourUrl } = await addSampleVehicle('published', { stockNo: 'Web-1' });
  const find = async (query, dealer = dealershipId) =>
    (await get(`/dealers/${dealer}/tour.json?${query}`)).body.tour;
  expect(await find(`vin=${vin.toLowerCase()}`)).toEqual({ url: tourUrl, title: '2025 Lotlap Sample' });
  expect(await find('stock=WEB-1')).toMatchObject({ url: tourUrl });
  for (const query of ['', 'vin=1HGCM82633A004352&stock=Web-1', 'stock=%25'])
    expect(await find(query)).toBeNull();
  expect(await find(`vin=${vin}`, (await server.addDealer()).dealershipId)).toBeNull();

  const { body } = await get(`/oembed?maxwidth=400&url=${encodeURIComponent(tourUrl)}`);
  expect(body).toMatchObject({
    version: '1.0',
    type: 'rich',
    width: 400,
    html: expect.stringContaining(tourUrl),
  });
  expect((await get('/oembed?url=https://elsewhere.test/tours/x')).status).toBe(404);
});

test('a malformed tour address is refused in the documented shape', async () => {
  const { status, body } = await get('/tours/%zz');
  expect({ status, body }).toEqual({ status: 400, body: { code: 'invalid', message: expect.any(String) } });
});
