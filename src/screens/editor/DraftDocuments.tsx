import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import { useOnline } from '@/api/use-online';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useFormat, useTexts } from '@/contexts/language';
import { orderAfterMove } from '@/features/envelope/reorder';
import { EDITOR_TEXTS } from '@/lang/editor';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { joinWithDots } from '@/lang/texts';
import { ReorderableRows } from './ReorderableRows';
import { UploadRow } from './UploadRow';
import type { Draft } from './use-draft';
import type { Uploads } from './use-uploads';

interface Props {
  draft: Draft;
  uploads: Uploads;
  onOpen: (document: EnvelopeDocument) => void;
}

export function DraftDocuments({ draft, uploads, onOpen }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const envelope = useTexts(ENVELOPE_TEXTS);
  const format = useFormat();
  const online = useOnline();
  const { documents } = draft.contents;
  const alreadySigned = documents.filter(one => one.earlierSignatureCount).map(one => one.fileName);
  const empty = documents.length + uploads.unfinished.length === 0;

  return (
    <Section icon="documents-outline" title={envelope.documents}>
      <ReorderableRows
        items={documents}
        onMove={(...move) => draft.arrange({ documentOrder: orderAfterMove(documents, ...move) })}
        renderRow={(document, handle) => (
          <Row
            icon="document-text-outline"
            iconTone="primary"
            title={document.fileName}
            subtitle={joinWithDots(
              envelope.pages(document.pageCount),
              format.size(document.sizeBytes),
            )}
            trailing={handle}
            onPress={() => onOpen(document)}
          />
        )}
      >
        {uploads.unfinished.map(upload => (
          <UploadRow key={upload.file.uri} upload={upload} uploads={uploads} />
        ))}
        <Row
          icon="add-circle-outline"
          tone="primary"
          title={t.addDocuments}
          disabled={!online}
          onPress={uploads.pick}
        />
      </ReorderableRows>
      {empty && <Footnote>{t.documentLimits}</Footnote>}
      {alreadySigned.length > 0 && (
        <Notice tone="waiting" message={t.alreadySigned(alreadySigned)} />
      )}
    </Section>
  );
}
