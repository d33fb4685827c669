import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listen } from '../ports.ts';

type Received = { path: string; headers: IncomingHttpHeaders; body: string };

/** An HTTP server on loopback that keeps what it is sent. */
export async function startWebReceiver(
  answer: (response: ServerResponse, received: Received) => unknown = (response) => response.end('Thanks'),
  port = 0,
) {
  const received: Received[] = [];
  const server = createServer(async (request, response) => {
    const message = {
      path: request.url!,
      headers: request.headers,
      body: await text(request).catch(() => ''),
    };
    received.push(message);
    answer(response, message);
  });
  return { port: await listen(server, port), received, stop: () => server.close().closeAllConnections() };
}
