import type { ChosenSummaries, SummaryPage } from '@core/schemas/summary';
import { ExplainedError } from '@/lang/explained-error';
import { INBOX_TEXTS } from '@/lang/inbox';
import { api } from './client';
import type { InboxView } from './inbox-view';
import { hasCode } from './unreachable-error';

/** A phone's app may be newer than its server, and only a server without this call refuses it so. */
export async function getSummaries(ids: string[], q?: string): Promise<ChosenSummaries> {
  try {
    return await api('getSummaries', { query: { ids: ids.join() || undefined, q } });
  } catch (error) {
    throw hasCode(error, 'not_found') ? new ExplainedError(INBOX_TEXTS.serverTooOld) : error;
  }
}

export async function listSummaries(view: InboxView, cursor?: string): Promise<SummaryPage> {
  try {
    return await api('listSummaries', { query: { ...view, cursor } });
  } catch (error) {
    // Tells a team that the account has left from a server that is too old.
    if (hasCode(error, 'not_found')) await getSummaries([]);
    throw error;
  }
}
