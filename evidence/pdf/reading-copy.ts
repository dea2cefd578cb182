import { LacreError } from '@core/errors';
import { MAX_PDF_BYTES } from '@core/limits';
import { Ref, without, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { Reach } from './references';
import { checkNumbering } from './survey';
import { identityOf } from './update';
import { PdfWriter } from './writer';

/** What the largest evidence file allows for. */
const MAX_COPY_BYTES = 2 * MAX_PDF_BYTES;

/**
 * The whole document saved afresh, with whatever `alsoKept` leads to. Each object keeps its number,
 * and each value its bytes.
 */
export function makeReadingCopy(file: PdfFile, alsoKept: Value[] = []): Buffer {
  const catalog = without(file.catalog, 'Perms', 'DSS');
  const trailer = identityOf(file);
  const reach = new Reach(file);
  reach.addLeniently([catalog, trailer, alsoKept]);
  const { objects, lost } = reach;

  const writer = PdfWriter.newFile(file.version);
  let lastTaken = 0;
  function unusedRef(): Ref {
    do lastTaken++;
    while (objects.has(lastTaken));
    return new Ref(lastTaken);
  }

  // Viewers look in the first object for shortcuts to the pages, so it is not one of the document's.
  writer.writeObject(unusedRef(), null);

  // A reference that leads nowhere would send poppler scanning, and into the attached original.
  const standIns = new Map<string, Ref>();
  for (const ref of new Set(lost)) {
    const standIn = standIns.get(ref.toString()) ?? unusedRef();
    standIns.set(ref.toString(), standIn);
    Object.assign(ref, standIn);
  }
  for (const standIn of standIns.values()) writer.writeObject(standIn, null);

  for (const { ref, value } of objects.values()) {
    checkNumbering(ref);
    writer.writeObject(ref, value);
    if (writer.position > MAX_COPY_BYTES) throw new LacreError('pdf_too_complex');
  }
  const root = unusedRef();
  writer.writeObject(root, catalog);
  return writer.finish(trailer.set('Root', root));
}
