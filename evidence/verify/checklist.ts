import type { Check, CheckName, CheckResult } from '@core/schemas/report';
import { UntrustedError } from '../pki/ensure';
import type { Standing } from '../trust/chain';
import { causeOf, type Cause } from './reasons';

/** Runs named checks and keeps their results. A check fails by throwing, whatever it throws. */
export class Checklist {
  readonly checks: Check[] = [];
  /** One for each check that did not pass. */
  readonly causes: Cause[] = [];
  testEvidence = false;

  constructor(readonly participantId: string | null = null) {}

  run<T>(name: CheckName, check: () => T): T | null {
    const { participantId } = this;
    try {
      const found = check();
      this.checks.push({ name, result: 'passed', participantId, detail: null });
      return found;
    } catch (error) {
      this.fail(name, error);
      return null;
    }
  }

  /** For a check that ends at anchors of the trust folder. */
  runAnchored(name: CheckName, check: () => Standing | Standing[]): void {
    const standings = [this.run(name, check) ?? []].flat();
    this.testEvidence ||= standings.some(({ testEvidence }) => testEvidence);
  }

  fail(name: CheckName, error: unknown): void {
    this.causes.push(causeOf(name, error));
    this.checks.push({
      name,
      result: error instanceof UntrustedError ? 'untrusted' : 'failed',
      participantId: this.participantId,
      detail: error instanceof Error ? error.message : String(error),
    });
  }
}

export function worstResult(checks: readonly Check[]): CheckResult {
  const has = (wanted: CheckResult): boolean => checks.some(({ result }) => result === wanted);
  if (has('failed')) return 'failed';
  return has('untrusted') ? 'untrusted' : 'passed';
}

/** Reads on first use, so that damaged evidence fails each check that needs it and no other. */
export function lazily<T>(read: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= read());
}

/** For the report's facts: the check that could not read one has already said so. */
export function orNull<T>(read: () => T): T | null {
  try {
    return read();
  } catch {
    return null;
  }
}
