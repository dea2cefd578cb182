import { formatNumber, plural, type Texts } from './texts';

export const USAGE_TEXTS = {
  title: { en: 'Usage', es: 'Consumo' },
  own: { en: 'Your own envelopes', es: 'Tus sobres personales' },
  earlier: { en: 'Earlier month', es: 'Mes anterior' },
  later: { en: 'Later month', es: 'Mes siguiente' },
  records: { en: 'NOM-151 records', es: 'Constancias NOM-151' },
  timestamps: { en: 'Time stamps', es: 'Sellos de tiempo' },
  envelopes: { en: 'Envelopes sent', es: 'Sobres enviados' },
  chart: { en: 'NOM-151 records by month', es: 'Constancias NOM-151 por mes' },
  recordCount: (count: number) => ({
    en: plural(count, 'record', 'records'),
    es: plural(count, 'constancia', 'constancias'),
  }),
  timestampCount: (count: number) => ({
    en: plural(count, 'time stamp', 'time stamps'),
    es: plural(count, 'sello de tiempo', 'sellos de tiempo'),
  }),
  envelopeCount: (count: number) => ({
    en: plural(count, 'envelope', 'envelopes'),
    es: plural(count, 'sobre', 'sobres'),
  }),
  bySender: { en: 'By sender', es: 'Por remitente' },
  nothing: { en: 'Nothing was sent or signed this month', es: 'Sin envíos ni firmas en este mes' },

  pending: { en: 'Records to come', es: 'Constancias por usar' },
  pendingHint: { en: 'For envelopes under way', es: 'De los sobres en curso' },
  budget: { en: 'Monthly budget', es: 'Presupuesto mensual' },
  noBudget: { en: 'No limit', es: 'Sin límite' },
  left: (left: number, limit: number) => ({
    en: `${formatNumber(left)} of ${plural(limit, 'record', 'records')} left this month`,
    es: `Este mes ${left === 1 ? 'queda' : 'quedan'} ${formatNumber(left)} de ${plural(limit, 'constancia', 'constancias')}`,
  }),
  budgetField: { en: 'NOM-151 records a month', es: 'Constancias NOM-151 al mes' },
  budgetHint: {
    en: 'It is checked at sending, and never stops a signer. Leave it empty for no limit.',
    es: 'Se revisa al enviar y nunca detiene a quien firma. Déjalo vacío para no tener límite.',
  },
  notACount: {
    en: 'Enter a whole number, such as 1,500',
    es: 'Escribe un número entero, como 1,500',
  },
  footnote: {
    en: 'Months follow Mexico City time. A signature counts in the month that it was made.',
    es: 'Los meses siguen la hora de la Ciudad de México. Cada firma cuenta en el mes en que se hizo.',
  },
} satisfies Texts;
