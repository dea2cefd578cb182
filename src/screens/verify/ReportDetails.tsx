import type { ReactNode } from 'react';
import { ASPECT_ANSWERS, aspectsOf, CHECK_LABELS, RESULT_NAMES } from '@core/messages/report';
import type { CheckResult, Report } from '@core/schemas/report';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Hash } from '@/components/Hash';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { joinWithDots } from '@/lang/texts';
import { RESULT_LOOKS } from './looks';

function ResultRow(props: { title: string; result: CheckResult; words: string }): ReactNode {
  const { icon, tone } = RESULT_LOOKS[props.result];
  return (
    <Row
      icon={icon}
      iconTone={tone}
      title={props.title}
      subtitle={props.words}
      subtitleTone={tone}
    />
  );
}

function Checks({ report, of }: { report: Report; of: string | null }): ReactNode {
  const labels = useTexts(CHECK_LABELS);
  const results = useTexts(RESULT_NAMES);
  return (
    <Card>
      {report.checks
        .filter(check => check.participantId === of)
        .map(({ name, result, detail }, index) => (
          <ResultRow
            key={index}
            title={labels[name]}
            result={result}
            words={joinWithDots(results[result], detail)}
          />
        ))}
    </Card>
  );
}

export function ReportDetails({ report }: { report: Report }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const format = useFormat();
  const { seal } = report;

  return (
    <>
      <Section title={t.summary} icon="shield-outline">
        <Card>
          {aspectsOf(report).map(({ name, result }) => (
            <ResultRow
              key={name.en}
              title={name[locale]}
              result={result}
              words={ASPECT_ANSWERS[result][locale]}
            />
          ))}
        </Card>
      </Section>
      <Section title={t.file} icon="document-lock-outline">
        <Checks report={report} of={null} />
        {seal && (
          <Card padded>
            <Fact label={report.intact ? t.sealedBy : t.sealsOwnName} value={seal.name} />
            {seal.sealedAt && <Fact label={t.timestamp} value={format.exactTime(seal.sealedAt)} />}
            <Hash label={t.sealFingerprint} value={seal.fingerprint} />
            <Hash label={t.signedHash} value={seal.signedSha256} />
          </Card>
        )}
      </Section>
      {report.signers.map(({ participantId, name, certSerial, certIssuer }) => (
        <Section key={participantId} title={name ?? t.unreadable} icon="person-outline">
          <Checks report={report} of={participantId} />
          <Card padded>
            <Fact mono label={t.serial} value={certSerial ?? t.unreadable} />
            <Fact label={t.issuer} value={certIssuer ?? t.unreadable} />
          </Card>
        </Section>
      ))}
      {[...report.simpleSigners, ...report.approvals].map(({ participantId, email }) => (
        <Section key={participantId} title={email} icon="create-outline">
          <Checks report={report} of={participantId} />
        </Section>
      ))}
    </>
  );
}
