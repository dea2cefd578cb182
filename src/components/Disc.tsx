import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { radius, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export const DISC_SIZE = 64;

export function Disc({ icon, tone, size = DISC_SIZE }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
