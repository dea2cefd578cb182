import { useCallback, useState } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { heldEnvelope } from '@/api/envelopes';
import type { Inbox } from '@/api/inbox';
import { idsIn } from '@/api/inbox-list';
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

function isSignable(envelope: Envelope | undefined): boolean {
  return envelope?.myAction === 'sign';
}

/** The envelopes chosen for signing in one batch. */
export function useSelection({ envelopes = [], pages, savedOnly }: Inbox): Selection {
  const [chosen, setChosen] = useState<readonly string[] | null>(null);
  const signable = envelopes.filter(isSignable);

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
      const all = new Set(signable.map(({ id }) => id));
      let loaded = pages;
      while (!savedOnly && loaded.hasNextPage && all.size < MAX_BATCH) {
        loaded = await loaded.fetchNextPage({ cancelRefetch: false });
        if (loaded.isError) break;
        for (const id of idsIn(loaded.data)) if (isSignable(heldEnvelope(id))) all.add(id);
      }
      setChosen(ids => ids && [...all].slice(0, MAX_BATCH));
    },
    end: () => setChosen(null),
  };
}
