import type { Check, CheckName, CheckResult, SealReport } from '@core/schemas/report';
import { SIGNED_PDF_RECORD } from '../package/layout';
import type { SealedPdf } from '../pdf/open-sealed-pdf';
import { checkRecord } from '../pki/check-token';
import { sha256 } from '../pki/digest';
import { readToken, tokenIn } from '../pki/token';
import type { TrustStore } from '../trust/trust-store';
import { checkLooseFiles, looseFile } from './check-archive';
import { checkCompleteness, checkFileHashes, checkOriginal, readManifest } from './check-contents';
import { checkPeople, type People } from './check-people';
import { checkSeal } from './check-seal';
import { Checklist, lazily, orNull, worstResult } from './checklist';
import { formatNumbered } from './formats';
import type { SealedFile } from './open-file';
import { gravestOf } from './reasons';

const VERDICT_OF = { passed: 'valid', failed: 'invalid', untrusted: 'untrusted' } as const;

/** The checks that decide whether a file is intact. */
const INTEGRITY_CHECKS: CheckName[] = ['archive', 'seal', 'coverage', 'manifest', 'original'];

/** Anyone can pass these with a seal of their own, so they count only under a trusted one. */
const RESTING_ON_THE_SEAL: CheckName[] = [
  ...INTEGRITY_CHECKS,
  'completeness',
  'approval',
  'simple_signature',
];

type Contents = People & Pick<SealReport, 'document'>;
type Facts = Contents & Pick<SealReport, 'readingCopy' | 'seal'>;

const NO_CONTENTS: Contents = { document: null, signers: [], simpleSigners: [], approvals: [] };
const NO_FACTS: Facts = { readingCopy: false, seal: null, ...NO_CONTENTS };

export function checkSealedFile(
  { signedPdf, pdf, looseFiles }: SealedFile,
  trust: TrustStore,
): SealReport {
  const file = new Checklist();
  const signedDigest = sha256(signedPdf);
  const seal = checkSeal(pdf, trust, file);
  const { contents, people } = checkContents(pdf, trust, file);
  if (looseFiles) {
    file.run('archive', () => checkLooseFiles(looseFiles, pdf));
    file.runAnchored('file_record', () => {
      const record = readToken(tokenIn(looseFile(looseFiles, SIGNED_PDF_RECORD)));
      return checkRecord(record, signedDigest, trust);
    });
  }
  return reportOf([file, ...people], {
    readingCopy: pdf.isReadingCopy,
    seal: seal && { ...seal, signedSha256: signedDigest.toString('hex') },
    ...contents,
  });
}

function checkContents(
  { attachments: files, original }: SealedPdf,
  trust: TrustStore,
  file: Checklist,
): { contents: Contents; people: Checklist[] } {
  const read = lazily(() => readManifest(files));
  file.run('manifest', () => checkFileHashes(read(), files));
  const manifest = orNull(read);
  if (!manifest) return { contents: NO_CONTENTS, people: [] };

  const { envelope } = manifest;
  const originalDigest = sha256(original);
  const format = formatNumbered(manifest.format);
  const sealed = { format, envelope, files, originalDigest, trust };
  file.run('original', () => checkOriginal(manifest, originalDigest));
  file.run('completeness', () => checkCompleteness(sealed));
  const document = {
    envelopeId: envelope.id,
    envelopeTitle: envelope.title,
    fileName: manifest.document.fileName,
    originalSha256: originalDigest.toString('hex'),
    completedAt: envelope.completedAt,
  };
  const { checklists, ...people } = checkPeople(envelope.participants, sealed);
  return { contents: { document, ...people }, people: checklists };
}

function hasPassed(wanted: CheckName, checks: Check[]): boolean {
  return checks.some(({ name, result }) => name === wanted && result === 'passed');
}

function withoutSealsWord(check: Check): Check {
  return check.result === 'passed' && RESTING_ON_THE_SEAL.includes(check.name)
    ? { ...check, result: 'untrusted' }
    : check;
}

export function reportOf(lists: Checklist[], facts = NO_FACTS): SealReport {
  const found = lists.flatMap(list => list.checks);
  const isSealSound = hasPassed('seal', found) && hasPassed('seal_trust', found);
  const checks = isSealSound ? found : found.map(withoutSealsWord);
  const resultOf = (belongs: (check: Check) => boolean): CheckResult =>
    worstResult(checks.filter(belongs));
  const withResult = <Person extends { participantId: string }>(
    person: Person,
  ): Person & { result: CheckResult } => ({
    ...person,
    result: resultOf(check => check.participantId === person.participantId),
  });
  const verdict = checks.length === 0 ? 'unsigned' : VERDICT_OF[worstResult(checks)];
  return {
    verdict,
    ...(gravestOf(lists.flatMap(list => list.causes)) ?? { reason: null, reasonFile: null }),
    intact: isSealSound && resultOf(({ name }) => INTEGRITY_CHECKS.includes(name)) === 'passed',
    valid: verdict === 'valid',
    trusted: isSealSound && checks.every(check => check.result !== 'untrusted'),
    testEvidence: lists.some(list => list.testEvidence),
    ...facts,
    signers: facts.signers.map(withResult),
    simpleSigners: facts.simpleSigners.map(withResult),
    approvals: facts.approvals.map(withResult),
    checks,
  };
}
