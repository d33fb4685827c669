import { expect, test } from 'vitest';
import { useServer } from '../support/use-server.ts';

const server = await useServer({ worker: false });

test('pages run newest first and cover every vehicle once', async () => {
  const { api, seedVehicles } = await server.addDealer();
  await seedVehicles(120);
  const pages = await Promise.all([1, 2, 3, 4].map((page) => api.vehicles.list({ page })));
  expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
    [50, 120],
    [50, 120],
    [20, 120],
    [0, 120],
  ]);
  expect(pages.flatMap(({ items }) => items.map(({ stockNo }) => stockNo))).toEqual(
    Array.from({ length: 120 }, (_, at) => `L${at + 1}`),
  );
});

test('search text is only text, and a VIN is found as people paste it', async () => {
  const { api, addVehicle } = await server.addDealer();
  await addVehicle({ stockNo: '50%_off', vin: ' 1hgcm826 33a004352', mileage: '12,345' });
  await addVehicle({ stockNo: '50xxoff' });
  const found = async (search) => (await api.vehicles.list({ search })).items.map(({ stockNo }) => stockNo);

  for (const search of ['%', '_', '0%_O', '1hg cm8 263', '33A-004352'])
    expect(await found(search), search).toEqual(['50%_off']);
  for (const search of ["' or 1=1 --", '\\', 'off 1HG', '-']) expect(await found(search), search).toEqual([]);
  expect((await api.vehicles.list({ search: '%' })).items[0]).toMatchObject({
    vin: '1HGCM82633A004352',
    mileage: 12_345,
  });
});

test('a stock number with non-ASCII letters is found as it was typed', async () => {
  const { api, addVehicle } = await server.addDealer();
  await addVehicle({ stockNo: 'Größe-1' });
  expect((await api.vehicles.list({ search: 'Größe' })).total).toBe(1);
});

test('every column that points at a bundle has an index and releases it', async () => {
  const columns = await server.sql(`
    select conrelid::regclass || '.' || attname as name,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum) as indexed,
      exists (select from pg_trigger where tgrelid = conrelid and attnum = any(tgattr)
        and pg_get_triggerdef(oid) like '%release_bundles(%''' || attname || '''%') as released
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'bundles'::regclass`);
  expect(columns.length).toBeGreaterThan(10);
  expect(columns.filter(({ indexed, released }) => !indexed || !released)).toEqual([]);
});
