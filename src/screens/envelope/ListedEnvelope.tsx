import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { useServerReachable } from '@/api/server-reachability';
import { ListEnd } from '@/components/ListEnd';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { EnvelopeHero } from '@/features/envelope/EnvelopeHero';
import { ENVELOPE_TEXTS } from '@/lang/envelope';

interface Props {
  summary: EnvelopeSummary;
  query: UseQueryResult<Envelope>;
}

/** What the Inbox knows of an envelope, shown at once while the rest is not on the device. */
export function ListedEnvelope({ summary, query }: Props): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const reachable = useServerReachable();
  const { error, isFetching, refetch } = query;
  return (
    <Screen>
      <EnvelopeHero envelope={summary} />
      {reachable ? (
        <ListEnd loading={!error || isFetching} error={error} onRetry={() => refetch()} />
      ) : (
        <Notice tone="neutral" icon="cloud-offline" message={t.onlyListed} />
      )}
    </Screen>
  );
}
