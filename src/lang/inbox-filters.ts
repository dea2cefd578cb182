import type { Texts } from './texts';

export const FILTER_TEXTS = {
  title: { en: 'Filter envelopes', es: 'Filtrar sobres' },
  sent: { en: 'Date sent', es: 'Fecha de envío' },
  anyTime: { en: 'Any time', es: 'Cualquiera' },
  lastWeek: { en: 'Last 7 days', es: 'Últimos 7 días' },
  thisMonth: { en: 'This month', es: 'Este mes' },
  lastMonth: { en: 'Last month', es: 'Mes pasado' },
  lastQuarter: { en: 'Last quarter', es: 'Trimestre pasado' },
  otherDates: { en: 'Choose dates', es: 'Elegir fechas' },
  firstDay: { en: 'First day', es: 'Primer día' },
  lastDay: { en: 'Last day', es: 'Último día' },
  endsBeforeStart: {
    en: 'The last day comes before the first',
    es: 'El último día es anterior al primero',
  },
  sender: { en: 'Sender', es: 'Remitente' },
  anyone: { en: 'Anyone', es: 'Cualquier persona' },
  apply: { en: 'Show envelopes', es: 'Ver sobres' },
  bulkSend: { en: 'One bulk send', es: 'Un envío masivo' },
  clear: (filter: string) => ({ en: `Clear filter: ${filter}`, es: `Quitar filtro: ${filter}` }),
} satisfies Texts;
