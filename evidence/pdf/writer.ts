import { Dict, dict, Ref, Stream, syntaxOf, type Value } from './objects';

interface Row {
  ref: Ref;
  offset: number;
}

/** Consecutive objects, which a table lists under one heading. */
interface Run {
  first: number;
  rows: Row[];
}

const FREE_LIST_HEAD: Row = { ref: new Ref(0, 65_535), offset: 0 };

/** Writes objects after the bytes that it starts with, and then their table. */
export class PdfWriter {
  position: number;
  private chunks: Uint8Array[];
  private rows: Row[] = [];
  private text = '';

  /** `origin` is the length of a file that all of this will follow. */
  constructor(start: Uint8Array, origin = 0) {
    this.chunks = [start];
    this.position = origin + start.length;
    this.write('\n');
  }

  static newFile(version = '1.7'): PdfWriter {
    const writer = new PdfWriter(Buffer.from(`%PDF-${version}\n%âãÏÓ`, 'latin1'));
    writer.rows.push(FREE_LIST_HEAD);
    return writer;
  }

  /** A writer that goes on from here by itself, so that many files can share one beginning. */
  branch(): PdfWriter {
    const next = new PdfWriter(new Uint8Array());
    [next.chunks, next.rows] = [[...this.chunks], [...this.rows]];
    [next.text, next.position] = [this.text, this.position];
    return next;
  }

  write(text: string): void {
    this.text += text;
    this.position += text.length;
  }

  /** Writes an object whose body `writeBody` writes. */
  frameObject(ref: Ref, writeBody: () => void): void {
    this.rows.push({ ref, offset: this.position });
    this.write(`${ref.number} ${ref.generation} obj\n`);
    writeBody();
    this.write('\nendobj\n');
  }

  /** Returns the offset of a stream's data. */
  writeObject(ref: Ref, value: Value): number {
    let dataOffset = 0;
    this.frameObject(ref, () => {
      this.write(syntaxOf(value));
      if (value instanceof Stream) dataOffset = this.writeData(value.data);
    });
    return dataOffset;
  }

  /** An update's table takes the form of the one before it, as Acrobat requires. */
  finish(trailer: Dict, form: 'text' | 'stream' = 'text'): Buffer {
    const start = this.position;
    this.rows.sort((a, b) => a.ref.number - b.ref.number);
    const size = (this.rows.at(-1)?.ref.number ?? 0) + 1;
    if (form === 'stream') this.writeStreamTable(trailer, new Ref(size));
    else this.writeTextTable(new Dict(trailer).set('Size', size));
    this.write(`startxref\n${start}\n%%EOF\n`);
    return Buffer.concat([...this.chunks, Buffer.from(this.text, 'latin1')]);
  }

  private writeData(data: Uint8Array): number {
    this.write('\nstream\n');
    const offset = this.position;
    this.chunks.push(Buffer.from(this.text, 'latin1'), data);
    this.text = '';
    this.position += data.length;
    this.write('\nendstream');
    return offset;
  }

  private runs(): Run[] {
    const runs: Run[] = [];
    for (const row of this.rows) {
      const last = runs.at(-1);
      if (last && last.first + last.rows.length === row.ref.number) last.rows.push(row);
      else runs.push({ first: row.ref.number, rows: [row] });
    }
    return runs;
  }

  private writeTextTable(trailer: Dict): void {
    const padded = (value: number, width: number): string => String(value).padStart(width, '0');
    this.write('xref\n');
    for (const { first, rows } of this.runs()) {
      this.write(`${first} ${rows.length}\n`);
      for (const { ref, offset } of rows)
        this.write(`${padded(offset, 10)} ${padded(ref.generation, 5)} ${offset ? 'n' : 'f'} \n`);
    }
    this.write(`trailer\n${syntaxOf(trailer)}\n`);
  }

  private writeStreamTable(trailer: Dict, own: Ref): void {
    this.frameObject(own, () => {
      const data = Buffer.alloc(7 * this.rows.length);
      this.rows.forEach(({ ref, offset }, index) => {
        data.writeUInt8(1, 7 * index);
        data.writeUInt32BE(offset, 7 * index + 1);
        data.writeUInt16BE(ref.generation, 7 * index + 5);
      });
      const Index = this.runs().flatMap(({ first, rows }) => [first, rows.length]);
      const layout = dict({ Type: 'XRef', Size: own.number + 1, W: [1, 4, 2], Index });
      this.write(syntaxOf(new Stream(new Dict([...layout, ...trailer]), data)));
      this.writeData(data);
    });
  }
}
