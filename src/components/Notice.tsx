import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { radius, space, tint, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  waiting: 'warning',
  bad: 'alert-circle',
};

interface Props {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** A TextButton. */
  action?: ReactNode;
}

export function Notice({ tone, message, icon = ICONS[tone], action }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.ground, { backgroundColor: colors.card }]}>
      <View style={[styles.notice, { backgroundColor: tint(colors[tone]) }]}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.words}>
          <Text
            role={tone === 'bad' ? 'alert' : undefined}
            aria-live="polite"
            variant="detail"
            tone={tone}
          >
            {message}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.input, overflow: 'hidden' },
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1 },
  action: { alignItems: 'flex-start', marginLeft: -space.xs, marginBottom: -space.md },
});
