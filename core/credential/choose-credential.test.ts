import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  expectedCredential,
  isUsable,
  suggestedCredential,
  withCredential,
} from './choose-credential';

const NOW = new Date('2027-01-07');
const HERS = 'CACX7605101P8';

function issued(year, { taxId = HERS, representativeTaxId = null, revoked = false } = {}) {
  const [notBefore, notAfter] = [year, year + 4].map(each => new Date(`${each}-05-09`));
  const serial = `${year} ${revoked}`;
  return {
    revoked,
    facts: { taxId, representativeTaxId, serial, notBefore, notAfter, isEfirma: true },
  };
}

const [expired, older, renewed] = [issued(2019), issued(2023), issued(2026)];
const revoked = issued(2026, { revoked: true });
const school = issued(2025, { taxId: 'EKU9003173C9', representativeTaxId: HERS });
const forge = issued(2026, { taxId: 'H&E951128469', representativeTaxId: HERS });
const party = { character: 'party', expectedTaxId: HERS };
const representative = { ...party, character: 'legal_representative' };

it('suggests the last issued of the usable ones that fit, in any order', () => {
  const all = [expired, older, renewed, revoked, school, forge];
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), saved => {
      expect(suggestedCredential(saved, party, NOW)).toBe(renewed);
      expect(suggestedCredential(saved, representative, NOW)).toBe(renewed);
      expect(suggestedCredential(saved, { ...party, expectedTaxId: 'EKU9003173C9' }, NOW)).toBe(
        school,
      );
    }),
  );
});

it('does not choose among companies for their legal representative', () => {
  expect(suggestedCredential([school], representative, NOW)).toBe(school);
  expect(suggestedCredential([school, forge], representative, NOW)).toBeUndefined();
  expect(suggestedCredential([school], party, NOW)).toBeUndefined();
  expect(expectedCredential([school], representative, NOW)).toBeUndefined();
});

it('takes the named company’s, or else the person’s own, and never another company’s', () => {
  const named = { ...representative, representedTaxId: 'EKU9003173C9' };
  const lapsed = issued(2019, school.facts);
  fc.assert(
    fc.property(fc.shuffledSubarray([renewed, school, lapsed, forge]), saved => {
      const wanted = [school, renewed, lapsed].find(each => saved.includes(each));
      expect(expectedCredential(saved, named, NOW)).toBe(wanted);
      expect(suggestedCredential(saved, named, NOW)).toBe(wanted);
    }),
  );
});

it('lets a renewal replace its holder’s expired e.firmas, and nobody else’s', () => {
  const anothers = issued(2019, { taxId: 'CAÑF770131PA3' });
  const kept = [revoked, older, anothers];
  expect(withCredential([expired, ...kept], renewed, NOW)).toEqual([...kept, renewed]);
});

it('never loses a usable e.firma, nor keeps one twice, whatever is saved after it', () => {
  const any = fc.constantFrom(expired, older, renewed, revoked, school, issued(2028));
  fc.assert(
    fc.property(fc.array(any), added => {
      const saved = added.reduce((all, each) => withCredential(all, each, NOW), []);
      expect(saved).toEqual(expect.arrayContaining(added.filter(each => isUsable(each, NOW))));
      expect(new Set(saved).size).toBe(saved.length);
    }),
  );
});
