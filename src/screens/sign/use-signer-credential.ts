import { useState } from 'react';
import {
  fittingCredentials,
  isUsable,
  meantCredential,
  suggestedCredential,
} from '@core/credential/choose-credential';
import { hasWaitingFile } from '@core/credential/picked-files';
import { signerProblem } from '@core/credential/signer-checks';
import { LacreError } from '@core/errors';
import type { Participant } from '@core/schemas/participant';
import { hasCode } from '@/api/unreachable-error';
import type { Candidate } from '@/features/credential/candidates';
import type { Keyring } from '@/features/credential/use-keyring';
import type { SigningJob } from '@/features/signing/signing-run';
import { ExplainedError } from '@/lang/explained-error';
import { SIGN_TEXTS } from '@/lang/sign';

/** The same certificate would only be refused again. */
const FINAL_REFUSALS = [
  'certificate_revoked',
  'certificate_expired',
  'certificate_untrusted',
] as const;

export interface SignerCredential {
  /** The one that the screen shows. */
  candidate: Candidate | undefined;
  /** Why it cannot sign, or why there is none. */
  problem: unknown;
  /** All that could sign for this participant. */
  fitting: Candidate[];
  choose: (id: string) => void;
}

/** The e.firma that was picked or chosen last or, failing that, the saved one that fits. */
export function useSignerCredential(
  keyring: Keyring,
  participant: Participant,
  lastJob: SigningJob | undefined,
): SignerCredential {
  const [chosenId, setChosenId] = useState<string>();
  const { candidates, latest, picked } = keyring;
  const now = new Date();
  const unrefused = candidates.filter(each => !refusalOf(each));
  const fitting = fittingCredentials(unrefused, participant, now);

  function refusalOf({ id, revoked }: Candidate): unknown {
    if (revoked) return new LacreError('certificate_revoked');
    const error = lastJob?.credentialId === id ? lastJob.error : null;
    return FINAL_REFUSALS.some(code => hasCode(error, code)) ? error : null;
  }

  /** A refused one gives way to its holder's renewal, and never to another company's. */
  function shown(): Candidate | undefined {
    const only = candidates.length === 1 ? candidates[0] : undefined;
    const asked =
      latest.length > 0
        ? meantCredential(latest, participant, now)
        : candidates.find(({ id }) => id === chosenId);
    const wanted = asked ?? suggestedCredential(candidates, participant, now) ?? only;
    if (!wanted || !refusalOf(wanted)) return wanted;
    const { taxId } = wanted.facts;
    return fitting.find(each => each.facts.taxId === taxId && isUsable(each, now)) ?? wanted;
  }

  function problemOf(candidate: Candidate | undefined): unknown {
    if (!candidate) {
      const noneFits = candidates.length > 0 && fitting.length === 0;
      return noneFits ? new ExplainedError(SIGN_TEXTS.noneFits(participant)) : null;
    }
    const mismatch = signerProblem(candidate.facts, participant);
    return mismatch ? new LacreError(mismatch) : refusalOf(candidate);
  }

  function choose(id: string): void {
    keyring.endPicking();
    setChosenId(id);
  }

  if (hasWaitingFile(picked)) return { candidate: undefined, problem: null, fitting, choose };
  const candidate = shown();
  return { candidate, problem: problemOf(candidate), fitting, choose };
}
