import { rgb, type RGB } from '@libpdf/core';

export const BLACK = rgb(0, 0, 0);

/** A form gives a colour as grey, RGB or CMYK by the number of its parts. Any other is clear. */
export function colorOf(parts: readonly number[]): RGB | undefined {
  if (!parts.every(part => part >= 0 && part <= 1)) return undefined;
  const [first = 0, second = 0, third = 0, black = 0] = parts;
  if (parts.length === 1) return rgb(first, first, first);
  if (parts.length === 3) return rgb(first, second, third);
  const light = (ink: number): number => (1 - ink) * (1 - black);
  return parts.length === 4 ? rgb(light(first), light(second), light(third)) : undefined;
}
