/** Up to this many entries, looking at each is as fast as hashing. */
const FEW = 16;

/**
 * A Map by name, in the order of setting. A long document has tens of thousands, nearly all of a
 * few entries, and real Maps take longer to make and collect than the document does to parse.
 */
export class NameMap<Item> {
  /** Each name, followed by its item. */
  private readonly cells: (string | Item)[] = [];
  #index?: Map<string, number>;

  constructor(entries?: Iterable<readonly [string, Item]>) {
    if (entries) for (const [name, item] of entries) this.set(name, item);
  }

  get size(): number {
    return this.cells.length / 2;
  }

  has(name: string): boolean {
    return this.find(name) >= 0;
  }

  get(name: string): Item | undefined {
    const at = this.find(name);
    return at < 0 ? undefined : (this.cells[at + 1] as Item);
  }

  set(name: string, item: Item): this {
    const at = this.find(name);
    if (at >= 0) this.cells[at + 1] = item;
    else {
      this.#index?.set(name, this.cells.length);
      this.cells.push(name, item);
    }
    return this;
  }

  /** It takes time in proportion to the size. */
  delete(name: string): void {
    const at = this.find(name);
    if (at < 0) return;
    this.cells.splice(at, 2);
    this.#index = undefined;
  }

  clear(): void {
    this.cells.length = 0;
    this.#index = undefined;
  }

  forEach(visit: (item: Item, name: string) => void): void {
    const { cells } = this;
    for (let at = 0; at < cells.length; at += 2) visit(cells[at + 1] as Item, cells[at] as string);
  }

  keys(): string[] {
    return this.cells.filter((_, at) => at % 2 === 0) as string[];
  }

  values(): Item[] {
    return this.cells.filter((_, at) => at % 2 === 1) as Item[];
  }

  [Symbol.iterator](): Iterator<[string, Item]> {
    const entries: [string, Item][] = [];
    this.forEach((item, name) => entries.push([name, item]));
    return entries.values();
  }

  private find(name: string): number {
    const { cells } = this;
    if (this.size > FEW) {
      this.#index ??= new Map(this.keys().map((each, position) => [each, 2 * position]));
      return this.#index.get(name) ?? -1;
    }
    for (let at = 0; at < cells.length; at += 2) if (cells[at] === name) return at;
    return -1;
  }
}
