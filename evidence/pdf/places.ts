/** Where an object lies: at an offset of the file, or inside an object stream. */
export type Place = { offset: number; generation: number } | { container: number; index: number };

/** No reference reaches this number, and an array's length would not count those far above it. */
const UNREACHABLE = 2 ** 31;

/** A table's rows, by object number. A free number has null. */
export class Places {
  /** A tagged booklet lists hundreds of thousands, which fill an array much faster than a Map. */
  private readonly rows: (Place | null)[] = [];

  /** One more than the highest number listed. */
  get end(): number {
    return this.rows.length;
  }

  get(number: number): Place | null | undefined {
    return this.rows[number];
  }

  /** Sections are read newest first, so a number's first row stands. */
  add(number: number, place: Place | null): void {
    if (this.rows[number] === undefined) this.rows[Math.min(number, UNREACHABLE)] = place;
  }
}
