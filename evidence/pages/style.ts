import { rgb, type RGB } from '@libpdf/core';
import type { Weight } from './font-files';

/** Letter, the paper of Mexican courts. All measures are points, from the top left corner. */
export const PAGE = { width: 612, height: 792, left: 48, right: 564, top: 88, bottom: 730 };
export const COLUMN_WIDTH = PAGE.right - PAGE.left;

function fromHex(hex: string): RGB {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hex, 'hex');
  return rgb(red / 255, green / 255, blue / 255);
}

export const COLOR = {
  text: fromHex('111827'),
  secondary: fromHex('5B6472'),
  hairline: fromHex('D9DDE3'),
  card: fromHex('F7F9FC'),
  paper: fromHex('FFFFFF'),
  primary: fromHex('0069B4'),
  good: fromHex('047857'),
  waiting: fromHex('A14A08'),
  waitingTint: fromHex('FEF6E7'),
  bad: fromHex('B91C1C'),
  badTint: fromHex('FDECEC'),
};

export interface TextStyle {
  weight: Weight;
  size: number;
  lineHeight: number;
  color: RGB;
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
