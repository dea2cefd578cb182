import { download, sendEnvelope, sign, signatory, whenSealed } from './envelopes';
import { autographPng, onePagePdf } from './pdfs';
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

/** Signed for a named company, with a person's e.firma, and by autograph under that person's tax ID. */
export async function signedInEveryWay(document, company: Person, person: Person, worker: Person) {
  const representative = {
    ...signatory(company, 'legal_representative', 'VADA800927DJ3'),
    name: 'Adriana Valle Díaz',
    representedTaxId: company.taxId,
    representedName: 'Escuela Kemper Urgate',
  };
  const envelope = await sendEnvelope(person, {
    documents: [document],
    participants: [
      representative,
      signatory(person),
      { ...signatory(worker, 'witness', person.taxId), method: 'autograph' },
    ],
  });
  for (const signer of [company, person]) await sign(signer, envelope);
  const body = { autograph: autographPng().toString('base64'), consent: true };
  await whenSealed(person, await worker.api('signSimple', { id: envelope.id, body }));
  const bytes = await download(person, envelope.documents[0].id, 'signed');
  return { name: 'Pagaré firmado.pdf', bytes };
}
