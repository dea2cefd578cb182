import { LacreError } from '@core/errors';
import { MAX_LOGO_MEGAPIXELS } from '@core/limits';
import { decode } from 'jpeg-js';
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
const UPRIGHT = 1;
const ORIENTATION_TAG = 0x112;
const TAG_BYTES = 12;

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

function readJpeg(file: Buffer): Picture {
  // The worker's own cap bounds the memory.
  const limits = { maxResolutionInMP: MAX_LOGO_MEGAPIXELS, maxMemoryUsageInMB: Infinity };
  const jpeg: Omit<Picture, 'orientation'> & { exifBuffer?: Uint8Array } = decode(file, limits);
  // The decoder leaves the last byte of EXIF's own header in.
  const tiff = jpeg.exifBuffer?.subarray(1);
  return { ...jpeg, orientation: tiff ? orientationIn(tiff) : UPRIGHT };
}

function readPng(file: Buffer): Picture {
  const megapixels = (file.readUInt32BE(16) * file.readUInt32BE(20)) / 1e6;
  if (megapixels > MAX_LOGO_MEGAPIXELS) throw new LacreError('logo_too_large');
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
    const isTooLarge = String(cause).includes('maxResolutionInMP');
    throw new LacreError(isTooLarge ? 'logo_too_large' : 'logo_damaged', { cause });
  }
  throw new LacreError('logo_not_picture');
}
