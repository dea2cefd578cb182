import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { validationIn } from '@core/messages/fields';
import { useLocale } from '@/contexts/language';

/** A form checked by the schema that the server uses, in the person's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: GenericSchema<Typed, Parsed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  const resolver = valibotResolver<Typed, unknown, Parsed>(schema, validationIn(useLocale()));
  // With fewer criteria, checks across fields would wait until every field is right.
  return useForm({ resolver, defaultValues, mode: 'onTouched', criteriaMode: 'all' });
}
