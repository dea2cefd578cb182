import type { Session, SessionEndCause, User } from '@core/schemas/account';
import { followChangesFrom } from '@/api/changes';
import { takeToken, updateRequestContext } from '@/api/client';
import { wipeDocumentFiles } from '@/api/document-files';
import { wipeReads } from '@/api/offline-cache';
import {
  hashOfToken,
  queueSessionEnd,
  updateSessionEnd,
  whenEndedFromAfar,
} from '@/api/sessions-to-end';
import { wipeCredentials } from '@/device/credential-store';
import { notices } from '@/device/notices';
import { restartWhenChangedElsewhere } from '@/device/other-tabs';
import { secureStorage } from '@/device/secure-storage';
import { storageKey, storedValue } from '@/device/stored-value';
import { wipeStore } from '@/store/store';

const TOKEN_KEY = storageKey('token');

/** Whose data is on this device. It outlasts a token that expires. */
export const storedOwner = storedValue<User>('account');

/** Needs no network, so the app opens offline. */
export async function restoreSession(): Promise<User | null> {
  restartWhenChangedElsewhere(TOKEN_KEY);
  const [token, owner] = await Promise.all([secureStorage.read(TOKEN_KEY), storedOwner.load()]);
  // Whatever has no owner is a leftover: the iOS keychain, for one, outlives an uninstall.
  if (owner) updateRequestContext({ token });
  else await wipeAccount();
  return token ? owner : null;
}

/** The only way that a token leaves the device, so that none stays alive on the server. */
export async function dropToken(): Promise<void> {
  const inUse = takeToken();
  const stored = await secureStorage.read(TOKEN_KEY).catch(() => null);
  for (const token of new Set([inUse, stored])) {
    if (token) await queueSessionEnd(token);
  }
  await secureStorage.remove(TOKEN_KEY);
}

export async function wipeAccount({ keepFiles = false } = {}): Promise<void> {
  await Promise.all([
    // First, so that if the app is closed midway its next start finishes the wipe.
    storedOwner.clear(),
    dropToken(),
    wipeCredentials(),
    wipeReads(),
    keepFiles || wipeDocumentFiles(),
    wipeStore(),
    notices.clear(),
  ]);
}

/** A token that merely expired leaves the device as it is. */
async function wipeEndedSession(tokenHash: string, cause: SessionEndCause): Promise<void> {
  const token = await secureStorage.read(TOKEN_KEY);
  const hasSignedInSince = token && (await hashOfToken(token)) !== tokenHash;
  if (hasSignedInSince) return;
  if (await storedOwner.load()) await wipeAccount();
  updateSessionEnd({ cause });
}

whenEndedFromAfar(wipeEndedSession);

export async function saveSession({ token, user, changeCursor }: Session): Promise<void> {
  const owner = await storedOwner.load();
  if (owner?.id === user.id) await dropToken();
  else {
    // With no earlier owner, a file here was just shared with the app and is on its way to a draft.
    await wipeAccount({ keepFiles: !owner });
    // No read is older than this cursor, so none needs repeating when the live channel opens.
    followChangesFrom(changeCursor);
  }
  await Promise.all([secureStorage.write(TOKEN_KEY, token), storedOwner.save(user)]);
  updateSessionEnd({ cause: null });
  updateRequestContext({ token });
}
