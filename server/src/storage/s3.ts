import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import pLimit from 'p-limit';
import { SaxesParser } from 'saxes';
import { describeError } from '../log.ts';
import { MissingFile, type Storage, StorageUnavailable } from './storage.ts';

const TIMEOUT_SECONDS = 30;
/** An upload's timeout grows with its size, by this rate. */
const MIN_UPLOAD_BYTES_PER_SECOND = 1_000_000;
/** A healthy S3 answers an occasional 5xx, and expects a prompt retry. */
const RETRY_DELAYS_MS = [50, 100, 200];

type S3Request = { method?: string; headers?: Record<string, string>; body?: Blob | Buffer<ArrayBuffer> };

const isTransientStatus = (status: number) => status >= 500 || status === 429;
const readText = (response: Response) => response.text();

function getTimeoutSeconds({ body }: S3Request) {
  const byteCount = body instanceof Blob ? body.size : (body?.length ?? 0);
  return TIMEOUT_SECONDS + Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_SECOND);
}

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
  });

  async function fetchWithRetries(path: string, request: S3Request, signal: AbortSignal) {
    const fetchSigned = async () => fetch(await client.sign(bucket + path, request), { signal });
    for (const delayMs of RETRY_DELAYS_MS) {
      const response = await fetchSigned();
      if (!isTransientStatus(response.status)) return response;
      await response.body?.cancel();
      await sleep(delayMs);
    }
    return fetchSigned();
  }

  /** The timeout covers the request and `readResponse`. */
  async function sendRequest<Result>(
    path: string,
    request: S3Request,
    readResponse: (response: Response) => Result | Promise<Result>,
  ) {
    const timeoutSeconds = getTimeoutSeconds(request);
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(new Error(`timed out after ${timeoutSeconds} s`)),
      timeoutSeconds * 1000,
    );
    let response: Response;
    let errorBody: string;
    try {
      response = await fetchWithRetries(path, request, controller.signal);
      if (response.ok) return await readResponse(response);
      errorBody = await response.text();
    } catch (error) {
      const cause = (error as Error).cause ?? error;
      throw new StorageUnavailable(`${bucket} is unreachable: ${describeError(cause)}`, { cause });
    } finally {
      clearTimeout(timer);
    }

    const code = /<Code>(\w+)/.exec(errorBody)?.[1];
    if (code === 'NoSuchKey') throw new MissingFile(path.slice(1));
    const message = `${bucket} answered ${response.status} ${code ?? response.statusText}`;
    throw isTransientStatus(response.status) ? new StorageUnavailable(message) : new Error(message);
  }

  async function* list(folder?: string) {
    const query = new URLSearchParams({ 'list-type': '2', prefix: folder ? `${folder}/` : '' });
    for (;;) {
      const page = readListing(await sendRequest(`?${query}`, {}, readText));
      yield* page.keys.filter((key) => !key.endsWith('/'));
      if (!page.next) return;
      query.set('continuation-token', page.next);
    }
  }

  await sendRequest('', { method: 'HEAD' }, readText);

  return {
    list,

    async put(key, content) {
      const body = Buffer.isBuffer(content)
        ? (content as Buffer<ArrayBuffer>)
        : await openAsBlob(content.path);
      await sendRequest(`/${key}`, { method: 'PUT', body }, readText);
    },

    read: async (key) => Buffer.from(await sendRequest(`/${key}`, {}, (response) => response.arrayBuffer())),

    stream(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      return sendRequest(`/${key}`, { headers }, ({ body }) => Readable.fromWeb(body as ReadableStream));
    },

    async removeFolder(folder) {
      const keys = [];
      for await (const key of list(folder)) keys.push(key);
      const limit = pLimit(8);
      await Promise.all(
        keys.map((key) => limit(() => sendRequest(`/${key}`, { method: 'DELETE' }, readText))),
      );
    },
  };
}
