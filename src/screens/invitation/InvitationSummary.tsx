import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { senderText } from '@core/messages/sender';
import type { Invitation } from '@core/schemas/invitation';
import { Card } from '@/components/Card';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Hero } from '@/components/Hero';
import { Row } from '@/components/Row';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { space } from '@/theme';

/** Who asks, for what, and what to have at hand. */
export function InvitationSummary({ invitation }: { invitation: Invitation }): ReactNode {
  const t = useTexts(INVITATION_TEXTS);
  const format = useFormat();
  const { senderName, senderEmail, title, documentCount, deadlineAt, status, awaited } = invitation;
  const sender = senderText(senderName, invitation.teamName)[useLocale()];
  const role = awaited ? invitation.role : 'observer';
  const method = awaited ? invitation.method : null;

  return (
    <View style={styles.summary}>
      <Hero
        large
        logoUrl={invitation.teamLogoUrl}
        icon="mail"
        tone="primary"
        lead={t[`${role}Request`](sender)}
        title={title}
      >
        {status !== 'in_progress' && <EnvelopeStatusPill envelope={{ status, myAction: null }} />}
      </Hero>
      <Card>
        <Row
          icon="documents-outline"
          iconTone="primary"
          title={t.documents(documentCount)}
          subtitle={t.sentFrom(senderEmail)}
        />
        {method === 'efirma' && (
          <Row
            icon="key-outline"
            iconTone="primary"
            title={t.haveCredential}
            subtitle={t.haveCredentialHint}
          />
        )}
        {(role === 'reviewer' || method === 'autograph') && (
          <Row
            icon="pencil-outline"
            iconTone="primary"
            title={t.noCredential}
            subtitle={role === 'reviewer' ? t.noCredentialHint : t.simpleSignatureHint}
          />
        )}
        {awaited && deadlineAt !== null && (
          <Row
            icon="calendar-outline"
            iconTone="primary"
            title={t.deadline}
            subtitle={format.dateTime(deadlineAt)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
