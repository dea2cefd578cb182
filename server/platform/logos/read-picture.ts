import { LacreError } from '@core/errors';
import { MAX_LOGO_MEGAPIXELS } from '@core/limits';
import {
  JpegImage,
  setVerbosityLevel,
  VerbosityLevel,
} from 'pdfjs-dist/image_decoders/pdf.image_decoders.mjs';
import { PNG } from 'pngjs';

export interface Picture {
  width: number;
  height: number;
  /** Red, green, blue and opacity, row by row. */
  data: Buffer;
  /** EXIF's number for how it must be turned to stand upright. */
  orientation: number;
}

const PNG_START = Buffer.from('89504e47', 'hex');
const PNG_END = Buffer.from('49454e44ae426082', 'hex');
const JPEG_START = Buffer.from('ffd8ff', 'hex');
const JPEG_END = Buffer.from('ffd9', 'hex');
/** An empty comment, and the end. */
const GUARDED_END = Buffer.from('fffe0002ffd9', 'hex');
const EXIF_START = Buffer.from('Exif\0\0');
const MARKERS = { padding: 0xff, frames: [0xc0, 0xc1, 0xc2], exif: 0xe1, scan: 0xda };
/** A photograph is sampled down to this, which is still many times a logo's size. */
const MAX_SAMPLED_PIXELS = 6e6;
const UPRIGHT = 1;
const ORIENTATION_TAG = 0x112;
const TAG_BYTES = 12;

setVerbosityLevel(VerbosityLevel.ERRORS);

function orientationIn(tiff: Uint8Array): number {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff[0] === 'I'.charCodeAt(0);
  try {
    const directory = view.getUint32(4, isLittleEndian);
    for (let index = 0; index < view.getUint16(directory, isLittleEndian); index++) {
      const tag = directory + 2 + index * TAG_BYTES;
      if (view.getUint16(tag, isLittleEndian) !== ORIENTATION_TAG) continue;
      return view.getUint16(tag + 8, isLittleEndian);
    }
  } catch {
    // Viewers show a picture with broken EXIF as it is stored.
  }
  return UPRIGHT;
}

function ensureSmallEnough(width: number, height: number): void {
  if (width * height > MAX_LOGO_MEGAPIXELS * 1e6) throw new LacreError('logo_too_large');
}

/** Reads what comes before the pixels, as the decoder neither limits a size nor reads EXIF. */
function readJpegHeaders(file: Buffer): { orientation: number; pixelsAt: number } {
  let orientation: number | undefined;
  for (let at = 2; ;) {
    // Some cameras leave stray bytes between segments.
    at = file.indexOf(MARKERS.padding, at);
    const marker = file[at + 1];
    if (at < 0 || marker === undefined) throw new LacreError('logo_damaged');
    if (marker === MARKERS.padding || marker === 0) {
      at++;
      continue;
    }
    const end = at + 2 + file.readUInt16BE(at + 2);
    const body = file.subarray(at + 4, end);
    if (MARKERS.frames.includes(marker))
      ensureSmallEnough(body.readUInt16BE(3), body.readUInt16BE(1));
    if (marker === MARKERS.exif && body.indexOf(EXIF_START) === 0) {
      orientation ??= orientationIn(body.subarray(EXIF_START.length));
    }
    at = end;
    if (marker === MARKERS.scan) return { orientation: orientation ?? UPRIGHT, pixelsAt: at };
  }
}

function readJpeg(file: Buffer): Picture {
  const { orientation, pixelsAt } = readJpegHeaders(file);
  const end = file.indexOf(JPEG_END, pixelsAt);
  if (end < 0) throw new LacreError('logo_damaged');
  const jpeg = new JpegImage();
  // Pixels that run into the end are filled with grey, while any other marker is an error.
  jpeg.parse(Buffer.concat([file.subarray(0, end), GUARDED_END]));
  const scale = Math.min(Math.sqrt(MAX_SAMPLED_PIXELS / (jpeg.width * jpeg.height)), 1);
  const size = { width: Math.ceil(jpeg.width * scale), height: Math.ceil(jpeg.height * scale) };
  // Asked for opacity too, it leaves that out of a JPEG that stores red, green and blue.
  const colors = jpeg.getData({ ...size, forceRGB: true });
  const data = Buffer.alloc(4 * size.width * size.height, 255);
  for (let at = 0; at < colors.length; at++) data[at + Math.floor(at / 3)] = colors[at] ?? 0;
  return { ...size, data, orientation };
}

function readPng(file: Buffer): Picture {
  ensureSmallEnough(file.readUInt32BE(16), file.readUInt32BE(20));
  // Some editors leave bytes after the end, which the decoder would refuse.
  const whole = file.subarray(0, file.indexOf(PNG_END) + PNG_END.length);
  const { width, height, data } = PNG.sync.read(whole);
  return { width, height, data, orientation: UPRIGHT };
}

/** Goes by the file's contents, whatever it is called. */
export function readPicture(file: Buffer): Picture {
  const startsWith = (start: Buffer): boolean => start.equals(file.subarray(0, start.length));
  try {
    if (startsWith(PNG_START)) return readPng(file);
    if (startsWith(JPEG_START)) return readJpeg(file);
  } catch (cause) {
    if (cause instanceof LacreError) throw cause;
    throw new LacreError('logo_damaged', { cause });
  }
  throw new LacreError('logo_not_picture');
}
