import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { DecodeStream } from 'encoding-sniffer';

export const MAX_COLUMNS = 2000;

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
