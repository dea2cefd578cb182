import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import { mayHaveBeenCharged } from '@evidence/authorities/authorities';
import type { Ledger } from '@evidence/proofs/ledger';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { compiledOnce } from '../database/compiled-once';
import type { Database } from '../database/database';
import type { Log } from '../log';
import { HOUR_MS, MINUTE_MS } from '../time';
import { createClaims } from './claims';

const LOSS = 'loss';
const LOSSES_WITHOUT_WAIT = 3;
const MAX_WAIT_MS = 4 * HOUR_MS;

interface PurchaseRow {
  subjectId: string;
  name: string;
  content: Uint8Array;
  boughtAt: string;
}

declare module '../database/platform-tables' {
  interface Tables {
    purchases: PurchaseRow;
  }
}

/** Lets work that pays an authority be repeated, at once or after a failure, and pay once. */
export interface Purchases {
  /** Runs one attempt at a time for each subject, with what the earlier ones bought. */
  claim<Result>(subjectId: string, attempt: (ledger: Ledger) => Promise<Result>): Promise<Result>;
  /** For the transaction that stores the subject's evidence for good. */
  forget(transaction: Database, subjectId: string): Promise<void>;
}

const upsertPurchases = compiledOnce((database, rows: PurchaseRow[]) =>
  database
    .insertInto('purchases')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['subjectId', 'name']).doUpdateSet(row => ({
        content: row.ref('excluded.content'),
        boughtAt: row.ref('excluded.boughtAt'),
      })),
    ),
);
const selectPurchases = compiledOnce((database, subjectId: string) =>
  database.selectFrom('purchases').selectAll().where('subjectId', '=', subjectId),
);
const deletePurchases = compiledOnce((database, subjectId: string) =>
  database.deleteFrom('purchases').where('subjectId', '=', subjectId),
);

/** Rows that the database refuses stay in memory, and every later save tries them again. */
function createSaver(database: Database): (rows: PurchaseRow[]) => Promise<void> {
  const unsaved = new Map<string, PurchaseRow>();
  const oneAtATime = pLimit(1);

  async function saveUnsaved(): Promise<void> {
    if (unsaved.size === 0) return;
    // Answers that arrive together share one commit.
    await nextTurn();
    const saving = new Map(unsaved);
    await upsertPurchases(database, [...saving.values()]);
    for (const key of saving.keys()) unsaved.delete(key);
  }

  return rows => {
    for (const row of rows) unsaved.set(`${row.subjectId} ${row.name}`, row);
    return oneAtATime(saveUnsaved);
  };
}

/** An answer that comes late or wrong may be charged for, so each such attempt doubles the wait. */
function refuseWhileWaiting(lossTimes: number[], now: Date): void {
  if (lossTimes.length < LOSSES_WITHOUT_WAIT) return;
  const pauseMs = Math.min(MINUTE_MS * 2 ** (lossTimes.length - LOSSES_WITHOUT_WAIT), MAX_WAIT_MS);
  const retryAfterSeconds = Math.ceil((Math.max(...lossTimes) + pauseMs - now.getTime()) / 1000);
  if (retryAfterSeconds > 0) throw new LacreError('rate_limited', { retryAfterSeconds });
}

export function createPurchases(database: Database, clock: Clock, log: Log): Purchases {
  const claim = createClaims(database, log);
  const save = createSaver(database);

  async function withLedger<Result>(
    subjectId: string,
    attempt: (ledger: Ledger) => Promise<Result>,
  ): Promise<Result> {
    // Nothing more is bought while something that was bought cannot be stored.
    await save([]);
    const rows = await selectPurchases(database, subjectId);
    const losses = rows.filter(({ name }) => name.startsWith(`${LOSS} `));
    refuseWhileWaiting(
      losses.map(({ boughtAt }) => Date.parse(boughtAt)),
      clock(),
    );
    const notes: Pick<PurchaseRow, 'name' | 'content'>[] = [];
    const orders: Promise<unknown>[] = [];

    try {
      return await attempt({
        entries: new Map(rows.map(row => [row.name, row])),
        note: (name, content) => void notes.push({ name, content }),
        keep(name, order, contentOf) {
          const kept = order.then(async bought => {
            const boughtAt = clock().toISOString();
            const entries = [...notes.splice(0), { name, content: contentOf(bought) }];
            await save(entries.map(entry => ({ ...entry, subjectId, boughtAt })));
            return bought;
          });
          orders.push(kept);
          return kept;
        },
      });
    } finally {
      // When one order fails, the others are still on their way, and will be charged for.
      const outcomes = await Promise.allSettled(orders);
      if (outcomes.some(each => each.status === 'rejected' && mayHaveBeenCharged(each.reason))) {
        const name = `${LOSS} ${randomUUID()}`;
        await save([
          { subjectId, name, content: Buffer.alloc(0), boughtAt: clock().toISOString() },
        ]);
      }
    }
  }

  return {
    claim: (subjectId, attempt) => claim(subjectId, () => withLedger(subjectId, attempt)),
    async forget(transaction, subjectId) {
      await deletePurchases(transaction, subjectId);
    },
  };
}
