/** SAT uses 2,048. Many more than this would freeze a phone for minutes. */
export const MAX_KEY_ROUNDS = 100_000;

/** People keep SAT's receipts and scans of their papers in the same ZIP. */
export const MAX_CREDENTIAL_ZIP_MEGABYTES = 25;
export const MAX_CREDENTIAL_ZIP_BYTES = MAX_CREDENTIAL_ZIP_MEGABYTES * 1024 * 1024;

/** A wrong password is tried on every key that was picked. */
export const MAX_CREDENTIAL_FILES = 100;
