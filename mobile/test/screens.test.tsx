import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { IDLE_POLL_MS } from '@/constants/timing';
import { openApp, pass, press, see, type } from './support/app';
import { CAR } from './support/cars';
import { photoNamed } from './support/photos';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

async function openCar(status: 'draft' | 'ready') {
  const app = await openApp({
    prepare: ({ api, addReadyCar }) =>
      status === 'ready' ? addReadyCar() : api.vehicles.create({ ...CAR, angleCount: 24 }),
  });
  await press(/2021 Honda Accord/);
  return app;
}

test('a vehicle is added, edited and deleted', async () => {
  await openApp();
  await see('No vehicles yet — add your first car');
  await press('Add vehicle');
  const fields = {
    VIN: CAR.vin.slice(1),
    'Stock number': 'A1',
    Year: '2021',
    Make: 'Honda',
    Model: 'Accord',
  };
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await press('Save');
  await see('VIN must be 17 characters');
  await press('Back');
  await see('Discard your changes?');
  await press('Cancel');
  await type('VIN', CAR.vin.toLowerCase());
  await press('Save');
  await see('Walk once round the car');

  await press('Edit vehicle');
  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue(CAR.vin);
  await press('Delete vehicle');
  await press('Delete');
  await see('No vehicles yet — add your first car');
});

test('a spin is walked, edited and published', async () => {
  const { device, aim } = await openCar('draft');
  await press('Shoot spin');
  await see('Face the nose of the car and press the shutter');
  await aim(200);
  await press('Shutter');
  for (let index = 1; index < 24; index++) await aim(200 - index * 15);
  expect(device.buzz).toHaveBeenCalledTimes(24);
  expect(device.holdScreen).toHaveBeenCalledWith('landscape');

  await press('Done');
  await see('Spin editor');
  expect(device.holdScreen.mock.results[0].value).toHaveBeenCalled();
  await press(/^Crop/, 'switch');
  await press('Save');
  await see('No hotspots yet');
  await pass(2000);
  await press('Publish');
  await press('Share link');
  expect(device.outputs.shareLink).toHaveBeenCalledWith(
    expect.stringContaining('/tours/'),
    '2021 Honda Accord',
  );
});

test('a retake of a frame with a hotspot asks for it to be checked', async () => {
  await openCar('ready');
  await press('Hotspots', 'tab');
  const [, marked] = /(\d+) of 24/.exec([(await see(/· \d+ of 24$/)).props.children].flat().join(''));
  await press('Add hotspot');
  await type('Title', 'Alloy wheels');
  await press('Save');
  await see('1 hotspot');
  await press('Exterior', 'tab');

  async function retake(number) {
    await press(new RegExp(`^Frame ${number}:`));
    await press('Retake');
    await press('Shutter');
    await see('Frames');
  }
  await retake(2);
  expect(screen.queryByText(/may have moved/)).toBeNull();
  await retake(marked);
  await see(/may have moved 1 hotspot/);
});

test('the camera stays closed without its permission, or with under 500 MB free', async () => {
  const { device } = await openCar('draft');
  device.camera.permission.mockResolvedValueOnce('denied');
  await press('Shoot spin');
  await press('Open settings');
  expect(device.camera.openSettings).toHaveBeenCalled();
  await press('Back');

  device.photos.freeBytes = async () => 499 * 1024 ** 2;
  await press('Shoot spin');
  await see(/Only 499 MB is free/);
  expect(screen.queryByLabelText('Shutter')).toBeNull();
});

test('offline and with no compass, an interior is shot by hand and shown side by side', async () => {
  const { setOnline } = await openCar('draft');
  await setOnline(false);
  await press('Interior', 'tab');
  await press('Shoot interior');
  await see('No compass: manual shutter');
  for (let shots = 0; shots < 12; shots++) await press('Shutter');
  await press('Done');
  await see(/side by side/);
  await see('12 photos waiting to upload');
  await setOnline(true);
  await see(/12 of 12 uploaded/);
});

test('after its retries run out on a failing server, an upload waits for the Retry button', async () => {
  const { switches } = await openCar('draft');
  await press('Shoot spin');
  switches.failing = true;
  await press('Shutter');
  await press('Close camera');
  await pass(160_000);
  await see('1 upload failed');
  switches.failing = false;
  await press('Retry');
  await see(/^1 of 24 uploaded/);
});

