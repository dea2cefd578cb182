interface Item {
  id: string;
}

/** The ids of `items`, once `moved` has taken the place of `target`. */
export function orderAfterMove(items: readonly Item[], moved: Item, target: Item): string[] {
  const ids = items.map(({ id }) => id);
  const place = ids.indexOf(target.id);
  const others = ids.filter(id => id !== moved.id);
  return [...others.slice(0, place), moved.id, ...others.slice(place)];
}

/** A dragged row passes another once it has covered half of it. */
export function indexAfterDrag(heights: readonly number[], from: number, distance: number): number {
  const step = Math.sign(distance) || 1;
  let left = Math.abs(distance);
  for (let index = from; ; index += step) {
    const next = heights[index + step];
    if (next === undefined || left <= next / 2) return index;
    left -= next;
  }
}
