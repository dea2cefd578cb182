import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { INBOX_FILTERS } from '@core/schemas/envelope';
import type { InboxTab } from '@/api/inbox-view';
import { Chips } from '@/components/Chips';
import { layout } from '@/components/Frame';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { FORM_FACTOR } from '@/device/form-factor';
import { INBOX_TAB_TEXTS, INBOX_TEXTS } from '@/lang/inbox';
import { formatNumber } from '@/lang/texts';
import { space } from '@/theme';

const TABS: InboxTab[] = ['all', ...INBOX_FILTERS];

interface Props {
  tab: InboxTab;
  toActCount: number | undefined;
  onChange: (tab: InboxTab) => void;
}

export function FilterBar({ tab, toActCount, onChange }: Props): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const names = useTexts(INBOX_TAB_TEXTS);
  const hasRail = useLayout() === 'rail';
  const hasMouse = FORM_FACTOR === 'desk';

  // The last count stays while another filter loads, or the chips would jump.
  const [count, setCount] = useState(0);
  if (toActCount !== undefined && toActCount !== count) setCount(toActCount);

  const options = TABS.map(value => ({
    value,
    label:
      value === 'to_act' && count > 0 ? `${names.to_act} ${formatNumber(count)}` : names[value],
  }));
  const chips = <Chips label={t.filter} options={options} value={tab} onChange={onChange} />;

  // A mouse cannot drag a row sideways, so the chips wrap or, in a narrow pane, have a scroll bar.
  if (hasMouse && hasRail) return <View style={[layout.column, styles.chips]}>{chips}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={hasMouse}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
