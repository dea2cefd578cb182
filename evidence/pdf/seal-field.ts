import { dict, type Dict, type Ref } from './objects';
import { sealEntries, type FilePlace } from './seal-syntax';
import { asciiString, pdfDate } from './strings';
import type { PdfUpdate } from './update';
import type { PdfWriter } from './writer';

const PRINT_AND_LOCKED = 4 | 128;

/** The seal's signature dictionary. It is saved with blanks, and notes where they are in the update. */
export class SealDictionary {
  private entriesStart = 0;
  valueStart = 0;
  valueEnd = 0;

  constructor(
    /** The original comes first. */
    readonly places: readonly FilePlace[],
    private readonly date: Date,
    private readonly capacity: number,
    private readonly baseLength: number,
  ) {}

  writeTo(writer: PdfWriter): void {
    writer.write('<<\n/Type /Sig\n/Filter /Adobe.PPKLite\n/SubFilter /ETSI.CAdES.detached\n');
    writer.write(`/Reason (Sello del operador)\n/M ${pdfDate(this.date).text}\n`);
    this.entriesStart = writer.position - this.baseLength;
    writer.write(sealEntries(this.places, []));
    this.valueStart = writer.position - this.baseLength;
    writer.write(`<${'00'.repeat(this.capacity)}>`);
    this.valueEnd = writer.position - this.baseLength;
    writer.write('\n>>');
  }

  fillByteRange(update: Buffer): void {
    const gap = [this.valueStart, this.valueEnd].map(at => this.baseLength + at);
    const byteRange = [0, ...gap, update.length - this.valueEnd];
    update.write(sealEntries(this.places, byteRange), this.entriesStart, 'latin1');
  }

  fillValue(update: Buffer, cms: Uint8Array): void {
    if (cms.length > this.capacity)
      throw new Error(`The seal takes ${cms.length} bytes, and ${this.capacity} fit`);
    update.write(Buffer.from(cms).toString('hex'), this.valueStart + 1, 'latin1');
  }
}

/** Adds an invisible signature field, and returns the reference that the seal must be written as. */
export function addSealField(pdf: PdfUpdate, [pageRef, page]: [Ref, Dict], name: string): Ref {
  const seal = pdf.reserve();
  const field = pdf.register(
    dict({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: asciiString(name),
      Rect: [0, 0, 0, 0],
      F: PRINT_AND_LOCKED,
      P: pageRef,
      V: seal,
    }),
  );
  page.set('Annots', [field]);

  const { form } = pdf;
  form.set('Fields', [...pdf.base.itemsAt(form.get('Fields')), field]).set('SigFlags', 3);
  pdf.catalog.set('AcroForm', pdf.register(form));
  return seal;
}
