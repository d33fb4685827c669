import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export async function listen(server: Server, port = 0, host = '127.0.0.1') {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** The preferred port if it is free, and otherwise any. */
export async function freePort(preferred = 0) {
  const server = createServer();
  const port = await listen(server, preferred).catch(() => listen(server));
  await once(server.close(), 'close');
  return port;
}
