import { LacreError } from '@core/errors';
import { ParseError } from '@xmldom/xmldom';
import { Inflater } from './inflation';
import { dict, Stream, without } from './objects';
import { unlessAmbiguous } from './refusals';
import type { PdfUpdate } from './update';
import { CLAIM, XmpClaims } from './xmp-claims';

/** Only part 3 allows the attachments, and the evidence pages lack the tags of a higher level. */
const SEALED_LEVEL = { part: '3', conformance: 'B' };
/** Ordinary packets are a few kilobytes. Parsing a huge one would use up an upload's time. */
const MAX_XMP_BYTES = 512 * 1024;

type ArchivalCheck = (claimedPart: number) => boolean;

/**
 * Withdraws the document's claims to standards that it does not meet once sealed. Its own metadata
 * objects stay as they are, for whatever refers to them.
 */
export function restateConformance(pdf: PdfUpdate, staysArchival: ArchivalCheck): void {
  const info = unlessAmbiguous(() => pdf.base.dictAt(pdf.trailer.get('Info')));
  const claims = [...(info?.keys() ?? [])].filter(key => CLAIM.test(key));
  if (info && claims.length > 0) pdf.trailer.set('Info', pdf.register(without(info, ...claims)));

  try {
    restateInXmp(pdf, staysArchival);
  } catch (error) {
    if (!(error instanceof LacreError || error instanceof ParseError)) throw error;
    // A more forgiving reader could still find a claim in it.
    pdf.catalog.delete('Metadata');
  }
}

function restateInXmp(pdf: PdfUpdate, staysArchival: ArchivalCheck): void {
  const stream = pdf.base.resolve(pdf.catalog.get('Metadata'));
  if (!(stream instanceof Stream)) return;
  const packet = new Inflater().decode(stream);
  // Some producers end a packet with a zero byte, and UTF-16 has one beside each letter.
  const xml = packet.toString().replaceAll('\0', '').trim();
  if (!CLAIM.test(xml)) return;
  if (packet.length > MAX_XMP_BYTES) throw new LacreError('pdf_too_complex');

  const claims = new XmpClaims(xml);
  const restated = claims.reducedTo(staysArchival(claims.archivalPart) ? SEALED_LEVEL : {});
  const entries = dict({ Type: 'Metadata', Subtype: 'XML' });
  pdf.catalog.set('Metadata', pdf.register(new Stream(entries, Buffer.from(restated))));
}
