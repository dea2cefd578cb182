import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useBulkSends } from '@/api/bulk-sends';
import { Card } from '@/components/Card';
import { ListEnd } from '@/components/ListEnd';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useFormat, useTexts } from '@/contexts/language';
import { BULK_SEND_TEXTS, BULK_STATUS_TEXTS } from '@/lang/bulk-send';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { BULK_STATUS_LOOKS, rowsToSend } from './bulk-status';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** The latest batches, of one template or of all. */
export function BulkSendList({ templateId }: { templateId?: string }): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const statuses = useTexts(BULK_STATUS_TEXTS);
  const format = useFormat();
  const { data = [], error, refetch } = useBulkSends();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const batches = data
    .filter(batch => batch.status !== 'discarded' || batch.sentCount > 0)
    .filter(batch => !templateId || batch.templateId === templateId);
  if (batches.length === 0 && !error) return null;

  return (
    <Section icon="paper-plane-outline" title={t.bulkSends}>
      <Card>
        {batches.slice(0, shown).map(batch => (
          <Row
            key={batch.id}
            icon={BULK_STATUS_LOOKS[batch.status].icon}
            iconTone={BULK_STATUS_LOOKS[batch.status].tone}
            title={batch.fileName}
            subtitle={joinWithDots(
              statuses[batch.status],
              batch.startedAt && t.sentOf(batch.sentCount, rowsToSend(batch)),
              format.recent(batch.startedAt ?? batch.createdAt),
            )}
            chevron
            onPress={() => router.push(routes.bulkSend(batch.id))}
          />
        ))}
        {batches.length > shown && (
          <Row
            icon="chevron-down"
            tone="primary"
            title={t.showMore}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Card>
      <ListEnd error={error} onRetry={() => void refetch()} />
    </Section>
  );
}
