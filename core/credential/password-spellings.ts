export function isLatin1(text: string): boolean {
  return !/[\u0100-\uffff]/.test(text);
}

/** One character for each byte. */
export function asUtf8(text: string): string {
  return encodeURIComponent(text).replace(/%(..)/g, (_, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

/**
 * What a typed password may stand for. SAT's program writes an ñ in Latin-1 and OpenSSL in UTF-8,
 * some keyboards send it as two characters, and pasting brings spaces along.
 */
export function spellingsOf(password: string): string[] {
  const composed = password.normalize('NFC');
  const texts = [composed, password, composed.trim()];
  return Array.from(new Set(texts.flatMap(text => [text, asUtf8(text)])));
}
