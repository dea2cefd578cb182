import type { Envelope } from '@core/schemas/envelope';
import type { Template, TemplateEntry } from '@core/schemas/template';
import { hasCode } from '@/api/unreachable-error';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { ExplainedError } from '@/lang/explained-error';
import { USE_TEMPLATE_TEXTS } from '@/lang/use-template';
import { store } from '@/store/store';
import { entryKept, entryDropped } from '@/store/template-entries';

/** Sends the template as it was seen. However often it is tried, one form makes one envelope. */
export async function sendEntry(
  { id: templateId, revision }: Template,
  entry: TemplateEntry,
  teamId: string | null,
): Promise<Envelope> {
  const writeKey = store.getState().templateEntries[templateId]?.writeKey ?? newWriteKey();
  store.dispatch(entryKept({ templateId, ...entry, writeKey }));
  try {
    const body = { ...entry, teamId, revision, send: true };
    const envelope = await writeWithKey(writeKey, 'createFromTemplate', { id: templateId, body });
    store.dispatch(entryDropped({ templateId }));
    return envelope;
  } catch (error) {
    if (!hasCode(error, 'idempotency_conflict')) throw error;
    // A try whose reply was lost did go out, and the form has been changed since.
    store.dispatch(entryKept({ templateId, writeKey: newWriteKey() }));
    throw new ExplainedError(USE_TEMPLATE_TEXTS.sentBefore);
  }
}
