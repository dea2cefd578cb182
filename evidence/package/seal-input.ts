import type { ApprovalProof, SignatoryProof } from '../proofs/proofs';
import type { AuditEvent, ManifestDocument, ManifestEnvelope } from './manifest';

/** All that sealing one document takes. Plain data, so that it can cross to a worker. */
export interface SealInput {
  original: Uint8Array;
  /** `base` and `pageCount` are what inspectPdf found at upload. */
  document: ManifestDocument;
  /** Its participants are printed in this order. */
  envelope: ManifestEnvelope;
  /** By participant id: one for each signatory, over this document. */
  signatures: Record<string, SignatoryProof>;
  /** By participant id: one for each reviewer. */
  approvals: Record<string, ApprovalProof>;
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
