import punycode from 'punycode.js';
import { normalizeEmail, toLine } from './text';

const NAME_AND_ADDRESS = /^([^<>]*)<([^<>]*)>$/;
// Anything else in a domain, such as a curly quote, is a slip that encoding would hide.
const DOMAIN = /@[\p{L}\p{M}\p{N}.-]{1,253}$/u;

export interface Mailbox {
  /** In lower case, with its domain in ASCII. It may still be no valid address. */
  address: string;
  /** Empty where the address came alone. */
  name: string;
}

function addressOf(typed: string): string {
  return normalizeEmail(typed.normalize('NFKC'))
    .replace(/^mailto:/, '')
    .replace(DOMAIN, domain => punycode.toASCII(domain));
}

/**
 * Reads an address as it is typed or copied from a mail program. That is looser than a mail header:
 * Outlook copies `Pérez, Ana <ana@example.com>;`.
 */
export function readMailbox(typed: string): Mailbox {
  const text = toLine(typed).replace(/ ?[;,]$/, '');
  const [, label = '', bracketed = text] = NAME_AND_ADDRESS.exec(text) ?? [];
  const address = addressOf(bracketed);
  const name = label.trim().replace(/^(["'“])(.*)(\1|”)$/, '$2');
  if (!name.includes('@')) return { address, name };
  // With another address before it, this is a list, and nobody in it may be silently dropped.
  return { address: addressOf(name) === address ? address : text, name: '' };
}

/** A stored address as its owner writes it: `ana@muñoz.mx` for `ana@xn--muoz-hqa.mx`. */
export function displayEmail(address: string): string {
  try {
    const shown = punycode.toUnicode(address);
    // Some encodings spell another domain, such as xn--example- for example.
    return addressOf(shown) === address ? shown : address;
  } catch {
    // It starts with xn-- and encodes nothing.
    return address;
  }
}
