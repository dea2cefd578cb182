import { findFields } from '@evidence/fill/find-fields';
import { prepareTemplate } from '@evidence/fill/prepare-template';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { sha256Hex } from '@evidence/pki/digest';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { archivalPdf } from '../support/archival-pdfs';
import { formPdf, textField } from '../support/form-pdfs';
import { changedPixels, PAINTERS } from '../support/page-pixels';
import { faultsOf, formValuesOf, runTool, saveIn, xmpOf } from '../support/pdf-tools';
import { onePagePdf, rawStream, xfaTwin } from '../support/pdfs';
import { folderForTest } from '../support/platform';
import { readSample, sampleManifest } from '../support/samples';

const BOX = { name: 'a', page: 1, x: 1000, y: 2000, width: 6000, height: 1000 };
const MULTILINE = '/Ff 4096';

const fill = async (pdf, values, boxes = []) =>
  Buffer.from((await (await prepareTemplate(pdf, boxes)).fill(values)).bytes);
const extract = (pdf, mode) =>
  runTool('pdftotext', [mode, '-', '-'], { input: pdf }).stdout.toString();
const textOf = pdf => extract(pdf, '-raw').replace(/\s+/g, ' ').trim();
const saved = pdf => saveIn(folderForTest(), pdf);
const picture = (text: string, entries = '') =>
  rawStream(
    `BT /Helv 12 Tf 2 5 Td (${text}) Tj ET`,
    `/Subtype /Form /BBox [0 0 160 20] ${entries}`,
  );

function wordsOf(pdf) {
  const words = extract(pdf, '-bbox').matchAll(
    /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g,
  );
  return Array.from(words, ([, ...found]) => {
    const [left, top, right, bottom] = found.map(Number);
    return { text: found[4], left, top, right, bottom };
  });
}

/** The bounds of what differs, in a mark's coordinates. */
async function inkOf(paint, before, after) {
  const page = await paint(after, 1);
  const changed = changedPixels(await paint(before, 1), page);
  const xs = changed.map(({ x }) => (x / page.width) * 10_000);
  const ys = changed.map(({ y }) => (y / page.height) * 10_000);
  const [left, right, top, bottom] = [xs, ys].flatMap(all => [Math.min(...all), Math.max(...all)]);
  return { count: changed.length, left, right, top, bottom };
}

/** Written from the box's left edge, across it and within it, in both viewers. */
async function expectInkIn({ x, y, width, height }, before, after) {
  for (const paint of Object.values(PAINTERS)) {
    const { left, right, top, bottom } = await inkOf(paint, before, after);
    expect(Math.min(left - x, top - y, x + width - right, y + height - bottom)).toBeGreaterThan(0);
    expect(left - x).toBeLessThan(300);
    expect(right - left).toBeGreaterThan(2 * (bottom - top));
  }
}

