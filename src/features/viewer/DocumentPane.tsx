import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { copyToRead } from '@/features/envelope/open-document';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { DocumentPages } from './DocumentPages';
import { PagesPane } from './PagesPane';
import { StepTools } from './StepTools';
import { Tool } from './Tool';
import { useMarkBoxes } from './use-mark-boxes';
import { useViewer } from './use-viewer';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  onChoose: (documentId: string) => void;
}

/** One of an envelope's documents beside a screen, with the way to the others and to the viewer. */
export function DocumentPane({ envelope, document, onChoose }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const { documents } = envelope;
  const { fileName, signedStorageKey } = document;
  const index = documents.indexOf(document);
  const hasOthers = documents.length > 1;

  return (
    <PagesPane
      title={signedStorageKey ? t.signedCopy(withoutPdfExtension(fileName)) : fileName}
      subtitle={joinWithDots(hasOthers && t.documentPosition(index + 1, documents.length))}
      tools={
        <>
          {hasOthers && (
            <StepTools
              previous={{ label: t.previousDocument, to: documents[index - 1]?.id }}
              next={{ label: t.nextDocument, to: documents[index + 1]?.id }}
              onStep={onChoose}
            />
          )}
          <Tool
            icon="expand-outline"
            label={t.openViewer}
            onPress={() => router.navigate(routes.document(document, copyToRead(document)))}
          />
        </>
      }
    >
      <Pages
        key={`${document.id}/${copyToRead(document)}`}
        envelope={envelope}
        document={document}
      />
    </PagesPane>
  );
}

function Pages({ envelope, document }: Omit<Props, 'onChoose'>): ReactNode {
  const viewer = useViewer(document.id, undefined);
  const sharing = useShareDocument(envelope, document);
  const copy = copyToRead(document);
  const marks = useMarkBoxes(envelope, document.id, envelope.marks);
  const boxes = useMemo(() => ({ items: copy === 'signed' ? [] : marks }), [copy, marks]);
  return (
    <>
      <ErrorNotice error={sharing.error} />
      <DocumentPages {...{ document, copy, viewer, boxes }} onShare={() => sharing.mutate(copy)} />
    </>
  );
}
