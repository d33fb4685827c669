import { Refusal } from '@lotlap/domain';
import { SaxesParser } from 'saxes';
import { isVin, MAX_COLUMNS, readText, type Row, type Table, WRONG_FORMAT_MESSAGE } from './table.ts';

const MAX_DEPTH = 32;
/** Many systems export an .xls file that holds an HTML table or Excel 2003 XML. */
const SPREADSHEET_ROOT = /^\/(html|workbook)\//i;

/** An attribute, or the end of an element. `text` is null for an element that holds others. */
type Node = { path: string; text: string | null };

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Yields the nodes of each chunk of the file, and last the error that stopped it, if one did. */
async function* walk(file: string): AsyncGenerator<Node[] | Error> {
  const parser = new SaxesParser();
  const open: Node[] = [];
  const nodes: Node[] = [];

  function addText(text: string) {
    const element = open.at(-1);
    if (element && element.text !== null) element.text += text;
  }
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => nodes.push(open.pop()!));
  parser.on('opentag', ({ name, attributes }) => {
    const parent = open.at(-1);
    if (parent) parent.text = null;
    const path = `${parent?.path ?? ''}/${localName(name)}`;
    if (open.push({ path, text: '' }) > MAX_DEPTH)
      parser.fail(`elements are nested more than ${MAX_DEPTH} deep.`);
    for (const [key, text] of Object.entries(attributes))
      nodes.push({ path: `${path}/${localName(key)}`, text });
  });

  let started = false;
  try {
    for await (const chunk of readText(file)) {
      parser.write(started ? chunk : chunk.trimStart());
      started = true;
      yield nodes.splice(0);
    }
    parser.close();
  } catch (error) {
    yield nodes;
    yield error as Error;
  }
}

/** A record is the outermost element that comes once for each VIN. */
async function survey(file: string) {
  const seen = new Map<string, { count: number; vins: number; hasText: boolean }>();
  let broken = '';
  for await (const nodes of walk(file)) {
    if (nodes instanceof Error) broken = nodes.message;
    else {
      for (const { path, text } of nodes) {
        const tally = seen.get(path) ?? { count: 0, vins: 0, hasText: false };
        seen.set(path, tally);
        tally.count++;
        tally.hasText ||= text !== null;
        if (text && isVin(text)) tally.vins++;
      }
    }
    if (seen.size > MAX_COLUMNS)
      throw new Refusal('too_large', `The file has more than ${MAX_COLUMNS} kinds of element`);
  }

  const [vinPath = '', { vins } = { vins: 0 }] = [...seen].sort((a, b) => b[1].vins - a[1].vins)[0] ?? [];
  const steps = vinPath.split('/');
  const ancestors = steps.map((_, depth) => steps.slice(0, depth).join('/')).slice(2);
  if (vins === 0 || !seen.has(ancestors.at(-1)!)) {
    throw new Refusal(
      'unreadable',
      broken ? `The XML is broken at line ${broken}` : 'The file lists no vehicle with a 17-character VIN',
    );
  }
  if (SPREADSHEET_ROOT.test(vinPath)) throw new Refusal('unreadable', WRONG_FORMAT_MESSAGE);

  const perCar = seen.get(ancestors.at(-1)!)?.count ?? 1;
  const record =
    ancestors.find((path) => perCar > 1 && seen.get(path) && seen.get(path)!.count >= perCar) ??
    ancestors.at(-1);
  return {
    record,
    paths: [...seen].flatMap(([path, { hasText }]) => (hasText && path.startsWith(`${record}/`) ? path : [])),
  };
}

export async function openXml(file: string): Promise<Table> {
  const { record, paths } = await survey(file);
  const columnOf = new Map(paths.map((path, column) => [path, column]));

  async function* rows(): AsyncIterable<Row> {
    let row = 0;
    let cells: string[] = [];
    for await (const nodes of walk(file)) {
      if (nodes instanceof Error) {
        yield {
          row: row + 1,
          cells,
          cutOff: true,
          flaw: `No car was read from here on: the XML is cut off or broken at line ${nodes.message}`,
        };
        return;
      }
      for (const { path, text } of nodes) {
        const column = columnOf.get(path);
        if (column !== undefined && text) cells[column] ??= text;
        if (path !== record) continue;
        yield { row: ++row, cells };
        cells = [];
      }
    }
  }

  return { headers: paths.map((path) => path.slice(`${record}/`.length)), rows };
}
