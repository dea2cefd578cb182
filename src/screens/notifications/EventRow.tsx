import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventType, FeedEvent } from '@core/schemas/event';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccount } from '@/contexts/account';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { useOpenBeside } from '@/contexts/open-beside';
import { makeStyles, useColors } from '@/contexts/theme';
import { eventText } from '@/lang/event-text';
import { NOTIFICATIONS_TEXTS } from '@/lang/notifications';
import { routes } from '@/routes';
import { radius, space, tint, type Tone } from '@/theme';

type Mark = [IconName, Tone];

const YOUR_TURN: Mark = ['create', 'primary'];
const OTHER: Mark = ['information-circle', 'neutral'];
const MARKS: Partial<Record<EventType, Mark>> = {
  sent: ['paper-plane', 'primary'],
  viewed: ['eye', 'neutral'],
  commented: ['chatbubble', 'primary'],
  approved: ['checkmark-circle', 'good'],
  signed: ['checkmark-circle', 'good'],
  completed: ['checkmark-done-circle', 'good'],
  sealed: ['shield-checkmark', 'good'],
  rejected: ['close-circle', 'bad'],
  voided: ['close-circle', 'bad'],
  reminded: ['alarm', 'waiting'],
  rescheduled: ['calendar', 'neutral'],
  account_closed: ['person-remove', 'waiting'],
  mail_undelivered: ['warning', 'waiting'],
};

interface Props {
  event: FeedEvent;
  unread: boolean;
}

export const EventRow = memo(function EventRow({ event, unread }: Props): ReactNode {
  const t = useTexts(NOTIFICATIONS_TEXTS);
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const { openId, open } = useOpenBeside();
  const isOpen = event.envelopeId === openId;
  const sentence = eventText(event, useAccount().id, useLocale());
  const [icon, tone] = event.yourTurn ? YOUR_TURN : (MARKS[event.type] ?? OTHER);

  return (
    <Touchable
      role="button"
      onPress={() => open(routes.envelope(event.envelopeId))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {isOpen && <View style={styles.open} />}
      <View style={[styles.mark, { backgroundColor: tint(colors[tone]) }]}>
        <Icon name={icon} size={20} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant={unread ? 'label' : 'detail'}>{sentence}</Text>
        {event.reason && event.actorId ? (
          <Text variant="caption" numberOfLines={3}>{`“${event.reason}”`}</Text>
        ) : null}
        <View style={styles.source}>
          <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.title}>
            {event.envelopeTitle}
          </Text>
          <Text variant="caption" tone="neutral">{`· ${format.recent(event.createdAt)}`}</Text>
        </View>
      </View>
      <View style={styles.dotRoom}>
        {unread && <View role="img" aria-label={t.unread} style={styles.dot} />}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  open: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    backgroundColor: tint(colors.primary),
  },
  mark: {
    borderRadius: radius.full,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: 2 },
  source: { flexDirection: 'row', gap: space.xs },
  title: { flexShrink: 1000 },
  dotRoom: { width: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.primary },
}));
