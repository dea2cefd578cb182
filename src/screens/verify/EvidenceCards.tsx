import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Translated } from '@core/locale';
import { APPROVAL_NOTE, RESULT_NAMES } from '@core/messages/report';
import {
  SAME_SIGNER_NOTE,
  sendersWordOn,
  sendersWordOnSimple,
  type LabelledFact,
} from '@core/messages/signers';
import { CHARACTER_NAMES, METHOD_NAMES, ROLE_NAMES, SOURCE_NAMES } from '@core/messages/terms';
import type {
  ReportedApproval,
  ReportedSignatory,
  ReportedSigner,
  ReportedSimpleSigner,
  Verdict,
} from '@core/schemas/report';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { REPORT_TEXTS } from '@/lang/report';
import { joinWithDots } from '@/lang/texts';
import { RESULT_LOOKS } from './looks';

interface EvidenceProps {
  evidence: ReportedSigner | ReportedSimpleSigner | ReportedApproval;
  verdict: Verdict;
  children: ReactNode;
}

function EvidenceCard({ evidence, verdict, children }: EvidenceProps): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const results = useTexts(RESULT_NAMES);
  const format = useFormat();
  const locale = useLocale();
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
      {'sameSignerAs' in evidence && evidence.sameSignerAs.length > 0 && (
        <Text variant="detail" tone="waiting">
          {SAME_SIGNER_NOTE[locale]}
        </Text>
      )}
      {showsResult && (
        <View style={styles.result}>
          <Pill {...RESULT_LOOKS[result]} label={results[result]} />
        </View>
      )}
    </Card>
  );
}

function capacityOf({ character }: ReportedSignatory): Translated {
  return character ? CHARACTER_NAMES[character] : ROLE_NAMES.signatory;
}

function SendersWord({ facts }: { facts: LabelledFact[] }): ReactNode {
  const locale = useLocale();
  return facts.map(({ label, value }) => (
    <Fact
      key={label.en}
      label={joinWithDots(label[locale], SOURCE_NAMES.sender[locale])}
      value={value}
    />
  ));
}

export function SignerCard(props: { signer: ReportedSigner; verdict: Verdict }): ReactNode {
  const t = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const { name, taxId, representativeTaxId } = props.signer;
  const certified = (label: string): string =>
    joinWithDots(label, SOURCE_NAMES.certificate[locale]);
  const capacity = capacityOf(props.signer)[locale];
  return (
    <EvidenceCard evidence={props.signer} verdict={props.verdict}>
      <Fact label={joinWithDots(capacity, t.withEfirmaOf)} value={name ?? t.unreadable} />
      <Fact label={certified(t.taxId)} value={taxId ?? t.unreadable} />
      {representativeTaxId && (
        <Fact label={certified(t.representativeTaxId)} value={representativeTaxId} />
      )}
      <SendersWord facts={sendersWordOn(props.signer)} />
    </EvidenceCard>
  );
}

export function SimpleSignerCard(props: {
  signer: ReportedSimpleSigner;
  verdict: Verdict;
}): ReactNode {
  const locale = useLocale();
  return (
    <EvidenceCard evidence={props.signer} verdict={props.verdict}>
      <Fact
        label={joinWithDots(capacityOf(props.signer)[locale], METHOD_NAMES.autograph[locale])}
        value={props.signer.email}
      />
      <SendersWord facts={sendersWordOnSimple(props.signer)} />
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
