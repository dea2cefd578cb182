import type { ReactNode } from 'react';
import type { Usage } from '@core/schemas/usage';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { joinWithDots } from '@/lang/texts';
import { USAGE_TEXTS } from '@/lang/usage';

export function UsageBySender({ senders }: { senders: Usage['bySender'] }): ReactNode {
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
