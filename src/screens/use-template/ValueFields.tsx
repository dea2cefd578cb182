import type { ReactNode } from 'react';
import * as v from 'valibot';
import { readValue, valueOf, valueSchema } from '@core/fields/value';
import type { Template } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Section } from '@/components/Section';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import { useAppDispatch } from '@/store/hooks';
import { entryChanged } from '@/store/template-entries';
import { useEntry } from './use-entry';
import { useShownProblems, type Problems } from './use-shown-problems';

interface Props {
  template: Template;
  problems: Problems;
}

export function ValueFields({ template: { id: templateId, fields }, problems }: Props): ReactNode {
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const dispatch = useAppDispatch();
  const { values } = useEntry(templateId);
  // The form would read the dots and brackets in a PDF's field names as paths.
  const inputs = fields.map((field, index) => ({ ...field, input: `value${index}` }));
  const { control, setError } = useSchemaForm(
    v.object(Object.fromEntries(inputs.map(field => [field.input, valueSchema(field)]))),
    Object.fromEntries(inputs.map(({ input, name }) => [input, valueOf(values, name)])),
  );
  useShownProblems(
    problems,
    setError,
    path => inputs.find(({ name }) => path === `values.${name}`)?.input,
  );

  const looks = {
    text: {},
    date: { placeholder: t.dateExample, autoCorrect: false },
    amount: { placeholder: '$0.00', inputMode: 'decimal' },
  } as const;

  return (
    <Section icon="create-outline" title={t.values}>
      <Card padded>
        {inputs.map(({ input, name, kind, required, multiline }) => (
          <FormField
            key={name}
            {...looks[kind]}
            control={control}
            name={input}
            label={required ? name : t.optional(name)}
            // A date or an amount, as the document will show it.
            hint={
              kind === 'text' ? null : readValue({ kind, required }, valueOf(values, name)).text
            }
            multiline={multiline && kind === 'text'}
            autoComplete="off"
            onChangeText={text => dispatch(entryChanged({ templateId, values: { [name]: text } }))}
          />
        ))}
      </Card>
    </Section>
  );
}
