import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { discardFile } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { routes } from '@/routes';

// Files cannot travel in an address, so they wait here for their screen, through a sign-in too.
let waiting: { ticket: string; files: LocalFile[] } | null = null;

export function openWithFiles(
  to: 'newDraft' | 'verify',
  files: LocalFile[],
  how: 'push' | 'replace' = 'push',
): void {
  waiting?.files.forEach(discardFile);
  waiting = { ticket: randomUUID(), files };
  router[how](`${routes[to]}?files=${waiting.ticket}`);
}

/** Takes the files that this screen was opened with, once. */
export function useHandedFiles(take: (files: LocalFile[]) => void): void {
  const { files: ticket } = useLocalSearchParams<{ files?: string }>();
  const deliver = useEffectEvent(take);
  useEffect(() => {
    if (!waiting || waiting.ticket !== ticket) return;
    const { files } = waiting;
    waiting = null;
    deliver(files);
  }, [ticket]);
}
