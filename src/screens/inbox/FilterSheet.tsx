import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { FILTER_TEXTS } from '@/lang/inbox-filters';
import { periodOf, presetOf, presetPeriods, PRESETS } from './periods';
import { SenderChoice } from './SenderChoice';
import type { InboxFilters } from './use-inbox-filters';

const DATE_CHOICES = ['anyTime', ...PRESETS, 'otherDates'] as const;
type DateChoice = (typeof DATE_CHOICES)[number];

const EARLIEST_DAY = new Date(2020, 0, 1);

interface Props {
  sheet: SheetControl;
  filters: InboxFilters;
}

export function FilterSheet({ sheet, filters }: Props): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const [presets] = useState(() => presetPeriods(new Date()));
  const [sender, setSender] = useState(filters.narrowing.sender);
  const [period, setPeriod] = useState(filters.narrowing.period);
  const [choice, setChoice] = useState<DateChoice>(() =>
    period ? (presetOf(period) ?? 'otherDates') : 'anyTime',
  );

  function choose(next: DateChoice): void {
    setChoice(next);
    setPeriod({ ...presets, anyTime: undefined, otherDates: period ?? presets.thisMonth }[next]);
  }

  function apply(): void {
    filters.narrow({ period, sender });
    sheet.close();
  }

  const problem = period && period.from > period.to ? t.endsBeforeStart : null;
  return (
    <Sheet
      {...sheet.props}
      title={t.title}
      footer={<Button label={t.apply} disabledReason={problem} onPress={apply} />}
    >
      <Section icon="calendar-outline" title={t.sent}>
        <Chips
          label={t.sent}
          options={DATE_CHOICES.map(value => ({ value, label: t[value] }))}
          value={choice}
          onChange={choose}
        />
        {period && choice === 'otherDates' && (
          <>
            <DayPicker
              label={t.firstDay}
              value={new Date(period.from)}
              earliest={EARLIEST_DAY}
              onChange={day => setPeriod(periodOf(day, period.to))}
            />
            <DayPicker
              label={t.lastDay}
              value={new Date(period.to)}
              earliest={EARLIEST_DAY}
              onChange={day => setPeriod(periodOf(period.from, day))}
            />
          </>
        )}
      </Section>
      <Section icon="person-outline" title={t.sender}>
        <SenderChoice teamId={filters.view.teamId} value={sender} onChange={setSender} />
      </Section>
    </Sheet>
  );
}
