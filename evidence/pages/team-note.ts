import { PNG } from 'pngjs';
import { asBuffer } from '../pdf/bytes';
import { paragraph, row, stack, type Block } from './blocks';
import type { PageImage } from './canvas';
import { FULL } from './cards';
import { TEXT } from './style';
import { PASSAGES } from './words';

const LOGO = { maxWidth: 96, maxHeight: 30, gap: 10 };

function readLogo(png: Uint8Array): PageImage {
  const { width, height, data } = PNG.sync.read(asBuffer(png));
  const pixels = data.filter((_, index) => index % 4 !== 3);
  return { width, height, pixels, colorSpace: 'DeviceRGB' };
}

function note(width: number): Block {
  const { es, en } = PASSAGES.teamIsSendersWord;
  return stack([es, en].map(text => paragraph(text, TEXT.note, width)));
}

/** The team's logo is never shown without saying whose word it is. */
export function teamNote(logo?: Uint8Array): Block {
  if (!logo) return note(FULL);
  const image = readLogo(logo);
  const scale = Math.min(LOGO.maxWidth / image.width, LOGO.maxHeight / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const picture: Block = {
    height,
    draw: (canvas, x, y) => canvas.image(image, { x, y, width, height }),
  };
  return row([0, picture], [width + LOGO.gap, note(FULL - width - LOGO.gap)]);
}
