import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths } from '@core/mexico-city';
import type { Usage } from '@core/schemas/usage';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { USAGE_TEXTS } from '@/lang/usage';
import { space } from '@/theme';
import { monthName } from './month-name';

interface Props {
  usage: Usage;
  owner?: string;
  onChange: (month: string) => void;
}

export function MonthBar({ usage: { month, months }, owner, onChange }: Props): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  const locale = useLocale();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-back"
        label={t.earlier}
        repeatable
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View style={styles.month}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="strong" center>
          {monthName(month, locale)}
        </Text>
        <Text variant="caption" tone="neutral" center>
          {owner}
        </Text>
      </View>
      <RoundButton
        icon="chevron-forward"
        label={t.later}
        repeatable
        disabled={month === months.at(-1)?.month}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  month: { flex: 1 },
});
