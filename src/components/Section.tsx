import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useWordRoom } from './use-word-room';

interface Props {
  title: string;
  icon: IconName;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: Props): ReactNode {
  const titleRoom = useWordRoom('heading');
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading" style={titleRoom}>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  // Its target is taller than the heading, and should not push the card away.
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: -TOUCH_TARGET / 4 },
});
