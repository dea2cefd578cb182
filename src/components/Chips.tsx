import type { ReactNode } from 'react';
import { makeStyles } from '@/contexts/theme';
import { space } from '@/theme';
import { ChoiceOptions, type ChoiceProps } from './ChoiceOptions';

/** A choice among more options than a switch holds. They wrap. */
export function Chips<Value>(props: ChoiceProps<Value>): ReactNode {
  return <ChoiceOptions {...props} look={useStyles()} />;
}

const useStyles = makeStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: space.xs - 1 },
  pill: {
    paddingHorizontal: space.lg - 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
