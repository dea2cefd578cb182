import type { Check } from '@core/schemas/report';
import { proofFiles } from '@evidence/package/evidence-files';
import { FORMAT } from '@evidence/package/manifest';
import { participantProofsOf } from '@evidence/package/participant-proofs';
import type { TrustStore } from '@evidence/trust/trust-store';
import { checkPeople } from '@evidence/verify/check-people';
import { formatNumbered } from '@evidence/verify/formats';
import { verifyFile } from '@evidence/verify/verify-file';
import { describeError } from '@server/platform/describe-error';
import type { Services } from '@server/platform/services';
import { HOUR_MS } from '@server/platform/time';
import type { DocumentRow } from '@server/schema/envelope-rows';
import { readDocumentFile } from '@server/store/envelopes/document-files';
import { loadProofs } from '@server/store/envelopes/load-proofs';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

export type AuditTools = Pick<Services, 'database' | 'storage' | 'clock'> & { trust: TrustStore };

/** A check that only rests on an untrusted seal has no cause of its own to report. */
function failuresIn(checks: Check[], where: string): string[] {
  return checks
    .filter(({ result, detail }) => result !== 'passed' && detail !== null)
    .map(({ name, result, detail }) => `${where}: ${name} ${result}: ${detail}`);
}

function auditState(envelope: StoredEnvelope, now: Date): string[] {
  const { participants, documents, signatures, completedAt } = envelope;
  const problems = participants
    .filter(({ role }) => role !== 'observer')
    .flatMap(({ id, status }) => {
      const found = signatures.filter(({ participantId }) => participantId === id).length;
      const due = status === 'done' || completedAt ? documents.length : 0;
      return found === due ? [] : [`participant ${id} has ${found} signatures and not ${due}`];
    });
  const isOverdue = completedAt && now.getTime() - Date.parse(completedAt) > HOUR_MS;
  if (isOverdue && documents.some(({ signedStorageKey }) => !signedStorageKey)) {
    problems.push(`completed at ${completedAt} and still not sealed`);
  }
  return problems;
}

export async function auditFile(
  storage: AuditTools['storage'],
  { name, key, sha256 }: { name: string; key: string | null; sha256: string | null },
): Promise<string[]> {
  if (!key) return [];
  return storage.hash(key).then(
    found => (found === sha256 ? [] : [`its ${name} (${key}) has changed`]),
    ({ cause }: Error) => [`its ${name} (${key}) cannot be read: ${describeError(cause)}`],
  );
}

async function auditFiles({ storage }: AuditTools, document: DocumentRow): Promise<string[]> {
  const files = [
    { name: 'original', key: document.storageKey, sha256: document.sha256 },
    { name: 'signed PDF', key: document.signedStorageKey, sha256: document.signedSha256 },
    { name: 'evidence file', key: document.evidenceStorageKey, sha256: document.evidenceSha256 },
  ];
  const problems = files.map(file => auditFile(storage, file));
  return (await Promise.all(problems)).flat();
}

async function auditProofs(
  tools: AuditTools,
  envelope: StoredEnvelope,
  document: DocumentRow,
): Promise<string[]> {
  const participants = envelope.participants.filter(({ id }) =>
    envelope.signatures.some(each => each.participantId === id && each.documentId === document.id),
  );
  const proofs = await loadProofs(tools, document.id);
  const { checklists } = checkPeople(participants, {
    format: formatNumbered(FORMAT),
    envelope,
    trust: tools.trust,
    originalDigest: Buffer.from(document.sha256, 'hex'),
    files: new Map(proofFiles(participantProofsOf({ ...proofs, envelope: { participants } }))),
  });
  return checklists.flatMap(list => failuresIn(list.checks, `participant ${list.participantId}`));
}

async function auditSealedFile(
  tools: AuditTools,
  document: DocumentRow,
  name: string,
  copy: 'signed' | 'evidence',
): Promise<string[]> {
  const { signedStorageKey, signedSha256 } = document;
  if (!signedStorageKey) return [];
  const file = await readDocumentFile(tools, document, copy);
  const { report } = await verifyFile(file, tools.trust);
  if (report.verdict !== 'valid') {
    return [`its ${name} is ${report.verdict}`, ...failuresIn(report.checks, name)];
  }
  return report.seal?.signedSha256 === signedSha256 ? [] : [`its ${name} is another document’s`];
}

/** Whatever is wrong with one envelope's rows, files, signatures and seals. */
export async function auditEnvelope(
  tools: AuditTools,
  envelope: StoredEnvelope,
): Promise<string[]> {
  const problems = auditState(envelope, tools.clock());
  for (const document of envelope.documents) {
    const audits = [
      auditFiles(tools, document),
      auditProofs(tools, envelope, document),
      auditSealedFile(tools, document, 'signed PDF', 'signed'),
      // The conservation record over the signed PDF is kept here alone.
      auditSealedFile(tools, document, 'evidence file', 'evidence'),
    ].map(audit => audit.catch((error: unknown) => [`not verified: ${describeError(error)}`]));
    const found = (await Promise.all(audits)).flat();
    problems.push(...found.map(problem => `document ${document.id}: ${problem}`));
  }
  return problems;
}
