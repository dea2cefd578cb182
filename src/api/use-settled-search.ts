import { useEffect, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '@core/schemas/inbox';
import { toLine } from '@core/text';

const TYPING_PAUSE_MS = 250;

/** What to ask the server for, once the typing pauses. */
export function useSettledSearch(typed: string | null): string {
  const [settled, setSettled] = useState('');
  if (!typed && settled) setSettled('');

  useEffect(() => {
    const search = [...toLine(typed ?? '')].slice(0, MAX_SEARCH_LENGTH).join('');
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return settled;
}
