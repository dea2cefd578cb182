import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIER_SEALS, EARLIER_SEAL_UNCONFIRMED, VERDICT_NAMES } from '@core/messages/report';
import { signatureLines } from '@core/messages/signers';
import type { SealReport } from '@core/schemas/report';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { TestEvidencePill } from '@/components/TestEvidencePill';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { space } from '@/theme';
import { VERDICT_LOOKS } from './looks';

function EarlierSeal({ report }: { report: SealReport }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const format = useFormat();
  const locale = useLocale();
  const { verdict, document } = report;
  const { tone, icon } = VERDICT_LOOKS[verdict];
  if (verdict !== 'valid' || !document) {
    return <Notice tone={tone} message={EARLIER_SEAL_UNCONFIRMED[locale]} />;
  }
  return (
    <Card padded>
      <Fact label={t.envelope} value={document.envelopeTitle} />
      {signatureLines(report).map(({ label, value }, index) => (
        <Fact key={index} label={label[locale]} value={value} />
      ))}
      <Fact label={t.completed} value={format.exactTime(document.completedAt)} />
      <View style={styles.pills}>
        <Pill tone={tone} icon={icon} label={VERDICT_NAMES[verdict][locale]} />
        {report.testEvidence && <TestEvidencePill />}
      </View>
    </Card>
  );
}

/** The envelopes that the document had been through before this one, latest first. */
export function EarlierSeals({ reports }: { reports: SealReport[] }): ReactNode {
  const locale = useLocale();
  if (reports.length === 0) return null;
  return (
    <Section title={EARLIER_SEALS[locale]} icon="layers-outline">
      {reports.map((report, index) => (
        <EarlierSeal key={index} report={report} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'flex-start', gap: space.sm } });
