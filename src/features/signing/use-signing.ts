import { useQueries } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { envelopeQuery } from '@/api/envelopes';
import { readOutcome, submitSignatures } from '@/api/signing';
import { hasCode } from '@/api/unreachable-error';
import { haptics } from '@/device/haptics';
import type { UnlockedCredential } from '@/features/credential/credential-crypto';
import { markRevoked } from '@/features/credential/use-credentials';
import type { DocumentHashes } from './document-hashes';
import { canRetry, runJobs, settle, type SigningJob } from './signing-run';

export interface SigningOrder {
  envelope: Envelope;
  participant: Participant;
  documentHashes: DocumentHashes;
  credential: UnlockedCredential;
}

export interface Signing {
  /** Empty until a run starts. */
  jobs: SigningJob[];
  phase: 'idle' | 'running' | 'stopping';
  start: (orders: SigningOrder[]) => void;
  /** Takes up all that was stopped or may go better, with no password. */
  retry: () => void;
  /** Lets what has begun finish, and begins nothing more. */
  stop: () => void;
}

function jobFor({ envelope, participant, documentHashes, credential }: SigningOrder): SigningJob {
  const participantId = participant.id;
  return {
    envelope,
    participantId,
    credentialId: credential.id,
    makeRequest: () => credential.sign({ envelope, participantId, documentHashes }),
    stage: 'queued',
  };
}

/** A device that cannot note it only offers that e.firma again, and the server refuses it again. */
async function noteRevoked(ended: readonly SigningJob[]): Promise<void> {
  const refused = ended.filter(job => hasCode(job.error, 'certificate_revoked'));
  await Promise.allSettled(Array.from(new Set(refused.map(job => job.credentialId)), markRevoked));
}

/** Jobs that ended badly follow their envelopes, which may yet turn out signed or voided. */
function useSettled(jobs: SigningJob[]): SigningJob[] {
  const open = jobs.filter(job => job.error ?? (job.unconfirmed && job.stage === 'queued'));
  const reads = useQueries({ queries: open.map(job => envelopeQuery(job.envelope.id)) });
  return jobs.map(job => settle(job, reads[open.indexOf(job)]?.data));
}

export function useSigning(): Signing {
  const [reported, setReported] = useState<SigningJob[]>([]);
  const [phase, setPhase] = useState<Signing['phase']>('idle');
  const jobs = useSettled(reported);
  const currentRun = useRef<AbortController>(null);
  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
      currentRun.current?.abort();
    };
  }, []);

  function show(changed: SigningJob): void {
    const { id } = changed.envelope;
    setReported(all => all.map(job => (job.envelope.id === id ? changed : job)));
  }

  async function run(queued: SigningJob[]): Promise<void> {
    currentRun.current = new AbortController();
    setPhase('running');
    const ended = await runJobs(queued, {
      submit: submitSignatures,
      read: readOutcome,
      onChange: show,
      signal: currentRun.current.signal,
    });
    await noteRevoked(ended);
    currentRun.current = null;
    setPhase('idle');
    haptics[ended.some(job => job.error) ? 'failure' : 'success']();
  }

  return {
    jobs,
    phase,
    start(orders) {
      // The screen may have been closed while the key was being unlocked.
      if (closed.current || currentRun.current) return;
      const queued = orders.map(jobFor);
      setReported(queued);
      void run(queued);
    },
    retry() {
      if (currentRun.current) return;
      const queued = jobs
        .filter(canRetry)
        .map((job): SigningJob => ({ ...job, stage: 'queued', error: undefined }));
      queued.forEach(show);
      void run(queued);
    },
    stop() {
      if (!currentRun.current) return;
      currentRun.current.abort();
      setPhase('stopping');
    },
  };
}
