import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTexts } from '@/contexts/language';
import { AUTOGRAPH_TEXTS } from '@/lang/autograph';
import { radius } from '@/theme';
import { Ink, PAPER } from './Ink';
import { AUTOGRAPH_ASPECT, boxAround, type Stroke } from './strokes';

export interface AutographImage {
  /** In base64. */
  toPng: () => Promise<string>;
}

// The pen is a share of the picture's width, so that a large autograph does not print faint.
const PEN_SHARE = 1 / 110;

// A phone draws at its screen's density. A browser would take one pixel for each point.
const IMAGE_SIZE = Platform.select({ web: { width: 960, height: 960 / AUTOGRAPH_ASPECT } });

interface Props {
  strokes: readonly Stroke[];
  ref: Ref<AutographImage>;
}

/** The autograph, cropped, exactly as it will be stored. */
export function AutographPreview({ strokes, ref }: Props): ReactNode {
  const t = useTexts(AUTOGRAPH_TEXTS);
  const svg = useRef<Svg>(null);
  const { x, y, width, height } = boxAround(strokes);

  useImperativeHandle(ref, () => ({
    toPng: () => new Promise(resolve => svg.current?.toDataURL(resolve, IMAGE_SIZE)),
  }));

  return (
    <View accessible role="img" aria-label={t.autograph} style={styles.paper}>
      <Svg ref={svg} width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Ink strokes={strokes} width={width * PEN_SHARE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: AUTOGRAPH_ASPECT,
    alignSelf: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: PAPER.hairline,
    backgroundColor: PAPER.card,
  },
});
