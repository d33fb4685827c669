import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import type { Point } from '@lotlap/domain';
import axe from 'axe-core';
import type { Browser, BrowserContextOptions, FrameLocator, Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchBrowser } from '../support/browser.ts';

export const PHONE = { viewport: { width: 390, height: 760 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1200, height: 660 } };
export const SMALL_FRAME = { viewport: { width: 320, height: 280 } };

type Scope = Page | FrameLocator;

export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 60_000 });

/** A browser for the suite, and dealers' sites for it to visit. A test fails on any script error or blocked load. */
export function useShopper() {
  let browser: Browser;
  const problems: string[] = [];
  const closers: (() => unknown)[] = [];
  beforeAll(async () => void (browser = await launchBrowser()));
  afterAll(() => browser.close());
  afterEach(async () => {
    for (const close of closers.splice(0)) await close();
    expect(problems.splice(0)).toEqual([]);
  });

  async function visit(
    url: string,
    options: BrowserContextOptions = DESKTOP,
    prepare?: (page: Page) => unknown,
  ) {
    const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
    closers.push(() => context.close());
    context.setDefaultTimeout(90_000);
    const page = await context.newPage();
    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));
    page.on('pageerror', ({ message }) => problems.push(message));
    page.on('console', (said) => /Content Security|CORS/.test(said.text()) && problems.push(said.text()));
    await prepare?.(page);
    await page.goto(url);
    return Object.assign(page, { requested: requests });
  }

  /** Serves a page from an origin of its own. */
  async function site(body: string) {
    const html = `<!doctype html><meta name="viewport" content="width=device-width"><body style="margin:0">${body}`;
    const server = createServer((_, response) =>
      response.setHeader('content-type', 'text/html; charset=utf-8').end(html),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    closers.push(() => server.close());
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  }

  return { visit, site };
}

export const headingIn = async (scope: Scope) =>
  Number(await scope.getByRole('slider').getAttribute('aria-valuenow'));

export const isZoomed = (scope: Scope) => scope.getByRole('button', { name: 'Zoom out' }).isEnabled();

/** The hint appears once every frame has arrived. */
export const untilLoaded = (scope: Scope) => scope.getByText('Drag to turn').waitFor({ state: 'attached' });

export async function middleOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function drag(page: Page, scope: Scope, by: Point) {
  const { x, y } = await middleOf(scope.getByRole('slider'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + by.x, y + by.y, { steps: 5 });
  await page.mouse.up();
}

/** Real touches, which the browser may turn into scrolling. They carry their own times, so load cannot slow them. */
export async function touch(page: Page, ...strokes: ((share: number) => Point[])[]) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (timestamp += 0.012),
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  for (const fingersAt of strokes) {
    await send('touchStart', fingersAt(0));
    for (let step = 1; step <= 8; step++) await send('touchMove', fingersAt(step / 8));
    await send('touchEnd', []);
  }
}

/** The stage's pixels, without its controls. */
export async function pictureOf(page: Page) {
  const show = (visibility: string) =>
    page
      .locator('.controls, .marker, .hint')
      .evaluateAll((parts, value) => parts.forEach((part) => (part.style.visibility = value)), visibility);
  await show('hidden');
  const shot = await page.getByRole('slider').screenshot();
  await show('');
  return sharp(shot).removeAlpha();
}

export async function accessFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ preload: false })');
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
}
