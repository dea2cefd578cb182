import type { Report } from '@core/schemas/report';
import { asBuffer } from '../pdf/bytes';
import { openSealedPdf } from '../pdf/open-sealed-pdf';
import type { TrustStore } from '../trust/trust-store';
import { checkSealedFile, reportOf } from './check-sealed-file';
import { Checklist } from './checklist';
import { hasSignature, openFile } from './open-file';

/** Each is a part of the file before it, so this also bounds the work at so many times the first. */
export const MAX_EARLIER_SEALS = 5;

export interface Verification {
  report: Report;
  /** The document that was signed. Null where the file is invalid or unsigned. */
  original: Uint8Array | null;
}

type EarlierSignatures = Pick<Report, 'earlierSeals' | 'uncheckedSignatures'>;

const NONE_EARLIER: EarlierSignatures = { earlierSeals: [], uncheckedSignatures: false };

/** An original may itself be a signed PDF, and so may that one's. None alters the verdict. */
function checkEarlierSignatures(original: Uint8Array, trust: TrustStore): EarlierSignatures {
  const earlierSeals: Report['earlierSeals'] = [];
  const unchecked: Buffer[] = [];
  let signedPdf = asBuffer(original);
  while (earlierSeals.length < MAX_EARLIER_SEALS) {
    const pdf = openSealedPdf(signedPdf);
    if (pdf.state !== 'sealed') break;
    earlierSeals.push(checkSealedFile({ signedPdf, pdf, looseFiles: null }, trust));
    unchecked.push(asBuffer(pdf.appended));
    signedPdf = asBuffer(pdf.original);
  }
  return { earlierSeals, uncheckedSignatures: [...unchecked, signedPdf].some(hasSignature) };
}

/** Checks a signed PDF or an evidence file against `trust` alone: no network, and no clock. */
export async function verifyFile(
  bytes: Uint8Array,
  trust: TrustStore,
  fileName = '',
): Promise<Verification> {
  const opened = await openFile(asBuffer(bytes), fileName);
  if (opened.state === 'unsigned') {
    return { report: { ...reportOf([]), reason: opened.reason, ...NONE_EARLIER }, original: null };
  }
  if (opened.state === 'broken') {
    const list = new Checklist();
    list.fail(opened.check, opened.error);
    return { report: { ...reportOf([list]), ...NONE_EARLIER }, original: null };
  }
  const report = checkSealedFile(opened, trust);
  const original = report.verdict === 'invalid' ? null : opened.pdf.original;
  const earlier = original ? checkEarlierSignatures(original, trust) : NONE_EARLIER;
  return { report: { ...report, ...earlier }, original };
}
