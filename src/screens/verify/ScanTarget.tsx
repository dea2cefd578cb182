import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/theme';
import { opacity, radius } from '@/theme';

const HALF = 110;
const CURVE = radius.sheet;
const STRAIGHT = 2 * (HALF - CURVE);
const ARM = 22;

function arc(x: number, y: number): string {
  return `a${CURVE} ${CURVE} 0 0 1 ${x * CURVE} ${y * CURVE}`;
}

const EVERYWHERE = 'M-4000 -4000h8000v8000h-8000z';
const WINDOW = `M${-HALF} ${CURVE - HALF}${arc(1, -1)}h${STRAIGHT}${arc(1, 1)}v${STRAIGHT}${arc(-1, 1)}h${-STRAIGHT}${arc(-1, -1)}z`;
const CORNER = `M${-HALF} ${CURVE + ARM - HALF}v${-ARM}${arc(1, -1)}h${ARM}`;

/** Dims the camera's picture around a window with four corners. */
export function ScanTarget(): ReactNode {
  const { backdrop, onFill } = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-170 -210 340 480"
      style={StyleSheet.absoluteFill}
    >
      <Path d={EVERYWHERE + WINDOW} fillRule="evenodd" fill={backdrop} opacity={opacity.backdrop} />
      {[0, 90, 180, 270].map(turn => (
        <Path
          key={turn}
          d={CORNER}
          transform={`rotate(${turn})`}
          fill="none"
          stroke={onFill}
          strokeWidth={6}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
