import { expect, test } from 'vitest';
import { createOutboundPolicy } from './policy.ts';

/* The policy only judges what the resolver says. Nothing here opens a socket. */

const judge = (addresses, allow = []) =>
  createOutboundPolicy({ allow, resolve: async () => addresses }).addressOf('host.test');

test.each([
  '127.0.0.1',
  '10.1.2.3',
  '172.16.0.9',
  '192.168.1.1',
  '169.254.10.10',
  '100.64.0.1',
  '0.0.0.0',
  '224.0.0.1',
  '::1',
  '::',
  'fe80::1',
  'fd00::1',
  '::ffff:127.0.0.1',
  '::7f00:1',
  '64:ff9b::a00:1',
  '2002:7f00:1::',
])('%s is refused', (address) => expect(judge([address])).rejects.toThrow('private or local'));

test('a public address is given back, unless the name also has a private one', async () => {
  expect(await judge(['93.184.216.34', '2606:2800:220:1::1'])).toBe('93.184.216.34');
  await expect(judge(['93.184.216.34', '10.0.0.1'])).rejects.toThrow('private or local');
});

test('an operator can allow a range, and only that', async () => {
  expect(await judge(['::ffff:10.1.2.3'], ['fd00::/8', '10.1.0.0/16'])).toBe('10.1.2.3');
  await expect(judge(['10.2.0.1'], ['10.1.0.0/16'])).rejects.toThrow('private or local');
});
