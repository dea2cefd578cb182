import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { Tool } from './Tool';

interface Step<Item> {
  label: string;
  to: Item | null | undefined;
}

interface Props<Item> {
  previous: Step<Item>;
  next: Step<Item>;
  onStep: (to: Item) => void;
  /** Between the two. */
  children?: ReactNode;
}

/** Back and forth among documents or rows. */
export function StepTools<Item>({ previous, next, onStep, children }: Props<Item>): ReactNode {
  const tool = (icon: IconName, { label, to }: Step<Item>): ReactNode => (
    <Tool icon={icon} label={label} repeatable disabled={!to} onPress={() => to && onStep(to)} />
  );
  return (
    <>
      {tool('chevron-back', previous)}
      {children}
      {tool('chevron-forward', next)}
    </>
  );
}
