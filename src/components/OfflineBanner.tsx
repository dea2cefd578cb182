import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerReachable } from '@/api/server-reachability';
import { useOnline } from '@/api/use-online';
import { useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  if (useServerReachable()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color={colors.onFill} />
      <Text variant="tag" style={styles.words}>
        {online ? t.noServerBanner : t.offlineBanner}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.overlay,
  },
  words: { flexShrink: 1, color: colors.onFill },
}));
