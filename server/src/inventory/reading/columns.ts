import { hash } from 'node:crypto';
import { type ColumnMatch, FEED_FIELDS, type FeedField } from '@lotlap/domain';

/**
 * What vAuto, HomeNet, Frazer, DealerCenter, DealerSocket, AutoManager, Google and Meta call each field, in
 * letters and digits alone. Where a file has several, the earlier name wins.
 */
const NAMES: Record<FeedField, string[]> = {
  vin: ['vin', 'vinnumber', 'vinno', 'vehicleidentificationnumber'],
  stockNo: ['stock', 'stocknumber', 'stockno', 'stocknum', 'stockid', 'stk', 'stkno', 'id'],
  year: ['year', 'modelyear', 'yr'],
  // Beside MakeName and ModelName, Make and Model hold codes such as HOND.
  make: ['makename', 'make', 'brand', 'manufacturer'],
  model: ['modelname', 'model'],
  trim: ['trim', 'trimlevel', 'series'],
  color: [
    'exteriorcolor',
    'exteriorcolour',
    'extcolor',
    'extcolour',
    'color',
    'colour',
    'exteriorcolordescription',
    'extcolorgeneric',
    'exterior',
  ],
  mileage: [
    'mileage',
    'mileagevalue',
    'odometer',
    'odometervalue',
    'odometerreading',
    'odo',
    'miles',
    'kilometers',
    'kilometres',
    'km',
    'kms',
  ],
  mileageUnit: ['mileageunit', 'mileageunits', 'odometerunit', 'odometerunits', 'mileageuom', 'odometeruom'],
};

/** Names that often mean something else, and so count only in a file that has none of the above. */
const AMBIGUOUS_NAMES: Partial<typeof NAMES> = {
  vin: ['serialno', 'serialnumber'],
  mileageUnit: ['mileagetype', 'odometertype'],
};

const UNIT_SUFFIX = /(?<=mileage|odometer)(in)?(mi|miles|kms?|kilomet(er|re)s)$/;
const VEHICLE_PREFIX = /^(vehicle|veh|car|v)(?!id$)/;

const plain = (header: string) => header.toLowerCase().replace(/[^\p{L}\d]/gu, '');
const withoutPath = (header: string) => plain(header.split('/').at(-1)!);
const withoutAffixes = (header: string) =>
  withoutPath(header).replace(VEHICLE_PREFIX, '').replace(UNIT_SUFFIX, '');

function findColumn(names: string[], allHeaders: string[]) {
  // Without their paths, interior/color and interior/trim would pass for the car's own.
  const headers = allHeaders.filter((header) => !/interior\//i.test(header));
  for (const spell of [plain, withoutPath, withoutAffixes]) {
    const spelled = headers.map(spell);
    // A bare "id" is the car's only at the top level: "dealer/id" is not.
    const name = names.find((name) => spelled.includes(name) && (name !== 'id' || spell === plain));
    if (name) return headers[spelled.indexOf(name)]!;
  }
  return null;
}

/** The same for every file with these headers, in any order or letter case. */
export const layoutOf = (headers: string[]) => hash('sha1', headers.map(plain).filter(Boolean).sort().join());

/** The first correction that names a column of this file, or none, decides. Otherwise our table does. */
export function matchColumns(headers: string[], ...corrections: (ColumnMatch | undefined)[]) {
  function columnOf(field: FeedField) {
    for (const chosen of corrections.map((correction) => correction?.[field])) {
      const header =
        chosen &&
        (headers.find((each) => each === chosen) ?? headers.find((each) => plain(each) === plain(chosen)));
      if (header || chosen === null) return header ?? null;
    }
    return findColumn(NAMES[field], headers) ?? findColumn(AMBIGUOUS_NAMES[field] ?? [], headers);
  }
  return Object.fromEntries(FEED_FIELDS.map((field) => [field, columnOf(field)])) as Required<ColumnMatch>;
}

export const countRecognised = (headers: string[]) =>
  Object.values(matchColumns(headers)).filter(Boolean).length;
