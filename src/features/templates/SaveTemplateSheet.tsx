import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { nameKey } from '@core/templates/names';
import type { Envelope } from '@core/schemas/envelope';
import { Name } from '@core/schemas/fields';
import { SlotName } from '@core/schemas/template';
import { storeTemplate } from '@/api/templates';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Toggle } from '@/components/Toggle';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';
import { space } from '@/theme';
import { defaultSlots } from './default-slots';
import { OwnerChoice } from './OwnerChoice';
import { useTemplateTeams } from './use-template-teams';

const Choices = v.object({
  name: Name,
  teamId: v.nullish(v.string()),
  people: v.array(
    v.variant('isSlot', [
      v.object({ isSlot: v.literal(true), slot: SlotName }),
      v.object({ isSlot: v.literal(false), slot: v.string() }),
    ]),
  ),
});
type Choices = v.InferOutput<typeof Choices>;

interface Props {
  sheet: SheetControl;
  envelope: Envelope;
}

export function SaveTemplateSheet({ sheet, envelope }: Props): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const write = useWriter();
  // The form goes by position, which another device's change must not shift.
  const [participants] = useState(envelope.participants);
  const { control, formState, handleSubmit, setError, setValue } = useSchemaForm(Choices, {
    name: envelope.title,
    people: defaultSlots(participants, useAccount().email, useLocale()),
  });
  // Not among the form's defaults, since the teams may load after it opens.
  const ownTeamId = useTemplateTeams().find(({ id }) => id === envelope.teamId)?.id ?? null;
  const [teamId = ownTeamId, chosen] = useWatch({ control, name: ['teamId', 'people'] });

  const saving = useMutation({
    mutationFn({ name, people }: Choices) {
      const slots = participants.flatMap(({ id }, index) =>
        people[index]?.isSlot ? [[id, people[index].slot] as const] : [],
      );
      const body = { name, teamId, envelopeId: envelope.id, slots: Object.fromEntries(slots) };
      return write('createTemplate', { body });
    },
    onSuccess(template) {
      haptics.success();
      storeTemplate(template);
      sheet.close(() => router.push(routes.template(template.id)));
    },
  });

  function save(choices: Choices): void {
    const keys = choices.people.map(({ isSlot, slot }) => isSlot && nameKey(slot));
    const repeated = keys.findIndex((key, index) => key !== false && keys.indexOf(key) < index);
    if (repeated < 0) saving.mutate(choices);
    else setError(`people.${repeated}.slot`, { message: t.slotTaken }, { shouldFocus: true });
  }

  return (
    <FormSheet
      sheet={sheet}
      title={t.saveAs}
      submitLabel={t.save}
      dirty={formState.isDirty}
      mutation={saving}
      onSubmit={handleSubmit(save)}
    >
      {envelope.templateId ? <Notice tone="waiting" message={t.alreadyFilled} /> : null}
      <FormField control={control} name="name" label={t.name} />
      <OwnerChoice teamId={teamId} onChange={id => setValue('teamId', id, { shouldDirty: true })} />
      {participants.length > 0 && (
        <Section icon="people-outline" title={t.whoChanges}>
          {participants.map(({ id, name }, index) => {
            const isSlot = chosen[index]?.isSlot ?? false;
            return (
              <Card key={id} inner>
                <View>
                  <Row
                    title={name}
                    subtitle={isSlot ? t.changes : t.stays}
                    trailing={
                      <Toggle
                        label={t.changesNamed(name)}
                        on={isSlot}
                        onChange={on =>
                          setValue(`people.${index}.isSlot`, on, { shouldDirty: true })
                        }
                      />
                    }
                  />
                  {isSlot && (
                    <View style={styles.slot}>
                      <FormField
                        control={control}
                        name={`people.${index}.slot`}
                        label={t.slotName}
                        hint={t.slotExample}
                        selectTextOnFocus
                      />
                    </View>
                  )}
                </View>
              </Card>
            );
          })}
        </Section>
      )}
      {!envelope.templateId && <Footnote>{t.savedAsTheyAre}</Footnote>}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
