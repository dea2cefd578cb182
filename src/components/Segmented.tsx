import type { ReactNode } from 'react';
import { makeStyles } from '@/contexts/theme';
import { space, TOUCH_TARGET } from '@/theme';
import { ChoiceOptions, type ChoiceProps } from './ChoiceOptions';

/** A switch of two or three parts. They stack where their words do not fit. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  return <ChoiceOptions {...props} look={useStyles()} />;
}

const useStyles = makeStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  pill: { paddingHorizontal: space.sm, minWidth: TOUCH_TARGET },
}));
