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
import { presetOf, type Period } from './periods';
import type { InboxFilters } from './use-inbox-filters';

interface ChipProps {
  icon: IconName;
  label: string;
  /** A long name is shortened before it takes another line. */
  shortens?: boolean;
  onClear: () => void;
}

function FilterChip({ icon, label, shortens, onClear }: ChipProps): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const styles = useStyles();
  return (
    <View style={[styles.place, shortens && styles.rest]}>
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
    </View>
  );
}

interface Props {
  filters: InboxFilters;
  /** The search field has given its place to something else. */
  showsSearch: boolean;
}

/** What narrows the list besides its tab. A tap lifts it. */
export function ActiveFilters({ filters, showsSearch }: Props): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const format = useFormat();
  const styles = useStyles();
  const { period, sender } = filters.narrowing;
  const search = showsSearch && filters.view.q;

  function nameOf(days: Period): string {
    const preset = presetOf(days);
    if (preset) return t[preset];
    return [...new Set([format.date(days.from), format.date(days.to)])].join(' – ');
  }

  if (!search && !period && !sender && !filters.view.bulkSendId) return null;
  return (
    <View style={[layout.column, styles.chips]}>
      {search && <FilterChip icon="search" label={search} onClear={() => filters.setTyped(null)} />}
      {filters.view.bulkSendId && (
        <FilterChip icon="layers-outline" label={t.bulkSend} onClear={filters.leaveBulkSend} />
      )}
      {period && (
        <FilterChip
          icon="calendar-outline"
          label={nameOf(period)}
          onClear={() => filters.narrow({ sender })}
        />
      )}
      {sender && (
        <FilterChip
          icon="person-outline"
          label={sender.name}
          shortens
          onClear={() => filters.narrow({ period })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.xs },
  place: { maxWidth: '100%', alignItems: 'flex-start' },
  rest: { flexGrow: 1, flexBasis: 2.5 * TOUCH_TARGET },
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
