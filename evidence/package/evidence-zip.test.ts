import fc from 'fast-check';
import JSZip from 'jszip';
import { expect, it } from 'vitest';
import { frameEvidence } from './evidence-zip';

const bytes = fc.uint8Array({ minLength: 1, maxLength: 200 }).map(each => Buffer.from(each));
const contents = fc.record({
  original: bytes,
  readingCopy: fc.option(bytes),
  update: bytes,
  record: bytes,
  attachments: fc.dictionary(fc.stringMatching(/^a\/[a-zñ]{1,20}$/), fc.uint8Array()),
  date: fc.date({ min: new Date('2020-01-01'), max: new Date('2090-01-01'), noInvalidDate: true }),
});

it('with the PDFs in place, a frame is the ZIP that JSZip makes of all the files', () =>
  fc.assert(
    fc.asyncProperty(contents, async ({ original, readingCopy, update, record, date, ...rest }) => {
      const parts = [readingCopy ?? original, update] as const;
      const attachments = new Map(Object.entries(rest.attachments));
      const signed = Buffer.concat(parts);
      const whole = new JSZip();
      const first = {
        'original.pdf': original,
        'signed.pdf': signed,
        'signed.pdf.nom151.tsr': record,
      };
      for (const [path, file] of [...Object.entries(first), ...attachments])
        whole.file(path, file, { date, createFolders: false });

      const frame = await frameEvidence({ original, parts, attachments }, record, date);
      expect(
        Buffer.concat([frame.originalHeader, original, frame.signedHeader, signed, frame.tail]),
      ).toEqual(await whole.generateAsync({ type: 'nodebuffer' }));
    }),
  ));
