import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Template, TemplateEntry } from '@core/schemas/template';
import { callServer } from '@/api/client';
import { useTemplate } from '@/api/templates';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryScreen } from '@/components/QueryScreen';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useRoomForAside } from '@/contexts/layout';
import { haptics } from '@/device/haptics';
import { PersonRow } from '@/features/templates/PersonRow';
import { useWhyUnusable } from '@/features/templates/use-why-unusable';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import { routes } from '@/routes';
import { useAppDispatch } from '@/store/hooks';
import { entryDropped } from '@/store/template-entries';
import { entryFor, isBlank } from './entry';
import { EntryPreview } from './EntryPreview';
import { SendEntrySheet, type CheckedEntry } from './SendEntrySheet';
import { SlotFields } from './SlotFields';
import { useEntryInput } from './use-entry';
import type { Problems } from './use-shown-problems';
import { ValueFields } from './ValueFields';

const NO_PROBLEMS: Problems = [];

function EntryForm({ template, onClear }: { template: Template; onClear: () => void }): ReactNode {
  const { id, participants, fields, documents } = template;
  const t = useTexts(USE_TEMPLATE_TEXTS);
  const { preview, documentCount } = useTexts(TEMPLATE_TEXTS);
  const { send } = useTexts(EDITOR_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const whyUnusable = useWhyUnusable(template);
  const hasAside = useRoomForAside();
  const { typed, onTyped } = useEntryInput(id);
  const sheets = useSheets<'clear' | CheckedEntry>();

  // Only the server can tell whether a value fits its boxes.
  const check = useMutation({
    mutationFn: (body: TemplateEntry) => callServer('checkTemplateEntry', { id, body }),
    onSuccess({ problems }, entry) {
      if (problems.length > 0) return haptics.failure();
      Keyboard.dismiss();
      sheets.open({ template, entry });
    },
  });
  const problems = check.data?.problems ?? NO_PROBLEMS;
  const besideNoField = problems.filter(({ field }) => !/^(people|values)\./.test(field));
  const fixed = participants.filter(({ slot }) => slot === null);
  const inputs = { template, problems, typed, onTyped };

  function openPreview(): void {
    // Its screen shows what the device keeps, which may be another tab's.
    onTyped(typed);
    router.push(routes.templatePreview(id));
  }

  return (
    <Screen
      title={template.name}
      leading="close"
      actions={
        !isBlank(typed) && (
          <RoundButton icon="trash-outline" label={t.clear} onPress={() => sheets.open('clear')} />
        )
      }
      aside={<EntryPreview template={template} typed={typed.values} caption={preview} />}
      footer={
        <>
          <ErrorNotice error={check.error ?? besideNoField.map(one => one.message).join('\n')} />
          <Button
            icon="paper-plane"
            label={send}
            busy={check.isPending}
            disabledReason={online ? whyUnusable : needsConnection}
            onPress={() => check.mutate(entryFor(template, typed))}
          />
        </>
      }
    >
      {participants.map(
        place =>
          place.slot !== null && (
            <SlotFields
              key={[place.slot, place.role, place.character].join()}
              slot={place.slot}
              place={place}
              {...inputs}
            />
          ),
      )}
      {fields.length > 0 && (
        <ValueFields key={fields.map(({ name }) => name).join('\n')} {...inputs} />
      )}
      {!hasAside && (
        <Card>
          <Row
            icon="eye-outline"
            iconTone="primary"
            title={preview}
            subtitle={documentCount(documents.length)}
            chevron
            onPress={openPreview}
          />
        </Card>
      )}
      {fixed.length > 0 && (
        <Section icon="people-outline" title={t.alsoGoesTo}>
          <Card>
            {fixed.map(person => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Card>
        </Section>
      )}
      {sheets.current === 'clear' ? (
        <ConfirmSheet
          {...sheets.props}
          title={t.clearQuestion}
          message={t.clearWarning}
          confirmLabel={t.clearNow}
          destructive
          onConfirm={() => sheets.close(onClear)}
        />
      ) : (
        sheets.current && <SendEntrySheet sheet={sheets} checked={sheets.current} />
      )}
    </Screen>
  );
}

/** The device keeps what is typed here until it is sent or cleared. */
export function UseTemplateScreen({ id }: { id: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [timesCleared, setTimesCleared] = useState(0);

  function clear(): void {
    dispatch(entryDropped({ templateId: id }));
    setTimesCleared(timesCleared + 1);
  }

  return (
    <QueryScreen query={useTemplate(id)}>
      {template => <EntryForm key={timesCleared} template={template} onClear={clear} />}
    </QueryScreen>
  );
}
