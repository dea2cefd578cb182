import { useMutation } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { LacreError, type Problem } from '@core/errors';
import { secondsUntilReminder } from '@core/rules/schedule';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { isTransient } from '@/api/query-client';
import { newWriteKey, writeWithKey } from '@/api/writes';

export type ChaseAction = 'remind' | 'void';

/** Leaves room among a browser's six connections for the list and the live events. */
const WRITES_AT_ONCE = 2;

export interface ChaseItem {
  envelope: EnvelopeSummary;
  /** Kept for every try, so that one whose reply was lost is not done twice. */
  key: string;
  outcome: 'notTried' | 'done' | 'leftOut' | 'unconfirmed';
  error?: unknown;
}

export interface Chase {
  items: ChaseItem[];
  /** Those that a run would try. */
  open: ChaseItem[];
  phase: 'asking' | 'running' | 'ended';
  /** Voiding takes a reason, which later runs repeat. */
  run: (reason?: string) => void;
  stop: () => void;
}

/** The refusals that can be told before asking. The server has the last word on the rest. */
function obstacleTo(action: ChaseAction, envelope: EnvelopeSummary): Problem | null {
  if (envelope.status !== 'in_progress') return 'not_in_progress';
  if (!envelope.isTracked) return 'forbidden';
  if (action === 'void') return null;
  if (!envelope.sendMail) return 'mail_turned_off';
  return secondsUntilReminder(envelope, new Date()) > 0 ? 'reminded_recently' : null;
}

function itemOf(action: ChaseAction, envelope: EnvelopeSummary): ChaseItem {
  const obstacle = obstacleTo(action, envelope);
  const item = { envelope, key: newWriteKey() };
  if (obstacle) return { ...item, outcome: 'leftOut', error: new LacreError(obstacle) };
  return { ...item, outcome: 'notTried' };
}

async function attempt(action: ChaseAction, item: ChaseItem, reason: string): Promise<ChaseItem> {
  const { envelope, key } = item;
  const { id } = envelope;
  try {
    if (action === 'void') await writeWithKey(key, 'voidEnvelope', { id, body: { reason } });
    else await writeWithKey(key, 'remindEnvelope', { id });
    return { envelope, key, outcome: 'done' };
  } catch (error) {
    const isRefused = error instanceof LacreError && !isTransient(error);
    return { envelope, key, outcome: isRefused ? 'leftOut' : 'unconfirmed', error };
  }
}

/** Reminds or voids the envelopes that were chosen when it was first called, one write each. */
export function useChase(action: ChaseAction, envelopes: EnvelopeSummary[]): Chase {
  const [items, setItems] = useState(() => envelopes.map(envelope => itemOf(action, envelope)));
  const open = items.filter(({ outcome }) => outcome === 'notTried' || outcome === 'unconfirmed');
  const stopped = useRef(false);
  useEffect(
    () => () => {
      stopped.current = true;
    },
    [],
  );

  const running = useMutation({
    async mutationFn(reason: string) {
      stopped.current = false;
      await pLimit(WRITES_AT_ONCE).map(open, async item => {
        if (stopped.current) return;
        const tried = await attempt(action, item, reason);
        // Without the server, each of the rest would only end up in doubt too.
        if (tried.outcome === 'unconfirmed') stopped.current = true;
        setItems(all => all.map(other => (other.key === item.key ? tried : other)));
      });
    },
  });

  const phaseOnceBegun = running.isPending ? 'running' : 'ended';
  return {
    items,
    open,
    phase: running.isIdle ? 'asking' : phaseOnceBegun,
    run: (reason = '') => running.mutate(running.variables ?? reason),
    stop() {
      stopped.current = true;
    },
  };
}
