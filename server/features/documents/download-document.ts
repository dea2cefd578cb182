import { distinctName } from '@core/distinct-name';
import { attachmentHeader } from '@server/http/file-names';
import type { Handler } from '@server/http/handler';
import { sendLent } from '@server/http/send-lent';
import { readEnvelope } from '@server/store/envelopes/access';
import {
  COPY_ENDINGS,
  lendDocumentFile,
  type DocumentCopy,
} from '@server/store/envelopes/document-files';
import { envelopeIdOfDocument, findById } from '@server/store/envelopes/stored-envelope';

function download(copy: DocumentCopy): Handler<'downloadOriginal'> {
  return async call => {
    const envelope = await readEnvelope(
      call,
      await envelopeIdOfDocument(call.services.database, call.params.id),
    );
    const document = findById(envelope.documents, call.params.id);
    const { chunks, sizeBytes } = await lendDocumentFile(call.services, document, copy);
    const name = distinctName(document, envelope.documents);
    call.reply.headers({
      'content-length': sizeBytes,
      'content-disposition': attachmentHeader(name, COPY_ENDINGS[copy][call.locale]),
    });
    return sendLent(call.reply, chunks);
  };
}

export const downloadOriginal = download('original');
export const downloadSigned = download('signed');
export const downloadEvidence = download('evidence');
