import type { ReactNode } from 'react';
import type { Template, TemplateDocument } from '@core/schemas/template';
import { DocumentsPreview } from '@/features/templates/DocumentsPreview';
import { blankDocuments } from '@/features/templates/pdf-sources';
import { pageBoxesOf } from '@/features/viewer/mark-areas';
import { placedBoxesOf } from './placed-boxes';
import { useBoxLabels } from './use-box-labels';

interface Props {
  template: Template;
  documents?: TemplateDocument[];
  page?: number;
}

/** The documents with their fields and marks, to be seen only. */
export function TemplatePages({
  template,
  documents = template.documents,
  page,
}: Props): ReactNode {
  const { labelOf, pdfBoxesOn } = useBoxLabels(template);
  return (
    <DocumentsPreview
      documents={documents}
      page={page}
      sourceOf={blankDocuments(template)}
      boxesOn={id => [...pdfBoxesOn(id), ...pageBoxesOf(placedBoxesOf(template), id, labelOf)]}
    />
  );
}
