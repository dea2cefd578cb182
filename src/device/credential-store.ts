import pLimit from 'p-limit';
import type { LocalCredential } from '@core/credential/local-credential';
import { decodeCredentials, encodeCredentials } from './credential-store-format';
import { secureStorage } from './secure-storage';

// The credentials are written in parts to the slot that is not in use, and then one small write
// makes that slot the current one: a change that fails midway loses nothing.
const SLOTS = ['a', 'b'] as const;
type Slot = (typeof SLOTS)[number];
const CURRENT_SLOT = 'credential.slot';

// Some iOS releases refuse a value above 2,048 bytes.
const PARTS = /.{1,1500}/gsu;

const oneAtATime = pLimit(1);

function partKey(slot: Slot, index: number): string {
  return `credential.${slot}.${index}`;
}

async function currentSlot(): Promise<Slot | undefined> {
  const stored = await secureStorage.read(CURRENT_SLOT);
  return SLOTS.find(slot => slot === stored);
}

async function readParts(slot: Slot): Promise<string[]> {
  const parts: string[] = [];
  for (;;) {
    const part = await secureStorage.read(partKey(slot, parts.length));
    if (part === null) return parts;
    parts.push(part);
  }
}

/** Last part first, so that an interrupted run leaves none beyond a gap. */
async function clearSlot(slot: Slot): Promise<void> {
  const { length } = await readParts(slot);
  for (let index = length - 1; index >= 0; index--) {
    await secureStorage.remove(partKey(slot, index));
  }
}

async function readCredentials(): Promise<LocalCredential[]> {
  const slot = await currentSlot();
  return slot ? decodeCredentials((await readParts(slot)).join('')) : [];
}

async function writeCredentials(credentials: LocalCredential[]): Promise<void> {
  const previous = await currentSlot();
  const slot = previous === 'a' ? 'b' : 'a';
  await clearSlot(slot);
  const parts = encodeCredentials(credentials).match(PARTS) ?? [];
  for (const [index, part] of parts.entries()) {
    await secureStorage.write(partKey(slot, index), part);
  }
  await secureStorage.write(CURRENT_SLOT, slot);
  if (previous) await clearSlot(previous);
}

export function loadCredentials(): Promise<LocalCredential[]> {
  return oneAtATime(readCredentials);
}

export function changeCredentials(
  change: (saved: LocalCredential[]) => LocalCredential[],
): Promise<void> {
  return oneAtATime(async () => writeCredentials(change(await readCredentials())));
}

export function wipeCredentials(): Promise<void> {
  return oneAtATime(async () => {
    await secureStorage.remove(CURRENT_SLOT);
    await Promise.all(SLOTS.map(clearSlot));
  });
}
