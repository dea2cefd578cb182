import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';
import { readSheet } from './read-sheet';
import { writeSample } from './sample';

const field = (name: string, kind = 'text', required = true) => ({ name, kind, required });
const LAYOUT = {
  slots: [{ name: 'Cliente', needsTaxId: true }],
  fields: [field('Código postal'), field('Fecha', 'date'), field('Monto', 'amount')],
};
const HEADER = [
  'Cliente nombre',
  'Cliente correo',
  'Cliente RFC',
  'Código postal',
  'Fecha',
  'Monto',
];
const ROW = [
  'Íñigo “Güero” Muñoz',
  'i@example.com',
  'MUGI800101AB1',
  '01000',
  '31/01/2027',
  '$250,000.50',
];
const READ = {
  people: { Cliente: { name: ROW[0], email: ROW[1], expectedTaxId: ROW[2] } },
  values: { 'Código postal': '01000', Fecha: '31 de enero de 2027', Monto: '$250,000.50' },
};

const ENCODINGS = {
  utf8: text => Buffer.from(text),
  utf8WithMark: text => Buffer.from(`\uFEFF${text}`),
  utf16: text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  utf16BigEndian: text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  windows1252: text => Buffer.from(text.replaceAll('“', '\x93').replaceAll('”', '\x94'), 'latin1'),
};

const read = (file, ...fields) => readSheet(Buffer.from(file), { slots: [], fields });
const problemsOf = ({ problems }) => problems.map(each => [each.row, each.column, each.message.en]);
const problem = (row, column, cause) => [row, column, expect.stringContaining(cause)];
const valuesOf = ({ rows }) => rows.map(({ values }) => Object.values(values));

/** As Excel writes one. A cell is text, a number with its format, or its own XML. */
function workbook(sheets, properties = '') {
  const [main, office] = ['spreadsheetml/2006/main', 'officeDocument/2006/relationships'].map(
    name => `http://schemas.openxmlformats.org/${name}`,
  );
  const formats = [];
  function cell(given, at) {
    if (typeof given === 'string') return `<c r="${at}" t="inlineStr"><is><t>${given}</t></is></c>`;
    if (given.xml) return `<c r="${at}" t="${given.type ?? 'n'}">${given.xml}</c>`;
    return `<c r="${at}" s="${formats.push(given[1] ?? 0)}"><v>${given[0]}</v></c>`;
  }
  const relations = targets =>
    `<Relationships>${targets.map(([type, to], id) => `<Relationship Id="r${id}" Type="${office}/${type}" Target="${to}"/>`).join('')}</Relationships>`;

  const zip = new JSZip();
  for (const [index, { rows, hiddenRow, after = '' }] of sheets.entries()) {
    const lines = Object.entries(rows).map(([row, cells]) => {
      const inside = cells.map((each, at) => cell(each, `${'ABCDEFGH'[at]}${row}`)).join('');
      return `<row r="${row}" hidden="${Number(Number(row) === hiddenRow)}">${inside}</row>`;
    });
    const data = `<sheetData>${lines.join('')}</sheetData>`;
    zip.file(`xl/${index}.xml`, `<worksheet xmlns="${main}">${data}${after}</worksheet>`);
  }
  const custom = formats.map((code, id) => `<numFmt numFmtId="${164 + id}" formatCode='${code}'/>`);
  const styles = formats.map(
    (code, id) => `<xf numFmtId="${typeof code === 'number' ? code : 164 + id}"/>`,
  );
  const listed = sheets.map(
    ({ name = 'Hoja1', state = 'visible' }, id) =>
      `<sheet name="${name}" state="${state}" sheetId="${id + 1}" r:id="r${id}"/>`,
  );
  return zip
    .file('[Content_Types].xml', '<Types/>')
    .file('_rels/.rels', relations([['officeDocument', 'xl/workbook.xml']]))
    .file(
      'xl/_rels/workbook.xml.rels',
      relations([...sheets.map((_, id) => ['worksheet', `${id}.xml`]), ['styles', 'styles.xml']]),
    )
    .file(
      'xl/workbook.xml',
      `<workbook xmlns="${main}" xmlns:r="${office}">${properties}<sheets>${listed.join('')}</sheets></workbook>`,
    )
    .file(
      'xl/styles.xml',
      `<styleSheet xmlns="${main}"><numFmts>${custom.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`,
    )
    .generateAsync({ type: 'nodebuffer' });
}

