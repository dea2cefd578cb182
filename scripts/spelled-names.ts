const QUOTED_WORD = /(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g;
const TEMPLATE = /(?<=`)[a-z\d-]*(?:\$\{[^{}`]*\}[a-z\d-]*)+(?=`)/g;
const BLANK = /\$\{[^{}]*\}/g;

/**
 * Tells whether source code can spell a hyphenated name: in quotes, or by a template filled with
 * quoted words. TypeScript lets nothing else pass for one of a union's names without a cast.
 */
export function spelledIn(source: string): (name: string) => boolean {
  const anyWord = `(?:${[...new Set(source.match(QUOTED_WORD))].join('|')})`;
  const templates = [...new Set(source.match(TEMPLATE)?.map(text => text.replace(BLANK, '*')))];
  const spellings = ['*', ...templates].map(template => template.replaceAll('*', anyWord));
  const pattern = new RegExp(`^(?:${spellings.join('|')})$`);
  return name => pattern.test(name);
}