describe('a PDF’s own fields', () => {
  const kid = (parent, rectangle, entries = '') =>
    `<< /Subtype /Widget /Parent ${parent} 0 R /Rect [${rectangle}] ${entries} >>`;
  const nested = formPdf(
    [
      kid(9, '20 20 180 40'),
      kid(8, '100 151 180 171', '/T <FEFF006100F1006F>'),
      kid(9, '20 150 90 170'),
    ],
    {
      fields: '8 0 R',
      more: [
        '<< /T (cliente) /FT /Tx /Kids [9 0 R 6 0 R] >>',
        '<< /T (nombre) /Parent 8 0 R /Kids [5 0 R 7 0 R] >>',
      ],
    },
  );

  test('are found by their full names, in reading order', async () => {
    expect(await findFields(nested)).toMatchObject([
      {
        name: 'cliente.nombre',
        boxes: [{ page: 1, x: 1000, y: 1500, width: 3500, height: 1000 }, { y: 8000 }],
      },
      { name: 'cliente.año', multiline: false },
    ]);
  });

  test('become text of the page wherever they show, and no form is left', async () => {
    const template = await prepareTemplate(nested, [{ ...BOX, y: 4000, name: 'cliente.nombre' }]);
    const { bytes, ...facts } = await template.fill({
      'cliente.nombre': 'Íñigo',
      'cliente.año': '2027',
    });
    expect(textOf(bytes)).toBe('Íñigo 2027 Íñigo Íñigo');
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/AcroForm|Widget|\/Prev/);
    expect(faultsOf(saved(bytes))).toEqual([]);
    expect(facts).toEqual({
      pageCount: 1,
      base: 'original',
      earlierSignatureCount: 0,
      sha256: sha256Hex(bytes),
    });
  });

  test('keep nothing of an earlier or hidden value, in the form, its tags or its XFA twin', async () => {
    const pdf = formPdf(
      [
        textField('a', '/V (Anterior) /DV (Anterior) /AP << /N 7 0 R >>'),
        textField('b', '/F 2 /V (Anterior)'),
      ],
      {
        form: '/XFA 8 0 R /CO [5 0 R]',
        catalog: '/StructTreeRoot << /K << /Type /OBJR /Obj 5 0 R >> >>',
        more: [picture('Anterior'), xfaTwin('<a>Anterior</a>')],
      },
    );
    expect((await findFields(pdf)).map(({ name }) => name)).toEqual(['a']);
    const blank = await fill(pdf, { b: 'Oculto' });
    expect([textOf(blank), blank.includes('Anterior')]).toEqual(['', false]);
  });

  test('that are locked with a value, and other widgets, look as they did', async () => {
    const fonts =
      '/Resources << /Font << /Helv << /Type /Font /Subtype /Type1 /BaseFont /Courier >> >> >>';
    const pdf = formPdf(
      [
        textField('a'),
        textField('fijo', '/Ff 1 /V (Acme) /AP << /N 8 0 R >>', '20 10 40 140'),
        '<< /Subtype /Widget /FT /Btn /T (si) /V /On /AS /On /Rect [90 20 110 40] /AP << /N << /On 9 0 R >> >> >>',
      ],
      {
        more: [
          picture('Acme', `/Matrix [0 1 -1 0 0 0] ${fonts}`),
          rawStream('2 2 9 9 re f', '/Subtype /Form /BBox [0 0 20 20]'),
        ],
      },
    );
    const filled = await fill(pdf, { fijo: 'Otro' });
    for (const paint of Object.values(PAINTERS)) {
      const [before, after] = [await paint(pdf, 1), await paint(filled, 1)];
      // pdf.js smooths a letter's edge a shade differently in a widget.
      expect(after.data.some((shade, at) => Math.abs(shade - before.data[at]) > 16)).toBe(false);
    }
    expect([textOf(filled), formValuesOf(saved(filled))]).toEqual(['Acme', [['si', '/On']]]);
  });

  test('that are locked are drawn without a picture, and filled where empty or calculated', async () => {
    const pdf = formPdf([
      textField('fijo', '/Ff 1 /V (Acme)'),
      textField('vacío', '/Ff 1', '20 100 180 120'),
      textField('total', '/Ff 1 /V (0) /AA << /C << >> >>', '20 50 180 70'),
    ]);
    expect(textOf(await fill(pdf, { vacío: 'Ana', total: '12' }))).toBe('Acme Ana 12');
  });

  test('keep their background, border, colour and size', async () => {
    const pdf = formPdf([
      textField(
        'a',
        '/MK << /BG [0 0 1] /BC [1 0 0] >> /BS << /W 2 >> /DA (/Helv 60 Tf 0 1 0 rg)',
        '20 100 180 180',
      ),
    ]);
    const { data } = await PAINTERS.poppler(await fill(pdf, { a: 'I' }), 1);
    const colorAt = x => [...data.subarray(4 * (60 * 200 + x)).subarray(0, 3)];
    expect([20, 30, 100].map(colorAt)).toEqual([
      [255, 0, 0],
      [0, 255, 0],
      [0, 0, 255],
    ]);
  });

  test('align as the form says', async () => {
    const placed = async entries =>
      wordsOf(await fill(formPdf([textField('a', entries)]), { a: 'Ana' }))[0];
    const [first, middle, last] = await Promise.all(['', '/Q 1', '/Q 2'].map(placed));
    expect([first.left, (middle.left + middle.right) / 2, last.right].map(Math.round)).toEqual([
      22, 100, 178,
    ]);
  });

  test('take a line even if made lower than the text that they ask for', async () => {
    const pdf = formPdf([textField('a', '/DA (/Helv 11 Tf)', '20 150 180 153.8')]);
    expect(textOf(await fill(pdf, { a: 'Peña' }))).toBe('Peña');
  });

  test('put a letter in each cell of a comb', async () => {
    const words = wordsOf(
      await fill(formPdf([textField('a', '/Ff 16777216 /MaxLen 4')]), { a: 'Ñ1W' }),
    );
    expect(words.map(({ text, left, right }) => [text, Math.round((left + right) / 2)])).toEqual([
      ['Ñ', 40],
      ['1', 80],
      ['W', 120],
    ]);
  });

  test('keep line breaks only where they take paragraphs', async () => {
    async function linesIn(entries) {
      const pdf = await fill(formPdf([textField('a', entries, '20 100 180 170')]), {
        a: 'Uno\nDos',
      });
      return new Set(wordsOf(pdf).map(({ top }) => top)).size;
    }
    expect([await linesIn(MULTILINE), await linesIn('')]).toEqual([2, 1]);
  });
});

