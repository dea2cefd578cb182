import type { StatementParticipant } from '@core/format-2/participant';

/** Where each file of the evidence lies. Stored evidence is read by these paths. */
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

const AUTOGRAPH_FILES = [
  'autograph.png',
  'statement.txt',
  'statement.tsr',
  'statement.nom151.tsr',
] as const;
export type AutographFile = (typeof AUTOGRAPH_FILES)[number];

export type ProofKind = 'signatures' | 'simpleSignatures' | 'approvals';

type Actor = Pick<StatementParticipant, 'id' | 'role' | 'method'>;

/** Null for an observer, who leaves no proof. */
export function proofKindOf({ role, method }: Actor): ProofKind | null {
  if (role === 'signatory') return method === 'autograph' ? 'simpleSignatures' : 'signatures';
  return role === 'reviewer' ? 'approvals' : null;
}

export function signaturePath(participantId: string, file: SignatureFile): string {
  return `signatures/${participantId}/${file}`;
}

export function autographPath({ id, role }: Actor, file: AutographFile): string {
  return `${role === 'reviewer' ? 'approvals' : 'simple-signatures'}/${id}/${file}`;
}

/** The files that a participant must have. */
export function pathsOf(participant: Actor): string[] {
  const kind = proofKindOf(participant);
  if (kind === 'signatures')
    return SIGNATURE_FILES.map(file => signaturePath(participant.id, file));
  return kind ? AUTOGRAPH_FILES.map(file => autographPath(participant, file)) : [];
}

/** Contents by path. */
export type EvidenceFiles = ReadonlyMap<string, Uint8Array>;
