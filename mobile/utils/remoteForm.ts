import { DEFAULT_PORTS, type Protocol, PROTOCOLS, type Remote, remoteFieldsSchema } from '@lotlap/domain';
import { z } from 'zod';

/** The server's rules over what is typed: a blank port is the usual one, and a blank secret stays as it is. */
export const remoteFormSchema = remoteFieldsSchema.extend({
  protocol: z.enum(PROTOCOLS),
  port: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : undefined))
    .pipe(remoteFieldsSchema.shape.port),
  secret: remoteFieldsSchema.shape.secret.transform((typed) => typed || undefined),
});
export type RemoteValues = z.input<typeof remoteFormSchema>;

export const remoteValues = (
  saved: (Remote & { enabled: boolean }) | null | undefined,
  usual: Protocol,
): RemoteValues => ({
  protocol: saved?.protocol ?? usual,
  host: saved?.host ?? '',
  port: saved && saved.port !== DEFAULT_PORTS[saved.protocol] ? String(saved.port) : '',
  path: saved?.path ?? '',
  username: saved?.username ?? '',
  secret: '',
  enabled: saved?.enabled ?? true,
});

/** Vendors hand out one address, which people paste into the host field. */
export function splitAddress(typed: string) {
  const [, scheme, host = '', port, path] =
    /^(?:(\w+):\/\/)?([\w.-]+)(?::(\d+))?([/?].*)?$/.exec(typed.trim()) ?? [];
  return scheme || port || path ? { scheme: scheme?.toLowerCase(), host, port, path } : null;
}

export const describeRemote = ({ protocol, port, path }: Remote) =>
  [protocol.toUpperCase(), port !== DEFAULT_PORTS[protocol] && `port ${port}`, path.split('?')[0]]
    .filter(Boolean)
    .join(' · ');
