import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { LacreError } from '@core/errors';
import { isPastDeadline } from '@core/rules/schedule';
import { Card } from '@/components/Card';
import { DayPicker } from '@/components/DayPicker';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { ReminderChoice } from './ReminderChoice';
import type { Schedule } from './ScheduleRow';

const SUGGESTED_DAYS = 14;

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
      <ReminderChoice everyDays={reminderEveryDays} onChange={setReminderEveryDays} />
    </FormSheet>
  );
}
