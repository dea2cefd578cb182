/** On a phone the viewer is part of the app. */
export function keepViewerForOffline(): void {}

export const keepPacksFor: (name: string) => void = () => undefined;

export function putOffKeeping(): () => void {
  return () => undefined;
}

export function isDocumentOpening(): boolean {
  return false;
}
