import { createPool, threaded } from '@lotlap/imaging/threads';

/** Parsing a large feed takes seconds, so it has a thread of its own. */
export const readFeedInThread = threaded<typeof import('./read-feed.ts')>(
  new URL('./read-feed.ts', import.meta.url),
  createPool(1),
).readFeed;
