import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Usage } from '@core/schemas/usage';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { formatNumber } from '@/lang/texts';
import { USAGE_TEXTS } from '@/lang/usage';
import { opacity, space } from '@/theme';
import { monthName } from './month-name';

const HEIGHT = 112;
/** An empty month still shows where its bar would be. */
const STUB = 2;
const BAR_SHARE = 0.62;

export function UsageChart({ month, months }: Pick<Usage, 'month' | 'months'>): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  const locale = useLocale();
  const colors = useColors();
  const most = Math.max(...months.map(({ records }) => records));
  const slot = 100 / months.length;
  const spoken = months.map(bar => `${monthName(bar.month, locale)}: ${formatNumber(bar.records)}`);

  return (
    <View accessible role="img" aria-label={[t.chart, ...spoken].join('. ')} style={styles.chart}>
      <Text variant="caption" tone="neutral" center>
        {t.chart}
      </Text>
      <Text variant="caption" tone="neutral">
        {most > 0 ? formatNumber(most) : ' '}
      </Text>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={1} fill={colors.hairline} />
        {months.map((bar, index) => {
          const height = STUB + ((HEIGHT - STUB) * bar.records) / (most || 1);
          const isChosen = bar.month === month;
          return (
            <Rect
              key={bar.month}
              x={`${slot * (index + (1 - BAR_SHARE) / 2)}%`}
              y={HEIGHT - height}
              width={`${slot * BAR_SHARE}%`}
              height={height}
              rx={space.xs}
              fill={isChosen ? colors.primary : colors.neutral}
              fillOpacity={isChosen ? 1 : opacity.pressed}
            />
          );
        })}
      </Svg>
      <View style={styles.initials}>
        {months.map(bar => (
          <Text
            key={bar.month}
            variant="tag"
            tone={bar.month === month ? 'primary' : 'neutral'}
            center
            maxFontSizeMultiplier={1.3}
            style={styles.initial}
          >
            {monthName(bar.month, locale).charAt(0)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  initials: { flexDirection: 'row' },
  initial: { flex: 1 },
});
