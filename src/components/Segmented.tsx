import type { ReactNode } from 'react';
import { makeStyles } from '@/contexts/theme';
import { radius, space, TOUCH_TARGET } from '@/theme';
import { ChoiceOptions, type ChoiceProps } from './ChoiceOptions';

/** A switch of two or three parts. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  return <ChoiceOptions {...props} look={useStyles()} />;
}

const useStyles = makeStyles(colors => ({
  group: { flexDirection: 'row', borderRadius: radius.full, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  pill: { paddingHorizontal: space.sm, minWidth: TOUCH_TARGET },
}));
