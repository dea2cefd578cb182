import type { Locale } from '@core/locale';
import type { WebhookFailure } from '@core/schemas/integration';
import type { Flag } from '@server/platform/database/platform-tables';

export interface UserRow {
  id: string;
  email: string;
  fullName: string;
  taxId: string | null;
  locale: Locale;
  createdAt: string;
}

export interface SignInCodeRow {
  email: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: string;
}

export type TokenKind = 'session' | 'api';

export interface AccessTokenRow {
  id: string;
  userId: string;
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
  /** The request's hash and its reply, encrypted with what only the caller holds. */
  ciphertext: Uint8Array;
  expiresAt: string;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    users: UserRow;
    signInCodes: SignInCodeRow;
    accessTokens: AccessTokenRow;
    webhooks: WebhookRow;
    idempotentReplies: IdempotentReplyRow;
  }
}
