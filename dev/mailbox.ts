import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

type Mail = { to: string; subject: string; text: string; code: string; receivedAt: Date };

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const mails: Mail[] = [];
  let listener: ((email: string, code: string) => void) | undefined;

  async function storeMessage(stream: Readable, recipients: string[]) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const code = /\d{6}/.exec(text)?.[0] ?? '';
    for (const address of recipients) {
      mails.push({ to: address, subject, text, code, receivedAt: new Date() });
      listener?.(address, code);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      // `stream` fails when the client disconnects in the middle of a message.
      storeMessage(stream, recipients).then(() => callback(), callback);
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    /** Oldest first. */
    codesFor: (email: string) => mails.filter(({ to }) => to === email).map(({ code }) => code),
    onCode: (heard: typeof listener) => void (listener = heard),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
