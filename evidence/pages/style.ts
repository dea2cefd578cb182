import type { Weight } from './typeface';

/** Letter, the paper of Mexican courts. All measures are points, from the top left corner. */
export const PAGE = { width: 612, height: 792, left: 48, right: 564, top: 88, bottom: 730 };
export const COLUMN_WIDTH = PAGE.right - PAGE.left;

function rgb(hex: string): string {
  return [...Buffer.from(hex, 'hex')].map(channel => (channel / 255).toFixed(3)).join(' ');
}

export const COLOR = {
  text: rgb('111827'),
  secondary: rgb('5B6472'),
  hairline: rgb('D9DDE3'),
  card: rgb('F7F9FC'),
  paper: rgb('FFFFFF'),
  primary: rgb('0069B4'),
  good: rgb('047857'),
  waiting: rgb('A14A08'),
  waitingTint: rgb('FEF6E7'),
  bad: rgb('B91C1C'),
  badTint: rgb('FDECEC'),
};

export interface TextStyle {
  weight: Weight;
  size: number;
  lineHeight: number;
  color: string;
}

export const TEXT = {
  title: { weight: 'Bold', size: 19, lineHeight: 25, color: COLOR.text },
  subtitle: { weight: 'Medium', size: 11, lineHeight: 16, color: COLOR.secondary },
  heading: { weight: 'Bold', size: 12, lineHeight: 17, color: COLOR.primary },
  name: { weight: 'Bold', size: 11, lineHeight: 15, color: COLOR.text },
  strong: { weight: 'Bold', size: 9, lineHeight: 12.5, color: COLOR.text },
  body: { weight: 'Medium', size: 9, lineHeight: 12.5, color: COLOR.text },
  label: { weight: 'Bold', size: 7.5, lineHeight: 11, color: COLOR.secondary },
  note: { weight: 'Medium', size: 7.5, lineHeight: 11, color: COLOR.secondary },
} satisfies Record<string, TextStyle>;
