import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useTeams } from '@/api/teams';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { formatNumber } from '@/lang/texts';
import { USAGE_TEXTS } from '@/lang/usage';
import { BudgetRow } from './BudgetRow';
import { MonthBar } from './MonthBar';
import { UsageBySender } from './UsageBySender';
import { UsageChart } from './UsageChart';

const figure = (value: number): ReactNode => <Text variant="strong">{formatNumber(value)}</Text>;

/** A team's usage or, without one, that of the person's own envelopes. */
export function UsageScreen({ teamId }: { teamId?: string }): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  const team = useTeams().find(({ id }) => id === teamId);
  const [month, setMonth] = useState<string>();
  const query = useQuery({
    // A change of role or budget, made anywhere, has it read again.
    queryKey: [...queryKeys.usage(teamId, month), team?.role, team?.monthlyRecordLimit],
    queryFn: () =>
      teamId
        ? api('getTeamUsage', { id: teamId, query: { month } })
        : api('getOwnUsage', { query: { month } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <Screen title={t.title} onRefresh={query.refetch}>
      <QueryState query={query}>
        {usage => (
          <>
            <Card padded>
              <MonthBar usage={usage} owner={teamId ? team?.name : t.own} onChange={setMonth} />
              <UsageChart month={usage.month} months={usage.months} />
            </Card>
            <Card>
              <Row icon="ribbon-outline" title={t.records} status={figure(usage.records)} />
              <Row icon="time-outline" title={t.timestamps} status={figure(usage.timestamps)} />
              <Row icon="mail-outline" title={t.envelopes} status={figure(usage.envelopes)} />
            </Card>
            {/* These are today's, and would read as an earlier month's among its figures. */}
            {usage.month === usage.months.at(-1)?.month && (
              <Card>
                {team && <BudgetRow team={team} usage={usage} />}
                <Row
                  icon="hourglass-outline"
                  title={t.pending}
                  subtitle={t.pendingHint}
                  status={figure(usage.pendingRecords)}
                />
              </Card>
            )}
            {teamId ? <UsageBySender senders={usage.bySender} /> : null}
            <Text variant="caption" tone="neutral" center>
              {t.footnote}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
