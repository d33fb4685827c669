import { until, untilProcessed } from '@lotlap/dev/client';
import { sampleCabin, sampleCloseupPath } from '@lotlap/dev/sample/index';
import { mapPoint } from '@lotlap/domain';
import sharp from 'sharp';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { appSuite, POLL_OPTIONS } from './suite.ts';

// unpdf needs this to read a PDF's pictures, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

const suite = appSuite({ worker: true });

async function openSample(tab, options?) {
  const dealer = await suite.server.addDealer();
  const vehicle = await dealer.addSampleVehicle('ready');
  const phone = await suite.phone(options);
  await phone.signIn(dealer.email, `vehicles/${vehicle.id}/${tab}`);
  const stored = () => dealer.api.vehicles.get(vehicle.id);
  const manifest = async () => (await fetch(`${vehicle.tourUrl}/manifest.json`)).json();
  return { dealer, vehicle, phone, stored, manifest };
}

/** In fractions of the picture. */
async function markerOn(phone, picture) {
  const [marker, box] = [
    await phone.picture(/^Marker/).boundingBox(),
    await phone.picture(picture).boundingBox(),
  ];
  return {
    x: (marker.x + marker.width / 2 - box.x) / box.width,
    y: (marker.y + marker.height / 2 - box.y) / box.height,
  };
}

const near = ({ x, y }) => ({ x: expect.closeTo(x, 1.7), y: expect.closeTo(y, 1.7) });

test('a hotspot is added by a tap, moved by a drag, and stays on its spot through a new crop and background', async () => {
  const { dealer, vehicle, phone, stored } = await openSample('hotspots');
  await phone.see('Front left · 33 of 36');
  await phone.drag(phone.picture('Spin preview'), -110, 0);
  await phone.see(/^Left side/);
  await phone.tap(phone.picture('Spin preview'), 0.3, 0.5);
  await phone.fill({ Title: 'Alloy wheels' });
  await phone.button('Save').click();
  const added = await until(async () => (await stored()).hotspots[0]);
  expect(mapPoint(vehicle.spin.pictures.frames[added.frameIndex].transform, added)).toEqual(
    near({ x: 0.3, y: 0.5 }),
  );

  await phone.drag(phone.picture(/^Marker/), 0, 40);
  const moved = await until(async () => (await stored()).hotspots.find(({ y }) => y > added.y + 0.05));

  await phone.tab('Exterior').click();
  await phone.button('Edit spin').click();
  const [backdrop] = await dealer.api.backgrounds.list();
  const [preview] = await Promise.all([
    phone.page.waitForResponse((reply) => reply.request().postData()?.includes(backdrop.id)),
    phone.radio(backdrop.name).click(),
  ]);
  const drawn = phone.page.locator(`img[src="${(await preview.json()).frames[32].smallUrl}"]`).first();
  await until(() => drawn.evaluate((image) => image.naturalWidth), 60_000);
  await phone.toggle(/^Crop/).click();
  await phone.drag(phone.picture('Top right corner'), -100, 30);
  // Pins the status that the app sees, so that the worker cannot finish before the layout is measured.
  const processingVehicle = { ...(await stored()), status: 'processing' };
  await phone.page.route(`**/vehicles/${vehicle.id}`, (route) => route.fulfill({ json: processingVehicle }));
  await phone.button('Save').click();
  await phone.see('1 hotspot');
  await phone.see('Processing the spin');
  const pictureTop = async () => (await phone.picture('Spin preview').boundingBox()).y;
  const topWhileProcessing = await pictureTop();
  await phone.page.unrouteAll({ behavior: 'wait' });

  await until(async () => (await stored()).spin.crop);
  const { spin, hotspots } = await untilProcessed(dealer.api, vehicle.id);
  expect(spin).toMatchObject({ backgroundId: backdrop.id, crop: { width: expect.closeTo(0.66, 1) } });
  expect(hotspots).toEqual([moved]);
  await phone.see('Ready');
  expect(await pictureTop()).toBe(topWhileProcessing);
  const expected = near(mapPoint(spin.pictures.frames[moved.frameIndex].transform, moved));
  await expect.poll(() => markerOn(phone, 'Spin preview'), POLL_OPTIONS).toEqual(expected);

  await phone.picture(/^Marker/).click();
  await phone.button('Delete hotspot').click();
  await phone.confirm('Delete');
  await until(async () => (await stored()).hotspots.length === 0);
});

