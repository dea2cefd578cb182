import { base64, hex } from '@scure/base';
import { LacreError } from '../errors';
import type { EnvelopeDocument } from '../schemas/document';
import type { SignRequest } from '../schemas/signature';
import { buildStatement, type StatementEnvelope } from '../statement';
import type { SignerCertificate } from './certificate';
import type { RandomBytes, SigningKey } from './signing-key';

export interface SigningTask {
  envelope: Omit<StatementEnvelope, 'documents'> & {
    documents: readonly Pick<EnvelopeDocument, 'id' | 'position' | 'sha256'>[];
  };
  participantId: string;
  certificate: Pick<SignerCertificate, 'der'>;
  key: SigningKey;
  /** By document id, the SHA-256 in hex that the signer's own device computed. */
  documentHashes: Readonly<Record<string, string>>;
}

export interface SigningTools {
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array | Promise<Uint8Array>;
  randomBytes: RandomBytes;
  /** Awaited before each signature, to let a screen draw. */
  pause?: () => Promise<void>;
}

/** Signs every document and the statement, unless a hash differs from the envelope's. */
export async function signEnvelope(
  { envelope, participantId, certificate, key, documentHashes }: SigningTask,
  { sha256, randomBytes, pause }: SigningTools,
): Promise<SignRequest> {
  if (envelope.documents.some(document => documentHashes[document.id] !== document.sha256)) {
    throw new LacreError('hash_mismatch');
  }

  async function sign(digest: Uint8Array): Promise<string> {
    await pause?.();
    return base64.encode(key.sign(digest, randomBytes));
  }

  const signatures: SignRequest['signatures'] = [];
  for (const document of envelope.documents) {
    const signature = await sign(hex.decode(document.sha256));
    signatures.push({ documentId: document.id, sha256: document.sha256, signature });
  }

  const statement = buildStatement(envelope, participantId, {
    kind: 'certificate',
    sha256: hex.encode(await sha256(certificate.der)),
  });
  return {
    certificate: base64.encode(certificate.der),
    signatures,
    statementSignature: await sign(await sha256(statement)),
  };
}
