import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WARNING_MESSAGES } from '@core/messages/warnings';
import { displayEmail } from '@core/email';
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
import { CORRECTION_TEXTS } from '@/lang/correction';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { partText } from '@/lang/participant';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import { ParticipantFacts } from './ParticipantFacts';

interface Props {
  envelope: Envelope;
  onCorrect: (participant: Participant) => void;
}

export function ParticipantProgress({ envelope, onCorrect }: Props): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const { correct, correctNamed } = useTexts(CORRECTION_TEXTS);
  const warningTexts = useTexts(WARNING_MESSAGES);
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

  function summaryOf(participant: Participant): { title: string; detail: string } {
    const { name, email, lastMail, actedAt } = participant;
    const reminded = !actedAt && lastMail?.occasion === 'reminder' && lastMail.status === 'sent';
    return {
      title: email === user.email ? t.you(name) : name,
      detail: joinWithDots(
        partText(participant, locale),
        latestNews(participant),
        reminded && t.reminded,
      ),
    };
  }

  function troubleOf(participant: Participant): ReactNode {
    const { name, email, lastMail, mailUndelivered, correctableFields, warnings } = participant;
    const isCorrectable = correctableFields.length > 0;
    const mistakes = [
      ...(mailUndelivered ? [t.undelivered(displayEmail(email))] : []),
      ...(isCorrectable ? warnings.map(warning => warningTexts[warning]) : []),
    ];
    const isWaiting = !mailUndelivered && lastMail?.status === 'waiting';
    const lines = isWaiting ? [t.mailWaiting, ...mistakes] : mistakes;
    if (lines.length === 0) return null;
    return (
      <View style={[styles.warning, participant.role === 'observer' && styles.underRow]}>
        {lines.map(line => (
          <Text key={line} variant="detail" tone="waiting">
            {line}
          </Text>
        ))}
        {isCorrectable && mistakes.length > 0 && (
          <TextButton
            icon="create-outline"
            label={correct}
            accessibilityLabel={correctNamed(name)}
            onPress={() => onCorrect(participant)}
          />
        )}
      </View>
    );
  }

  function stepOf(participant: Participant): TimelineStep {
    return {
      ...summaryOf(participant),
      key: participant.id,
      state: stateOf(participant),
      children: (
        <>
          <ParticipantFacts envelope={envelope} participant={participant} />
          {troubleOf(participant)}
        </>
      ),
    };
  }

  function observerRow(observer: Participant): ReactNode {
    const { title, detail } = summaryOf(observer);
    const address = envelope.myPermissions.includes('track')
      ? `\n${displayEmail(observer.email)}`
      : '';
    return (
      <View key={observer.id}>
        <Row icon="person-outline" title={title} subtitle={detail + address} />
        {troubleOf(observer)}
      </View>
    );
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
          <Card>{observers.map(observerRow)}</Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: space.xs, alignItems: 'flex-start' },
  underRow: { margin: space.lg, marginTop: -space.sm },
});
