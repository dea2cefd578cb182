import { useState, type ReactNode } from 'react';
import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import { Chips } from '@/components/Chips';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { SCHEDULE_TEXTS } from '@/lang/schedule';

const REMINDER_DAYS = [null, 1, DEFAULT_REMINDER_DAYS, 7];

interface Props {
  everyDays: number | null;
  onChange: (everyDays: number | null) => void;
}

export function ReminderChoice({ everyDays, onChange }: Props): ReactNode {
  const t = useTexts(SCHEDULE_TEXTS);
  const [intervals] = useState(() => [...new Set([...REMINDER_DAYS, everyDays])]);

  return (
    <Section icon="alarm-outline" title={t.reminders}>
      <Chips
        label={t.reminders}
        options={intervals.map(days => ({ value: days, label: days ? t.every(days) : t.never }))}
        value={everyDays}
        onChange={onChange}
      />
    </Section>
  );
}
