import { pipeline } from 'node:stream';
import { Refusal } from '@lotlap/domain';
import { type Options, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { countRecognised } from './columns.ts';
import { isVin, MAX_COLUMNS, readText, type Row, type Table } from './table.ts';

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_TITLE_ROWS = 20;
const MAX_ROW_CHARACTERS = 1_000_000;

const optionsFor = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: delimiter !== '\t',
  skip_records_with_error: true,
});

const LINE_BREAK = /\r\n|\n|\r/;

/** Control characters count as blank, because some systems end a file with Ctrl-Z. */
const countValues = (cells: string[]) => cells.filter((cell) => /[^\s\p{Cc}]/u.test(cell)).length;

/** The header is the row, under any delimiter, with the most names that we know, or else the most cells. */
function findHeader(start: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseText(start, { ...optionsFor(delimiter), to: MAX_TITLE_ROWS }).map((cells, at) => {
      const known = countRecognised(cells.slice(0, MAX_COLUMNS));
      return { delimiter, row: at + 1, cells, known: known > 2 ? known : 0, width: countValues(cells) };
    }),
  );
  const [best] = candidates.toSorted((a, b) => b.known - a.known || a.row - b.row);
  if (best?.known) return best;
  return (
    candidates.filter(({ width }) => width > 3).sort((a, b) => a.row - b.row || b.width - a.width)[0] ?? best
  );
}

/**
 * In a file that quotes nothing, a cell that starts with a quotation mark joins every row up to the next mark into
 * one record. Returns those rows, or else the record itself.
 */
function splitJoinedRows(record: string[], delimiter: string, columnCount: number): Omit<Row, 'row'>[] {
  const mayHideVin = (cell: string) => LINE_BREAK.test(cell) && /\b\w{16}\d\b/.test(cell);
  if (!record.some(mayHideVin)) return [{ cells: record }];

  const lines = record.join(delimiter).split(LINE_BREAK);
  const rows = lines.map((line) => line.split(delimiter));
  const vinIndex = record.findIndex(isVin);
  const isCar = (cells: string[]) => cells.length >= columnCount && isVin(cells[vinIndex] ?? '');
  if (!rows.slice(1).some(isCar)) return [{ cells: record }];
  return rows.map((cells) =>
    cells.length < columnCount ? { cells, flaw: 'A quotation mark is not closed' } : { cells },
  );
}

export function openCsv(path: string, start: string, endsWithLineBreak: boolean): Table {
  const header = findHeader(start);
  if (!header || header.cells.some(isVin))
    throw new Refusal('unreadable', 'The file has no header row. Its first row must name the columns');
  const width = header.cells.findLastIndex((cell) => cell.trim()) + 1;
  if (width > MAX_COLUMNS) throw new Refusal('too_large', `The file has more than ${MAX_COLUMNS} columns`);

  const { delimiter, row: headerRow, cells: headers } = header;

  async function* rows(): AsyncIterable<Row> {
    const parser = parse({ ...optionsFor(delimiter), max_record_size: MAX_ROW_CHARACTERS });
    let unclosed = false;
    parser.on('skip', () => (unclosed = true));

    // One row is held back, because only the last can be cut off.
    let held: Row | undefined;
    let row = 0;
    for await (const record of pipeline(readText(path), parser, () => {})) {
      for (const { cells, flaw } of splitJoinedRows(record, delimiter, width)) {
        if (++row <= headerRow || countValues(cells) === 0) continue;
        if (held) yield held;
        const shifted = countValues(cells.slice(headers.length)) > 0;
        held = {
          row,
          cells,
          flaw: shifted ? `It has ${cells.length} cells, and the header has ${width}` : flaw,
        };
      }
    }
    const short = held && held.row === row && held.cells.length < width && !endsWithLineBreak && !unclosed;
    if (held) yield short ? { ...held, cutOff: true, flaw: 'The file is cut off in this row' } : held;
    if (unclosed)
      yield {
        row: row + 1,
        cells: [],
        cutOff: true,
        flaw: 'The file is cut off here, or a quotation mark is never closed',
      };
  }

  // Headers are stored with an owner's column choices, and PostgreSQL rejects NUL.
  return { headers: headers.map((cell) => cell.replaceAll('\0', '').trim()), rows };
}
