import type { ReactNode } from 'react';
import { WARNING_MESSAGES } from '@core/messages/warnings';
import { participantWarnings } from '@core/rules/warnings';
import { PARTICIPANT_WARNINGS, type NewParticipant } from '@core/schemas/participant';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';

/** A notice for each kind of likely mistake, naming those whom it concerns. */
export function WarningNotices({ participants }: { participants: NewParticipant[] }): ReactNode {
  const t = useTexts(WARNING_MESSAGES);
  // The reply to adding one person says nothing of the warnings that this gives the others.
  const warned = participants.map(person => ({
    name: person.name,
    warnings: participantWarnings(person, participants),
  }));
  return PARTICIPANT_WARNINGS.map(warning => {
    const names = warned
      .filter(({ warnings }) => warnings.includes(warning))
      .map(({ name }) => name);
    return (
      names.length > 0 && (
        <Notice key={warning} tone="waiting" message={`${names.join(', ')}\n${t[warning]}`} />
      )
    );
  });
}
