import { ERROR_MESSAGES } from './messages/errors';

export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  forbidden: 403,
  browser_signing_disabled: 403,
  sender_not_allowed: 403,
  account_suspended: 403,
  team_suspended: 403,
  tls_required: 403,
  fresh_code_required: 403,
  not_found: 404,
  no_document: 409,
  no_signatory: 409,
  duplicate_email: 409,
  too_many_documents: 409,
  too_many_participants: 409,
  too_many_comments: 409,
  too_many_follow_ups: 409,
  too_many_webhooks: 409,
  too_many_teams: 409,
  too_many_members: 409,
  already_member: 409,
  last_admin: 409,
  too_many_templates: 409,
  template_changed: 409,
  sheet_has_problems: 409,
  bulk_send_discarded: 409,
  mail_turned_off: 409,
  not_draft: 409,
  draft_changed: 409,
  idempotency_conflict: 409,
  not_in_progress: 409,
  not_your_turn: 409,
  not_correctable: 409,
  deadline_passed: 409,
  hash_mismatch: 409,
  invalid_signature: 409,
  certificate_expired: 409,
  certificate_not_yet_valid: 409,
  certificate_untrusted: 409,
  certificate_revoked: 409,
  certificate_not_efirma: 409,
  not_ready: 409,
  budget_exceeded: 409,
  too_large: 413,
  not_pdf: 415,
  pdf_password_protected: 415,
  tax_id_mismatch: 422,
  email_undeliverable: 422,
  rate_limited: 429,
  internal_error: 500,
  certificate_status_unavailable: 503,
  timestamp_unavailable: 503,
  conservation_unavailable: 503,
  storage_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Causes that share a code with others and have a message of their own. */
const CODE_OF_REASON = {
  pdf_locked_against_opening: 'pdf_password_protected',
  pdf_locked_against_changes: 'pdf_password_protected',
  pdf_damaged: 'not_pdf',
  pdf_dynamic_form: 'not_pdf',
  pdf_would_change: 'not_pdf',
  pdf_already_signed: 'invalid_request',
  autograph_too_large: 'invalid_request',
  autograph_unusable: 'invalid_request',
  logo_not_picture: 'invalid_request',
  logo_damaged: 'invalid_request',
  logo_blank: 'invalid_request',
  logo_too_large: 'too_large',
  nobody_to_remind: 'not_ready',
  mark_without_signer: 'invalid_request',
  mark_off_page: 'invalid_request',
  mark_too_small: 'invalid_request',
  too_many_marks: 'invalid_request',
  slot_repeated: 'invalid_request',
  field_repeated: 'invalid_request',
  field_off_page: 'invalid_request',
  too_many_fields: 'invalid_request',
  sheet_too_large: 'too_large',
  pdf_too_large: 'too_large',
  pdf_too_complex: 'too_large',
  reminded_recently: 'rate_limited',
  uploads_busy: 'rate_limited',
  exports_busy: 'rate_limited',
  too_many_wrong_codes: 'invalid_code',
  unknown_field: 'invalid_request',
  heir_not_member: 'invalid_request',
  session_required: 'forbidden',
  wrong_signing_method: 'forbidden',
  webhook_url_refused: 'invalid_request',
} as const satisfies Record<string, ErrorCode>;

type ErrorReason = keyof typeof CODE_OF_REASON;

/** The most exact name of what went wrong: it picks the message. */
export type Problem = ErrorCode | ErrorReason;

export interface ErrorDetails {
  /** The request field at fault. */
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

function isReason(problem: Problem): problem is ErrorReason {
  return problem in CODE_OF_REASON;
}

/** A refusal that the API reports by code, thrown on the server and rebuilt by its clients. */
export class LacreError extends Error {
  readonly code: ErrorCode;
  readonly problem: Problem;
  readonly details: ErrorDetails;

  constructor(problem: Problem, details: ErrorDetails = {}) {
    super(ERROR_MESSAGES[problem].en, { cause: details.cause });
    this.name = 'LacreError';
    this.code = isReason(problem) ? CODE_OF_REASON[problem] : problem;
    this.problem = problem;
    this.details = details;
  }
}

/** Throws what a rule found, if it found anything. */
export function refuseIf(problem: Problem | null): void {
  if (problem) throw new LacreError(problem);
}

export const notFound = (): LacreError => new LacreError('not_found');
