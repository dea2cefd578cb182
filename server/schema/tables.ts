import type { User } from '@core/schemas/account';
import type { DocumentComment } from '@core/schemas/comment';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope, InboxFilter } from '@core/schemas/envelope';
import type { EventType } from '@core/schemas/event';
import type { Participant } from '@core/schemas/participant';
import type { Signature } from '@core/schemas/signature';
import type { Base } from '@evidence/package/manifest';
import type { Generated } from 'kysely';

/** 0 or 1: SQLite has no booleans. */
type Flag = number;

type Derived = 'ownerName' | 'ownerEmail' | 'commentCount' | 'myAction';

export type EnvelopeRow = Omit<Envelope, Derived | 'documents' | 'participants' | 'signatures'> & {
  nextReminderAt: string | null;
};

export type ParticipantRow = Omit<Participant, 'userId' | 'mailUndelivered'> & {
  mailUndelivered: Flag;
};

export interface DocumentRow extends EnvelopeDocument {
  base: Base;
  signedSha256: string | null;
  evidenceStorageKey: string | null;
  evidenceSha256: string | null;
  verificationToken: string | null;
  testEvidence: Flag | null;
}

/** What one person's signing or approval yields once, whatever the number of documents. */
export interface ActRow {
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

export interface SignatureRow extends Omit<Signature, 'testEvidence'> {
  envelopeId: string;
  testEvidence: Flag;
  /** Holds the signature value. Null for an autograph. */
  documentP7s: Uint8Array | null;
  timestampToken: Uint8Array;
  conservationRecord: Uint8Array;
}

export type TokenKind = 'session' | 'api';

export interface FeatureTables {
  users: User;
  signInCodes: { email: string; codeHash: string; triesLeft: number; expiresAt: string };
  accessTokens: {
    id: string;
    userId: string;
    kind: TokenKind;
    name: string;
    tokenHash: string;
    createdAt: string;
    lastUsedAt: string | null;
    expiresAt: string | null;
  };
  envelopes: EnvelopeRow & { searchText: Generated<string> };
  participants: ParticipantRow;
  documents: DocumentRow;
  acts: ActRow;
  signatures: SignatureRow;
  comments: DocumentComment & { sequence: Generated<number>; deletedAt: string | null };
  events: {
    sequence: Generated<number>;
    id: string;
    envelopeId: string;
    type: EventType;
    actorId: string | null;
    actorName: string | null;
    actorEmail: string | null;
    /** A JSON object of strings. */
    details: string;
    createdAt: string;
  };
  /** One row for each envelope that an address sees, so that an Inbox reads only its own. */
  inboxEntries: {
    envelopeId: string;
    email: string;
    folder: InboxFilter;
    updatedAt: string;
    /** The envelope's search text, where it is short enough to be indexed. */
    shortSearchText: string | null;
  };
  feeds: { email: string; lastPosition: number; readPosition: number; unreadCount: number };
  feedEntries: {
    email: string;
    position: number;
    eventSequence: number;
    yourTurn: Flag;
    unread: Flag;
  };
  webhooks: {
    id: string;
    userId: string;
    url: string;
    secret: string;
    createdAt: string;
    lastAttemptAt: string | null;
    lastAttemptDelivered: Flag | null;
  };
}
