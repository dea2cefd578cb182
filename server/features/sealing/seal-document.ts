import { actingOrder } from '@core/rules/turn';
import type { ManifestEnvelope } from '@evidence/package/manifest';
import { randomBytes } from 'node:crypto';
import { lockEnvelope, type Change } from '@server/store/envelopes/access';
import {
  addressesOf,
  findById,
  loadEnvelope,
  type StoredEnvelope,
} from '@server/store/envelopes/stored-envelope';
import { recordEvents } from '../feed/record-events';
import { queueMail } from '../mail/send-envelope-mail';
import type { Job } from '@server/platform/jobs/job';
import type { DocumentRow } from '@server/schema/tables';
import { loadAuditTrail } from './load-audit-trail';
import { loadProofs } from '@server/store/envelopes/load-proofs';

function factsOf(envelope: StoredEnvelope): ManifestEnvelope {
  const { id, title, ordering, sentAt, completedAt, documents, participants } = envelope;
  if (!sentAt || !completedAt) throw new Error(`Envelope ${id} is not complete`);
  return {
    id,
    title,
    ordering,
    sentAt,
    completedAt,
    documents,
    creator: { name: envelope.ownerName, email: envelope.ownerEmail },
    participants: [...new Set([...actingOrder(participants), ...participants])],
  };
}

async function attachSealedFiles(
  change: Change,
  documentId: string,
  files: Partial<DocumentRow>,
): Promise<void> {
  const unsealed = change.envelope.documents.filter(({ signedStorageKey }) => !signedStorageKey);
  // Another attempt got there first. No row names this one's files, so they will be discarded.
  if (!unsealed.some(({ id }) => id === documentId)) return;
  await change.transaction
    .updateTable('documents')
    .set(files)
    .where('id', '=', documentId)
    .execute();
  if (unsealed.length > 1) return;
  await queueMail(change, 'completed', addressesOf(change.envelope));
  await recordEvents(change, [{ type: 'sealed', quiet: true }]);
}

/** It has no last attempt: a completed envelope is tried until it is sealed. */
export const sealDocument: Job<{ envelopeId: string; documentId: string }> = {
  kind: 'seal-document',
  concurrency: ({ settings }) => settings.pdfWorkers,
  async run(services, { envelopeId, documentId }) {
    const envelope = await loadEnvelope(services.database, envelopeId);
    const document = findById(envelope.documents, documentId);
    if (document.signedStorageKey) return;

    const verificationToken = randomBytes(16).toString('hex');
    const { signed, evidence, testEvidence } = await services.pdfWork.seal(
      { key: document.storageKey, sha256: document.sha256 },
      {
        ...(await loadProofs(services, documentId)),
        document,
        envelope: factsOf(envelope),
        auditTrail: await loadAuditTrail(services.database, envelope),
        verificationUrl: `${services.settings.publicUrl}/verify/${verificationToken}`,
      },
    );
    await lockEnvelope({ services }, envelopeId, change =>
      attachSealedFiles(change, documentId, {
        signedStorageKey: signed.key,
        signedSha256: signed.sha256,
        evidenceStorageKey: evidence.key,
        evidenceSha256: evidence.sha256,
        verificationToken,
        testEvidence: Number(testEvidence),
      }),
    );
  },
};
