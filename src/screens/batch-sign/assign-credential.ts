import { expectedCredential, fittingCredentials } from '@core/credential/choose-credential';
import { validityProblem } from '@core/credential/signer-checks';
import { ERROR_MESSAGES } from '@core/messages/errors';
import type { Candidate } from '@/features/credential/candidates';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { SIGN_TEXTS } from '@/lang/sign';
import type { BatchEntry, Obstacle } from './use-batch';

export interface Decisions {
  /** By envelope, the e.firma that the person chose for it. */
  chosen: Readonly<Record<string, string>>;
  /** The e.firmas whose password they will not enter now. */
  skipped: readonly string[];
}

function obstacleOf(
  credential: Candidate,
  { skipped }: Decisions,
  now: Date,
): Obstacle | undefined {
  const problem = credential.revoked
    ? 'certificate_revoked'
    : validityProblem(credential.facts, now);
  if (problem) return { reason: ERROR_MESSAGES[problem], remedy: 'addCredential' };
  if (!skipped.includes(credential.id)) return undefined;
  return { reason: BATCH_SIGN_TEXTS.skipped, remedy: 'include' };
}

/** Gives an envelope the e.firma that it expects. An unnamed company's is used only where chosen. */
export function assignCredential(
  entry: BatchEntry,
  candidates: readonly Candidate[],
  decisions: Decisions,
  now: Date,
): BatchEntry {
  const { participant } = entry;
  if (!participant || entry.obstacle || candidates.length === 0) return entry;

  const fitting = fittingCredentials(candidates, participant, now);
  const credential =
    fitting.find(({ id }) => id === decisions.chosen[entry.id]) ??
    expectedCredential(fitting, participant, now);
  if (credential) return { ...entry, credential, obstacle: obstacleOf(credential, decisions, now) };

  const obstacle: Obstacle =
    fitting.length > 0
      ? { reason: SIGN_TEXTS.whichCompany, remedy: 'chooseCredential' }
      : { reason: SIGN_TEXTS.noneFits(participant), remedy: 'addCredential' };
  return { ...entry, obstacle };
}
