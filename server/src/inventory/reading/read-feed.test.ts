import { writeFile } from 'node:fs/promises';
import { MAX_FEED_ROWS } from '@lotlap/domain';
import { describe, expect, test } from 'vitest';
import { withScratchFile } from '../../media/scratch.ts';
import { readFeed } from './read-feed.ts';

const [VIN, OTHER] = ['1LPSA2E57RA104217', '1LPSA2E59PA088350'];
const CAR = {
  vin: VIN,
  stockNo: '00417',
  year: 2021,
  make: 'Škoda',
  model: 'Octavia',
  trim: 'SE L',
  color: 'Red',
  mileage: 27_302,
};
const HEADER = ['VIN', 'Stock', 'Year', 'Make', 'Model', 'Trim', 'Color', 'Mileage'];
const CELLS = Object.values(CAR);

const read = (content, chosen) =>
  withScratchFile('feed', async (path) => {
    await writeFile(path, content);
    return readFeed({ path, chosen, remembered: {} });
  });
const carsIn = async (content, chosen) => (await read(content, chosen)).cars.map(({ fields }) => fields);
const table = (rows, delimiter = ',', end = '\n') =>
  rows.map((cells) => cells.join(delimiter) + end).join('');
const withCell = (name, cell) => table([HEADER, CELLS.with(HEADER.indexOf(name), cell)]);
const withColumn = (name, cell) =>
  table([
    [...HEADER, name],
    [...CELLS, cell],
  ]);
const CLEAN = table([HEADER, CELLS]);

test.each([
  ['vAuto', 'VIN,Stock #,Year,Make,Model,Series,Colour,Odometer,Model Code,Series Detail,Interior Color'],
  ['HomeNet', 'VIN,Stock,Year,Make,Model,Trim,ExteriorColor,Miles,ModelNumber,Ext_Color_Generic,Dealer ID'],
  ['Frazer', 'VIN,Stock #,Year,Make,Model,Trim,Exterior Color,Mileage,Cost,Frazer ID,Vehicle Type'],
  [
    'DealerCenter',
    'VIN,StockNumber,Year,Make,Model,Trim,ExteriorColor,Odometer,DCID,AccountID,InteriorColor',
  ],
  ['DealerSocket', 'VIN,Stock,Year,Make,Model,Trim,ExtColor,Mileage,IntColor,ID,ImageURLs'],
  ['Google', 'vin,id,year,brand,model,trim,color,mileage,store_code,interior_color,title'],
  [
    'Meta',
    'vin,stock_number,year,make,model,trim,exterior_color,mileage.value,vehicle_id,image[0].url,title',
  ],
])("%s's columns are recognised, and its look-alikes are not", async (_, header) => {
  expect(
    await carsIn(table([header.split(',').reverse(), [...CELLS, 'no', 'no', 'no'].reverse()])),
  ).toMatchObject([CAR]);
});

