import { expect, it } from 'vitest';
import { nextToRenew, validityOf } from './validity';

const ending = (day, taxId = 'CACX7605101P8') => ({
  facts: { taxId, notBefore: new Date('2023-05-09'), notAfter: new Date(day) },
  revoked: false,
});

it.each([
  ['2023-05-08', 'early'],
  ['2027-04-06', 'saved'],
  ['2027-04-07', 'expiring'],
  ['2027-05-09', 'expired'],
])('on %s an e.firma that ends on 8 May 2027 is %s', (day, validity) => {
  expect(validityOf(ending('2027-05-08'), new Date(day))).toBe(validity);
});

it('warns of the first to expire, unless it is renewed or revoked', () => {
  const now = new Date('2027-05-01');
  const [hers, his] = [ending('2027-05-08'), ending('2027-05-20', 'CAÑF770131PA3')];
  expect(nextToRenew([his, hers], now)).toBe(hers);
  expect(nextToRenew([his, hers, ending('2031-04-30')], now)).toBe(his);
  expect(nextToRenew([{ ...hers, revoked: true }], now)).toBeUndefined();
});
