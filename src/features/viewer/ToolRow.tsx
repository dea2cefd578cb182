import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { radius, space } from '@/theme';

export function ToolRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tools}>{children}</View>;
}

const useStyles = makeStyles(colors => ({
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));