test('acceptance check 6, damage report: the PDF lists the scratch under its panel, with its close-up', async () => {
  const { vehicle, phone } = await openSample('hotspots');
  for (let frame = 32; frame > 18; frame--) await phone.button('Previous angle').click();
  await phone.tap(phone.picture('Spin preview'), 0.55, 0.7);
  await phone.radio('Damage').click();
  await phone.radio('Severe').click();
  await phone.button('Panel: Rear bumper').waitFor();
  await phone.fill({ Title: 'Rear bumper scratch' });
  await phone.choose('Choose photo', sampleCloseupPath);
  await phone.button('Remove photo').waitFor();
  await phone.button('Save').click();
  await phone.button('Damage report').click();
  const { bytes } = await phone.download(phone.button('Generate report'));

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf, { mergePages: true });
  expect(text).toMatch(/Rear bumper\s+1\s+Rear bumper scratch\s+Severe/);
  expect(text).toContain(vehicle.vin);
  expect(text).toContain('Harbor Motors');

  const thumb = (image) => image.resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const closeup = await thumb(sharp(sampleCloseupPath));
  const differences = await Promise.all(
    (await extractImages(pdf, 1)).map(async ({ data, width, height, channels }) => {
      const printed = await thumb(sharp(data, { raw: { width, height, channels } }));
      return printed.reduce((sum, value, at) => sum + Math.abs(value - closeup[at]), 0) / printed.length;
    }),
  );
  expect(differences).toHaveLength(2);
  expect(Math.min(...differences)).toBeLessThan(3);
});

test('acceptance checks 7 and 8 from the Outputs tab: a GIF of at most 720 px, and four zoom levels up to 16384 px', async () => {
  const { phone } = await openSample('outputs');
  const job = (name) => phone.page.getByRole('group', { name, exact: true });
  await phone.button('Export GIF').click();
  const gif = await phone.download(job('GIF').getByRole('button', { name: 'Save' }));
  const { format, width } = await sharp(gif.bytes).metadata();
  expect(format).toBe('gif');
  expect(width).toBeLessThanOrEqual(720);

  await phone.radio('16K').first().click();
  await phone.see(/so 16K is an enlargement/);
  expect(await phone.button('Export MP4').isDisabled()).toBe(true);
  await phone.button('Export tiles').click();
  const tiles = await phone.download(job('16K tiles').getByRole('button'));
  expect(JSON.parse(tiles.bytes).spin.levels.map((level) => level.width)).toEqual([2048, 4096, 8192, 16384]);

  await phone.context.setOffline(true);
  await phone.see('Offline — uploads will resume');
  for (const label of ['Publish', 'Export GIF', 'Export tiles'])
    expect(await phone.button(label).isDisabled()).toBe(true);
});

test('"Shoot interior" leads to a hotspot in the published interior, whose embed code can be copied', async () => {
  const { vehicle, phone, manifest } = await openSample('interior', { camera: 'scene' });
  await phone.show(sampleCabin[0].path);
  await phone.button('Shoot interior').click();
  await phone.walk({ kind: 'interior', count: 12, scenes: sampleCabin.map(({ path }) => path) });
  await phone.button('Done').click();
  await phone.see(/^12 of 12 uploaded/);
  await phone.text(/Stitching the panorama|side by side/).waitFor({ state: 'detached' });

  await phone.tab('Hotspots').click();
  await phone.radio('Inside').click();
  await phone.button('Previous angle').click();
  await phone.tap(phone.picture('Interior preview'), 0.5, 0.7);
  await phone.fill({ Title: 'Heated steering wheel' });
  await phone.button('Save').click();
  await phone.button('Publish').click();
  await phone.button('Copy embed code').click();
  await expect.poll(phone.getAlertLog, POLL_OPTIONS).toContain('Copied');
  expect(await phone.page.evaluate('navigator.clipboard.readText()')).toContain(
    `<iframe src="${vehicle.tourUrl}"`,
  );

  const { panorama, hotspots } = await manifest();
  expect(panorama.widthPx).toBe(panorama.heightPx * 2);
  expect(hotspots).toMatchObject([{ target: 'interior', yawDeg: expect.closeTo(-30, 0) }]);
  expect(hotspots[0].pitchDeg).toBeLessThan(-5);

  const tour = await phone.context.newPage();
  await tour.goto(vehicle.tourUrl);
  await tour.getByText('Interior', { exact: true }).first().click();
  await tour
    .getByRole('button', { name: /Heated steering wheel/ })
    .first()
    .waitFor();
  await tour.close();

  await phone.button('Unpublish').click();
  await phone.confirm('Unpublish');
  await phone.see('Not public yet');
  expect((await fetch(vehicle.tourUrl)).status).toBe(404);
});

