import { onePagePdf } from '@test/support/pdfs';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { clausesPdf, greyJpeg2000Pdf, pdfsByPack } from '@test/support/viewer-pdfs';
import { describe, expect, test } from 'vitest';

const open = await startViewerSuite();

test('a document that needs no pack asks for none', async () => {
  const { page, canvas, packsRead } = await open(onePagePdf({}));
  await canvas(1).waitFor();
  await page.locator('.textLayer').waitFor({ state: 'attached' });
  expect(packsRead()).toEqual([]);
});

describe.each(Object.entries(pdfsByPack()))('a document that needs %s', (pack, pdf) => {
  test('asks for that alone, and is drawn', async () => {
    const { canvas, last, packsRead } = await open(pdf);
    expect(totalInk(await inkOn(canvas(1)))).toBeGreaterThan(0.001);
    expect([packsRead(), last('incomplete')]).toEqual([[pack], undefined]);
  });

  test('says what it lacks before the page shows', async () => {
    const { said, position } = await open(pdf, { without: pack });
    await eventually(position).toBeDefined();
    expect(said.filter(({ type }) => type !== 'read')).toEqual([
      { type: 'ready' },
      { type: 'incomplete', lacks: pack },
      position(),
    ]);
  });
});

test('a font that comes cut short fails the document before a page shows', async () => {
  const { said, last } = await open(clausesPdf(1), { cutShort: 'LacreSans-Regular' });
  await eventually(() => last('failed')).toBeDefined();
  expect(said.filter(({ type }) => type !== 'read')[1]).toEqual({ type: 'failed' });
});

describe('with no WebAssembly and no decoder in its place', () => {
  const options = {
    without: 'openjpeg-script',
    prepare: page => page.evaluate('delete window.WebAssembly'),
  } as const;

  test('text shows with no warning', async () => {
    const { canvas, last } = await open(clausesPdf(1), options);
    expect(totalInk(await inkOn(canvas(1)))).toBeCloseTo(0.05, 1);
    expect(last('incomplete')).toBeUndefined();
  });

  test('a JPEG 2000 picture says what it lacks', async () => {
    const { last } = await open(greyJpeg2000Pdf(), options);
    await eventually(() => last('incomplete')).toMatchObject({ lacks: 'openjpeg-script' });
  });
});
