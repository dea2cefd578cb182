import type { Texts } from './texts';

export const SCHEDULE_TEXTS = {
  title: { en: 'Deadline and reminders', es: 'Fecha límite y recordatorios' },
  deadline: { en: 'Deadline', es: 'Fecha límite' },
  deadlineHint: {
    en: 'If it is unfinished by then, it is voided',
    es: 'Si no se completa a tiempo, se anula',
  },
  lastDay: { en: 'Last day to sign', es: 'Último día para firmar' },
  noDeadline: { en: 'No deadline', es: 'Sin fecha límite' },
  due: (time: string) => ({ en: `Due ${time}`, es: `Vence el ${time}` }),
  reminders: { en: 'Automatic reminders', es: 'Recordatorios automáticos' },
  never: { en: 'Never', es: 'Nunca' },
  every: (days: number) =>
    days === 1
      ? { en: 'Every day', es: 'Cada día' }
      : { en: `Every ${days} days`, es: `Cada ${days} días` },
  noReminders: { en: 'No reminders', es: 'Sin recordatorios' },
  remindsEvery: (days: number) =>
    days === 1
      ? { en: 'Daily reminder', es: 'Recordatorio diario' }
      : { en: `Reminder every ${days} days`, es: `Recordatorio cada ${days} días` },
} satisfies Texts;
