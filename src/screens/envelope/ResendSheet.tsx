import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ReasonRequest, type Envelope } from '@core/schemas/envelope';
import type { NewParticipant, Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { routes } from '@/routes';

interface Props {
  sheet: SheetControl;
  envelope: Envelope;
  participant: Participant;
  changes: Partial<NewParticipant>;
}

export function ResendSheet({ sheet, envelope, participant, changes }: Props): ReactNode {
  const t = useTexts(CORRECTION_TEXTS);
  const menu = useTexts(ENVELOPE_MENU_TEXTS);
  const write = useWriter();
  const { control, handleSubmit } = useSchemaForm(ReasonRequest, {
    reason: t.resendReason(changes.name ?? participant.name),
  });
  const resending = useMutation({
    mutationFn: (reason: string) =>
      write('correctAndResend', {
        id: envelope.id,
        participantId: participant.id,
        body: { ...changes, reason },
      }),
    onSuccess: copy => sheet.close(() => router.replace(routes.envelope(copy.id))),
  });
  const signingAgain = envelope.participants
    .filter(({ id, status }) => status === 'done' && !(id === participant.id && changes.email))
    .map(({ name }) => name);

  return (
    <FormSheet
      sheet={sheet}
      title={t.resendQuestion}
      submitLabel={t.voidAndResend}
      destructive
      dirty
      mutation={resending}
      onSubmit={handleSubmit(({ reason }) => resending.mutate(reason))}
    >
      <Text tone="neutral" center>
        {t.resendWarning}
      </Text>
      <Card inner>
        <ParticipantRow participant={{ ...participant, ...changes }} />
      </Card>
      {signingAgain.length > 0 && (
        <Notice tone="waiting" message={t.signAgain(signingAgain.join(', '))} />
      )}
      <FormField control={control} name="reason" label={menu.reason} multiline />
    </FormSheet>
  );
}
