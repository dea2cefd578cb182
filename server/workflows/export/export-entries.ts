import { INDEX_NAME } from '@core/messages/export-index';
import type { Services } from '@server/platform/services';
import type { ZipEntry } from '@server/platform/zip/write-zip';
import { documentChunks, type DocumentCopy } from '@server/store/envelopes/document-files';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { indexHeading, indexLines, type IndexReader } from './export-index';
import { createLayout, type PlacedEnvelope } from './export-layout';

type Files = Pick<Services, 'storage'>;

export function documentEntry(
  services: Files,
  { document, pathOf }: PlacedEnvelope['documents'][number],
  copy: DocumentCopy,
): ZipEntry {
  return {
    path: pathOf(copy),
    content: spare => documentChunks(services, document, copy, spare),
  };
}

/** The signed PDF and the evidence file of each document that has been sealed. */
export function sealedEntries(services: Files, documents: PlacedEnvelope['documents']): ZipEntry[] {
  return documents
    .filter(({ document }) => document.signedSha256)
    .flatMap(placed => [
      documentEntry(services, placed, 'signed'),
      documentEntry(services, placed, 'evidence'),
    ]);
}

/**
 * What `entriesOf` gives for each envelope, then their index. Both come from one reading of each
 * envelope, so they agree even if it is sealed meanwhile.
 */
export async function* exportEntries(
  reader: IndexReader,
  pages: AsyncIterable<StoredEnvelope[]>,
  entriesOf: (placed: PlacedEnvelope) => AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): AsyncGenerator<ZipEntry> {
  const place = createLayout(reader.locale);
  const index = [indexHeading(reader.locale)];
  for await (const page of pages) {
    const envelopes = page.map(place);
    index.push(indexLines(envelopes, reader));
    for (const placed of envelopes) yield* entriesOf(placed);
  }
  yield { path: INDEX_NAME[reader.locale], content: () => index };
}
