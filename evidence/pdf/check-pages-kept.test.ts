import { edited, onePagePdf } from '@test/support/pdfs';
import { expect, it } from 'vitest';
import { checkPagesKept } from './check-pages-kept';
import { PdfFile } from './pdf-file';
import { makeReadingCopy } from './reading-copy';
import { survey } from './survey';

const surveyed = await survey(onePagePdf({ resources: '/ExtGState << /A#F1o << /ca .5 >> >>' }));
const copy = makeReadingCopy(surveyed.file);

it('passes a faithful reading copy', () => {
  expect(() => checkPagesKept(surveyed, PdfFile.open(copy))).not.toThrow();
});

it.each([
  ['content', '50 50 re', '50 90 re'],
  ['name', '#f1', '#f3'],
  ['number', '.5', '.6'],
  ['inherited size', '200 200', '200 100'],
])('refuses a copy with another %s', (_, from, to) => {
  expect(() => checkPagesKept(surveyed, PdfFile.open(edited(copy, from, to)))).toThrow(
    expect.objectContaining({ problem: 'pdf_would_change' }),
  );
});
