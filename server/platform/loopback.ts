import ipaddr from 'ipaddr.js';

/** Takes a host name or an address, with or without a URL's brackets. */
export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[(.*)\]$/, '$1');
  if (ipaddr.isValid(bare)) return ipaddr.process(bare).range() === 'loopback';
  return bare.toLowerCase() === 'localhost';
}
