// A phone runs one copy of the app, so nothing else changes what it has stored.

export const whenChangedElsewhere: (storageKey: string, listener: () => void) => void = () => {};

export const restartWhenChangedElsewhere: (storageKey: string) => void = () => {};
