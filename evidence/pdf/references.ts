import { PdfArray, PdfDict, type PDF, type PdfObject, type PdfRef } from '@libpdf/core';

/** Calls `follow` once for each object number that the roots lead to, and goes on from its result. */
export function followReferences(
  roots: readonly PdfObject[],
  follow: (ref: PdfRef) => PdfObject | null,
  seen = new Set<number>(),
): void {
  const pending = [...roots];
  for (let object = pending.pop(); object; object = pending.pop()) {
    if (object instanceof PdfDict) for (const [, value] of object) pending.push(value);
    if (object instanceof PdfArray) for (const item of object) pending.push(item);
    if (object.type !== 'ref' || seen.has(object.objectNumber)) continue;

    seen.add(object.objectNumber);
    const target = follow(object);
    if (target) pending.push(target);
  }
}

/**
 * Such a reference shows nothing to those who sign. An update would give it an object, such as the
 * manifest with the sender's own words, and the signed pages would then show that too.
 */
export function refersToFutureObject(pdf: PDF): boolean {
  const firstFree = pdf.context.registry.nextObjectNumber;
  // The tags are never drawn, and may outnumber all other objects a hundredfold.
  const drawn = [...pdf.getCatalog()].filter(([key]) => key.value !== 'StructTreeRoot');
  let found = false;
  followReferences(
    drawn.map(([, value]) => value),
    ref => {
      found ||= ref.objectNumber >= firstFree;
      try {
        return found ? null : pdf.getObject(ref);
      } catch {
        // Viewers pass over an object that is broken, and so does sealing.
        return null;
      }
    },
  );
  return found;
}
