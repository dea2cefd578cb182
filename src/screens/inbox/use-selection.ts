import type { InfiniteQueryObserverResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { Inbox } from '@/api/inbox';
import { haptics } from '@/device/haptics';

// Their ids travel in the address of the signing screen.
export const MAX_BATCH = 200;

export interface Selection {
  active: boolean;
  /** What can be chosen: an approval needs its own autograph. */
  signable: Envelope[];
  /** In the list's order, without those that have left it since. */
  chosenIds: string[];
  toggle: (id: string) => void;
  /** Starts choosing, or starts over. */
  chooseNone: () => void;
  chooseAll: () => Promise<void>;
  end: () => void;
}

function signableIn(inbox: Inbox | undefined): Envelope[] {
  return inbox?.envelopes.filter(envelope => envelope.myAction === 'sign') ?? [];
}

/** The envelopes chosen for signing in one batch. */
export function useSelection(query: InfiniteQueryObserverResult<Inbox>): Selection {
  const [chosen, setChosen] = useState<readonly string[] | null>(null);
  const signable = signableIn(query.data);

  const toggle = useCallback((id: string) => {
    haptics.selection();
    setChosen(
      ids =>
        ids &&
        (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id].slice(0, MAX_BATCH)),
    );
  }, []);

  return {
    active: chosen !== null,
    signable,
    chosenIds: chosen ? signable.map(({ id }) => id).filter(id => chosen.includes(id)) : [],
    toggle,
    chooseNone: () => setChosen([]),
    async chooseAll() {
      let loaded = query;
      while (loaded.hasNextPage && signableIn(loaded.data).length < MAX_BATCH) {
        loaded = await loaded.fetchNextPage({ cancelRefetch: false });
        if (loaded.isError) break;
      }
      const all = signableIn(loaded.data).slice(0, MAX_BATCH);
      setChosen(ids => ids && all.map(({ id }) => id));
    },
    end: () => setChosen(null),
  };
}
