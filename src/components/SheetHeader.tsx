import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { radius, space, TOUCH_TARGET } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** A dialog cannot be dragged away. */
  hasHandle: boolean;
  onClose?: () => void;
}

export function SheetHeader({ title, hasHandle, onClose }: Props): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={[styles.top, hasHandle && styles.handle]} />
      <Text role="heading" aria-level={2} variant="title" center>
        {title}
      </Text>
      {onClose && (
        <Touchable
          role="button"
          aria-label={t.dismiss}
          onPress={onClose}
          style={({ pressed }) => [styles.close, pressed && styles.pressed]}
        >
          <Icon name="close" tone="neutral" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: TOUCH_TARGET + space.sm,
  },
  top: { height: 5 },
  handle: { width: 40, borderRadius: radius.full, backgroundColor: colors.hairline },
  close: {
    position: 'absolute',
    top: space.lg + space.xs,
    right: space.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { backgroundColor: colors.pressed },
}));
