import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasCode } from '@/api/unreachable-error';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A read's loading, offline and error states. What was saved shows even if its refresh fails. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const { data, error } = query;
  const isGone = hasCode(error, 'not_found');

  if (data !== undefined && !isGone) return children(data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t.notSaved}
        message={t.loadsWhenConnected}
      />
    );
  }
  if (!error || query.fetchStatus === 'fetching') return <LoadingState />;
  return <ErrorState error={error} onRetry={() => query.refetch()} />;
}
