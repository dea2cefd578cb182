import { router, useIsFocused, useRoute, type Href } from 'expo-router';
import { createContext, use } from 'react';

/** The id of the envelope that is open beside the list. It comes from the address. */
export const OpenBeside = createContext<string | null>(null);

/** The tab whose list has a pane of its own. */
export const ListInView = createContext<string | null>(null);

/** A list shows even while the envelope beside it has the focus. */
export function useIsListShown(): boolean {
  const { name } = useRoute();
  const hasPane = use(ListInView) === name;
  return useIsFocused() || hasPane;
}

interface ListSelection {
  openId: string | null;
  /** Takes the place of what is open, so that choosing rows piles up no screens. */
  open: (href: Href) => void;
}

export function useOpenBeside(): ListSelection {
  const openId = use(OpenBeside);
  return { openId, open: href => (openId === null ? router.navigate(href) : router.replace(href)) };
}
