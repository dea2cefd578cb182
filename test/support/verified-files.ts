import { download, sendEnvelope, sign, signatory, whenSealed } from './envelopes';
import { onePagePdf } from './pdfs';
import type { Person } from './people';
import { signedDocument } from './signed-document';

/** A PDF with a signature dictionary that is not Lacre's. `more` are further entries of it. */
export function otherProductsPdf(more = '') {
  const signature = '/Type /Sig /Filter /Adobe.PPKLite /ByteRange [0 10 20 30] /Contents <3082>';
  return onePagePdf({ more: [`<< ${signature} ${more} >>`] });
}

/** A signed PDF that was sent and signed again, which makes its pages a reading copy. */
export async function signedReadingCopy(signer: Person) {
  const { signed } = await signedDocument([signer]);
  const envelope = await sendEnvelope(signer, {
    documents: [signed],
    participants: [signatory(signer)],
  });
  await whenSealed(signer, await sign(signer, envelope));
  const bytes = await download(signer, envelope.documents[0].id, 'signed');
  return { name: 'Convenio firmado.pdf', bytes };
}
