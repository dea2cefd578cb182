import { Dict, dict, Stream, Token, type Value } from './objects';
import type { PdfFile } from './pdf-file';

const fractions = (...values: number[]): Value[] => values.map(value => new Token(String(value)));

const NEAR_SRGB = dict({
  WhitePoint: fractions(0.9505, 1, 1.089),
  Gamma: fractions(2.2, 2.2, 2.2),
  Matrix: fractions(0.4124, 0.2126, 0.0193, 0.3576, 0.7152, 0.1192, 0.1805, 0.0722, 0.9505),
});

/** The colour profile that a PDF/A file gives its plain colours. */
export function archivalProfile(file: PdfFile): Stream | undefined {
  return file
    .itemsAt(file.catalog.get('OutputIntents'))
    .map(intent => file.dictAt(intent))
    .filter(intent => file.resolve(intent?.get('S')) === 'GTS_PDFA1')
    .map(intent => file.resolve(intent?.get('DestOutputProfile')))
    .find(profile => profile instanceof Stream);
}

/** For what sealing draws: under a grey or CMYK profile, PDF/A wants to be told what RGB means. */
export function defaultColorSpaces(file: PdfFile): Dict {
  const profile = archivalProfile(file);
  const needsRgb = profile && file.resolve(profile.dict.get('N')) !== 3;
  return needsRgb ? dict({ DefaultRGB: ['CalRGB', NEAR_SRGB] }) : new Dict();
}
