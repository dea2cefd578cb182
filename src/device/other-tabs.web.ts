export function whenChangedElsewhere(storageKey: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => key === storageKey && listener());
}

/** Tabs share their storage but not their memory, which only a restart is sure to empty. */
export function restartWhenChangedElsewhere(storageKey: string): void {
  whenChangedElsewhere(storageKey, () => window.location.reload());
}
