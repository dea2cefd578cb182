import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { User } from '@core/schemas/account';
import { storageKey } from '@/device/stored-value';
import { isKeptOffline, serializeReads } from './offline-reads';
import { queryClient } from './query-client';
import { upgradeSavedReads } from './upgrade-saved-reads';

const persistence: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKey('reads'),
    serialize: serializeReads,
  }),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: isKeptOffline },
};

export function restoreReads(owner: User): Promise<void> {
  const { persister } = persistence;
  return persistQueryClientRestore({
    ...persistence,
    persister: {
      ...persister,
      async restoreClient() {
        const saved = await persister.restoreClient();
        return saved && upgradeSavedReads(saved, owner);
      },
    },
  });
}

/** Saves reads as they change, until the returned function is called. */
export function keepReadsSaved(): () => void {
  let isDue = false;
  // The library's own subscription copies the whole cache for each of many changes at once.
  return queryClient.getQueryCache().subscribe(({ type }) => {
    if (isDue || type.startsWith('observer')) return;
    isDue = true;
    queueMicrotask(() => {
      isDue = false;
      void persistQueryClientSave(persistence);
    });
  });
}

export async function wipeReads(): Promise<void> {
  queryClient.clear();
  await persistence.persister.removeClient();
}