describe.each([0, 90, 180, 270])('on a cropped page turned by %i°', degrees => {
  const page = `/Rotate ${degrees} /CropBox [10 30 190 180]`;

  test('a placed box is filled upright', async () => {
    const pdf = onePagePdf({ page, content: '' });
    await expectInkIn(BOX, pdf, await fill(pdf, { a: 'Ñandú gris' }, [BOX]));
  });

  test('a field is filled where it was reported', async () => {
    const rectangle = degrees % 180 ? '40 40 60 160' : '20 140 150 160';
    const pdf = formPdf([textField('a', `/MK << /R ${degrees} >>`, rectangle)], { page });
    const [{ boxes }] = await findFields(pdf);
    await expectInkIn(boxes[0], await fill(pdf, {}), await fill(pdf, { a: 'Ñandú gris' }));
  });
});

test.each([
  ['scaled', '0.1 0 0 -0.1 0 200 cm'],
  ['clipped, with states unrestored', '2 0 0 2 0 0 cm q 0 0 1 1 re W n q 3 Tr'],
  [
    'with a Q in a string, a name and a comment',
    '2 0 0 2 0 0 cm q /Q << /A (a \\) Q (Q) Q) >> DP % Q',
  ],
  ['with a Q in a picture', '2 0 0 2 0 0 cm q BI /W 3 /H 1 /BPC 8 /CS /G ID  Q \nEI n\n'],
])('a page that ends %s does not move or hide a value', async (_, content) => {
  const pdf = onePagePdf({ content });
  await expectInkIn(BOX, pdf, await fill(pdf, { a: 'Ñandú gris' }, [BOX]));
});

describe('a value', () => {
  test.each([
    ['', 'palabra '.repeat(9), 'does not fit its box on page 1'],
    [MULTILINE, '0'.repeat(60), 'does not fit its box'],
    ['/MaxLen 3', '1234', 'at most 3 characters'],
    ['', 'Ana 🙂', 'U+1F642'],
    ['', 'محمد', 'U+0645'],
  ])('is refused by name, and never cut: %s %s', async (entries, a, cause) => {
    const template = await prepareTemplate(formPdf([textField('a', entries)]), []);
    expect(template.check({ a })).toMatchObject([
      { field: 'a', message: { en: expect.stringContaining(cause) } },
    ]);
    await expect(template.fill({ a })).rejects.toMatchObject({ details: { field: 'values.a' } });
  });

  test.each([') Tj ET Q (\\', 'endstream /ByteRange', 'Łódź Ωμέγα Жук 王芳 €'])(
    'stays text: %s',
    async a => {
      expect(textOf(await fill(formPdf([textField('a')]), { a }))).toBe(a);
    },
  );

  test('that passes the check is drawn whole inside its box, and no other is drawn', async () => {
    const word = fc.string({ unit: fc.constantFrom(...'WÑgjí1$,'), minLength: 2, maxLength: 12 });
    const cases = fc.record({
      words: fc.array(word, { minLength: 1, maxLength: 8 }),
      width: fc.integer({ min: 10, max: 160 }),
      height: fc.integer({ min: 6, max: 80 }),
      entries: fc.subarray([MULTILINE, '/Q 2', '/DA (/Helv 14 Tf)']),
    });
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(cases, async ({ words, width, height, entries }) => {
        const field = textField('a', entries.join(' '), `20 ${180 - height} ${20 + width} 180`);
        const [template, values] = [
          await prepareTemplate(formPdf([field]), []),
          { a: words.join(' ') },
        ];
        const filled = await template.fill(values).catch(() => null);
        outcomes.add(filled === null);
        expect(template.check(values)).toHaveLength(filled ? 0 : 1);
        if (!filled) return;
        const drawn = wordsOf(filled.bytes);
        expect(drawn.map(({ text }) => text).sort()).toEqual(words.toSorted());
        for (const { left, top, right, bottom } of drawn)
          expect(
            Math.min(left - 20, top - 20, 20 + width - right, 20 + height - bottom),
          ).toBeGreaterThan(-0.5);
      }),
      { numRuns: 60 },
    );
    expect(outcomes.size).toBe(2);
  });

  test('never reaches another row’s file, not even as a glyph', async () => {
    const pdf = formPdf([textField('a'), textField('b', '', '20 50 180 70')]);
    const text = fc.string({ unit: fc.constantFrom(...'aÑ 7ŁЖΩ') });
    const shared = await prepareTemplate(pdf, []);
    const first = await shared.fill({ a: 'Ana Ł' });
    await fc.assert(
      fc.asyncProperty(fc.record({ a: text, b: text }, { requiredKeys: [] }), async values => {
        expect((await shared.fill(values)).sha256).toBe(sha256Hex(await fill(pdf, values)));
      }),
      { numRuns: 30 },
    );
    expect((await shared.fill({ a: 'Ana Ł' })).sha256).toBe(sha256Hex(first.bytes));
  });
});

