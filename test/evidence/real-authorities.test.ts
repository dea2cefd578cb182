import { parseCertificate } from '@evidence/pki/certificate';
import { checkResponder } from '@evidence/pki/check-ocsp';
import { checkRecord, checkTimestamp } from '@evidence/pki/check-token';
import { sha256 } from '@evidence/pki/digest';
import { UntrustedError } from '@evidence/pki/ensure';
import { certificateId, producedAtOf, readOcspAnswer } from '@evidence/pki/ocsp';
import { readToken, tokenIn } from '@evidence/pki/token';
import { checkChain, isIssuedBy } from '@evidence/trust/chain';
import { KNOWN_AUTHORITIES } from '@evidence/trust/known-authorities';
import { emptyTrust, loadTrust } from '@evidence/trust/trust-store';
import { outcomeOf, testAuthorities } from '@test/support/pki';
import { hasSamples, readSample, sampleManifest, samplePath } from '@test/support/samples';
import { cpSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';

const NOW = new Date('2026-06-01T12:00:00Z');
const { scratch, client } = await testAuthorities(
  () => NOW,
  hasSamples ? samplePath('pki', 'ca-test') : undefined,
);
const listed = (pattern: RegExp) => sampleManifest('pki').filter(({ file }) => pattern.test(file));
const certificateAt = (file: string) => parseCertificate(readSample('pki', file));

describe.skipIf(!hasSamples)('real authorities', () => {
  let trust;

  beforeAll(async () => {
    cpSync(samplePath('pki', 'ca-prod'), scratch.at('real', 'signers'), { recursive: true });
    cpSync(samplePath('pki', 'nom151'), scratch.at('real', 'records'), { recursive: true });
    trust = await loadTrust(scratch.at('real'));
  });

  test.each(listed(/^nom151\/.*\.tsr$/))('$file verifies against its imprint and root', entry => {
    const token = readToken(tokenIn(readSample('pki', entry.file)));
    const imprint = Buffer.from(entry.messageImprint, 'hex');
    expect(checkRecord(token, imprint, { ...trust, recordPolicies: [entry.policy] })).toEqual({
      testEvidence: false,
    });
    expect(token.serial).toBe(entry.serialDerHex);
    expect(token.time.toISOString().replace(/[-:T]/g, '')).toBe(entry.genTime);

    expect(() => checkRecord(token, sha256(imprint), trust)).toThrow('other data');
    expect(() => checkRecord(token, imprint, emptyTrust())).toThrow(UntrustedError);
    expect(() => checkRecord(token, imprint, { ...trust, recordPolicies: ['1.2.3'] })).toThrow(
      'trusted policy',
    );
    expect(() => checkTimestamp(token, imprint, { ...trust, timestamps: trust.records })).toThrow();
  });

  test.each(listed(/^(ca-prod\/AC|ocsp\/responder-AC)[567]/))(
    '$file leads to a production root',
    entry => {
      const roots = trust.signers.filter(({ der }) => parseCertificate(der).maxPathLength === 1);
      const intermediates = trust.signers.map(({ der }) => parseCertificate(der));
      const chain = checkChain(certificateAt(entry.file), roots, NOW, intermediates);
      expect(chain.issuers[0].fingerprint).toBe(certificateAt(entry.issuerFile).fingerprint);
      expect(chain.testEvidence).toBe(false);
    },
  );

  test('the name of AC6 is read through its mistaken string type', () => {
    expect(certificateAt('ca-prod/AC6.cer').name).toBe(
      'A.C. del Servicio de Administración Tributaria',
    );
  });

  test('a request about a certificate of AC6 names it as openssl does', () => {
    const [leaf, issuer] = ['ocsp/responder-AC6.cer', 'ca-prod/AC6.cer'].map(certificateAt);
    scratch.write('leaf.cer', leaf.der);
    scratch.write('issuer.cer', issuer.der);
    const theirs = scratch
      .openssl('ocsp -issuer issuer.cer -cert leaf.cer -req_text')
      .toLowerCase();
    const { issuerNameHash, issuerKeyHash } = certificateId(leaf, issuer);
    expect(theirs).toContain(`name hash: ${Buffer.from(issuerNameHash.buffer).toString('hex')}`);
    expect(theirs).toContain(`key hash: ${Buffer.from(issuerKeyHash.buffer).toString('hex')}`);
  });

  test('SAT’s OCSP answer is signed by the delegate of its own issuer', () => {
    const bytes = readSample('pki', 'ocsp/sat-revoked-2022.der');
    const issuer = certificateAt('ca-prod/expired/AC4.cer');
    const answer = readOcspAnswer(bytes);
    expect(producedAtOf(bytes)).toEqual(answer.producedAt);
    expect(isIssuedBy(issuer, certificateAt('ca-prod/expired/ARC2.cer'))).toBe(true);
    expect(checkResponder(answer, issuer, trust)).toEqual({ testEvidence: false });
    expect(answer.statuses[0].certStatus.revoked.revocationTime).toEqual(
      new Date('2022-11-01T04:17:03Z'),
    );
    expect(() => checkResponder(answer, certificateAt('ca-prod/AC5.cer'), trust)).toThrow(
      'may not answer',
    );

    bytes.write('2021', bytes.indexOf('20221101'));
    expect(() => checkResponder(readOcspAnswer(bytes), issuer, trust)).toThrow('not signed');
    expect(() => readOcspAnswer(readSample('pki', 'ocsp/sat-trylater.der'))).toThrow('tryLater');
  });

  test.each(listed(/^ca-test\//))('$file is known to be for tests', ({ sha256: fingerprint }) => {
    expect(KNOWN_AUTHORITIES[fingerprint]).toMatchObject({ production: false });
  });

  test.each(listed(/^test-credentials\/fiel.*\.cer$/))(
    '$file is good in the sandbox and untrusted in production',
    async ({ file }) => {
      const certificate = readSample('pki', file);
      expect(await client().checkSigner(certificate)).toMatchObject({ testEvidence: true });
      expect(await outcomeOf(client({}, trust).checkSigner(certificate))).toMatch(
        /^certificate_untrusted/,
      );
    },
  );
});
