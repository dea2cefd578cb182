import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { FIELD_ICONS } from './field-icons';
import type { TemplateSheet } from './TemplateSheets';

interface Props {
  template: Template;
  onOpen?: (sheet: TemplateSheet) => void;
}

export function FieldRows({ template: { id, fields, documents }, onOpen }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const only = documents.length === 1 ? documents[0] : undefined;
  if (fields.length === 0 && !onOpen) return null;

  return (
    <Section icon="create-outline" title={t.fields}>
      <Card>
        {fields.map(field => {
          const boxes = field.boxes.length + field.pdfBoxes.length;
          return (
            <Row
              key={field.name}
              icon={FIELD_ICONS[field.kind]}
              iconTone="primary"
              title={field.name}
              subtitle={joinWithDots(
                t[field.kind],
                boxes > 0 ? t.boxCount(boxes) : t.inWording,
                !field.required && t.optional,
              )}
              chevron={Boolean(onOpen)}
              onPress={onOpen && (() => onOpen({ kind: 'field', field }))}
            />
          );
        })}
        {onOpen && (
          <Row
            icon="add-circle-outline"
            tone="primary"
            title={t.place}
            disabled={documents.length === 0}
            onPress={() =>
              only ? router.push(routes.templateDocument(id, only.id)) : onOpen({ kind: 'place' })
            }
          />
        )}
      </Card>
      {fields.length === 0 && <Footnote>{t.fieldsHint}</Footnote>}
    </Section>
  );
}
