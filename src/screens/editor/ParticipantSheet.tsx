import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import {
  CHARACTERS,
  ROLES,
  type NewParticipant,
  type Participant,
  type Role,
} from '@core/schemas/participant';
import { isTaxId, normalizeTaxId } from '@core/tax-id';
import { useWriter } from '@/api/writes';
import { Chips } from '@/components/Chips';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import type { SheetControl } from '@/components/use-sheets';
import { useLocale, useTexts } from '@/contexts/language';
import { ParticipantField } from '@/features/participants/ParticipantField';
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
  const [others] = useState(draft.contents.participants);
  const form = useParticipantForm(person, others);
  const { control, setValue } = form;
  const [role, character] = useWatch({ control, name: ['role', 'character'] });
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

  function changeRole(chosen: Role): void {
    // A half-typed tax ID would block saving from a field that is no longer shown.
    if (chosen !== role && !isTaxId(normalizeTaxId(form.getValues('expectedTaxId') ?? ''))) {
      form.resetField('expectedTaxId');
    }
    setValue('role', chosen, { shouldDirty: true });
  }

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
          onChange={changeRole}
        />
        <Text variant="caption" tone="neutral" center>
          {t[role]}
        </Text>
      </View>
      <ParticipantField control={control} name="email" />
      <ParticipantField control={control} name="name" />
      {role === 'signatory' && (
        <>
          <View style={{ gap: space.xs }}>
            <Text variant="caption" tone="neutral">
              {t.character}
            </Text>
            <Chips
              label={t.character}
              options={CHARACTERS.map(value => ({ value, label: CHARACTER_NAMES[value][locale] }))}
              value={character}
              onChange={chosen => setValue('character', chosen, { shouldDirty: true })}
            />
          </View>
          <ParticipantField control={control} name="expectedTaxId" />
        </>
      )}
    </FormSheet>
  );
}
