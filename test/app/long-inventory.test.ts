import { until } from '@lotlap/dev/client';
import { expect, test } from 'vitest';
import { appSuite, POLL_OPTIONS } from './suite.ts';

const suite = appSuite({ worker: false });

async function openInventory(vehicleCount) {
  const dealer = await suite.server.addDealer();
  await dealer.seedVehicles(vehicleCount);
  const phone = await suite.phone();
  await phone.signIn(dealer.email);
  return { dealer, phone };
}

const getRows = (phone) => phone.button(/Stock L\d+ /);
const getRow = (phone, stockNo) => phone.button(new RegExp(`Stock ${stockNo} `));

const listStockNumbers = async (phone) =>
  (await getRows(phone).allInnerTexts()).map((text) => /Stock (L\d+)/.exec(text)[1]);

const markFailed = (dealer, stockNo) =>
  suite.server.sql(`update vehicles set status = 'failed' where dealership_id = $1 and stock_no = $2`, [
    dealer.dealershipId,
    stockNo,
  ]);

/**
 * Scrolls down until the row of `stockNo` is in view. `mouse.wheel` is avoided: it returns before the list has
 * scrolled, so the row could be recycled after this function returns.
 */
const scrollToRow = (phone, stockNo) =>
  until(() =>
    getRows(phone).evaluateAll((rows, label) => {
      const target = rows.find((row) => row.innerText.includes(label));
      const [lowest] = rows.sort((a, b) => b.getBoundingClientRect().top - a.getBoundingClientRect().top);
      (target ?? lowest)?.scrollIntoView({ block: target ? 'center' : 'start' });
      return Boolean(target);
    }, `Stock ${stockNo} `),
  );

test('scrolling through 5,000 vehicles loads further pages and renders only the rows near the screen', async () => {
  const { phone } = await openInventory(5000);
  await scrollToRow(phone, 'L130');
  expect(await getRows(phone).count()).toBeLessThan(40);
});

test('the list keeps its scroll position after a vehicle is opened and closed', async () => {
  const { phone } = await openInventory(200);
  await scrollToRow(phone, 'L70');
  const row = getRow(phone, 'L70');
  await row.hover();
  const { y: expectedY } = await row.boundingBox();

  await row.click();
  await phone.button('Back').click();
  await expect.poll(async () => (await row.boundingBox())?.y, POLL_OPTIONS).toBeCloseTo(expectedY, -1);
});

test('a search finds one of 5,000 vehicles by its stock number', async () => {
  const { phone } = await openInventory(5000);
  await phone.field('Search stock number or VIN').fill('l4999');
  await expect.poll(() => listStockNumbers(phone), POLL_OPTIONS).toEqual(['L4999']);
});

test('a search finds one of 5,000 vehicles by a part of its VIN', async () => {
  const { dealer, phone } = await openInventory(5000);
  const [{ vin }] = (await dealer.api.vehicles.list({ search: 'L4321' })).items;
  await phone.field('Search stock number or VIN').fill(vin.slice(4, 14).toLowerCase());
  await expect.poll(() => listStockNumbers(phone), POLL_OPTIONS).toEqual(['L4321']);
});

test('a status filter finds one of 5,000 vehicles', async () => {
  const { dealer, phone } = await openInventory(5000);
  await markFailed(dealer, 'L4321');
  await phone.tab('Failed').click();
  await expect.poll(() => listStockNumbers(phone), POLL_OPTIONS).toEqual(['L4321']);
});

test('"Show all vehicles" clears a filter that matches nothing', async () => {
  const { phone } = await openInventory(1);
  await phone.tab('Ready').click();
  await phone.button('Show all vehicles').click();
  await expect.poll(() => listStockNumbers(phone), POLL_OPTIONS).toEqual(['L1']);
});

test("another device's import is listed to its end, with current statuses", async () => {
  const { dealer, phone } = await openInventory(0);
  await phone.see(/No vehicles yet/);
  await dealer.seedVehicles(52);
  await scrollToRow(phone, 'L52');

  await markFailed(dealer, 'L52');
  await expect.poll(() => getRow(phone, 'L52').innerText(), POLL_OPTIONS).toContain('Failed');
});

test('a vehicle past the first page is found offline', async () => {
  const { phone } = await openInventory(52);
  await scrollToRow(phone, 'L52');

  await phone.context.setOffline(true);
  await phone.field('Search stock number or VIN').fill('L51');
  await expect.poll(() => listStockNumbers(phone), POLL_OPTIONS).toEqual(['L51']);
});
