import type { ReactNode } from 'react';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useErrorText, useTexts } from '@/contexts/language';
import { CHASE_TEXTS } from '@/lang/inbox-selection';
import { joinWithDots } from '@/lang/texts';
import type { ChaseAction, ChaseItem } from './use-chase';

const MAX_NAMED = 20;

const LOOKS = {
  unconfirmed: { icon: 'help-circle', iconTone: 'waiting' },
  leftOut: { icon: 'remove-circle', iconTone: 'neutral' },
} as const;

interface Props {
  action: ChaseAction;
  items: ChaseItem[];
}

/** How many were done and, for each cause, which were not. */
export function ChaseOutcomes({ action, items }: Props): ReactNode {
  const t = useTexts(CHASE_TEXTS);
  const errorText = useErrorText();
  // Envelopes from one template share a title.
  const nameOf = (envelope: EnvelopeSummary): string =>
    joinWithDots(envelope.title, ...envelope.otherSide.names);
  const those = (outcome: ChaseItem['outcome']): ChaseItem[] =>
    items.filter(item => item.outcome === outcome);
  const [done, notTried] = [those('done').length, those('notTried').length];

  function rowsByCause(outcome: keyof typeof LOOKS): ReactNode[] {
    const failed = those(outcome);
    return [...new Set(failed.map(({ error }) => errorText(error)))].map(cause => {
      const group = failed.filter(({ error }) => errorText(error) === cause);
      const lines = group.slice(0, MAX_NAMED).map(({ envelope }) => `• ${nameOf(envelope)}`);
      if (group.length > MAX_NAMED) lines.push(t.andMore(group.length - MAX_NAMED));
      const subtitle = [cause, ...lines].join('\n');
      return (
        <Row key={cause} {...LOOKS[outcome]} title={t[outcome](group.length)} subtitle={subtitle} />
      );
    });
  }

  if (items.length === 0) return null;
  return (
    <Card inner>
      {done > 0 && <Row icon="checkmark-circle" iconTone="good" title={t[`${action}Done`](done)} />}
      {rowsByCause('unconfirmed')}
      {notTried > 0 && <Row icon="time-outline" title={t.notTried(notTried)} />}
      {rowsByCause('leftOut')}
    </Card>
  );
}
