import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FTP_LOGIN, startFtpReceiver } from '@lotlap/dev/receivers/ftp';
import { afterAll, expect, test } from 'vitest';
import { caller } from '../support/dealers.ts';
import { untilDelivered } from '../support/deliveries.ts';
import { appSuite } from './suite.ts';

const suite = appSuite({ worker: true });
const ftp = await startFtpReceiver(await mkdtemp(join(tmpdir(), 'lotlap-test-')));
afterAll(() => (ftp.stop(), rm(ftp.root, { recursive: true })));

const FEED =
  'Chassis;Stock #;Year;Make;Model;Odometer\n1LPSA2E57RA104217;00417;2021;Kia;Rio;27,302 km\nSHORT;2;1968;Ford;Mustang;\n';

async function chooseVinColumn(phone) {
  await phone.see(/No column was found for VIN/);
  await phone.button('VIN: Not in this file').click();
  await phone.radio('Chassis').click();
  await phone.see('1 new, 1 skipped');
}

test("acceptance check 9: a delivery with wrong credentials shows failed with the server's message, and Retry sends it", async () => {
  const dealer = await suite.server.addDealer();
  const car = await dealer.addSampleVehicle();
  const phone = await suite.phone();
  await phone.signIn(dealer.email, 'settings/targets');

  await phone.button('Add FTP target').click();
  await phone.radio('FTP').click();
  await phone.fill({
    Host: `ftp://127.0.0.1:${ftp.port}/in`,
    'User name': FTP_LOGIN.username,
    Password: 'not-it',
  });
  await phone.button('Save').click();
  await phone.button('Test connection').click();
  await phone.see('530 Login incorrect.');

  await phone.open(`vehicles/${car.id}/outputs`);
  await phone.button('Publish').click();
  await phone.see('Sending');
  await untilDelivered(suite.server);
  for (const words of ['Failed', '530 Login incorrect.', /3 attempts/]) await phone.see(words);
  await phone.open();
  await phone.see('Delivery failed');

  await phone.open('settings/targets');
  await phone.button('Edit 127.0.0.1').click();
  expect(await phone.page.getByLabel('Password').inputValue()).toBe('');
  await phone.fill({ Password: FTP_LOGIN.secret });
  await phone.button('Save').click();
  await phone.button('Test connection').waitFor();
  await phone.open(`vehicles/${car.id}/outputs`);
  await phone.button('Retry').click();
  await phone.see('Sent');
  expect(await readdir(join(ftp.root, 'in'))).toContain(`${car.vin}_01.jpg`);
});

test('a file is previewed, corrected and imported', async () => {
  const phone = await suite.phone();
  await phone.signIn((await suite.server.addDealer()).email, 'settings/feed');
  await phone.button(/^Import a file/).click();
  await phone.choose('Choose a file', { name: 'lot.csv', mimeType: 'text/csv', buffer: Buffer.from(FEED) });
  await chooseVinColumn(phone);
  await phone.see('Stock 00417 · 27,302 km');
  await phone.button('Import').click();

  await phone.see('History');
  await phone.see('lot.csv');
  await phone.button('See 1 skipped row').click();
  await phone.see(/Row 3: VIN must be 17 characters/);
  await phone.confirm('Close');
  await phone.button('Back').click();
  await phone.see('2021 Kia Rio');
});

test('a scheduled feed shows why it failed, and syncs once its columns are chosen', async () => {
  await writeFile(join(ftp.root, 'lot.csv'), FEED);
  const dealer = await suite.server.addDealer();
  const phone = await suite.phone();
  await phone.signIn(dealer.email, 'settings/feed');
  await phone.button('Set up a feed').click();
  await phone.radio('FTP').click();
  await phone.fill({
    Host: '127.0.0.1',
    Port: String(ftp.port),
    'User name, if it needs one': FTP_LOGIN.username,
    'Password, if it needs one': FTP_LOGIN.secret,
  });
  await phone.button('Save').click();
  await phone.see(/Enter the path of the file/);
  await phone.fill({ File: 'lot.csv' });
  await phone.button('Save').click();
  await phone.see('Failed');

  await phone.button('Check columns').click();
  await chooseVinColumn(phone);
  await phone.button('Save columns').click();
  await phone.see('Done');
  expect((await dealer.api.vehicles.list({})).items).toMatchObject([{ stockNo: '00417', mileageUnit: 'km' }]);
});

test('an API key is shown once, and works until it is revoked', async () => {
  const phone = await suite.phone();
  await phone.signIn((await suite.server.addDealer()).email, 'settings/keys');
  await phone.fill({ Name: 'Website' });
  await phone.button('Create key').click();
  const call = caller(suite.server.url, await phone.text(/^lotlap_/).innerText());
  expect((await call('GET', '/vehicles')).status).toBe(200);

  await phone.open('settings/keys');
  await phone.button('Revoke Website').click();
  expect(await phone.text(/^lotlap_/).count()).toBe(0);
  await phone.confirm('Revoke');
  await phone.see('No keys yet.');
  expect((await call('GET', '/vehicles')).status).toBe(401);
});
