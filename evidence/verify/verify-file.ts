import type { Check, CheckName, Report } from '@core/schemas/report';
import { SIGNED_PDF_RECORD } from '../package/layout';
import { asBuffer } from '../pdf/bytes';
import type { SealedPdf } from '../pdf/open-sealed-pdf';
import { checkRecord } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { readToken, tokenIn } from '../pki/token';
import type { TrustStore } from '../trust/trust-store';
import { checkApproval, type ApprovalFacts } from './check-approval';
import { checkLooseFiles, looseFile } from './check-archive';
import { checkCompleteness, checkFileHashes, checkOriginal, readManifest } from './check-contents';
import { checkSeal } from './check-seal';
import { checkSignatory } from './check-signatory';
import { Checklist, lazily, orNull, worstResult } from './checklist';
import { formatNumbered } from './formats';
import { openFile, type SealedFile } from './open-file';
import { gravestOf } from './reasons';

const VERDICT_OF = { passed: 'valid', failed: 'invalid', untrusted: 'untrusted' } as const;

/** The checks that decide whether a file is intact. */
const INTEGRITY_CHECKS: CheckName[] = ['archive', 'seal', 'coverage', 'manifest', 'original'];

/** Anyone can pass these with a seal of their own, so they count only under a trusted one. */
const RESTING_ON_THE_SEAL: CheckName[] = [...INTEGRITY_CHECKS, 'completeness', 'approval'];

export interface Verification {
  report: Report;
  /** The document that was signed. Null where the file is invalid or unsigned. */
  original: Uint8Array | null;
}

interface Findings extends Pick<Report, 'readingCopy' | 'document' | 'seal' | 'signers'> {
  approvals: ApprovalFacts[];
  file: Checklist;
  people: Checklist[];
}

/** Checks a signed PDF or an evidence file against `trust` alone: no network, and no clock. */
export async function verifyFile(bytes: Uint8Array, trust: TrustStore): Promise<Verification> {
  const findings: Findings = {
    file: new Checklist(),
    people: [],
    readingCopy: false,
    document: null,
    seal: null,
    signers: [],
    approvals: [],
  };
  const opened = await openFile(asBuffer(bytes));
  if (opened.state === 'unsigned') {
    return { report: { ...toReport(findings), reason: opened.reason }, original: null };
  }
  if (opened.state === 'broken') {
    findings.file.fail(opened.check, opened.error);
    return { report: toReport(findings), original: null };
  }
  checkSealedFile(opened, trust, findings);
  const report = toReport(findings);
  return { report, original: report.verdict === 'invalid' ? null : opened.pdf.original };
}

function checkSealedFile(
  { signedPdf, pdf, looseFiles }: SealedFile,
  trust: TrustStore,
  findings: Findings,
): void {
  const { file } = findings;
  const signedDigest = sha256(signedPdf);
  const seal = checkSeal(pdf, trust, file);
  findings.seal = seal && { ...seal, signedSha256: signedDigest.toString('hex') };
  findings.readingCopy = pdf.isReadingCopy;
  checkContents(pdf, trust, findings);
  if (!looseFiles) return;
  file.run('archive', () => checkLooseFiles(looseFiles, pdf));
  file.runAnchored('file_record', () => {
    const record = readToken(tokenIn(looseFile(looseFiles, SIGNED_PDF_RECORD)));
    return checkRecord(record, signedDigest, trust);
  });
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
  const format = formatNumbered(manifest.format);
  const contents = { format, envelope, files, originalDigest, trust };
  file.run('original', () => checkOriginal(manifest, originalDigest));
  file.run('completeness', () => checkCompleteness(contents));
  findings.document = {
    envelopeId: envelope.id,
    envelopeTitle: envelope.title,
    fileName: document.fileName,
    originalSha256: originalDigest.toString('hex'),
    completedAt: envelope.completedAt,
  };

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

function withoutSealsWord(check: Check): Check {
  return check.result === 'passed' && RESTING_ON_THE_SEAL.includes(check.name)
    ? { ...check, result: 'untrusted' }
    : check;
}

function toReport({ file, people, approvals, ...facts }: Findings): Report {
  const lists = [file, ...people];
  const isSealSound = hasPassed('seal', file.checks) && hasPassed('seal_trust', file.checks);
  const found = lists.flatMap(list => list.checks);
  const checks = isSealSound ? found : found.map(withoutSealsWord);
  const resultOf = (belongs: (check: Check) => boolean): Check['result'] =>
    worstResult(checks.filter(belongs));
  const verdict = checks.length === 0 ? 'unsigned' : VERDICT_OF[worstResult(checks)];
  return {
    verdict,
    ...(gravestOf(lists.flatMap(list => list.causes)) ?? { reason: null, reasonFile: null }),
    intact: isSealSound && resultOf(({ name }) => INTEGRITY_CHECKS.includes(name)) === 'passed',
    valid: verdict === 'valid',
    trusted: isSealSound && checks.every(check => check.result !== 'untrusted'),
    testEvidence: lists.some(list => list.testEvidence),
    ...facts,
    approvals: approvals.map(approval => ({
      ...approval,
      result: resultOf(check => check.participantId === approval.participantId),
    })),
    checks,
  };
}
