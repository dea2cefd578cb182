import { rawStream } from '@test/support/pdfs';
import { deflateSync } from 'node:zlib';
import { CATALOG, type Draft } from './draft';

const [FREE, PLAIN, PACKED] = [0, 1, 2];
const padded = (value: number, width: number) => String(value).padStart(width, '0');

/** Writes a draft as it is, with no code of the product's, and mends nothing. */
export function writeDraft(draft: Draft) {
  const objects = draft.finishObjects();
  let text = '%PDF-1.7\n';
  let size = objects.size + 1;
  let rows = new Map([[0, { type: FREE, place: 0, detail: 65_535 }]]);

  function writeObject(number: number, body: string, isListed = true) {
    const detail = draft.generations[number] ?? 0;
    if (isListed) rows.set(number, { type: PLAIN, place: text.length, detail });
    text += `${number} ${detail} obj\n${body}\nendobj\n`;
  }

  function writeDoubles(where: string) {
    for (const double of draft.doubles.filter(each => each.where === where))
      writeObject(double.number, double.body, where === 'revision');
  }

  function writePacked(members) {
    const container = size++;
    let [index, bodies] = ['', ''];
    for (const [detail, [number, body]] of members.entries()) {
      rows.set(number, { type: PACKED, place: container, detail });
      index += `${number} ${bodies.length} `;
      bodies += `${body}\n`;
    }
    const entries = `/Type /ObjStm /N ${members.length} /First ${index.length} /Filter /FlateDecode`;
    writeObject(container, rawStream(deflateSync(Buffer.from(index + bodies, 'latin1')), entries));
  }

  function writeTable(more = '') {
    const start = text.length;
    const own = draft.tableForm === 'text' ? null : size++;
    if (own) rows.set(own, { type: PLAIN, place: start, detail: 0 });
    const listed = Array.from(rows, ([number, row]) => ({ number, ...row, ...draft.rows[number] }));
    listed.sort((a, b) => a.number - b.number);
    const trailer = `/Size ${size} /Root ${CATALOG} ${draft.trailer.join(' ')} ${more}`;
    if (own) writeObject(own, tableStream(listed, trailer));
    else text += `xref\n${listed.map(textRow).join('')}trailer\n<< ${trailer} >>\n`;
    text += `startxref\n${start}\n%%EOF\n`;
    rows = new Map();
    return start;
  }

  const canPack = ([number, body]) =>
    draft.tableForm === 'packed' && !body.includes('stream') && !draft.generations[number];
  writeDoubles('before');
  for (const object of objects) if (!canPack(object)) writeObject(...object);
  if (draft.tableForm === 'packed') writePacked([...objects].filter(canPack));
  writeDoubles('after');
  const first = writeTable();
  writeDoubles('revision');
  if (rows.size > 0) writeTable(`/Prev ${first}`);

  const finished = draft.finishes.reduce((file, finish) => finish(file), text);
  return Buffer.from(finished, 'latin1');
}

function textRow({ number, type, place, detail }) {
  return `${number} 1\n${padded(place, 10)} ${padded(detail, 5)} ${type === FREE ? 'f' : 'n'} \n`;
}

function tableStream(listed, trailer: string) {
  const data = listed.flatMap(({ type, place, detail }) => [
    type,
    place >> 8,
    place,
    detail >> 8,
    detail,
  ]);
  const index = listed.map(({ number }) => `${number} 1`).join(' ');
  return rawStream(Buffer.from(data), `/Type /XRef /W [1 2 2] /Index [${index}] ${trailer}`);
}
