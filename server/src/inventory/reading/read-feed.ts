import { open } from 'node:fs/promises';
import {
  type ColumnMatch,
  FEED_FIELD_LABELS,
  type FeedField,
  type ImportResult,
  MAX_FEED_ROWS,
  Refusal,
  tidyVin,
} from '@lotlap/domain';
import { type FeedCar, readCar } from './car.ts';
import { layoutOf, matchColumns } from './columns.ts';
import { openCsv } from './csv.ts';
import { readText, type Table, WRONG_FORMAT_MESSAGE } from './table.ts';
import { openXml } from './xml.ts';

const REQUIRED: FeedField[] = ['vin', 'year', 'make', 'model'];
const VIN_SHAPE = /\b[A-HJ-NPR-Z\d]{17}\b/gi;
const JSON_START = /^(\[\s*)?\{\s*"/;

export type FeedOrder = { path: string; chosen?: ColumnMatch; remembered: Record<string, ColumnMatch> };

export type FeedContent = {
  headers: string[];
  layout: string;
  columns: Required<ColumnMatch>;
  /** Why no row could be read with these columns. */
  blocker: string | null;
  cars: FeedCar[];
  skipped: ImportResult['skipped'];
  /** Every VIN that the file mentions, in skipped rows too. */
  vins: Set<string>;
  cutOff: boolean;
  endsWithLineBreak: boolean;
};

async function lastBytes(path: string) {
  const file = await open(path);
  const { buffer } = await file
    .read(Buffer.alloc(2), 0, 2, Math.max(0, (await file.stat()).size - 2))
    .finally(() => file.close());
  return buffer;
}

async function openTable(path: string, endsWithLineBreak: boolean): Promise<Table> {
  const [start = '']: string[] = await readText(path).take(1).toArray();
  if (!start.trim()) throw new Refusal('unreadable', 'The file is empty');
  const isBinary = start.slice(0, 100).includes('\0');
  if (isBinary || JSON_START.test(start)) throw new Refusal('unreadable', WRONG_FORMAT_MESSAGE);
  return start.trimStart().startsWith('<') ? openXml(path) : openCsv(path, start, endsWithLineBreak);
}

export async function readFeed({ path, chosen, remembered }: FeedOrder): Promise<FeedContent> {
  const endsWithLineBreak = /[\r\n]\0?$/.test((await lastBytes(path)).toString('latin1'));
  const { headers, rows } = await openTable(path, endsWithLineBreak);
  const layout = layoutOf(headers);
  const columns = matchColumns(headers, chosen, remembered[layout]);
  const missing = REQUIRED.filter((field) => !columns[field]).map((field) => FEED_FIELD_LABELS[field]);
  const blocker =
    missing.length > 0 ? `No column was found for ${missing.join(', ')}. Choose the columns yourself` : null;

  const feed: FeedContent = {
    headers: [...new Set(headers.filter(Boolean))],
    layout,
    columns,
    blocker,
    cars: [],
    skipped: [],
    vins: new Set(),
    cutOff: false,
    endsWithLineBreak,
  };
  if (blocker) return feed;

  const indexOf = new Map(
    Object.entries(columns).map(([field, header]) => [field, header ? headers.indexOf(header) : -1]),
  );
  const firstRowOf = new Map<string, number>();

  for await (const { row, cells, flaw, cutOff = false } of rows()) {
    if (feed.cars.length + feed.skipped.length >= MAX_FEED_ROWS)
      throw new Refusal('too_large', `The file has more than ${MAX_FEED_ROWS.toLocaleString('en-US')} rows`);
    const cellOf = (field: FeedField) => cells[indexOf.get(field)!] ?? '';
    const car = flaw ?? readCar(row, cellOf, columns);
    const isSkipped = typeof car === 'string';
    const vin = isSkipped ? tidyVin(cellOf('vin').slice(0, 100)) : car.fields.vin;
    feed.cutOff ||= cutOff;
    feed.vins.add(vin);
    // A stray quotation mark or delimiter can hide a car in another cell. It is still on the lot.
    for (const cell of cells.filter((each) => isSkipped || each.includes('\n'))) {
      for (const [hidden] of cell.matchAll(VIN_SHAPE)) feed.vins.add(hidden.toUpperCase());
    }

    if (isSkipped) feed.skipped.push({ row, reason: car });
    else if (firstRowOf.has(vin))
      feed.skipped.push({ row, reason: `The same VIN is in row ${firstRowOf.get(vin)}` });
    else {
      firstRowOf.set(vin, row);
      feed.cars.push(car);
    }
  }
  return feed;
}
