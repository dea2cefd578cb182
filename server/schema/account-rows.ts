import type { Locale } from '@core/locale';
import type { SessionEndCause } from '@core/schemas/account';
import type { WebhookFailure } from '@core/schemas/integration';
import type { Flag } from '@server/platform/database/platform-tables';

export interface UserRow {
  id: string;
  email: string;
  fullName: string;
  taxId: string | null;
  locale: Locale;
  createdAt: string;
  suspendedAt: string | null;
  closedAt: string | null;
}

export interface SignInCodeRow {
  /** A hash of the e-mail and the network that asked. */
  id: string;
  email: string;
  codeHash: string;
  /** For the network that asked. */
  triesLeft: number;
  /** For all other networks together. */
  triesLeftElsewhere: number;
  expiresAt: string;
}

export interface SignInNetworkRow {
  /** A hash of the e-mail and a network from which its owner has signed in. */
  id: string;
  email: string | null;
  expiresAt: string;
}

/** A session that was ended from afar, so that its device can learn why. It names nobody. */
export interface EndedSessionRow {
  /** The hash of its token. */
  id: string;
  cause: SessionEndCause;
  expiresAt: string;
}

export type TokenKind = 'session' | 'api';

export interface AccessTokenRow {
  id: string;
  userId: string;
  /** Where a team owns it. `userId` is then the admin who made it. */
  teamId: string | null;
  kind: TokenKind;
  name: string;
  tokenHash: string;
  createdAt: string;
  lastUsedAt: string | null;
  expiresAt: string | null;
}

export interface WebhookRow {
  id: string;
  userId: string;
  /** Where a team owns it. `userId` is then the admin who made it. */
  teamId: string | null;
  url: string;
  secret: string;
  createdAt: string;
  lastAttemptAt: string | null;
  lastAttemptDelivered: Flag | null;
  lastAttemptFailure: WebhookFailure | null;
  lastAttemptStatus: number | null;
}

export interface IdempotentReplyRow {
  /** A hash of the caller and their key. */
  id: string;
  userId: string | null;
  /** The request's hash and its reply, encrypted with what only the caller holds. */
  ciphertext: Uint8Array;
  expiresAt: string;
}

/** An envelope that has yet to be told of an account's closing. */
export interface ClosingStepRow {
  accountId: string;
  envelopeId: string;
  /** Nobody is left on its sender's side. */
  isAbandoned: Flag;
  isFinished: Flag;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    users: UserRow;
    signInCodes: SignInCodeRow;
    signInNetworks: SignInNetworkRow;
    endedSessions: EndedSessionRow;
    accessTokens: AccessTokenRow;
    webhooks: WebhookRow;
    closingSteps: ClosingStepRow;
    idempotentReplies: IdempotentReplyRow;
  }
}
