import { useEffect, useState, type ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { readValues } from '@core/templates/read-entry';
import { DocumentsPreview } from '@/features/templates/DocumentsPreview';
import { filledDocuments } from '@/features/templates/pdf-sources';
import { useEntry } from './use-entry';

const PAUSE_BEFORE_FILLING_MS = 700;

interface Props {
  template: Template;
  caption?: string;
}

/** The documents as the server fills them with what has been typed so far. */
export function EntryPreview({ template, caption }: Props): ReactNode {
  const { values } = useEntry(template.id);
  const [shown, setShown] = useState(values);

  useEffect(() => {
    const timer = setTimeout(() => setShown(values), PAUSE_BEFORE_FILLING_MS);
    return () => clearTimeout(timer);
  }, [values]);

  return (
    <DocumentsPreview
      documents={template.documents}
      sourceOf={filledDocuments(template, readValues(template.fields, shown).values)}
      caption={caption}
    />
  );
}
