import { CHARACTER_NAMES } from '@core/messages/terms';
import type { ParticipantProofs } from '../package/participant-proofs';
import { readAutographs, type GrayImage } from '../pages/autograph';
import { Canvas } from '../pages/canvas';
import { mexicoCityOffset } from '../pages/formats';
import { holderIn } from '../pages/holder-in';
import { formatMexicoCityTime } from '../pages/local-time';
import { COLOR, type TextStyle } from '../pages/style';
import { widthOf, wrap } from '../pages/text';
import { deflatedStream, Dict, dict, type Ref } from '../pdf/objects';
import type { PdfUpdate } from '../pdf/update';
import type { SignatoryProof } from '../proofs/proofs';
import type { Size } from './placement';

/** How one person's marks look, at any size. */
export interface Appearance {
  draw: (size: Size) => Canvas;
  images: Dict;
}

interface Line {
  text: string;
  style: TextStyle;
}

const INK = COLOR.primary;
const NAME: TextStyle = { weight: 'Bold', size: 11, lineHeight: 14, color: INK };
const DETAIL: TextStyle = { weight: 'Medium', size: 9.5, lineHeight: 13, color: INK };
/** A share of a mark's shorter side. */
const MARGIN = 0.06;
const SHRINK_STEP = 0.93;

function roomIn({ width, height }: Size): Size {
  const margins = 2 * MARGIN * Math.min(width, height);
  return { width: width - margins, height: height - margins };
}

function heightOf(lines: readonly Line[]): number {
  return lines.reduce((sum, { style }) => sum + style.lineHeight, 0);
}

function shrunk({ text, style }: Line): Line {
  const [size, lineHeight] = [style.size * SHRINK_STEP, style.lineHeight * SHRINK_STEP];
  return { text, style: { ...style, size, lineHeight } };
}

/** Wraps and shrinks until all of the text is in, with no word broken. */
function fitted(paragraphs: readonly Line[], room: Size): Line[] {
  const hasRoomForWords = paragraphs.every(({ text, style }) =>
    text.split(' ').every(word => widthOf(word, style) <= room.width),
  );
  const lines = paragraphs.flatMap(({ text, style }) =>
    wrap(text, style, room.width).map(line => ({ text: line, style })),
  );
  const fits = hasRoomForWords && heightOf(lines) <= room.height;
  return fits ? lines : fitted(paragraphs.map(shrunk), room);
}

function inWords(name: string, details: readonly string[]): Appearance {
  const paragraphs = [
    { text: name, style: NAME },
    ...details.map(text => ({ text, style: DETAIL })),
  ];
  return {
    images: new Dict(),
    draw(size) {
      const canvas = new Canvas(size.height);
      const lines = fitted(paragraphs, roomIn(size));
      let y = (size.height - heightOf(lines)) / 2;
      for (const { text, style } of lines) {
        canvas.text(text, (size.width - widthOf(text, style)) / 2, y, style);
        y += style.lineHeight;
      }
      return canvas;
    },
  };
}

/** In UTC, a contract signed in the evening would bear the next day's date. */
function localTime(time: Date): string {
  return `${formatMexicoCityTime(time)} ${mexicoCityOffset(time.toISOString())}`;
}

function ofCertificate({ certificate, timestampAt }: SignatoryProof): Appearance {
  const { holderName, taxId, representativeTaxId } = holderIn(certificate);
  const representative = `${CHARACTER_NAMES.legal_representative.es} ${representativeTaxId}`;
  return inWords(holderName, [
    `e.firma · RFC ${taxId}`,
    ...(representativeTaxId ? [representative] : []),
    localTime(timestampAt),
  ]);
}

/** One dot of ink, seen through the strokes: the autograph's paper is not drawn at all. */
function embedStrokes(pdf: PdfUpdate, { width, height, pixels }: GrayImage): Ref {
  const image = { Type: 'XObject', Subtype: 'Image', BitsPerComponent: 8 };
  const mask = { Width: width, Height: height, ColorSpace: 'DeviceGray', Decode: [1, 0] };
  const SMask = pdf.register(deflatedStream(pixels, dict({ ...image, ...mask })));
  const ink = Uint8Array.from([INK.red, INK.green, INK.blue], share => Math.round(255 * share));
  const dot = { Width: 1, Height: 1, ColorSpace: 'DeviceRGB', SMask };
  return pdf.register(deflatedStream(ink, dict({ ...image, ...dot })));
}

function ofAutograph(pdf: PdfUpdate, image: GrayImage): Appearance {
  return {
    images: dict({ Autograph: embedStrokes(pdf, image) }),
    draw(size) {
      const [canvas, room] = [new Canvas(size.height), roomIn(size)];
      const scale = Math.min(room.width / image.width, room.height / image.height);
      const [width, height] = [image.width * scale, image.height * scale];
      const [x, y] = [(size.width - width) / 2, (size.height - height) / 2];
      canvas.figure('1 0 0 -1 0 1 cm /Autograph Do', { x, y, width, height });
      return canvas;
    },
  };
}

/** For the participants with these ids. An autograph too large to print gives way to their name. */
export function appearancesOf(
  pdf: PdfUpdate,
  { signatures, simpleSignatures, approvals }: ParticipantProofs,
  ids: ReadonlySet<string>,
): Map<string, Appearance> {
  const appearances = new Map<string, Appearance>();
  for (const { participant, proof } of signatures) {
    if (ids.has(participant.id)) appearances.set(participant.id, ofCertificate(proof));
  }

  const drawn = [...simpleSignatures, ...approvals];
  const images = readAutographs(drawn.map(({ proof }) => proof.autograph));
  for (const [index, { participant, proof }] of drawn.entries()) {
    const [{ id, name }, image] = [participant, images[index]];
    if (!ids.has(id)) continue;
    appearances.set(
      id,
      image ? ofAutograph(pdf, image) : inWords(name, [localTime(proof.timestampAt)]),
    );
  }
  return appearances;
}
