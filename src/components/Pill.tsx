import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { radius, space, tint, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** The larger form, for the screen's ground rather than a card. */
  raised?: boolean;
}

export function Pill({ label, tone, icon, raised }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.ground, { backgroundColor: colors.card }]}>
      <View style={[styles.pill, raised ? styles.raised : { backgroundColor: tint(colors[tone]) }]}>
        {icon && <Icon name={icon} size={raised ? 16 : 14} tone={tone} />}
        <Text variant={raised ? 'label' : 'tag'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { maxWidth: '100%', borderRadius: radius.card, overflow: 'hidden' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
  },
  raised: { paddingHorizontal: space.lg, paddingVertical: space.sm - 1 },
  label: { flexShrink: 1 },
});
