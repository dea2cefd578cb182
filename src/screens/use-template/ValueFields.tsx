import type { ReactNode } from 'react';
import * as v from 'valibot';
import { readValue, valueOf, valueSchema } from '@core/fields/value';
import type { Template } from '@core/schemas/template';
import type { TemplateField } from '@core/schemas/template-field';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Section } from '@/components/Section';
import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale, useTexts } from '@/contexts/language';
import { placeText } from '@/features/templates/field-places';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import type { EntryInput } from './use-entry';
import { useShownProblems, type Problems } from './use-shown-problems';

interface Props extends EntryInput {
  template: Template;
  problems: Problems;
}

export function ValueFields({ template, problems, typed: { values }, onTyped }: Props): ReactNode {
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const locale = useLocale();
  // The form would read the dots and brackets in a PDF's field names as paths.
  const inputs = template.fields.map((field, index) => ({ ...field, input: `value${index}` }));
  const form = useSchemaForm(
    v.object(Object.fromEntries(inputs.map(field => [field.input, valueSchema(field)]))),
    Object.fromEntries(inputs.map(({ input, name }) => [input, valueOf(values, name)])),
  );
  useShownProblems(
    problems,
    form,
    path => inputs.find(({ name }) => path === `values.${name}`)?.input,
  );

  /** A date or an amount as the document will show it, and otherwise where the value goes. */
  function hintOf(field: TemplateField): string {
    const written = field.kind !== 'text' && readValue(field, valueOf(values, field.name)).text;
    return written || placeText(field, template, locale);
  }

  const looks = {
    text: {},
    date: { placeholder: t.dateExample, autoCorrect: false },
    amount: { placeholder: '$0.00', inputMode: 'decimal' },
  } as const;

  return (
    <Section icon="create-outline" title={t.values}>
      <Card padded>
        {inputs.map(field => (
          <FormField
            key={field.name}
            {...looks[field.kind]}
            control={form.control}
            name={field.input}
            label={field.required ? field.name : t.optional(field.name)}
            hint={hintOf(field)}
            multiline={field.multiline && field.kind === 'text'}
            autoComplete="off"
            onChangeText={text => onTyped({ values: { [field.name]: text } })}
          />
        ))}
      </Card>
    </Section>
  );
}
