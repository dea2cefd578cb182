import { useMemo, type ReactNode } from 'react';
import { nameKey } from '@core/templates/names';
import type { Template, TemplateDocument } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { FetchedPdf } from '@/features/templates/FetchedPdf';
import { blankDocuments } from '@/features/templates/pdf-sources';
import { BoxEditor } from '@/features/viewer/BoxEditor';
import { SignerRows } from '@/features/viewer/SignerRows';
import { useBoxTool } from '@/features/viewer/use-box-tool';
import { useViewer } from '@/features/viewer/use-viewer';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { FIELD_ICONS } from './field-icons';
import { FieldFormSheet } from './FieldFormSheet';
import { withBoxes, type BoxContent, type NamedField } from './placed-boxes';
import { useBoxLabels } from './use-box-labels';
import { useTemplateBoxes } from './use-template-boxes';

interface Props {
  template: Template;
  document: TemplateDocument;
  page?: number;
  onLeave: () => void;
}

export function FieldPlacer({ template, document, page, onLeave }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const { id: documentId, fileName } = document;
  const viewer = useViewer(documentId, page);
  const saved = useTemplateBoxes(template);
  const { signers, labelOf, pdfBoxesOn } = useBoxLabels(template);
  const fixed = useMemo(() => pdfBoxesOn(documentId), [pdfBoxesOn, documentId]);
  const tool = useBoxTool<BoxContent>({ documentId, viewer, saved, labelOf, fixed });
  const sheets = useSheets<'choose' | 'name'>();

  const { fields, marks } = withBoxes(template, saved.items);
  const count = tool.boxes.items.length;
  const add = (content: BoxContent): void => sheets.close(() => tool.add(content));

  /** A name that is in use gives that field another box. */
  function addField(named: NamedField): void {
    const known = fields.find(field => nameKey(field.name) === nameKey(named.name));
    const { name, kind, required } = known ?? named;
    add({ name, kind, required });
  }

  return (
    <BoxEditor
      {...{ fileName, viewer, saved, tool, onLeave }}
      words={{
        ...t,
        placed: count > 0 ? t.boxCount(count) : t.nothingPlaced,
        hint: count > fixed.length ? t.adjustHint : t.startHint,
      }}
      onAdd={() => sheets.open('choose')}
    >
      <FetchedPdf
        source={blankDocuments(template)(document)}
        title={fileName}
        viewer={viewer}
        boxes={tool.boxes}
        onBoxEvent={tool.follow}
      />
      {sheets.current === 'name' && (
        <FieldFormSheet sheet={sheets} others={[]} onSubmit={addField} />
      )}
      {sheets.current === 'choose' && (
        <Sheet {...sheets.props} title={t.whatGoesHere}>
          <Card inner>
            <Row
              icon="add-circle-outline"
              tone="primary"
              title={t.newField}
              onPress={() => sheets.open('name')}
            />
            {fields.map(({ boxes, ...field }) => (
              <Row
                key={field.name}
                icon={FIELD_ICONS[field.kind]}
                iconTone="primary"
                title={field.name}
                onPress={() => add(field)}
              />
            ))}
          </Card>
          {signers.length > 0 && (
            <Section icon="create-outline" title={t.signatures}>
              <SignerRows
                {...{ signers, marks, documentId }}
                onChoose={participantId => add({ participantId })}
              />
            </Section>
          )}
        </Sheet>
      )}
    </BoxEditor>
  );
}
