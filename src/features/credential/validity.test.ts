import { expect, it } from 'vitest';
import { validityOf } from './validity';

const DATES = { notBefore: new Date('2023-05-09'), notAfter: new Date('2027-05-08') };

it.each([
  ['2023-05-08', 'early'],
  ['2027-03-08', 'saved'],
  ['2027-03-09', 'expiring'],
  ['2027-05-09', 'expired'],
])('on %s an e.firma that ends on 8 May 2027 is %s', (day, validity) => {
  expect(validityOf(DATES, new Date(day))).toBe(validity);
});
