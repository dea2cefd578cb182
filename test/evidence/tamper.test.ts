import { aspectsOf, explainVerdict } from '@core/messages/report';
import { writeOcspAnswer } from '@dev/authorities/responder';
import { RECORD_POLICY, writeTokenResponse } from '@dev/authorities/tokens';
import { newRsaKey } from '@dev/authorities/identity';
import { signaturePath } from '@evidence/package/layout';
import { sealDocument } from '@evidence/package/seal-document';
import { openSealedPdf } from '@evidence/pdf/open-sealed-pdf';
import { parseCertificate } from '@evidence/pki/certificate';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { certificateId, writeOcspRequest } from '@evidence/pki/ocsp';
import { makeSealKey } from '@evidence/pki/seal-key';
import { verifyFile } from '@evidence/verify/verify-file';
import { textPdf } from '@test/support/pdfs';
import { minutesAfter, XOCHILT } from '@test/support/pki';
import { checksThat } from '@test/support/reports';
import { PARTY, startSealing, WITNESS } from '@test/support/sealed-package';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';

const [sealing, forger] = await Promise.all([startSealing(), startSealing()]);
afterAll(() => Promise.all([sealing.close(), forger.close()]));

const { input, signedPdf } = await sealing.seal();
const { original, attachments } = openSealedPdf(signedPdf);
const [, party, witness] = input.envelope.participants.map(({ id }) => id);
const { signerIssuer, delegatedResponder } = sealing.sandbox.identities;
const verify = (file: Uint8Array) => verifyFile(file, sealing.trust);

async function expectFailure(file: Uint8Array, checks: string[]) {
  const { report, original: recovered } = await verify(file);
  expect(checksThat('failed', report)).toEqual(checks);
  expect(report).toMatchObject({ verdict: 'invalid', valid: false });
  expect(recovered).toBeNull();
}

const resealed = change => sealing.forge(signedPdf, change);
const replace = (name, bytes) => files => files.set(signaturePath(party, name), bytes);
const witnesses = name => replace(name, attachments.get(signaturePath(witness, name)));
const pathsOf = (id: string) => [...attachments.keys()].filter(path => path.includes(id));
const dropFiles = files => pathsOf(witness).forEach(path => files.delete(path));

function ocspAnswer(at: Date, kind = 'good') {
  const id = certificateId(
    parseCertificate(input.signatures[party].certificate),
    signerIssuer.certificate,
  );
  return writeOcspAnswer(writeOcspRequest(id, Buffer.of(1)), delegatedResponder, at, () => kind);
}

