import { useCallback, useEffect, useMemo, useState } from 'react';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { MAX_CHOSEN_ENVELOPES } from '@core/schemas/inbox';
import { readSummaries } from '@/api/inbox-updates';
import { belongsIn, latestFirst, type InboxView } from '@/api/inbox-view';
import { useHeldSummaries } from '@/api/summaries';
import { haptics } from '@/device/haptics';

const PURPOSES = {
  // An approval needs its own autograph.
  sign: {
    limit: MAX_CHOSEN_ENVELOPES,
    takes: ({ myAction }: EnvelopeSummary) => myAction === 'sign',
  },
  // The largest bulk send can be chased whole.
  chase: { limit: 5000, takes: () => true },
};
type Purpose = keyof typeof PURPOSES;

/** How far "Select all" has got. */
type Reach = 'some' | 'loading' | 'whole' | 'limited' | 'failed';

interface Choice {
  view: InboxView;
  purpose: Purpose;
  reach: Reach;
  chosen: ReadonlySet<string>;
}

export interface Selection {
  /** Null while nothing is being chosen. */
  purpose: Purpose | null;
  reach: Reach;
  limit: number;
  takes: (envelope: EnvelopeSummary) => boolean;
  /** In the list's order, without those that have left it since. */
  chosen: EnvelopeSummary[];
  has: (id: string) => boolean;
  toggle: (envelope: EnvelopeSummary) => void;
  /** Starts choosing, or starts over. */
  start: (purpose: Purpose) => void;
  chooseAll: () => void;
  end: () => void;
}

function withChosen(choice: Choice, envelopes: EnvelopeSummary[], reach: Reach): Choice {
  const { limit, takes } = PURPOSES[choice.purpose];
  const chosen = new Set(choice.chosen);
  for (const envelope of envelopes.filter(takes)) {
    if (chosen.has(envelope.id)) continue;
    if (chosen.size === limit) return { ...choice, chosen, reach: 'limited' };
    chosen.add(envelope.id);
  }
  return { ...choice, chosen, reach };
}

function toggled(choice: Choice, envelope: EnvelopeSummary): Choice {
  if (choice.reach === 'loading') return choice;
  const chosen = new Set(choice.chosen);
  if (chosen.delete(envelope.id)) return { ...choice, chosen, reach: 'some' };
  return withChosen(choice, [envelope], 'some');
}

/** The envelopes chosen in one list. Changing any filter starts the choice over. */
export function useSelection(view: InboxView): Selection {
  const { byId } = useHeldSummaries();
  const [choice, setChoice] = useState<Choice | null>(null);
  const start = (purpose: Purpose, reach: Reach = 'some'): void =>
    setChoice({ view, purpose, reach, chosen: new Set() });
  if (choice && choice.view !== view) {
    if (choice.purpose === 'sign') setChoice(null);
    else start(choice.purpose);
  }

  const isLoading = choice?.reach === 'loading';
  useEffect(() => {
    if (!isLoading) return undefined;
    let isWanted = true;
    const add = (envelopes: EnvelopeSummary[], reach: Reach): void => {
      if (isWanted) setChoice(now => now && withChosen(now, envelopes, reach));
    };
    async function addFrom(cursor?: string): Promise<void> {
      const { items, nextCursor } = await readSummaries(view, cursor);
      add(items, nextCursor ? 'loading' : 'whole');
      if (nextCursor && isWanted) await addFrom(nextCursor);
    }
    addFrom().catch(() => add([], 'failed'));
    return () => {
      isWanted = false;
    };
  }, [isLoading, view]);

  const toggle = useCallback((envelope: EnvelopeSummary) => {
    haptics.selection();
    setChoice(now => now && toggled(now, envelope));
  }, []);

  const { limit, takes } = PURPOSES[choice?.purpose ?? 'chase'];
  const chosen = useMemo(() => {
    const held = [...(choice?.chosen ?? [])].flatMap(id => byId[id] ?? []);
    return latestFirst(
      view,
      held.filter(envelope => takes(envelope) && belongsIn(view, envelope)),
    );
  }, [choice, byId, takes, view]);

  return {
    purpose: choice?.purpose ?? null,
    reach: choice?.reach ?? 'some',
    limit,
    takes,
    chosen,
    has: id => choice?.chosen.has(id) ?? false,
    toggle,
    start,
    chooseAll: () => start(choice?.purpose ?? 'chase', 'loading'),
    end: () => setChoice(null),
  };
}