describe('an original', () => {
  test('with no field to fill is passed through unchanged', async () => {
    for (const pdf of [onePagePdf(), formPdf([textField('a', '/Ff 1 /V (Acme)')])])
      expect((await fill(pdf, { a: 'Ana' })).equals(pdf)).toBe(true);
  });

  test('that is signed keeps its signature: it has no fields and takes no boxes', async () => {
    const signature = '<< /Subtype /Widget /FT /Sig /T (s) /V << /ByteRange [0 1 2 3] >> >>';
    const pdf = formPdf([textField('a'), signature]);
    expect(await findFields(pdf)).toEqual([]);
    expect((await fill(pdf, { a: 'Ana' })).equals(pdf)).toBe(true);
    await expect(prepareTemplate(pdf, [BOX])).rejects.toMatchObject({
      problem: 'pdf_already_signed',
    });
  });

  test('with an owner’s password is filled if it allows that', async () => {
    const source = saved(formPdf([textField('año')]));
    const locked = allowed =>
      runTool('qpdf', ['--encrypt', '', 'x', '256', `--modify=${allowed}`, '--', source, '-'])
        .stdout;
    expect(textOf(await fill(locked('form'), { año: '2027' }))).toBe('2027');
    await expect(fill(locked('none'), {})).rejects.toMatchObject({
      problem: 'pdf_locked_against_changes',
    });
  });

  test('in PDF/A claims the level that it still meets', async () => {
    const xmp = xmpOf(await fill(archivalPdf({ level: '1A' }), { a: 'Ana' }, [BOX]));
    expect(xmp).toMatch(/pdfaid:part="3" pdfaid:conformance="B"/);
  });

  test('that was filled before keeps those values beside the new', async () => {
    const once = await fill(onePagePdf(), { a: 'Uno' }, [BOX]);
    expect(textOf(await fill(once, { a: 'Dos' }, [{ ...BOX, y: 5000 }]))).toBe('Uno Dos');
  });
});

test.for(sampleManifest('pdf').map(({ file }) => file))(
  'other producers: %s',
  async (name, { skip }) => {
    const pdf = readSample('pdf', name);
    const facts = await inspectPdf(pdf).catch(() => null);
    if (!facts || facts.earlierSignatureCount > 0 || facts.pageCount > 50) skip();
    const fields = await findFields(pdf);
    const box = { ...BOX, name: 'placed', y: 100, height: 500 };
    const template = await prepareTemplate(pdf, [box]);

    const values = Object.fromEntries([...fields, box].map(field => [field.name, 'Ж']));
    const { bytes, pageCount } = await template.fill(values);
    expect(pageCount).toBe(facts.pageCount);
    expect(textOf(bytes).match(/Ж/g)).toHaveLength(1 + fields.flatMap(({ boxes }) => boxes).length);
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/\/FT \/Tx|\/XFA /);
    if (fields.length > 0) return;
    const { count, bottom } = await inkOf(PAINTERS.poppler, pdf, bytes);
    expect([count > 0, bottom < box.y + box.height]).toEqual([true, true]);
  },
);
