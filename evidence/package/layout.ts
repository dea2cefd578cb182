import type { StatementParticipant } from '@core/format-1/participant';

/** Where each file lies in evidence of format 1. Stored evidence is read by these paths. */
export const ORIGINAL_PDF = 'original.pdf';
export const SIGNED_PDF = 'signed.pdf';
export const SIGNED_PDF_RECORD = 'signed.pdf.nom151.tsr';
export const MANIFEST = 'manifest.json';
export const CHAIN = 'chain.pem';
export const INSTRUCTIONS = { es: 'LEEME.txt', en: 'README.txt' } as const;

export const SIGNATURE_FILES = [
  'document.p7s',
  'document.tsr',
  'document.nom151.tsr',
  'statement.txt',
  'statement.p7s',
  'statement.tsr',
  'certificate.cer',
  'ocsp.der',
] as const;
export type SignatureFile = (typeof SIGNATURE_FILES)[number];

export const APPROVAL_FILES = [
  'autograph.png',
  'statement.txt',
  'statement.tsr',
  'statement.nom151.tsr',
] as const;
export type ApprovalFile = (typeof APPROVAL_FILES)[number];

export function signaturePath(participantId: string, file: SignatureFile): string {
  return `signatures/${participantId}/${file}`;
}

export function approvalPath(participantId: string, file: ApprovalFile): string {
  return `approvals/${participantId}/${file}`;
}

export function pathsOf({ id, role }: StatementParticipant): string[] {
  if (role === 'signatory') return SIGNATURE_FILES.map(file => signaturePath(id, file));
  return role === 'reviewer' ? APPROVAL_FILES.map(file => approvalPath(id, file)) : [];
}

/** Contents by path. */
export type EvidenceFiles = ReadonlyMap<string, Uint8Array>;
