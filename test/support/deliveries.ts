import { until } from '@lotlap/dev/client';
import { createOutboundPolicy } from '@lotlap/server';

/** Every name resolves to this machine, with no DNS. */
export const testPolicy = (ca?: string, allow = ['127.0.0.1/32']) => ({
  outbound: { ...createOutboundPolicy({ allow, resolve: async () => ['127.0.0.1'] }), ca },
});

/** Waits, without the pauses between attempts, until no delivery is pending. */
export const untilDelivered = (server: {
  skipWaits(): Promise<unknown>;
  sql(text: string): Promise<unknown[]>;
}) =>
  until(async () => {
    await server.skipWaits();
    return (await server.sql(`select from deliveries where state = 'pending'`)).length === 0;
  });
