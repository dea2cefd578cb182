import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { correctableFields } from '@core/rules/contents';
import type { Envelope } from '@core/schemas/envelope';
import type { NewParticipant, Participant } from '@core/schemas/participant';
import { api } from '@/api/client';
import { refreshEnvelope } from '@/api/envelopes';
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
  const fields = correctableFields(envelope, participant);
  const form = useParticipantForm(participant, envelope.participants);
  const correction = useMutation({
    mutationFn: (person: NewParticipant) =>
      api('updateParticipant', {
        id: envelope.id,
        participantId: participant.id,
        body: Object.fromEntries(fields.map(field => [field, person[field]])),
      }),
    onSuccess: () => sheet.close(),
    onSettled: () => void refreshEnvelope(envelope.id),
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
