import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { TemplateCheck } from '@core/schemas/template';

export type Problems = TemplateCheck['problems'];

/** Puts what the server found beside one form's fields, and the cursor in the first of all. */
export function useShownProblems<Typed extends FieldValues>(
  problems: Problems,
  { setError, clearErrors }: Pick<UseFormReturn<Typed>, 'setError' | 'clearErrors'>,
  inputOf: (field: string) => Path<Typed> | undefined,
): void {
  const show = useEffectEvent((found: Problems) => {
    // One may have been mended in another field, as a repeated address is.
    clearErrors();
    for (const [index, { field, message }] of found.entries()) {
      const input = inputOf(field);
      if (input) setError(input, { message }, { shouldFocus: index === 0 });
    }
  });
  useEffect(() => show(problems), [problems]);
}
