type Pen = CanvasRenderingContext2D;

/** pdf.js names each font that it loads so. Any other is the device's. */
const LOADED_FONT = /\bg_d\d+_/;
/** Every device has Latin letters, and the rest of these need no glyph. */
const ALWAYS_DRAWN = /^[\0-\xff\s\p{Default_Ignorable_Code_Point}]*$/u;

/** No font has these. Firefox's box holds the letter's number, and is wider for a long one. */
const UNASSIGNED = ['\u0378', '\u{dfffd}'];

let ruler: Pen | undefined;

/** Measured large, so that no letter shares its extents with the box for a missing one. */
export function extentsOf(letter: string, family: string): number[] {
  ruler ??= document.createElement('canvas').getContext('2d') as Pen;
  ruler.font = `200px ${family}`;
  const metrics = ruler.measureText(letter);
  return [
    metrics.actualBoundingBoxLeft + metrics.actualBoundingBoxRight,
    metrics.actualBoundingBoxAscent,
    metrics.actualBoundingBoxDescent,
    metrics.width,
  ];
}

function isMissing(letter: string, font: string): boolean {
  const family = font.slice(font.indexOf('px ') + 3);
  const extents = extentsOf(letter, family).join();
  return UNASSIGNED.some(each => extentsOf(each, family).join() === extents);
}

/**
 * Where a document leaves a font out, its text is drawn with the device's, and a letter that none
 * of those has comes out as a box. Nothing reports that, so this checks what each canvas is given.
 */
export function listenForMissingLetters(onLoss: () => void): void {
  const checked = new Set<string>();

  function check(text: string, pen: Pen): void {
    if (checked.has(text) || ALWAYS_DRAWN.test(text) || LOADED_FONT.test(pen.font)) return;
    checked.add(text);
    if (Array.from(text).some(letter => !ALWAYS_DRAWN.test(letter) && isMissing(letter, pen.font)))
      onLoss();
  }

  const { prototype } = CanvasRenderingContext2D;
  for (const method of ['fillText', 'strokeText'] as const) {
    const draw = prototype[method];
    prototype[method] = function (this: Pen, text, x, y, maxWidth) {
      check(text, this);
      draw.call(this, text, x, y, maxWidth);
    };
  }
}
