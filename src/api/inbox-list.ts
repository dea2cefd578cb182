import type { InfiniteData } from '@tanstack/react-query';
import type { InboxPage } from '@core/schemas/inbox';

export interface ListedPage extends Omit<InboxPage, 'items'> {
  ids: string[];
}

export type InboxList = InfiniteData<ListedPage>;

const KEPT_PAGES = 2;

export function idsIn(list: InboxList | undefined): string[] {
  return list?.pages.flatMap(page => page.ids) ?? [];
}

export function firstPages({ pages, pageParams }: InboxList): InboxList {
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}
