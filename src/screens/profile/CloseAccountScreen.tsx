import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import type { ClosingEffects } from '@core/schemas/account';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { CLOSING_TEXTS } from '@/lang/account-data';
import { COMMON_TEXTS } from '@/lang/common';
import { CloseAccountSheet } from './CloseAccountSheet';
import { DownloadDataRow } from './DownloadDataRow';
import { OpenMatters } from './OpenMatters';

/** Almost any change to an envelope or a team can alter the answer. */
const REFRESH_MS = 10_000;

export function CloseAccountScreen(): ReactNode {
  const query = useQuery({
    queryKey: queryKeys.closingEffects,
    queryFn: () => api('getClosingEffects'),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return <QueryScreen query={query}>{effects => <Explanation effects={effects} />}</QueryScreen>;
}

function Explanation({ effects }: { effects: ClosingEffects }): ReactNode {
  const t = useTexts(CLOSING_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const sheet = useSheets<'question'>();
  const team = effects.teams.find(({ outcome }) => outcome === 'needs_admin');

  return (
    <Screen
      footer={
        <Button
          variant="danger"
          label={t.title}
          disabledReason={online ? team && t.handOverFirst(team.name) : needsConnection}
          onPress={() => sheet.open('question')}
        />
      }
    >
      <Hero icon="person-remove" tone="bad" title={t.title} subtitle={t.final} />
      <Section icon="shield-checkmark-outline" title={t.kept}>
        <Card padded>
          <Text variant="detail">{t.keptDetail}</Text>
        </Card>
        <Card>
          <DownloadDataRow subtitle={t.downloadFirst} />
        </Card>
      </Section>
      <OpenMatters effects={effects} />
      <Section icon="trash-outline" title={t.removed}>
        <Card padded>
          <Text variant="detail">{t.removedDetail}</Text>
        </Card>
      </Section>
      {sheet.current && (
        <CloseAccountSheet key={sheet.key} sheet={sheet} voidedCount={effects.voidedCount} />
      )}
    </Screen>
  );
}