describe('a CSV file', () => {
  test('reads as the clean one however it was saved, with the row that the spreadsheet shows', async () => {
    const spellings = [
      text => text,
      text => ` ${text.toUpperCase()} `,
      text => text.toLowerCase().replace('ó', 'o').replace(' ', '_'),
      text => text.replace('nombre', 'name').replace('correo', 'E-mail').replace('RFC', 'tax ID'),
    ];
    const saving = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      end: fc.constantFrom('\n', '\r\n', '\r'),
      quoted: fc.boolean(),
      saysSeparator: fc.boolean(),
      encoding: fc.constantFrom(...Object.keys(ENCODINGS)),
      above: fc.subarray([['Préstamos; enero, 2027'], [''], ['Fecha', '8 de enero']]),
      gaps: fc.subarray([[''], ['', ' ', '']]),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
      spell: fc.constantFrom(...spellings),
    });
    await fc.assert(
      fc.asyncProperty(saving, async ({ delimiter, end, quoted, above, gaps, order, ...how }) => {
        const header = order.map(at => how.spell(HEADER[at] ?? 'Notas'));
        const row = order.map(at => ROW[at] ?? `Dijo "sí",${end}y firmará`);
        const table = stringify([...above, header, row, ...gaps, row, ...gaps], {
          delimiter,
          record_delimiter: end,
          quoted,
        });
        const text = (how.saysSeparator ? `sep=${delimiter}${end}` : '') + table;
        const first = above.length + 2;
        expect(await readSheet(ENCODINGS[how.encoding](text), LAYOUT)).toMatchObject({
          problems: [],
          rows: [first, first + gaps.length + 1].map(number => ({ row: number, ...READ })),
        });
      }),
      { numRuns: 300 },
    );
  });

  test('keeps line breaks, and the zeros that programs shield from Excel', async () => {
    const sheet = await read(
      'a,b,c\r\n"Calle 1\r\nCentro",="007",\'0123',
      ...[...'abc'].map(name => field(name)),
    );
    expect(valuesOf(sheet)).toEqual([['Calle 1\nCentro', '007', '0123']]);
  });

  test('passes over a row of totals, but not a person’s row that says “Total”', async () => {
    const text = stringify([
      HEADER,
      ROW,
      ['Ana', '', '', 'Total', ROW[4], '1'],
      ['TOTAL:', '', '', '', '', '9'],
    ]);
    expect(await readSheet(Buffer.from(text), LAYOUT)).toMatchObject({
      problems: [],
      rows: [{ row: 2 }, { row: 3 }],
    });
  });

  test('names each missing or repeated column, and lets an optional one be missing', async () => {
    const sheet = await read(
      'Título\nMonto,x,MONTO\n1,2,3',
      field('Monto'),
      field('Plazo'),
      field('Nota', 'text', false),
    );
    expect(problemsOf(sheet)).toEqual([
      problem(2, 'Monto', 'A, C'),
      problem(2, 'Plazo', 'missing'),
    ]);
  });

  test('tells apart fields whose names differ only in case, accents or punctuation', async () => {
    const fields = ['Año', 'ano', 'f1_01', 'f10_1', 'a', 'A', '__proto__'].map(name => field(name));
    const sheet = await read('__proto__,A,a,F10_1,F1_01,ANO,AÑO\n7,6,5,4,3,2,1', ...fields);
    expect(valuesOf(sheet)).toEqual([[...'1234567']]);
  });

  test.each([
    ['an unquoted separator', 'a,b\n1,2\n250,000.00,x', problem(3, null, 'more cells')],
    ['one before an empty cell', 'a,b\n1,2\n250,000.00,', problem(3, null, 'more cells')],
    ['a quote that swallows rows', 'a,b\n1,"2\n3,4', problem(2, null, 'quotation mark')],
    ['a shortened account number', 'a,b\n1,1.21800E+16', problem(2, 'b', 'lost digits')],
    ['a formula’s error', 'a,b\n#¡DIV/0!,1', problem(2, 'a', '#¡DIV/0!')],
    ['garbled accents', 'a,b\nMuÃ±oz,1', problem(2, 'a', 'garbled')],
    ['an empty cell', 'a,B\n1,', problem(2, 'B', 'required')],
    ['no rows', 'a,b\n,\n', problem(null, null, 'no rows')],
    ['nothing', '', problem(null, null, 'no rows')],
  ])('reports %s', async (_, text, expected) => {
    expect(problemsOf(await read(text, field('a'), field('b')))).toEqual([expected]);
  });

  test('doubts what reads both ways in a column with a foreign style', async () => {
    const text = 'd;m\n02/03/2027;1,234\n01/31/2027;1.234,50\n05/05/2027;12';
    expect(problemsOf(await read(text, field('d', 'date'), field('m', 'amount')))).toEqual([
      problem(2, 'd', 'row 3 has the month first'),
      problem(2, 'm', 'row 3 has a decimal comma'),
      problem(3, 'd', 'month first'),
    ]);
  });

  test('may have 5,000 rows and no more', async () => {
    expect((await read(`a\n${'x\n\n'.repeat(5000)}`, field('a'))).rows).toHaveLength(5000);
    expect(problemsOf(await read(`a\n${'x\n'.repeat(5001)}`, field('a')))).toEqual([
      problem(null, null, 'more than 5,000'),
    ]);
  });
});

