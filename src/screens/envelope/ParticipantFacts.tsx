import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayEmail } from '@core/email';
import { signedWithCompanyCredential } from '@core/format-1/signer';
import { SOURCE_NAMES } from '@core/messages/terms';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { onBehalfText } from '@/lang/participant';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';

interface Props {
  envelope: Envelope;
  participant: Participant;
}

/** Whom someone represents, and on whose word. The sender also sees what they typed. */
export function ParticipantFacts({ envelope, participant }: Props): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const locale = useLocale();
  const { id, email, character, expectedTaxId } = participant;

  function certificatesWord(): string | null {
    const signature = envelope.signatures.find(({ participantId }) => participantId === id);
    if (character !== 'legal_representative' || !signature?.certHolderName) return null;
    const holder = `${signature.certHolderName} (${signature.certSubjectTaxId})`;
    return signedWithCompanyCredential(participant, signature.certSubjectTaxId)
      ? t.representedBy(holder, expectedTaxId ?? '')
      : holder;
  }

  const wordOf = (source: keyof typeof SOURCE_NAMES, words: string | null): ReactNode =>
    words !== null && (
      <View style={styles.fact}>
        <Text variant="caption" tone="neutral">
          {SOURCE_NAMES[source][locale]}
        </Text>
        <Text selectable variant="detail">
          {words}
        </Text>
      </View>
    );

  return (
    <>
      {envelope.myPermissions.includes('track') && (
        <Text selectable variant="caption" tone="neutral">
          {joinWithDots(displayEmail(email), expectedTaxId)}
        </Text>
      )}
      {wordOf('sender', onBehalfText(participant, locale))}
      {wordOf('certificate', certificatesWord())}
    </>
  );
}

const styles = StyleSheet.create({ fact: { marginTop: space.sm } });
