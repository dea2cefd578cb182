import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { participantProblem } from '@core/rules/contents';
import { NewParticipant, type Participant } from '@core/schemas/participant';
import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale } from '@/contexts/language';

type Typed = v.InferInput<typeof NewParticipant>;
export type ParticipantForm = UseFormReturn<Typed, unknown, NewParticipant>;

/** `person` has an id when they are already one of the `participants`. */
export function useParticipantForm(
  person: Partial<Participant>,
  participants: readonly Participant[],
): ParticipantForm {
  const others = participants.filter(({ id }) => id !== person.id);
  const schema = v.pipe(
    NewParticipant,
    v.forward(
      v.check(
        ({ email }) => participantProblem(others, email) !== 'duplicate_email',
        ERROR_MESSAGES.duplicate_email[useLocale()],
      ),
      ['email'],
    ),
  );
  return useSchemaForm<Typed, NewParticipant>(schema, {
    email: person.email ?? '',
    name: person.name ?? '',
    role: person.role ?? 'signatory',
    character: person.character ?? 'party',
    expectedTaxId: person.expectedTaxId ?? '',
  });
}
