import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPROVAL_NOTE, RESULT_NAMES } from '@core/messages/report';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import type { ReportedApproval, ReportedSigner, Verdict } from '@core/schemas/report';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Pill } from '@/components/Pill';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { joinWithDots } from '@/lang/texts';
import { RESULT_LOOKS } from './looks';

interface EvidenceProps {
  evidence: ReportedSigner | ReportedApproval;
  verdict: Verdict;
  children: ReactNode;
}

function EvidenceCard({ evidence, verdict, children }: EvidenceProps): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const results = useTexts(RESULT_NAMES);
  const format = useFormat();
  const { result, timestampAt, conservationRecordId } = evidence;
  // In an altered file a sound signature earns no green mark: it is not on the pages shown.
  const showsResult = result !== 'passed' || verdict !== 'invalid';
  return (
    <Card padded>
      {children}
      {timestampAt && <Fact label={t.timestamp} value={format.exactTime(timestampAt)} />}
      {conservationRecordId && (
        <Fact mono label={t.conservationRecord} value={conservationRecordId} />
      )}
      {showsResult && (
        <View style={styles.result}>
          <Pill {...RESULT_LOOKS[result]} label={results[result]} />
        </View>
      )}
    </Card>
  );
}

export function SignerCard(props: { signer: ReportedSigner; verdict: Verdict }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const { name, taxId, representativeTaxId, character } = props.signer;
  const capacity = (character ? CHARACTER_NAMES[character] : ROLE_NAMES.signatory)[locale];
  return (
    <EvidenceCard evidence={props.signer} verdict={props.verdict}>
      <Fact
        label={joinWithDots(capacity, representativeTaxId && t.withCompanyCredential)}
        value={name ?? t.unreadable}
      />
      <Fact label={t.taxId} value={taxId ?? t.unreadable} />
      {representativeTaxId && <Fact label={t.representativeTaxId} value={representativeTaxId} />}
    </EvidenceCard>
  );
}

export function ApprovalCard(props: { approval: ReportedApproval; verdict: Verdict }): ReactNode {
  const locale = useLocale();
  return (
    <EvidenceCard evidence={props.approval} verdict={props.verdict}>
      <Fact label={APPROVAL_NOTE[locale]} value={props.approval.email} />
    </EvidenceCard>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-start' } });
