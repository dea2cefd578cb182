import type { AutographProof, SignatoryProof } from '../proofs/proofs';
import type { AuditEvent, ManifestDocument, ManifestEnvelope } from './manifest';

/** The evidence over one document, by participant id. */
export interface Proofs {
  /** One for each signatory with an e.firma. */
  signatures: Record<string, SignatoryProof>;
  /** One for each signatory by autograph. */
  simpleSignatures: Record<string, AutographProof>;
  /** One for each reviewer. */
  approvals: Record<string, AutographProof>;
}

/** All that sealing one document takes. Plain data, so that it can cross to a worker. */
export interface SealInput extends Proofs {
  original: Uint8Array;
  /** `base` and `pageCount` are what inspectPdf found at upload. */
  document: ManifestDocument;
  /** Its participants are printed in this order. */
  envelope: ManifestEnvelope;
  /** The opaque PNG that goes with the envelope's `teamName`. */
  teamLogo?: Uint8Array;
  /** Oldest first. */
  auditTrail: AuditEvent[];
  /** What the QR code holds. */
  verificationUrl: string;
}

export interface SealedDocument {
  signedPdf: Uint8Array;
  signedSha256: string;
  evidenceZip: Uint8Array;
  testEvidence: boolean;
}
