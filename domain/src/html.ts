/** Markup that is already safe. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type Part = Html | string | number | null | undefined | false | Part[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function write(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(write).join('');
  if (part == null || part === false) return '';
  return String(part).replace(/[&<>"']/g, (mark) => ENTITIES[mark]!);
}

/** A template whose values stay text, in content and in quoted attributes. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Html(strings.reduce((page, next, at) => page + write(parts[at - 1]) + next));
