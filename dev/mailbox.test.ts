import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from './mailbox.ts';

async function beginMessage(mailboxUrl, recipient) {
  const { hostname, port } = new URL(mailboxUrl);
  const socket = connect(Number(port), hostname);
  await once(socket, 'data');
  for (const command of ['HELO client', 'MAIL FROM:<sender@example.com>', `RCPT TO:<${recipient}>`, 'DATA']) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  return socket;
}

test('a message is discarded when its client disconnects before the end', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);

  const abortedSocket = await beginMessage(mailbox.url, 'aborted@example.com');
  await once(abortedSocket.end('Subject: Code\r\n\r\n111'), 'close');
  const completedSocket = await beginMessage(mailbox.url, 'completed@example.com');
  completedSocket.write('Subject: Code\r\n\r\n222222\r\n.\r\n');
  await once(completedSocket, 'data');
  completedSocket.end();

  expect(mailbox.mails.map(({ to }) => to)).toEqual(['completed@example.com']);
});
