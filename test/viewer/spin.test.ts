import { openAsBlob } from 'node:fs';
import { landmarks, project, sampleCloseupPath, sampleLap } from '@lotlap/dev/sample/index';
import { iframeSnippet } from '@lotlap/domain';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/use-server.ts';
import {
  accessFaults,
  DESKTOP,
  drag,
  eventually,
  headingIn,
  isZoomed,
  middleOf,
  PHONE,
  pictureOf,
  SMALL_FRAME,
  touch,
  untilLoaded,
  useShopper,
} from './shopper.ts';

const MARKUP = '</script><img src=x onerror=alert(1)><!--';
const { visit, site } = useShopper();
const server = await useServer();
let tourUrl, manifest;

beforeAll(async () => {
  const { api, call, addSampleVehicle } = await server.addDealer();
  const { id } = await addSampleVehicle('ready', { trim: `"><i>GT`, mileage: 12400 });
  const on = ({ frameIndex, point }) => ({
    target: 'exterior',
    frameIndex,
    ...project(sampleLap[frameIndex].camera, point),
  });
  const { remoteKey: photoKey } = await api.vehicles.upload(
    id,
    { kind: 'closeup' },
    await openAsBlob(sampleCloseupPath),
  );
  await api.hotspots.add(id, {
    ...on(landmarks.scratch),
    type: 'damage',
    title: 'Rear bumper scratch',
    severity: 'severe',
    photoKey,
  });
  await api.hotspots.add(id, {
    ...on(landmarks.leftFrontDoor),
    type: 'feature',
    title: MARKUP,
    note: MARKUP,
  });
  ({ tourUrl } = (await call('POST', `/vehicles/${id}/publish`)).body);
  manifest = await (await fetch(`${tourUrl}/manifest.json`)).json();
});

const longPage = () => site(`${iframeSnippet(tourUrl, 'Tour')}<p style="height:4000px">`);

test('in a long page a sideways swipe spins, a tap does nothing, a pinch zooms and an upward swipe scrolls', async () => {
  const page = await visit(await longPage(), PHONE);
  const tour = page.frameLocator('iframe');
  await untilLoaded(tour);

  await touch(page, (share) => [{ x: 60 + 127 * share, y: 100 }]);
  await eventually(() => headingIn(tour)).toBe(50);
  await touch(page, () => [{ x: 60, y: 100 }]);
  await touch(page, (share) => [{ x: 250 - 127 * share, y: 100 }]);
  await eventually(() => headingIn(tour)).toBe(320);
  expect(await isZoomed(tour)).toBe(false);

  await touch(page, (share) => [
    { x: 160 - 60 * share, y: 110 - 30 * share },
    { x: 200 + 60 * share, y: 120 + 30 * share },
  ]);
  await eventually(() => isZoomed(tour)).toBe(true);
  expect(await page.evaluate(() => [visualViewport.scale, scrollY])).toEqual([1, 0]);
  const tap = () => [{ x: 150, y: 30 }];
  await touch(page, tap, tap);
  await eventually(() => isZoomed(tour)).toBe(false);

  await touch(page, (share) => [{ x: 100, y: 210 - 180 * share }]);
  await eventually(() => page.evaluate(() => scrollY)).toBeGreaterThan(100);
  expect(await headingIn(tour)).toBe(320);
});

test('the wheel scrolls a page that embeds the tour, and zooms with Ctrl', async () => {
  const page = await visit(await longPage());
  const tour = page.frameLocator('iframe');
  await untilLoaded(tour);
  await page.mouse.move(300, 200);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  await eventually(() => isZoomed(tour)).toBe(true);
  await page.mouse.wheel(0, 120);
  await eventually(() => page.evaluate(() => scrollY)).toBe(120);
});

test('without OffscreenCanvas a sharp frame shows, and the mouse and the keys turn it', async () => {
  const page = await visit(tourUrl, { viewport: { width: 800, height: 600 }, deviceScaleFactor: 2 }, (page) =>
    page.addInitScript('delete window.OffscreenCanvas'),
  );
  await untilLoaded(page);
  await drag(page, page, { x: 145, y: 0 });
  await eventually(() => headingIn(page)).toBe(10);
  await page.keyboard.press('ArrowLeft');
  await eventually(() => headingIn(page)).toBe(0);
  await page.getByRole('slider').blur();

  const grey = (picture) =>
    picture.resize(1600, 1200, { fit: 'contain', background: '#fff' }).greyscale().raw().toBuffer();
  async function distanceFrom(url) {
    const [shown, frame] = [
      await grey(await pictureOf(page)),
      await grey(sharp(await (await fetch(url)).arrayBuffer())),
    ];
    return shown.reduce((sum, value, at) => sum + (value - frame[at]) ** 2, 0);
  }
  const { url, smallUrl } = manifest.spin.frames[0];
  await eventually(async () => (await distanceFrom(url)) / (await distanceFrom(smallUrl))).toBeLessThan(0.4);
});

test('the car turns before all of its frames have come, and a frame that fails is fetched again at the next rest', async () => {
  let failing = true;
  const page = await visit(tourUrl, DESKTOP, (page) =>
    page.route(/small-(?!32|14|5\.)/, (route) => (failing ? route.abort() : route.continue())),
  );
  await page.route(/large-/, (route) => route.abort());
  await untilLoaded(page);
  await drag(page, page, { x: 336, y: 0 });
  await eventually(() => headingIn(page)).toBe(50);
  failing = false;
  await eventually(() =>
    drag(page, page, { x: 0, y: 20 })
      .then(() => page.waitForTimeout(200))
      .then(() => headingIn(page)),
  ).toBe(70);
});

