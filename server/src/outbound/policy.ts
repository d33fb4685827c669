import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

/** Dealers choose the hosts that we connect to, so every outgoing connection asks this first. */
export interface OutboundPolicy {
  /** The one address to connect to. Connecting by name instead would resolve it a second time. */
  addressOf(host: string): Promise<string>;
  /** Certificates to trust in place of the system's. */
  ca?: string;
}

type Options = {
  /** CIDR ranges that are allowed although they are not public. */
  allow: string[];
  resolve?: (host: string) => Promise<string[]>;
};

const resolveByDns = async (host: string) =>
  (await lookup(host, { all: true, order: 'ipv4first' })).map(({ address }) => address);

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function createOutboundPolicy({ allow, resolve = resolveByDns }: Options): OutboundPolicy {
  const ranges = allow.map((range) => ipaddr.parseCIDR(range));

  function isAllowed(address: ipaddr.IPv4 | ipaddr.IPv6) {
    const isPublic =
      address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
    return isPublic || ranges.some((range) => range[0].kind() === address.kind() && address.match(range));
  }

  return {
    async addressOf(host) {
      const addresses = (await resolve(host)).map((address) => ipaddr.process(address));
      if (!addresses[0]) throw new Error(`${host} was not found`);
      if (!addresses.every(isAllowed))
        throw new Error(`${host} is a private or local address, which this server is not allowed to reach`);
      return addresses[0].toString();
    },
  };
}
