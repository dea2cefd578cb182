import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useOnline } from '@/api/use-online';
import {
  awaitingAnswer,
  inOrderOf,
  mergeBoxes,
  type BoxEdits,
  type KeyOf,
  type StoredBoxes,
} from './merge-boxes';

const PAUSE_BEFORE_SAVE_MS = 600;

interface Source<Item> {
  /** Of the draft or the template. */
  id: string;
  /** Asked at each render: a save's reply is held a moment before the screen is given it. */
  held: () => Item[];
  keyOf: KeyOf<Item>;
  /** What the server has now, with the way to replace it. */
  read: () => Promise<StoredBoxes<Item> & { replace: (items: Item[]) => Promise<unknown> }>;
}

export interface SavedBoxes<Item> {
  items: Item[];
  isUnsaved: boolean;
  error: unknown;
  change: (update: (items: Item[]) => Item[]) => void;
  /** Whether all is saved. */
  save: () => Promise<boolean>;
}

/** What is placed on the pages, saved soon after each change. */
export function useSavedBoxes<Item>({ id, held, keyOf, read }: Source<Item>): SavedBoxes<Item> {
  const online = useOnline();
  const edits = useRef<BoxEdits<Item>>(null);
  const [wanted, setWanted] = useState<Item[]>();
  const [lastShown, setLastShown] = useState<Item[]>([]);

  function hold(next: BoxEdits<Item> | null): void {
    edits.current = next;
    setWanted(next?.wanted);
    if (next) setLastShown(next.wanted);
  }

  async function saveEdits(): Promise<void> {
    while (edits.current) {
      const latest = await read();
      const sent = edits.current;
      hold(awaitingAnswer(sent, keyOf));
      await latest.replace(mergeBoxes(sent, latest, keyOf));
      const since = { ...edits.current, base: sent.wanted, unconfirmed: [] };
      hold(since.wanted === sent.wanted ? null : since);
    }
  }

  // The scope makes saves take turns.
  const { mutate, mutateAsync, error } = useMutation({
    mutationFn: saveEdits,
    scope: { id: `boxes/${id}` },
  });

  useEffect(() => {
    if (!wanted || !online) return undefined;
    const timer = setTimeout(() => mutate(), PAUSE_BEFORE_SAVE_MS);
    return () => clearTimeout(timer);
  }, [wanted, online, mutate]);

  // A new list would send every box to the viewer again, as at each page that is scrolled past.
  const stored = held();
  const items = useMemo(
    () => wanted ?? inOrderOf(lastShown, stored, keyOf),
    [wanted, lastShown, stored, keyOf],
  );
  return {
    items,
    isUnsaved: wanted !== undefined,
    error,
    change(update) {
      const before = edits.current ?? { base: items, unconfirmed: [], wanted: items };
      hold({ ...before, wanted: update(before.wanted) });
    },
    save: () =>
      mutateAsync().then(
        () => true,
        () => false,
      ),
  };
}
