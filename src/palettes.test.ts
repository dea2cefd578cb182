import { describe, expect, it } from 'vitest';
import { palettes, tint } from './palettes';

const TONES = ['primary', 'good', 'waiting', 'bad', 'neutral'] as const;

const channels = (hex: string) => hex.match(/\w\w/g)!.map(pair => parseInt(pair, 16) / 255);

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink: string, ground: number[]) {
  const both = [luminance(channels(ink)), luminance(ground)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

function laidOver(wash: string, ground: string) {
  const [r, g, b, alpha] = channels(wash);
  return channels(ground).map((under, index) => [r, g, b][index] * alpha + under * (1 - alpha));
}

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it.each(TONES)('keeps %s text at a contrast of 4.5 on every ground', tone => {
    const grounds = [colors.screen, colors.card, colors.innerCard].map(channels);
    for (const ground of [...grounds, laidOver(tint(colors[tone]), colors.card)]) {
      expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(['fill', 'badFill', 'overlay'] as const)('keeps a label on %s readable', ground => {
    expect(contrast(colors.onFill, channels(colors[ground]))).toBeGreaterThanOrEqual(4.5);
  });
});
