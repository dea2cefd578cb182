import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Typed extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: Props<Typed, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...input}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? input.error}
      onChangeText={text => {
        onChange(text);
        input.onChangeText?.(text);
      }}
      onBlur={event => {
        // Passing through an empty field is no mistake yet, and its error would move the buttons.
        if (value || fieldState.isDirty) onBlur();
        input.onBlur?.(event);
      }}
    />
  );
}
