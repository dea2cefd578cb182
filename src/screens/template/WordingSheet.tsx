import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { NewEnvelope } from '@core/schemas/envelope';
import { NewTemplate, type Template } from '@core/schemas/template';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { TextButton } from '@/components/TextButton';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { OwnerChoice } from '@/features/templates/OwnerChoice';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { space } from '@/theme';
import type { TemplateEdit } from './use-template-edit';

const Wording = v.object({
  ...v.pick(NewTemplate, ['name', 'teamId']).entries,
  ...v.pick(NewEnvelope, ['title', 'message']).entries,
});

interface Props {
  sheet: SheetControl;
  template: Template;
  saving: TemplateEdit;
}

export function WordingSheet({ sheet, template, saving }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const labels = { ...useTexts(EDITOR_TEXTS), name: useTexts(TEMPLATE_TEXTS).name };
  const { save } = useTexts(COMMON_TEXTS);
  const { control, formState, getValues, setValue, handleSubmit } = useSchemaForm(Wording, {
    name: template.name,
    teamId: template.teamId,
    title: template.title,
    message: template.message ?? '',
  });
  const { isDirty, dirtyFields } = formState;
  const teamId = useWatch({ control, name: 'teamId' }) ?? null;
  const [target, setTarget] = useState<'title' | 'message'>('title');

  function insert(name: string): void {
    const text = `${getValues(target)?.trimEnd() ?? ''} {{${name}}}`.trimStart();
    setValue(target, text, { shouldDirty: true, shouldValidate: true });
  }

  // Only what was changed is sent, so that it undoes nothing of a colleague's.
  const submit = handleSubmit(wording =>
    saving.mutate(() =>
      Object.fromEntries(Object.entries(wording).filter(([name]) => name in dirtyFields)),
    ),
  );

  return (
    <FormSheet
      sheet={sheet}
      title={t.wording}
      submitLabel={save}
      dirty={isDirty}
      mutation={saving}
      onSubmit={submit}
    >
      <FormField control={control} name="name" label={labels.name} />
      <OwnerChoice teamId={teamId} onChange={id => setValue('teamId', id, { shouldDirty: true })} />
      <FormField
        control={control}
        name="title"
        label={t.envelopeTitle}
        onFocus={() => setTarget('title')}
      />
      <FormField
        control={control}
        name="message"
        label={labels.message}
        placeholder={labels.messageHint}
        hint={t.placeholderHint}
        multiline
        onFocus={() => setTarget('message')}
      />
      <View style={styles.fields}>
        {template.fields.map(({ name }) => (
          <TextButton
            key={name}
            icon="add"
            label={name}
            accessibilityLabel={t.insert(name)}
            onPress={() => insert(name)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.md },
});
