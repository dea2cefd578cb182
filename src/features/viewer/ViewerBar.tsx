import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/Frame';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useWordRoom } from '@/components/use-word-room';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { COLUMN_WIDTH, CONTROL_HEIGHT, radius, space } from '@/theme';
import { JumpSheet } from './JumpSheet';
import { PageTools } from './PageTools';
import type { Viewer } from './use-viewer';

const BUTTON_EMS = 8.75;

interface Props {
  viewer: Viewer;
  /** A round button. */
  aside: ReactNode;
  /** The main button. */
  children: ReactNode;
}

/** Where it is narrow, the page number opens the tools. */
export function ViewerBar({ viewer, aside, children }: Props): ReactNode {
  const { position } = viewer;
  const t = useTexts(DOCUMENT_TEXTS);
  const styles = useStyles();
  const buttonRoom = useWordRoom('strong', BUTTON_EMS);
  const [isWide, setIsWide] = useState(false);
  const [wantsTools, setWantsTools] = useState<boolean>();
  // Not the tools' own, since they mount afresh when the phone is turned.
  const [isJumping, setIsJumping] = useState(false);
  const showsTools = wantsTools ?? isWide;
  const tools = showsTools && position && (
    <PageTools viewer={viewer} position={position} onJump={() => setIsJumping(true)} />
  );

  return (
    <View
      style={[layout.column, styles.bar]}
      onLayout={event => setIsWide(event.nativeEvent.layout.width > COLUMN_WIDTH - space.xxl * 2)}
    >
      {!isWide && tools}
      <View style={styles.row}>
        {position ? (
          <Touchable
            role="button"
            aria-label={t.pagePosition(position.page, position.pageCount)}
            aria-expanded={showsTools}
            onPress={() => setWantsTools(!showsTools)}
            style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
          >
            <Text variant="label" tone="primary" maxFontSizeMultiplier={1.3} style={styles.digits}>
              {`${position.page} / ${position.pageCount}`}
            </Text>
          </Touchable>
        ) : (
          <View aria-hidden style={styles.pill}>
            <Text variant="label" tone="neutral">
              – / –
            </Text>
          </View>
        )}
        {isWide && tools}
        <View style={styles.round}>{aside}</View>
        <View style={buttonRoom}>{children}</View>
      </View>
      <JumpSheet
        visible={isJumping}
        pageCount={position?.pageCount ?? 1}
        onGoTo={viewer.goTo}
        onClose={() => setIsJumping(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  pill: {
    minWidth: 68,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  digits: { fontVariant: ['tabular-nums'] },
  round: { height: CONTROL_HEIGHT, justifyContent: 'center' },
}));
