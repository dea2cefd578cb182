import { holderOf } from '@core/format-1/holder';
import { signedWithCompanyCredential, type SignerProblem } from '@core/format-1/signer';
import type { ReportedSignatory, ReportedSigner } from '@core/schemas/report';
import { toLine } from '@core/text';
import { signaturePath, type SignatureFile } from '../package/layout';
import type { ManifestParticipant } from '../package/manifest';
import { parseCertificate, type Certificate } from '../pki/certificate';
import { isSignatureOver, timestampTokenOf } from '../pki/check-cms';
import { checkResponder, isCloseToTimestamp, statusIn } from '../pki/check-ocsp';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { sameBytes, sha256 } from '../pki/digest';
import { ensure } from '../pki/ensure';
import { readOcspAnswer } from '../pki/ocsp';
import { readCms, type Cms } from '../pki/read-cms';
import { readToken, tokenIn } from '../pki/token';
import { checkChain } from '../trust/chain';
import { fileIn, OTHER_TERMS, type SealedContents } from './check-contents';
import { lazily, orNull, type Checklist } from './checklist';

const SIGNER_PROBLEMS: Record<SignerProblem, string> = {
  tax_id_mismatch: 'The certificate does not belong to the expected signer or company',
  certificate_not_efirma: 'The certificate is an invoice seal (CSD), not an e.firma',
};

function checkSignature(cms: Cms, digest: Uint8Array, certificate: Certificate): void {
  ensure(cms.signer.der.equals(certificate.der), 'It was signed with another certificate');
  ensure(
    !cms.signedAttributes && isSignatureOver(digest, cms.signature, certificate.publicKey),
    'The signature is not over this content',
  );
}

export function checkSignatory(
  participant: ManifestParticipant,
  { format, envelope, files, originalDigest, trust }: SealedContents,
  list: Checklist,
): Omit<ReportedSigner, keyof ReportedSignatory | 'invitedName' | 'result'> {
  const file = (name: SignatureFile): Uint8Array =>
    fileIn(files, signaturePath(participant.id, name));
  const certificate = lazily(() => parseCertificate(file('certificate.cer')));
  const holder = lazily(() => {
    const found = holderOf(certificate().body);
    ensure(found, 'The certificate is not a taxpayer’s');
    return found;
  });
  const documentCms = lazily(() => readCms(file('document.p7s')));
  const documentStamp = lazily(() => readToken(tokenIn(file('document.tsr'))));
  const statementCms = lazily(() => readCms(file('statement.p7s')));
  const statementStamp = lazily(() => readToken(tokenIn(file('statement.tsr'))));
  const record = lazily(() => readToken(tokenIn(file('document.nom151.tsr'))));
  // As of the time stamp, so that the evidence outlives the certificates.
  const chain = lazily(() =>
    checkChain(certificate(), trust.signers, documentStamp().time, documentCms().certificates),
  );

  list.run('signature', () => checkSignature(documentCms(), originalDigest, certificate()));
  list.run('statement', () => {
    const instrument = { kind: 'certificate', sha256: certificate().fingerprint } as const;
    const statement = format.buildStatement(envelope, participant.id, instrument);
    ensure(sameBytes(statement, file('statement.txt')), `It names ${OTHER_TERMS}`);
    checkSignature(statementCms(), sha256(statement), certificate());
  });
  list.run('identity', () => {
    const problem = format.signerProblem(holder(), participant);
    if (problem) throw new Error(SIGNER_PROBLEMS[problem]);
  });
  list.runAnchored('chain', chain);
  list.runAnchored('ocsp', () => {
    const [issuer] = chain().issuers;
    ensure(issuer, 'The certificate has no issuer');
    const answer = readOcspAnswer(file('ocsp.der'));
    const { status, knownAt } = statusIn(answer, certificate(), issuer);
    ensure(status === 'good', `The certificate’s status was “${status}”`);
    ensure(
      [documentStamp(), statementStamp()].every(({ time }) => isCloseToTimestamp(knownAt, time)),
      'The OCSP answer is not from the time of signing',
    );
    return checkResponder(answer, issuer, trust);
  });
  list.runAnchored('timestamp', () =>
    [
      { cms: documentCms(), stamp: documentStamp() },
      { cms: statementCms(), stamp: statementStamp() },
    ].map(({ cms, stamp }) => {
      ensure(timestampTokenOf(cms).equals(stamp.der), 'It is not the time stamp in the signature');
      return checkTimestamp(stamp, sha256(cms.signature), trust);
    }),
  );
  list.runAnchored('record', () => checkRecord(record(), sha256(file('document.p7s')), trust));

  const facts = orNull(holder);
  const isForCompany = facts && signedWithCompanyCredential(participant, facts.taxId);
  return {
    participantId: participant.id,
    name: facts && toLine(facts.holderName),
    taxId: facts?.taxId ?? null,
    representativeTaxId: isForCompany ? facts.representativeTaxId : null,
    certSerial: facts?.serial ?? null,
    certIssuer: orNull(chain)?.issuers[0]?.name ?? null,
    timestampAt: orNull(() => documentStamp().time.toISOString()),
    conservationRecordId: orNull(record)?.serial ?? null,
  };
}
