import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Row } from '@/components/Row';
import { useFormat, useTexts } from '@/contexts/language';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { joinWithDots } from '@/lang/texts';

export type Schedule = Pick<Envelope, 'deadlineAt' | 'reminderEveryDays'>;

interface Props {
  schedule: Schedule;
  onPress: () => void;
}

export function ScheduleRow({ schedule, onPress }: Props): ReactNode {
  const t = useTexts(SCHEDULE_TEXTS);
  const format = useFormat();
  const { deadlineAt, reminderEveryDays } = schedule;
  return (
    <Row
      icon="alarm-outline"
      title={t.title}
      subtitle={joinWithDots(
        deadlineAt ? t.due(format.dateTime(deadlineAt)) : t.noDeadline,
        reminderEveryDays ? t.remindsEvery(reminderEveryDays) : t.noReminders,
      )}
      chevron
      disabled={!useOnline()}
      onPress={onPress}
    />
  );
}
