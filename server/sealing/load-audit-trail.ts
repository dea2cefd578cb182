import type { AuditEvent } from '@evidence/package/manifest';
import type { Database } from '../platform/database/database';

/** It ends at completion, so that every document's is the same whenever it is sealed. */
export async function loadAuditTrail(
  database: Database,
  envelopeId: string,
): Promise<AuditEvent[]> {
  const events = await database
    .selectFrom('events')
    .selectAll()
    .where('envelopeId', '=', envelopeId)
    .orderBy('sequence')
    .execute();
  const end = events.findIndex(({ type }) => type === 'completed') + 1;
  return events
    .slice(0, end)
    .map(({ type, createdAt, actorName: name, actorEmail: email, ...row }) => {
      const { documentId, ...details } = JSON.parse(row.details) as AuditEvent['details'];
      return { type, at: createdAt, actor: name && email ? { name, email } : null, details };
    });
}
