import { createWriteStream } from 'node:fs';
import { Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { type ColumnMatch, formatMegabytes, isWebProtocol, MAX_FEED_BYTES } from '@lotlap/domain';
import { type FeedRow, feeds } from '../db/schema/index.ts';
import { withScratchFile } from '../media/scratch.ts';
import { connect, type Connection, type OutboundServices } from '../outbound/connection.ts';
import { openFiles } from '../outbound/open-files.ts';
import { request } from '../outbound/web.ts';
import { openFeed } from './imports.ts';

const tooLarge = () => new Error(`The file is larger than ${formatMegabytes(MAX_FEED_BYTES)}`);

function limited() {
  let bytes = 0;
  return new Transform({
    transform: (chunk: Buffer, _encoding, done) =>
      done((bytes += chunk.length) > MAX_FEED_BYTES ? tooLarge() : null, chunk),
  });
}

function authorisation({ username, secret }: Connection): Record<string, string> {
  if (username) return { authorization: `Basic ${Buffer.from(`${username}:${secret}`).toString('base64')}` };
  return secret ? { authorization: `Bearer ${secret}` } : {};
}

async function download(connection: Connection, path: string) {
  const { signal } = connection;
  if (isWebProtocol(connection.protocol)) {
    const response = await request(connection, authorisation(connection));
    if (Number(response.headers['content-length']) > MAX_FEED_BYTES) throw tooLarge();
    await pipeline(response, limited(), createWriteStream(path), { signal });
  } else {
    const server = await openFiles(connection);
    const into = limited();
    await Promise.all([
      pipeline(into, createWriteStream(path), { signal }),
      server.download(connection.path, into),
    ]);
  }
  return 'Downloaded';
}

export const fetchFeed = (
  services: OutboundServices,
  feed: FeedRow,
  limitSeconds: number,
  columns: ColumnMatch = feed.columns,
) =>
  withScratchFile('feed', async (path) => {
    await connect(services, feeds, feed, limitSeconds, (connection) => download(connection, path));
    return openFeed(services.db, feed.dealershipId, path, columns);
  });
