import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import * as v from 'valibot';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';
import type { TextFieldProps } from './TextField';
import { useSchemaForm } from './use-schema-form';

interface Props<Parsed> {
  visible: boolean;
  title: string;
  field: TextFieldProps;
  schema: v.GenericSchema<string | null, Parsed>;
  /** What is saved now. */
  value?: string;
  submitLabel: string;
  onSubmit: (parsed: Parsed) => Promise<unknown>;
  onClose: () => void;
  onClosed?: () => void;
}

/** A form of one field. What was typed is still there when it is closed and opened again. */
export function FieldSheet<Parsed>(props: Props<Parsed>): ReactNode {
  const { field, schema, value = '', submitLabel, onSubmit, ...sheet } = props;
  const shape = v.object({ value: schema }) as v.GenericSchema<
    { value: string | null },
    { value: Parsed }
  >;
  const { control, handleSubmit, reset } = useSchemaForm(shape, { value });
  const saving = useMutation({ mutationFn: onSubmit, onSuccess: sheet.onClose });
  const submit = handleSubmit(parsed => saving.isPending || saving.mutate(parsed.value));

  useEffect(() => reset({ value }), [reset, value]);
  useEffect(() => {
    if (saving.isSuccess) reset();
  }, [reset, saving.isSuccess]);

  return (
    <Sheet
      {...sheet}
      footer={<SubmitButton label={submitLabel} mutation={saving} onPress={submit} />}
    >
      <FormField
        {...field}
        control={control}
        name="value"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
