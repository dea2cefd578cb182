import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { radius, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

export function Disc({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={space.xxl} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  disc: {
    width: space.xxl * 2,
    height: space.xxl * 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
