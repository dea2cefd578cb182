/** On a phone the viewer is part of the app. */
export function keepViewerForOffline(): void {}
