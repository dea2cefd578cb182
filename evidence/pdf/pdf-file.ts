import { Inflater } from './inflation';
import { readObjectStream, type Member } from './object-stream';
import { Dict, Ref, syntaxOf, type Value } from './objects';
import { Parser } from './parser';
import { ambiguous, damaged } from './refusals';
import { rebuildTable } from './scan';
import { readBody } from './stream-data';
import { readTable, type Table } from './table';

export type Decrypt = (value: Value, owner: Ref) => Value;

const UNREAD = Symbol('being read, or unreadable');

/** A file's objects as viewers find them, each read when it is first asked for. */
export class PdfFile {
  private readonly values = new Map<number, Value | typeof UNREAD>();
  private readonly containers = new Map<number, Member[]>();
  private catalogCopy?: Dict;

  private constructor(
    readonly bytes: Buffer,
    readonly table: Table,
    readonly inflater: Inflater,
    private readonly decrypt?: Decrypt,
  ) {}

  /** `bytes` start at the header, from which viewers count offsets. */
  static open(bytes: Buffer): PdfFile {
    const inflater = new Inflater();
    const table = readTable(bytes, inflater);
    const file = table && new PdfFile(bytes, table, inflater);
    if (file?.leadsToPages()) return file;
    return new PdfFile(bytes, rebuildTable(bytes), inflater);
  }

  decryptedWith(decrypt: Decrypt): PdfFile {
    return new PdfFile(this.bytes, this.table, this.inflater, decrypt);
  }

  /** A copy that may be edited: a page that refers to the catalog still finds it as it was. */
  get catalog(): Dict {
    const stored = this.dictAt(this.table.trailer.get('Root'));
    if (!stored) throw damaged('The file has no catalog');
    return (this.catalogCopy ??= new Dict(stored));
  }

  /** As the header gives it. */
  get version(): string | undefined {
    return /^%PDF-(\d\.\d)/.exec(this.bytes.toString('latin1', 0, 8))?.[1];
  }

  /** Empty where the document has none. */
  get form(): Dict {
    return this.dictAt(this.catalog.get('AcroForm')) ?? new Dict();
  }

  /** Whether the table lists the object, and it is where the table says. */
  holds(ref: Ref): boolean {
    const place = this.table.places.get(ref.number);
    if (!place) return false;
    if ('container' in place) return ref.generation === 0;
    return place.generation === ref.generation && this.bodyOf(ref, place.offset) !== undefined;
  }

  /** Undefined where the table lists no such object. */
  read(ref: Ref): Value | undefined {
    const place = this.table.places.get(ref.number);
    if (!place) return undefined;
    if (ref.generation !== ('container' in place ? 0 : place.generation))
      throw ambiguous(`Object ${ref.number} is of another generation`);
    const known = this.values.get(ref.number);
    if (known === UNREAD) throw ambiguous(`Object ${ref.number} cannot be read`);
    if (known !== undefined) return known;

    // An object that fails stays marked, so that it is not parsed again for each reference to it.
    this.values.set(ref.number, UNREAD);
    const value =
      'container' in place
        ? this.readMember(ref, place.container, place.index)
        : this.readAt(ref, place.offset);
    this.values.set(ref.number, value);
    return value;
  }

  resolve(value: Value | undefined): Value {
    return (value instanceof Ref ? this.read(value) : value) ?? null;
  }

  dictAt(value: Value | undefined): Dict | undefined {
    const resolved = this.resolve(value);
    return resolved instanceof Dict ? resolved : undefined;
  }

  isTrue(value: Value | undefined): boolean {
    return syntaxOf(this.resolve(value)) === 'true';
  }

  /** The items of an array; none where it is missing or is something else. */
  itemsAt(value: Value | undefined): Value[] {
    const resolved = this.resolve(value);
    return Array.isArray(resolved) ? resolved : [];
  }

  /** Viewers give up on a table that fails them this early. */
  private leadsToPages(): boolean {
    const root = this.table.trailer.get('Root');
    if (root instanceof Dict) throw ambiguous('The catalog is not an object');
    if (!(root instanceof Ref) || !this.holds(root)) return false;
    // The catalog may lie in a stream that cannot be read yet.
    if (this.table.trailer.has('Encrypt')) return true;
    const pages = this.dictAt(root)?.get('Pages');
    return pages instanceof Ref ? this.holds(pages) : pages instanceof Dict;
  }

  private bodyOf(ref: Ref, offset: number): Parser | undefined {
    const parser = new Parser(this.bytes, offset);
    const found = parser.header();
    return found?.number === ref.number && found.generation === ref.generation ? parser : undefined;
  }

  private readAt(ref: Ref, offset: number): Value {
    const parser = this.bodyOf(ref, offset);
    if (!parser) throw ambiguous(`Object ${ref.number} is not where the table says`);
    const value = readBody(parser, this.inflater, length => this.resolve(length));
    parser.checkEnd();
    return this.decrypt ? this.decrypt(value, ref) : value;
  }

  private readMember(ref: Ref, container: number, index: number): Value {
    if (!this.containers.has(container)) {
      // One that fails stays empty, so that it is not inflated again for each of its objects.
      this.containers.set(container, []);
      const stream = this.resolve(new Ref(container));
      this.containers.set(container, readObjectStream(stream, this.inflater));
    }
    const member = this.containers.get(container)?.[index];
    if (member?.number !== ref.number)
      throw ambiguous(`Object ${ref.number} is not where the table says`);
    return member.value;
  }
}
