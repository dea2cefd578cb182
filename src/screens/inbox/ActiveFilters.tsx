import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/Frame';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat, useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { FILTER_TEXTS } from '@/lang/inbox-filters';
import { opacity, radius, space, TOUCH_TARGET } from '@/theme';
import type { InboxFilters } from './use-inbox-filters';

interface ChipProps {
  icon: IconName;
  label: string;
  onClear: () => void;
}

function FilterChip({ icon, label, onClear }: ChipProps): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={t.clear(label)}
      onPress={onClear}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={styles.chip}>
        <Icon name={icon} size={14} tone="primary" />
        <Text variant="tag" tone="primary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="close" size={16} tone="primary" />
      </View>
    </Touchable>
  );
}

/** What narrows the list besides its tab. A tap lifts it. */
export function ActiveFilters({ filters }: { filters: InboxFilters }): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const format = useFormat();
  const styles = useStyles();
  const { period, sender } = filters.narrowing;
  if (!period && !sender && !filters.view.bulkSendId) return null;
  return (
    <View style={[layout.column, styles.chips]}>
      {filters.view.bulkSendId && (
        <FilterChip icon="layers-outline" label={t.bulkSend} onClear={filters.leaveBulkSend} />
      )}
      {period && (
        <FilterChip
          icon="calendar-outline"
          label={[...new Set([format.date(period.from), format.date(period.to)])].join(' – ')}
          onClear={() => filters.narrow({ sender })}
        />
      )}
      {sender && (
        <FilterChip
          icon="person-outline"
          label={sender.name}
          onClear={() => filters.narrow({ period })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.xs },
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs + 2,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
}));
