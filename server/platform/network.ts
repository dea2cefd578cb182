import ipaddr from 'ipaddr.js';

/** The least that an IPv6 subscriber is given. */
const SUBSCRIBER_PREFIX = 64;
/** The most that one is usually given. */
export const SITE_PREFIX = 48;

/** Who a caller's address stands for: an IPv4 address itself, or an IPv6 address's prefix. */
export function networkOf(address: string, ipv6Prefix = SUBSCRIBER_PREFIX): string {
  // Some proxies forward the port too, which changes with every connection.
  const host = address.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return host;
  const parsed = ipaddr.process(host);
  if (parsed instanceof ipaddr.IPv4) return parsed.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/${ipv6Prefix}`)}/${ipv6Prefix}`;
}
