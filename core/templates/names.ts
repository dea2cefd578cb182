import { toLine } from '../text';

/** Names that differ only in case or accents would be one heading in a sheet. */
export function nameKey(name: string): string {
  return toLine(name).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Validation drops these three keys from a request, and "constructor" is Spanish for a builder. */
export function usableName(name: string): string {
  const isReserved = ['constructor', 'prototype', '__proto__'].includes(name);
  return isReserved ? name.replace(/[a-z]/, first => first.toUpperCase()) : name;
}

/** The name that someone meant. */
export function findName(names: readonly string[], typed: string): string | undefined {
  if (names.includes(typed)) return typed;
  const key = nameKey(typed);
  return names.find(name => nameKey(name) === key);
}
