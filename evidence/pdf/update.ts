import { Dict, Ref, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { unlessAmbiguous } from './refusals';
import { bytesOf, hexString, isString } from './strings';

/** The trailer entries that pass from a file to its copy or update. They hold no text. */
export function identityOf(file: PdfFile): Dict {
  const { trailer } = file.table;
  const identity = new Dict();
  const info = trailer.get('Info');
  if (info instanceof Ref && file.holds(info)) identity.set('Info', info);
  const ids = unlessAmbiguous(() => file.itemsAt(trailer.get('ID')).filter(isString));
  if (ids?.length === 2) identity.set('ID', ids.map(bytesOf).map(hexString));
  return identity;
}

/** The lowest number that the table neither lists nor reserves. */
export function firstUnusedNumber({ table }: PdfFile): number {
  const size = table.trailer.get('Size');
  return Math.max(typeof size === 'number' ? size : 1, table.places.end);
}

/** The objects of one incremental update, in the order that they will be written. */
export class PdfUpdate {
  readonly objects = new Map<Ref, Value>();
  /** These two become new objects. The base's own stay as they are, for whatever refers to them. */
  readonly catalog: Dict;
  readonly form: Dict;
  readonly trailer: Dict;
  private readonly byNumber = new Map<number, Value>();
  private nextNumber: number;

  constructor(readonly base: PdfFile) {
    this.catalog = new Dict(base.catalog);
    this.form = new Dict(base.form);
    this.trailer = identityOf(base);
    this.nextNumber = firstUnusedNumber(base);
  }

  /** An empty update whose numbers follow this one's. */
  branch(): PdfUpdate {
    const next = new PdfUpdate(this.base);
    next.nextNumber = this.nextNumber;
    return next;
  }

  /** An object as it stands after the update. */
  read(ref: Ref): Value | undefined {
    return this.byNumber.has(ref.number) ? this.byNumber.get(ref.number) : this.base.read(ref);
  }

  reserve(): Ref {
    return new Ref(this.nextNumber++);
  }

  put(ref: Ref, value: Value): Ref {
    this.objects.set(ref, value);
    this.byNumber.set(ref.number, value);
    return ref;
  }

  register(value: Value): Ref {
    return this.put(this.reserve(), value);
  }
}
