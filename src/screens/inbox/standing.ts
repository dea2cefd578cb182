import type { Locale } from '@core/locale';
import type { EnvelopeSummary, People } from '@core/schemas/summary';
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

function namesOf({ names, count }: People, t: Words): string {
  if (count === 0) return t.nobodyElse;
  const named = names.join(', ');
  return count > names.length ? t.andMore(named, count - names.length) : named;
}

function openingOf(awaited: EnvelopeSummary['awaited'], t: Words, now: Date): string {
  if (!awaited.lastViewedAt) return t.notOpened;
  if (awaited.notViewedCount > 0) return t.notOpenedBy(awaited.notViewedCount);
  return t.viewed(calendarDaysSince(awaited.lastViewedAt, now));
}

export function standingOf(envelope: EnvelopeSummary, locale: Locale): Standing {
  const t = textsIn(locale, STANDING_TEXTS);
  const { awaited, notAwaited, obstacle } = envelope;
  if (!envelope.isTracked) {
    const who = t.from(SENDER_TEXTS.sender(envelope)[locale]);
    return awaited.count > 0 ? { who, state: t.waitingFor(namesOf(awaited, t)) } : { who };
  }

  if (envelope.participantCount === 0) return { who: t.nobodyYet };
  if (obstacle?.cause === 'rejected') return { who: obstacle.name, state: t.rejected };
  if (obstacle) {
    const state = obstacle.cause === 'account_closed' ? t.accountClosed : t.undelivered;
    return { who: obstacle.name, state, isStuck: true };
  }
  if (awaited.count > 0) {
    const holdUp = { who: namesOf(awaited, t), state: openingOf(awaited, t, new Date()) };
    return notAwaited.count > 0 ? { ...holdUp, others: t.with(namesOf(notAwaited, t)) } : holdUp;
  }
  const who = namesOf(envelope.otherSide, t);
  return envelope.voidCause === 'deadline' ? { who, state: t.expired } : { who };
}
