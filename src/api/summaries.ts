import { queryOptions, replaceEqualDeep, skipToken, useQuery } from '@tanstack/react-query';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { NO_SUMMARIES, type HeldSummaries, type Moment } from './inbox-list';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** Stands for the To act count among the ids of envelopes. Every answer gives it. */
export const TO_ACT_COUNT = 'to-act-count';

let lastMoment: Moment = 0;

export function nextMoment(): Moment {
  return ++lastMoment;
}

/** When news of each last came, and when the latest answer about it was asked for. */
const heardAt = new Map<string, Moment>();
const trueAsOf = new Map<string, Moment>();

export function heldSummaries(): HeldSummaries {
  return queryClient.getQueryData(queryKeys.summaries) ?? NO_SUMMARIES;
}

const heldQuery = queryOptions<HeldSummaries>({
  queryKey: queryKeys.summaries,
  queryFn: skipToken,
});

export function useHeldSummaries(): HeldSummaries {
  return useQuery(heldQuery).data ?? NO_SUMMARIES;
}

/** Renders again only when this one changes. */
export function useHeldSummary(id: string): EnvelopeSummary | undefined {
  return useQuery({ ...heldQuery, select: ({ byId }) => byId[id] }).data;
}

export function editSummaries(changes: Partial<HeldSummaries>): void {
  queryClient.setQueryData(queryKeys.summaries, { ...heldSummaries(), ...changes });
}

export function doubt(ids: string[], revision?: number): void {
  if (ids.length === 0) return;
  const doubts = { ...heldSummaries().doubts };
  const since = nextMoment();
  for (const id of ids) {
    const earlier = id in doubts ? doubts[id]?.revision : 0;
    const isKnown = revision !== undefined && earlier !== undefined;
    doubts[id] = isKnown ? { since, revision: Math.max(revision, earlier) } : { since };
  }
  editSummaries({ doubts });
}

/** The doubts that no answer has removed in passing. */
export function openDoubts(): string[] {
  const { byId, doubts } = heldSummaries();
  return Object.entries(doubts)
    .filter(([id, { since }]) => (trueAsOf.get(id) ?? 0) <= since)
    .filter(([id, { revision }]) => revision === undefined || byId[id]?.revision !== revision)
    .map(([id]) => id);
}

export function wasHeardOfSince(id: string, moment: Moment): boolean {
  return (heardAt.get(id) ?? 0) > moment;
}

function without(ids: string[], byId: HeldSummaries['byId']): HeldSummaries['byId'] {
  const gone = new Set(ids.filter(id => byId[id]));
  if (gone.size === 0) return byId;
  return Object.fromEntries(Object.entries(byId).filter(([id]) => !gone.has(id)));
}

/** No answer that is on its way can bring these back unchecked. */
export function dropSummaries(ids: string[]): void {
  for (const id of ids) heardAt.set(id, nextMoment());
  editSummaries({ byId: without(ids, heldSummaries().byId) });
}

/** Forgets all about the others. One that changes later is read as any new envelope is. */
export function keepOnly(summaries: EnvelopeSummary[]): void {
  const byId = Object.fromEntries(summaries.map(summary => [summary.id, summary]));
  for (const id of Object.keys(heldSummaries().byId).filter(id => !byId[id])) {
    heardAt.delete(id);
    trueAsOf.delete(id);
  }
  editSummaries({ byId });
}

export interface Answer {
  items: EnvelopeSummary[];
  toActCount: number;
}

/**
 * Of two answers that crossed, either may be the older. Where they differ, the one that is held
 * stays until the server has been asked again. An asked id that has no item is gone.
 */
export function takeAnswer(answer: Answer, askedAt: Moment, askedIds: string[] = []): void {
  const held = heldSummaries();
  const disputed: string[] = [];

  function believed<Value>(id: string, had: Value, told: Value): Value {
    const shared = replaceEqualDeep(had, told);
    if (shared !== had && wasHeardOfSince(id, askedAt)) {
      disputed.push(id);
      return had;
    }
    heardAt.set(id, nextMoment());
    trueAsOf.set(id, Math.max(askedAt, trueAsOf.get(id) ?? 0));
    return shared;
  }

  const byId = { ...held.byId };
  const gone: string[] = [];
  const items = new Map(answer.items.map(summary => [summary.id, summary]));
  for (const id of new Set([...askedIds, ...items.keys()])) {
    const summary = believed(id, byId[id], items.get(id));
    if (summary) byId[id] = summary;
    else gone.push(id);
  }
  const toActCount = believed(TO_ACT_COUNT, held.toActCount, answer.toActCount);
  editSummaries({ byId: without(gone, byId), toActCount });
  doubt(disputed);
}
