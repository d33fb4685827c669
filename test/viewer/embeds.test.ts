import { iframeSnippet, iframeUrlByVin, scriptSnippet } from '@lotlap/domain';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/use-server.ts';
import { accessFaults, drag, eventually, headingIn, PHONE, untilLoaded, useShopper } from './shopper.ts';

const { visit, site } = useShopper();
const server = await useServer();
let dealer, car;

beforeAll(async () => {
  dealer = await server.addDealer();
  car = await dealer.addSampleVehicle('published', { stockNo: 'A&B 7' });
});

const fullScreen = (scope) => scope.getByRole('button', { name: 'Full screen', exact: true });
const stageOf = (scope) => scope.getByRole('slider').boundingBox();

const likeAnIphone = (page) =>
  page.addInitScript(
    'delete Element.prototype.requestFullscreen; delete Document.prototype.fullscreenEnabled; delete Document.prototype.fullscreenElement',
  );

async function expectToOpenTourPage(page, button) {
  const [opened] = await Promise.all([page.context().waitForEvent('page'), button.click()]);
  await opened.waitForURL(car.tourUrl);
}

async function expectToTurn(page, tour) {
  await untilLoaded(tour);
  await drag(page, tour, { x: -100, y: 0 });
  await eventually(() => headingIn(tour)).toBeLessThan(300);
}

test('the snippet spins on another origin and goes full screen', async () => {
  const page = await visit(await site(iframeSnippet(car.tourUrl, 'Tour', 640)));
  const tour = page.frameLocator('iframe');
  await expectToTurn(page, tour);
  await fullScreen(tour).click();
  await eventually(() => page.evaluate(() => document.fullscreenElement?.tagName)).toBe('IFRAME');
  await tour.getByRole('button', { name: 'Leave full screen' }).click();
  await fullScreen(tour).waitFor();
});

test('without the full-screen API an embed opens the tour page, and that page fills the window', async () => {
  const host = await visit(await site(iframeSnippet(car.tourUrl, 'Tour')), PHONE, likeAnIphone);
  await expectToOpenTourPage(host, fullScreen(host.frameLocator('iframe')));

  const page = await visit(car.tourUrl, PHONE, likeAnIphone);
  await fullScreen(page).click();
  expect(await stageOf(page)).toMatchObject(PHONE.viewport);
});

test('nested in two frames with no permissions, it spins and every button works', async () => {
  const inner = await site(`<iframe src="${car.tourUrl}" width="600" height="450"></iframe>`);
  const page = await visit(await site(`<iframe src="${inner}" width="640" height="480"></iframe>`));
  const tour = page.frameLocator('iframe').frameLocator('iframe');
  await expectToTurn(page, tour);
  const labels = await tour
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel));
  expect(labels).toEqual(['Details', 'Zoom out', 'Zoom in', 'Full screen']);
  await tour.getByRole('button', { name: 'Details' }).click();
  await tour.getByText(car.vin).waitFor();
  await expectToOpenTourPage(page, fullScreen(tour));
});

test('oEmbed is discoverable, and its frame works in a sandbox that allows only scripts', async () => {
  const own = await visit(car.tourUrl);
  const preview = await fetch(await own.locator('meta[property="og:image"]').getAttribute('content'));
  expect(preview.headers.get('content-type')).toBe('image/jpeg');
  const { html } = await (
    await fetch(await own.locator('link[type="application/json+oembed"]').getAttribute('href'))
  ).json();

  const page = await visit(await site(html.replace('allowfullscreen', 'sandbox="allow-scripts"')));
  const tour = page.frameLocator('iframe');
  await expectToTurn(page, tour);
  expect(await fullScreen(tour).count()).toBe(0);
});

test.each([320, 1200])(
  'at %i px the snippet has a usable size, in a frame with no height and without its style',
  async (width) => {
    const snippet = iframeSnippet(car.tourUrl, 'Tour');
    for (const pasted of [snippet, snippet.replace(/style="[^"]*"/, '')]) {
      const editor = `<iframe src="${await site(pasted)}" width="100%" height="0" frameborder="0"></iframe>`;
      const page = await visit(await site(editor), { viewport: { width, height: 700 } });
      const size = await page
        .frameLocator('iframe')
        .locator('iframe')
        .evaluate((frame) => frame.getBoundingClientRect().toJSON());
      expect(size.width).toBe(width);
      expect(size.height).toBeGreaterThanOrEqual(Math.max(280, width / 3));
      expect(size.height).toBeLessThanOrEqual(720);
    }
  },
);

test('the script finds tours by VIN or stock number, shows nothing for other cars, and follows a changing page', async () => {
  const snippet = scriptSnippet(server.url, dealer.dealershipId).replace('{{VIN}}', car.vin.toLowerCase());
  const page = await visit(
    await site(
      `${snippet}<div data-lotlap-stock="A&amp;B 7"></div><div id="sold" data-lotlap-stock="gone"></div>`,
    ),
  );
  const sources = () => page.locator('iframe').evaluateAll((frames) => frames.map(({ src }) => src));
  await eventually(sources).toEqual([car.tourUrl, car.tourUrl]);
  await expectToTurn(page, page.frameLocator('[data-lotlap-vin] iframe'));
  expect(await page.locator('#sold').boundingBox()).toBeNull();

  await page.locator('[data-lotlap-vin]').evaluate((slot) => (slot.dataset.lotlapVin = '1LPCM826300000000'));
  await eventually(sources).toEqual([car.tourUrl]);
});

test("the address by VIN shows that dealership's tour, and is blank for another's", async () => {
  await untilLoaded(await visit(iframeUrlByVin(server.url, dealer.dealershipId, car.vin)));
  const other = await server.addDealer();
  const page = await visit(iframeUrlByVin(server.url, other.dealershipId, car.vin));
  expect(await page.locator('body').innerText()).toBe('');
});

test('an unknown tour says that it is unavailable', async () => {
  const page = await visit(`${server.url}/tours/unknown`, PHONE);
  expect(await page.getByRole('heading').innerText()).toBe('Tour unavailable');
  expect(await accessFaults(page)).toEqual([]);
});
