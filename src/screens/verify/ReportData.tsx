import type { ReactNode } from 'react';
import { CHECK_LABELS, SIGNED_THE_ORIGINAL, UNCONFIRMED_FACTS } from '@core/messages/report';
import { WHAT_A_SIMPLE_SIGNATURE_PROVES } from '@core/messages/terms';
import type { Report } from '@core/schemas/report';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Hash } from '@/components/Hash';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { EarlierSeals } from './EarlierSeals';
import { ApprovalCard, SignerCard, SimpleSignerCard } from './EvidenceCards';
import { RESULT_LOOKS } from './looks';

function nameOf(
  { signers, simpleSigners, approvals }: Report,
  id: string | null,
): string | undefined {
  const signer = signers.find(({ participantId }) => participantId === id);
  const byAutograph = [...simpleSigners, ...approvals].find(
    ({ participantId }) => participantId === id,
  );
  return signer?.name ?? byAutograph?.email;
}

export function ReportData({ report }: { report: Report }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const checkLabels = useTexts(CHECK_LABELS);
  const format = useFormat();
  const locale = useLocale();
  const { intact, document, signers, simpleSigners, approvals } = report;
  const failures = report.checks.filter(check => check.result === 'failed');

  return (
    <>
      {failures.length > 0 && (
        <Section title={t.problems} icon="alert-circle-outline">
          <Card>
            {failures.map((check, index) => (
              <Row
                key={index}
                icon={RESULT_LOOKS.failed.icon}
                iconTone={RESULT_LOOKS.failed.tone}
                title={checkLabels[check.name]}
                subtitle={nameOf(report, check.participantId)}
              />
            ))}
          </Card>
        </Section>
      )}
      {signers.length > 0 && (
        <Section title={t.signatories} icon="people-outline">
          {!intact && <Notice tone="waiting" message={SIGNED_THE_ORIGINAL[locale]} />}
          {signers.map(signer => (
            <SignerCard key={signer.participantId} signer={signer} verdict={report.verdict} />
          ))}
        </Section>
      )}
      {simpleSigners.length > 0 && (
        <Section title={t.simpleSignatures} icon="create-outline">
          <Notice tone="primary" message={WHAT_A_SIMPLE_SIGNATURE_PROVES[locale]} />
          {simpleSigners.map(signer => (
            <SimpleSignerCard key={signer.participantId} signer={signer} verdict={report.verdict} />
          ))}
        </Section>
      )}
      {approvals.length > 0 && (
        <Section title={t.approvals} icon="create-outline">
          {approvals.map(approval => (
            <ApprovalCard
              key={approval.participantId}
              approval={approval}
              verdict={report.verdict}
            />
          ))}
        </Section>
      )}
      <EarlierSeals reports={report.earlierSeals} />
      {document && (
        <Section title={t.document} icon="document-text-outline">
          {!intact && <Notice tone="waiting" message={UNCONFIRMED_FACTS[locale]} />}
          <Card padded>
            <Fact label={t.envelope} value={document.envelopeTitle} />
            <Fact label={t.file} value={document.fileName} />
            <Fact label={t.completed} value={format.exactTime(document.completedAt)} />
            <Hash label={t.originalHash} value={document.originalSha256} />
          </Card>
        </Section>
      )}
    </>
  );
}
