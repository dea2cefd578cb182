import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useScreenHeading } from '@/components/screen-heading';
import { SealMark } from '@/components/SealMark';
import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  title: string;
  message: string;
  /** At the foot of the page. It scrolls with it, and leaves the keyboard's room to the form. */
  aside: ReactNode;
  children: ReactNode;
}

export function StepFrame({ title, message, aside, children }: Props): ReactNode {
  return (
    <Screen compact leading="none">
      <View style={styles.middle}>
        <Greeting title={title} message={message} />
        {children}
      </View>
      <View style={styles.aside}>{aside}</View>
    </Screen>
  );
}

function Greeting({ title, message }: Pick<Props, 'title' | 'message'>): ReactNode {
  useScreenHeading(title);
  return (
    <View style={styles.brand}>
      <SealMark size={96} />
      <Text role="heading" variant="display" center>
        {title}
      </Text>
      <Text tone="neutral" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingBottom: space.xl },
  aside: { gap: space.lg },
  brand: { alignItems: 'center', gap: space.md, paddingBottom: space.lg },
});