describe('a workbook', () => {
  const readCell = async (kind, cell, properties?) =>
    read(
      await workbook([{ rows: { 1: ['a', 'b'], 2: [cell, 'x'] } }], properties),
      field('a', kind),
    );

  test('reads as the same sheet in CSV', async () => {
    const row = [...ROW.slice(0, 3), [1000, '00000'], [46418, 14], [250000.5, 44]];
    const file = await workbook([
      { name: 'Notas', rows: { 1: ['Fecha'], 2: ['Llena la otra hoja'] } },
      { rows: { 2: ['Préstamos'], 4: HEADER, 7: row } },
      { name: 'Anterior', state: 'hidden', rows: { 1: HEADER, 2: ROW } },
    ]);
    expect(await readSheet(file, LAYOUT)).toMatchObject({
      problems: [],
      rows: [{ row: 7, ...READ }],
    });
  });

  test.each([
    ['text', [0.125, 10], '12.50%'],
    ['text', [525512345678], '525512345678'],
    ['text', [1234567890.25], '1234567890.25'],
    ['text', [123456789.25, 49], '123456789.25'],
    ['text', ['0.30000000000000004'], '0.3'],
    ['text', [250000.5, '"$"#,##0.00'], '$250,000.50'],
    ['text', [46419, 14], '01/02/2027'],
    ['text', [46419, 'yyyy\\-mm\\-dd'], '2027-02-01'],
    ['text', [46419, '[$-80A]d" de "mmmm" de "yyyy'], '1 de febrero de 2027'],
    ['text', [0.5, 20], '12:00'],
    ['text', { type: 'str', xml: '<f>B2</f><v>x</v>' }, 'x'],
    ['date', [46419.75, 'mm/dd/yy'], '1 de febrero de 2027'],
    ['date', [31121, 15], '15 de marzo de 1985'],
    ['amount', ['1234.5600000000002'], '$1,234.56'],
    ['amount', [1234.5, 3], '$1,234.50'],
    ['amount', [833.33333, 4], '$833.33'],
    ['amount', [-5, 40], '-$5.00'],
    ['amount', [0, '_-* #,##0.00_-;-* #,##0.00_-;_-* "-"??_-'], '$0.00'],
    ['amount', [123456789012.5], '$123,456,789,012.50'],
    ['amount', { xml: '<f>2*3</f><v>6</v>' }, '$6.00'],
  ])('a %s field reads %j as %s', async (kind, cell, text) => {
    expect(await readCell(kind, cell)).toMatchObject({
      problems: [],
      rows: [{ values: { a: text } }],
    });
  });

  test('counts an old Mac’s dates from 1904', async () => {
    const sheet = await readCell('date', [44956, 14], '<workbookPr date1904="1"/>');
    expect(valuesOf(sheet)).toEqual([['31 de enero de 2027']]);
  });

  test.each([
    ['text', ['12180001234567800', '000000000000000000'], '15 digits'],
    ['text', { type: 'e', xml: '<f>X()</f><v>#N/A</v>' }, '#N/A'],
    ['text', { xml: '<f>B2</f><v></v>' }, 'no saved result'],
    ['amount', [1.234], 'two decimals'],
    ['amount', [0.16, 9], 'not an amount'],
    ['amount', [100, '[$USD] #,##0'], 'not an amount'],
    ['date', [46418], 'is a number'],
    ['date', [0, 14], 'not on the calendar'],
    ['date', [0.5, 20], 'not a date'],
  ])('a %s field refuses %j: %s', async (kind, cell, cause) => {
    expect(problemsOf(await readCell(kind, cell))).toEqual([problem(2, 'a', cause)]);
  });

  test('gives a merged cell to each of its rows, and sends no hidden row unasked', async () => {
    const after = '<mergeCells><mergeCell ref="B2:B3"/></mergeCells>';
    const rows = { 1: ['a', 'b'], 2: ['1', 'Norte'], 3: ['2'], 4: ['3', 'Sur'] };
    const sheet = await read(
      await workbook([{ rows, after, hiddenRow: 4 }]),
      field('a'),
      field('b'),
    );
    expect(valuesOf(sheet)[1]).toEqual(['2', 'Norte']);
    expect(problemsOf(sheet)).toEqual([problem(4, null, 'hidden')]);
  });

  test('does not take a row of unsaved results for an empty one', async () => {
    const rows = { 1: ['a'], 2: ['x'], 3: [{ xml: '<f>A2</f>' }] };
    const sheet = await read(await workbook([{ rows }]), field('a'));
    expect(problemsOf(sheet)).toEqual([problem(3, 'a', 'no saved result')]);
  });

  test('passes over rows that were numbered or given formulas ahead, but not one out of place', async () => {
    const blank = { type: 'str', xml: '<f>IF(C3="","",C3)</f><v></v>' };
    const rows = {
      1: ['No.', 'a'],
      2: [[1], 'x'],
      3: [[2], blank],
      4: [[3]],
      5: ['i@example.com'],
    };
    const sheet = await read(await workbook([{ rows, hiddenRow: 4 }]), field('a'));
    expect(problemsOf(sheet)).toEqual([problem(5, 'a', 'required')]);
  });

  test('does not choose between two sheets that have the columns', async () => {
    const file = await workbook(
      ['Enero', 'Febrero'].map(name => ({ name, rows: { 1: HEADER, 2: ROW } })),
    );
    expect(problemsOf(await readSheet(file, LAYOUT))).toEqual([
      problem(null, null, '“Enero”, “Febrero”'),
    ]);
  });
});

