import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { ClosingEffects } from '@core/schemas/account';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { CLOSING_TEXTS } from '@/lang/account-data';
import { routes } from '@/routes';

/** What closing would do to this account's unfinished envelopes and to its teams. */
export function OpenMatters({ effects }: { effects: ClosingEffects }): ReactNode {
  const t = useTexts(CLOSING_TEXTS);
  const router = useRouter();
  const { voidedCount, awaitedCount, draftCount, teams } = effects;
  if (voidedCount + awaitedCount + draftCount + teams.length === 0) return null;

  function teamRow({ id, name, outcome }: ClosingEffects['teams'][number]): ReactNode {
    const standsInTheWay = outcome === 'needs_admin';
    return (
      <Row
        key={id}
        icon="people-outline"
        title={name}
        subtitle={t[outcome]}
        subtitleTone={standsInTheWay ? 'bad' : 'neutral'}
        chevron={standsInTheWay}
        onPress={standsInTheWay ? () => router.push(routes.team(id)) : undefined}
      />
    );
  }

  return (
    <Section icon="hourglass-outline" title={t.open}>
      <Card>
        {voidedCount > 0 && (
          <Row icon="ban-outline" title={t.voided(voidedCount)} subtitle={t.voidedDetail} />
        )}
        {awaitedCount > 0 && (
          <Row icon="create-outline" title={t.awaited(awaitedCount)} subtitle={t.awaitedDetail} />
        )}
        {draftCount > 0 && <Row icon="pencil-outline" title={t.drafts(draftCount)} />}
        {teams.map(teamRow)}
      </Card>
    </Section>
  );
}
