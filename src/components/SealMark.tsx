import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SEAL } from '@core/seal-drawing';
import { useColors } from '@/contexts/theme';

export function SealMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const corner = -SEAL.size / 2;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${corner} ${corner} ${SEAL.size} ${SEAL.size}`}
    >
      <Path d={SEAL.wax} fill={colors.fill} />
      {SEAL.impressions.map(({ d, width, opacity }) => (
        <Path
          key={d}
          d={d}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
