import { createOutboundPolicy, openServices, readSettings } from '@lotlap/server';

/** The real services, with an address policy that also lets deliveries reach the receivers on this machine. */
export async function openDevServices(variables: Record<string, string | undefined>) {
  const settings = readSettings(variables);
  return {
    ...(await openServices(settings)),
    outbound: createOutboundPolicy({ allow: ['127.0.0.1/32', '::1/128', ...settings.OUTBOUND_ALLOW] }),
  };
}
