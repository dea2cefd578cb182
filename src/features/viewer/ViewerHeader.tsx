import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { usePageTitle } from '@/device/page-title';
import { COMMON_TEXTS } from '@/lang/common';
import { space } from '@/theme';

interface Props {
  title: string;
  subtitle: string;
  onBack: () => void;
  /** Round buttons. */
  children: ReactNode;
}

export function ViewerHeader({ title, subtitle, onBack, children }: Props): ReactNode {
  const { back } = useTexts(COMMON_TEXTS);
  usePageTitle(title);
  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-back" label={back} onPress={onBack} />
      <View style={styles.words}>
        <Text role="heading" variant="strong" center numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="caption" tone="neutral" center numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
