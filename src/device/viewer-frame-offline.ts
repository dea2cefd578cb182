/** On a phone the viewer is part of the app. */
export function keepViewerForOffline(): void {}

export function putOffKeeping(): () => void {
  return () => undefined;
}

export function isDocumentOpening(): boolean {
  return false;
}
