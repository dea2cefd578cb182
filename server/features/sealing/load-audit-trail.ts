import type { AuditEvent } from '@evidence/package/manifest';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { Database } from '@server/platform/database/database';

/** Evidence names a signatory as their certificate does, never as anyone typed. */
function certifiedName({ participants, signatures }: StoredEnvelope, email: string): string | null {
  const participant = participants.find(each => each.email === email);
  return signatures.find(each => each.participantId === participant?.id)?.certHolderName ?? null;
}

/** It ends at completion, so that every document's is the same whenever it is sealed. */
export async function loadAuditTrail(
  database: Database,
  envelope: StoredEnvelope,
): Promise<AuditEvent[]> {
  const events = await database
    .selectFrom('events')
    .selectAll()
    .where('envelopeId', '=', envelope.id)
    .orderBy('sequence')
    .execute();
  const end = events.findIndex(({ type }) => type === 'completed') + 1;
  return events.slice(0, end).map(({ type, createdAt, actorName, actorEmail: email, ...row }) => {
    const { documentId, ...details } = JSON.parse(row.details) as AuditEvent['details'];
    const actor =
      actorName && email ? { name: certifiedName(envelope, email) ?? actorName, email } : null;
    return { type, at: createdAt, actor, details };
  });
}
