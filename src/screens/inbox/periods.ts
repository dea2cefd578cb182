/** Whole days in the device's zone. */
export interface Period {
  from: string;
  to: string;
}

export const PRESETS = ['lastWeek', 'thisMonth', 'lastMonth', 'lastQuarter'] as const;
export type Preset = (typeof PRESETS)[number];

export function periodOf(firstDay: Date | string, lastDay: Date | string): Period {
  return {
    from: new Date(new Date(firstDay).setHours(0, 0, 0, 0)).toISOString(),
    to: new Date(new Date(lastDay).setHours(23, 59, 59, 999)).toISOString(),
  };
}

export function presetPeriods(today: Date): Record<Preset, Period> {
  const [year, month] = [today.getFullYear(), today.getMonth()];
  // Day 0 is the last of the month before.
  const months = (first: number, count: number): Period =>
    periodOf(new Date(year, first, 1), new Date(year, first + count, 0));
  return {
    lastWeek: periodOf(new Date(year, month, today.getDate() - 6), today),
    thisMonth: months(month, 1),
    lastMonth: months(month - 1, 1),
    lastQuarter: months(month - (month % 3) - 3, 3),
  };
}

export function presetOf({ from, to }: Period): Preset | undefined {
  const periods = presetPeriods(new Date());
  return PRESETS.find(name => periods[name].from === from && periods[name].to === to);
}