describe('changed and sealed again with the operator’s key', () => {
  const { timestampAt, documentP7s } = input.signatures[party];

  test('nothing: it stays valid', async () => {
    expect((await verify(await resealed(() => {}))).report.verdict).toBe('valid');
  });

  test.each([
    [
      'a signer dropped from files and manifest',
      (files, { envelope }) => [dropFiles(files), envelope.participants.pop()],
      ['statement'],
    ],
    [
      'a signer dropped from the manifest',
      (_, { envelope }) => envelope.participants.pop(),
      ['completeness', 'statement'],
    ],
    [
      'a signer’s files dropped',
      dropFiles,
      [
        'chain',
        'completeness',
        'identity',
        'ocsp',
        'record',
        'signature',
        'statement',
        'timestamp',
      ],
    ],
    [
      'a signer swapped for another',
      files =>
        pathsOf(witness).forEach(path => files.set(path.replace(witness, party), files.get(path))),
      ['identity', 'statement'],
    ],
    [
      'a character',
      (_, { envelope }) => (envelope.participants[2].character = 'party'),
      ['statement'],
    ],
    ['the envelope', (_, { envelope }) => (envelope.id = randomUUID()), ['approval', 'statement']],
    ['a statement signed by someone else', witnesses('statement.p7s'), ['statement', 'timestamp']],
    ['a time stamp from another signature', witnesses('document.tsr'), ['timestamp']],
    ['a record from another signature', witnesses('document.nom151.tsr'), ['record']],
    ['another certificate’s OCSP answer', witnesses('ocsp.der'), ['ocsp']],
    [
      'a stale OCSP answer',
      replace('ocsp.der', ocspAnswer(minutesAfter(timestampAt, -16))),
      ['ocsp'],
    ],
    [
      'an OCSP answer that says revoked',
      replace('ocsp.der', ocspAnswer(timestampAt, 'revoked')),
      ['ocsp'],
    ],
    ['a format from the future', (_, manifest) => (manifest.format = 3), ['manifest']],
  ])('%s', async (_, change, checks) => {
    await expectFailure(await resealed(change), checks);
  });

  test.each([
    ['newer_format', (_, manifest) => (manifest.format = 99), ['untrusted', 'untrusted', 'passed']],
    ['failed_proof', witnesses('ocsp.der'), ['passed', 'failed', 'passed']],
  ])('%s is not put down to a change after sealing', async (reason, change, aspects) => {
    const { report } = await verify(await resealed(change));
    expect(report.reason).toBe(reason);
    expect(aspectsOf(report).map(({ result }) => result)).toEqual(aspects);
  });

  test('a character, with every statement rewritten to match', async () => {
    const file = await resealed((files, { envelope }) => {
      envelope.participants[2].character = 'party';
      for (const [path, bytes] of files) {
        if (path.endsWith('statement.txt'))
          files.set(path, Buffer.from(`${Buffer.from(bytes)}`.replace('witness', 'party')));
      }
    });
    await expectFailure(file, ['statement']);
  });

  test('another original, named in the manifest', async () => {
    const other = await textPdf('Otro contrato');
    const document = { ...input.document, sha256: sha256Hex(other), sizeBytes: other.length };
    const changed = {
      ...input,
      original: other,
      document,
      envelope: { ...input.envelope, documents: [document] },
    };
    await expectFailure((await sealDocument(changed, sealing.tools)).signedPdf, [
      'approval',
      'signature',
      'statement',
    ]);
  });

  test('a failure is laid at the signer whose evidence it is', async () => {
    const { report } = await verify(await resealed(witnesses('ocsp.der')));
    expect(report.intact).toBe(true);
    expect(report.signers.map(({ result }) => result)).toEqual(['failed', 'passed']);
  });

  test('a “record” signed by an ordinary signer', async () => {
    const privateKey = await newRsaKey();
    const { certificate } = await sealing.sandbox.issueCredential({ ...XOCHILT, privateKey });
    const signer = {
      certificate: parseCertificate(certificate),
      privateKey,
      chain: [signerIssuer.certificate.der],
    };
    const record = writeTokenResponse(
      { digest: sha256(documentP7s), policy: RECORD_POLICY, time: timestampAt },
      signer,
    );
    // Even where signers and the provider share a root.
    const trust = {
      ...sealing.trust,
      records: [...sealing.trust.records, ...sealing.trust.signers],
    };
    const { report } = await verifyFile(
      await resealed(replace('document.nom151.tsr', record)),
      trust,
    );
    expect(report).toMatchObject({ verdict: 'untrusted', trusted: false });
    expect(checksThat('untrusted', report)).toEqual(['record']);
  });

  test('signers under a look-alike authority', async () => {
    const { signedPdf: file } = await sealDocument(await forger.prepare(), {
      ...forger.tools,
      sealKey: sealing.tools.sealKey,
    });
    const { report } = await verifyFile(file, {
      ...forger.trust,
      signers: sealing.trust.signers,
      seals: sealing.trust.seals,
    });
    expect(report).toMatchObject({
      verdict: 'untrusted',
      signers: [{ result: 'untrusted' }, { result: 'untrusted' }],
    });
    expect(checksThat('untrusted', report)).toEqual(['chain', 'ocsp']);
    expect(explainVerdict(report).en).toContain('who signed it, and when, is unconfirmed');
  });
});

test('other pages around genuine attachments, under another seal, prove only the original', async () => {
  const withKey = await makeSealKey('Lacre sandbox', new Date());
  const file = await sealing.reseal({
    original,
    attachments,
    shown: await textPdf('Debo un millón'),
    withKey,
  });
  const { report, original: recovered } = await verify(file);

  expect(report).toMatchObject({
    verdict: 'untrusted',
    reason: 'unknown_seal',
    intact: false,
    valid: false,
    trusted: false,
  });
  expect(aspectsOf(report).map(({ result }) => result)).toEqual(Array(3).fill('untrusted'));
  expect(checksThat('untrusted', report)).toEqual([
    'approval',
    'completeness',
    'coverage',
    'manifest',
    'original',
    'seal',
    'seal_trust',
  ]);
  expect(report.approvals).toMatchObject([{ result: 'untrusted' }]);
  expect(report.signers).toMatchObject(
    [PARTY, WITNESS].map(({ name }) => ({ name, result: 'passed' })),
  );
  expect(explainVerdict(report).en).toMatch(/^This file’s seal is not trusted here/);
  expect(sha256Hex(recovered)).toBe(input.document.sha256);
});
