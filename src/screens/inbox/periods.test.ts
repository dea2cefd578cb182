import { expect, it, vi } from 'vitest';
import { presetPeriods } from './periods';

it('takes whole local days, across the turn of a year', () => {
  vi.stubEnv('TZ', 'America/Mexico_City');
  expect(presetPeriods(new Date('2027-01-04T05:00:00Z'))).toEqual({
    lastWeek: { from: '2026-12-28T06:00:00.000Z', to: '2027-01-04T05:59:59.999Z' },
    thisMonth: { from: '2027-01-01T06:00:00.000Z', to: '2027-02-01T05:59:59.999Z' },
    lastMonth: { from: '2026-12-01T06:00:00.000Z', to: '2027-01-01T05:59:59.999Z' },
    lastQuarter: { from: '2026-10-01T06:00:00.000Z', to: '2027-01-01T05:59:59.999Z' },
  });
});
