import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { DocumentRow } from '@/features/keeping/DocumentRow';
import { KeepAll } from '@/features/keeping/KeepAll';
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
          <DocumentRow
            key={document.id}
            envelope={envelope}
            document={document}
            icon="document-text-outline"
            title={document.fileName}
            subtitle={joinWithDots(
              t.pages(document.pageCount),
              document.commentCount > 0 && t.comments(document.commentCount),
            )}
          />
        ))}
      </Card>
      <KeepAll documents={envelope.documents} />
    </Section>
  );
}
