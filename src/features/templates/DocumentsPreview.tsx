import { hashKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { TemplateDocument } from '@core/schemas/template';
import type { PageBox } from '@viewer/protocol';
import { useTexts } from '@/contexts/language';
import { PagesPane } from '@/features/viewer/PagesPane';
import { StepTools } from '@/features/viewer/StepTools';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { joinWithDots } from '@/lang/texts';
import type { PdfSource } from './FetchedPdf';
import { PreviewPages } from './PreviewPages';

interface Props {
  documents: TemplateDocument[];
  sourceOf: (document: TemplateDocument) => PdfSource;
  caption?: string;
  page?: number;
  boxesOn?: (documentId: string) => PageBox[];
}

/** A template's documents, blank or filled, one at a time. */
export function DocumentsPreview({
  documents,
  sourceOf,
  caption,
  page,
  boxesOn,
}: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const [chosenId, choose] = useState<string>();
  const document = documents.find(({ id }) => id === chosenId) ?? documents[0];
  if (!document) return null;
  const source = sourceOf(document);
  const index = documents.indexOf(document);
  const hasOthers = documents.length > 1;

  return (
    <PagesPane
      title={document.fileName}
      subtitle={joinWithDots(caption, hasOthers && t.documentPosition(index + 1, documents.length))}
      tools={
        hasOthers && (
          <StepTools
            previous={{ label: t.previousDocument, to: documents[index - 1]?.id }}
            next={{ label: t.nextDocument, to: documents[index + 1]?.id }}
            onStep={choose}
          />
        )
      }
    >
      <PreviewPages
        key={hashKey(source.key)}
        document={document}
        source={source}
        page={page}
        boxes={{ items: boxesOn?.(document.id) ?? [] }}
      />
    </PagesPane>
  );
}
