import { runTool, saveIn } from '@test/support/pdf-tools';
import { rawStream } from '@test/support/pdfs';
import { FIRST_PAGE, FORM, numberOf, PAGES } from './draft';
import { OTHER_SQUARE } from './drawing-oddities';

const OTHER_PICTURE = rawStream(OTHER_SQUARE, FORM);

function addPage(draft, entries = `/Type /Page /Parent ${PAGES}`) {
  const content = draft.add(rawStream(`9 9 ${20 + draft.nextCell().x} 30 re f`));
  return draft.add(`<< ${entries} /Resources <<>> /Contents ${content} >>`);
}

/** Oddities in how the file is laid out. Those that change its finished bytes come last. */
export const FILE_ODDITIES = {
  'a table in a stream'(draft, pick) {
    draft.tableForm = pick(['stream', 'packed']);
  },
  'more pages'(draft, pick) {
    const stranger = draft.add('<< /Type /Pages /MediaBox [0 0 60 60] /Rotate 90 >>');
    const entries = pick([undefined, `/Parent ${PAGES}`, `/Type /Page /Parent ${stranger}`]);
    draft.laterPages.push(addPage(draft, entries), addPage(draft));
  },
  'an odd list of pages'(draft, pick) {
    const [page, miscount] = pick([
      [addPage(draft), -1],
      [addPage(draft), 1],
      [FIRST_PAGE, 0],
    ]);
    draft.laterPages.push(page);
    draft.miscount = miscount;
  },
  'a doubled object'(draft, pick) {
    const number = numberOf(draft.drawObject(draft.addPicture()));
    const where = pick(['before', 'after', 'revision', 'inside']);
    if (where === 'inside') draft.add(rawStream(`\n${number} 0 obj\n${OTHER_PICTURE}\nendobj\n`));
    else draft.doubles.push({ number, where, body: OTHER_PICTURE });
  },
  'junk beside an object'(draft, pick) {
    const [picture, junk] = [
      draft.addPicture(),
      pick([')', '>>', '-x', 'endobj )', 'y'.repeat(200)]),
    ];
    const [own, neighbours] = pick([
      [junk, ''],
      ['', junk],
    ]);
    draft.add(`7 ${neighbours}`);
    const resources = draft.add(`<< /XObject << /J ${picture} >> >> ${own}`);
    draft.drawObject(draft.addPicture('/J Do', `/Resources ${resources}`));
  },
  'an odd generation'(draft, pick) {
    const number = numberOf(draft.addPicture());
    const [written, asked] = pick([
      [1, 1],
      [65_535, 65_535],
      [0, 1],
      [1, 0],
    ]);
    draft.generations[number] = written;
    draft.drawObject(`${number} ${asked} R`);
  },
  'a wrong row'(draft, pick) {
    const ref = draft.addPicture();
    if (pick([true, false])) draft.drawObject(ref);
    else draft.catalog.push(`${pick(['/Outlines', '/Names', '/Metadata'])} ${ref}`);
    draft.rows[numberOf(ref)] = pick([{ type: 0 }, { place: 0 }, { place: 9 }, { place: 30 }]);
  },
  'an odd trailer'(draft, pick) {
    const info = `/Info ${draft.add('<< /Title (a)b) /Author >>')}`;
    draft.trailer.push(
      pick([
        '/Size 2147483640',
        '/Size 2',
        '/Size 5000',
        '/Size null',
        '/Prev 0',
        '/ID [(a) (b)]',
        '/ID 9',
        `/Info ${PAGES}`,
        '/Info 90 0 R',
        '/Encrypt null',
        info,
      ]),
    );
  },
  'the mark of a signature'(draft) {
    draft.catalog.push('/ByteRange 0');
  },
  'saved by qpdf'(draft, pick, folder) {
    const lock = (...cipher) => ['--allow-weak-crypto', '--encrypt', '', 'owner', ...cipher, '--'];
    const options = pick([
      ['--linearize'],
      ['--linearize', '--object-streams=generate'],
      lock('128', '--use-aes=n'),
      lock('128', '--use-aes=y', '--cleartext-metadata'),
      [...lock('128', '--use-aes=y'), '--linearize', '--object-streams=generate'],
    ]);
    const [shortcut, wrong] = pick([
      ['', ''],
      ['', ''],
      [/\/N \d/, '/N 1'],
      [/\/O \d+/, found => '/O 1'.padEnd(found.length)],
    ]);
    draft.finishes.push(text => {
      const file = saveIn(folder, Buffer.from(text, 'latin1'));
      const { stdout } = runTool('qpdf', [file, '--static-id', '--static-aes-iv', ...options, '-']);
      return stdout.toString('latin1').replace(shortcut, wrong) || text;
    });
  },
  'a broken table'(draft, pick) {
    const [part, broken] = pick([
      [/startxref\n\d+(?=\n%%EOF\n$)/, 'startxref\n3'],
      [/startxref\n\d+\n%%EOF\n$/, ''],
      ['\n', '\n%1234\n'],
      [/ n \n/g, ' n\n'],
      ['xref\n0 1\n', 'xref\n1 1\n'],
      [/endobj/g, '      '],
    ]);
    draft.finishes.push(text => text.replace(part, broken));
  },
  'a changed byte'(draft, pick) {
    const where = pick(Array.from({ length: 1000 }, (_, step) => step / 1000));
    const byte = pick([...'019 \n/()<>[]%#+-.Rx\0']);
    draft.finishes.push(text => {
      const at = 9 + Math.floor(where * (text.length - 9));
      return text.slice(0, at) + byte + text.slice(at + 1);
    });
  },
  'bytes around the file'(draft, pick) {
    const [before, after] = pick([
      ['\xef\xbb\xbf', ''],
      ['', '<p>Descarga</p>'.repeat(200)],
      ['', '\0'.repeat(2000)],
      ['', '('],
    ]);
    draft.finishes.push(text => before + text + after);
  },
};
