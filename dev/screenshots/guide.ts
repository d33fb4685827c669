import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mapPoint } from '@lotlap/domain';
import sharp from 'sharp';
import { launchPhoneBrowser, openPhone, SIDEWAYS } from '../../test/app/phone.ts';
import { startServer } from '../../test/support/server.ts';
import { untilProcessed } from '../client.ts';
import { TEST_DEALERSHIP } from '../logins.ts';
import { landmarks, project, sampleCabin, sampleCloseupPath, sampleLap } from '../sample/index.ts';

/* Makes the pictures of docs/photographers.md: npx tsx dev/screenshots/guide.ts */

const FOLDER = join(import.meta.dirname, '../../docs/images');
const UPRIGHT = { width: 390, height: 760 };

const server = await startServer({ webApp: true });
const browser = await launchPhoneBrowser();
try {
  await mkdir(FOLDER, { recursive: true });
  const dealer = await server.addDealer({ name: TEST_DEALERSHIP });
  await dealer.seedVehicles(3);
  const ready = await dealer.addSampleVehicle('ready', { stockNo: 'A1042' });
  const draft = await dealer.addVehicle({ stockNo: 'A1043' });
  const phone = await openPhone(browser, server, {
    camera: 'scene',
    viewport: SIDEWAYS,
    deviceScaleFactor: 1.5,
  });
  const { page, see } = phone;
  const press = (label: string | RegExp) => phone.button(label).click();

  async function save(name: string) {
    await page.waitForTimeout(1500);
    await sharp(await page.screenshot())
      .webp({ quality: 80 })
      .toFile(join(FOLDER, `app-${name}.webp`));
  }

  await phone.signIn(dealer.email, `vehicles/${draft.id}/exterior`);
  await phone.show(sampleLap[0]!.path);
  await press('Shoot spin');
  await phone.context.setOffline(true);
  await phone.walk({ to: 13, scenes: sampleLap.map(({ path }) => path) });
  await save('capture');
  await press('Close camera');
  await page.setViewportSize(UPRIGHT);
  await save('offline');
  await phone.context.setOffline(false);
  await see(/^13 of 36 uploaded/);
  await press('Back');
  await save('inventory');

  await press(/A1042/);
  await press('Edit spin');
  await phone.radio((await dealer.api.backgrounds.list())[0]!.name).click();
  await page.waitForTimeout(4000);
  await save('editor');
  await press('Back');
  await phone.confirm('Discard');

  await phone.tab('Interior').click();
  await phone.show(sampleCabin[0]!.path);
  await press('Shoot interior');
  const cabin = { kind: 'interior', count: 12, scenes: sampleCabin.map(({ path }) => path) } as const;
  await phone.walk({ ...cabin, to: 11 });
  await phone.aim(316, 'interior');
  await save('interior');
  await phone.walk({ ...cabin, from: 11 });
  await press('Done');
  await see(/^12 of 12 uploaded/);
  await untilProcessed(dealer.api, ready.id);

  await phone.tab('Hotspots').click();
  const { frameIndex, point } = landmarks.scratch;
  for (let frame = 32; frame > frameIndex; frame--) await press('Previous angle');
  const { x, y } = mapPoint(
    ready.spin!.pictures!.frames[frameIndex]!.transform,
    project(sampleLap[frameIndex]!.camera, point),
  );
  await phone.tap(phone.picture('Spin preview'), x, y);
  await phone.radio('Damage').click();
  await phone.fill({ Title: 'Rear bumper scratch', Note: 'Through the clear coat.' });
  await phone.choose('Choose photo', sampleCloseupPath);
  await see('Remove photo');
  await press('Save');
  await save('hotspots');
  await dealer.call('POST', `/vehicles/${ready.id}/publish`);
  await phone.open(`vehicles/${ready.id}/outputs`);
  await see('Share link');
  await save('outputs');
} finally {
  await browser.close();
  await server.stop();
}
