// pdf.js publishes its decoders without types.
declare module 'pdfjs-dist/image_decoders/pdf.image_decoders.mjs' {
  export const VerbosityLevel: { ERRORS: number };
  export function setVerbosityLevel(level: number): void;
  export class JpegImage {
    width: number;
    height: number;
    parse(file: Uint8Array): void;
    getData(wanted: { width: number; height: number; forceRGB: true }): Uint8ClampedArray;
  }
}
