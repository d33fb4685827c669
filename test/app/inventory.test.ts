import { until } from '@lotlap/dev/client';
import { sampleCloseupPath } from '@lotlap/dev/sample/index';
import { expect, test } from 'vitest';
import { appSuite, POLL_OPTIONS } from './suite.ts';

const suite = appSuite({ worker: false });

const CAR = { VIN: '1HGCM82633A004352', 'Stock number': 'A1', Year: '2021', Make: 'Honda', Model: 'Accord' };

async function signedIn(prepare = async (_dealer) => '') {
  const dealer = await suite.server.addDealer();
  const phone = await suite.phone();
  await phone.signIn(dealer.email, await prepare(dealer));
  return { dealer, phone };
}

async function addVehicle(phone, fields) {
  await phone.button('Add vehicle').click();
  await phone.fill({ ...CAR, ...fields });
  await phone.button('Save').click();
}

test('a wrong code is refused, and the right one signs in for good', async () => {
  const { email } = await suite.server.addDealer();
  const phone = await suite.phone();
  await phone.open();
  const code = await phone.askForCode(email);
  await phone.field('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await phone.see('Code expired or wrong');
  await phone.field('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.see('Inventory');
  await phone.page.reload();
  expect(await phone.button('Add vehicle').isEnabled()).toBe(true);
});

test('acceptance check 1, empty start: Inventory shows its empty state and "+"', async () => {
  const { phone } = await signedIn();
  await phone.see('No vehicles yet — add your first car');
  expect(await phone.button('Add vehicle').isVisible()).toBe(true);
});

test('acceptance check 2, VIN validation: 16 characters block the save, and untidy typing does not', async () => {
  const { dealer, phone } = await signedIn();
  await addVehicle(phone, { VIN: CAR.VIN.slice(1) });
  await phone.see('VIN must be 17 characters');
  expect((await dealer.api.vehicles.list({})).total).toBe(0);

  await phone.fill({ VIN: ' 1hgcm 82633 a004352 ', Mileage: '12,345' });
  await phone.button('Save').click();
  await phone.see('Draft');
  const stored = await until(async () => (await dealer.api.vehicles.list({})).items[0]);
  expect(stored).toMatchObject({ vin: CAR.VIN, mileage: 12_345, status: 'draft', angleCount: 36 });
});

test('a car added offline, which the inventory already has, can be merged into that one', async () => {
  const { dealer, phone } = await signedIn();
  await phone.see(/No vehicles yet/);
  await phone.context.setOffline(true);
  const twin = await dealer.addVehicle({ stockNo: 'A1', vin: CAR.VIN });
  await addVehicle(phone, {});
  await phone.see('Draft');
  await phone.context.setOffline(false);

  await phone.button('Add my photos to it').click();
  await phone.page.waitForURL(new RegExp(twin.id));
  await phone.button('Back').click();
  await phone.see('2025 Lotlap Sample');
  await phone.text(/Honda/).waitFor({ state: 'detached' });
  await phone.button('Add vehicle').click();
  await phone.fill({ VIN: CAR.VIN });
  await phone.see('This VIN is already in the inventory, as stock A1.');
  expect((await dealer.api.vehicles.list({})).total).toBe(1);
});

test('a stock number taken while offline pauses the vehicle, and the form then refuses it too', async () => {
  const { dealer, phone } = await signedIn();
  await phone.see(/No vehicles yet/);
  await phone.context.setOffline(true);
  await dealer.addVehicle({ stockNo: 'A1' });
  await dealer.addVehicle({ stockNo: 'A2' });
  await addVehicle(phone, {});
  await phone.see('Draft');
  await phone.context.setOffline(false);

  await phone.button('Change stock number').click();
  await phone.fill({ 'Stock number': 'A2' });
  await phone.button('Save').click();
  await phone.see('Stock number A2 is already in use');
  await phone.fill({ 'Stock number': 'A3' });
  await phone.button('Save').click();
  const stored = await until(async () => (await dealer.api.vehicles.list({ search: CAR.VIN })).items[0]);
  expect(stored.stockNo).toBe('A3');
});

test('acceptance check 10, delete: the vehicle leaves Inventory and its link shows "Tour unavailable"', async () => {
  let vehicle;
  const { dealer, phone } = await signedIn(async ({ addSampleVehicle }) => {
    vehicle = await addSampleVehicle('published');
    return '';
  });
  await phone.button(/Published/).click();
  await phone.button('Edit vehicle').click();
  await phone.button('Delete vehicle').click();
  await phone.confirm('Delete');
  await phone.see('No vehicles yet — add your first car');

  await until(async () => (await dealer.api.vehicles.list({})).total === 0);
  await phone.page.goto(vehicle.tourUrl);
  expect(await phone.page.innerText('body')).toContain('Tour unavailable');
}, 300_000);

test('an owner sets the defaults and the background library', async () => {
  const { dealer, phone } = await signedIn(async () => 'settings');
  const settings = async () => (await dealer.api.auth.account()).dealership;
  await phone.radio('72').click();
  await phone.toggle(/Wi-Fi only/).click();
  await phone.button(/^Backgrounds/).click();
  await phone.choose('Add image', sampleCloseupPath);
  await phone.button('closeup').click();
  const chosen = await until(async () => (await settings()).defaultBackgroundId);
  expect(await settings()).toMatchObject({ defaultAngles: 72, wifiOnly: true });
  expect(await dealer.api.backgrounds.list()).toContainEqual(
    expect.objectContaining({ id: chosen, name: 'closeup' }),
  );

  await phone.button('Delete closeup').click();
  await phone.confirm('Delete');
  await phone.button('White Default').waitFor();
});

test('removing a photographer signs their phone out, and the last owner cannot go', async () => {
  const { dealer, phone: owner } = await signedIn(async () => 'settings/staff');
  const email = `lot-${dealer.email}`;
  await owner.fill({ 'E-mail address': email });
  await owner.button('Add to staff').click();
  await owner.see(email);
  const photographer = await suite.phone();
  await photographer.signIn(email);
  await photographer.see(/No vehicles yet/);

  await owner.button(`Remove ${email}`).click();
  await owner.confirm('Remove');
  await owner.text(email).waitFor({ state: 'detached' });
  await photographer.page.reload();
  await photographer.see(/Your session has ended/);

  await owner.button(`Remove ${dealer.email}`).click();
  await owner.confirm('Remove');
  await expect.poll(owner.getAlertLog, POLL_OPTIONS).toContain('owner');
  expect(await dealer.api.staff.list()).toHaveLength(1);
});