test('imports refuse too few photos and a panorama of the wrong shape', async () => {
  const { device } = await openCar('draft');
  const lap = (count) => Array.from({ length: count }, (_, at) => photoNamed(`${count - at}.jpg`));
  device.picker.choose
    .mockResolvedValueOnce([photoNamed('cabin.jpg', 4000, 3000)])
    .mockResolvedValueOnce(lap(23))
    .mockResolvedValueOnce(lap(30));
  await press('Interior', 'tab');
  await press('Import 360°');
  await see(/This one is 4000 × 3000/);

  await press('Exterior', 'tab');
  await press('Import photos');
  await press('Choose photos');
  await see('A spin needs at least 24 photos. You chose 23.');
  await press('Choose photos');
  await see('1.jpg · 1 of 30');
  await press('Import 24 photos');
  await see('Spin editor');
});

test('the spin editor says when the cut-outs have failed', async () => {
  const failCutouts = (vehicle) => ({
    ...vehicle,
    frames: vehicle.frames.map((frame) => ({ ...frame, previewUrl: null, analysisFailed: true })),
  });
  await openApp({
    prepare: ({ addReadyCar }) => addReadyCar(),
    wrapApi: (api) => ({
      ...api,
      vehicles: { ...api.vehicles, get: (id) => api.vehicles.get(id).then(failCutouts) },
    }),
  });
  await press(/2021 Honda Accord/);
  await press('Edit spin');
  await see('The car could not be cut out, so there is no preview. Save to try again.');
});

test('offline, damage is marked and its report is printed and shared', async () => {
  const { device, setOnline } = await openCar('ready');
  await see('Edit spin');
  await setOnline(false);
  await see('Offline — uploads will resume');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  device.picker.shoot.mockResolvedValueOnce([photoNamed('scratch.jpg')]);
  await press('Hotspots', 'tab');
  await press('Add hotspot');
  await press('Damage', 'radio');
  await type('Title', 'Rear bumper scratch');
  await press('Severe', 'radio');
  await press(/^Panel/);
  await press('Rear bumper', 'radio');
  await press('Take photo');
  await press('Save');
  await press('Damage report');
  await press('Generate report');
  await pass(100);

  const [[html]] = device.outputs.printer.print.mock.calls;
  expect(html).toMatch(/<h2>Rear bumper<\/h2>.*Rear bumper scratch.*Severe/s);
  expect(html).toContain('href="data:small-scratch.jpg"');
  expect(device.outputs.share).toHaveBeenCalledWith({
    uri: 'file:///report.pdf',
    name: 'A1-damage-report.pdf',
    mimeType: 'application/pdf',
  });
});

test('with photo access denied, an export cannot be saved but can be shared', async () => {
  const { device, switches } = await openCar('ready');
  device.outputs.save.mockResolvedValue(null);
  await press('Outputs', 'tab');
  await press('Export MP4');
  await see(/^Export started/);
  await see('Queued');
  await pass(3000);
  await press('Preview');
  await press('Close');
  await press('Save');
  await see(/Photo access is off/);
  await press('Share');
  expect(device.outputs.share).toHaveBeenCalledWith(expect.objectContaining({ name: 'A1-spin-HD.mp4' }));

  switches.failRenders = true;
  await press('Export GIF');
  await pass(3000);
  await see('Failed');
});

test('an owner changes the defaults, the backgrounds and the staff', async () => {
  const { device } = await openApp();
  await press('Settings');
  await press('72', 'radio');
  await pass(100);
  expect(screen.getByRole('radio', { name: '72' })).toBeChecked();

  device.picker.choose.mockResolvedValueOnce([photoNamed('Front_showroom.jpg')]);
  await press(/^Backgrounds/);
  await press('Add image');
  await see('Front showroom');
  await press('Back');

  await press(/^Staff/);
  await type('E-mail address', 'New@Lotlap.test');
  await press('Add to staff');
  await see('new@lotlap.test');

  const connections = [
    ['Inventory feed', 'Set up a feed'],
    ['Delivery targets', 'Add FTP target'],
    ['API keys'],
  ];
  for (const [title, form] of connections) {
    await press('Back');
    await press(new RegExp(`^${title}`));
    await pass(100);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    if (!form) continue;
    await press(form);
    await see(/^Save/);
    await press('Back');
  }
});

