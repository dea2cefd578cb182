import { useEffect, useState } from 'react';
import { toLine } from '@core/text';

const TYPING_PAUSE_MS = 250;

interface Search {
  /** Null while the field is closed. */
  typed: string | null;
  setTyped: (typed: string | null) => void;
  /** What to ask the server for, once the typing pauses. */
  searchTerm: string;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState<string | null>(null);
  const [settled, setSettled] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettled(toLine(typed ?? '')), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return { typed, setTyped, searchTerm: typed ? settled : '' };
}
