import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Hero } from './Hero';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'primary', title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Hero large icon={icon} tone={tone} title={title} subtitle={message} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  actions: { alignSelf: 'center', maxWidth: '100%', gap: space.sm },
});
