import type { Keyring } from '../keyring.ts';

/*
 * An <img> or a video player cannot send a bearer token, so private addresses carry a pass. It opens one
 * thing, and only while the session or key that it was made for lasts.
 */

export const passFor = (keyring: Keyring, credentialId: string, scope: string) =>
  `${credentialId}.${keyring.sign(`pass ${credentialId} ${scope}`)}`;

export function holderOf(keyring: Keyring, pass: string, scope: string) {
  const [credentialId = '', signature = ''] = pass.split('.');
  return keyring.verifies(`pass ${credentialId} ${scope}`, signature) ? credentialId : null;
}
