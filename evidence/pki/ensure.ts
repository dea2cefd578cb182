/** The evidence may be sound, but it leads to no certificate in the trust folder. */
export class UntrustedError extends Error {
  override name = 'UntrustedError';
}

/** A trusted provider issued the token, under a policy that is not listed as one for records. */
export class UntrustedPolicyError extends UntrustedError {}

/** The seal's key is known to have been compromised. */
export class RevokedSealError extends UntrustedError {}

export function ensure(condition: unknown, otherwise: string): asserts condition {
  if (!condition) throw new Error(otherwise);
}
