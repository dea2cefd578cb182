import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { onKeys } from '@/device/keyboard';
import { callFromGesture, LivePath, useLiveValue } from '@/device/live-path';
import { AUTOGRAPH_TEXTS } from '@/lang/autograph';
import { radius, space } from '@/theme';
import { Ink, PAPER, PEN } from './Ink';
import { extendStroke, pathOfStroke, type Stroke } from './strokes';
import { useKeyboardPen } from './use-keyboard-pen';

interface Props {
  strokes: readonly Stroke[];
  onStroke: (stroke: Stroke) => void;
}

/** The stroke under the finger is drawn on the UI thread, and handed to React when it ends. */
export function AutographPad({ strokes, onStroke }: Props): ReactNode {
  const t = useTexts(AUTOGRAPH_TEXTS);
  const size = useLiveValue({ width: Infinity, height: Infinity });
  const keyboardPen = useKeyboardPen(onStroke);
  const [hasKeys, setHasKeys] = useState(false);
  const penDown = useLiveValue(false);
  const currentStroke = useLiveValue<Stroke>([]);

  // It stays until React has drawn it, or it would blink.
  useEffect(() => {
    if (!penDown.get()) currentStroke.set([]);
  }, [strokes, penDown, currentStroke]);

  const draw = Gesture.Pan()
    .withTestId('autograph')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(point => {
      penDown.set(true);
      currentStroke.set(extendStroke([], point, size.get()));
    })
    .onUpdate(point => {
      currentStroke.set(extendStroke(currentStroke.get(), point, size.get()));
    })
    .onFinalize(() => {
      if (penDown.get()) callFromGesture(onStroke, currentStroke.get());
      penDown.set(false);
    });

  return (
    <GestureDetector gesture={draw}>
      <View
        {...onKeys({
          handle: key => keyboardPen.obey(key, size.get()),
          onReached: () => setHasKeys(true),
          onLeft() {
            setHasKeys(false);
            keyboardPen.putAway();
          },
        })}
        accessible
        role="img"
        aria-label={t.pad}
        collapsable={false}
        style={styles.pad}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <View style={styles.sheet}>
          <View style={styles.line}>
            <Text variant="caption" center style={styles.hint}>
              {hasKeys ? t.keysHint : t.padHint}
            </Text>
          </View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Ink strokes={strokes} />
            {keyboardPen.tip && (
              <>
                <Path {...PEN} d={pathOfStroke(keyboardPen.stroke)} />
                <Circle cx={keyboardPen.tip.x} cy={keyboardPen.tip.y} r={5} fill={PAPER.primary} />
              </>
            )}
            <LivePath {...PEN} value={currentStroke} pathOf={pathOfStroke} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: PAPER.outline,
    backgroundColor: PAPER.card,
  },
  sheet: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  line: {
    margin: space.xl,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: PAPER.outline,
  },
  hint: { color: PAPER.neutral },
});