test.each([
  ['turns once by itself', 'no-preference', 36],
  ['does not turn by itself when motion is reduced', 'reduce', 1],
])('the car %s', async (_, reducedMotion, expectedHeadingCount) => {
  // The paused clock delivers every animation frame, however slow the machine is.
  const page = await visit(tourUrl, { ...PHONE, reducedMotion }, (page) =>
    page.clock.pauseAt(Date.now() + 3_600_000),
  );
  await untilLoaded(page);

  const headings = [];
  for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 48) {
    await page.clock.runFor(48);
    headings.push(await headingIn(page));
  }
  expect(new Set(headings).size).toBe(expectedHeadingCount);
  expect(headings.at(-1)).toBe(320);
});

/** Opens the tour and flicks the car through 60°, from 320° to 20°, after its first turn has ended. */
async function flickCar(reducedMotion) {
  const page = await visit(tourUrl, { ...PHONE, reducedMotion });
  await untilLoaded(page);
  await page.locator('.hint.shown').waitFor({ state: 'detached' });
  await eventually(() => headingIn(page)).toBe(320);
  await touch(page, (share) => [{ x: 40 + 85 * share, y: 200 }]);
  return page;
}

test('the car glides after a flick', async () => {
  const page = await flickCar('no-preference');
  await eventually(async () => (await headingIn(page)) % 320).toBeGreaterThan(100);
});

test('the car stops with the finger when motion is reduced', async () => {
  const page = await flickCar('reduce');
  // The large picture is fetched only once the car is at rest.
  await eventually(() => page.requested.findLast((url) => url.includes('large-'))).toContain('large-2.jpg');
  expect(await headingIn(page)).toBe(20);
});

test('zooming fetches only the tiles in sight, and nothing comes from another host', async () => {
  const page = await visit(tourUrl);
  await untilLoaded(page);
  const tiles = () => page.requested.filter((url) => url.includes('/zoom/4096/'));
  expect(page.requested.filter((url) => /zoom|sphere/.test(url))).toEqual([]);
  await page.mouse.move(200, 200);
  for (let notch = 0; notch < 7; notch++) await page.mouse.wheel(0, -100);
  await eventually(() => page.getByRole('button', { name: 'Zoom in' }).isDisabled()).toBe(true);
  await eventually(() => tiles().length).toBeGreaterThan(0);
  for (const url of tiles()) expect(url).toMatch(/\/32\/[01]-[01]\.jpg$/);
  expect(page.requested.filter((url) => !url.startsWith(server.url))).toEqual([]);
});

test('a marker stays within 2 px of its spot when the tour starts hidden, is resized and is zoomed', async () => {
  const page = await visit(
    await site(`<iframe src="${tourUrl}" width="700" height="400" frameborder="0" hidden></iframe>`),
  );
  const tour = page.frameLocator('iframe');
  const spot = manifest.hotspots
    .find(({ type }) => type === 'feature')
    .track.find(({ frameIndex }) => frameIndex === 32);
  async function missBy(width, height, zoom) {
    const scale = zoom * Math.min(width / manifest.spin.width, height / manifest.spin.height);
    const { x, y } = await middleOf(tour.getByRole('button', { name: /^Feature: / }));
    return Math.hypot(
      x - width / 2 - (spot.x - 0.5) * manifest.spin.width * scale,
      y - height / 2 - (spot.y - 0.5) * manifest.spin.height * scale,
    );
  }
  await page.locator('iframe').evaluate((frame) => (frame.hidden = false));
  await eventually(() => missBy(700, 400, 1)).toBeLessThan(2);
  await page.locator('iframe').evaluate((frame) => Object.assign(frame, { width: 450, height: 500 }));
  await eventually(() => missBy(450, 500, 1)).toBeLessThan(2);
  await tour.getByRole('button', { name: 'Zoom in' }).click();
  await eventually(() => missBy(450, 500, 2)).toBeLessThan(2);
});

test.each(Object.entries({ DESKTOP, PHONE, SMALL_FRAME }))(
  'the list turns the car to a hotspot and opens its card, and axe passes: %s',
  async (_, screen) => {
    const page = await visit(tourUrl, screen);
    await untilLoaded(page);
    const marker = page.getByRole('button', { name: 'Damage: Rear bumper scratch' });
    expect(await marker.count()).toBe(0);
    expect(await accessFaults(page)).toEqual([]);
    if (screen === SMALL_FRAME) await page.getByRole('button', { name: 'Features and damage' }).click();
    await page.getByRole('listitem').getByText('Rear bumper scratch').click();
    await eventually(() => headingIn(page)).toBe(170);

    const card = page.getByRole('dialog', { name: 'Rear bumper scratch' });
    expect(await card.innerText()).toContain('Severe');
    await eventually(() => card.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    expect(await accessFaults(page)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(screen.viewport.width);
    await page.keyboard.press('Escape');
    expect(await card.count()).toBe(0);
    await marker.click();
    await card.waitFor();
  },
);

test('what a dealer types stays text', async () => {
  const page = await visit(tourUrl);
  await page.getByRole('button', { name: `Feature: ${MARKUP}` }).click();
  expect(await page.getByRole('dialog').getByText(MARKUP).count()).toBe(2);
  expect(await page.locator('img[src=x], i').count()).toBe(0);
  expect(await page.locator('meta[property="og:description"]').getAttribute('content')).toBe(
    '"><i>GT · 12,400 mi. 360° tour from Harbor Motors',
  );
});
