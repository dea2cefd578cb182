import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import { readEnvelope } from '@server/store/envelopes/access';
import { findById } from '@server/store/envelopes/stored-envelope';
import type { Handler } from '@server/http/handler';
import { envelopeIdOf } from './envelope-id';
import { attachmentHeader } from './file-names';

function download(
  column: 'storageKey' | 'signedStorageKey' | 'evidenceStorageKey',
  ending: Translated,
): Handler<'downloadOriginal'> {
  return async context => {
    const envelope = await readEnvelope(context, await envelopeIdOf(context));
    const document = findById(envelope.documents, context.params.id);
    const key = document[column];
    if (key === null) throw new LacreError('not_ready');
    const { stream, sizeBytes } = await context.services.storage.open(key);
    context.reply.headers({
      'content-length': sizeBytes,
      'content-disposition': attachmentHeader(document.fileName, ending[context.locale]),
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
