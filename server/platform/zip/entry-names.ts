import { toLine } from '@core/text';

const REFUSED = /["*/:<>?\\|]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** Anyone's text as one part of a path that Windows, macOS and Linux all take as it is. */
export function safeName(text: string, maxBytes: number): string {
  const clean = toLine(text.replace(INVISIBLE, ''))
    .replace(REFUSED, '_')
    .replace(/\p{Cn}/gu, '_');
  const { read } = new TextEncoder().encodeInto(clean, new Uint8Array(maxBytes));
  // A leading dot hides a file, and a leading dash makes it an option.
  const name = clean.slice(0, read).replace(/^[. -]+|[. ]+$/g, '');
  return WINDOWS_DEVICE.test(name) || !name ? `_${name}` : name;
}

/** For one folder: numbers a name that a file system could take for an earlier one. */
export function createNamer(): (name: string) => string {
  const uses = new Map<string, number>();
  return function distinct(name: string): string {
    const key = name.toLowerCase().toUpperCase().normalize('NFD');
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return use === 1 ? name : distinct(`${name} (${use})`);
  };
}
