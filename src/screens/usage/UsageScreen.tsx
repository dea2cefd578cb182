import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths } from '@core/mexico-city';
import type { Usage } from '@core/schemas/usage';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useTeams } from '@/api/teams';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { formatNumber, joinWithDots } from '@/lang/texts';
import { USAGE_TEXTS } from '@/lang/usage';
import { space } from '@/theme';
import { BudgetRow } from './BudgetRow';
import { monthName } from './month-name';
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
  const refresh = (): Promise<unknown> => query.refetch();

  return (
    <Screen title={t.title} onRefresh={refresh}>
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
            <Card>
              {team && <BudgetRow team={team} usage={usage} onSaved={refresh} />}
              <Row
                icon="hourglass-outline"
                title={t.pending}
                subtitle={t.pendingHint}
                status={figure(usage.pendingRecords)}
              />
            </Card>
            {teamId ? <Senders senders={usage.bySender} /> : null}
            <Text variant="caption" tone="neutral" center>
              {t.footnote}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

interface MonthBarProps {
  usage: Usage;
  owner?: string;
  onChange: (month: string) => void;
}

function MonthBar({ usage: { month, months }, owner, onChange }: MonthBarProps): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  const locale = useLocale();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-back"
        label={t.earlier}
        repeatable
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View style={styles.month}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="strong" center>
          {monthName(month, locale)}
        </Text>
        <Text variant="caption" tone="neutral" center>
          {owner}
        </Text>
      </View>
      <RoundButton
        icon="chevron-forward"
        label={t.later}
        repeatable
        disabled={month === months.at(-1)?.month}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

function Senders({ senders }: { senders: Usage['bySender'] }): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  return (
    <Section icon="people-outline" title={t.bySender}>
      <Card>
        {senders.length === 0 && <Row icon="moon-outline" title={t.nothing} tone="neutral" />}
        {senders.map(({ senderId, name, records, timestamps, envelopes }) => (
          <Row
            key={senderId}
            icon="person-outline"
            title={name}
            subtitle={joinWithDots(
              t.recordCount(records),
              t.timestampCount(timestamps),
              t.envelopeCount(envelopes),
            )}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  month: { flex: 1 },
});
