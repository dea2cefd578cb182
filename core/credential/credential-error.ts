import type { Translated } from '../locale';
import { CREDENTIAL_MESSAGES } from './messages';

export type CredentialProblem = keyof typeof CREDENTIAL_MESSAGES;

/** A fault in the certificate, key or password that a person gave. */
export class CredentialError extends Error {
  readonly problem: CredentialProblem;
  readonly translated: Translated;

  constructor(problem: CredentialProblem) {
    super(CREDENTIAL_MESSAGES[problem].en);
    this.name = 'CredentialError';
    this.problem = problem;
    this.translated = CREDENTIAL_MESSAGES[problem];
  }
}

export function isWrongPassword(error: unknown): boolean {
  return error instanceof CredentialError && error.problem === 'wrong_password';
}

/** Whatever a parser throws becomes `problem`. The cause is dropped, as it may quote key bytes. */
export function readOr<Result>(problem: CredentialProblem, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof CredentialError ? error : new CredentialError(problem);
  }
}
