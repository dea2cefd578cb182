import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHARACTER_NAMES } from '@core/messages/terms';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useLocale, useTexts } from '@/contexts/language';
import { DocumentHash } from '@/features/signing/DocumentHash';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import type { BatchEntry } from './use-batch';

export function BatchCard({ envelope, participant, job, obstacle, retry }: BatchEntry): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const sign = useTexts(SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const character = participant?.character && CHARACTER_NAMES[participant.character][locale];

  return (
    <Card padded>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="strong">
          {envelope?.title ?? (obstacle ? t.unknownEnvelope : common.loading)}
        </Text>
        {envelope && (
          <Text variant="caption" tone="neutral">
            {sign.sentBy(envelope.ownerName || envelope.ownerEmail)}
          </Text>
        )}
        {participant && (
          <View style={styles.character}>
            <Pill
              icon="create"
              tone="primary"
              label={joinWithDots(character, participant.expectedTaxId)}
            />
          </View>
        )}
      </View>
      {obstacle ? (
        <Notice
          tone="waiting"
          message={obstacle[locale]}
          action={retry && <TextButton label={common.retry} onPress={retry} />}
        />
      ) : (
        envelope?.documents.map(document => (
          <DocumentHash
            key={document.id}
            computing
            document={document}
            hash={job?.documentHashes[document.id]}
          />
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  character: { alignItems: 'flex-start', paddingTop: space.xs },
});
