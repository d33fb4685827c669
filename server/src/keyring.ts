import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { Refusal } from '@lotlap/domain';

/** Everything that is derived from SECRET_KEY. */
export function createKeyring(secretKey: string) {
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', secretKey, 'lotlap', use, 32));
  const signingKey = derive('signing');
  const sealingKey = derive('sealing');

  const sign = (text: string) => createHmac('sha256', signingKey).update(text).digest('base64url');

  return {
    sign,

    verifies(text: string, signature: string) {
      const [expected, given] = [Buffer.from(sign(text)), Buffer.from(signature)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },

    seal(secret: string) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce);
      return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]).toString(
        'base64',
      );
    },

    unseal(sealed: string) {
      const bytes = Buffer.from(sealed, 'base64');
      const cipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, 12)).setAuthTag(
        bytes.subarray(-16),
      );
      try {
        return Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]).toString();
      } catch {
        throw new Refusal(
          'conflict',
          "Lotlap's encryption key has changed since this secret was saved. Enter it again",
        );
      }
    },
  };
}

export type Keyring = ReturnType<typeof createKeyring>;
