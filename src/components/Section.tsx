import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  icon: IconName;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} />
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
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
  title: { flex: 1 },
  // Its target is taller than the heading, and should not push the card away.
  action: { marginVertical: -space.md },
});
