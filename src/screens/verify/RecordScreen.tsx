import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LacreError } from '@core/errors';
import type { SealedRecord } from '@core/schemas/report';
import { api } from '@/api/client';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { Hash } from '@/components/Hash';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TestEvidencePill } from '@/components/TestEvidencePill';
import { useFormat, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { VERIFY_TEXTS } from '@/lang/verify';
import { CheckFileButton } from './CheckFileButton';
import type { CodeRecord } from './CodeNotice';
import { ReportScreen } from './ReportScreen';
import { useFileCheck } from './use-file-check';

/** Never green and never "valid": a code says nothing about the paper that it is on. */
function RecordFacts({ record }: { record: SealedRecord }): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  const labels = useTexts(REPORT_TEXTS);
  const format = useFormat();
  return (
    <>
      <Hero icon="qr-code" tone="primary" title={t.recordExists}>
        <Pill raised tone="waiting" icon="help-circle" label={t.fileNotChecked} />
        {record.testEvidence && <TestEvidencePill />}
      </Hero>
      <Notice tone="primary" message={t.recordCaution} />
      <Section title={t.record} icon="archive-outline">
        <Card padded>
          <Fact label={labels.completed} value={format.exactTime(record.completedAt)} />
          <Fact label={t.signedBy} value={t.signatories(record.signerCount)} />
          <Hash label={labels.originalHash} value={record.originalSha256} />
          <Hash label={labels.signedHash} value={record.signedSha256} />
        </Card>
      </Section>
    </>
  );
}

export function RecordScreen({ token }: { token: string }): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  const check = useFileCheck();
  const query = useQuery({
    queryKey: ['sealed-record', token],
    queryFn: () => api('getSealedRecord', { token }),
  });
  const isUnknown = query.error instanceof LacreError && query.error.code === 'not_found';

  function codeRecord(): CodeRecord {
    if (isUnknown) return { state: 'unknown' };
    if (query.data) return { state: 'found', record: query.data };
    if (query.isFetching) return { state: 'loading' };
    return { state: 'unavailable', retry: () => void query.refetch() };
  }

  if (check.result) return <ReportScreen {...check.result} check={check} code={codeRecord()} />;
  return (
    <Screen footer={<CheckFileButton check={check} label={t.checkTheFile} help={t.fileHelp} />}>
      {isUnknown ? (
        <EmptyState icon="close-circle" tone="bad" title={t.noRecord} message={t.noRecordHelp} />
      ) : (
        <QueryState query={query}>{record => <RecordFacts record={record} />}</QueryState>
      )}
    </Screen>
  );
}
