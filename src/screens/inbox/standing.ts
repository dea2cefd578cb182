import type { Locale } from '@core/locale';
import type { Caller } from '@core/rules/state';
import { actingOrder, participantsInTurn } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { STANDING_TEXTS } from '@/lang/inbox-row';
import { SENDER_TEXTS } from '@/lang/sender';
import { textsIn, type InOneLanguage } from '@/lang/texts';

/** A row's line about the other side, and what the envelope waits for. */
export interface Standing {
  who: string;
  state?: string;
  /** The rest of the other side, where `who` is only whoever holds it up. */
  others?: string;
  /** It will not move until the sender does something. */
  isStuck?: boolean;
}

type Words = InOneLanguage<typeof STANDING_TEXTS>;

const DAY_MS = 24 * 60 * 60 * 1000;

function calendarDaysSince(time: string, now: Date): number {
  const startOf = (moment: Date | string): number => new Date(moment).setHours(0, 0, 0, 0);
  return Math.max(0, Math.round((startOf(now) - startOf(time)) / DAY_MS));
}

/** Two are named in full, since a template's first signatory is often the same in every envelope. */
function namesOf(people: Participant[], t: Words): string {
  const [first, second, ...rest] = people.map(({ name }) => name);
  if (!first) return t.nobodyElse;
  if (!second) return first;
  return rest.length > 0 ? t.andMore(`${first}, ${second}`, rest.length) : `${first}, ${second}`;
}

/** Those who sign, or failing that anyone else who takes part: the sender last of all. */
export function otherSideOf({ participants, ownerEmail }: Envelope, me: Caller): Participant[] {
  const others = participants.filter(({ email }) => email !== me.email);
  const invited = others.filter(({ email }) => email !== ownerEmail);
  const signatories = invited.filter(({ role }) => role === 'signatory');
  return [signatories, invited].find(people => people.length > 0) ?? others;
}

function obstacleIn(envelope: Envelope, me: Caller, t: Words): Standing | undefined {
  const yetToAct = actingOrder(envelope.participants).filter(
    ({ status, userId }) => status !== 'done' && userId !== me.id,
  );
  for (const { name: who, warnings, mailUndelivered, viewedAt } of yetToAct) {
    if (warnings.includes('account_closed')) return { who, state: t.accountClosed, isStuck: true };
    // Someone who was given their link by hand needs no mail.
    if (mailUndelivered && !viewedAt) return { who, state: t.undelivered, isStuck: true };
  }
  return undefined;
}

function openingOf(people: Participant[], t: Words, now: Date): string {
  const views = people.flatMap(({ viewedAt }) => viewedAt ?? []).sort();
  const latest = views.at(-1);
  if (!latest) return t.notOpened;
  if (views.length < people.length) return t.notOpenedBy(people.length - views.length);
  return t.viewed(calendarDaysSince(latest, now));
}

export function standingOf(envelope: Envelope, me: Caller, locale: Locale): Standing {
  const t = textsIn(locale, STANDING_TEXTS);
  const awaited = envelope.myAction ? [] : participantsInTurn(envelope);
  if (!envelope.myPermissions.includes('track')) {
    const who = t.from(SENDER_TEXTS.sender(envelope)[locale]);
    return awaited.length > 0 ? { who, state: t.waitingFor(namesOf(awaited, t)) } : { who };
  }

  if (envelope.participants.length === 0) return { who: t.nobodyYet };
  const obstacle = envelope.status === 'in_progress' && obstacleIn(envelope, me, t);
  if (obstacle) return obstacle;
  if (awaited.length > 0) {
    const holdUp = { who: namesOf(awaited, t), state: openingOf(awaited, t, new Date()) };
    const others = otherSideOf(envelope, me).filter(person => !awaited.includes(person));
    return others.length > 0 ? { ...holdUp, others: t.with(namesOf(others, t)) } : holdUp;
  }
  const rejecter = envelope.participants.find(({ status }) => status === 'rejected');
  if (rejecter) return { who: rejecter.name, state: t.rejected };
  const who = namesOf(otherSideOf(envelope, me), t);
  return envelope.voidCause === 'deadline' ? { who, state: t.expired } : { who };
}
