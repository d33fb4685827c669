import { Refusal } from '@lotlap/domain';
import { Webhook } from 'standardwebhooks';
import type { Connection } from '../outbound/connection.ts';
import { describeResponse, request } from '../outbound/web.ts';

/** A secret that starts with `whsec_` is base64, as Standard Webhooks writes them. Any other is used as typed. */
export function signerOf(secret: string) {
  try {
    if (secret)
      return secret.startsWith('whsec_')
        ? new Webhook(secret)
        : new Webhook(Buffer.from(secret), { format: 'raw' });
  } catch {
    // Refused below.
  }
  const message = secret
    ? 'After whsec_ the secret must be base64'
    : 'Enter a secret to sign the messages with';
  throw new Refusal('invalid', message, { secret: message });
}

/** Resolves with the server's answer. `id` and `event` stay the same on every attempt. */
export async function postWebhook(
  connection: Connection,
  id: string,
  event: { type: string; timestamp: Date; data: object },
) {
  const body = JSON.stringify(event);
  const now = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': signerOf(connection.secret).sign(id, now, body),
  };
  return describeResponse(await request(connection, headers, body));
}
