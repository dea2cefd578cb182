import { useEffect, useRef, useState } from 'react';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { submitSignatures } from '@/api/signing';
import { haptics } from '@/device/haptics';
import type { Signer } from '@/features/credential/credential-crypto';
import { canRetry, runJobs, type JobProgress, type SigningJob } from './signing-run';

export interface Signing {
  /** Empty until a run starts. */
  jobs: JobProgress[];
  running: boolean;
  start: (jobs: SigningJob[], signer: Signer) => void;
  /** Sends again the signatures that failed for a transient reason. */
  retry: () => void;
  /** Lets what has begun finish, and begins nothing more. */
  stop: () => void;
}

export function useSigning(): Signing {
  const [jobs, setJobs] = useState<JobProgress[]>([]);
  const [running, setRunning] = useState(false);
  const currentRun = useRef<AbortController>(null);
  useEffect(() => () => currentRun.current?.abort(), []);

  function show(changed: JobProgress): void {
    const { id } = changed.envelope;
    setJobs(all => all.map(job => (job.envelope.id === id ? changed : job)));
  }

  async function run(queued: JobProgress[], signer?: Signer): Promise<void> {
    currentRun.current = new AbortController();
    setRunning(true);
    const ended = await runJobs(queued, job => job.request ?? signer?.(job), {
      submit: submitSignatures,
      onChange: show,
      signal: currentRun.current.signal,
    });
    setRunning(false);
    updateOtherScreens(ended);
    haptics[ended.some(job => job.error) ? 'failure' : 'success']();
  }

  return {
    jobs,
    running,
    start(fresh, signer) {
      const queued = fresh.map(enqueue);
      setJobs(queued);
      void run(queued, signer);
    },
    retry() {
      const queued = jobs.filter(canRetry).map(enqueue);
      queued.forEach(show);
      void run(queued);
    },
    stop: () => currentRun.current?.abort(),
  };
}

function enqueue(job: SigningJob): JobProgress {
  return { ...job, stage: 'queued', error: undefined };
}

/** Once for a whole run: reading the Inbox again after each envelope would slow a batch. */
function updateOtherScreens(ended: JobProgress[]): void {
  for (const { envelope, stage } of ended) {
    const queryKey = queryKeys.envelope(envelope.id);
    // A cache that signing out has emptied meanwhile stays empty.
    if (stage === 'done') queryClient.setQueryData(queryKey, (known: unknown) => known && envelope);
    void queryClient.invalidateQueries({ queryKey });
  }
  void queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
}
