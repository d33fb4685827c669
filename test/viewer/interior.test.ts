import { untilProcessed } from '@lotlap/dev/client';
import { photograph } from '@lotlap/dev/sample/render/photograph';
import { billow, stripe } from '@lotlap/dev/sample/render/shapes';
import { iframeSnippet, toDegrees } from '@lotlap/domain';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/use-server.ts';
import {
  accessFaults,
  drag,
  eventually,
  headingIn,
  middleOf,
  PHONE,
  pictureOf,
  touch,
  useShopper,
} from './shopper.ts';

const { visit, site } = useShopper();
const FRAME = { viewport: { width: 480, height: 400 } };
const server = await useServer();
let tourUrl;

/** A red circle every 45° on a mottled green wall. */
function circles(_, { x, y, z }) {
  const inCircle = Math.hypot(stripe(toDegrees(Math.atan2(z, x)), 45), toDegrees(Math.asin(y))) < 8;
  const shade = 0.15 + billow(14 * x + 5 * y, 14 * z + 11 * y, 4) ** 2;
  return {
    colour: inCircle ? { x: 0.8, y: 0.02, z: 0.02 } : { x: shade / 2, y: shade, z: shade },
    onCar: true,
  };
}

beforeAll(async () => {
  const { api, call, addSampleVehicle } = await server.addDealer();
  const { id } = await addSampleVehicle('ready');
  for (let index = 0; index < 12; index++) {
    const angles = { pitchDeg: 0, rollDeg: 0 };
    const { photo } = photograph(circles, {
      width: 360,
      height: 480,
      fieldOfViewDeg: 53,
      yawDeg: 30 * index,
      ...angles,
    });
    await api.vehicles.upload(
      id,
      { kind: 'interior', index, headingDeg: 30 * index, ...angles },
      new Blob([await photo.toBuffer()]),
    );
  }
  expect((await untilProcessed(api, id)).panorama.state).toBe('ready');
  await api.hotspots.add(id, {
    target: 'interior',
    type: 'feature',
    title: 'Touch screen',
    yawDeg: 0,
    pitchDeg: 0,
  });
  await api.hotspots.add(id, {
    target: 'interior',
    type: 'damage',
    title: 'Worn bolster',
    yawDeg: 135,
    pitchDeg: -10,
  });
  ({ tourUrl } = (await call('POST', `/vehicles/${id}/publish`)).body);
});

async function enter(scope) {
  await scope.getByRole('button', { name: 'Interior', exact: true }).click();
  const marker = scope.getByRole('button', { name: 'Feature: Touch screen' });
  await marker.waitFor();
  return marker;
}

/** The middle and the shape of the red patch that covers a point. */
async function circleAt(page, { x, y }) {
  const { data, info } = await (await pictureOf(page)).raw().toBuffer({ resolveWithObject: true });
  function reach(step) {
    let count = 0;
    for (let at = (Math.round(y) * info.width + Math.round(x)) * 3; data[at] > data[at + 1]; at += step * 3)
      count++;
    return count;
  }
  const [left, right, up, down] = [-1, 1, -info.width, info.width].map(reach);
  return {
    offCentre: Math.hypot(left - right, up - down) / 2,
    stretch: Math.abs((up + down) / (left + right) - 1),
  };
}

const withoutWebGl = (page) =>
  page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind) {
      return kind === '2d' ? getContext.call(this, kind) : null;
    };
  });

test.each([
  ['with WebGL', undefined],
  ['without it', withoutWebGl],
])('markers show at once, circles stay round and no black shows, %s', async (_, prepare) => {
  const page = await visit(tourUrl, FRAME, prepare);
  expect(page.requested.filter((url) => /sphere|picture/.test(url))).toEqual([]);
  const marker = await enter(page);
  expect(page.requested.some((url) => url.includes('sphere'))).toBe(!prepare);
  await eventually(async () => (await circleAt(page, await middleOf(marker))).stretch).toBeLessThan(0.05);
  expect(await accessFaults(page)).toEqual([]);

  await drag(page, page, { x: 100, y: 0 });
  await eventually(async () => (await middleOf(marker)).x).toBeGreaterThan(320);
  await eventually(async () => (await circleAt(page, await middleOf(marker))).offCentre).toBeLessThan(6);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  for (const y of [190, -190]) {
    for (let pull = 0; pull < 4; pull++) await drag(page, page, { x: 0, y });
    const { data } = await (await pictureOf(page)).greyscale().raw().toBuffer({ resolveWithObject: true });
    expect(data.filter((value) => value < 40)).toHaveLength(0);
  }
});

test('the interior turns with a sideways swipe and lets the page scroll', async () => {
  const page = await visit(await site(`${iframeSnippet(tourUrl, 'Tour')}<p style="height:4000px">`), PHONE);
  const tour = page.frameLocator('iframe');
  await enter(tour);
  await touch(page, (share) => [{ x: 280 - 200 * share, y: 90 }]);
  await eventually(() => headingIn(tour)).toBeGreaterThan(30);
  await touch(page, (share) => [{ x: 80, y: 210 - 180 * share }]);
  await eventually(() => page.evaluate(() => scrollY)).toBeGreaterThan(100);
});

test('an interior that fails to load says so, and the list then opens it at a hotspot', async () => {
  const page = await visit(tourUrl, PHONE, (page) =>
    page.route(/picture/, (route) => route.abort(), { times: 1 }),
  );
  await page.getByRole('button', { name: 'Interior', exact: true }).click();
  await page.getByText('The interior did not load').waitFor({ state: 'attached' });
  await page.getByRole('button', { name: 'Exterior', pressed: true }).waitFor();

  await page.getByRole('listitem').getByText('Worn bolster').click();
  await page.getByRole('dialog', { name: 'Worn bolster' }).waitFor();
  await eventually(() => headingIn(page)).toBe(135);
});

test('the interior opens as a flat strip when the WebGL renderer fails to download', async () => {
  const page = await visit(tourUrl, FRAME, (page) => page.route(/sphere/, (route) => route.abort()));
  const marker = await enter(page);
  await eventually(async () => (await circleAt(page, await middleOf(marker))).stretch).toBeLessThan(0.05);
});
