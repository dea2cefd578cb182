import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { storageKey } from '@/device/stored-value';
import { isKeptOffline, serializeReads } from './offline-reads';
import { queryClient } from './query-client';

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

export function restoreReads(): Promise<void> {
  return persistQueryClientRestore(persistence);
}

/** Saves reads as they change, until the returned function is called. */
export function keepReadsSaved(): () => void {
  return persistQueryClientSubscribe(persistence);
}

export async function wipeReads(): Promise<void> {
  queryClient.clear();
  await persistence.persister.removeClient();
}
