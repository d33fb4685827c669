import {
  DEFAULT_PORTS,
  isSameServer,
  type Protocol,
  Refusal,
  type Remote,
  type RemoteFields,
  SECRET_AGAIN_MESSAGE,
} from '@lotlap/domain';
import type { Keyring } from '../keyring.ts';

/** The columns that delivery targets and feeds share. An empty `sealedSecret` means that there is none. */
export type StoredRemote = Remote & { sealedSecret: string; hostKey: string | null; enabled: boolean };

export const blankRemote = (protocol: Protocol): StoredRemote => ({
  protocol,
  host: '',
  port: DEFAULT_PORTS[protocol],
  path: '',
  username: null,
  sealedSecret: '',
  hostKey: null,
  enabled: true,
});

export function changeRemote(
  keyring: Keyring,
  current: StoredRemote,
  changes: Partial<RemoteFields>,
): StoredRemote {
  const {
    protocol = current.protocol,
    host = current.host,
    path = current.path,
    username = current.username,
    enabled = current.enabled,
    secret,
  } = changes;
  const port =
    changes.port ??
    (current.port === DEFAULT_PORTS[current.protocol] ? DEFAULT_PORTS[protocol] : current.port);
  const next = { protocol, host, port, path, username, enabled };

  // Entering the secret is also how an owner accepts an SFTP server's new key.
  if (secret !== undefined) return { ...next, sealedSecret: secret && keyring.seal(secret), hostKey: null };
  const moved = !isSameServer(current, next);
  if (moved && current.sealedSecret)
    throw new Refusal('invalid', SECRET_AGAIN_MESSAGE, { secret: SECRET_AGAIN_MESSAGE });
  return { ...next, sealedSecret: current.sealedSecret, hostKey: moved ? null : current.hostKey };
}
