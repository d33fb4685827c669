import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { vinSchema } from '@lotlap/domain';
import { DecodeStream } from 'encoding-sniffer';

export const MAX_COLUMNS = 2000;

export const WRONG_FORMAT_MESSAGE = 'This is not a CSV, TSV or XML feed. From a spreadsheet, save it as CSV';

export type Row = {
  row: number;
  cells: string[];
  /** Why its cells cannot be trusted. */
  flaw?: string;
  /** The file breaks off here. */
  cutOff?: boolean;
};

/** A CSV or XML feed. Rows are read as they are asked for. */
export type Table = { headers: string[]; rows(): AsyncIterable<Row> };

export const readText = (path: string) =>
  pipeline(createReadStream(path), new DecodeStream({ defaultEncoding: 'utf-8' }), () => {});

/** For finding VINs in unnamed cells. The final digit rules out words of 17 letters. */
export const isVin = (text: string) => /^\s*\w{16}\d\s*$/.test(text) && vinSchema.safeParse(text).success;
