import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { type Connection, SILENCE_MS } from './connection.ts';

/** The status and the start of the body: what the server has to say. */
export async function describeResponse(response: IncomingMessage) {
  const { value = '' } = await response[Symbol.asyncIterator]().next();
  response.destroy();
  const isPage = response.headers['content-type']?.includes('html') && String(value).includes('<');
  const words = isPage ? '' : String(value).trim();
  return [`${response.statusCode} ${response.statusMessage}`, words].filter(Boolean).join(': ');
}

/** Resolves only with a 2xx. A redirect could lead past the address policy, so none is followed. */
export async function request(
  { protocol, host, address, port, path, tls, signal }: Connection,
  headers: Record<string, string>,
  body?: string,
) {
  const url = new URL(
    `${protocol}://${isIPv6(host) ? `[${host}]` : host}:${port}/${path.replace(/^\//, '')}`,
  );
  const call = (protocol === 'https' ? https : http).request({
    ...tls,
    host: address,
    port,
    path: url.pathname + url.search,
    method: body ? 'POST' : 'GET',
    headers: { host: url.host, 'user-agent': 'Lotlap', ...headers },
    agent: false,
    timeout: SILENCE_MS,
    signal,
  });
  call
    .on('timeout', () => call.destroy(new Error('Timeout')))
    .on('error', () => {})
    .end(body);

  const [response] = (await once(call, 'response')) as [IncomingMessage];
  const status = response.statusCode!;
  if (status < 300) return response;
  const advice = status < 400 ? 'Redirects are not followed, so enter the final address. ' : '';
  throw new Error(advice + (await describeResponse(response)));
}
