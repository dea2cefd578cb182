/**
 * pdf.js skips what it cannot decode and reports success, even with `stopAtErrors`. Only its log
 * tells. These are the entries after which something is missing from a page, or may be garbled.
 */
export const LOSS_PHRASES = [
  // Pictures
  'Unable to decode image',
  'Image dimensions are missing',
  "Dependent image isn't ready yet",
  'ignoring the rest of the image data',
  'decodeScan - unexpected',
  'bad 2d code',
  'bad white code',
  'bad black code',
  // Fonts
  'loadFont - ',
  'translateFont - fetching',
  'Font file is empty',
  'Failed to load font',
  'Error during font loading',
  'getPathGenerator - ignoring',
  'ensureStateFont',
  'Type3 font resource',
  // Content
  'Invalid stream',
  '" is not supported.',
  'getContentStream - ignoring',
  'getOperatorList - ignoring errors',
  'getOperatorList - ignoring XObject',
  'getOperatorList - ignoring Shading',
  'handleTilingType - ignoring',
  'parseShading - ignoring',
  // Annotations and form fields
  'getOperatorList - ignoring annotation',
  '_parsedAnnotations',
  'createGlobals',
];

// A damaged font program or shading is logged as a bare error.
const BARE_ERROR = /^Warning: \w*Error\b/;

// The stand-in for a left-out font, whose glyphs the PDF names by number.
const NUMBERED_FONT =
  /^Info: Inconsistent font file .*\/undefined but found: CIDFontType0\/CIDFontType0C/;

/** Takes over this thread's log, in which only pdf.js writes. */
export function listenForLosses(onLoss: () => void, onNumberedFont: () => void): void {
  console.warn = console.info = (entry: unknown) => {
    const text = String(entry);
    if (BARE_ERROR.test(text) || LOSS_PHRASES.some(phrase => text.includes(phrase))) onLoss();
    if (NUMBERED_FONT.test(text)) onNumberedFont();
  };
}
