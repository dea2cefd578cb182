import { PdfArray, PdfDict, PdfNumber, PdfString, type PdfObject } from '@libpdf/core';
import type { PdfWriter } from './objects';

const CARRIAGE_RETURN = 0x0d;
const DECIMAL = new Intl.NumberFormat('en-US', { useGrouping: false, maximumFractionDigits: 20 });

class ExactNumber extends PdfNumber {
  override toBytes(writer: PdfWriter): void {
    writer.writeAscii(DECIMAL.format(this.value));
  }
}

/**
 * Makes an object save as it was read. Left alone, the library rounds to five decimals, which
 * resizes Type 3 fonts, and writes a string's carriage return bare, which recolours a palette.
 */
export function keepExact(object: PdfObject): PdfObject {
  if (object instanceof PdfNumber && !object.isInteger()) return new ExactNumber(object.value);
  if (object instanceof PdfString && object.bytes.includes(CARRIAGE_RETURN))
    return PdfString.fromBytes(object.bytes);
  if (object instanceof PdfDict)
    for (const [key, value] of object) object.set(key, keepExact(value));
  if (object instanceof PdfArray)
    object.toArray().forEach((item, index) => object.set(index, keepExact(item)));
  return object;
}
