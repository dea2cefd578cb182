/** Pages 5, 1, 2 and 3 read "1–3, 5". */
export function pageRanges(pages: ReadonlySet<number>): string {
  const sorted = [...pages].sort((a, b) => a - b);
  const lasts = sorted.filter(page => !pages.has(page + 1));
  return sorted
    .filter(page => !pages.has(page - 1))
    .map((first, index) => (first === lasts[index] ? first : `${first}–${lasts[index]}`))
    .join(', ');
}
