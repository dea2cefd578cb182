import { archivalClaim, xmpPacket } from '@test/support/archival-pdfs';
import { rawStream, xfaTwin } from '@test/support/pdfs';
import { deflateSync } from 'node:zlib';
import { CATALOG, FIRST_PAGE, FORM, HELVETICA, PAGES, SQUARE } from './draft';

export const OTHER_SQUARE = '0 0 1 rg 6 0 8 20 re f';
const SIGNED = '/FT /Sig /V << /Type /Sig /ByteRange [0 1 2 3] /Contents <00> /ca 0.2 >>';
const BOXED = '/MK << /BG [1 1 0] /BC [0] >>';
const ODD_NAMES = [
  '/A#F1o',
  '/Año',
  '/A#C3#B1o',
  '/#82l#82r',
  '/#EF#BB#BFa',
  '/a#20b',
  '/a#',
  '/a#4',
  '/a#zz',
  '/#41',
  '/',
];
const EDITED_KEYS = [
  '/Collection',
  '/Perms',
  '/DSS',
  '/Names',
  '/AcroForm',
  '/StructTreeRoot',
  '/Metadata',
];

/** Oddities in what the pages draw. Each changes a draft, and `pick`s among its variants. */
export const DRAWING_ODDITIES = {
  'the catalog as resources'(draft, pick) {
    const key = pick(EDITED_KEYS);
    draft.catalog.push(`${key} ${draft.addPicture()}`);
    draft.drawObject(draft.addPicture(`${key} Do`, `/Resources << /XObject ${CATALOG} >>`));
  },
  'a dictionary of the catalog’s as resources'(draft, pick) {
    const [owner, key] = pick([
      ['/AcroForm', '/XFA'],
      ['/AcroForm', '/SigFlags'],
      ['/AcroForm', '/Fields'],
      ['/Names', '/EmbeddedFiles'],
      ['/Info', '/GTS_PDFXVersion'],
    ]);
    const shared = draft.add(`<< ${key} ${draft.addPicture()} >>`);
    (owner === '/Info' ? draft.trailer : draft.catalog).push(`${owner} ${shared}`);
    draft.drawObject(draft.addPicture(`${key} Do`, `/Resources << /XObject ${shared} >>`));
  },
  'metadata with a claim, drawn as a picture'(draft, pick) {
    const xmp = xmpPacket(archivalClaim('1B'), pick([` ${SQUARE} `, ` ${SQUARE} <a>`]));
    draft.catalog.push(`/Metadata ${draft.drawObject(draft.addPicture(xmp))}`);
  },
  'the page tree as resources'(draft, pick) {
    const [node, ref] = pick([
      [draft.root, PAGES],
      [draft.page, FIRST_PAGE],
    ]);
    node.push(`/Own ${draft.addPicture()}`);
    draft.drawObject(draft.addPicture('/Own Do', `/Resources << /XObject ${ref} >>`));
  },
  'a signature as resources'(draft, pick) {
    const field = draft.addWidget(`${SIGNED} /Lock ${draft.addPicture()}`);
    const [kind, content] = pick([
      ['/XObject', '/Lock Do'],
      ['/ExtGState', `/V gs ${SQUARE}`],
    ]);
    draft.drawObject(draft.addPicture(content, `/Resources << ${kind} ${field} >>`));
  },
  'an odd name'(draft, pick) {
    draft.drawObject(draft.addPicture(), pick(ODD_NAMES));
    draft.drawObject(draft.addPicture(OTHER_SQUARE), pick(ODD_NAMES));
  },
  'inherited attributes'(draft, pick) {
    draft.resourcesOnRoot = true;
    draft.root.push(pick(['', '/Rotate 90', '/Rotate 90.0', '/CropBox [0 0 99.999996 118]']));
  },
  'an odd number'(draft, pick) {
    const number = pick([
      '--5',
      '+5',
      '5.',
      '.0000049',
      '1e1',
      '5-2',
      '0,5',
      '4.2.1',
      '-',
      'NaN',
      '99999999999',
    ]);
    draft.drawObject(draft.addPicture(SQUARE, `/Matrix [1 0 0 1 0 ${number}]`));
  },
  'an odd string'(draft, pick) {
    const palette = pick([
      '(\r\n\xff)',
      '(\r\xff\r)',
      '(\\15\\\n\\777\\q)',
      '<f 0z0f0>',
      '(()a)',
      '(a)b)',
    ]);
    const spaces = `/ColorSpace << /C [/Indexed /DeviceRGB 0 ${palette}] >>`;
    draft.drawObject(draft.addPicture('/C cs 0 sc 0 0 20 20 re f', `/Resources << ${spaces} >>`));
  },
  'a malformed dictionary'(draft, pick) {
    const flaw = pick([
      '/Name /Times New',
      '/Name /A B C',
      '7',
      '(x)',
      '/Odd',
      '/A }',
      '/A 9 0R',
      '>',
    ]);
    draft.drawObject(draft.addPicture(SQUARE, `${flaw} /Matrix [.5 0 0 1 0 0]`));
  },
  'a doubled key'(draft, pick) {
    const filler = Array.from({ length: pick([0, 0, 40]) }, (_, index) => `/K${index} 0`).join(' ');
    const second = pick([draft.addPicture(OTHER_SQUARE), 'null']);
    const entries = `/D ${draft.addPicture()} ${filler} ${pick(['/D', '/#44'])} ${second}`;
    draft.drawObject(draft.addPicture('/D Do', `/Resources << /XObject << ${entries} >> >>`));
  },
  'a wrong length'(draft, pick) {
    const content = `${SQUARE}\n${pick(['', '', '%endstream', '%endsteam ', '(\nendstream\nendobj\n1) Tj'])}\n${OTHER_SQUARE}`;
    const [data, filter] = pick([
      [content, ''],
      [deflateSync(content), '/Filter /FlateDecode'],
    ]);
    const wrong = pick([
      0,
      data.length - 9,
      data.length,
      data.length + 1,
      data.length + 4,
      3000,
      9000,
      -1,
    ]);
    const length = pick([wrong, wrong, draft.add(String(wrong)), '60 0 R']);
    const body = rawStream(data, `${FORM} ${filter}`).replace(/Length \d+/, `Length ${length}`);
    draft.drawObject(draft.add(body));
  },
  'an odd line end after stream'(draft, pick) {
    const keyword = `stream${pick(['\r', '\r\n', ' \n', ' 0 0 5 5 re f\n', ' '])}`;
    draft.drawObject(draft.add(rawStream(SQUARE, FORM).replace('stream\n', keyword)));
  },
  'a reference to nothing'(draft, pick) {
    const ahead = Array.from({ length: 50 }, (_, index) => `${index + 20} 0 R`).join(' ');
    draft.contents.push(pick([ahead, '0 0 R', '2000000000 0 R', ahead.replaceAll(' R', 'R')]));
  },
  'a hidden layer'(draft, pick) {
    const layer = pick([draft.add('<< /Type /OCG /Name (Borrador) >>'), CATALOG, '70 0 R']);
    const state = pick([`/OFF [${layer}]`, '/BaseState /OFF']);
    draft.catalog.push(`/Name (Capa) /OCProperties << /OCGs [${layer}] /D << ${state} >> >>`);
    const membership = pick([layer, `<< /Type /OCMD /OCGs [${layer}] >>`]);
    draft.drawObject(draft.addPicture(SQUARE, `/OC ${membership}`));
  },
  'a form field'(draft, pick) {
    const font = pick(['/Helv', '/A#F1o', '/Año']);
    const style = `/DA (${font} 9 Tf 0 g) /DR << /Font << ${font} ${HELVETICA} >> >>`;
    const kind = pick([
      '/FT /Tx /V (900)',
      `/FT /Tx /V (900) /AP << /N ${draft.addPicture()} >>`,
      `/FT /Btn /V /S#ED /AS /S#ED /AP << /N << /Sí ${draft.addPicture()} >> >>`,
      '/FT /Btn /V /Yes /AS /Yes',
    ]);
    draft.addWidget(`${kind} ${pick(['', style])} ${pick(['', BOXED])}`, {
      listed: pick([true, true, false]),
    });
    draft.form?.push(style);
  },
  'an odd form'(draft, pick) {
    (draft.form ??= []).push(
      pick([
        '/NeedAppearances true',
        '/NeedAppearances true /Fields null',
        '/SigFlags 1',
        `/XFA ${draft.add(rawStream('<xdp/>'))}`,
      ]),
    );
  },
  'a value in an XFA twin'(draft, pick) {
    const [name, style] = [`campo${draft.annotations.length}`, '/DA (/Helv 9 Tf 0 g)'];
    const picture = draft.addPicture();
    const look = pick(['', BOXED, `/AP << /N ${picture} >>`, `/AP << /N << /9 ${picture} >> >>`]);
    const state = pick(['', '', '/AS /Off', '/AS /9', '/V (1)', '/DV (2)']);
    draft.addWidget(
      `/FT ${pick(['/Tx', '/Ch', '/Btn', '/Btn /Ff 32768'])} ${style} ${look} ${state}`,
    );
    draft.form.push(`/XFA ${draft.add(xfaTwin(pick([`<${name}>9</${name}>`, `<${name}/>`])))}`);
  },
  'odd attachments beside a stamp'(draft, pick) {
    const look = `${draft.nextCell().rect} /AP << /N ${draft.addPicture()} >>`;
    draft.annotations.push(draft.add(`<< /Subtype /Stamp ${look} >>`));
    const file = draft.add(pick(['<< /F (a) >>', '<< /F (a) >>', '<< /F ) >>']));
    const leaf = draft.add(`<< /Names [${pick(['(a)', '(a)', 'null'])} ${file}] >>`);
    const tree = pick([leaf, `<< /Kids [${leaf}] >>`, `<< /Kids [${leaf} ${leaf}] >>`]);
    draft.catalog.push(`/Names << /EmbeddedFiles ${tree} >>`);
  },
  'an earlier signature'(draft, pick) {
    const { rect } = draft.nextCell();
    const cover = `/AP << /N ${draft.addPicture(OTHER_SQUARE)} >>`;
    if (pick([true, false])) draft.addWidget(`/FT /Tx ${cover}`, { rect });
    const look = `${pick(['', `/AP << /N ${draft.addPicture()} >>`])} ${pick(['', BOXED, '/F 1', '/F 2'])}`;
    draft.addWidget(`${SIGNED} ${look}`, { rect, listed: pick([true, true, false]) });
    if (pick([true, false]))
      draft.annotations.push(draft.add(`<< /Subtype /Stamp ${rect} ${cover} >>`));
  },
  'a link'(draft, pick) {
    const target = `/P ${FIRST_PAGE} /Dest [${pick([FIRST_PAGE, PAGES, '80 0 R'])} /Fit]`;
    const link = `<< /Subtype /Link ${draft.nextCell().rect} /Border [0 0 2] ${target} >>`;
    draft.annotations.push(pick([link, draft.add(link)]));
  },
};
