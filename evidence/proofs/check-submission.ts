import { signerOf, type SignerCertificate } from '@core/credential/certificate';
import { findInFile } from '@core/credential/credential-file';
import { signerProblem, validityProblem } from '@core/credential/signer-checks';
import { LacreError } from '@core/errors';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { SignRequest } from '@core/schemas/signature';
import { buildStatement, type StatementEnvelope } from '@core/statement';
import { parseCertificate, type Certificate } from '../pki/certificate';
import { isSignatureOver } from '../pki/check-cms';
import { sha256 } from '../pki/digest';

export interface Submission {
  /** Its documents' hashes are recomputed from the stored bytes. */
  envelope: Omit<StatementEnvelope, 'documents'> & {
    documents: readonly Pick<EnvelopeDocument, 'id' | 'position' | 'sha256'>[];
  };
  participantId: string;
  request: SignRequest;
}

export interface CheckedSubmission {
  signer: SignerCertificate;
  certificate: Certificate;
  statement: Uint8Array;
  statementSignature: Buffer;
  documents: { documentId: string; signature: Buffer }[];
}

function readSigner(base64: string): Pick<CheckedSubmission, 'signer' | 'certificate'> {
  try {
    const { der } = findInFile(Buffer.from(base64, 'base64'), 'certificate');
    const certificate = parseCertificate(der);
    return { signer: signerOf(der, certificate.body), certificate };
  } catch (cause) {
    throw new LacreError('invalid_request', { field: 'certificate', cause });
  }
}

/** All that can be checked of a `sign` call without asking an authority. */
export function checkSubmission(
  { envelope, participantId, request }: Submission,
  now: Date,
): CheckedSubmission {
  const participant = envelope.participants.find(({ id }) => id === participantId);
  if (participant?.role !== 'signatory') throw new LacreError('forbidden');
  const { signer, certificate } = readSigner(request.certificate);
  const problem = signerProblem(signer, participant) ?? validityProblem(signer, now);
  if (problem) throw new LacreError(problem);

  const verified = (digest: Buffer, base64: string): Buffer => {
    const signature = Buffer.from(base64, 'base64');
    if (isSignatureOver(digest, signature, certificate.publicKey)) return signature;
    throw new LacreError('invalid_signature');
  };

  if (request.signatures.length !== envelope.documents.length)
    throw new LacreError('hash_mismatch');
  const documents = envelope.documents.map(({ id, sha256: hash }) => {
    const sent = request.signatures.find(({ documentId }) => documentId === id);
    if (sent?.sha256 !== hash) throw new LacreError('hash_mismatch');
    return { documentId: id, signature: verified(Buffer.from(hash, 'hex'), sent.signature) };
  });
  const instrument = { kind: 'certificate', sha256: certificate.fingerprint } as const;
  const statement = buildStatement(envelope, participantId, instrument);
  const statementSignature = verified(sha256(statement), request.statementSignature);
  return { signer, certificate, statement, statementSignature, documents };
}
