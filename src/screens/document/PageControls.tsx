import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_ZOOM, MIN_ZOOM, type Position } from '@viewer/protocol';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { FLOATING_SHADOW, opacity, radius, space, TOUCH_TARGET } from '@/theme';
import { JumpSheet } from './JumpSheet';

interface ControlProps {
  label: string;
  icon?: IconName;
  disabled: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Control({ label, icon, disabled, onPress, children }: ControlProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.control,
        pressed && styles.pressed,
        disabled && icon && styles.disabled,
      ]}
    >
      {icon ? <Icon name={icon} size={20} color={colors.onFill} /> : children}
    </Pressable>
  );
}

interface Props {
  position: Position;
  onGoTo: (page: number) => void;
  onZoom: (direction: 'in' | 'out') => void;
}

export function PageControls({ position, onGoTo, onZoom }: Props): ReactNode {
  const { page, pageCount, zoom } = position;
  const t = useTexts(DOCUMENT_TEXTS);
  const styles = useStyles();
  const [isJumping, setIsJumping] = useState(false);

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <View style={styles.pill}>
        <Control
          icon="chevron-back"
          label={t.previousPage}
          disabled={page === 1}
          onPress={() => onGoTo(page - 1)}
        />
        <Control
          label={t.pagePosition(page, pageCount)}
          disabled={pageCount === 1}
          onPress={() => setIsJumping(true)}
        >
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.position}>
            {`${page} / ${pageCount}`}
          </Text>
        </Control>
        <Control
          icon="chevron-forward"
          label={t.nextPage}
          disabled={page === pageCount}
          onPress={() => onGoTo(page + 1)}
        />
      </View>
      <View style={styles.pill}>
        <Control
          icon="remove"
          label={t.zoomOut}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom('out')}
        />
        <Control
          icon="add"
          label={t.zoomIn}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom('in')}
        />
      </View>
      <JumpSheet
        visible={isJumping}
        pageCount={pageCount}
        onGoTo={onGoTo}
        onClose={() => setIsJumping(false)}
      />
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.overlay,
    boxShadow: FLOATING_SHADOW,
  },
  control: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  position: { color: colors.onFill, fontVariant: ['tabular-nums'] },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
