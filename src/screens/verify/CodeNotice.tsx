import type { ReactNode } from 'react';
import type { Reason, Report, SealedRecord } from '@core/schemas/report';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';

/** What is known of the record that a QR code leads to. */
export type CodeRecord =
  | { state: 'found'; record: SealedRecord }
  | { state: 'unknown' }
  | { state: 'loading' }
  | { state: 'unavailable'; retry: () => void };

/** The ZIP was not opened, so the code's file may or may not be in it. */
const UNOPENED: (Reason | null)[] = ['ambiguous_archive', 'unsupported_archive', 'other_archive'];

export function isFileOf(code: CodeRecord, { seal }: Report): boolean {
  return code.state === 'found' && code.record.signedSha256 === seal?.signedSha256;
}

/** Says whether the checked file is the QR code's, or why the two could not be compared. */
export function CodeNotice({ code, report }: { code: CodeRecord; report: Report }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  switch (code.state) {
    case 'unknown':
      return <Notice tone="bad" icon="qr-code" message={t.codeIsUnknown} />;
    case 'loading':
      return <Notice tone="waiting" icon="qr-code" message={t.comparingWithCode} />;
    case 'unavailable':
      return (
        <Notice
          tone="waiting"
          icon="qr-code"
          message={t.codeDidNotLoad}
          action={<TextButton label={t.compareAgain} onPress={code.retry} />}
        />
      );
    case 'found':
      if (UNOPENED.includes(report.reason)) return null;
      if (!isFileOf(code, report)) {
        return <Notice tone="bad" icon="qr-code" message={t.isAnotherFile} />;
      }
      return report.intact && <Notice tone="good" icon="qr-code" message={t.isTheRecordsFile} />;
  }
}
