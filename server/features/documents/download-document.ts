import { distinctName } from '@core/distinct-name';
import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import type { Handler } from '@server/http/handler';
import { readEnvelope } from '@server/store/envelopes/access';
import { envelopeIdOfDocument, findById } from '@server/store/envelopes/stored-envelope';
import { attachmentHeader } from './file-names';

function download(
  column: 'storageKey' | 'signedStorageKey' | 'evidenceStorageKey',
  ending: Translated,
): Handler<'downloadOriginal'> {
  return async call => {
    const envelope = await readEnvelope(
      call,
      await envelopeIdOfDocument(call.services.database, call.params.id),
    );
    const document = findById(envelope.documents, call.params.id);
    const key = document[column];
    if (key === null) throw new LacreError('not_ready');
    const { stream, sizeBytes } = await call.services.storage.open(key);
    const name = distinctName(document, envelope.documents);
    call.reply.headers({
      'content-length': sizeBytes,
      'content-disposition': attachmentHeader(name, ending[call.locale]),
    });
    return stream;
  };
}

export const downloadOriginal = download('storageKey', { en: '.pdf', es: '.pdf' });
export const downloadSigned = download('signedStorageKey', {
  en: ' (signed).pdf',
  es: ' (firmado).pdf',
});
export const downloadEvidence = download('evidenceStorageKey', {
  en: ' (evidence).zip',
  es: ' (evidencia).zip',
});
