import { MAX_PDF_BYTES } from '@core/limits';
import { catalogInStream, onePagePdf, rawPdf, rawStream, textPdf } from '@test/support/pdfs';
import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { inspectPdf } from './inspect-pdf';

const CATALOG = '<< /Type /Catalog /Pages 2 0 R >>';
const PAGE = '<< /Type /Page /MediaBox [0 0 9 9] >>';
const branch = (...kids: number[]) =>
  `<< /Type /Pages /Count 1 /Kids [${kids.map(kid => `${kid} 0 R`).join(' ')}] >>`;
const chain = (length: number, kidsOf: (next: number) => number[]) =>
  rawPdf([CATALOG, ...Array.from({ length }, (_, index) => branch(...kidsOf(index + 3))), PAGE]);
const outcomeOf = (bytes: Uint8Array) => inspectPdf(bytes).catch(error => error.problem ?? error);

const spaces = (megabytes: number) => deflateSync(Buffer.alloc(megabytes * 1024 * 1024, ' '));
const [bomb, belowTheBound] = [spaces(40), spaces(30)];

/** A sound file, then revisions whose tables hold this data and list nothing. */
function withTables(count: number, data: Buffer, filters: string) {
  let text = onePagePdf().toString('latin1');
  for (let table = 0; table < count; table++) {
    const previous = text.slice(text.lastIndexOf('startxref')).split('\n')[1];
    const entries = `/W [1 2 1] /Index [] /Root 1 0 R /Prev ${previous} /Filter [${filters}]`;
    text += `5 0 obj\n${rawStream(data, entries)}\nendobj\nstartxref\n${text.length}\n%%EOF\n`;
  }
  return Buffer.from(text, 'latin1');
}

describe('a file is refused', () => {
  it.each([
    ['when empty', Buffer.alloc(0), 'not_pdf'],
    [
      'when a ZIP that holds a PDF',
      Buffer.concat([Buffer.from('PK\x03\x04'), onePagePdf()]),
      'not_pdf',
    ],
    ['when too large', Buffer.alloc(MAX_PDF_BYTES + 1), 'pdf_too_large'],
    ['with a header alone', Buffer.from('%PDF-1.7\n'), 'pdf_damaged'],
    ['with no pages', rawPdf([CATALOG, branch()]), 'pdf_damaged'],
    ['with a page missing', rawPdf([CATALOG, branch(3, 9), PAGE]), 'pdf_damaged'],
    [
      'with a page that its count hides',
      rawPdf([CATALOG, branch(3, 4), PAGE, PAGE]),
      'pdf_would_change',
    ],
    [
      'with no trailer, as no viewer opens it',
      onePagePdf().subarray(0, onePagePdf().indexOf('xref')),
      'pdf_damaged',
    ],
    ['when cut short', onePagePdf().subarray(0, onePagePdf().indexOf('4 0 obj')), 'pdf_damaged'],
    [
      'when its pages are placeholders',
      onePagePdf({ catalog: '/NeedsRendering true' }),
      'pdf_dynamic_form',
    ],
  ])('%s', async (_, bytes, problem) => {
    expect(await outcomeOf(bytes)).toBe(problem);
  });

  it.each(
    Object.entries({
      'a page tree that loops': rawPdf([CATALOG, branch(3, 4), PAGE, branch(2)]),
      'a page tree that doubles at each level': chain(60, next => [next, next]),
      'a page tree 30,000 levels deep': chain(30_000, next => [next]),
      'one page 60,000 times': rawPdf([CATALOG, branch(...Array(60_000).fill(3)), PAGE]),
      'an object stream bomb': catalogInStream(bomb, '/Filter /FlateDecode'),
      'a bomb with escaped names': catalogInStream(bomb, '/Filter /#46lateDecode'),
      'a table bomb, deflated twice': withTables(1, deflateSync(bomb), '/FlateDecode /FlateDecode'),
      'many smaller bombs': withTables(9, belowTheBound, '/FlateDecode'),
    }),
  )('as too complex with %s', async (_, bytes) => {
    expect(await outcomeOf(bytes)).toBe('pdf_too_complex');
  });
});

it('accepts a scan that inflates hugely, since images are never opened', async () => {
  const scan = onePagePdf({
    resources: '/XObject << /Scan 5 0 R >>',
    more: [rawStream(bomb, '/Subtype /Image /Filter /FlateDecode')],
  });
  expect(await inspectPdf(scan)).toMatchObject({ pageCount: 1, base: 'original' });
});

describe('earlier signatures', () => {
  const value = (kind: string) => `<< /SubFilter /${kind} /ByteRange [0 1 2 3] /Contents <00> >>`;
  const field = (number: number) => `<< /FT /Sig /V ${number} 0 R >>`;
  const form = (...fields: string[]) => `/AcroForm << /Fields [${fields.join(' ')}] >>`;

  it.each([
    ['a plain file', '', 0],
    ['a field that awaits its signature', form('<< /FT /Sig >>'), 0],
    ['a form that is only enabled for Adobe Reader', '/Perms << /UR3 5 0 R >>', 0],
    ['two signatures', form(field(5), field(6)), 2],
    ['one signature in two places', form(field(5), field(5)), 1],
    ['a signature and a document time stamp', form(field(5), field(7)), 1],
  ])('are counted in %s', async (_, catalog, count) => {
    const more = ['adbe.pkcs7.detached', 'ETSI.CAdES.detached', 'ETSI.RFC3161'].map(value);
    const facts = await inspectPdf(onePagePdf({ catalog, more }));
    expect(facts.earlierSignatureCount).toBe(count);
  });
});

it('answers any damage with a page count or a refusal, and changes no byte', async () => {
  const sound = await textPdf('Contrato', 2);
  const changes = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(changes, async edits => {
      const damaged = Buffer.from(sound);
      for (const [at, byte] of edits) damaged[at] = byte;
      const given = Buffer.from(damaged);
      const outcome = await outcomeOf(given);
      expect(outcome.base ?? outcome).toMatch(/^(original|rewritten|not_pdf|pdf_\w+)$/);
      expect(given.equals(damaged)).toBe(true);
    }),
    { numRuns: 400 },
  );
});
