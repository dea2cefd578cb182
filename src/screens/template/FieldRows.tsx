import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useLocale, useTexts } from '@/contexts/language';
import { placeText } from '@/features/templates/field-places';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { FIELD_ICONS } from './field-icons';
import { wayToField } from './show-field';
import type { TemplateSheet } from './TemplateSheets';

interface Props {
  template: Template;
  onOpen?: (sheet: TemplateSheet) => void;
}

export function FieldRows({ template, onOpen }: Props): ReactNode {
  const { id, fields, documents } = template;
  const locale = useLocale();
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const only = documents.length === 1 ? documents[0] : undefined;
  if (fields.length === 0 && !onOpen) return null;

  return (
    <Section icon="create-outline" title={t.fields}>
      <Card>
        {fields.map(field => {
          const onPress = onOpen
            ? (): void => onOpen({ kind: 'field', field })
            : wayToField(field, template);
          return (
            <Row
              key={field.name}
              icon={FIELD_ICONS[field.kind]}
              iconTone="primary"
              title={field.name}
              subtitle={joinWithDots(
                t[field.kind],
                !field.required && t.optional,
                placeText(field, template, locale),
              )}
              chevron={Boolean(onPress)}
              onPress={onPress}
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
