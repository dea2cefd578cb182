/** What has been paid for towards one signature, approval or seal, over all attempts at it. */
export interface Ledger {
  /** What the earlier attempts kept, by name. */
  entries: ReadonlyMap<string, { content: Uint8Array; boughtAt: string }>;
  /** Resolves once what was ordered has arrived and is stored. */
  keep<Bought>(
    name: string,
    order: Promise<Bought>,
    contentOf: (bought: Bought) => Uint8Array,
  ): Promise<Bought>;
  /** Something free that a purchase is of no use without. It is stored with the next one. */
  note(name: string, content: Uint8Array): void;
}
