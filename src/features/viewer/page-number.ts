/** A page's number from a field or a link, where thousands may be set apart. */
export function typedPageNumber(typed: string): number | undefined {
  const digits = typed.trim().replace(/[,\s](?=\d{3}\b)/g, '');
  return /^0*[1-9]\d{0,8}$/.test(digits) ? Number(digits) : undefined;
}
