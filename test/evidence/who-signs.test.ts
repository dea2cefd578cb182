import { buildStatement as statementOfFormat1 } from '@core/format-1/statement';
import { CONSENT } from '@core/format-2/consent';
import { buildStatement } from '@core/statement';
import { sealDocument } from '@evidence/package/seal-document';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { MAX_EARLIER_SEALS, verifyFile } from '@evidence/verify/verify-file';
import { followInstructions } from '@test/support/instructions';
import { pageTextsOf, saveIn, unpackIn } from '@test/support/pdf-tools';
import { autographPng } from '@test/support/pdfs';
import { checksThat, flipped } from '@test/support/reports';
import {
  NAMED_REPRESENTATIVE,
  PARTY,
  REPRESENTATIVE,
  startSealing,
  WITNESS,
  WORKER,
} from '@test/support/sealed-package';
import { otherProductsPdf } from '@test/support/verified-files';
import { afterAll, describe, expect, test } from 'vitest';

const sealing = await startSealing({ clock: () => new Date('2027-01-08T02:20:21Z') });
afterAll(sealing.close);

const marks = [{ page: 1, x: 1000, y: 8000, width: 3000, height: 800 }];
const { input, signedPdf } = await sealing.seal({
  signers: [NAMED_REPRESENTATIVE, { ...WORKER, marks }],
});
const [reviewer, , worker] = input.envelope.participants.map(({ id }) => id);
const reportOn = async (file, trust = sealing.trust) => (await verifyFile(file, trust)).report;
const printedOn = file => pageTextsOf(saveIn(sealing.dataDir, file), 2).join(' ');

test('the report tells the certificate’s word from the sender’s', async () => {
  expect(await reportOn(signedPdf)).toMatchObject({
    verdict: 'valid',
    signers: [
      {
        name: 'ESCUELA KEMPER URGATE SA DE CV',
        taxId: 'EKU9003173C9',
        representativeTaxId: 'VADA800927DJ3',
        invitedName: 'Adriana Valle Díaz',
        representedTaxId: 'EKU9003173C9',
        representedName: 'Escuela Kemper Urgate',
        sameSignerAs: [],
      },
    ],
    simpleSigners: [
      { email: WORKER.email, name: WORKER.name, taxId: WORKER.taxId, character: 'party' },
    ],
    earlierSeals: [],
    uncheckedSignatures: false,
  });
});

test('so do the pages, with the consent and each time in Mexico City', () => {
  const text = printedOn(signedPdf);
  expect(text).toContain('(EKU9003173C9) Según el certificado');
  expect(text).toContain('Adriana Valle Díaz Según el remitente');
  expect(text).toContain('Escuela Kemper Urgate · EKU9003173C9 Según el remitente');
  expect(text).toContain('Una firma simple no es una e.firma');
  expect(text).toContain(CONSENT.es);
  expect(text.match(/7 ene 2027, 20:20:21/g)).toHaveLength(3);
  expect(text).not.toContain('misma e.firma');
});

test('a simple signature counts only under a trusted seal', async () => {
  const report = await reportOn(signedPdf, { ...sealing.trust, seals: [] });
  expect(report).toMatchObject({
    signers: [{ result: 'passed' }],
    simpleSigners: [{ result: 'untrusted' }],
  });
});

describe('changed and sealed again with the operator’s key', () => {
  const BOTH = ['simple_signature', 'statement'];
  const set =
    (index, fields) =>
    (_, { envelope }) =>
      Object.assign(envelope.participants[index], fields);
  const move = (files, from, to) => {
    for (const [path, bytes] of [...files].filter(([each]) => each.startsWith(from))) {
      files.delete(path);
      files.set(path.replace(from, to), bytes);
    }
  };

  test.each([
    ['nothing', () => {}, []],
    ['the company', set(1, { representedTaxId: 'IIA040805DZ4' }), ['identity', ...BOTH]],
    ['the company, to none', set(1, { representedTaxId: null }), BOTH],
    ['a simple signer’s address', set(2, { email: 'otra@example.com' }), BOTH],
    ['a simple signer’s tax ID', set(2, { expectedTaxId: PARTY.taxId }), BOTH],
    [
      'a method, to e.firma',
      set(2, { method: 'efirma' }),
      expect.arrayContaining(['completeness', 'statement']),
    ],
    [
      'a method, to autograph',
      set(1, { method: 'autograph' }),
      expect.arrayContaining(['completeness', 'simple_signature']),
    ],
    ['a mark’s place', (_, { envelope }) => envelope.marks[0].y++, BOTH],
    ['a mark, to none', (_, { envelope }) => envelope.marks.pop(), BOTH],
    [
      'a mark, to a line inside an address',
      (_, { envelope }) => {
        envelope.participants[2].email += `\nmark ${Object.values(envelope.marks.pop()).join(' ')}`;
      },
      ['manifest'],
    ],
    [
      'the company, to an observer with the same id',
      (_, { envelope: { participants } }) => {
        participants.push({ ...participants[1], role: 'observer' });
        participants[1].representedTaxId = null;
      },
      ['manifest'],
    ],
    [
      'the format, to 1',
      (_, manifest) => (manifest.format = 1),
      expect.arrayContaining(['approval', 'statement']),
    ],
    [
      'an autograph',
      files => files.set(`simple-signatures/${worker}/autograph.png`, autographPng(300)),
      ['simple_signature'],
    ],
    [
      'a signature, to an approval',
      (files, manifest) => {
        move(files, 'simple-signatures/', 'approvals/');
        set(2, { role: 'reviewer', method: null })(files, manifest);
      },
      ['approval', 'statement'],
    ],
    [
      'a mark, with the simple signer’s statement to match',
      (files, { envelope }) => {
        envelope.marks[0].y++;
        const instrument = { kind: 'autograph', sha256: sha256Hex(autographPng()) };
        files.set(
          `simple-signatures/${worker}/statement.txt`,
          buildStatement(envelope, worker, instrument),
        );
      },
      ['record', 'statement', 'timestamp'],
    ],
  ])('%s', async (_, change, failures) => {
    expect(checksThat('failed', await reportOn(await sealing.forge(signedPdf, change)))).toEqual(
      failures,
    );
  });
});

