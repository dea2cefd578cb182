import { MAX_COMMENTS, MAX_DOCUMENTS } from '@core/limits';
import { sealDocument } from '@evidence/package/seal-document';
import { PAGE } from '@evidence/pages/style';
import { verifyFile } from '@evidence/verify/verify-file';
import { pageTextsOf, runTool, saveIn } from '@test/support/pdf-tools';
import { textPdf } from '@test/support/pdfs';
import { PARTY, REPRESENTATIVE, startSealing, WITNESS } from '@test/support/sealed-package';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

const AT = '2027-01-07T19:20:21.000Z';
const TEST_MARK = 'Test evidence: no legal value';
const sealing = await startSealing({ clock: () => new Date(AT) });
afterAll(() => sealing.close());
const input = await sealing.prepare({ signers: [WITNESS, REPRESENTATIVE] });

async function sealed(changes = {}, tools = sealing.tools) {
  const result = await sealDocument({ ...input, ...changes }, tools);
  const file = saveIn(sealing.dataDir, result.signedPdf);
  const pages = pageTextsOf(file, 2);
  return { ...result, file, pages, text: pages.join(' ') };
}

function withTypedText(text: string) {
  const person = { name: text, email: text };
  const participants = input.envelope.participants.map(each => ({ ...each, ...person }));
  return {
    document: { ...input.document, fileName: text },
    envelope: { ...input.envelope, title: text, creator: person, participants },
    auditTrail: [{ type: text, at: AT, actor: person, details: { reason: text } }],
  };
}

function expectWithinMargins(file: string) {
  const words = runTool('pdftotext', ['-bbox', '-f', '2', file, '-']).stdout.toString();
  const farthest = edge =>
    Math.max(...Array.from(words.matchAll(RegExp(`${edge}="(.*?)"`, 'g')), ([, at]) => Number(at)));
  expect(farthest('xMax')).toBeCloseTo(PAGE.right, 0);
  expect(farthest('yMax')).toBeLessThan(PAGE.height - 24);
}

it('states the document, each signer and each act', async () => {
  const { text, file } = await sealed();
  const proofs = Object.values({ ...input.signatures, ...input.approvals });
  for (const fact of [
    'Arrendamiento de oficina 2027',
    input.envelope.id,
    input.document.sha256,
    input.verificationUrl,
    'FERNANDO CASTILLO ÑABARRO',
    'CAÑF770131PA3',
    'Testigo',
    'Signed with the e.firma of ESCUELA KEMPER URGATE SA DE CV (EKU9003173C9)',
    'VADA800927DJ3',
    'OCSP, 7 ene 2027, 19:20:21 UTC',
    'Approval recorded by the operator',
    'Sobre completado / Completed Sistema / System',
    'Ciudad de México: UTC-6',
    ...proofs.map(proof => proof.recordId),
  ])
    expect(text).toContain(fact);
  expect(text.match(/Serial \d{20}/g)).toHaveLength(2);
  expect(
    runTool('pdfimages', ['-list', file])
      .stdout.toString()
      .match(/ gray /g),
  ).toHaveLength(1);
});

it('names a signatory from the certificate, not as the creator typed', async () => {
  const participants = input.envelope.participants.map(each =>
    each.character === 'witness' ? { ...each, name: 'Otro nombre' } : each,
  );
  const { text } = await sealed({ envelope: { ...input.envelope, participants }, auditTrail: [] });
  expect(text).toContain('FERNANDO CASTILLO ÑABARRO');
  expect(text).not.toContain('Otro nombre');
});

it('prints events and details that it does not know', async () => {
  const details = { folio: 'A-17', deadlineAt: AT };
  const { text } = await sealed({
    auditTrail: [{ type: 'notarized', at: AT, actor: null, details }],
  });
  expect(text).toContain('notarized Sistema / System folio: A-17 Fecha límite / Deadline: 7 ene');
});

