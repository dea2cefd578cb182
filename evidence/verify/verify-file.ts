import { INTEGRITY_CHECKS, type Check, type CheckName, type Report } from '@core/schemas/report';
import { SIGNED_PDF, SIGNED_PDF_RECORD } from '../package/layout';
import { asBuffer } from '../pdf/bytes';
import { openSealedPdf, type SealedPdf } from '../pdf/open-sealed-pdf';
import { checkRecord } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { readToken, tokenIn } from '../pki/token';
import type { TrustStore } from '../trust/trust-store';
import { isArchive, readArchive, type Archive } from './archive';
import { checkApproval } from './check-approval';
import { asEvidenceFile, checkLooseFiles, readEntry } from './check-archive';
import { checkCompleteness, checkFileHashes, checkOriginal, readManifest } from './check-contents';
import { checkSeal } from './check-seal';
import { checkSignatory } from './check-signatory';
import { Checklist, lazily, orNull, worstResult } from './checklist';
import { formatNumbered } from './formats';

const VERDICT_OF = { passed: 'valid', failed: 'invalid', untrusted: 'untrusted' } as const;

export interface Verification {
  report: Report;
  /** The document that was signed. Null where the file is invalid or unsigned. */
  original: Uint8Array | null;
}

interface Findings extends Pick<Report, 'document' | 'seal' | 'signers' | 'approvals'> {
  file: Checklist;
  people: Checklist[];
}

/** Checks a signed PDF or an evidence file against `trust` alone: no network, and no clock. */
export async function verifyFile(bytes: Uint8Array, trust: TrustStore): Promise<Verification> {
  const file = new Checklist();
  const findings: Findings = {
    file,
    people: [],
    document: null,
    seal: null,
    signers: [],
    approvals: [],
  };
  const opened = await openFile(asBuffer(bytes), file);
  if (!opened) return { report: toReport(findings), original: null };

  const { pdf, signedDigest, archive } = opened;
  const seal = checkSeal(pdf, trust, file);
  findings.seal = seal && { ...seal, signedSha256: signedDigest.toString('hex') };
  checkContents(pdf, trust, findings);
  if (archive) {
    file.run('archive', () => checkLooseFiles(archive, pdf));
    file.runAnchored('file_record', () =>
      checkRecord(readToken(tokenIn(readEntry(archive, SIGNED_PDF_RECORD))), signedDigest, trust),
    );
  }
  const report = toReport(findings);
  return { report, original: report.valid ? pdf.original : null };
}

async function openFile(
  bytes: Buffer,
  list: Checklist,
): Promise<{ pdf: SealedPdf; signedDigest: Buffer; archive: Archive | null } | null> {
  let archive: Archive | null = null;
  let signedPdf = bytes;
  if (isArchive(bytes)) {
    try {
      archive = asEvidenceFile(await readArchive(bytes));
      if (!archive) return null;
      signedPdf = readEntry(archive, SIGNED_PDF);
    } catch (error) {
      list.fail('archive', error);
      return null;
    }
  }
  const pdf = openSealedPdf(signedPdf);
  if (pdf.state === 'sealed') return { pdf, signedDigest: sha256(signedPdf), archive };
  if (pdf.state === 'damaged') list.fail('seal', 'The file was cut, changed or saved again');
  else if (archive) list.fail('seal', `${SIGNED_PDF} has no seal`);
  return null;
}

function checkContents(
  { attachments: files, original }: SealedPdf,
  trust: TrustStore,
  findings: Findings,
): void {
  const { file, people, signers, approvals } = findings;
  const read = lazily(() => readManifest(files));
  file.run('manifest', () => checkFileHashes(read(), files));
  const manifest = orNull(read);
  if (!manifest) return;

  const { envelope, document } = manifest;
  const originalDigest = sha256(original);
  file.run('original', () => checkOriginal(manifest, originalDigest));
  findings.document = {
    envelopeId: envelope.id,
    envelopeTitle: envelope.title,
    fileName: document.fileName,
    originalSha256: originalDigest.toString('hex'),
    completedAt: envelope.completedAt,
  };

  const isVouchedFor = hasPassed('seal', file.checks) && hasPassed('seal_trust', file.checks);
  const format = formatNumbered(manifest.format);
  const contents = { format, envelope, files, originalDigest, trust, isVouchedFor };
  file.run('completeness', () => checkCompleteness(contents));
  for (const participant of envelope.participants) {
    const list = new Checklist(participant.id);
    if (participant.role === 'signatory') signers.push(checkSignatory(participant, contents, list));
    if (participant.role === 'reviewer') approvals.push(checkApproval(participant, contents, list));
    people.push(list);
  }
}

function hasPassed(wanted: CheckName, checks: Check[]): boolean {
  return checks.some(({ name, result }) => name === wanted && result === 'passed');
}

function toReport({ file, people, ...facts }: Findings): Report {
  const lists = [file, ...people];
  const checks = lists.flatMap(list => list.checks);
  const integrity = checks.filter(({ name }) => INTEGRITY_CHECKS.some(each => each === name));
  const intact = hasPassed('seal', checks) && worstResult(integrity) === 'passed';
  const result = worstResult(checks);
  return {
    verdict: checks.length === 0 ? 'unsigned' : VERDICT_OF[result],
    intact,
    valid: intact && result !== 'failed',
    trusted: hasPassed('seal_trust', checks) && checks.every(check => check.result !== 'untrusted'),
    testEvidence: lists.some(list => list.testEvidence),
    ...facts,
    checks,
  };
}
