import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Contact } from '@core/schemas/inbox';
import { searchableText, searchWords } from '@core/search';
import { api } from './client';
import { queryKeys } from './query-keys';
import { useSettledSearch } from './use-settled-search';

const MIN_TYPED_LENGTH = 2;

/** People sent to before who match what is being typed. Without an answer there are none. */
export function useContacts(typed: string, teamId: string | null): Contact[] {
  const q = useSettledSearch(typed.trim().length >= MIN_TYPED_LENGTH ? typed : null);
  const { data } = useQuery({
    queryKey: queryKeys.contacts(teamId, q),
    queryFn: () => api('listContacts', { query: { q, teamId: teamId ?? undefined } }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    // An address may be corrected away at any time.
    gcTime: 0,
  });
  if (!q || !data) return [];
  // The answer lags behind the typing, and must not offer someone who no longer fits it.
  const words = searchWords(typed);
  return data.items.filter(({ name, email, taxId }) => {
    const text = searchableText([name, email, taxId]);
    return words.every(word => text.includes(word));
  });
}
