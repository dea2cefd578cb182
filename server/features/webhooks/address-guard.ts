import { isLoopback } from '@server/platform/loopback';
import ipaddr from 'ipaddr.js';
import type { LookupFunction } from 'node:net';

const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

export class PrivateAddressError extends Error {}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === 'unicast' && (parsed instanceof ipaddr.IPv4 || parsed.match(GLOBAL_IPV6))
  );
}

/** All that the URL alone can tell. A host's name is judged by its addresses, on connecting. */
export function isAllowedUrl({ protocol, hostname }: URL, allowPrivate: boolean): boolean {
  if (isLoopback(hostname)) return allowPrivate && ['http:', 'https:'].includes(protocol);
  const host = hostname.replace(/^\[|\]$/g, '');
  return protocol === 'https:' && (allowPrivate || !ipaddr.isValid(host) || isPublicAddress(host));
}

/** The socket connects to the very addresses checked here, so a name cannot change in between. */
export function publicOnly(lookup: LookupFunction): LookupFunction {
  return (hostname, options, done) =>
    lookup(hostname, options, (error, found, family) => {
      if (error) return done(error, []);
      const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
      if (addresses.every(isPublicAddress)) return done(null, found, family);
      done(new PrivateAddressError(`${hostname} has a private address`), []);
    });
}
