import fc from 'fast-check';
import { expect, it } from 'vitest';
import { networkOf } from './network';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['203.0.113.7:51234', '203.0.113.7'],
  ['2001:DB8:0:1:aaaa::1', '2001:db8:0:1::/64'],
  ['[2001:db8:0:1::2]:443', '2001:db8:0:1::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['unknown', 'unknown'],
])('takes %s for %s', (address, network) => expect(networkOf(address)).toBe(network));

it('gives an IPv6 subscriber one network, whichever of its addresses it uses', () => {
  const groups = fc.array(fc.nat(0xffff), { minLength: 4, maxLength: 4 });
  const staysOne = fc.property(groups, host => {
    const address = `2001:db8:0:1:${host.map(group => group.toString(16)).join(':')}`;
    return networkOf(address) === '2001:db8:0:1::/64';
  });
  fc.assert(staysOne);
});
