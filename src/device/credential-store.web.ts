import type { LocalCredential } from '@core/credential/local-credential';

// A browser has no secure storage, so credentials last only as long as the page.
let inMemory: LocalCredential[] = [];

export async function loadCredentials(): Promise<LocalCredential[]> {
  return inMemory;
}

export async function changeCredentials(
  change: (saved: LocalCredential[]) => LocalCredential[],
): Promise<void> {
  inMemory = change(inMemory);
}

export async function wipeCredentials(): Promise<void> {
  inMemory = [];
}
