import { useState, type ReactNode } from 'react';
import { explainVerdict, VERDICT_NAMES } from '@core/messages/report';
import type { SealedRecord } from '@core/schemas/report';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { TestEvidencePill } from '@/components/TestEvidencePill';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { CheckFileButton } from './CheckFileButton';
import { VERDICT_LOOKS } from './looks';
import { ReportData } from './ReportData';
import { ReportDetails } from './ReportDetails';
import type { CheckedFile, FileCheck } from './use-file-check';

interface Props extends CheckedFile {
  check: FileCheck;
  /** The record that a QR code led to, which the file may or may not belong to. */
  record?: SealedRecord;
}

export function ReportScreen({ fileName, report, check, record }: Props): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const [view, setView] = useState<'data' | 'details'>('data');
  const isAnotherFile = record !== undefined && record.signedSha256 !== report.seal?.signedSha256;
  // A green disc would vouch for the paper that carries the code.
  const isValidButOther = isAnotherFile && report.verdict === 'valid';
  const { disc, tone, icon } = VERDICT_LOOKS[isValidButOther ? 'untrusted' : report.verdict];
  const verdict = isValidButOther ? t.anotherDocument : VERDICT_NAMES[report.verdict][locale];

  return (
    <Screen
      leading="close"
      onLeave={check.clear}
      footer={<CheckFileButton check={check} label={t.checkAnother} />}
    >
      <Hero icon={disc} tone={tone} title={fileName}>
        <Pill raised tone={tone} icon={icon} label={verdict} />
        {report.testEvidence && <TestEvidencePill />}
      </Hero>
      {isAnotherFile && <Notice tone="bad" icon="qr-code" message={t.isAnotherFile} />}
      {record && !isAnotherFile && report.intact && (
        <Notice tone="good" icon="qr-code" message={t.isTheRecordsFile} />
      )}
      <Text role="alert" variant="detail" tone="neutral" center>
        {explainVerdict(report)[locale]}
      </Text>
      {report.verdict !== 'unsigned' && (
        <>
          <Segmented
            label={t.view}
            options={[
              { value: 'data', label: t.data },
              { value: 'details', label: t.details },
            ]}
            value={view}
            onChange={setView}
          />
          {view === 'data' ? <ReportData report={report} /> : <ReportDetails report={report} />}
        </>
      )}
    </Screen>
  );
}
