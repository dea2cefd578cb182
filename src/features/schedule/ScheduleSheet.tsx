import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { LacreError } from '@core/errors';
import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import { isPastDeadline } from '@core/rules/schedule';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Toggle } from '@/components/Toggle';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import type { Schedule } from './ScheduleRow';

const SUGGESTED_DAYS = 14;
const REMINDER_DAYS = [null, 1, DEFAULT_REMINDER_DAYS, 7];

function endOfDay(day: Date, daysLater = 0): string {
  const date = day.getDate() + daysLater;
  return new Date(day.getFullYear(), day.getMonth(), date, 23, 59, 59).toISOString();
}

interface Props {
  sheet: SheetControl;
  schedule: Schedule;
  onSave: (schedule: Schedule) => Promise<unknown>;
}

export function ScheduleSheet({ sheet, schedule, onSave }: Props): ReactNode {
  const t = useTexts(SCHEDULE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const [today] = useState(() => new Date());
  const [deadlineAt, setDeadlineAt] = useState(schedule.deadlineAt);
  const [reminderEveryDays, setReminderEveryDays] = useState(schedule.reminderEveryDays);
  const saving = useMutation({
    async mutationFn() {
      if (isPastDeadline({ deadlineAt }, new Date())) throw new LacreError('deadline_passed');
      await onSave({ deadlineAt, reminderEveryDays });
    },
    onSuccess: () => sheet.close(),
  });
  const intervals = [...new Set([...REMINDER_DAYS, schedule.reminderEveryDays])];

  return (
    <FormSheet
      sheet={sheet}
      title={t.title}
      submitLabel={common.save}
      dirty={deadlineAt !== schedule.deadlineAt || reminderEveryDays !== schedule.reminderEveryDays}
      mutation={saving}
      onSubmit={saving.mutate}
    >
      <Card inner>
        <Row
          icon="hourglass-outline"
          title={t.deadline}
          subtitle={t.deadlineHint}
          trailing={
            <Toggle
              label={t.deadline}
              on={deadlineAt !== null}
              onChange={on => setDeadlineAt(on ? endOfDay(today, SUGGESTED_DAYS) : null)}
            />
          }
        />
      </Card>
      {deadlineAt !== null && (
        <DayPicker
          label={t.lastDay}
          value={new Date(deadlineAt)}
          earliest={today}
          onChange={day => setDeadlineAt(endOfDay(day))}
        />
      )}
      <Section icon="alarm-outline" title={t.reminders}>
        <Chips
          label={t.reminders}
          options={intervals.map(days => ({ value: days, label: days ? t.every(days) : t.never }))}
          value={reminderEveryDays}
          onChange={setReminderEveryDays}
        />
      </Section>
    </FormSheet>
  );
}
