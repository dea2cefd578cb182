import { useEffect, type ReactNode } from 'react';
import type { Template, TemplateParticipant } from '@core/schemas/template';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { ParticipantField } from '@/features/participants/ParticipantField';
import { PersonFields } from '@/features/participants/PersonFields';
import { useParticipantForm } from '@/features/participants/use-participant-form';
import { asPerson, fixedPeople } from '@/features/templates/people';
import { useSendingTeam } from '@/features/templates/use-sending-team';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import type { EntryInput } from './use-entry';
import { useShownProblems, type Problems } from './use-shown-problems';

const INPUTS = ['email', 'name', 'expectedTaxId', 'representedName', 'representedTaxId'] as const;

interface Props extends EntryInput {
  template: Template;
  place: TemplateParticipant;
  slot: string;
  problems: Problems;
}

/** Who takes one of a template's slots. */
export function SlotFields({ template, place, slot, problems, typed, onTyped }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const teamId = useSendingTeam(template)?.id ?? null;
  const others = fixedPeople(template.participants);
  const form = useParticipantForm(asPerson(place, typed.people[slot]), others);
  const { subscribe } = form;

  useShownProblems(problems, form, field =>
    INPUTS.find(input => field === `people.${slot}.${input}`),
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { role, character, method, ...person } }) {
          onTyped({ people: { [slot]: person } });
        },
      }),
    [subscribe, onTyped, slot],
  );

  return (
    <Section icon="person-outline" title={slot}>
      <Card padded>
        <PersonFields form={form} teamId={teamId} others={others} />
        {place.role === 'signatory' && (
          <ParticipantField
            form={form}
            name="expectedTaxId"
            hint={place.method === 'autograph' ? t.uncheckedHint : t.taxIdHint}
          />
        )}
        {place.character === 'legal_representative' && (
          <>
            <ParticipantField form={form} name="representedName" />
            <ParticipantField form={form} name="representedTaxId" />
          </>
        )}
      </Card>
    </Section>
  );
}
