import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { palettes } from '@/theme';
import { INK_WIDTH, pathOfStroke, type Stroke } from './strokes';

// An autograph is printed on a white page, so it is dark on white in either theme.
export const PAPER = palettes.light;

export const PEN = {
  fill: 'none',
  stroke: PAPER.text,
  strokeWidth: INK_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Props {
  strokes: readonly Stroke[];
  width?: number;
}

export function Ink({ strokes, width = INK_WIDTH }: Props): ReactNode {
  return <Path {...PEN} strokeWidth={width} d={strokes.map(pathOfStroke).join('')} />;
}
