import { textPdf } from '@test/support/pdfs';
import { checksThat } from '@test/support/reports';
import { PARTY, REPRESENTATIVE, REVIEWER, startSealing } from '@test/support/sealed-package';
import JSZip from 'jszip';
import { afterAll, expect, test } from 'vitest';
import { sealDocument } from '../package/seal-document';
import { parseCertificate } from '../pki/certificate';
import { sha256Hex } from '../pki/digest';
import { makeSealKey } from '../pki/seal-key';
import { emptyTrust } from '../trust/trust-store';
import { verifyFile } from './verify-file';

// So long ago that the signers' and the seal's certificates have all expired since.
const SIGNED_AT = '2003-03-03T12:00:00.000Z';
const sealing = await startSealing({ clock: () => new Date(SIGNED_AT) });
afterAll(sealing.close);

const input = await sealing.prepare({ signers: [PARTY, REPRESENTATIVE] });
const [reviewer, party] = input.envelope.participants;
party.name = 'What the creator typed';
const sealed = await sealDocument(input, sealing.tools);
const reportOn = async (file: Uint8Array, trust = sealing.trust) =>
  (await verifyFile(file, trust)).report;

test.each(['signedPdf', 'evidenceZip'])(
  'a genuine %s is valid after its certificates expire',
  async kind => {
    for (const der of [input.signatures[party.id].certificate, sealing.tools.sealKey.certificate]) {
      expect(parseCertificate(der).notAfter.getTime()).toBeLessThan(Date.now());
    }
    const { report, original } = await verifyFile(sealed[kind], sealing.trust);
    expect(sha256Hex(original)).toBe(input.document.sha256);
    expect(report).toMatchObject({
      verdict: 'valid',
      intact: true,
      valid: true,
      trusted: true,
      document: { envelopeTitle: input.envelope.title, originalSha256: input.document.sha256 },
      seal: { sealedAt: SIGNED_AT, signedSha256: sealed.signedSha256 },
      approvals: [
        { email: REVIEWER.email, conservationRecordId: input.approvals[reviewer.id].recordId },
      ],
      signers: [
        {
          name: PARTY.name,
          taxId: PARTY.taxId,
          character: 'party',
          representativeTaxId: null,
          timestampAt: SIGNED_AT,
          conservationRecordId: input.signatures[party.id].recordId,
        },
        { name: REPRESENTATIVE.name, taxId: 'EKU9003173C9', representativeTaxId: 'VADA800927DJ3' },
      ],
    });
  },
);

test('earlier files stay valid once the seal’s key is replaced, while its certificate is kept', async () => {
  const sealKey = await makeSealKey('Next seal', new Date(SIGNED_AT));
  const later = await sealDocument(input, { ...sealing.tools, sealKey });
  const both = { ...sealing.trust, seals: [...sealing.trust.seals, { der: sealKey.certificate }] };
  expect((await reportOn(sealed.signedPdf, both)).verdict).toBe('valid');
  expect((await reportOn(later.signedPdf, both)).verdict).toBe('valid');
  expect((await reportOn(later.signedPdf)).verdict).toBe('untrusted');
});

test.each([
  ['signers', ['chain', 'ocsp']],
  ['timestamps', ['seal_timestamp', 'timestamp']],
  ['records', ['file_record', 'record']],
  [
    'seals',
    [
      'approval',
      'archive',
      'completeness',
      'coverage',
      'manifest',
      'original',
      'seal',
      'seal_trust',
    ],
  ],
])('the anchors for %s count for nothing under another purpose', async (purpose, checks) => {
  const misplaced = { ...sealing.trust, [purpose]: [], ocsp: sealing.trust[purpose] };
  const report = await reportOn(sealed.evidenceZip, misplaced);
  expect(report).toMatchObject({
    verdict: 'untrusted',
    intact: purpose !== 'seals',
    valid: false,
    trusted: false,
  });
  expect(checksThat('untrusted', report)).toEqual(checks);
});

test('the certificates inside a file give it no trust', async () => {
  const { verdict, signers } = await reportOn(sealed.signedPdf, emptyTrust());
  expect([verdict, ...signers.map(({ result }) => result)]).toEqual(Array(3).fill('untrusted'));
});

test('one test anchor makes test evidence, whatever the manifest says', async () => {
  const purposes = ['signers', 'timestamps', 'records'];
  const production = { ...sealing.trust };
  for (const purpose of purposes)
    production[purpose] = production[purpose].map(({ der }) => ({ der, production: true }));
  expect((await reportOn(sealed.signedPdf, production)).testEvidence).toBe(false);
  for (const purpose of purposes) {
    const trust = { ...production, [purpose]: sealing.trust[purpose] };
    expect(await reportOn(sealed.signedPdf, trust)).toMatchObject({
      verdict: 'valid',
      testEvidence: true,
    });
  }
});

test.each([
  ['an ordinary PDF', await textPdf()],
  ['an empty file', Buffer.alloc(0)],
  [
    'a Word file',
    await new JSZip().file('word/document.xml', '<w/>').generateAsync({ type: 'nodebuffer' }),
  ],
])('%s is unsigned', async (_, file) => {
  expect(await verifyFile(file, sealing.trust)).toMatchObject({
    report: { verdict: 'unsigned', intact: false, valid: false, trusted: false, checks: [] },
    original: null,
  });
});
