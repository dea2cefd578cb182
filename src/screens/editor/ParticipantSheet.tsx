import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ROLE_NAMES } from '@core/messages/terms';
import { ROLES, type NewParticipant, type Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import type { SheetControl } from '@/components/use-sheets';
import { useLocale, useTexts } from '@/contexts/language';
import { PersonFields } from '@/features/participants/PersonFields';
import { SignatoryFields } from '@/features/participants/SignatoryFields';
import { useParticipantForm } from '@/features/participants/use-participant-form';
import { COMMON_TEXTS } from '@/lang/common';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { space } from '@/theme';
import { withItem } from './draft-writer';
import type { Draft } from './use-draft';

interface Props {
  sheet: SheetControl;
  draft: Draft;
  /** With an id, that participant is edited. */
  person: Partial<Participant>;
}

export function ParticipantSheet({ sheet, draft, person }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const write = useWriter();
  // Someone whom an unconfirmed try has added must not count as their own duplicate.
  const [others] = useState(draft.contents.participants.filter(({ id }) => id !== person.id));
  const form = useParticipantForm(person, others);
  const [role, method] = useWatch({ control: form.control, name: ['role', 'method'] });
  const saving = useMutation({
    mutationFn: (body: NewParticipant) =>
      draft.change(id =>
        person.id
          ? write('updateParticipant', { id, participantId: person.id, body })
          : write('addParticipant', { id, body }),
      ),
    onSuccess(saved) {
      draft.showAccepted(({ participants }) => ({ participants: withItem(participants, saved) }));
      sheet.close();
    },
  });

  return (
    <FormSheet
      sheet={sheet}
      title={person.id ? t.edit : t.add}
      submitLabel={person.id ? common.save : common.add}
      dirty={form.formState.isDirty}
      mutation={saving}
      onSubmit={form.handleSubmit(body => saving.mutate(body))}
    >
      <View style={{ gap: space.xs }}>
        <Segmented
          label={t.role}
          options={ROLES.map(value => ({ value, label: ROLE_NAMES[value][locale] }))}
          value={role}
          onChange={chosen => form.setValue('role', chosen, { shouldDirty: true })}
        />
        <Text variant="caption" tone="neutral" center>
          {role === 'signatory' && method === 'autograph' ? t.simpleSignatory : t[role]}
        </Text>
      </View>
      <PersonFields form={form} teamId={draft.contents.teamId} others={others} />
      {role === 'signatory' && <SignatoryFields form={form} others={others} />}
    </FormSheet>
  );
}
