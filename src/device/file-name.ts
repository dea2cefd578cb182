// File systems stop at 255 bytes, and an accented letter takes two or three.
const MAX_NAME_BYTES = 200;
const RESERVED = /[\p{Cc}\p{Cs}\\/:*?"<>|^]/gu;

/**
 * A name that a phone can store, put in a file URI and quote in an upload. iOS copies it unescaped
 * into the multipart header, and Java's URI parser refuses square brackets.
 */
export function safeFileName(name: string): string {
  const clean = name
    .normalize('NFC')
    .replace(RESERVED, '_')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .trim();
  const extension = /\.\w{1,8}$/.exec(clean)?.[0] ?? '';
  const letters = [...clean.slice(0, clean.length - extension.length).replace(/^\.+/, '')];
  while (new TextEncoder().encode(letters.join('')).length > MAX_NAME_BYTES) letters.pop();
  return (letters.join('') || '_') + extension;
}

export function withoutPdfExtension(name: string): string {
  return name.replace(/\.pdf$/i, '');
}
