/** `toLocaleString` is slow enough to show in a profile of the scrolling list, so small counts skip it. */
const formatCount = (count: number) => (count < 1000 ? String(count) : count.toLocaleString('en-US'));

export const countOf = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export const joinFacts = (...facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(' · ');

export const messageOf = (error: unknown) =>
  error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';

export const formatBytes = (bytes: number) =>
  bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;

/** Safe in a path on every platform, whatever was typed. */
export const fileName = (text: string) => text.replace(/[^\p{L}\p{N}-]+/gu, '_');
