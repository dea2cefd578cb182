/** Each is a file of its own, since a document seldom needs more than two or three. */
export const FONT_PACKS = [
  'LacreSans-Regular',
  'LacreSans-Bold',
  'LacreSans-Italic',
  'LacreSans-BoldItalic',
  'FoxitSerif',
  'FoxitSerifBold',
  'FoxitSerifItalic',
  'FoxitSerifBoldItalic',
  'FoxitFixed',
  'FoxitFixedBold',
  'FoxitFixedItalic',
  'FoxitFixedBoldItalic',
  'FoxitDingbats',
  'FoxitSymbol',
] as const;

/**
 * What only some documents need lies outside the viewer's page, in packs that the app holds.
 * The list runs from the most needed to the least: a browser that wants all takes this order.
 */
export const PACKS = [
  ...FONT_PACKS,
  'jbig2',
  'openjpeg',
  'button-states',
  'openjpeg-script',
  'cmaps',
] as const;

export type Pack = (typeof PACKS)[number];

/** The last bytes of every pack. A reply without them was cut short, or is some other page. */
export const PACK_END = 'End of a Lacre pack';

/** Where each file lies, by its path. The page carries this. */
export type PackIndex = Record<string, [pack: Pack, begin: number, end: number]>;
