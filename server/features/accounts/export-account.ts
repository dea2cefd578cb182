import type { Locale, Translated } from '@core/locale';
import { participantOf, type Caller } from '@core/rules/state';
import type { Services } from '@server/platform/services';
import { createNamer, safeName } from '@server/platform/zip/entry-names';
import { writeZip, type ZipEntry } from '@server/platform/zip/write-zip';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { presentTemplate } from '@server/store/templates/present-template';
import { listTemplatesOf } from '@server/store/templates/stored-template';
import {
  documentEntry,
  exportEntries,
  sealedEntries,
} from '@server/workflows/export/export-entries';
import type { PlacedEnvelope } from '@server/workflows/export/export-layout';
import { loadAccountData, loadOwnActivity } from './account-data';
import { accountText, ownPartText } from './account-text';

const MAX_NAME_BYTES = 60;

const NAMES = {
  readMe: { en: 'README.txt', es: 'LEEME.txt' },
  account: { en: 'account.json', es: 'cuenta.json' },
  envelope: { en: 'envelope.json', es: 'sobre.json' },
  ownPart: { en: 'My part.txt', es: 'Mi participación.txt' },
  certificate: { en: 'My certificate.cer', es: 'Mi certificado.cer' },
  autograph: { en: 'My autograph.png', es: 'Mi firma autógrafa.png' },
  templates: { en: 'Templates', es: 'Plantillas' },
  template: { en: 'template.json', es: 'plantilla.json' },
} satisfies Record<string, Translated>;

interface Reader {
  services: Services;
  caller: Caller;
  locale: Locale;
}

type Entries = AsyncGenerator<ZipEntry>;

/** Without participants' links, which are not this person's data. */
function jsonOf(data: object): string {
  return JSON.stringify(
    data,
    (key, value: unknown) => (key === 'invitationUrl' ? undefined : value),
    2,
  );
}

function storedEntry({ storage }: Services, path: string, key: string): ZipEntry {
  return { path, content: spare => storage.lend(key, spare) };
}

async function* templateEntries({ services, caller, locale }: Reader): Entries {
  const distinctFolder = createNamer();
  const templates = await listTemplatesOf(services.database, caller);
  for (const template of templates.filter(({ teamId }) => !teamId)) {
    const name = distinctFolder(safeName(template.name, MAX_NAME_BYTES));
    const folder = `${NAMES.templates[locale]}/${name}`;
    yield {
      path: `${folder}/${NAMES.template[locale]}`,
      content: jsonOf(presentTemplate(template)),
    };
    const distinctStem = createNamer();
    for (const { fileName, storageKey } of template.documents) {
      const stem = distinctStem(safeName(fileName.replace(/\.pdf$/i, ''), MAX_NAME_BYTES));
      yield storedEntry(services, `${folder}/${stem}.pdf`, storageKey);
    }
  }
}

/** What they signed with. A signature's own bytes leave the server only in a sealed package. */
async function* instrumentEntries(
  { services, locale }: Reader,
  folder: string,
  participantId: string,
): Entries {
  const act = await services.database
    .selectFrom('acts')
    .select(['certificate', 'autographKey'])
    .where('participantId', '=', participantId)
    .executeTakeFirst();
  const { certificate, autographKey } = act ?? {};
  if (certificate)
    yield { path: `${folder}/${NAMES.certificate[locale]}`, content: () => [certificate] };
  if (autographKey)
    yield storedEntry(services, `${folder}/${NAMES.autograph[locale]}`, autographKey);
}

async function* envelopeEntries(reader: Reader, placed: PlacedEnvelope): Entries {
  const { services, caller, locale } = reader;
  const { envelope, folder, documents } = placed;
  const place = participantOf(envelope, caller);
  const myActivity = await loadOwnActivity(services.database, caller.id, envelope.id);
  const json = jsonOf({ ...presentEnvelope(envelope, reader), myActivity });
  const text = ownPartText(envelope, place, myActivity, locale);
  yield { path: `${folder}/${NAMES.ownPart[locale]}`, content: text };
  yield { path: `${folder}/${NAMES.envelope[locale]}`, content: json };
  if (place?.actedAt) yield* instrumentEntries(reader, folder, place.id);
  yield* documents.map(document => documentEntry(services, document, 'original'));
  yield* sealedEntries(services, documents);
}

/** All that is held of a person, in lent chunks. `envelopes` are those of their own Inbox. */
export async function zipAccount(
  reader: Reader,
  envelopes: AsyncIterable<StoredEnvelope[]>,
): Promise<AsyncIterable<Uint8Array>> {
  const { services, caller, locale } = reader;
  const data = await loadAccountData(services.database, caller);
  async function* entries(): Entries {
    yield { path: NAMES.readMe[locale], content: accountText(data, locale) };
    yield { path: NAMES.account[locale], content: jsonOf(data) };
    yield* templateEntries(reader);
    yield* exportEntries(reader, envelopes, placed => envelopeEntries(reader, placed));
  }
  return writeZip(entries(), services.clock());
}
