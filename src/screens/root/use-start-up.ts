import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { User } from '@core/schemas/account';
import { watchNetworkAndFocus } from '@/api/network-and-focus';
import { keepReadsSaved, restoreReads } from '@/api/offline-cache';
import { watchServer } from '@/api/server-reachability';
import { keepEndingSessions } from '@/api/sessions-to-end';
import { storedChoices, type Choices } from '@/contexts/preferences';
import { restoreSession, storedOwner } from '@/contexts/saved-session';
import * as textFonts from '@/device/font-files';
import { Ionicons } from '@/device/icon-set';
import { keepStoreSaved, restoreStore } from '@/store/store';

const FONT_FILES = { ...textFonts, ...Ionicons.font };

interface Restored {
  user: User | null;
  choices: Choices;
}

/** Whatever cannot be read starts afresh, so that the app always opens. */
async function restore(): Promise<Restored> {
  const [user, choices] = await Promise.all([
    restoreSession().catch(() => null),
    storedChoices.load().catch(() => null),
  ]);
  await Promise.allSettled([
    storedOwner.load().then(owner => owner && restoreReads(owner)),
    restoreStore(),
  ]);
  return { user, choices: choices ?? {} };
}

/** Loads the fonts and all that the device has saved, side by side. Null until both are there. */
export function useStartUp(): Restored | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState<Restored | null>(null);

  useEffect(() => {
    watchNetworkAndFocus();
    watchServer();
    void restore().then(setRestored);
  }, []);

  useEffect(() => (restored ? keepReadsSaved() : undefined), [restored]);
  useEffect(() => (restored ? keepStoreSaved() : undefined), [restored]);
  useEffect(() => (restored ? keepEndingSessions() : undefined), [restored]);

  return fontsLoaded || fontError ? restored : null;
}
