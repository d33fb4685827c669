import { until } from '@lotlap/dev/client';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { anyJpeg } from '../support/photos.ts';
import { SIDEWAYS } from './phone.ts';
import { appSuite, POLL_OPTIONS } from './suite.ts';

const suite = appSuite({ worker: false });

async function openDraft(options?, angleCount = 36) {
  const dealer = await suite.server.addDealer();
  const { id } = await dealer.addVehicle({ angleCount });
  const phone = await suite.phone({ viewport: SIDEWAYS, ...options });
  await phone.signIn(dealer.email, `vehicles/${id}/exterior`);
  const stored = (ready = (_vehicle) => true) =>
    until(async () => {
      const vehicle = await dealer.api.vehicles.get(id);
      return ready(vehicle) && vehicle;
    });
  return { phone, stored };
}

test('acceptance check 3, auto-capture: headings 0° to 350° record 36 frames and the status is captured', async () => {
  const { phone, stored } = await openDraft();
  await phone.button('Shoot spin').click();
  await phone.walk();
  await phone.button('Done').click();
  await phone.see('Spin editor');
  await phone.button('Back').click();
  await phone.see('Captured');

  const { frames } = await stored(({ status }) => status === 'captured');
  expect(frames).toHaveLength(36);
  for (const { index, headingDeg } of frames) expect(headingDeg).toBeCloseTo(index * 10, 0);

  await phone.button('Frame 8: Done').click();
  await phone.confirm('Retake');
  await phone.button('Shutter').click();
  await phone.see('Captured');
  const retaken = await stored((vehicle) => vehicle.frames[7].id !== frames[7].id);
  expect(retaken.frames.toSpliced(7, 1)).toEqual(frames.toSpliced(7, 1));
});

test('acceptance check 4, compass fallback: with no compass the manual shutter appears', async () => {
  const { phone, stored } = await openDraft({ compass: false });
  await phone.button('Shoot spin').click();
  await phone.see('No compass: manual shutter');
  for (const angle of [1, 2]) {
    await phone.see(`Angle ${angle} of 36`);
    await phone.button('Shutter').click();
  }
  const { frames } = await stored(({ photoCount }) => photoCount === 2);
  expect(frames.map(({ headingDeg }) => headingDeg)).toEqual([0, 10]);
});

test('acceptance check 5, offline queue: 36 frames shot offline upload later, and every frame shows done', async () => {
  const { phone, stored } = await openDraft();
  await phone.button('Shoot spin').waitFor();
  await phone.context.setOffline(true);
  await phone.button('Shoot spin').click();
  await phone.walk();
  await phone.button('Close camera').click();
  await phone.see('Offline — uploads will resume');
  await phone.see('36 photos waiting to upload');
  expect(await phone.button(/^Frame \d+: Waiting/).count()).toBe(36);
  expect((await stored()).frames).toEqual([]);

  await phone.context.setOffline(false);
  await phone.see(/^36 of 36 uploaded/);
  expect(await phone.button(/^Frame \d+: Done/).count()).toBe(36);
  await phone.text('Offline — uploads will resume').waitFor({ state: 'detached' });
  expect(await stored()).toMatchObject({ status: 'captured', photoCount: 36 });
});

test('a lap cut short by a restart keeps its unsent photos, and resumes with the compass turned', async () => {
  const { phone, stored } = await openDraft({}, 24);
  await phone.button('Shoot spin').click();
  await phone.page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await phone.walk({ count: 24, to: 3 });
  await phone.button('Close camera').click();
  await phone.see('3 photos waiting to upload');

  await phone.page.reload();
  await phone.see('3 photos waiting to upload');
  await phone.aim(355);
  await phone.button('Shoot spin').click();
  await phone.button('Resume').click();
  await phone.aim(10);
  await phone.captured(4);
  await phone.page.unrouteAll();
  const { frames } = await stored(({ photoCount }) => photoCount === 4);
  expect(frames[3]).toMatchObject({ index: 3, headingDeg: expect.closeTo(45, 0) });
});

