import { actingOrder } from '@core/rules/turn';
import type { ManifestEnvelope } from '@evidence/package/manifest';
import type { Ledger } from '@evidence/proofs/ledger';
import { changeEnvelopeAsService, type Operation } from '@server/consequences/change-envelope';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import type { DocumentRow } from '@server/schema/envelope-rows';
import { writeRecipe } from '@server/store/envelopes/evidence-recipe';
import { loadProofs } from '@server/store/envelopes/load-proofs';
import { saveDocument, saveEnvelope } from '@server/store/envelopes/save-envelope';
import {
  findById,
  loadEnvelope,
  type StoredEnvelope,
} from '@server/store/envelopes/stored-envelope';
import { findLogo } from '@server/store/teams/logos';
import { randomBytes } from 'node:crypto';
import { loadAuditTrail } from './load-audit-trail';

const TOKEN_ENTRY = 'verification token';

function factsOf(envelope: StoredEnvelope): ManifestEnvelope {
  const { id, title, ordering, sentAt, completedAt, documents, participants, marks } = envelope;
  if (!sentAt || !completedAt) throw new Error(`Envelope ${id} is not complete`);
  return {
    id,
    title,
    ordering,
    sentAt,
    completedAt,
    documents,
    marks,
    creator: { name: envelope.ownerName, email: envelope.ownerEmail },
    teamName: envelope.teamName ?? undefined,
    participants: [...new Set([...actingOrder(participants), ...participants])],
  };
}

function attachSealedFiles(
  { purchases }: Services,
  documentId: string,
  files: Partial<DocumentRow>,
): Operation {
  return async ({ transaction, envelope }) => {
    await purchases.forget(transaction, documentId);
    const unsealed = envelope.documents.filter(({ signedStorageKey }) => !signedStorageKey);
    // Another attempt got there first. No row names this one's files, so they will be discarded.
    if (!unsealed.some(({ id }) => id === documentId)) return [];
    await saveDocument(transaction, documentId, files);
    return [{ type: unsealed.length === 1 ? 'sealed' : 'edited' }];
  };
}

const noteHeldUp: Operation = async ({ transaction, envelope, now }) => {
  if (envelope.sealingFailedAt) return [];
  await saveEnvelope(transaction, envelope.id, { sealingFailedAt: now });
  return [{ type: 'edited' }];
};

/** It is printed in the PDF, so a seal that was paid for holds only with the same one. */
function verificationTokenIn(ledger: Ledger): string {
  const token = ledger.entries.get(TOKEN_ENTRY)?.content ?? randomBytes(16);
  ledger.note(TOKEN_ENTRY, token);
  return Buffer.from(token).toString('hex');
}

async function seal(
  services: Services,
  envelopeId: string,
  documentId: string,
  ledger: Ledger,
): Promise<void> {
  const envelope = await loadEnvelope(services.database, envelopeId);
  const document = findById(envelope.documents, documentId);
  if (document.signedStorageKey) return;

  const verificationToken = verificationTokenIn(ledger);
  const sealed = await services.sealer.seal(
    document.storageKey,
    {
      ...(await loadProofs(services, documentId)),
      document,
      envelope: factsOf(envelope),
      teamLogo: await findLogo(services.database, envelope.logoId),
      auditTrail: await loadAuditTrail(services.database, envelope),
      verificationUrl: `${services.settings.publicUrl}/verify/${verificationToken}`,
    },
    ledger,
  );
  const files = {
    signedStorageKey: sealed.signed.key,
    signedSha256: sealed.signed.sha256,
    evidenceStorageKey: sealed.tail.key,
    evidenceSha256: sealed.tail.sha256,
    evidenceRecipeJson: writeRecipe(document.sizeBytes, sealed),
    verificationToken,
    testEvidence: Number(sealed.testEvidence),
  };
  await changeEnvelopeAsService(
    services,
    envelopeId,
    attachSealedFiles(services, documentId, files),
  );
}

/** It has no last attempt: a completed envelope is tried until it is sealed. */
export const sealDocument: Job<'seal-document'> = {
  kind: 'seal-document',
  concurrency: ({ settings }) => settings.pdfWorkers,
  async run(services, { envelopeId, documentId }) {
    try {
      await services.purchases.claim(documentId, ledger =>
        seal(services, envelopeId, documentId, ledger),
      );
    } catch (error) {
      await changeEnvelopeAsService(services, envelopeId, noteHeldUp);
      throw error;
    }
  },
};
