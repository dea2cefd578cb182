import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccount } from '@/contexts/account';
import { useFormat, useLocale } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { signingProgress } from '@/features/envelope/signing-progress';
import { INBOX_TEXTS } from '@/lang/inbox';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { radius, space } from '@/theme';
import { ProgressMarks } from './ProgressMarks';

export const ROW_GAP = space.md;

interface Props {
  envelope: Envelope;
  /** Given while envelopes are being chosen: a tap then toggles the row instead of opening it. */
  checked?: boolean;
  onToggle?: (id: string) => void;
  disabled?: boolean;
}

export const EnvelopeRow = memo(function EnvelopeRow(props: Props): ReactNode {
  const { envelope, checked, onToggle, disabled } = props;
  const styles = useStyles();
  const locale = useLocale();
  const format = useFormat();
  const me = participantOf(envelope, useAccount());
  const isDraft = envelope.status === 'draft';
  const choosing = checked !== undefined;

  return (
    <Touchable
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() =>
        choosing
          ? onToggle?.(envelope.id)
          : router.navigate(isDraft ? routes.draft(envelope.id) : routes.envelope(envelope.id))
      }
      style={({ pressed }) => [styles.row, checked && styles.checked, pressed && styles.pressed]}
    >
      {choosing && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={checked ? 'primary' : 'neutral'}
        />
      )}
      <View style={styles.body}>
        <Text variant="strong" numberOfLines={2}>
          {envelope.title}
        </Text>
        <Text variant="caption" tone="neutral">
          {joinWithDots(
            (me ? ROLE_NAMES[me.role] : INBOX_TEXTS.creator)[locale],
            me?.character && CHARACTER_NAMES[me.character][locale],
            format.recent(envelope.updatedAt),
          )}
        </Text>
        <View style={styles.state}>
          <EnvelopeStatusPill envelope={envelope} />
          {!isDraft && <ProgressMarks {...signingProgress(envelope)} />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: ROW_GAP,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.pressed },
  body: { flex: 1 },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.sm + 2,
  },
}));
