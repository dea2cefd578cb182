import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import { heldEnvelope, readEnvelope } from '@/api/envelopes';
import { useOnline } from '@/api/use-online';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { awaitingAnswer, mergeMarks, type MarkEdits } from './merge-marks';

const PAUSE_BEFORE_SAVE_MS = 600;

export interface DraftMarks {
  marks: Mark[];
  isUnsaved: boolean;
  error: unknown;
  change: (update: (marks: Mark[]) => Mark[]) => void;
  /** Whether all is saved. */
  save: () => Promise<boolean>;
}

/** A draft's marks, saved soon after each change. */
export function useDraftMarks({ id, marks: saved }: Envelope): DraftMarks {
  const online = useOnline();
  const edits = useRef<MarkEdits>(null);
  const [wanted, setWanted] = useState<Mark[]>();

  function hold(next: MarkEdits | null): void {
    edits.current = next;
    setWanted(next?.wanted);
  }

  async function saveEdits(): Promise<void> {
    while (edits.current) {
      const latest = await readEnvelope(id);
      const sent = edits.current;
      hold(awaitingAnswer(sent));
      const body = { marks: mergeMarks(sent, latest) };
      await writeWithKey(newWriteKey(), 'setMarks', { id, body });
      const since = { ...edits.current, base: sent.wanted, unconfirmed: [] };
      hold(since.wanted === sent.wanted ? null : since);
    }
  }

  // The scope makes saves take turns.
  const { mutate, mutateAsync, error } = useMutation({
    mutationFn: saveEdits,
    scope: { id: `marks/${id}` },
  });

  useEffect(() => {
    if (!wanted || !online) return undefined;
    const timer = setTimeout(() => mutate(), PAUSE_BEFORE_SAVE_MS);
    return () => clearTimeout(timer);
  }, [wanted, online, mutate]);

  // A save's reply is held a moment before the screen is given it.
  const stored = heldEnvelope(id)?.marks ?? saved;
  return {
    marks: wanted ?? stored,
    isUnsaved: wanted !== undefined,
    error,
    change(update) {
      const before = edits.current ?? { base: stored, unconfirmed: [], wanted: stored };
      hold({ ...before, wanted: update(before.wanted) });
    },
    save: () =>
      mutateAsync().then(
        () => true,
        () => false,
      ),
  };
}
