import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasCode } from '@/api/unreachable-error';
import { PendingScreen } from './PendingScreen';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** For a screen whose buttons and footer depend on its data. */
export function QueryScreen<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, error } = query;
  const isGone = hasCode(error, 'not_found');
  return data === undefined || isGone ? <PendingScreen query={query} /> : children(data);
}
