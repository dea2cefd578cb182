import { toLine } from '../text';

/** Names that differ only in case or accents would be one heading in a sheet. */
export function nameKey(name: string): string {
  return toLine(name).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** The name that someone meant. */
export function findName(names: readonly string[], typed: string): string | undefined {
  if (names.includes(typed)) return typed;
  const key = nameKey(typed);
  return names.find(name => nameKey(name) === key);
}
