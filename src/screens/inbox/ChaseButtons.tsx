import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CHOSEN_ENVELOPES } from '@core/schemas/inbox';
import { useOnline } from '@/api/use-online';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { SELECTION_TEXTS } from '@/lang/inbox-selection';
import { FLOATING_SHADOW, opacity, radius, ROW_HEIGHT, space } from '@/theme';
import type { Selection } from './use-selection';

const ACTIONS = [
  { name: 'remind', icon: 'notifications-outline', tone: 'primary' },
  { name: 'download', icon: 'download-outline', tone: 'primary' },
  { name: 'void', icon: 'ban-outline', tone: 'bad' },
] as const;
export type SelectionAction = (typeof ACTIONS)[number]['name'];

interface Props {
  selection: Selection;
  onAct: (action: SelectionAction) => void;
}

export function ChaseButtons({ selection: { chosen, reach }, onAct }: Props): ReactNode {
  const t = useTexts(SELECTION_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  const online = useOnline();
  const isReady = online && chosen.length > 0 && reach !== 'loading';
  const tooManyToName = isReady && chosen.length > MAX_CHOSEN_ENVELOPES && reach !== 'whole';

  return (
    <>
      {(!online || tooManyToName) && (
        <Text variant="caption" tone="neutral" center>
          {online ? t.downloadLimit(MAX_CHOSEN_ENVELOPES) : common.needsConnection}
        </Text>
      )}
      <View style={styles.bar}>
        {ACTIONS.map(({ name, icon, tone }) => {
          const disabled = !isReady || (name === 'download' && tooManyToName);
          return (
            <Touchable
              key={name}
              role="button"
              disabled={disabled}
              onPress={() => onAct(name)}
              style={({ pressed }) => [
                styles.button,
                pressed && styles.pressed,
                disabled && styles.disabled,
              ]}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="tag" tone={tone} center maxFontSizeMultiplier={1.3}>
                {t[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
