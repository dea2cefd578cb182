import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { displayEmail } from '@core/email';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { participantProblem } from '@core/rules/contents';
import {
  NewParticipant,
  signingFieldsOf,
  type Participant,
  type TypedParticipant,
} from '@core/schemas/participant';
import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale } from '@/contexts/language';

export type ParticipantForm = UseFormReturn<TypedParticipant, unknown, NewParticipant>;

/** Something half typed must not block saving from a field that is no longer shown. */
export const ShownFields = v.pipe(
  v.custom<TypedParticipant>(() => true),
  v.transform((typed): TypedParticipant => ({ ...typed, ...signingFieldsOf(typed) })),
  NewParticipant,
);

export function useParticipantForm(
  person: Partial<Participant>,
  others: readonly NewParticipant[],
): ParticipantForm {
  const schema = v.pipe(
    ShownFields,
    v.forward(
      v.check(
        ({ email }) => participantProblem(others, email) !== 'duplicate_email',
        ERROR_MESSAGES.duplicate_email[useLocale()],
      ),
      ['email'],
    ),
  );
  return useSchemaForm<TypedParticipant, NewParticipant>(schema, {
    email: displayEmail(person.email ?? ''),
    name: person.name ?? '',
    role: person.role ?? 'signatory',
    character: person.character ?? 'party',
    expectedTaxId: person.expectedTaxId ?? '',
    method: person.method ?? 'efirma',
    representedTaxId: person.representedTaxId ?? '',
    representedName: person.representedName ?? '',
  });
}