test.each([
  ['semicolons', table([HEADER, CELLS], ';')],
  ['pipes', table([HEADER, CELLS], '|')],
  ['tabs and CRLF', table([HEADER, CELLS], '\t', '\r\n')],
  ['old Mac line ends', table([HEADER, CELLS], ',', '\r')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${table([HEADER, CELLS], '\t')}`, 'utf16le')],
  [
    'a title, a separator hint and empty rows',
    `sep=,\nInventory, used, all lots, today\n\n${HEADER}\n,,,\n\n${CELLS}\n,,,,,,,\n`,
  ],
  ['other letter case', table([HEADER.map((name) => name.toLowerCase()), CELLS.with(0, VIN.toLowerCase())])],
  [
    'padded and quoted cells',
    table(
      [HEADER, CELLS].map((cells) => cells.map((cell) => `" ${cell} "`)),
      ', ',
    ),
  ],
  ['trailing delimiters and no last line break', `${HEADER},,\n${CELLS},,`],
  [
    'a space after each closing quotation mark',
    table([HEADER, CELLS].map((cells) => cells.map((cell) => `"${cell}" `))),
  ],
  ['Ctrl-Z on its last line', `${CLEAN}\x1a`],
  ['Ctrl-Z after its last cell', `${CLEAN.trimEnd()}\x1a`],
  [
    'a code beside the name of the make',
    table([
      [...HEADER, 'MakeName'],
      [...CELLS.with(3, 'SKOD'), CAR.make],
    ]),
  ],
  ['the VIN under Serial No', CLEAN.replace('VIN', 'Serial No')],
  ['a row number under Serial No', withColumn('Serial No', 1).replace('VIN', 'Vehicle VIN')],
  ['a guarded stock number', withCell('Stock', '="00417"')],
  ['a year with decimals', withCell('Year', '2021.0')],
  ...['"27,302"', '27.302', '27 302', '27302.0', '"27,302.00"'].map((cell) => [
    `mileage as ${cell}`,
    withCell('Mileage', cell),
  ]),
])('a file with %s gives the same car', async (_, content) => {
  expect(await read(content)).toMatchObject({ cars: [{ fields: CAR }], skipped: [], cutOff: false });
});

test.each([
  [withCell('Mileage', '"27,302 mi"'), 'mi'],
  [withCell('Mileage', '27302km'), 'km'],
  [CLEAN.replace('Mileage', 'Odometer (km)'), 'km'],
  [CLEAN.replace('Mileage', 'Kilometres'), 'km'],
  [withColumn('mileage.unit', 'KM'), 'km'],
  [withColumn('Mileage UOM', 'KM'), 'km'],
  [withColumn('Odometer Type', 'KM'), 'km'],
  [withColumn('Odometer Type', 'Actual Miles'), undefined],
])('mileage keeps its unit (%#)', async (content, mileageUnit) => {
  expect(await carsIn(content)).toEqual([{ ...CAR, mileageUnit }]);
});

test('a bad row is skipped with its spreadsheet row and reason, and the rest goes in', async () => {
  const rows = [
    [...HEADER, 'Notes'],
    [...CELLS, '"two\nlines, 20"" wheels"'],
    CELLS.with(0, 'SHORT1'),
    [],
    CELLS,
    CELLS.with(0, OTHER).with(7, 'lots'),
    [...CELLS, 'a', 'b'],
  ];
  const { cars, skipped, vins } = await read(table(rows));
  expect(cars).toHaveLength(1);
  expect(skipped).toEqual([
    { row: 3, reason: 'VIN must be 17 characters: "SHORT1"' },
    { row: 5, reason: 'The same VIN is in row 2' },
    { row: 6, reason: 'Mileage must be a whole number, such as 12,345: "lots"' },
    { row: 7, reason: 'It has 10 cells, and the header has 9' },
  ]);
  expect(vins).toContain(OTHER);
});

test.each([
  [Buffer.from(CLEAN.replace('Škoda', 'Citroën'), 'latin1'), /Save the file as CSV UTF-8/],
  [withCell('Stock', '1.23E+11'), /rounded the stock number/],
  [withCell('Model', '3-Sep'), /turned Model into a date: "3-Sep"/],
])('a value that saving has damaged is not guessed (%#)', async (content, reason) => {
  expect(await read(content)).toMatchObject({
    cars: [],
    skipped: [{ row: 2, reason: expect.stringMatching(reason) }],
  });
});

test.each([`${CLEAN}${OTHER},12,2021,Ford,Foc`, `${CLEAN}${OTHER},12,2021,Ford,"Foc`])(
  'a file that breaks off is known to (%#)',
  async (content) => {
    expect(await read(content)).toMatchObject({
      cutOff: true,
      cars: [{ fields: CAR }],
      skipped: [{ row: 3 }],
    });
  },
);

test("a spreadsheet's error value counts as blank", async () => {
  expect(await carsIn(withCell('Trim', '#NAME?'))).toEqual([{ ...CAR, trim: undefined }]);
});

test('a VIN that is guarded as a formula counts as listed', async () => {
  expect((await read(withCell('VIN', `="${VIN}"`))).vins).toEqual(new Set([VIN]));
});

test('rows between two stray quotation marks keep their own values', async () => {
  const otherCar = { ...CAR, vin: OTHER, mileage: 5 };
  const rows = [
    ['Notes', ...HEADER],
    ['"Best deal in town', ...CELLS],
    ['Wheels are 19"', ...Object.values(otherCar)],
  ];
  expect(await carsIn(table(rows, '|'))).toEqual([CAR, otherCar]);
});

test('a quoted note with another VIN on a line of its own stays one cell', async () => {
  const content = withColumn('Notes', `"Twin of\n${OTHER}\n${'option,'.repeat(20)}"`);
  expect(await read(content)).toMatchObject({ cars: [{ fields: CAR }], skipped: [] });
});

test('a quoted note that lists another VIN between commas stays one cell', async () => {
  const content = withColumn('Notes', `"One owner, tow bar\nTwin, ${OTHER}, ${'option,'.repeat(20)}"`);
  expect(await read(content)).toMatchObject({ cars: [{ fields: CAR }], skipped: [] });
});

test('unknown columns are named, and can be chosen', async () => {
  const header = ['FIN', 'Nr', 'Baujahr', 'Marke', 'Typ', 'Linie', 'Farbe', 'Stand'];
  const content = `Bestand\n${table([header, CELLS], ';')}`;
  expect(await read(content)).toMatchObject({
    headers: header,
    blocker: expect.stringContaining('VIN, Year, Make, Model'),
  });
  expect(
    await carsIn(content, Object.fromEntries(Object.keys(CAR).map((field, at) => [field, header[at]]))),
  ).toEqual([CAR]);
  expect((await carsIn(CLEAN, { color: null }))[0].color).toBeUndefined();
});

test('a NUL character is removed from a header', async () => {
  const title = 'Inventory'.padEnd(100);
  expect((await read(`${title}\n${CLEAN.replace('Mileage', 'Mileage\0')}`)).headers).toEqual(HEADER);
});

describe('XML', () => {
  const basics = (vin) =>
    `<vin>${vin}</vin><year>2021</year><make>Škoda</make><model><![CDATA[Octavia]]></model>`;
  const meta = (vin) =>
    `<listing><vehicle_id>${vin}</vehicle_id>${basics(vin)}<image><url>a</url></image><image><url>b</url></image><mileage><unit>KM</unit><value>27302</value></mileage><dealer><id>7</id></dealer></listing>`;
  const META = `\n<?xml version="1.0"?><listings><title>Lot &amp; more</title>${meta(VIN)}${meta(OTHER)}</listings>`;

  test("Meta's has nested mileage, and the VIN's end serves as the stock number", async () => {
    expect(await carsIn(META)).toMatchObject([
      { vin: VIN, stockNo: 'RA104217', model: 'Octavia', mileage: 27_302, mileageUnit: 'km' },
      { vin: OTHER },
    ]);
  });

  test("Google's is RSS with a prefix, here with a single car", async () => {
    const item = `<id>00417</id>${basics(VIN)}<mileage>27302 miles</mileage>`.replace(
      /<(\/?)(?=\w)/g,
      '<$1g:',
    );
    expect(
      await carsIn(`<rss xmlns:g="urn:g"><channel><title>Lot</title><item>${item}</item></channel></rss>`),
    ).toMatchObject([{ stockNo: '00417', mileageUnit: 'mi' }]);
  });

  test('values may be attributes', async () => {
    expect(
      await carsIn(
        `<lot><car vin="${VIN}" year="2021" make="Kia" model="Rio"><odometer unit="km">5</odometer></car></lot>`,
      ),
    ).toMatchObject([{ make: 'Kia', mileage: 5, mileageUnit: 'km' }]);
  });

  test("the interior's trim is not taken for the car's", async () => {
    const [car] = await carsIn(
      `<lot><car>${basics(VIN)}<interior><trim>Leather</trim></interior></car></lot>`,
    );
    expect(car).not.toHaveProperty('trim');
  });

  test('one that breaks off keeps its whole cars, and entities are never expanded', async () => {
    expect(await read(META.slice(0, -60))).toMatchObject({ cutOff: true, cars: [{ fields: { vin: VIN } }] });
    const declared = `<!DOCTYPE lot [<!ENTITY make "Kia">]><lot><car>${basics(VIN).replace('Škoda', '&make;')}</car></lot>`;
    await expect(read(declared)).rejects.toThrow(/broken at line 1.*undefined entity/);
  });
});

test.each([
  ['', /empty/],
  [Buffer.from('PK\x03\x04\x14\0\0\0'), /save it as CSV/],
  [table([CELLS]), /no header row/],
  [JSON.stringify([CAR]), /not a CSV, TSV or XML feed/],
  [`<html><table><tr><td>${VIN}</td></tr></table></html>`, /save it as CSV/],
  ['<html><body>Please sign in</body></html>', /no vehicle/],
  [`${HEADER}\n${'x\n'.repeat(MAX_FEED_ROWS + 1)}`, /more than 50,000 rows/],
])('a file that cannot be used is refused with its cause (%#)', (content, message) =>
  expect(read(content)).rejects.toThrow(message),
);
