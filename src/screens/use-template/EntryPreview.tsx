import { useEffect, useState, type ReactNode } from 'react';
import { valueOf } from '@core/fields/value';
import type { Template } from '@core/schemas/template';
import type { FieldValues } from '@core/schemas/template-field';
import { readValues } from '@core/templates/read-entry';
import { useTexts } from '@/contexts/language';
import { DocumentsPreview } from '@/features/templates/DocumentsPreview';
import { boxesOf } from '@/features/templates/field-places';
import { filledDocuments } from '@/features/templates/pdf-sources';
import { pageBoxesOf } from '@/features/viewer/mark-areas';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import { palettes } from '@/theme';

const PAUSE_BEFORE_FILLING_MS = 700;

interface Props {
  template: Template;
  typed: FieldValues;
  caption?: string;
}

/** The documents as the server fills them so far. A field that is still blank shows its name. */
export function EntryPreview({ template, typed, caption }: Props): ReactNode {
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const [shown, setShown] = useState(typed);

  useEffect(() => {
    const timer = setTimeout(() => setShown(typed), PAUSE_BEFORE_FILLING_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { values } = readValues(template.fields, shown);
  const blanks = template.fields
    .filter(({ name }) => !valueOf(values, name))
    .flatMap(field => boxesOf(field, template).map(box => ({ name: field.name, ...box })));
  const look = { caption: t.blank, color: palettes.light.neutral };

  return (
    <DocumentsPreview
      documents={template.documents}
      sourceOf={filledDocuments(template, values)}
      boxesOn={id => pageBoxesOf(blanks, id, ({ name }) => ({ title: name, ...look }))}
      caption={caption}
    />
  );
}
