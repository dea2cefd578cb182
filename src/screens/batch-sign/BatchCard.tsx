import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { companyOf } from '@core/messages/company';
import { CHARACTER_NAMES } from '@core/messages/terms';
import { useHeldSummary } from '@/api/summaries';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useLocale, useTexts } from '@/contexts/language';
import { CredentialSummaryRow } from '@/features/credential/CredentialSummaryRow';
import { DocumentToSign } from '@/features/signing/DocumentToSign';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { SENDER_TEXTS } from '@/lang/sender';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import type { BatchEntry, Obstacle } from './use-batch';

const REMEDY_LABELS = {
  reload: COMMON_TEXTS.retry,
  addCredential: BATCH_SIGN_TEXTS.addCredential,
  chooseCredential: CREDENTIAL_TEXTS.choose,
  include: BATCH_SIGN_TEXTS.include,
  signAlone: BATCH_SIGN_TEXTS.signAlone,
};

interface Props {
  entry: BatchEntry;
  /** Its tax ID does not tell which e.firma signs it: several fit, or a company’s does. */
  namesCredential: boolean;
  onAction: (action: NonNullable<Obstacle['remedy']>) => void;
}

export function BatchCard({ entry, namesCredential, onAction }: Props): ReactNode {
  const { envelope, participant, credential, documentHashes, obstacle } = entry;
  const t = useTexts(BATCH_SIGN_TEXTS);
  const { sentBy, onBehalfOf } = useTexts(SIGN_TEXTS);
  const { sender } = useTexts(SENDER_TEXTS);
  const { comments } = useTexts(ENVELOPE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const character = participant?.character && CHARACTER_NAMES[participant.character][locale];
  const company = participant && companyOf(participant);
  const remedy = obstacle?.remedy;
  const summary = useHeldSummary(entry.id);
  const named = envelope ?? summary;

  return (
    <Card>
      <View style={styles.heading}>
        <View>
          <Text role="heading" aria-level={2} variant="strong">
            {named?.title ?? (obstacle ? t.unknownEnvelope : common.loading)}
          </Text>
          {named && (
            <Text variant="caption" tone="neutral">
              {sentBy(sender(named))}
            </Text>
          )}
        </View>
        {envelope && participant && !obstacle && (
          <View style={styles.pills}>
            <Pill
              icon="create"
              tone="primary"
              label={joinWithDots(character, participant.expectedTaxId)}
            />
            <Pill
              icon="chatbubble"
              tone={envelope.commentCount > 0 ? 'waiting' : 'neutral'}
              label={comments(envelope.commentCount)}
            />
          </View>
        )}
        {company ? <Text variant="label">{onBehalfOf(company)}</Text> : null}
        {envelope?.message && !obstacle ? (
          <Text selectable variant="detail">
            {envelope.message}
          </Text>
        ) : null}
        {obstacle && (
          <Notice
            tone="waiting"
            message={obstacle.reason[locale]}
            action={
              remedy && (
                <TextButton
                  label={REMEDY_LABELS[remedy][locale]}
                  onPress={() => onAction(remedy)}
                />
              )
            }
          />
        )}
      </View>
      {credential && namesCredential && (
        <CredentialSummaryRow
          chevron
          credential={credential}
          onPress={() => onAction('chooseCredential')}
        />
      )}
      {!obstacle &&
        envelope?.documents.map(document => (
          <DocumentToSign
            key={document.id}
            envelope={envelope}
            document={document}
            hash={{ value: documentHashes?.[document.id], computing: true }}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, padding: space.lg },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
