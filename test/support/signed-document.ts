import JSZip from 'jszip';
import {
  approve,
  download,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from './envelopes';
import type { Person } from './people';
import { clausesPdf } from './viewer-pdfs';

/** A two-page document taken through the server to its seal, and a copy with one word changed. */
export async function signedDocument(signers: Person[], reviewers: Person[] = []) {
  const [creator] = signers;
  const envelope = await sendEnvelope(creator, {
    documents: [{ name: 'Contrato.pdf', bytes: clausesPdf(2) }],
    participants: [...reviewers.map(reviewer), ...signers.map(person => signatory(person))],
  });
  for (const person of reviewers) await approve(person, envelope);
  for (const person of signers) await sign(person, envelope);
  const [document] = (await whenSealed(creator, envelope)).documents;
  const signed = await download(creator, document.id, 'signed');
  const evidence = await download(creator, document.id, 'evidence');
  const manifest = await (await JSZip.loadAsync(evidence)).file('manifest.json').async('string');
  const tampered = Buffer.from(signed);
  tampered.write('ninety', tampered.indexOf('thirty'));

  return {
    document,
    signed: { name: 'Contrato firmado.pdf', bytes: signed },
    evidence: { name: 'Evidencia.zip', bytes: evidence },
    tampered: { name: 'Contrato alterado.pdf', bytes: tampered },
    recordPath: new URL(JSON.parse(manifest).verificationUrl).pathname,
  };
}
