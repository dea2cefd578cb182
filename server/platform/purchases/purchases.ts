import type { Clock } from '@core/clock';
import type { Ledger } from '@evidence/proofs/ledger';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Database } from '../database/database';
import type { Log } from '../log';
import { createClaims } from './claims';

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

/** Rows that the database refuses stay in memory, and every later save tries them again. */
function createSaver(database: Database): (rows: PurchaseRow[]) => Promise<void> {
  const unsaved = new Map<string, PurchaseRow>();
  const oneAtATime = pLimit(1);

  async function saveUnsaved(): Promise<void> {
    if (unsaved.size === 0) return;
    // Answers that arrive together share one commit.
    await nextTurn();
    const saving = new Map(unsaved);
    await database
      .insertInto('purchases')
      .values([...saving.values()])
      .onConflict(conflict =>
        conflict.columns(['subjectId', 'name']).doUpdateSet(row => ({
          content: row.ref('excluded.content'),
          boughtAt: row.ref('excluded.boughtAt'),
        })),
      )
      .execute();
    for (const key of saving.keys()) unsaved.delete(key);
  }

  return rows => {
    for (const row of rows) unsaved.set(`${row.subjectId} ${row.name}`, row);
    return oneAtATime(saveUnsaved);
  };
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
    const rows = await database
      .selectFrom('purchases')
      .selectAll()
      .where('subjectId', '=', subjectId)
      .execute();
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
      await Promise.allSettled(orders);
    }
  }

  return {
    claim: (subjectId, attempt) => claim(subjectId, () => withLedger(subjectId, attempt)),
    async forget(transaction, subjectId) {
      await transaction.deleteFrom('purchases').where('subjectId', '=', subjectId).execute();
    },
  };
}
