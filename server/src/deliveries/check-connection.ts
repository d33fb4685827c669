import { randomUUID } from 'node:crypto';
import { targets } from '../db/schema/index.ts';
import { connect, type Connection, type OutboundServices } from '../outbound/connection.ts';
import { putWhole } from '../outbound/file-server.ts';
import { openFiles } from '../outbound/open-files.ts';
import type { Ref } from '../vehicles/records.ts';
import { getTarget, recordResult } from './targets.ts';
import { postWebhook } from './webhook.ts';

/** Below the app's 10 s request timeout. */
const TIMEOUT_SECONDS = 8;
const TEST_FILE = 'lotlap-test.part';

async function writeTestFile(connection: Connection) {
  const server = await openFiles(connection);
  await server.enter(connection.path);
  await putWhole(server, TEST_FILE, Buffer.from('Lotlap can write here.\n'));
  await server.remove(TEST_FILE);
  return `${server.welcome} — the folder accepts files`;
}

const sendPing = (connection: Connection) =>
  postWebhook(connection, randomUUID(), { type: 'ping', timestamp: new Date(), data: {} });

export async function testTarget(services: OutboundServices, ref: Ref) {
  const target = await getTarget(services.db, ref);
  return recordResult(
    services.db,
    target,
    connect(services, targets, target, TIMEOUT_SECONDS, target.kind === 'ftp' ? writeTestFile : sendPing),
  );
}
