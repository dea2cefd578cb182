import type { Translated } from '@core/locale';
import { EVENT_NAMES } from '@core/messages/events';
import { METHOD_NAMES } from '@core/messages/terms';
import { Time } from '@core/schemas/fields';
import * as v from 'valibot';
import type { AuditEvent } from '../package/manifest';
import { line, lines, row, space, type Block } from './blocks';
import { bilingual, heading } from './cards';
import { formatTime } from './formats';
import { COLOR, COLUMN_WIDTH, TEXT } from './style';
import { inBoth, WORDS } from './words';

const KNOWN_EVENTS = new Map(Object.entries(EVENT_NAMES));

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
  const name = KNOWN_EVENTS.get(type);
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
