import type { Clock } from '@core/clock';
import type { SignerCertificate } from '@core/credential/certificate';
import { validityProblem } from '@core/credential/signer-checks';
import { LacreError } from '@core/errors';
import type { SignerStanding } from '../authorities/check-signer';
import type { Stamp } from '../authorities/request-token';
import { isInForce, parseCertificate } from '../pki/certificate';
import { isCloseToTimestamp } from '../pki/check-ocsp';
import { sha256 } from '../pki/digest';
import { writeCms } from '../pki/write-cms';
import type { Supplier } from './buy-once';
import { checkSubmission, type Submission } from './check-submission';
import type { SignatoryProof } from './proofs';

export interface CollectionContext {
  authorities: Supplier;
  clock: Clock;
  onStage?: (stage: 'timestamping' | 'conserving') => void;
}

export interface CollectedProofs {
  signer: SignerCertificate;
  proofs: (SignatoryProof & { documentId: string; signature: Uint8Array })[];
}

interface Signed {
  signature: Buffer;
  documentId?: string;
}

/** Verifiers judge as of the time stamp, which comes a moment after the server's own checks. */
function checkAsOf(time: Date, signer: SignerCertificate, standing: SignerStanding): void {
  const problem = validityProblem(signer, time);
  if (problem) throw new LacreError(problem);
  if (!standing.chain.every(issuer => isInForce(parseCertificate(issuer), time))) {
    throw new LacreError('certificate_untrusted');
  }
  if (!isCloseToTimestamp(standing.ocspAt, time)) {
    throw new LacreError('certificate_status_unavailable');
  }
}

/** Three round trips, however many documents: status, then all stamps, then all records. */
export async function collectSignatoryProofs(
  submission: Submission,
  { authorities, clock, onStage }: CollectionContext,
): Promise<CollectedProofs> {
  const checked = checkSubmission(submission, clock());
  const { signer, certificate } = checked;
  const overStatement: Signed = { signature: checked.statementSignature };
  const standing = await authorities.checkSigner(
    certificate.der,
    [overStatement, ...checked.documents].map(each => ({
      ...each,
      digest: sha256(each.signature),
    })),
  );
  const { chain, ocspResponse, ocspAt } = standing;

  const stamped = async ({
    signature,
    documentId,
  }: Signed): Promise<{ stamp: Stamp; p7s: Buffer }> => {
    const stamp = await authorities.timestamp(sha256(signature), { documentId, ocspAt });
    checkAsOf(stamp.time, signer, standing);
    const p7s = writeCms({ signer: certificate, signature, chain, timestampToken: stamp.token });
    return { stamp, p7s };
  };

  onStage?.('timestamping');
  const [statement, documents] = await Promise.all([
    stamped(overStatement),
    Promise.all(checked.documents.map(async each => ({ ...each, ...(await stamped(each)) }))),
  ]);

  onStage?.('conserving');
  const proofs = documents.map(async ({ stamp, p7s, ...document }) => {
    const record = await authorities.conserve(sha256(p7s));
    return {
      ...document,
      certificate: certificate.der,
      chain,
      ocspResponse,
      statement: checked.statement,
      statementP7s: statement.p7s,
      statementTsr: statement.stamp.response,
      documentP7s: p7s,
      documentTsr: stamp.response,
      record: record.response,
      recordId: record.serial,
      timestampAt: stamp.time,
      testEvidence: [standing, statement.stamp, stamp, record].some(part => part.testEvidence),
    };
  });
  return { signer, proofs: await Promise.all(proofs) };
}
