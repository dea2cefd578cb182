import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { openDocument } from '@/features/envelope/open-document';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { joinWithDots } from '@/lang/texts';

export function DocumentList({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const commentCount = (
    <Text variant="caption" tone="neutral">
      {t.comments(envelope.commentCount)}
    </Text>
  );
  return (
    <Section icon="documents-outline" title={t.documents} action={commentCount}>
      <Card>
        {envelope.documents.map(document => (
          <Row
            key={document.id}
            icon="document-text-outline"
            iconTone="primary"
            title={document.fileName}
            subtitle={joinWithDots(
              t.pages(document.pageCount),
              document.commentCount > 0 && t.comments(document.commentCount),
            )}
            chevron
            onPress={() => openDocument(document)}
          />
        ))}
      </Card>
    </Section>
  );
}