it('paginates 50 signers with long names, and marks and numbers every page', async () => {
  const signers = Array.from({ length: 50 }, (_, index) => ({
    ...PARTY,
    name: `${'SOCIEDAD COOPERATIVA DE PRODUCCIÓN '.repeat(4)}NÚMERO ${index + 1}.`,
  }));
  const { pages, text, file } = await sealed(await sealing.prepare({ signers }));
  signers.forEach(({ name }, index) =>
    expect(text).toContain(`Firmante ${index + 1} de 50 / Signatory ${name}`),
  );
  expect(pages.length).toBeGreaterThan(12);
  pages.forEach((page, index) => {
    expect(page).toContain(TEST_MARK);
    expect(page).toContain(`Evidencia ${index + 1} de ${pages.length}`);
  });
  expectWithinMargins(file);
});

it.each([true, false])(
  'marks production proofs as the seal’s time stamp is: test %s',
  async isTest => {
    const forProduction = proofs =>
      Object.fromEntries(
        Object.entries(proofs).map(([id, proof]) => [id, { ...proof, testEvidence: false }]),
      );
    const { timestamp, conserve } = sealing.tools.authorities;
    const authorities = {
      timestamp: async digest => ({ ...(await timestamp(digest)), testEvidence: isTest }),
      conserve: async digest => ({ ...(await conserve(digest)), testEvidence: false }),
    };
    const { text, testEvidence } = await sealed(
      { signatures: forProduction(input.signatures), approvals: forProduction(input.approvals) },
      { ...sealing.tools, authorities },
    );
    expect([testEvidence, text.includes(TEST_MARK)]).toEqual([isTest, isTest]);
  },
);

it('shows what the fonts have, and spells out what they lack or would hide', async () => {
  const { text } = await sealed(withTypedText('Łódź Жук ) Tj 佐藤さくら 김민준 Σοφία 📄 a\u2060b'));
  expect(text).toContain('Łódź Жук ) Tj 佐藤さくら 김민준 Σοφία [U+1F4C4] a[U+2060]b');
});

it('seals whatever is typed, within the margins, and keeps it exactly in the manifest', async () => {
  const anyUnit = fc
    .oneof(fc.nat(0x2ff), fc.nat(0xffff), fc.nat(0x10ffff))
    .map(String.fromCodePoint);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: anyUnit, maxLength: 500, size: 'max' }), async typed => {
      const { signedPdf, file } = await sealed(withTypedText(typed));
      const { report } = await verifyFile(signedPdf, sealing.trust);
      expect(report).toMatchObject({ verdict: 'valid', document: { envelopeTitle: typed } });
      expectWithinMargins(file);
    }),
    {
      numRuns: 25,
      examples: [
        [''],
        ['W'.repeat(500)],
        ['\uD800'],
        ['\nendstream\n/Lacre_Files [\n/ByteRange <'],
      ],
    },
  );
});

it.each([
  ['another original', { original: await textPdf('Otro contrato') }, /not over this envelope/],
  ['a missing signature', { signatures: {} }, /no proof for the signatory/],
  ['a missing approval', { approvals: {} }, /no proof for the reviewer/],
])('seals nothing with %s', async (_, changes, message) => {
  await expect(sealed(changes)).rejects.toThrow(message);
});

it('leaves the end of a huge audit trail to the manifest, and still prints each signature', async () => {
  const event = (type: string, name: string) => ({
    type,
    at: AT,
    actor: { name, email: 'a@example.com' },
    details: {},
  });
  const comments = Array(MAX_DOCUMENTS * MAX_COMMENTS).fill(event('commented', '中'.repeat(120)));
  const { pages, text } = await sealed({
    auditTrail: [...comments, event('signed', 'Last signer')],
  });

  expect(pages.length).toBeLessThan(250);
  const leftOut = comments.length - text.match(/Commented/g).length;
  expect(text).toContain(`Events only in manifest.json: ${leftOut}`);
  expect(text).toContain('Last signer');
});
