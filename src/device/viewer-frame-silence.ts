import { useEffect, useEffectEvent, useState } from 'react';

const RESPONSE_TIMEOUT_MS = 3000;

interface SilenceWatch {
  hasResponded: boolean;
  loaded: () => void;
  responded: () => void;
}

/** A page that could not be fetched or run also reports that it loaded; only its silence tells. */
export function useSilenceWatch(onSilent: () => void): SilenceWatch {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasResponded, setHasResponded] = useState(false);
  const giveUp = useEffectEvent(onSilent);

  useEffect(() => {
    if (!hasLoaded || hasResponded) return undefined;
    const timer = setTimeout(() => giveUp(), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, hasResponded]);

  return { hasResponded, loaded: () => setHasLoaded(true), responded: () => setHasResponded(true) };
}
