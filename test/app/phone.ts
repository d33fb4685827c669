import { readFile } from 'node:fs/promises';
import { until } from '@lotlap/dev/client';
import { type FrameKind, toRadians } from '@lotlap/domain';
import type { Browser, BrowserContextOptions, Locator } from 'playwright-core';
import { launchBrowser } from '../support/browser.ts';
import type { startServer } from '../support/server.ts';

type Server = Awaited<ReturnType<typeof startServer>>;

export const UPRIGHT = { width: 390, height: 844 };
export const SIDEWAYS = { width: 844, height: 390 };

const SENSOR = 'absolute-orientation';

/** Chromium with its own test camera, at a rate that leaves the processor to the app. */
export const launchPhoneBrowser = () => launchBrowser(['--use-fake-device-for-media-stream=fps=5']);

/** A level phone whose back camera points at a heading: sideways for the exterior, upright for the interior. */
function quaternionFor(headingDeg: number, kind: FrameKind) {
  const half = toRadians((kind === 'exterior' ? 90 : 0) - headingDeg) / 2;
  const [s, c] = [Math.sin(half) * Math.SQRT1_2, Math.cos(half) * Math.SQRT1_2];
  return kind === 'exterior' ? { x: s, y: -c, z: s, w: c } : { x: c, y: s, z: s, w: c };
}

/** Replaces the camera's stream with a canvas, for when the pictures matter. Text, so that no compiler edits it. */
const SCENE_CAMERA = `{
  const canvas = document.createElement('canvas');
  let picture;
  const draw = () => picture && canvas.getContext('2d').drawImage(picture, 0, 0);
  setInterval(() => document.querySelector('video')?.srcObject && draw(), 250);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  window.showScene = async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    picture = await createImageBitmap(image);
    if (canvas.width !== picture.width) Object.assign(canvas, { width: picture.width, height: picture.height });
    const video = document.querySelector('video');
    for (let frames = 0; frames < 3; frames++) {
      draw();
      if (video) await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    }
  };
}`;

/** Records every alert's text, because a toast can expire before a slow test looks for it. */
const ALERT_RECORDER = `{
  window.alertTexts = new Set();
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) alertTexts.add(alert.textContent);
  }).observe(document, { childList: true, characterData: true, subtree: true });
}`;

type PhoneOptions = BrowserContextOptions & {
  /** Defaults to Chromium's test pattern. A `scene` camera shows what `show` gives it. */
  camera?: 'pattern' | 'scene' | 'denied';
  /** Defaults to true. */
  compass?: boolean;
};

/** The production web app in a phone-sized window, on its real browser adapters. */
export async function openPhone(
  browser: Browser,
  server: Pick<Server, 'url' | 'mailbox'>,
  { camera = 'pattern', compass = true, ...options }: PhoneOptions = {},
) {
  const permissions = ['accelerometer', 'gyroscope', 'magnetometer', 'clipboard-read', 'clipboard-write'];
  if (camera !== 'denied') permissions.push('camera');
  const context = await browser.newContext({
    viewport: UPRIGHT,
    reducedMotion: 'reduce',
    permissions,
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.LOTLAP_WAIT_MS ?? 90_000));
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.addInitScript(ALERT_RECORDER);
  if (camera === 'scene') await page.addInitScript(SCENE_CAMERA);

  const devtools = await context.newCDPSession(page);
  const aim = (headingDeg: number, kind: FrameKind = 'exterior') =>
    devtools.send('Emulation.setSensorOverrideReadings', {
      type: SENSOR,
      reading: { quaternion: quaternionFor(headingDeg, kind) },
    });
  if (compass) {
    await devtools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type: SENSOR });
    await aim(0);
  }

  const role = (name: Parameters<typeof page.getByRole>[0]) => (label: string | RegExp) =>
    page.getByRole(name, { name: label, exact: true });
  const [button, field] = [role('button'), role('textbox')];
  const text = (words: string | RegExp) => page.getByText(words, { exact: true }).filter({ visible: true });
  const see = (words: string | RegExp) => text(words).first().waitFor();
  const open = (path = '') => page.goto(`${server.url}/app/${path}`);
  const captured = (count: number) =>
    page.locator(`[aria-label="Angles captured"][aria-valuenow="${count}"]`).waitFor();
  const show = async (path: string) =>
    page.evaluate(`showScene('data:image/jpeg;base64,${await readFile(path, 'base64')}')`);

  async function askForCode(email: string) {
    const earlier = server.mailbox.codesFor(email).length;
    await field('E-mail address').fill(email);
    await button('Send code').click();
    return until(() => server.mailbox.codesFor(email)[earlier]);
  }

  return {
    context,
    page,
    errors,
    aim,
    show,
    open,
    button,
    field,
    text,
    see,
    captured,
    askForCode,
    /** Every alert and toast since the page loaded, one on each line. */
    getAlertLog: () => page.evaluate<string>(`[...alertTexts].join('\\n')`),
    tab: role('tab'),
    radio: role('radio'),
    toggle: role('switch'),
    picture: role('img'),
    /** Presses a button of the open sheet. */
    confirm: (label: string) =>
      page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click(),

    async signIn(email: string, path = '') {
      await open(path);
      await field('Six-digit code').fill(await askForCode(email));
      await field('Six-digit code').waitFor({ state: 'detached' });
    },

    async fill(fields: Record<string, string>) {
      for (const [label, value] of Object.entries(fields)) await field(label).fill(value);
    },

    async choose(label: string, files: Parameters<Locator['setInputFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(label).click()]);
      await chooser.setFiles(files);
    },

    async download(from: Locator) {
      const [download] = await Promise.all([page.waitForEvent('download'), from.click()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** In fractions of the element. */
    async tap(target: Locator, x: number, y: number) {
      await target.hover();
      const { width, height } = (await target.boundingBox())!;
      await target.click({ position: { x: x * width, y: y * height } });
    },

    /** From the element's middle, in points. */
    async drag(target: Locator, byX: number, byY: number) {
      await target.hover();
      const { x, y, width, height } = (await target.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + byX, y + height / 2 + byY, { steps: 12 });
      await page.mouse.up();
    },

    /** Steps from marker to marker of a lap of `count`, pressing the shutter only for the first. */
    async walk({
      kind = 'exterior' as FrameKind,
      count = 36,
      from = 0,
      to = Infinity,
      scenes = [] as string[],
    } = {}) {
      for (let index = from; index < Math.min(to, count); index++) {
        if (index === 0) await captured(0);
        if (scenes[index]) await show(scenes[index]!);
        await aim((index * 360) / count, kind);
        if (index === 0) await button('Shutter').click();
        await captured(index + 1);
      }
    },
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
