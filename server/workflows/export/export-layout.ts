import type { Locale } from '@core/locale';
import { dayOf } from '@core/mexico-city';
import { createNamer, safeName } from '@server/platform/zip/entry-names';
import type { DocumentRow } from '@server/schema/envelope-rows';
import { COPY_ENDINGS, type DocumentCopy } from '@server/store/envelopes/document-files';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** Windows stops at 260 characters, of which these leave about 70 for where it is unpacked. */
const MAX_BYTES = { title: 50, person: 30, document: 60 };

/** Where an envelope's files go in an export. */
export interface PlacedEnvelope {
  envelope: StoredEnvelope;
  folder: string;
  documents: { document: DocumentRow; pathOf: (copy: DocumentCopy) => string }[];
}

/** Many envelopes share a title, so the folder also names who was asked to sign. */
function folderName(envelope: StoredEnvelope): string {
  const { id, title, sentAt, createdAt, participants, ownerEmail } = envelope;
  const day = dayOf(sentAt ?? createdAt);
  const other = participants.find(
    ({ role, email }) => role === 'signatory' && email !== ownerEmail,
  );
  const person = other ? ` - ${safeName(other.name, MAX_BYTES.person)}` : '';
  return `${day} ${safeName(title, MAX_BYTES.title)}${person} (${id.slice(0, 8)})`;
}

/** "Lease (signed).pdf" may be sent beside "Lease.pdf", whose signed copy takes that very name. */
function stemOf({ fileName }: DocumentRow): string {
  const stem = safeName(fileName.replace(/\.pdf$/i, ''), MAX_BYTES.document);
  return stem.replace(/\((signed|firmado)\)$/iu, '$1');
}

/** For one export, within which no two paths are alike. */
export function createLayout(locale: Locale): (envelope: StoredEnvelope) => PlacedEnvelope {
  const distinctFolder = createNamer();
  return envelope => {
    const folder = distinctFolder(folderName(envelope));
    const distinctStem = createNamer();
    const documents = envelope.documents.map(document => {
      const stem = distinctStem(stemOf(document));
      return {
        document,
        pathOf: (copy: DocumentCopy) => `${folder}/${stem}${COPY_ENDINGS[copy][locale]}`,
      };
    });
    return { envelope, folder, documents };
  };
}
