import type { CheckName, Reason, Report } from '@core/schemas/report';
import { toLine } from '@core/text';
import { RevokedSealError, UntrustedError, UntrustedPolicyError } from '../pki/ensure';

/** Why a file is not valid, as its report gives it. */
export interface Cause extends Pick<Report, 'reasonFile'> {
  reason: Reason;
}

/** A failure that has words of its own for the reader. `file` is the one at fault in a ZIP. */
export class ExplainedFailure extends Error {
  override name = 'ExplainedFailure';

  constructor(
    readonly reason: Reason,
    detail: string,
    readonly file: string | null = null,
  ) {
    super(detail);
  }
}

const REASON_FOR_FAILING: Partial<Record<CheckName, Reason>> = {
  archive: 'ambiguous_archive',
  seal: 'changed',
  coverage: 'appended',
};

/** Those that can come together. Any other ends the verification at once. */
const GRAVEST_FIRST: Reason[] = [
  'changed',
  'appended',
  'newer_format',
  'changed_file',
  'missing_file',
  'failed_proof',
  'extra_file',
  'revoked_seal',
  'unknown_seal',
  'unknown_authority',
  'unknown_record_policy',
];

function reasonFor(check: CheckName, error: unknown): Reason {
  if (error instanceof ExplainedFailure) return error.reason;
  if (error instanceof RevokedSealError) return 'revoked_seal';
  if (error instanceof UntrustedPolicyError) return 'unknown_record_policy';
  if (error instanceof UntrustedError) {
    return check === 'seal_trust' ? 'unknown_seal' : 'unknown_authority';
  }
  return REASON_FOR_FAILING[check] ?? 'failed_proof';
}

export function causeOf(check: CheckName, error: unknown): Cause {
  const file = error instanceof ExplainedFailure ? error.file : null;
  return { reason: reasonFor(check, error), reasonFile: file && toLine(file) };
}

export function gravestOf(causes: Cause[]): Cause | undefined {
  const rank = ({ reason }: Cause): number => GRAVEST_FIRST.indexOf(reason);
  return causes.toSorted((a, b) => rank(a) - rank(b))[0];
}
