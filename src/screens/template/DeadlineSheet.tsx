import { useState, type ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { Chips } from '@/components/Chips';
import { Footnote } from '@/components/Footnote';
import { FormSheet } from '@/components/FormSheet';
import { Section } from '@/components/Section';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ReminderChoice } from '@/features/schedule/ReminderChoice';
import { COMMON_TEXTS } from '@/lang/common';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import type { TemplateEdit } from './use-template-edit';

const DAYS_TO_SIGN = [null, 3, 7, 14, 30, 60];

interface Props {
  sheet: SheetControl;
  template: Template;
  saving: TemplateEdit;
}

/** A template's deadline counts from each sending. */
export function DeadlineSheet({ sheet, template, saving }: Props): ReactNode {
  const t = useTexts(SCHEDULE_TEXTS);
  const { days, timeToSign } = useTexts(TEMPLATE_EDITOR_TEXTS);
  const { save } = useTexts(COMMON_TEXTS);
  const [deadlineDays, setDeadlineDays] = useState(template.deadlineDays);
  const [reminderEveryDays, setReminderEveryDays] = useState(template.reminderEveryDays);
  const periods = [...new Set([...DAYS_TO_SIGN, template.deadlineDays])];

  return (
    <FormSheet
      sheet={sheet}
      title={t.title}
      submitLabel={save}
      dirty={
        deadlineDays !== template.deadlineDays || reminderEveryDays !== template.reminderEveryDays
      }
      mutation={saving}
      onSubmit={() => saving.mutate(() => ({ deadlineDays, reminderEveryDays }))}
    >
      <Section icon="hourglass-outline" title={timeToSign}>
        <Chips
          label={timeToSign}
          options={periods.map(value => ({ value, label: value ? days(value) : t.noDeadline }))}
          value={deadlineDays}
          onChange={setDeadlineDays}
        />
        <Footnote>{t.deadlineHint}</Footnote>
      </Section>
      <ReminderChoice everyDays={reminderEveryDays} onChange={setReminderEveryDays} />
    </FormSheet>
  );
}
