import { systemClock } from '@core/clock';
import { loadTrust } from '@evidence/trust/trust-store';
import type { Database } from '@server/platform/database/database';
import { listSeals, withStoredSeals } from '@server/platform/seals/seal-table';
import type { DataSettings } from '@server/platform/settings/settings';
import { openStorage } from '@server/platform/storage/open-storage';
import { loadEnvelopes } from '@server/store/envelopes/stored-envelope';
import { auditEnvelope, type AuditTools } from './audit-envelope';
import { openInstall } from './open-install';

const PAGE_SIZE = 500;

export interface AuditedEnvelope {
  id: string;
  documents: number;
  signatures: number;
  problems: string[];
}

export async function* pagesOfEnvelopeIds(database: Database): AsyncGenerator<string[]> {
  const inOrder = database.selectFrom('envelopes').select('id').orderBy('id').limit(PAGE_SIZE);
  for (let last: string | undefined = ''; last !== undefined;) {
    const page: { id: string }[] = await inOrder.where('id', '>', last).execute();
    yield page.map(({ id }) => id);
    last = page.at(-1)?.id;
  }
}

async function auditById(tools: AuditTools, id: string): Promise<AuditedEnvelope> {
  const [envelope] = await loadEnvelopes(tools.database, [id]);
  return {
    id,
    documents: envelope?.documents.length ?? 0,
    signatures: envelope?.signatures.length ?? 0,
    problems: envelope ? await auditEnvelope(tools, envelope) : [],
  };
}

/** Goes through every envelope, and changes none. The servers may be running. */
export async function* audit(
  settings: DataSettings,
): AsyncGenerator<AuditedEnvelope & { total: number }> {
  const database = await openInstall(settings);
  try {
    const trust = withStoredSeals(await loadTrust(settings.trustFolder), await listSeals(database));
    const tools = { database, trust, storage: await openStorage(settings), clock: systemClock };
    const { total } = await database
      .selectFrom('envelopes')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    for await (const ids of pagesOfEnvelopeIds(database)) {
      for (const id of ids) {
        const first = await auditById(tools, id);
        // Someone may have signed between two of its reads: a real problem shows twice.
        yield { ...(first.problems.length > 0 ? await auditById(tools, id) : first), total };
      }
    }
  } finally {
    await database.destroy();
  }
}
