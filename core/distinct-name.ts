interface Named {
  id: string;
  fileName: string;
}

/** File systems ignore case, and saving turns the characters that they refuse into one. */
const keyOf = (name: string): string => name.toLowerCase().replace(/["*/:<>?\\|^]/g, '_');

/** A document's file name, numbered where an earlier one in its envelope would save under it too. */
export function distinctName(document: Named, documents: readonly Named[]): string {
  const given = new Set(documents.map(({ fileName }) => keyOf(fileName)));
  const taken = new Set<string>();
  for (const { id, fileName } of documents) {
    let name = fileName;
    const isFree = (): boolean =>
      !taken.has(keyOf(name)) && (name === fileName || !given.has(keyOf(name)));
    for (let number = 2; !isFree(); number++)
      name = fileName.replace(/(\.pdf)?$/i, ` (${number})$1`);
    if (id === document.id) return name;
    taken.add(keyOf(name));
  }
  return document.fileName;
}
