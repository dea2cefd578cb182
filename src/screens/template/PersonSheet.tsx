import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { nameKey } from '@core/templates/names';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { CHARACTERS, ROLES, SIGNING_METHODS } from '@core/schemas/participant';
import {
  SlotName,
  type Template,
  type TemplateParticipant,
  type TemplateParticipantInput,
} from '@core/schemas/template';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useLocale, useTexts } from '@/contexts/language';
import { PersonFields } from '@/features/participants/PersonFields';
import { SignatoryFields } from '@/features/participants/SignatoryFields';
import { useParticipantForm } from '@/features/participants/use-participant-form';
import { ChoiceField } from '@/features/templates/ChoiceField';
import { asPerson, fixedPeople } from '@/features/templates/people';
import { COMMON_TEXTS } from '@/lang/common';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import type { TemplateEdit } from './use-template-edit';

const AS_TYPED = { shouldDirty: true };

interface Props {
  sheet: SheetControl;
  template: Template;
  saving: TemplateEdit;
  /** Without one, someone is added. */
  person?: TemplateParticipant;
}

export function PersonSheet({ sheet, template, saving, person }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const { who, slot, fixed } = useTexts(TEMPLATE_EDITOR_TEXTS);
  const { slotName, slotExample, slotTaken } = useTexts(TEMPLATE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const [others] = useState(template.participants.filter(({ id }) => id !== person?.id));
  const wasSlot = person?.slot !== null;
  const [isSlot, setIsSlot] = useState(wasSlot);

  const form = useParticipantForm(person ? asPerson(person) : {}, fixedPeople(others));
  const isFree = (name: string): boolean =>
    others.every(other => other.slot === null || nameKey(other.slot) !== nameKey(name));
  const slotForm = useSchemaForm(v.object({ slot: v.pipe(SlotName, v.check(isFree, slotTaken)) }), {
    slot: person?.slot ?? '',
  });
  const [role, character, method] = useWatch({
    control: form.control,
    name: ['role', 'character', 'method'],
  });

  function save(entered: TemplateParticipantInput): void {
    saving.mutate(({ participants }) => ({
      participants: person
        ? participants.map(one => (one.id === person.id ? { ...entered, id: one.id } : one))
        : [...participants, entered],
    }));
  }

  return (
    <FormSheet
      sheet={sheet}
      title={person ? t.edit : t.add}
      submitLabel={person ? common.save : common.add}
      dirty={[form, slotForm].some(one => one.formState.isDirty) || isSlot !== wasSlot}
      mutation={saving}
      onSubmit={
        isSlot
          ? slotForm.handleSubmit(named => save({ ...named, role, character, method }))
          : form.handleSubmit(save)
      }
    >
      <Segmented
        label={t.role}
        value={role}
        options={ROLES.map(value => ({ value, label: ROLE_NAMES[value][locale] }))}
        onChange={chosen => form.setValue('role', chosen, AS_TYPED)}
      />
      <ChoiceField
        label={who}
        options={[
          { value: true, label: slot },
          { value: false, label: fixed },
        ]}
        value={isSlot}
        onChange={setIsSlot}
      />
      {isSlot ? (
        <FormField control={slotForm.control} name="slot" label={slotName} hint={slotExample} />
      ) : (
        <>
          <PersonFields form={form} teamId={template.teamId} others={fixedPeople(others)} />
          {role === 'signatory' && <SignatoryFields form={form} others={fixedPeople(others)} />}
        </>
      )}
      {isSlot && role === 'signatory' && (
        <>
          <ChoiceField
            label={t.character}
            value={character}
            options={CHARACTERS.map(value => ({ value, label: CHARACTER_NAMES[value][locale] }))}
            onChange={chosen => form.setValue('character', chosen, AS_TYPED)}
          />
          <ChoiceField
            label={t.method}
            value={method}
            options={SIGNING_METHODS.map(value => ({ value, label: t[value] }))}
            onChange={chosen => form.setValue('method', chosen, AS_TYPED)}
          />
          {method === 'autograph' && <Notice tone="primary" message={t.autographProves} />}
        </>
      )}
    </FormSheet>
  );
}
