import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  /** The start of a sentence that the title ends. */
  lead?: string;
  title: string;
  subtitle?: string | null;
  /** Pills. */
  children?: ReactNode;
}

/** The top of a detail screen: a status disc, a title and its pills. */
export function Hero({ icon, tone, lead, title, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      <Disc icon={icon} tone={tone} />
      <View style={styles.words}>
        {lead ? (
          <Text tone="neutral" center>
            {lead}
          </Text>
        ) : null}
        <Text role="heading" variant="title" center>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="neutral" center>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.pills}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md },
  words: { alignSelf: 'stretch', gap: space.xs },
  pills: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm },
});
