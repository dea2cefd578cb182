import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { readValue } from '@core/fields/value';
import type { Template } from '@core/schemas/template';
import type { TemplateField } from '@core/schemas/template-field';
import { FormField } from '@/components/FormField';
import { useLocale, useTexts } from '@/contexts/language';
import { placeText } from '@/features/templates/field-places';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import type { EntryInput } from './use-entry';

interface Props extends Pick<EntryInput, 'onTyped'> {
  template: Template;
  field: TemplateField;
  control: Control<Record<string, string>, unknown, unknown>;
  input: string;
  value: string;
}

/** Memoised, or each letter typed would draw up to 500 fields again. */
export const ValueField = memo(function ValueField(props: Props): ReactNode {
  const { template, field, control, input, value, onTyped } = props;
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const locale = useLocale();
  const looks = {
    text: {},
    date: { placeholder: t.dateExample, autoCorrect: false },
    amount: { placeholder: '$0.00', inputMode: 'decimal' },
  } as const;
  // A date or an amount as the document will show it, and otherwise where the value goes.
  const written = field.kind !== 'text' && readValue(field, value).text;

  return (
    <FormField
      {...looks[field.kind]}
      control={control}
      name={input}
      label={field.required ? field.name : t.optional(field.name)}
      hint={written || placeText(field, template, locale)}
      multiline={field.multiline && field.kind === 'text'}
      autoComplete="off"
      onChangeText={text => onTyped({ values: { [field.name]: text } })}
    />
  );
});
