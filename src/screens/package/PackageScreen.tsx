import { useState, type ReactNode } from 'react';
import { distinctName } from '@core/distinct-name';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { EnvelopeHero } from '@/features/envelope/EnvelopeHero';
import { openDocument } from '@/features/envelope/open-document';
import { useOpenEnvelope } from '@/features/envelope/use-open-envelope';
import { DownloadAllRow } from '@/features/exports/DownloadAllRow';
import { useDocumentPane } from '@/features/viewer/use-document-pane';
import { PACKAGE_TEXTS } from '@/lang/package';
import { DocumentEvidence } from './DocumentEvidence';
import { DocumentFiles } from './DocumentFiles';

const PARTS = ['documents', 'evidence'] as const;

export function PackageScreen({ id }: { id: string }): ReactNode {
  const query = useOpenEnvelope(id);
  const documentPane = useDocumentPane(query.data?.status === 'completed' ? query.data : null);
  return (
    <Screen aside={documentPane} onRefresh={query.refetch}>
      <QueryState query={query}>{envelope => <Package envelope={envelope} />}</QueryState>
    </Screen>
  );
}

function Package({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(PACKAGE_TEXTS);
  const [part, setPart] = useState<(typeof PARTS)[number]>('documents');

  if (envelope.status !== 'completed') {
    return (
      <EmptyState
        icon="ribbon"
        tone="neutral"
        title={t.notCompleted}
        message={t.notCompletedHint}
      />
    );
  }
  return (
    <>
      <EnvelopeHero envelope={envelope} />
      <Segmented
        label={t.show}
        options={PARTS.map(value => ({ value, label: t[value] }))}
        value={part}
        onChange={setPart}
      />
      {envelope.documents.map(document => (
        <Section
          key={document.id}
          icon="document-text-outline"
          title={distinctName(document, envelope.documents)}
          action={
            part === 'evidence' &&
            document.signedStorageKey !== null && (
              <TextButton label={t.viewShort} onPress={() => openDocument(document)} />
            )
          }
        >
          {part === 'documents' ? (
            <DocumentFiles envelope={envelope} document={document} />
          ) : (
            <DocumentEvidence envelope={envelope} document={document} />
          )}
        </Section>
      ))}
      {part === 'documents' && envelope.documents.every(each => each.signedStorageKey) && (
        <Card>
          <DownloadAllRow envelope={envelope} />
        </Card>
      )}
    </>
  );
}
