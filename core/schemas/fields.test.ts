import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { validationIn } from '../messages/fields';
import { toLine } from '../text';
import { NewEnvelope } from './envelope';
import { Email, Name, SignInCode, Time } from './fields';
import { NewParticipant } from './participant';

function faults(schema, input, locale = 'en') {
  const { issues = [] } = v.safeParse(schema, input, validationIn(locale));
  return Object.fromEntries(issues.toReversed().map(issue => [v.getDotPath(issue), issue.message]));
}

describe('typed input', () => {
  it.each([
    [Email, ' Xochilt@Example.COM\n', 'xochilt@example.com'],
    [Email, "\u202Ao'firma+1@example.com.mx\u202C", "o'firma+1@example.com.mx"],
    [Name, '\u202EXochilt\u200B Casas\u2067', 'Xochilt Casas'],
    [SignInCode, ' 1234 5678 ', '12345678'],
    [Time, '2027-01-07T18:00:00-06:00', '2027-01-08T00:00:00.000Z'],
  ])('case %#: is tidied', (schema, typed, clean) => {
    expect(v.parse(schema, typed)).toBe(clean);
  });

  it.each([
    [Email, 'a@example'],
    [Email, 'a@example.com, b@example.com'],
    [Email, 'a@example.com\r\nBcc: b@example.com'],
    [Name, '\u200B\u200E'],
    [SignInCode, '1234567'],
    [Time, '2027-02-31T00:00:00Z'],
    [Time, '2027-01-07T18:00:00'],
    [Time, 'tomorrow'],
  ])('case %#: is refused', (schema, typed) => {
    expect(v.safeParse(schema, typed).success).toBe(false);
  });

  it('counts a title in characters, not code units', () => {
    const titled = title => ({ title, ordering: 'parallel' });
    expect(faults(NewEnvelope, titled('📄'.repeat(120)))).toEqual({});
    expect(faults(NewEnvelope, titled('n\u0303'.repeat(120)))).toEqual({});
    expect(faults(NewEnvelope, titled('a'.repeat(121)))).toEqual({
      title: 'Use at most 120 characters',
    });
    expect(faults(NewEnvelope, titled('  '), 'es')).toEqual({ title: 'Este dato es obligatorio' });
  });

  it('makes any text one well-formed line, and leaves that line alone', () => {
    const anyUnit = fc.oneof(fc.nat(0xa0), fc.nat(0xffff)).map(code => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: anyUnit }), typed => {
        const line = toLine(typed);
        expect(line).not.toMatch(/\p{Cc}/u);
        expect(line.isWellFormed()).toBe(true);
        expect(toLine(line)).toBe(line);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('a new participant', () => {
  const signatory = { email: 'a@example.com', name: 'A', role: 'signatory' };

  it('needs a character and a tax ID to sign', () => {
    expect(Object.keys(faults(NewParticipant, signatory)).sort()).toEqual([
      'character',
      'expectedTaxId',
    ]);
  });

  it('is a person when a legal representative', () => {
    const representative = { ...signatory, character: 'legal_representative' };
    expect(faults(NewParticipant, { ...representative, expectedTaxId: 'VADA800927DJ3' })).toEqual(
      {},
    );
    expect(
      faults(NewParticipant, { ...representative, expectedTaxId: 'EKU9003173C9' }).expectedTaxId,
    ).toMatch(/own tax ID/);
  });

  it('has neither when not a signatory', () => {
    const reviewer = { ...signatory, role: 'reviewer', character: 'party', expectedTaxId: '' };
    expect(v.parse(NewParticipant, reviewer)).toMatchObject({
      character: null,
      expectedTaxId: null,
    });
  });
});
