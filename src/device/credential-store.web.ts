import type { LocalCredential } from '@core/credential/local-credential';

// A browser has no secure storage, so the credential lasts only as long as the page.
let inMemory: LocalCredential | null = null;

export async function loadCredential(): Promise<LocalCredential | null> {
  return inMemory;
}

export async function saveCredential(credential: LocalCredential): Promise<void> {
  inMemory = credential;
}

export async function wipeCredential(): Promise<void> {
  inMemory = null;
}
