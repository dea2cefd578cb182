import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Pill } from '@/components/Pill';
import { REPORT_TEXTS } from '@/lang/report';
import { dotted } from '@/lang/texts';
import { useFormat, useLocale, useTexts } from '@/lang/use-texts';
import { APPROVAL_NOTE, RESULT_NAMES } from '@core/messages/report';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import type { ReportedApproval, ReportedSigner, Verdict } from '@core/schemas/report';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RESULT_LOOKS } from './looks';

interface ActProps {
  act: ReportedSigner | ReportedApproval;
  verdict: Verdict;
  children: ReactNode;
}

function ActCard({ act, verdict, children }: ActProps): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const results = useTexts(RESULT_NAMES);
  const format = useFormat();
  const { result, timestampAt, conservationRecordId } = act;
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
    <ActCard act={props.signer} verdict={props.verdict}>
      <Fact
        label={dotted(capacity, representativeTaxId && t.withCompanyCredential)}
        value={name ?? t.unreadable}
      />
      <Fact label={t.taxId} value={taxId ?? t.unreadable} />
      {representativeTaxId && <Fact label={t.representativeTaxId} value={representativeTaxId} />}
    </ActCard>
  );
}

export function ApprovalCard(props: { approval: ReportedApproval; verdict: Verdict }): ReactNode {
  const locale = useLocale();
  return (
    <ActCard act={props.approval} verdict={props.verdict}>
      <Fact label={APPROVAL_NOTE[locale]} value={props.approval.email} />
    </ActCard>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-start' } });
