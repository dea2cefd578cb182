import { createContext, use, useEffect } from 'react';

export const ScreenHeading = createContext<((heading: string | undefined) => void) | null>(null);

/** Gives a `Screen` with no title of its own the words for its bar and its page. */
export function useScreenHeading(heading: string): void {
  const setHeading = use(ScreenHeading);
  useEffect(() => {
    setHeading?.(heading);
    return () => setHeading?.(undefined);
  }, [setHeading, heading]);
}
