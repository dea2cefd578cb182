import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { actingOrder, participantsInTurn } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Timeline, type StepState, type TimelineStep } from '@/components/Timeline';
import { useAccount } from '@/contexts/account';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';

interface Props {
  envelope: Envelope;
  onCorrect: (participant: Participant) => void;
}

export function ParticipantProgress({ envelope, onCorrect }: Props): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const menu = useTexts(ENVELOPE_MENU_TEXTS);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const user = useAccount();
  const inTurn = participantsInTurn(envelope);
  const observers = envelope.participants.filter(({ role }) => role === 'observer');

  function stateOf(participant: Participant): StepState {
    if (participant.status === 'done') return 'done';
    if (participant.status === 'rejected') return 'failed';
    return inTurn.includes(participant) ? 'current' : 'pending';
  }

  function latestNews({ status, role, actedAt, viewedAt, lastMail }: Participant): string {
    if (actedAt && status === 'rejected') return t.rejected(dateTime(actedAt));
    if (actedAt) return (role === 'reviewer' ? t.approved : t.signed)(dateTime(actedAt));
    if (status === 'pending') return t.pending;
    if (viewedAt) return t.viewed(dateTime(viewedAt));
    return lastMail?.status === 'sent' ? t.notified : t.notOpened;
  }

  function mailTrouble({ email, lastMail, mailUndelivered }: Participant): string | null {
    if (mailUndelivered) return t.undelivered(email);
    return lastMail?.status === 'waiting' ? t.mailWaiting : null;
  }

  function stepOf(participant: Participant): TimelineStep {
    const { id, name, email, role, character, lastMail, actedAt } = participant;
    const part = character ? CHARACTER_NAMES[character] : ROLE_NAMES[role];
    const trouble = mailTrouble(participant);
    const reminded = !actedAt && lastMail?.occasion === 'reminder' && lastMail.status === 'sent';
    const correction = participant.correctableFields.length > 0 && (
      <TextButton
        icon="create-outline"
        label={menu.correct}
        accessibilityLabel={menu.correctNamed(name)}
        onPress={() => onCorrect(participant)}
      />
    );
    return {
      key: id,
      title: email === user.email ? t.you(name) : name,
      detail: joinWithDots(part[locale], latestNews(participant), reminded && t.reminded),
      state: stateOf(participant),
      children: trouble !== null && (
        <View style={styles.warning}>
          <Text variant="detail" tone="waiting">
            {trouble}
          </Text>
          {participant.mailUndelivered && correction}
        </View>
      ),
    };
  }

  return (
    <>
      <Section icon="git-commit-outline" title={t.progress}>
        <Card>
          <Timeline steps={actingOrder(envelope.participants).map(stepOf)} />
        </Card>
      </Section>
      {observers.length > 0 && (
        <Section icon="eye-outline" title={t.observers}>
          <Card>
            {observers.map(stepOf).map(({ key, title, detail, children }) => (
              <View key={key}>
                <Row icon="person-outline" title={title} subtitle={detail} />
                {children && <View style={styles.underRow}>{children}</View>}
              </View>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: space.xs, alignItems: 'flex-start' },
  underRow: { margin: space.lg, marginTop: -space.sm },
});
