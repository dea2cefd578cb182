/** Tabs share their storage but not their memory, which only a restart is sure to empty. */
export function restartWhenChangedElsewhere(storageKey: string): void {
  window.onstorage = ({ key }) => {
    if (key === storageKey) window.location.reload();
  };
}
