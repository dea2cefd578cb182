import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { NewParticipant, Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ParticipantField } from '@/features/participants/ParticipantField';
import { useParticipantForm } from '@/features/participants/use-participant-form';
import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';

interface Props {
  sheet: SheetControl;
  envelope: Envelope;
  participant: Participant;
}

export function CorrectionSheet({ sheet, envelope, participant }: Props): ReactNode {
  const t = useTexts(ENVELOPE_MENU_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const fields = participant.correctableFields;
  const write = useWriter();
  const form = useParticipantForm(participant, envelope.participants);
  const correction = useMutation({
    mutationFn: (person: NewParticipant) =>
      write('updateParticipant', {
        id: envelope.id,
        participantId: participant.id,
        body: Object.fromEntries(fields.map(field => [field, person[field]])),
      }),
    onSuccess: () => sheet.close(),
  });

  return (
    <FormSheet
      sheet={sheet}
      title={t.correctNamed(participant.name)}
      submitLabel={common.save}
      dirty={form.formState.isDirty}
      mutation={correction}
      onSubmit={form.handleSubmit(person => correction.mutate(person))}
    >
      {!fields.includes('name') && (
        <Text variant="detail" tone="neutral" center>
          {t.onlyEmail}
        </Text>
      )}
      {fields.map(name => (
        <ParticipantField key={name} control={form.control} name={name} />
      ))}
      <Notice tone="primary" message={t.newAddressHint} />
    </FormSheet>
  );
}
