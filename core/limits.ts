export const MAX_PDF_BYTES = 25 * 1024 * 1024;
export const MAX_AUTOGRAPH_BYTES = 512 * 1024;
/** In pixels. */
export const MAX_AUTOGRAPH_SIDE = 4096;
export const MAX_LOGO_BYTES = 20 * 1024 * 1024;
export const MAX_LOGO_MEGAPIXELS = 40;
/** SAT's files are under 2 KB. This leaves room for a PEM with its chain and a text dump. */
export const MAX_CREDENTIAL_FILE_BYTES = 64 * 1024;
export const MAX_DOCUMENTS = 20;
export const MAX_PARTICIPANTS = 100;
export const MAX_MARKS = 1000;
/** In ten-thousandths of the page. */
export const MIN_MARK_SIDE = 200;
export const MAX_COMMENTS = 500;
export const MAX_FOLLOW_UPS = 500;
export const MAX_WEBHOOKS = 10;
/** That one person is in. */
export const MAX_TEAMS = 20;
/** With those who are invited. */
export const MAX_MEMBERS = 500;
/** The participants of all the envelopes that one account sends. */
export const MAX_RECIPIENTS_AN_HOUR = 10_000;
/** Those of its bulk sends count apart, so that a batch never blocks a single envelope. */
export const MAX_BULK_RECIPIENTS_AN_HOUR = 20_000;
/** Of one person, or of one team. */
export const MAX_TEMPLATES = 200;
export const MAX_FIELDS = 500;

/**
 * The largest evidence file. The original is in it loose, attached, and as a reading copy of up to
 * twice its size. Each autograph is in it loose, attached and drawn, beside that person's proofs.
 */
export const MAX_PACKAGE_BYTES =
  4 * MAX_PDF_BYTES + 3 * MAX_PARTICIPANTS * (MAX_AUTOGRAPH_BYTES + 64 * 1024);

export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_REASON_LENGTH = 500;
export const MAX_EXTERNAL_ID_LENGTH = 255;
export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_MINUTES = 10;
export const SIGN_IN_CODE_TRIES = 5;
/** How long after typing a code one can sign by autograph. */
export const FRESH_CODE_MINUTES = 15;
export const MAX_EVENT_WAIT_SECONDS = 25;

export const MANUAL_REMINDER_GAP_MS = 60 * 60 * 1000;
export const DEFAULT_REMINDER_DAYS = 3;
export const MAX_REMINDER_DAYS = 30;
