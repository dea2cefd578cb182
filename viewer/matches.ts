export interface Run {
  str: string;
  hasEOL: boolean;
}

/** The letters of one run from `start` up to, and without, `end`. */
export interface Stretch {
  run: number;
  start: number;
  end: number;
}

/** A match has a stretch in each run that it crosses. */
export type Match = Stretch[];

/** A letter without its case, its accent or its typographic form. */
function fold(letter: string): string {
  if (letter < '\u0080') return letter.toLowerCase();
  return (
    letter
      // TeX sets an accent as a character of its own, over an i without its dot.
      .replace(/[´¨˜ˆ]/, '')
      .replace('ı', 'i')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{Pd}\u00ad]/gu, '-')
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(/[‘’]/, "'")
      .replace(/[“”«»]/, '"')
  );
}

/** A page's text as patterns see it: all that counting its matches needs. */
export function foldedText(runs: Run[]): string {
  const text = runs.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
  return text.replace(/\P{ASCII}/gu, fold).toLowerCase();
}

export function countMatches(folded: string, pattern: RegExp): number {
  return folded.match(pattern)?.length ?? 0;
}

/** The words may run over the end of a line, with or without a hyphen. Null if there are none. */
export function patternFor(query: string): RegExp | null {
  const words = [...query].map(fold).join('').split(/\s+/).filter(Boolean);
  const literal = (letter: string): string =>
    letter === '-' ? '-\\n?' : letter.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');
  const source = words.map(word => [...word].map(literal).join('(?:-\\n)?')).join('\\s+');
  return source ? new RegExp(source, 'g') : null;
}

export function findMatches(runs: Run[], pattern: RegExp): Match[] {
  let folded = '';
  const origins: Stretch[] = [];
  runs.forEach(({ str, hasEOL }, run) => {
    let start = 0;
    for (const letter of str) {
      const end = start + letter.length;
      folded += fold(letter);
      while (origins.length < folded.length) origins.push({ run, start, end });
      start = end;
    }
    if (!hasEOL) return;
    folded += '\n';
    origins.push({ run, start, end: start });
  });

  return Array.from(folded.matchAll(pattern), ({ index, 0: found }) => {
    const match: Match = [];
    for (const origin of origins.slice(index, index + found.length)) {
      const last = match.at(-1);
      if (last?.run === origin.run) last.end = origin.end;
      else match.push({ ...origin });
    }
    return match;
  });
}