test('a 2:1 picture is imported as the interior, and another shape is refused with the reason', async () => {
  const { phone, stored } = await openSample('interior');
  const picture = async (width, height) => ({
    name: 'cabin.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(sampleCabin[0].path).resize(width, height).toBuffer(),
  });
  await phone.choose('Import 360°', await picture(1600, 1200));
  await expect.poll(phone.getAlertLog, POLL_OPTIONS).toContain('This one is 1600 × 1200');
  await phone.choose('Import 360°', await picture(2048, 1024));
  await phone.see('Imported 360° picture');
  const { panorama } = await until(async () => (await stored()).panorama?.url && stored());
  expect(panorama).toMatchObject({ widthPx: 2048, heightPx: 1024 });
});

/** The centroid of the red pixels in fractions of the element, or null if it has none. */
async function findRedCentroid(element) {
  const { data, info } = await sharp(await element.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[index * info.channels] - data[index * info.channels + 1] < 128) continue;
    sum.x += (index % info.width) + 0.5;
    sum.y += Math.floor(index / info.width) + 0.5;
    sum.count++;
  }
  return sum.count > 0 ? { x: sum.x / sum.count / info.width, y: sum.y / sum.count / info.height } : null;
}

test('a tap near the corner of the interior preview stores the yaw and pitch of the pixel under it', async () => {
  const { dealer, vehicle, phone, stored } = await openSample('hotspots');
  const dotAtYaw34PitchMinus22 = `<svg width="2048" height="1024" viewBox="-180 -90 360 180">
    <rect x="-180" y="-90" width="360" height="180" fill="grey"/><circle cx="34" cy="22" r="2" fill="red"/></svg>`;
  const panorama = await sharp(Buffer.from(dotAtYaw34PitchMinus22)).jpeg().toBuffer();
  await dealer.api.vehicles.upload(vehicle.id, { kind: 'panorama' }, new Blob([panorama]));
  await phone.radio('Inside').click();

  const preview = phone.picture('Interior preview');
  const { x, y } = await until(() => findRedCentroid(preview), POLL_OPTIONS.timeout);
  await phone.tap(preview, x, y);
  await phone.fill({ Title: 'Glove box' });
  await phone.button('Save').click();
  const hotspot = await until(async () => (await stored()).hotspots[0]);
  expect(hotspot).toMatchObject({ yawDeg: expect.closeTo(34, 0), pitchDeg: expect.closeTo(-22, 0) });
});

test('a frame with no car is named with a Retake button before the tour is published', async () => {
  const { dealer, vehicle, phone, stored } = await openSample('exterior');
  const wall = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  await dealer.api.vehicles.upload(
    vehicle.id,
    { kind: 'exterior', index: 9, headingDeg: 90 },
    new Blob([wall]),
  );
  const { spin } = await untilProcessed(dealer.api, vehicle.id);
  await phone.page.reload();
  await phone.see('No car was found');
  await phone.button('Publish').click();
  const finished = new URL(spin.pictures.frames[9].smallUrl).pathname;
  await phone.page.getByRole('dialog').locator(`img[src*="${finished}"]`).waitFor();
  await phone.confirm('Retake Frame 10 · Right side');
  await phone.see('Right side: match the outline and press the shutter');
  expect((await stored()).live).toBe(false);
});

test('Publish lists faults that the server found after the vehicle was last fetched', async () => {
  const { vehicle, phone, stored } = await openSample('outputs');
  await phone.see('Tour zoom');
  await suite.server.sql(
    `update frames set fault = (array['blurred', 'cut_off', 'odd_outline'])[index] where vehicle_id = $1`,
    [vehicle.id],
  );
  await phone.button('Publish').click();
  await phone.button('Publish anyway').waitFor();

  const sheet = phone.page.getByRole('dialog');
  expect(await sheet.innerText()).toMatch(
    /Frame 2 .*is blurred.*Frame 3 .*is cut off.*Frame 4 .*outline differs/s,
  );
  expect(await sheet.getByRole('button', { name: /^Retake/ }).count()).toBe(3);
  expect((await stored()).live).toBe(false);
});

test('Publish shows the Outputs tab even if that tab was open earlier', async () => {
  const { phone } = await openSample('exterior');
  await phone.tab('Outputs').click();
  await phone.see('Not public yet');
  await phone.tab('Exterior').click();
  await phone.button('Publish').click();
  await expect.poll(() => phone.button('Copy embed code').isVisible(), POLL_OPTIONS).toBe(true);
});

test('a double tap on Publish publishes once', async () => {
  const { phone } = await openSample('outputs');
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await phone.button('Publish').click({ trial: true });
  await phone.button('Publish').evaluate((button) => {
    button.click();
    button.click();
  });
  await phone.button('View tour').waitFor();
  expect(requestUrls.filter((url) => url.endsWith('/publish'))).toHaveLength(1);
});
