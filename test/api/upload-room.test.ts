import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import { formOf } from '@test/support/client';
import { onCluster } from '@test/support/cluster-data';
import { signatory } from '@test/support/envelopes';
import { FILE_PART, openUpload } from '@test/support/open-upload';
import { eventually } from '@test/support/platform';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { draft, openOffice, PDF } from './office';

const office = await openOffice();
afterAll(() => office.close());

const SERVERS = onCluster ? 2 : 1;
// Larger than the room that a full share has left over for its files' framing.
const LARGE_PDF = Buffer.concat([
  PDF,
  Buffer.alloc(2 ** 21, '\n'),
  PDF.subarray(PDF.lastIndexOf('startxref')),
]);

it('gives an account one share for its PDFs, whichever call brings them', async () => {
  const sender = await office.signIn('Sender');
  const { id: envelopeId } = await draft(sender, [signatory(sender)]);
  const template = await sender.api('createTemplate', { body: { name: 'Lease', envelopeId } });
  const envelope = JSON.stringify({ title: 'Lease', participants: [signatory(sender)] });
  const otherCalls = async () => [
    await sender.outcome('createAndSend', { form: formOf({ envelope }, LARGE_PDF) }),
    await sender.outcome('uploadTemplateDocument', {
      id: template.id,
      form: formOf({}, LARGE_PDF),
    }),
  ];
  expect(await otherCalls()).toEqual(['200', '200']);

  const headers = { authorization: `Bearer ${sender.token}` };
  const start = `--x\r\ncontent-disposition: form-data; name="envelopeId"\r\n\r\n${envelopeId}\r\n${FILE_PART}`;
  const uploads = Array.from({ length: (MAX_DOCUMENTS + 1) * SERVERS }, () =>
    openUpload(`${office.url}/documents`, MAX_PDF_BYTES, headers, start),
  );
  onTestFinished(() => uploads.forEach(upload => upload.hangUp()));
  await eventually(() =>
    expect(uploads.flatMap(({ status }) => status ?? [])).toEqual(Array(SERVERS).fill(429)),
  );

  expect(await otherCalls()).toEqual(['429 rate_limited', '429 rate_limited']);
});
