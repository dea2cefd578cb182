import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, type Tone } from '@/theme';
import { Disc, DISC_SIZE } from './Disc';
import type { IconName } from './Icon';
import { useScreenHeading } from './screen-heading';
import { TeamLogo } from './TeamLogo';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  /** The start of a sentence that the title ends. */
  lead?: string;
  title: string;
  subtitle?: string | null;
  /** A team's logo, in place of the disc. */
  logoUrl?: string | null;
  /** With the screen to itself. Otherwise the disc is as tall as the round buttons beside it. */
  large?: boolean;
  /** Pills. */
  children?: ReactNode;
}

/** The top of a detail screen: a status disc, a title and its pills. */
export function Hero(props: Props): ReactNode {
  const { icon, tone, lead, title, subtitle, logoUrl = null, large, children } = props;
  const size = large ? DISC_SIZE : TOUCH_TARGET;
  useScreenHeading(title);
  return (
    <View style={styles.hero}>
      <TeamLogo
        url={logoUrl}
        height={size}
        fallback={<Disc icon={icon} tone={tone} size={size} />}
      />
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
  hero: { alignItems: 'center', gap: space.sm },
  words: { alignSelf: 'stretch', gap: 2 },
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.sm,
  },
});
