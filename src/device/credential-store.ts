import type { LocalCredential } from '@core/credential/local-credential';
import { decodeCredential, encodeCredential } from './credential-store-format';
import { secureStorage } from './secure-storage';

// A credential is written in parts to the slot that is not in use, and then one small write
// makes that slot the current one: a replacement that fails midway loses nothing.
const SLOTS = ['a', 'b'] as const;
type Slot = (typeof SLOTS)[number];
const CURRENT_SLOT = 'credential.slot';

// Some iOS releases refuse a value above 2,048 bytes.
const PARTS = /.{1,1500}/gsu;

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

export async function loadCredential(): Promise<LocalCredential | null> {
  const slot = await currentSlot();
  return slot ? decodeCredential((await readParts(slot)).join('')) : null;
}

export async function saveCredential(credential: LocalCredential): Promise<void> {
  const previous = await currentSlot();
  const slot = previous === 'a' ? 'b' : 'a';
  await clearSlot(slot);
  const parts = encodeCredential(credential).match(PARTS) ?? [];
  for (const [index, part] of parts.entries()) {
    await secureStorage.write(partKey(slot, index), part);
  }
  await secureStorage.write(CURRENT_SLOT, slot);
  if (previous) await clearSlot(previous);
}

export async function wipeCredential(): Promise<void> {
  await secureStorage.remove(CURRENT_SLOT);
  await Promise.all(SLOTS.map(clearSlot));
}
