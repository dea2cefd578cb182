import type { ReactNode } from 'react';
import * as v from 'valibot';
import { valueOf, valueSchema } from '@core/fields/value';
import type { Template } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import type { EntryInput } from './use-entry';
import { useShownProblems, type Problems } from './use-shown-problems';
import { ValueField } from './ValueField';

interface Props extends EntryInput {
  template: Template;
  problems: Problems;
}

// The form would read the dots and brackets in a PDF's field names as paths.
const inputAt = (index: number): string => `value${index}`;

export function ValueFields({ template, problems, typed: { values }, onTyped }: Props): ReactNode {
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const inputs = template.fields.map((field, index) => ({ ...field, input: inputAt(index) }));
  const form = useSchemaForm(
    v.object(Object.fromEntries(inputs.map(field => [field.input, valueSchema(field)]))),
    Object.fromEntries(inputs.map(({ input, name }) => [input, valueOf(values, name)])),
  );
  useShownProblems(
    problems,
    form,
    path => inputs.find(({ name }) => path === `values.${name}`)?.input,
  );

  return (
    <Section icon="create-outline" title={t.values}>
      <Card padded>
        {template.fields.map((field, index) => (
          <ValueField
            key={field.name}
            template={template}
            field={field}
            control={form.control}
            input={inputAt(index)}
            value={valueOf(values, field.name)}
            onTyped={onTyped}
          />
        ))}
      </Card>
    </Section>
  );
}