test('acceptance check 11, camera denied: the explanation and the settings link appear', async () => {
  const { phone } = await openDraft({ camera: 'denied' });
  await phone.button('Shoot spin').click();
  await phone.see(/Lotlap needs the camera/);
  await phone.button('Open settings').click();
  await expect.poll(phone.getAlertLog, POLL_OPTIONS).toContain('site settings');
});

test('an imported lap is ordered 1, 2 … 10, starts at the chosen nose and follows the chosen direction', async () => {
  const { phone, stored } = await openDraft({}, 24);
  // Each photo's width tells which it is.
  const jpeg = (width) =>
    sharp({ create: { width, height: 400, channels: 3, background: 'grey' } })
      .jpeg()
      .toBuffer();
  const photo = async (number) => ({
    name: `${number}.jpeg`,
    mimeType: 'image/jpeg',
    buffer: number === 5 ? Buffer.from('damaged') : await jpeg(600 + number),
  });
  const numbers = Array.from({ length: 48 }, (_, at) => at + 1).sort();
  await phone.button('Import photos').click();
  await phone.choose('Choose photos', await Promise.all(numbers.map(photo)));
  await phone.button('Next angle').click();
  await phone.button('Next angle').click();
  await phone.see('3.jpeg · 3 of 48');
  await phone.radio('Counterclockwise').click();
  await phone.button('Import 24 photos').click();
  await phone.see('Spin editor');

  // A file that the browser cannot show is still sent, as HEIC must be, and the server has the last word.
  await phone.button('Back').click();
  await phone.button('Frame 24: Failed').waitFor();
  await phone.see(/damaged, cut off or not a picture/);
  const { frames } = await stored(({ photoCount }) => photoCount === 23);
  expect(frames.slice(0, 5).map(({ width }) => width - 600)).toEqual([3, 1, 47, 45, 43]);
});

test('a chosen photo replaces one frame and no other', async () => {
  const dealer = await suite.server.addDealer();
  const { id, frames } = await dealer.addSampleVehicle('captured');
  const phone = await suite.phone();
  await phone.signIn(dealer.email, `vehicles/${id}/exterior`);

  await phone.button('Frame 8: Done').click();
  await phone.choose('Choose photo', {
    name: '8.jpg',
    mimeType: 'image/jpeg',
    buffer: await anyJpeg(800, 600),
  });

  const replacement = expect.objectContaining({ index: 7, headingDeg: 70, width: 800, height: 600 });
  const getFrames = async () => (await dealer.api.vehicles.get(id)).frames;
  await expect.poll(getFrames, POLL_OPTIONS).toEqual(frames.with(7, replacement));
});

test('a chosen file that is not a picture leaves an unsent frame in place', async () => {
  const { phone, stored } = await openDraft();
  await phone.button('Shoot spin').waitFor();
  await phone.context.setOffline(true);
  await phone.button('Shoot spin').click();
  await phone.walk({ to: 1 });
  await phone.button('Close camera').click();

  await phone.button('Frame 1: Waiting').click();
  await phone.choose('Choose photo', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await phone.see('That file is damaged or is not a picture');

  await phone.context.setOffline(false);
  await expect.poll(stored, POLL_OPTIONS).toMatchObject({ photoCount: 1 });
});

test('the camera reopens when the app returns to the foreground', async () => {
  const { phone, stored } = await openDraft({ compass: false });
  await phone.button('Shoot spin').click();
  await phone.button('Shutter').click({ trial: true });
  const firstVideo = await phone.page.locator('video').elementHandle();

  for (const visibilityState of ['hidden', 'visible']) {
    await phone.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
  await firstVideo.waitForElementState('hidden');

  await phone.button('Shutter').click();
  await expect.poll(stored, POLL_OPTIONS).toMatchObject({ photoCount: 1 });
});
