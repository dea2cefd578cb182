export interface BoxEdits<Item> {
  /** What the server is known to have had. */
  base: Item[];
  /** What the server may or may not have, after saves that got no answer. */
  unconfirmed: Item[];
  wanted: Item[];
}

export interface StoredBoxes<Item> {
  items: Item[];
  /** Whether its page, and whoever it belongs to, are still there. */
  fits: (item: Item) => boolean;
}

/** A box has no id: two with the same key are one. */
export type KeyOf<Item> = (item: Item) => string;

function isAmong<Item>(items: Item[], keyOf: KeyOf<Item>): (item: Item) => boolean {
  const keys = new Set(items.map(keyOf));
  return item => keys.has(keyOf(item));
}

function distinct<Item>(items: Item[], keyOf: KeyOf<Item>): Item[] {
  return [...new Map(items.map(item => [keyOf(item), item])).values()];
}

export function awaitingAnswer<Item>(
  { base, unconfirmed, wanted }: BoxEdits<Item>,
  keyOf: KeyOf<Item>,
): BoxEdits<Item> {
  return {
    base: base.filter(isAmong(wanted, keyOf)),
    unconfirmed: distinct([...unconfirmed, ...base, ...wanted], keyOf),
    wanted,
  };
}

/** A save replaces all the boxes, so it must keep what another device did meanwhile. */
export function mergeBoxes<Item>(
  { base, unconfirmed, wanted }: BoxEdits<Item>,
  latest: StoredBoxes<Item>,
  keyOf: KeyOf<Item>,
): Item[] {
  const [wasThere, isThere] = [isAmong(base, keyOf), isAmong(latest.items, keyOf)];
  const isKnown = isAmong([...base, ...unconfirmed], keyOf);
  const ours = wanted.filter(item => isThere(item) || (!wasThere(item) && latest.fits(item)));
  return distinct([...ours, ...latest.items.filter(item => !isKnown(item))], keyOf);
}

/** The selection is a place in the list, and the server may return the boxes in another order. */
export function inOrderOf<Item>(shown: Item[], stored: Item[], keyOf: KeyOf<Item>): Item[] {
  const places = new Map(shown.map((item, place) => [keyOf(item), place]));
  return stored
    .map(item => ({ item, place: places.get(keyOf(item)) ?? shown.length }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}
