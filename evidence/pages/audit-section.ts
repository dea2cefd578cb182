import type { Translated } from '@core/locale';
import { METHOD_NAMES } from '@core/messages/terms';
import type { EventType } from '@core/schemas/event';
import { Time } from '@core/schemas/fields';
import * as v from 'valibot';
import type { AuditEvent } from '../package/manifest';
import { line, lines, row, space, type Block } from './blocks';
import { bilingual, heading } from './cards';
import { formatTime } from './formats';
import { COLOR, COLUMN_WIDTH, TEXT } from './style';
import { inBoth, WORDS } from './words';

const EVENT_NAMES = new Map<string, Translated>(
  Object.entries({
    sent: { es: 'Sobre enviado', en: 'Sent' },
    viewed: { es: 'Sobre abierto', en: 'Viewed' },
    commented: { es: 'Comentario', en: 'Commented' },
    approved: { es: 'Aprobación', en: 'Approved' },
    signed: { es: 'Firma', en: 'Signed' },
    completed: { es: 'Sobre completado', en: 'Completed' },
    voided: { es: 'Sobre anulado', en: 'Voided' },
    rejected: { es: 'Rechazo', en: 'Rejected' },
    sealed: { es: 'Documentos sellados', en: 'Sealed' },
    corrected: { es: 'Participante corregido', en: 'Participant corrected' },
    observer_removed: { es: 'Observador retirado', en: 'Observer removed' },
    reminded: { es: 'Recordatorio', en: 'Reminder' },
    rescheduled: { es: 'Plazos modificados', en: 'Schedule changed' },
    mail_undelivered: { es: 'Correo no entregado', en: 'Mail not delivered' },
    duplicated: { es: 'Sobre usado de nuevo', en: 'Used again' },
    account_closed: { es: 'Cuenta dada de baja', en: 'Account closed' },
  } satisfies Record<EventType, Translated>),
);

const DETAIL_NAMES = new Map<string, Translated>(
  Object.entries({
    subject: { es: 'Participante', en: 'Participant' },
    reason: { es: 'Motivo', en: 'Reason' },
    document: WORDS.document,
    page: { es: 'Página', en: 'Page' },
    email: WORDS.email,
    name: { es: 'Nombre', en: 'Name' },
    expectedTaxId: WORDS.taxId,
    method: { es: 'Método de firma', en: 'Signing method' },
    representedTaxId: { es: 'RFC de la empresa', en: 'Company’s tax ID' },
    representedName: { es: 'Empresa', en: 'Company' },
    deadlineAt: { es: 'Fecha límite', en: 'Deadline' },
    reminderEveryDays: { es: 'Días entre recordatorios', en: 'Days between reminders' },
  }),
);

const TIME_WIDTH = 140;
const EVENT_WIDTH = COLUMN_WIDTH - TIME_WIDTH;
/** An event stays on one page up to this many lines; a longer one runs on. */
const LINES_KEPT_TOGETHER = 6;
/** Over a hundred pages. Every comment that an envelope admits would not fit in a worker's memory. */
const MAX_BLOCKS = 10_000;
const ALWAYS_PRINTED = new Set(['approved', 'signed', 'completed']);

const RULE: Block = {
  height: 4,
  keepWithNext: true,
  draw: (canvas, x, y) => canvas.rule({ x, y, width: COLUMN_WIDTH, height: 0.5 }, COLOR.hairline),
};

function describeValue(key: string, value: string): string {
  if (key !== 'method') return v.is(Time, value) ? formatTime(value) : value;
  return value
    .replace('efirma', METHOD_NAMES.efirma.es)
    .replace('autograph', inBoth(METHOD_NAMES.autograph));
}

function describeDetail([key, value]: [string, string]): string {
  const name = DETAIL_NAMES.get(key);
  return `${name ? inBoth(name) : key}: ${describeValue(key, value)}`;
}

function eventLines({ type, at, actor, details }: AuditEvent): Block[] {
  const name = EVENT_NAMES.get(type);
  const who = actor ? [actor.name, actor.email].filter(Boolean).join(' · ') : inBoth(WORDS.system);
  const notes = [who, ...Object.entries(details).map(describeDetail)];
  const all = [
    ...(name ? [bilingual(name, TEXT.strong)] : lines(type, TEXT.strong, EVENT_WIDTH)),
    ...notes.flatMap(note => lines(note, TEXT.note, EVENT_WIDTH)),
  ];
  return all.map((text, index) => ({
    ...row([0, index === 0 ? line(formatTime(at), TEXT.body) : space(0)], [TIME_WIDTH, text]),
    keepWithNext: index + 1 < Math.min(all.length, LINES_KEPT_TOGETHER),
  }));
}

export function auditSection(events: readonly AuditEvent[]): Block[] {
  const blocks = [heading(WORDS.auditTrail)];
  let leftOut = 0;
  for (const event of events) {
    if (blocks.length > MAX_BLOCKS && !ALWAYS_PRINTED.has(event.type)) leftOut++;
    else blocks.push(RULE, ...eventLines(event), space(4));
  }
  const notice = `${inBoth(WORDS.eventsLeftOut)}: ${leftOut}`;
  return leftOut > 0 ? [...blocks, RULE, ...lines(notice, TEXT.strong, COLUMN_WIDTH)] : blocks;
}
