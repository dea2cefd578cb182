import { Dict, Ref, Stream, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { unlessAmbiguous } from './refusals';

type EntryCheck = (key: string, ref: Ref) => void;

/** All the objects that some values lead to. It grows with each call, and reads nothing twice. */
export class Reach {
  /** By object number. */
  readonly objects = new Map<number, { ref: Ref; value: Value }>();
  /** Every reference that leads to nothing readable. */
  readonly lost: Ref[] = [];

  constructor(private readonly file: Pick<PdfFile, 'read'>) {}

  /** Refuses a malformed object, and shows `check` each entry that is a reference. */
  addStrictly(roots: readonly Value[], check: EntryCheck): void {
    this.add(roots, ref => this.file.read(ref), check);
  }

  /** Counts a malformed object as lost. */
  addLeniently(roots: readonly Value[]): void {
    this.add(roots, ref => unlessAmbiguous(() => this.file.read(ref)));
  }

  private add(
    roots: readonly Value[],
    read: (ref: Ref) => Value | undefined,
    check?: EntryCheck,
  ): void {
    const pending = [...roots];
    function addEntry(value: Value, key: string): void {
      if (value instanceof Ref) check?.(key, value);
      if (typeof value === 'object') pending.push(value);
    }
    for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
      if (next instanceof Ref) {
        const value = read(next);
        if (value === undefined) this.lost.push(next);
        else if (!this.objects.has(next.number)) {
          this.objects.set(next.number, { ref: next, value });
          pending.push(value);
        }
      } else if (next instanceof Dict) next.forEach(addEntry);
      else if (next instanceof Stream) pending.push(next.dict);
      else if (Array.isArray(next)) for (const item of next) pending.push(item);
    }
  }
}
