import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { changedFields, frozenField } from '@core/rules/corrections';
import type { Envelope } from '@core/schemas/envelope';
import type { NewParticipant, Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ParticipantField } from '@/features/participants/ParticipantField';
import { SignatoryFields } from '@/features/participants/SignatoryFields';
import { ShownFields, useParticipantForm } from '@/features/participants/use-participant-form';
import { COMMON_TEXTS } from '@/lang/common';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { InviteAgain } from './InviteAgain';

interface Props {
  sheet: SheetControl;
  envelope: Envelope;
  /** As they were when the sheet opened. */
  participant: Participant;
  onResend: (changes: Partial<NewParticipant>) => void;
  onRemove: () => void;
}

export function CorrectionSheet(props: Props): ReactNode {
  const { sheet, envelope, participant } = props;
  const { id: participantId, role } = participant;
  const t = useTexts(CORRECTION_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const write = useWriter();
  const others = envelope.participants.filter(({ id }) => id !== participantId);
  // Someone may sign while this is open.
  const correctable =
    envelope.participants.find(({ id }) => id === participantId)?.correctableFields ?? [];
  const form = useParticipantForm(participant, others);
  const typed = v.safeParse(ShownFields, useWatch({ control: form.control }));
  const correction = useMutation({
    mutationFn: (body: Partial<NewParticipant>) =>
      write('updateParticipant', { id: envelope.id, participantId, body }),
    onSuccess: () => sheet.close(),
  });

  const needsResending = (wanted: NewParticipant): boolean =>
    frozenField(changedFields(participant, wanted), correctable) !== undefined;

  function submit(wanted: NewParticipant): void {
    // Only what changed here, so as not to undo a correction from another device.
    const changes = Object.fromEntries(
      changedFields(participant, wanted).map(field => [field, wanted[field]]),
    );
    if (needsResending(wanted)) props.onResend(changes);
    else correction.mutate(changes);
  }

  function limitText(): string | null {
    if (correctable.length === 0) return t.hasActed;
    if (role !== 'signatory' || correctable.includes('expectedTaxId')) return null;
    return correctable.includes('email') ? t.onlyNamesAndEmail : t.onlyNames;
  }

  const limit = limitText();
  const resends = typed.success && needsResending(typed.output);
  return (
    <FormSheet
      sheet={sheet}
      title={t.correctNamed(participant.name)}
      submitLabel={resends ? t.correctAndResend : common.save}
      dirty={form.formState.isDirty}
      mutation={correction}
      onSubmit={form.handleSubmit(submit)}
    >
      <InviteAgain participant={participant} onInvited={sheet.close} />
      {limit !== null && <Notice tone="primary" message={limit} />}
      <ParticipantField
        form={form}
        name="email"
        hint={correctable.includes('email') ? t.newAddressHint : null}
      />
      <ParticipantField form={form} name="name" />
      {role === 'signatory' && <SignatoryFields form={form} others={others} />}
      {resends && limit === null && <Notice tone="primary" message={t.newCharacter} />}
      {role === 'observer' && (
        <Card inner>
          <Row
            icon="person-remove-outline"
            tone="bad"
            title={t.removeObserver}
            onPress={props.onRemove}
          />
        </Card>
      )}
    </FormSheet>
  );
}
