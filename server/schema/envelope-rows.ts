import type { EnvelopeStatus, Ordering, VoidCause } from '@core/schemas/envelope';
import type {
  Character,
  MailOccasion,
  MailStatus,
  ParticipantStatus,
  Role,
  SigningMethod,
} from '@core/schemas/participant';
import type { Base } from '@evidence/package/manifest';
import type { Flag } from '@server/platform/database/platform-tables';

export interface EnvelopeRow {
  id: string;
  ownerId: string;
  /** Null while it is a person's own. */
  teamId: string | null;
  /** Who follows it up: its creator, until they leave its team. */
  assigneeId: string;
  /** These four are as they were at sending, and null in a draft. */
  senderName: string | null;
  senderEmail: string | null;
  senderTeamName: string | null;
  senderLogoId: string | null;
  externalId: string | null;
  templateId: string | null;
  /** Tells that the same people and values have gone through that template before. */
  entrySha256: string | null;
  bulkSendId: string | null;
  sendMail: Flag;
  /** Counts every change to the envelope or its parts. */
  revision: number;
  title: string;
  message: string | null;
  ordering: Ordering;
  status: EnvelopeStatus;
  voidReason: string | null;
  voidCause: VoidCause | null;
  voidedByName: string | null;
  /** The corrected copy that was sent as this one was voided. */
  replacedById: string | null;
  deadlineAt: string | null;
  reminderEveryDays: number | null;
  lastRemindedAt: string | null;
  nextReminderAt: string | null;
  createdAt: string;
  updatedAt: string;
  sentAt: string | null;
  completedAt: string | null;
  voidedAt: string | null;
  /** When an attempt to seal it first failed. */
  sealingFailedAt: string | null;
  marksJson: string;
  searchText: string;
}

export interface ParticipantRow {
  id: string;
  envelopeId: string;
  /** The account that opened the envelope at this address. Nobody else can take its place. */
  userId: string | null;
  /** That account is gone, and the address is told nothing more. */
  accountClosed: Flag;
  email: string;
  name: string;
  role: Role;
  character: Character | null;
  expectedTaxId: string | null;
  method: SigningMethod | null;
  representedTaxId: string | null;
  representedName: string | null;
  orderIndex: number;
  status: ParticipantStatus;
  viewedAt: string | null;
  actedAt: string | null;
  rejectReason: string | null;
  /** The end of their link. A corrected address gets a new one. */
  invitationToken: string;
  /** The last mail queued for them, and what has become of it. */
  mailOccasion: MailOccasion | null;
  mailStatus: MailStatus | null;
  /** The last mail that was tried failed. It stays set while a newer one waits. */
  mailUndelivered: Flag;
}

export interface DocumentRow {
  id: string;
  envelopeId: string;
  position: number;
  fileName: string;
  storageKey: string;
  sizeBytes: number;
  pageCount: number;
  sha256: string;
  base: Base;
  earlierSignatureCount: number | null;
  commentCount: number;
  signedStorageKey: string | null;
  signedSha256: string | null;
  /** These two are of what is stored of the evidence file: all of it, unless there is a recipe. */
  evidenceStorageKey: string | null;
  evidenceSha256: string | null;
  evidenceRecipeJson: string | null;
  verificationToken: string | null;
  testEvidence: Flag | null;
}

/** What one person's signing or approval yields once, whatever the number of documents. */
export interface StatementRow {
  participantId: string;
  envelopeId: string;
  /** Tells a repeat of the call that succeeded from any other. */
  requestSha256: string;
  statement: Uint8Array;
  statementTsr: Uint8Array;
  statementP7s: Uint8Array | null;
  certificate: Uint8Array | null;
  chainPem: string | null;
  ocspResponse: Uint8Array | null;
  autographKey: string | null;
  autographSha256: string | null;
}

export interface SignatureRow {
  id: string;
  envelopeId: string;
  participantId: string;
  documentId: string;
  kind: 'advanced' | 'autograph';
  certHolderName: string | null;
  certSerial: string | null;
  certSubjectTaxId: string | null;
  certNotAfter: string | null;
  ocspStatus: 'good' | null;
  timestampAt: string;
  conservationRecordId: string;
  testEvidence: Flag;
  createdAt: string;
  /** Holds the signature value. Null for an autograph. */
  documentP7s: Uint8Array | null;
  timestampToken: Uint8Array;
  conservationRecord: Uint8Array;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    envelopes: EnvelopeRow;
    participants: ParticipantRow;
    documents: DocumentRow;
    acts: StatementRow;
    signatures: SignatureRow;
  }
}
