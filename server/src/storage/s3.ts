import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import pLimit from 'p-limit';
import { SaxesParser } from 'saxes';
import { MissingFile, type Storage } from './storage.ts';

function readListing(xml: string) {
  const page = { keys: [] as string[], next: '' };
  let text = '';
  const parser = new SaxesParser();
  parser.on('opentag', () => (text = ''));
  parser.on('text', (more) => (text += more));
  parser.on('closetag', ({ name }) => {
    if (name === 'Key') page.keys.push(text);
    if (name === 'NextContinuationToken') page.next = text;
  });
  parser.write(xml).close();
  return page;
}

/** `address` is `https://KEY:SECRET@host/bucket`. The bucket must exist. */
export async function openS3Storage(address: string, region: string): Promise<Storage> {
  const { origin, pathname, username, password } = new URL(address);
  const bucket = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region,
    retries: 3,
  });

  async function call(path: string, init?: RequestInit) {
    const response = await client.fetch(bucket + path, init);
    if (response.ok) return response;
    const code = /<Code>(\w+)/.exec(await response.text())?.[1];
    if (code === 'NoSuchKey') throw new MissingFile(path.slice(1));
    throw new Error(`${bucket} answered ${response.status} ${code ?? response.statusText}`);
  }

  async function* list(folder?: string) {
    const query = new URLSearchParams({ 'list-type': '2', prefix: folder ? `${folder}/` : '' });
    for (;;) {
      const page = readListing(await (await call(`?${query}`)).text());
      yield* page.keys.filter((key) => !key.endsWith('/'));
      if (!page.next) return;
      query.set('continuation-token', page.next);
    }
  }

  await call('', { method: 'HEAD' });

  return {
    list,

    async put(key, content) {
      const body = Buffer.isBuffer(content)
        ? (content as Buffer<ArrayBuffer>)
        : await openAsBlob(content.path);
      await call(`/${key}`, { method: 'PUT', body });
    },

    read: async (key) => Buffer.from(await (await call(`/${key}`)).arrayBuffer()),

    async stream(key, range) {
      const { body } = await call(
        `/${key}`,
        range && { headers: { range: `bytes=${range.start}-${range.end}` } },
      );
      return Readable.fromWeb(body as ReadableStream);
    },

    async removeFolder(folder) {
      const keys = [];
      for await (const key of list(folder)) keys.push(key);
      const limit = pLimit(8);
      await Promise.all(keys.map((key) => limit(() => call(`/${key}`, { method: 'DELETE' }))));
    },
  };
}
