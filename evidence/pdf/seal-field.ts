import { PdfArray, PdfDict, PdfNumber, PdfString, type PDF } from '@libpdf/core';
import { keepExact } from './exact-values';
import { dict, itemsOf, pdfDate, resolverOf, type PdfWriter } from './objects';
import { sealEntries, type FilePlace } from './seal-syntax';

const PRINT_AND_LOCKED = 4 | 128;

/** The seal's signature dictionary. It is saved with blanks, and notes where they are. */
export class SealDictionary extends PdfDict {
  private entriesStart = 0;
  valueStart = 0;
  valueEnd = 0;

  constructor(
    /** The original comes first. */
    readonly places: readonly FilePlace[],
    private readonly date: Date,
    private readonly capacity: number,
  ) {
    super();
  }

  override toBytes(writer: PdfWriter): void {
    writer.writeAscii('<<\n/Type /Sig\n/Filter /Adobe.PPKLite\n/SubFilter /ETSI.CAdES.detached\n');
    writer.writeAscii(`/Reason (Sello del operador)\n/M (${pdfDate(this.date).asString()})\n`);
    this.entriesStart = writer.position;
    writer.writeAscii(sealEntries(this.places, []));
    this.valueStart = writer.position;
    writer.writeBytes(Buffer.from(`<${'00'.repeat(this.capacity)}>`));
    this.valueEnd = writer.position;
    writer.writeAscii('\n>>');
  }

  fillByteRange(saved: Buffer): void {
    const byteRange = [0, this.valueStart, this.valueEnd, saved.length - this.valueEnd];
    saved.write(sealEntries(this.places, byteRange), this.entriesStart, 'latin1');
  }

  fillValue(saved: Buffer, cms: Uint8Array): void {
    if (cms.length > this.capacity)
      throw new Error(`The seal takes ${cms.length} bytes, and ${this.capacity} fit`);
    saved.write(Buffer.from(cms).toString('hex'), this.valueStart + 1, 'latin1');
  }
}

/** Adds an invisible signature field that holds the seal. */
export function addSealField(pdf: PDF, page: PdfDict, name: string, seal: SealDictionary): void {
  const resolve = resolverOf(pdf);
  const field = dict({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    T: PdfString.fromString(name),
    Rect: [0, 0, 0, 0],
    F: PRINT_AND_LOCKED,
  });
  const pageRef = pdf.context.getRef(page);
  if (pageRef) field.set('P', pageRef);
  const fieldRef = pdf.register(field);
  page.set('Annots', new PdfArray([fieldRef]));

  const form = pdf.getCatalog().getDict('AcroForm', resolve)?.clone() ?? new PdfDict();
  form.set('Fields', new PdfArray([...itemsOf(form, 'Fields', resolve), fieldRef]));
  form.set('SigFlags', PdfNumber.of(3));
  // Given an XFA twin of the form, Acrobat shows that, without the evidence pages or the seal.
  form.delete('XFA');
  pdf.getCatalog().set('AcroForm', pdf.register(keepExact(form)));

  // Objects are saved in the order they were added. Coming last, the seal knows every file's
  // place, and no text of the uploader's follows it.
  field.set('V', pdf.register(seal));
}
