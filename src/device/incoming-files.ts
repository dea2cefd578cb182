import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';
import { adoptFile } from './files';
import type { LocalFile } from './files-shared';

/** iOS opens the app with a copy in its Inbox folder, and Android with expo-sharing's link. */
export function announcesFiles(url: string): boolean {
  return Platform.OS === 'ios'
    ? /^file:.*[/-]Inbox\/[^/]+$/.test(url)
    : /^\w+:\/\/expo-sharing\b/.test(url);
}

async function receiveOnAndroid(): Promise<LocalFile[]> {
  try {
    // Resolving would fetch a shared link, and copy any private file that a path named.
    if (!getSharedPayloads().every(({ value }) => value.startsWith('content://'))) return [];
    const copies = await getResolvedSharedPayloadsAsync();
    return await Promise.all(
      copies.flatMap(({ contentUri, originalName }) =>
        contentUri && originalName ? adoptFile(contentUri, originalName) : [],
      ),
    );
  } finally {
    clearSharedPayloads();
  }
}

/** What another app has shared with this one. Each is our own copy, to pass to `discardFile`. */
export async function receiveFiles(url: string): Promise<LocalFile[]> {
  return Platform.OS === 'ios' ? [await adoptFile(url, new File(url).name)] : receiveOnAndroid();
}