test('an approval given under format 1, before a tax ID was corrected, seals and verifies', async () => {
  const { authorities } = sealing.tools;
  const participants = input.envelope.participants.map(each => ({
    ...each,
    expectedTaxId: PARTY.taxId,
  }));
  const instrument = { kind: 'autograph', sha256: sha256Hex(autographPng()) };
  const statement = statementOfFormat1({ ...input.envelope, participants }, reviewer, instrument);
  const approval = {
    ...input.approvals[reviewer],
    statement,
    statementTsr: (await authorities.timestamp(sha256(statement))).response,
    record: (await authorities.conserve(sha256(statement))).response,
  };
  const { evidenceZip } = await sealDocument(
    { ...input, approvals: { [reviewer]: approval } },
    sealing.tools,
  );
  expect((await reportOn(evidenceZip)).verdict).toBe('valid');
  const folder = await unpackIn(sealing.dataDir, evidenceZip);
  const { verified, output } = followInstructions(folder, sealing.trustFolder);
  expect(verified, output).toBe(true);
});

describe('two signatories who are one', async () => {
  const files = await sealing.sandbox.issueCredential({ ...REPRESENTATIVE, password: '12345678a' });
  const asCompany = {
    ...REPRESENTATIVE,
    files,
    character: 'party',
    representativeTaxId: undefined,
  };

  test.each([
    ['tax ID', PARTY, { ...PARTY, character: 'witness' }],
    ['e.firma', { ...REPRESENTATIVE, files }, asCompany],
  ])('are pointed out by their %s', async (_, first, second) => {
    const sealed = await sealing.seal({ signers: [first, second, WITNESS], reviewers: [] });
    const { signers } = await reportOn(sealed.signedPdf);
    expect(signers.map(({ sameSignerAs }) => sameSignerAs)).toEqual([
      [signers[1].participantId],
      [signers[0].participantId],
      [],
    ]);
    expect(printedOn(sealed.signedPdf).match(/misma e.firma/g)).toHaveLength(2);
  });
});

describe('a document that was already signed', () => {
  const signAgain = async (original, title = 'Otra vez') =>
    (await sealing.seal({ original, title, signers: [WORKER], reviewers: [] })).signedPdf;

  test('with Lacre has those signatures verified, latest first, to a bounded depth', async () => {
    let file = signedPdf;
    for (let round = 0; round < MAX_EARLIER_SEALS; round++)
      file = await signAgain(file, `${round}`);
    const { earlierSeals, uncheckedSignatures } = await reportOn(file);
    expect(earlierSeals.map(({ document }) => document.envelopeTitle)).toEqual([
      '3',
      '2',
      '1',
      '0',
      input.envelope.title,
    ]);
    expect(await reportOn(signedPdf)).toMatchObject(earlierSeals.at(-1));
    expect(uncheckedSignatures).toBe(false);

    const deeper = await reportOn(await signAgain(file));
    expect(deeper.earlierSeals).toHaveLength(MAX_EARLIER_SEALS);
    expect(deeper.uncheckedSignatures).toBe(true);
  });

  test('and then changed is valid as signed later, with its earlier seal not valid', async () => {
    expect(await reportOn(await signAgain(flipped(signedPdf, 'Arrendamiento')))).toMatchObject({
      verdict: 'valid',
      earlierSeals: [{ verdict: 'invalid', reason: 'changed' }],
    });
  });

  test('with another product is said to have signatures that were not checked', async () => {
    expect(await reportOn(await signAgain(otherProductsPdf()))).toMatchObject({
      verdict: 'valid',
      earlierSeals: [],
      uncheckedSignatures: true,
    });
  });
});
