import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { CertificateFacts } from '@core/credential/certificate';
import { signerProblem } from '@core/credential/signer-checks';
import type { Translated } from '@core/locale';
import { ERROR_MESSAGES } from '@core/messages/errors';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { envelopeQuery } from '@/api/envelopes';
import { useAccount } from '@/contexts/account';
import { documentHashesQuery } from '@/features/signing/document-hashes';
import type { SigningJob } from '@/features/signing/signing-run';
import { standingIn } from '@/features/signing/standing';
import { errorText } from '@/lang/error-text';
import { SIGN_TEXTS } from '@/lang/sign';

/** With neither `job` nor `obstacle`, it is still loading. */
export interface BatchEntry {
  id: string;
  envelope?: Envelope;
  participant?: Participant;
  job?: SigningJob;
  /** Why it is left out. */
  obstacle?: Translated;
  retry?: () => unknown;
}

function failureOf({ error, refetch }: UseQueryResult): Partial<BatchEntry> {
  return error ? { obstacle: errorText(error), retry: refetch } : {};
}

/** Loads and hashes the chosen envelopes, and works out which this certificate can sign. */
export function useBatch(ids: readonly string[], facts?: CertificateFacts): BatchEntry[] {
  const account = useAccount();
  const reads = useQueries({ queries: ids.map(envelopeQuery) });

  const entries = reads.map((read, index): BatchEntry => {
    const { data: envelope } = read;
    if (!envelope) return { id: ids[index] ?? '', ...failureOf(read) };
    const { participant, hindrance } = standingIn(envelope, account, 'sign');
    if (hindrance) return { id: envelope.id, envelope, obstacle: SIGN_TEXTS[hindrance] };
    const problem = facts && signerProblem(facts, participant);
    const obstacle = problem ? ERROR_MESSAGES[problem] : undefined;
    return { id: envelope.id, envelope, participant, obstacle };
  });

  const signable = entries.flatMap(({ envelope, obstacle }) => (obstacle ? [] : (envelope ?? [])));
  const hashings = useQueries({ queries: signable.map(documentHashesQuery) });
  const hashingOf = new Map(signable.map(({ id }, index) => [id, hashings[index]]));

  return entries.map(entry => {
    const { envelope, participant } = entry;
    const hashing = hashingOf.get(entry.id);
    if (!envelope || !participant || !hashing) return entry;
    const { data: documentHashes } = hashing;
    return documentHashes
      ? { ...entry, job: { envelope, participantId: participant.id, documentHashes } }
      : { ...entry, ...failureOf(hashing) };
  });
}
