import type { Report } from '@core/schemas/report';
import type { sealDocument, SealInput } from '@evidence/package/seal-document';
import type { inspectPdf } from '@evidence/pdf/inspect-pdf';
import type { ScratchFile, StoredFile } from '../storage/storage';

export type SealFacts = Omit<Awaited<ReturnType<typeof sealDocument>>, 'signedPdf' | 'evidenceZip'>;

export interface PdfWork {
  inspect(file: ScratchFile): ReturnType<typeof inspectPdf>;
  verify(file: ScratchFile): Promise<Report>;
  seal(
    original: Pick<StoredFile, 'key' | 'sha256'>,
    input: Omit<SealInput, 'original'>,
  ): Promise<SealFacts & { signed: StoredFile; evidence: StoredFile }>;
}
