import { useState, type ReactNode } from 'react';
import { caveatsOf, explainVerdict, VERDICT_NAMES } from '@core/messages/report';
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
import { CodeNotice, isFileOf, type CodeRecord } from './CodeNotice';
import { CAVEAT_LOOKS, VERDICT_LOOKS } from './looks';
import { ReportData } from './ReportData';
import { ReportDetails } from './ReportDetails';
import type { CheckedFile, FileCheck } from './use-file-check';

interface Props extends CheckedFile {
  check: FileCheck;
  /** Set where a QR code led here. The file may or may not be that code's. */
  code?: CodeRecord;
}

export function ReportScreen({ fileName, report, check, code }: Props): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const [view, setView] = useState<'data' | 'details'>('data');
  const isValid = report.verdict === 'valid';
  // A green disc would vouch for the paper that carries the code.
  const isValidButUnmatched = isValid && code !== undefined && !isFileOf(code, report);
  const { disc, tone, icon } = VERDICT_LOOKS[isValidButUnmatched ? 'untrusted' : report.verdict];
  const unmatched = code?.state === 'found' ? t.anotherDocument : t.notCompared;
  const verdict = isValidButUnmatched ? unmatched : VERDICT_NAMES[report.verdict][locale];
  const explanation = explainVerdict(report)[locale];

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
      {!isValid && <Notice tone={tone} message={explanation} />}
      {code && <CodeNotice code={code} report={report} />}
      {caveatsOf(report).map(caveat => (
        <Notice key={caveat.en} {...CAVEAT_LOOKS[caveat.kind]} message={caveat[locale]} />
      ))}
      {isValid && (
        <Text role="alert" variant="detail" tone="neutral" center>
          {explanation}
        </Text>
      )}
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
