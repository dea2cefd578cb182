import { formOf } from './client';
import { createDraft, signatory } from './envelopes';
import { runTool } from './pdf-tools';
import { rawPdf, rawStream } from './pdfs';
import type { Person } from './people';
import { waitFor } from './wait-for';

const TAX_ID = 'CACX7605101P8';

/** Each page has a box for each of these text fields. */
export function loanPdf(names = ['Folio', 'Monto'], pageCount = 1) {
  const firstPage = 4 + names.length;
  const pages = Array.from({ length: pageCount }, (_, at) => firstPage + at * (names.length + 1));
  const list = (numbers: number[]) => `[${numbers.map(number => `${number} 0 R`).join(' ')}]`;
  return rawPdf([
    `<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields ${list(names.map((_, at) => 4 + at))} >> >>`,
    `<< /Type /Pages /Kids ${list(pages)} /Count ${pageCount} /MediaBox [0 0 612 792] >>`,
    rawStream('72 740 468 2 re f'),
    ...names.map(
      (name, at) => `<< /FT /Tx /T (${name}) /Kids ${list(pages.map(page => page + 1 + at))} >>`,
    ),
    ...pages.flatMap(page => [
      `<< /Type /Page /Parent 2 0 R /Contents 3 0 R /Resources << >> /Annots ${list(names.map((_, at) => page + 1 + at))} >>`,
      ...names.map(
        (_, at) =>
          `<< /Type /Annot /Subtype /Widget /F 4 /Parent ${4 + at} 0 R /P ${page} 0 R /Rect [72 ${700 - 40 * at} 232 ${720 - 40 * at}] >>`,
      ),
    ]),
  ]);
}

export const textOfPdf = (pdf: Uint8Array) =>
  runTool('pdftotext', ['-raw', '-', '-'], { input: pdf })
    .stdout.toString()
    .replace(/\s+/g, ' ')
    .trim();

/** A loan whose first participant is the slot "Deudor". */
export async function saveLoanTemplate(
  author: Person,
  { others = [], files = [loanPdf()], teamId = undefined, ...fields } = {},
) {
  const former = { email: 'former@example.com', name: 'Former Borrower', taxId: TAX_ID };
  const draft = await createDraft(author, {
    title: 'Préstamo {{Folio}}',
    documents: files.map(bytes => ({ name: 'Contrato.pdf', bytes })),
    participants: [signatory(former), ...others],
    ...fields,
  });
  const slots = { [draft.participants[0].id]: 'Deudor' };
  return author.api('createTemplate', {
    body: { name: 'Préstamo', envelopeId: draft.id, slots, teamId },
  });
}

/** Loans that differ in every value, whose addresses start with `tag`. */
export const loansOf = (tag: string, count: number) =>
  Array.from({ length: count }, (_, at) => ({
    name: `Persona ${at + 1}`,
    email: `${tag}.${at + 1}@example.com`,
    taxId: TAX_ID,
    folio: `F-${String(at + 1).padStart(4, '0')}`,
    amount: `${at + 1}.50`,
  }));

export function sheetOf(loans: object[]) {
  const header = 'Deudor nombre,Deudor correo,Deudor RFC,Folio,Monto';
  return [header, ...loans.map(loan => Object.values(loan).join(','))].join('\n');
}

export const sheetUpload = ({ id }: { id: string }, csv: string, fields = {}) => ({
  id,
  form: formOf(fields, Buffer.from(csv), 'Enero.csv'),
});

export const checkLoans = (
  sender: Pick<Person, 'api'>,
  template: { id: string },
  loans: object[],
) => sender.api('createBulkSend', sheetUpload(template, sheetOf(loans)));

export function whenAtRest(
  reader: Pick<Person, 'api'>,
  { id }: { id: string },
  timeoutMs?: number,
) {
  const look = async () => {
    const batch = await reader.api('getBulkSend', { id });
    return batch.status !== 'sending' && batch;
  };
  return waitFor('the batch to come to rest', look, timeoutMs);
}

/** In the order of their titles. */
export async function envelopesOfBatch(reader: Pick<Person, 'api'>, batch) {
  const query = { bulkSendId: batch.id, teamId: batch.teamId, cursor: undefined };
  const envelopes = [];
  do {
    const page = await reader.api('listEnvelopes', { query });
    envelopes.push(...page.items);
    query.cursor = page.nextCursor;
  } while (query.cursor);
  return envelopes.sort((a, b) => a.title.localeCompare(b.title));
}
