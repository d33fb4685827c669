import { z } from 'zod';
import { line, optionalLine } from './fields.ts';

export const FILE_PROTOCOLS = ['ftps', 'sftp', 'ftp'] as const;
export const WEB_PROTOCOLS = ['https', 'http'] as const;
export const PROTOCOLS = [...FILE_PROTOCOLS, ...WEB_PROTOCOLS] as const;
export type Protocol = (typeof PROTOCOLS)[number];

export const DEFAULT_PORTS: Record<Protocol, number> = { ftps: 21, sftp: 22, ftp: 21, https: 443, http: 80 };

export const isWebProtocol = (protocol: Protocol) => WEB_PROTOCOLS.some((web) => web === protocol);

const BAD_HOST = 'Enter only the host name, such as ftp.example.com';
const BAD_PORT = 'The port is a number from 1 to 65535';
const hostSchema = z.union([z.hostname(), z.ipv6()]);

/** Another system's server, as an owner types it. */
export const remoteFieldsSchema = z.object({
  protocol: z.enum(PROTOCOLS).optional(),
  host: line('Host', 253)
    .toLowerCase()
    .refine((host) => hostSchema.safeParse(host).success, BAD_HOST),
  port: z.int(BAD_PORT).min(1, BAD_PORT).max(65_535, BAD_PORT).optional(),
  path: line('Path', 1000).optional(),
  username: optionalLine('User name', 200).optional(),
  /** Sent once and never returned. */
  secret: z
    .string()
    .max(1000, 'The secret can have at most 1000 characters')
    .regex(/^[^\r\n\0]*$/, 'The secret must be one line')
    .optional(),
  enabled: z.boolean().optional(),
});
export type RemoteFields = z.infer<typeof remoteFieldsSchema>;

export const remoteSchema = z.object({
  protocol: z.enum(PROTOCOLS),
  host: z.string(),
  port: z.int(),
  path: z.string(),
  username: z.string().nullable(),
});
export type Remote = z.infer<typeof remoteSchema>;

export const SECRET_AGAIN_MESSAGE = 'Enter the secret again, because the server has changed';

/** A stored secret goes only to the server, and over the protocol, that it was entered for. */
export const isSameServer = (a: Pick<Remote, 'protocol' | 'host' | 'port'>, b: typeof a) =>
  a.protocol === b.protocol && a.host === b.host && a.port === b.port;

export const connectionResultSchema = z.object({ ok: z.boolean(), message: z.string() });
export type ConnectionResult = z.infer<typeof connectionResultSchema>;
