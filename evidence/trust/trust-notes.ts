import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

const FILE_NAME = 'trust.json';

const TrustNotes = v.object({
  format: v.literal(1),
  /** `<purpose>/<fingerprint>` of each certificate that the operator confirmed for production. */
  confirmed: v.array(v.string()),
  recordPolicies: v.array(v.string()),
});

/** What the operator has decided about the certificates of a trust folder. */
export type TrustNotes = Omit<v.InferOutput<typeof TrustNotes>, 'format'>;

export async function readTrustNotes(folder: string): Promise<TrustNotes> {
  const file = path.join(folder, FILE_NAME);
  if (!existsSync(file)) return { confirmed: [], recordPolicies: [] };
  const text = new TextDecoder().decode(await readFile(file));
  const notes = v.safeParse(v.pipe(v.string(), v.parseJson(), TrustNotes), text);
  if (!notes.success) throw new Error(`${file} cannot be read: ${notes.issues[0].message}`);
  return notes.output;
}

/** Writes nothing where all of it is there already, so that a read-only folder will do. */
export async function addTrustNotes(folder: string, added: Partial<TrustNotes>): Promise<void> {
  const earlier = await readTrustNotes(folder);
  const union = (key: keyof TrustNotes): string[] => [
    ...new Set([...earlier[key], ...(added[key] ?? [])]),
  ];
  const adds = (key: keyof TrustNotes): boolean =>
    union(key).some(each => !earlier[key].includes(each));
  if (!adds('confirmed') && !adds('recordPolicies')) return;

  const notes = {
    format: 1,
    confirmed: union('confirmed'),
    recordPolicies: union('recordPolicies'),
  };
  const file = path.join(folder, FILE_NAME);
  const draft = `${file}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, `${JSON.stringify(notes, null, 2)}\n`);
  await rename(draft, file);
}