describe('another kind of file', () => {
  const zipOf = name =>
    new JSZip().file(name, 'x').generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  async function bomb() {
    const zip = await zipOf('workbook.xml');
    zip.writeUInt32LE(2 ** 30, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each([
    ['.xls or a password', async () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'no password'],
    ['.ods', () => zipOf('content.xml'), 'not CSV or XLSX'],
    ['.numbers', () => zipOf('Index/Document.iwa'), 'not CSV or XLSX'],
    ['a PDF', async () => '%PDF-1.7', 'not CSV or XLSX'],
    ['half a workbook', async () => (await zipOf('xl/workbook.xml')).subarray(0, 60), 'damaged'],
    ['a bomb', bomb, 'too much'],
  ])('%s gets one message', async (_, make, cause) => {
    expect(problemsOf(await read(await make(), field('a')))).toEqual([problem(null, null, cause)]);
  });

  test('any bytes get a problem, and never an exception', async () => {
    const start = fc.constantFrom('', 'PK\x03\x04', '\xff\xfe', 'sep="\n');
    await fc.assert(
      fc.asyncProperty(start, fc.uint8Array(), async (first, rest) => {
        const sheet = await readSheet(Buffer.concat([Buffer.from(first, 'latin1'), rest]), LAYOUT);
        expect(sheet.problems).not.toEqual([]);
      }),
    );
  });
});

describe.each(['es', 'en'])('the sample in %s', locale => {
  const layout = {
    slots: [{ name: 'Cliente', needsTaxId: true, mayNameCompany: true }],
    fields: [field('Cliente nombre'), field('=1+1, "<ñ>"')],
  };
  const typed = [
    'Ana',
    'a@example.com',
    'RFC',
    'Acme',
    'RFC2',
    ...(locale === 'en' ? ['Ana'] : []),
    '007',
  ];
  const expected = {
    problems: [],
    rows: [
      {
        row: 2,
        people: { Cliente: { name: 'Ana', representedName: 'Acme', representedTaxId: 'RFC2' } },
        values: { 'Cliente nombre': 'Ana', '=1+1, "<ñ>"': '007' },
      },
    ],
  };

  test('comes back as CSV, and holds no formula', async () => {
    const sample = Buffer.from(await writeSample({ layout, locale, format: 'csv' })).toString();
    expect(sample).toMatch(/^\uFEFFCliente .*,"'=1\+1/);
    expect(await readSheet(Buffer.from(sample + typed.join()), layout)).toMatchObject(expected);
  });

  test('comes back as XLSX, and holds no formula', async () => {
    const zip = await JSZip.loadAsync(await writeSample({ layout, locale, format: 'xlsx' }));
    const xml = await zip.file('xl/worksheets/sheet1.xml').async('string');
    expect(xml).not.toContain('<f>');
    const left = [...typed];
    const filled = xml.replace(
      /(<c r="[A-Z]2" s="\d+")\/>/g,
      (_, start) => `${start} t="inlineStr"><is><t>${left.shift()}</t></is></c>`,
    );
    const file = await zip
      .file('xl/worksheets/sheet1.xml', filled)
      .generateAsync({ type: 'nodebuffer' });
    expect(await readSheet(file, layout)).toMatchObject(expected);
  });
});