test('a photographer cannot change the defaults, and is warned of unsent work when signing out', async () => {
  const { setOnline } = await openApp({
    email: 'photographer@lotlap.test',
    prepare: ({ api }) => api.vehicles.create(CAR),
  });
  await press(/2021 Honda Accord/);
  await setOnline(false);
  await press('24 angles', 'radio');
  await press('Back');
  await press('Settings');
  await see('Only an owner can change these.');
  expect(screen.queryByText('Staff')).toBeNull();
  await press('Sign out');
  await see(/Work on 1 vehicle has not reached the server/);
  await press('Sign out');
  await see('Send code');
});

test('Inventory names a vehicle that was deleted elsewhere before its photos were uploaded', async () => {
  const { api } = await openApp({
    prepare: ({ api }) => Promise.all([api.vehicles.create(CAR), api.dealership.update({ wifiOnly: true })]),
  });
  await press(/2021 Honda Accord/);
  await press('Shoot spin');
  await press('Shutter');
  await press('Close camera');
  await see('1 photo waiting for Wi-Fi');
  await press('Back');

  const deletion = api.vehicles.list({}).then(({ items }) => api.vehicles.remove(items[0].id));
  await Promise.all([deletion, pass(IDLE_POLL_MS)]);
  await see('Someone deleted the 2021 Honda Accord');
  await see('Stock A1 is no longer in the inventory, so your 1 photo could not be uploaded.');
  await press('Got it');
  await waitFor(() => expect(screen.queryByText(/Someone deleted/)).toBeNull());
});

test('the screen stays awake for as long as a photo is uploading', async () => {
  const { device, switches } = await openCar('draft');
  await press('Shoot spin');
  switches.delayMs = 5000;
  await press('Shutter');
  await press('Close camera');
  await see('Uploading 1 of 1');
  const releaseWakeLock = device.keepAwake.mock.results.at(-1).value;
  expect(releaseWakeLock).not.toHaveBeenCalled();
  await see(/^1 of 24 uploaded/);
  expect(releaseWakeLock).toHaveBeenCalled();
});

test('an imported panorama replaces an existing interior only after Replace is pressed', async () => {
  const { device } = await openCar('draft');
  device.picker.choose.mockResolvedValue([photoNamed('cabin.jpg', 4000, 2000)]);
  await press('Interior', 'tab');
  await press('Shoot interior');
  await press('Shutter');
  await press('Close camera');
  await press('Import 360°');
  await see('Replace the interior?');
  expect(screen.queryByText('Imported 360° picture')).toBeNull();
  await press('Replace');
  await see('Imported 360° picture');
});

test('Publish is disabled while the interior is being stitched', async () => {
  const { device } = await openCar('ready');
  device.picker.choose.mockResolvedValue([photoNamed('cabin.jpg', 4000, 2000)]);
  await press('Interior', 'tab');
  await press('Import 360°');
  await see(/The interior is still being stitched/);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('opening a vehicle that another device shot caches every preview for offline use', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await openCar('ready');
  const expectedCalls = Array.from({ length: 24 }, (_, index) => [`https://lot.test/${index}`, 'disk']);
  await waitFor(() => expect(prefetch.mock.calls).toEqual(expectedCalls));
});

test('an unreadable file is not offered as a replacement for the interior', async () => {
  const { device } = await openCar('draft');
  device.picker.choose.mockResolvedValue([photoNamed('notes.jpg', 0, 0)]);
  await press('Interior', 'tab');
  await press('Shoot interior');
  await press('Shutter');
  await press('Close camera');
  await press('Import 360°');
  await see('That file is damaged or is not a picture');
  expect(screen.queryByText('Replace the interior?')).toBeNull();
});

test('the spin editor asks for the crop to be checked after the background changes', async () => {
  await openCar('ready');
  await press('Edit spin');
  await press(/^Crop/, 'switch');
  expect(screen.queryByText(/Check the crop/)).toBeNull();
  await press('Original', 'radio');
  await see('The car may have moved. Check the crop.');
});
