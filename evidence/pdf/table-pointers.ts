const POINTER = /(?:startxref|\/Prev)\s{1,9}(\d{1,10})/g;
const BLANKS_THEN_TOKEN = /^([\0\s]+)(xref|\d+)/;

/**
 * A copy whose cross-reference sections start right where the file points. Some producers point
 * at the blanks before one, which viewers skip and the parser does not.
 */
export function withExactPointers(file: Buffer): Buffer {
  const copy = Buffer.from(file);
  for (const [, digits] of file.toString('latin1').matchAll(POINTER)) {
    const at = Number(digits);
    const [, blanks, token] = BLANKS_THEN_TOKEN.exec(copy.toString('latin1', at, at + 256)) ?? [];
    if (token) copy.write(token + blanks, at, 'latin1');
  }
  return copy;
}

/** A copy with no pointer near its end, so that the parser finds each object by scanning. */
export function withoutPointers(file: Buffer): Buffer {
  return Buffer.concat([file, Buffer.from(`\n${'%'.repeat(1024)}`)]);
}
