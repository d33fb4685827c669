import {
  type ColumnMatch,
  FEED_FIELD_LABELS,
  FEED_FIELDS,
  type FeedField,
  type MileageUnit,
  tidyVin,
  type VehicleFields,
  vehicleFieldsSchema,
} from '@lotlap/domain';

/** What a row says about a car. A blank cell is left out, so that it never wipes what someone typed. */
export type FeedCar = { row: number; fields: VehicleFields; hasStockNo: boolean };

const NO_VALUE = /^(#?n\/a|#(name|ref|value)[?!]|null|none|unknown|[-–—]+)$/i;
/** What a title says when the odometer cannot be relied on. */
const NO_MILEAGE = /^(exempt|tmu|na|nan|-1)$/i;

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** A spreadsheet saves the text 9-3 as 3-Sep, and 12-34 as Dec-34. */
const SPREADSHEET_DATE = new RegExp(`^(\\d{1,2}-${MONTH}|${MONTH}-\\d{2})$`);

/** Spreadsheets guard leading zeros as ="00123" or '00123. The parser keeps quotes that a space follows. */
function tidyCell(cell: string) {
  const text = cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(\d+)$/, '$1$2')
    .normalize();
  return NO_VALUE.test(text) ? '' : text;
}

function unitIn(text: string): MileageUnit | undefined {
  if (/(kms?|kilomet(er|re)s?)\W*$/i.test(text)) return 'km';
  return /(mi|miles?)\W*$/i.test(text) ? 'mi' : undefined;
}

const withoutDecimals = (number: string) => number.replace(/(?<=\d)[.,]\d{1,2}$/, '');

/** Reads one row, or says why it cannot be used. */
export function readCar(
  row: number,
  cellOf: (field: FeedField) => string,
  columns: ColumnMatch,
): FeedCar | string {
  const cells = Object.fromEntries(
    FEED_FIELDS.map((field) => [field, tidyCell(cellOf(field).slice(0, 1000))]),
  ) as Record<FeedField, string>;
  const quote = (field: FeedField) =>
    cells[field] ? `: "${cells[field].slice(0, 40).replace(/\p{C}/gu, '')}"` : '';

  const garbled = FEED_FIELDS.find((field) => cells[field].includes('\ufffd'));
  if (garbled)
    return `${FEED_FIELD_LABELS[garbled]} has unreadable letters${quote(garbled)}. Save the file as CSV UTF-8`;
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cells.stockNo))
    return `A spreadsheet has rounded the stock number${quote('stockNo')}`;
  const dateField = (['stockNo', 'model'] as const).find((field) => SPREADSHEET_DATE.test(cells[field]));
  if (dateField)
    return `A spreadsheet has turned ${FEED_FIELD_LABELS[dateField]} into a date${quote(dateField)}`;

  const mileage = NO_MILEAGE.test(cells.mileage)
    ? ''
    : withoutDecimals(cells.mileage.replace(/ ?(mi|miles?|kms?|kilomet(er|re)s?)\.?$/i, ''));
  // An "Odometer Type" column holds the unit in some feeds, and a title's "Actual Miles" or "Exempt" in others.
  const isTitleRemark = /type$/i.test(columns.mileageUnit ?? '') && !/^(k|mi|m$)/i.test(cells.mileageUnit);
  const unitCell = isTitleRemark ? '' : cells.mileageUnit;
  const namedUnit = unitIn(unitCell) ?? ({ k: 'km', m: 'mi' } as const)[unitCell.toLowerCase() as 'k' | 'm'];
  if (mileage && unitCell && !namedUnit) return `The mileage unit must be mi or km${quote('mileageUnit')}`;

  const vin = tidyVin(cells.vin);
  const hasStockNo = Boolean(cells.stockNo) && tidyVin(cells.stockNo) !== vin;
  const { data, error } = vehicleFieldsSchema.safeParse({
    vin,
    stockNo: hasStockNo ? cells.stockNo : vin.slice(-8),
    year: withoutDecimals(cells.year),
    make: cells.make,
    model: cells.model,
    ...(cells.trim && { trim: cells.trim }),
    ...(cells.color && { color: cells.color }),
    ...(mileage && {
      mileage,
      mileageUnit: unitIn(cells.mileage) ?? namedUnit ?? unitIn(columns.mileage ?? ''),
    }),
  });
  if (data) return { row, fields: data, hasStockNo };
  const { message, path } = error.issues[0]!;
  return message + quote(path[0] as FeedField);
}
