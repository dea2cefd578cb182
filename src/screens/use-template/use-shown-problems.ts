import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import type { TemplateCheck } from '@core/schemas/template';

export type Problems = TemplateCheck['problems'];

/** Puts what the server found beside one form's fields, and the cursor in the first of all. */
export function useShownProblems<Typed extends FieldValues>(
  problems: Problems,
  setError: UseFormSetError<Typed>,
  inputOf: (field: string) => Path<Typed> | undefined,
): void {
  const show = useEffectEvent((found: Problems) => {
    for (const [index, { field, message }] of found.entries()) {
      const input = inputOf(field);
      if (input) setError(input, { message }, { shouldFocus: index === 0 });
    }
  });
  useEffect(() => show(problems), [problems]);
}
