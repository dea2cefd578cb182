import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Translated } from '@core/locale';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { envelopeQuery } from '@/api/envelopes';
import { useAccount } from '@/contexts/account';
import type { Candidate } from '@/features/credential/candidates';
import { documentHashesQuery, type DocumentHashes } from '@/features/signing/document-hashes';
import { hindranceOf, hindranceText, signerIn } from '@/features/signing/hindrance';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { errorText } from '@/lang/error-text';

/** Why an envelope is left out, and what would bring it back in. */
export interface Obstacle {
  reason: Translated;
  remedy?: 'reload' | 'addCredential' | 'chooseCredential' | 'include' | 'signAlone';
}

/** It fills in as the envelope loads, is hashed and is given an e.firma. */
export interface BatchEntry {
  id: string;
  envelope?: Envelope;
  /** Set while the server lets them sign with an e.firma. */
  participant?: Participant;
  documentHashes?: DocumentHashes;
  credential?: Candidate;
  obstacle?: Obstacle;
  alreadySigned?: boolean;
  reload?: () => unknown;
}

const NEEDS_AUTOGRAPH: Obstacle = { reason: BATCH_SIGN_TEXTS.needsAutograph, remedy: 'signAlone' };

function failureOf({ error, refetch }: UseQueryResult): Partial<BatchEntry> {
  return error ? { obstacle: { reason: errorText(error), remedy: 'reload' }, reload: refetch } : {};
}

/** Loads and hashes the chosen envelopes. */
export function useBatch(ids: readonly string[]): BatchEntry[] {
  const account = useAccount();
  const reads = useQueries({ queries: ids.map(envelopeQuery) });

  const entries = reads.map((read, index): BatchEntry => {
    const { data: envelope } = read;
    if (!envelope) return { id: ids[index] ?? '', ...failureOf(read) };
    const participant = signerIn(envelope, account);
    if (participant?.method === 'autograph')
      return { id: envelope.id, envelope, obstacle: NEEDS_AUTOGRAPH };
    if (participant) return { id: envelope.id, envelope, participant };
    const hindrance = hindranceOf(envelope, account);
    const obstacle = { reason: hindranceText(envelope, hindrance) };
    return { id: envelope.id, envelope, obstacle, alreadySigned: hindrance === 'alreadySigned' };
  });

  const signable = entries.flatMap(({ envelope, obstacle }) => (obstacle ? [] : (envelope ?? [])));
  const hashings = useQueries({ queries: signable.map(documentHashesQuery) });
  const hashingOf = new Map(signable.map(({ id }, index) => [id, hashings[index]]));

  return entries.map(entry => {
    const hashing = hashingOf.get(entry.id);
    return hashing ? { ...entry, documentHashes: hashing.data, ...failureOf(hashing) } : entry;
  });
}
